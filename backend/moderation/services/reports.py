"""Reporting by members."""

from django.db import transaction

from accounts.models import User
from accounts.services.profiles import lock_user, require_complete_profile
from common.errors import ApiError, ErrorCode
from common.rate_limits import RateLimit
from moderation.models import (
    MODEL_BY_TARGET_TYPE,
    Priority,
    QueueEntry,
    Report,
    ReportReason,
    TargetType,
)
from moderation.queries import select_thread_ids_at_threshold
from moderation.tasks import hide_reported_thread
from posts.models import PostStatus
from posts.services import lock_post

REPORTS_PER_USER = RateLimit("reports", 20)


@transaction.atomic
def create_report(*, reporter: User, target_type: str, target_id: int, reason: str) -> Report:
    """Report a post, or return the report that `reporter` already made of it."""
    reporter = lock_user(reporter)
    require_complete_profile(reporter)
    post = lock_post(MODEL_BY_TARGET_TYPE[target_type], target_id)
    target = {"target_type": target_type, "target_id": target_id}
    if earlier_report := Report.objects.filter(reporter=reporter, **target).first():
        return earlier_report
    if post.author_id == reporter.id:
        raise ApiError(ErrorCode.FORBIDDEN, "Authors cannot report their own posts.")
    if post.status in {PostStatus.HIDDEN, PostStatus.DELETED}:
        raise ApiError(ErrorCode.POST_REMOVED, "The post is already removed.")
    REPORTS_PER_USER.consume_quota(reporter.email)

    report = Report.objects.create(reporter=reporter, reason=reason, **target)
    escalation = {"priority": Priority.HARM} if reason == ReportReason.HARM else {}
    QueueEntry.objects.update_or_create(
        target_type=target_type, target_id=target_id, defaults=escalation
    )
    is_thread = target_type == TargetType.THREAD
    if is_thread and select_thread_ids_at_threshold().filter(target_id=target_id).exists():
        transaction.on_commit(lambda: hide_reported_thread.delay(target_id), robust=True)
    return report
