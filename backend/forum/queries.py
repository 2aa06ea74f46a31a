from django.db.models.functions import Substr
from django.http import Http404
from django.shortcuts import get_object_or_404

from accounts.models import User
from common.pagination import KeysetPaginator, Row
from forum.models import Reply, Thread
from posts.queries import POST_COLUMNS, build_block_filter, present_post

EXCERPT_LENGTH = 200

THREAD_COLUMNS = (*POST_COLUMNS, "category_id", "title", "pinned", "reply_count", "last_reply_at")
REPLY_COLUMNS = (*POST_COLUMNS, "thread_id", "body")

THREAD_PAGINATOR = KeysetPaginator(("pinned", "last_reply_at", "id"), descending=True)
REPLY_PAGINATOR = KeysetPaginator(("created_at", "id"))


def list_threads(
    *, viewer: User, limit: int, cursor: str | None = None, category_id: str | None = None
) -> Row:
    threads = Thread.objects.exclude(build_block_filter(viewer))
    if category_id is not None:
        threads = threads.filter(category_id=category_id)
    rows = threads.values(*THREAD_COLUMNS, excerpt=Substr("body", 1, EXCERPT_LENGTH))
    page = THREAD_PAGINATOR.fetch_page(rows, limit=limit, cursor=cursor)
    return page.present_rows(lambda row: present_thread(row, text_column="excerpt"))


def get_thread(*, viewer: User, thread_id: int) -> Row:
    rows = Thread.objects.exclude(build_block_filter(viewer)).values(*THREAD_COLUMNS, "body")
    return present_thread(get_object_or_404(rows, id=thread_id), text_column="body")


def list_replies(*, viewer: User, thread_id: int, limit: int, cursor: str | None = None) -> Row:
    if not Thread.objects.filter(id=thread_id).exists():
        raise Http404("No thread has this id.")
    replies = Reply.objects.filter(thread_id=thread_id).exclude(build_block_filter(viewer))
    page = REPLY_PAGINATOR.fetch_page(replies.values(*REPLY_COLUMNS), limit=limit, cursor=cursor)
    return page.present_rows(present_reply)


def get_reply(*, reply_id: int) -> Row:
    return present_reply(Reply.objects.values(*REPLY_COLUMNS).get(id=reply_id))


def present_thread(row: Row, *, text_column: str) -> Row:
    return {
        **present_post(row, "title", text_column),
        "categoryId": row["category_id"],
        "pinned": row["pinned"],
        "replyCount": row["reply_count"],
        "lastReplyAt": row["last_reply_at"],
    }


def present_reply(row: Row) -> Row:
    return {**present_post(row, "body"), "threadId": row["thread_id"]}
