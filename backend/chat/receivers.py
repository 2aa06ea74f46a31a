from django.dispatch import receiver

from chat.models import Message
from chat.services import publish_removals
from posts.signals import posts_deleted, posts_hidden


@receiver([posts_hidden, posts_deleted], sender=Message)
def publish_removed_messages(post_ids: list[int], **kwargs: object) -> None:
    publish_removals(message_ids=post_ids)
