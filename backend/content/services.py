"""Every write to publications."""

from enum import Enum, auto

from django.core.files.storage import default_storage
from django.db import connection, transaction
from django.utils import timezone

from accounts.models import User
from content.changes import list_unpublished_changes
from content.drafts import DRAFT_QUERIES, read_drafts, replace_drafts
from content.media_import import import_media, register_illustrations
from content.models import Publication
from content.source import Manifest, Source
from content.validation import validate_content


class ImportResult(Enum):
    IMPORTED = auto()
    UNCHANGED = auto()
    OUTDATED = auto()
    VERSION_REUSED = auto()
    UNPUBLISHED_EDITS = auto()
    UNEXPORTED_PUBLICATION = auto()


def lock_content() -> None:
    """Block other writers, but no readers, until the transaction ends.

    A row lock would neither cover the first publication nor an editor who adds an item.
    """
    draft_tables = [query.model._meta.db_table for query in DRAFT_QUERIES.values()]
    table_names = ", ".join([Publication._meta.db_table, *draft_tables])
    with connection.cursor() as cursor:
        cursor.execute(f"LOCK TABLE {table_names} IN EXCLUSIVE MODE")


@transaction.atomic
def publish_drafts(*, editor: User) -> Publication:
    """Publish the drafts of every language, or raise `InvalidContentError`."""
    lock_content()
    content = validate_content(read_drafts(), default_storage)
    version = max(int(timezone.now().timestamp()), Publication.objects.get_latest_version() + 1)
    return Publication.objects.create(
        version=version, content=content, origin=Publication.Origin.EDITOR, published_by=editor
    )


@transaction.atomic
def restore_drafts(*, publication: Publication) -> None:
    lock_content()
    replace_drafts(publication.content)


@transaction.atomic
def import_source(*, source: Source) -> ImportResult:
    """Publish `source` under its own version, unless that would replace an editor's work."""
    lock_content()
    # First, so that even a skipped import restores shipped files that storage has lost.
    content = import_media(source)
    version = source.manifest.version
    latest = Publication.objects.first()
    if latest and latest.version > version:
        return ImportResult.OUTDATED
    if latest and latest.version == version:
        return ImportResult.UNCHANGED if latest.content == content else ImportResult.VERSION_REUSED
    if latest and is_unexported(latest, source.manifest):
        return ImportResult.UNEXPORTED_PUBLICATION
    if list_unpublished_changes():
        return ImportResult.UNPUBLISHED_EDITS

    replace_drafts(content)
    register_illustrations(content)
    Publication.objects.create(version=version, content=content, origin=Publication.Origin.IMPORT)
    return ImportResult.IMPORTED


def is_unexported(publication: Publication, manifest: Manifest) -> bool:
    is_by_editor = publication.origin == Publication.Origin.EDITOR
    return is_by_editor and publication.version > manifest.exported_version
