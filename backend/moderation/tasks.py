from celery import shared_task
from django.utils import timezone

from accounts.models import RetainedMute, User
from forum.models import Thread
from moderation.queries import select_thread_ids_at_threshold
from moderation.services.actions import auto_hide_thread
from posts.models import PostStatus


@shared_task
def hide_reported_thread(thread_id: int) -> None:
    auto_hide_thread(thread_id=thread_id)


@shared_task
def hide_missed_threads() -> None:
    """Hide the threads whose `hide_reported_thread` task was lost while the broker was down."""
    threads = Thread.objects.filter(
        id__in=select_thread_ids_at_threshold(), status=PostStatus.VISIBLE
    )
    for thread_id in threads.values_list("id", flat=True):
        auto_hide_thread(thread_id=thread_id)


@shared_task
def clear_expired_mutes() -> None:
    now = timezone.now()
    User.objects.filter(muted_until__lte=now).update(muted_until=None)
    RetainedMute.objects.filter(muted_until__lte=now).delete()
