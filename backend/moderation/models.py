from django.db import models
from django.utils import timezone

from accounts.models import User
from chat.models import Message
from forum.models import Reply, Thread
from posts.models import Post


class TargetType(models.TextChoices):
    THREAD = "thread"
    REPLY = "reply"
    MESSAGE = "message"


MODEL_BY_TARGET_TYPE: dict[str, type[Post]] = {
    TargetType.THREAD: Thread,
    TargetType.REPLY: Reply,
    TargetType.MESSAGE: Message,
}
TARGET_TYPE_BY_MODEL = {model: target_type for target_type, model in MODEL_BY_TARGET_TYPE.items()}


class ReportReason(models.TextChoices):
    HARM = "harm"
    SPAM = "spam"
    ABUSE = "abuse"
    OTHER = "other"


class ReportStatus(models.TextChoices):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class Priority(models.IntegerChoices):
    HARM = 0
    NORMAL = 1


class Action(models.TextChoices):
    AUTO_HIDE = "auto_hide"
    HIDE = "hide"
    DISMISS = "dismiss"
    MUTE = "mute"
    PIN = "pin"
    UNPIN = "unpin"


class PostReference(models.Model):
    target_type = models.CharField(max_length=16, choices=TargetType)
    target_id = models.PositiveBigIntegerField()
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return f"{self._meta.verbose_name} for {self.target_type} {self.target_id}"


class Report(PostReference):
    reporter = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    reason = models.CharField(max_length=16, choices=ReportReason)
    status = models.CharField(max_length=16, choices=ReportStatus, default=ReportStatus.OPEN)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["target_id", "target_type", "reporter"], name="report_once_per_user"
            )
        ]
        indexes = [
            models.Index(
                fields=["target_id"],
                condition=models.Q(status=ReportStatus.OPEN),
                name="report_open_index",
            )
        ]


class QueueEntry(PostReference):
    """Exists while a post has open reports, so that paging the queue needs no aggregation."""

    priority = models.PositiveSmallIntegerField(choices=Priority, default=Priority.NORMAL)

    class Meta:
        verbose_name_plural = "queue entries"
        constraints = [
            models.UniqueConstraint(fields=["target_type", "target_id"], name="queue_entry_unique")
        ]
        indexes = [models.Index(fields=["priority", "id"], name="queue_entry_order_index")]


class ActionRecord(PostReference):
    """The moderation log. It refers to the post and holds none of its text."""

    action = models.CharField(max_length=16, choices=Action)
    moderator = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    author = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    mute_days = models.PositiveSmallIntegerField(null=True)
