"""Writing a publication to a content source directory.

A file whose content is unchanged is left alone, which keeps its comments and formatting.
"""

from pathlib import Path

import yaml
from django.core.files.storage import default_storage

from content.fields import Item
from content.media import get_storage_name
from content.models import Publication
from content.references import list_media_references
from content.sections import CHAPTERS, SECTIONS, Content, Section
from content.source import MANIFEST_NAME, read_section
from content.validation import validate_items

FRONT_MATTER_KEYS = ["group", "order", "title", "summary", "icon", "activity", "sources"]
MANIFEST_COMMENT = (
    "# Set version to the current Unix time (`date +%s`) with every content change.\n"
)


def export_publication(publication: Publication, directory: Path) -> None:
    export_media(publication.content, directory)
    for locale, locale_content in publication.content.items():
        for section in SECTIONS:
            export_section(directory / locale, section, locale_content[section.key])
    manifest = {"version": publication.version, "exportedVersion": publication.version}
    write_file(directory / MANIFEST_NAME, (MANIFEST_COMMENT + dump_yaml(manifest)).encode())


def export_media(content: Content, directory: Path) -> None:
    for path in {reference.path for reference in list_media_references(content)}:
        with default_storage.open(get_storage_name(path)) as file:
            write_file(directory / path, file.read())


def export_section(locale_directory: Path, section: Section, stored_items: list[Item]) -> None:
    path = locale_directory / section.file_name
    raw_items = read_section(locale_directory, section) if path.exists() else []
    current_items, _ = validate_items(locale_directory.name, section, raw_items)
    items = [restore_key_order(section, item) for item in stored_items]
    if section is CHAPTERS:
        export_chapters(path, items, current_items)
    elif items != current_items:
        write_file(path, dump_yaml(items).encode())


def restore_key_order(section: Section, stored_item: Item) -> Item:
    """PostgreSQL's jsonb sorts keys; files list them as the serializer declares them."""
    serializer = section.serializer_class(data=stored_item)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.data)


def export_chapters(directory: Path, chapters: list[Item], current_chapters: list[Item]) -> None:
    chapter_ids = {chapter["id"] for chapter in chapters}
    for path in directory.glob("*.md"):
        if path.stem not in chapter_ids:
            path.unlink()
    for chapter in chapters:
        if chapter not in current_chapters:
            front_matter = dump_yaml({key: chapter[key] for key in FRONT_MATTER_KEYS})
            text = f"---\n{front_matter}---\n\n{chapter['bodyMarkdown']}\n"
            write_file(directory / f"{chapter['id']}.md", text.encode())


def dump_yaml(value: object) -> str:
    return yaml.safe_dump(value, allow_unicode=True, sort_keys=False, width=100)


def write_file(path: Path, data: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(data)
