from enum import Enum, auto

from django.core.files.storage import default_storage
from django.db import connection, transaction
from django.utils import timezone

from accounts.models import User
from common.rate_limits import RateLimit
from content.changes import list_unpublished_changes
from content.drafts import DRAFT_QUERIES, read_drafts, replace_drafts
from content.media_import import import_media, register_illustrations
from content.models import ChapterFeedback, Publication
from content.sections import Content
from content.source import Manifest, Source
from content.validation import validate_content

FEEDBACK_PER_CLIENT = RateLimit("feedback answers", 30)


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
    if skip_reason := find_skip_reason(source.manifest, content):
        return skip_reason
    replace_drafts(content)
    register_illustrations(content)
    Publication.objects.create(
        version=source.manifest.version, content=content, origin=Publication.Origin.IMPORT
    )
    return ImportResult.IMPORTED


def find_skip_reason(manifest: Manifest, content: Content) -> ImportResult | None:
    if latest := Publication.objects.first():
        if latest.version == manifest.version:
            is_unchanged = latest.content == content
            return ImportResult.UNCHANGED if is_unchanged else ImportResult.VERSION_REUSED
        is_by_editor = latest.origin == Publication.Origin.EDITOR
        is_new_source = not Publication.objects.filter(version=manifest.version).exists()
        if is_new_source and is_by_editor and latest.version > manifest.exported_version:
            return ImportResult.UNEXPORTED_PUBLICATION
        if latest.version > manifest.version:
            return ImportResult.OUTDATED
    return ImportResult.UNPUBLISHED_EDITS if list_unpublished_changes() else None


def create_feedback(
    *, client_address: str, chapter_slug: str, locale: str, helpful: bool, comment: str = ""
) -> None:
    FEEDBACK_PER_CLIENT.consume_quota(client_address)
    ChapterFeedback.objects.create(
        chapter_slug=chapter_slug, locale=locale, helpful=helpful, comment=comment
    )
