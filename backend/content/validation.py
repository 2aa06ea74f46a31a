from collections import Counter
from collections.abc import Iterator

from django.core.files.storage import Storage

from content import sections
from content.fields import Item
from content.problems import InvalidContentError, Location, Problem, flatten_errors
from content.references import find_media_problems, find_reference_problems
from content.sections import Content, Section

SEQUENCE_KEYS = {sections.CHAPTERS: "order", sections.PROGRAM_WEEKS: "number"}


def validate_content(raw_content: Content, media_storage: Storage) -> Content:
    """Return `raw_content` normalised and with derived keys, or raise `InvalidContentError`."""
    content: Content = {locale: {} for locale in raw_content}
    problems: list[Problem] = []
    for locale, locale_content in raw_content.items():
        for section in sections.SECTIONS:
            items, item_problems = validate_items(locale, section, locale_content[section.key])
            content[locale][section.key] = items
            problems += item_problems
    # An invalid item would also be reported as missing by everything that refers to it.
    if problems:
        raise InvalidContentError(problems)

    for locale, locale_content in content.items():
        for section in sections.SECTIONS:
            problems += find_section_problems(locale, section, locale_content[section.key])
        problems += find_reference_problems(locale, locale_content)
    problems += find_media_problems(content, media_storage)
    if problems:
        raise InvalidContentError(problems)
    return content


def validate_items(
    locale: str, section: Section, raw_items: list[Item]
) -> tuple[list[Item], list[Problem]]:
    items: list[Item] = []
    problems: list[Problem] = []
    for position, raw_item in enumerate(raw_items, start=1):
        serializer = section.serializer_class(data=raw_item)
        if serializer.is_valid():
            items.append(dict(serializer.data))
            continue
        item_id = str(raw_item.get(section.id_key, f"item {position}"))
        problems += [
            Problem(Location(locale, section, item_id, field), message)
            for field, message in flatten_errors(serializer.errors)
        ]
    return items, problems


def find_section_problems(locale: str, section: Section, items: list[Item]) -> Iterator[Problem]:
    if not items:
        yield Problem(Location(locale, section), f"The app needs at least one {section.item_name}.")

    for item_id, item_count in Counter(str(item[section.id_key]) for item in items).items():
        if item_count > 1:
            location = Location(locale, section, item_id, section.id_key)
            yield Problem(location, f"{item_count} items have this {section.id_key}.")

    if sequence_key := SEQUENCE_KEYS.get(section):
        for expected, item in enumerate(items, start=1):
            if item[sequence_key] != expected:
                location = Location(locale, section, str(item[section.id_key]), sequence_key)
                yield Problem(
                    location, f"Expected {expected}: numbering starts at 1, without gaps."
                )
                break
