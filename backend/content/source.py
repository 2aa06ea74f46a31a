"""Reading the content source directory."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import frontmatter
import yaml
from django.core.files.storage import FileSystemStorage, Storage
from django.core.management import CommandError

from common.locales import Locale
from content.fields import Item
from content.media import PATH_PREFIX
from content.problems import InvalidContentError, Problem, flatten_errors
from content.sections import CHAPTERS, SECTIONS, Content, Section
from content.serializers import ManifestSerializer
from content.validation import validate_content

DEFAULT_DIRECTORY = Path(__file__).resolve().parents[2] / "content"
MANIFEST_NAME = "manifest.yaml"


@dataclass(frozen=True)
class Manifest:
    version: int
    exported_version: int
    """The editor's last publication that the files include, or 0."""


@dataclass(frozen=True)
class Source:
    manifest: Manifest
    content: Content
    media_storage: Storage


def load_source(directory: Path) -> Source:
    """Read and validate `directory`. Each line of a `CommandError` names a file and a field."""
    manifest = read_manifest(directory)
    media_storage = FileSystemStorage(directory / PATH_PREFIX)
    raw_content = {
        locale: {section.key: read_section(directory / locale, section) for section in SECTIONS}
        for locale in Locale.values
    }
    try:
        return Source(manifest, validate_content(raw_content, media_storage), media_storage)
    except InvalidContentError as error:
        lines = [format_problem(directory, problem) for problem in error.problems]
        raise CommandError("\n".join(lines)) from error


def format_problem(directory: Path, problem: Problem) -> str:
    location = problem.location
    path = directory / location.locale / location.section.file_name
    if location.section is CHAPTERS and location.item_id:
        parts = [str(path / f"{location.item_id}.md"), location.field]
    else:
        parts = [str(path), location.item_id or "", location.field]
    return ": ".join(filter(None, [*parts, problem.message]))


def read_manifest(directory: Path) -> Manifest:
    path = directory / MANIFEST_NAME
    serializer = ManifestSerializer(data=read_yaml(path))
    if not serializer.is_valid():
        field, message = next(flatten_errors(serializer.errors))
        raise CommandError(f"{path}: {field or 'version'}: {message}")
    return Manifest(**serializer.validated_data)


def read_section(locale_directory: Path, section: Section) -> list[Item]:
    path = locale_directory / section.file_name
    if section is CHAPTERS:
        chapters = [read_chapter(chapter_path) for chapter_path in sorted(path.glob("*.md"))]
        return sorted(chapters, key=get_chapter_order)
    items = read_yaml(path)
    if not isinstance(items, list) or not all(isinstance(item, dict) for item in items):
        raise CommandError(f"{path}: Expected a list of mappings.")
    return items


def get_chapter_order(raw_chapter: Item) -> int:
    order = raw_chapter.get("order")
    return order if isinstance(order, int) else 0


def read_chapter(path: Path) -> Item:
    with report_file_errors(path):
        front_matter, body = frontmatter.parse(path.read_text(encoding="utf-8-sig"))
    return {**front_matter, "id": path.stem, "bodyMarkdown": body}


def read_yaml(path: Path) -> object:
    with report_file_errors(path):
        return yaml.safe_load(path.read_text(encoding="utf-8-sig"))


@contextmanager
def report_file_errors(path: Path) -> Iterator[None]:
    try:
        yield
    except OSError as error:
        raise CommandError(f"{path}: {error.strerror}.") from error
    except (UnicodeDecodeError, yaml.YAMLError) as error:
        raise CommandError(f"{path}: {error}") from error
