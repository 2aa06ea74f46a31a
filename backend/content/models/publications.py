from datetime import UTC, datetime

from django.conf import settings
from django.db import models


class PublicationQuerySet(models.QuerySet["Publication"]):
    def get_latest_version(self) -> int:
        """Return 0 if nothing is published. Does not load the content."""
        return self.values_list("version", flat=True).first() or 0


class Publication(models.Model):
    """Validated content of every language. A database trigger refuses changes to it."""

    class Origin(models.TextChoices):
        EDITOR = "editor", "Editor"
        IMPORT = "import", "App release"

    version = models.BigIntegerField(primary_key=True)
    content = models.JSONField()
    origin = models.CharField(max_length=10, choices=Origin)
    published_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, blank=True, related_name="+"
    )

    objects = PublicationQuerySet.as_manager()

    class Meta:
        ordering = ["-version"]
        default_permissions = ["add", "view"]

    def __str__(self) -> str:
        return f"Version {self.version}"

    @property
    def published_at(self) -> datetime:
        return datetime.fromtimestamp(self.version, UTC)


class MediaChecksum(models.Model):
    """The bytes that a shipped file's name stands for, known even if storage loses the file."""

    storage_name = models.CharField(primary_key=True, max_length=150)
    sha256 = models.CharField(max_length=64)

    class Meta:
        default_permissions = ()

    def __str__(self) -> str:
        return self.storage_name
