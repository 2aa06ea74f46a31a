from django.dispatch import receiver

from forum.models import Thread
from posts.signals import posts_deleted, posts_hidden


@receiver([posts_hidden, posts_deleted], sender=Thread)
def unpin_removed_threads(post_ids: list[int], **kwargs: object) -> None:
    Thread.objects.filter(id__in=post_ids, pinned=True).update(pinned=False)
