from django.db import models
from django.utils import timezone

from common.rate_limits import RateLimit
from posts.models import Post, Topic

TITLE_MIN_LENGTH = 3
TITLE_MAX_LENGTH = 120
BODY_MAX_LENGTH = 5000


class Category(Topic):
    class Meta(Topic.Meta):
        verbose_name_plural = "categories"


class Thread(Post):
    RATE_LIMIT = RateLimit("threads", 5)
    ERASED_VALUES = {"title": "", "body": ""}

    category = models.ForeignKey(Category, models.PROTECT, db_index=False)
    title = models.CharField(max_length=TITLE_MAX_LENGTH)
    pinned = models.BooleanField(default=False)
    reply_count = models.PositiveIntegerField(default=0)
    last_reply_at = models.DateTimeField(default=timezone.now)

    class Meta(Post.Meta):
        indexes = [
            models.Index(fields=["pinned", "last_reply_at", "id"], name="thread_activity_index"),
            models.Index(
                fields=["category", "pinned", "last_reply_at", "id"], name="thread_category_index"
            ),
        ]


class Reply(Post):
    RATE_LIMIT = RateLimit("replies", 30)

    thread = models.ForeignKey(Thread, models.CASCADE, related_name="replies", db_index=False)

    class Meta(Post.Meta):
        verbose_name_plural = "replies"
        indexes = [models.Index(fields=["thread", "created_at", "id"], name="reply_order_index")]
