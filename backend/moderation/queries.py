from collections import Counter, defaultdict
from typing import Any

from django.db.models import Count, QuerySet

from chat.models import Message
from common.pagination import KeysetPaginator, Row
from forum.models import Reply, Thread
from moderation.models import (
    MODEL_BY_TARGET_TYPE,
    QueueEntry,
    Report,
    ReportReason,
    ReportStatus,
    TargetType,
)
from posts.models import Post, PostStatus

AUTO_HIDE_REPORT_COUNT = 3

QUEUE_PAGINATOR = KeysetPaginator(("priority", "id"))

Target = tuple[str, int]


def select_thread_ids_at_threshold() -> QuerySet[Report, Any]:
    """Select the ids of threads that enough users have open reports of.

    Reports of deleted accounts do not count, or one person could sign up three times in a row.
    """
    return (
        Report.objects.filter(target_type=TargetType.THREAD, status=ReportStatus.OPEN)
        .values("target_id")
        .annotate(reporter_count=Count("reporter"))
        .filter(reporter_count__gte=AUTO_HIDE_REPORT_COUNT)
        .values("target_id")
    )


def list_queue(*, limit: int, cursor: str | None = None) -> Row:
    page = QUEUE_PAGINATOR.fetch_page(QueueEntry.objects.values(), limit=limit, cursor=cursor)
    entries = {(entry["target_type"], entry["target_id"]): entry for entry in page.rows}
    posts = fetch_posts(list(entries))
    reason_counts = count_open_reasons(list(entries))
    items = [
        build_queue_item(entry, posts[target], reason_counts[target])
        for target, entry in entries.items()
        # A post can be deleted between the queries.
        if target in posts
    ]
    return {"items": items, "next_cursor": page.next_cursor}


def fetch_posts(targets: list[Target]) -> dict[Target, Post]:
    posts_by_target = {}
    for model_type, model in MODEL_BY_TARGET_TYPE.items():
        post_ids = [target_id for target_type, target_id in targets if target_type == model_type]
        posts = model.objects.filter(id__in=post_ids).exclude(status=PostStatus.DELETED)
        for post in posts.select_related("author"):
            posts_by_target[model_type, post.id] = post
    return posts_by_target


def count_open_reasons(targets: list[Target]) -> dict[Target, Counter[str]]:
    reports = Report.objects.filter(
        status=ReportStatus.OPEN, target_id__in=[target_id for _, target_id in targets]
    )
    counts: dict[Target, Counter[str]] = defaultdict(Counter)
    for target_type, target_id, reason in reports.values_list("target_type", "target_id", "reason"):
        counts[target_type, target_id][reason] += 1
    return counts


def build_queue_item(entry: Row, post: Post, reason_counts: Counter[str]) -> Row:
    return {
        "target_type": entry["target_type"],
        "target_id": post.id,
        "thread_id": post.thread_id if isinstance(post, Reply) else None,
        "room_id": post.room_id if isinstance(post, Message) else None,
        "title": post.title if isinstance(post, Thread) else None,
        "body": post.body,
        "author": post.author,
        "hidden": post.status != PostStatus.VISIBLE,
        "created_at": post.created_at,
        "first_reported_at": entry["created_at"],
        "report_count": reason_counts.total(),
        "reasons": [
            {"reason": reason, "count": reason_counts[reason]}
            for reason in ReportReason.values
            if reason in reason_counts
        ],
    }
