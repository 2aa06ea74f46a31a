from typing import ClassVar

from django.db import models

from common.locales import Locale
from content import limits
from content.fields import Item
from content.validators import validate_id


def get_position(index: int) -> int:
    """Leave gaps, so that an editor can insert a row without renumbering the others."""
    return (index + 1) * 10


class Draft(models.Model):
    """The editable copy of one item in one language. The API serves only publications."""

    id_field_name: ClassVar[str]

    locale = models.CharField("language", max_length=5, choices=Locale)
    title = models.CharField(max_length=limits.TITLE_MAX_LENGTH)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return self.title

    def build_item(self) -> Item:
        """Return this draft as the unvalidated input of its serializer."""
        raise NotImplementedError

    def save_item(self, item: Item, index: int) -> None:
        """Overwrite this draft with the validated `item`, which is at `index` in its section."""
        raise NotImplementedError


class OrderedDraft(Draft):
    id_field_name = "slug"

    slug = models.CharField(
        "ID",
        max_length=limits.ID_MAX_LENGTH,
        validators=[validate_id],
        help_text="The same in both languages. The app stores progress and favourites under it.",
    )
    position = models.PositiveSmallIntegerField(help_text="Lower numbers come first.")

    class Meta:
        abstract = True
        ordering = ["position", "slug", "-locale"]
        constraints = [
            models.UniqueConstraint(fields=["locale", "slug"], name="content_%(class)s_unique_id")
        ]

    def build_item(self) -> Item:
        return {"id": self.slug, "title": self.title}

    def save_item(self, item: Item, index: int) -> None:
        self.slug = item["id"]
        self.title = item["title"]
        self.position = get_position(index)
        self.save()
