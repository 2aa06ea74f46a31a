"""Decisions about posts. Each locks the post, which serialises it with new reports."""

from datetime import datetime, timedelta

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.models import User
from common.errors import ApiError, ErrorCode
from forum.models import Thread
from moderation.models import (
    MODEL_BY_TARGET_TYPE,
    TARGET_TYPE_BY_MODEL,
    Action,
    ActionRecord,
    QueueEntry,
    Report,
    ReportStatus,
)
from moderation.queries import select_thread_ids_at_threshold
from posts.models import Post, PostStatus
from posts.services import hide_locked_post, lock_post


@transaction.atomic
def auto_hide_thread(*, thread_id: int) -> None:
    """Recounts the reports, because a moderator may have dismissed them since the task began."""
    thread = lock_post(Thread, thread_id)
    is_at_threshold = select_thread_ids_at_threshold().filter(target_id=thread_id).exists()
    if thread.status == PostStatus.VISIBLE and is_at_threshold:
        thread.status = PostStatus.AUTO_HIDDEN
        thread.save(update_fields=["status"])
        record_action(Action.AUTO_HIDE, thread, moderator=None)


@transaction.atomic
def hide_post(*, moderator: User, target_type: str, target_id: int) -> None:
    post = hide_post_and_close_reports(target_type=target_type, target_id=target_id)
    record_action(Action.HIDE, post, moderator=moderator)


@transaction.atomic
def dismiss_reports(*, moderator: User, target_type: str, target_id: int) -> None:
    post = lock_post(MODEL_BY_TARGET_TYPE[target_type], target_id)
    if post.status == PostStatus.AUTO_HIDDEN:
        post.status = PostStatus.VISIBLE
        post.save(update_fields=["status"])
    close_reports(target_type=target_type, target_ids=[target_id], status=ReportStatus.DISMISSED)
    record_action(Action.DISMISS, post, moderator=moderator)


@transaction.atomic
def mute_author(*, moderator: User, target_type: str, target_id: int, days: int) -> datetime:
    """Hide the post, mute its author and return the mute's end. A longer mute is kept."""
    post = get_object_or_404(MODEL_BY_TARGET_TYPE[target_type], id=target_id)
    if post.author_id is None:
        raise ApiError(ErrorCode.POST_REMOVED, "The author's account is deleted.")
    # Account deletion also locks the user before the post; the same order avoids a deadlock.
    author = get_object_or_404(User.objects.select_for_update(no_key=True), id=post.author_id)
    requested_end = timezone.now() + timedelta(days=days)
    author.muted_until = max(requested_end, author.muted_until or requested_end)
    author.save(update_fields=["muted_until"])
    hide_post_and_close_reports(target_type=target_type, target_id=target_id)
    record_action(Action.MUTE, post, moderator=moderator, mute_days=days)
    return author.muted_until


@transaction.atomic
def set_thread_pinned(*, moderator: User, thread_id: int, pinned: bool) -> None:
    thread = lock_post(Thread, thread_id)
    if pinned and thread.status != PostStatus.VISIBLE:
        raise ApiError(ErrorCode.POST_REMOVED, "A removed thread cannot be pinned.")
    thread.pinned = pinned
    thread.save(update_fields=["pinned"])
    record_action(Action.PIN if pinned else Action.UNPIN, thread, moderator=moderator)


def hide_post_and_close_reports(*, target_type: str, target_id: int) -> Post:
    post = lock_post(MODEL_BY_TARGET_TYPE[target_type], target_id)
    hide_locked_post(post)
    close_reports(target_type=target_type, target_ids=[target_id], status=ReportStatus.ACTIONED)
    return post


def close_reports(*, target_type: str, target_ids: list[int], status: ReportStatus) -> None:
    targets = {"target_type": target_type, "target_id__in": target_ids}
    Report.objects.filter(status=ReportStatus.OPEN, **targets).update(status=status)
    QueueEntry.objects.filter(**targets).delete()


def record_action(
    action: Action, post: Post, *, moderator: User | None, mute_days: int | None = None
) -> None:
    ActionRecord.objects.create(
        action=action,
        target_type=TARGET_TYPE_BY_MODEL[type(post)],
        target_id=post.id,
        author_id=post.author_id,
        moderator=moderator,
        mute_days=mute_days,
    )
