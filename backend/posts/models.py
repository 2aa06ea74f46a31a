from typing import ClassVar, Self

from django.db import models
from django.utils import timezone

from accounts.models import User
from common.rate_limits import RateLimit


class PostStatus(models.TextChoices):
    VISIBLE = "visible"
    AUTO_HIDDEN = "auto_hidden"
    HIDDEN = "hidden"
    DELETED = "deleted"


class Post(models.Model):
    """A deleted post keeps its row, without text, so that conversations keep their shape."""

    RATE_LIMIT: ClassVar[RateLimit]
    ERASED_VALUES: ClassVar[dict[str, object]] = {"body": ""}

    id = models.BigAutoField(primary_key=True)
    # The idempotency constraint's index also serves lookups by author.
    author = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+", db_index=False)
    body = models.TextField()
    status = models.CharField(max_length=16, choices=PostStatus, default=PostStatus.VISIBLE)
    request_hash = models.UUIDField(null=True, editable=False)
    created_at = models.DateTimeField(default=timezone.now)

    objects: ClassVar[models.Manager[Self]] = models.Manager()

    class Meta:
        abstract = True
        constraints = [
            models.UniqueConstraint(fields=["author", "request_hash"], name="%(class)s_idempotent"),
            models.CheckConstraint(
                condition=~models.Q(status=PostStatus.DELETED) | models.Q(body=""),
                name="%(class)s_deleted_has_no_body",
            ),
            models.CheckConstraint(
                condition=models.Q(status=PostStatus.DELETED) | models.Q(author__isnull=False),
                name="%(class)s_has_author_unless_deleted",
            ),
        ]

    def __str__(self) -> str:
        return f"{self._meta.verbose_name} {self.id}"


class Topic(models.Model):
    """A forum category or a chat room, named in both languages."""

    id = models.SlugField(primary_key=True)
    name_en = models.CharField("name (English)", max_length=40)
    name_de = models.CharField("name (German)", max_length=40)
    description_en = models.CharField("description (English)", max_length=160)
    description_de = models.CharField("description (German)", max_length=160)
    order = models.PositiveSmallIntegerField()

    class Meta:
        abstract = True
        ordering = ["order", "id"]

    def __str__(self) -> str:
        return self.name_en
