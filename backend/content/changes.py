"""What publishing the drafts would change."""

from collections.abc import Iterator
from dataclasses import dataclass
from enum import StrEnum

from content.drafts import read_drafts
from content.fields import Item
from content.models import Publication
from content.problems import Location
from content.sections import SECTIONS, Section


class ChangeKind(StrEnum):
    ADDED = "added"
    EDITED = "edited"
    REMOVED = "removed"
    REORDERED = "reordered"


@dataclass(frozen=True)
class Change:
    location: Location
    kind: ChangeKind


def list_unpublished_changes() -> list[Change]:
    publication = Publication.objects.first()
    changes: list[Change] = []
    for locale, locale_drafts in read_drafts().items():
        for section in SECTIONS:
            published_items = publication.content[locale][section.key] if publication else []
            draft_items = [normalize_item(section, item) for item in locale_drafts[section.key]]
            changes += compare_items(locale, section, published_items, draft_items)
    return changes


def normalize_item(section: Section, raw_item: Item) -> Item:
    serializer = section.serializer_class(data=raw_item)
    return serializer.data if serializer.is_valid() else raw_item


def index_items(section: Section, items: list[Item]) -> dict[str, Item]:
    # Without `order`, inserting one chapter does not mark all later ones as edited.
    return {str(item[section.id_key]): {**item, "order": None} for item in items}


def compare_items(
    locale: str, section: Section, published_items: list[Item], draft_items: list[Item]
) -> Iterator[Change]:
    published = index_items(section, published_items)
    drafts = index_items(section, draft_items)
    for item_id in drafts | published:
        location = Location(locale, section, item_id)
        if item_id not in published:
            yield Change(location, ChangeKind.ADDED)
        elif item_id not in drafts:
            yield Change(location, ChangeKind.REMOVED)
        elif drafts[item_id] != published[item_id]:
            yield Change(location, ChangeKind.EDITED)

    draft_order = [item_id for item_id in drafts if item_id in published]
    published_order = [item_id for item_id in published if item_id in drafts]
    if draft_order != published_order:
        yield Change(Location(locale, section), ChangeKind.REORDERED)
