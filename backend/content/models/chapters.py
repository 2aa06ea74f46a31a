from django.db import models

from common.locales import Locale
from content import limits, media
from content.choices import ActivityKind, ChapterGroup, ContentIcon
from content.fields import Item
from content.markdown import validate_markdown
from content.models.base import OrderedDraft
from content.text import split_lines


class Chapter(OrderedDraft):
    group = models.CharField(max_length=20, choices=ChapterGroup)
    summary = models.TextField(max_length=limits.TEXT_MAX_LENGTH, help_text="One sentence.")
    icon = models.CharField(max_length=30, choices=ContentIcon)
    body = models.TextField(
        max_length=limits.BODY_MAX_LENGTH,
        validators=[validate_markdown],
        help_text=(
            "Markdown: ## Heading, **bold**, *italics*, - list item, &gt; quote. "
            "For a picture, paste its line from Illustrations."
        ),
    )
    activity_kind = models.CharField("activity", max_length=20, choices=ActivityKind)
    ref_id = models.CharField("opens", max_length=limits.ID_MAX_LENGTH, blank=True)
    activity_title = models.CharField("button text", max_length=limits.TITLE_MAX_LENGTH)
    sources = models.TextField(blank=True, help_text="One source per line.")

    def build_item(self) -> Item:
        return {
            **super().build_item(),
            "group": self.group,
            "summary": self.summary,
            "icon": self.icon,
            "bodyMarkdown": self.body,
            "activity": {
                "kind": self.activity_kind,
                "refId": self.ref_id,
                "title": self.activity_title,
            },
            "sources": split_lines(self.sources),
        }

    def save_item(self, item: Item, index: int) -> None:
        self.group = item["group"]
        self.summary = item["summary"]
        self.icon = item["icon"]
        self.body = item["bodyMarkdown"]
        self.activity_kind = item["activity"]["kind"]
        self.ref_id = item["activity"]["refId"]
        self.activity_title = item["activity"]["title"]
        self.sources = "\n".join(item["sources"])
        super().save_item(item, index)


class Illustration(models.Model):
    image = models.FileField(
        max_length=150,
        unique=True,
        upload_to=media.generate_image_name,
        validators=[media.validate_image],
    )

    class Meta:
        ordering = ["-id"]

    def __str__(self) -> str:
        return media.get_media_path(self.image.name) or ""


class ChapterFeedback(models.Model):
    """An anonymous answer. It has no time of day, which could be matched with an access log."""

    chapter_slug = models.CharField("chapter", max_length=limits.ID_MAX_LENGTH)
    locale = models.CharField("language", max_length=5, choices=Locale)
    helpful = models.BooleanField()
    comment = models.TextField(blank=True)
    received_on = models.DateField(auto_now_add=True)

    class Meta:
        ordering = ["-id"]
        default_permissions = ["delete", "view"]
        verbose_name = "reader feedback"
        verbose_name_plural = "reader feedback"
        indexes = [
            models.Index(
                fields=["chapter_slug", "locale", "helpful"], name="content_feedback_by_chapter"
            )
        ]

    def __str__(self) -> str:
        return f"Feedback on {self.chapter_slug}"
