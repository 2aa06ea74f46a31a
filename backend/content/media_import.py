"""Copying shipped media into storage without ever changing the bytes behind a path."""

import copy
import hashlib
from pathlib import PurePosixPath

from django.core.files.storage import Storage, default_storage

from content.media import PATH_PREFIX, get_storage_name
from content.models import Illustration, MediaChecksum
from content.references import list_media_references
from content.sections import Content
from content.source import Source
from content.validation import validate_content


def import_media(source: Source) -> Content:
    """Store the media of `source`, and return its content with the stored files' paths."""
    content = copy.deepcopy(source.content)
    for path in {reference.path for reference in list_media_references(source.content)}:
        stored_path = PATH_PREFIX + store_file(source.media_storage, get_storage_name(path))
        if stored_path != path:
            replace_media_path(content, path, stored_path)
    # Validation recomputes the keys that derive from a chapter's body.
    return content if content == source.content else validate_content(content, default_storage)


def store_file(source_storage: Storage, source_name: str) -> str:
    """Return the name under which the file is stored: its own, unless that has other bytes."""
    checksum = compute_checksum(source_storage, source_name)
    stored_name = source_name
    if reserve_name(source_name, checksum) != checksum:
        path = PurePosixPath(source_name)
        stored_name = str(path.with_stem(f"{path.stem}.{checksum[:12]}"))
    if not default_storage.exists(stored_name):
        with source_storage.open(source_name) as file:
            default_storage.save(stored_name, file)
    return stored_name


def reserve_name(storage_name: str, checksum: str) -> str:
    """Bind an unused `storage_name` to `checksum`; return the checksum that it is bound to."""
    if default_storage.exists(storage_name):
        checksum = compute_checksum(default_storage, storage_name)
    record, _ = MediaChecksum.objects.get_or_create(
        storage_name=storage_name, defaults={"sha256": checksum}
    )
    return record.sha256


def compute_checksum(storage: Storage, storage_name: str) -> str:
    with storage.open(storage_name) as file:
        return hashlib.sha256(file.read()).hexdigest()


def replace_media_path(content: Content, old_path: str, new_path: str) -> None:
    for locale_content in content.values():
        for chapter in locale_content["chapters"]:
            chapter["bodyMarkdown"] = chapter["bodyMarkdown"].replace(old_path, new_path)
        steps = [step for script in locale_content["talkDownScripts"] for step in script["steps"]]
        for item in [*steps, *locale_content["meditations"]]:
            if item["audioUrl"] == old_path:
                item["audioUrl"] = new_path


def register_illustrations(content: Content) -> None:
    illustrations = [
        Illustration(image=get_storage_name(reference.path))
        for reference in list_media_references(content)
        if reference.is_image
    ]
    Illustration.objects.bulk_create(illustrations, ignore_conflicts=True)
