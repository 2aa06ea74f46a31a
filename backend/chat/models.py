from django.db import models

from common.rate_limits import RateLimit
from posts.models import Post, Topic

BODY_MAX_LENGTH = 1000


class Room(Topic):
    last_sequence = models.PositiveBigIntegerField(default=0, editable=False)


class Message(Post):
    """`sequence` numbers the message's latest change (creation or removal) within its room.

    It is assigned under the room's row lock, so changes commit in sequence order and a client
    that has read up to one number can never miss a smaller one.
    """

    RATE_LIMIT = RateLimit("messages", 60)

    room = models.ForeignKey(Room, models.PROTECT, related_name="messages", db_index=False)
    sequence = models.PositiveBigIntegerField()

    class Meta(Post.Meta):
        constraints = [
            *Post.Meta.constraints,
            models.UniqueConstraint(fields=["room", "sequence"], name="message_sequence_unique"),
        ]
        indexes = [models.Index(fields=["room", "created_at", "id"], name="message_history_index")]
