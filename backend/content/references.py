"""References from validated items to other items and to media files."""

from collections.abc import Iterator
from dataclasses import dataclass

from django.core.exceptions import ValidationError
from django.core.files.storage import Storage

from content import media, sections
from content.choices import ActivityKind
from content.fields import Item
from content.problems import Location, Problem
from content.sections import Content, LocaleContent

DURATION_TOLERANCE_SECONDS = 1

ACTIVITY_TARGETS = {
    ActivityKind.READ: sections.CHAPTERS,
    ActivityKind.PRACTISE: sections.MEASURES,
    ActivityKind.MEDITATE: sections.MEDITATIONS,
    ActivityKind.TALK_DOWN: sections.TALK_DOWN_SCRIPTS,
    ActivityKind.INTEROCEPTIVE: sections.INTEROCEPTIVE_EXERCISES,
}


@dataclass(frozen=True)
class MediaReference:
    location: Location
    path: str
    duration_seconds: int | None = None

    @property
    def is_image(self) -> bool:
        return self.location.section is sections.CHAPTERS


def list_media_references(content: Content) -> Iterator[MediaReference]:
    for locale, locale_content in content.items():
        for chapter in locale_content["chapters"]:
            location = Location(locale, sections.CHAPTERS, chapter["id"], "bodyMarkdown")
            yield from (MediaReference(location, path) for path in chapter["imageUrls"])
        for script in locale_content["talkDownScripts"]:
            for index, step in enumerate(script["steps"]):
                if step["audioUrl"]:
                    field = f"steps[{index}].audioUrl"
                    location = Location(locale, sections.TALK_DOWN_SCRIPTS, script["id"], field)
                    yield MediaReference(location, step["audioUrl"])
        for meditation in locale_content["meditations"]:
            location = Location(locale, sections.MEDITATIONS, meditation["id"], "audioUrl")
            yield MediaReference(location, meditation["audioUrl"], meditation["durationS"])


def validate_media_reference(reference: MediaReference, storage: Storage) -> None:
    storage_name = media.get_storage_name(reference.path)
    if not media.PATH_PATTERN.fullmatch(reference.path):
        raise ValidationError("Use a lower-case path in media/illustrations/ or media/audio/.")
    if not storage.exists(storage_name):
        raise ValidationError(media.MISSING_FILE_MESSAGE)
    with storage.open(storage_name) as file:
        if reference.is_image:
            media.validate_image(file)
        else:
            media.validate_audio(file)
        if reference.duration_seconds is not None:
            duration = media.read_audio_duration(file)
            if abs(duration - reference.duration_seconds) > DURATION_TOLERANCE_SECONDS:
                raise ValidationError(
                    f"The audio lasts {duration:.0f} s; durationS is {reference.duration_seconds}."
                )


def find_media_problems(content: Content, storage: Storage) -> Iterator[Problem]:
    for reference in list_media_references(content):
        try:
            validate_media_reference(reference, storage)
        except ValidationError as error:
            yield Problem(reference.location, f"{reference.path}: {error.message}")


def find_activity_problems(
    activity: Item, location: Location, locale_content: LocaleContent
) -> Iterator[Problem]:
    kind, ref_id = ActivityKind(activity["kind"]), activity["refId"]
    target = ACTIVITY_TARGETS.get(kind)
    if target is None:
        if ref_id:
            yield Problem(location, f'"{kind.label}" opens no item. Remove "{ref_id}".')
    elif not ref_id:
        yield Problem(location, f"Choose the {target.item_name} to open.")
    elif all(item["id"] != ref_id for item in locale_content[target.key]):
        yield Problem(location, f'There is no {target.item_name} "{ref_id}" in this language.')


def find_reference_problems(locale: str, locale_content: LocaleContent) -> Iterator[Problem]:
    for chapter in locale_content["chapters"]:
        location = Location(locale, sections.CHAPTERS, chapter["id"], "activity.refId")
        yield from find_activity_problems(chapter["activity"], location, locale_content)

    week_numbers = {week["number"] for week in locale_content["programWeeks"]}
    for task in locale_content["dailyTasks"]:
        location = Location(locale, sections.DAILY_TASKS, task["id"], "refId")
        yield from find_activity_problems(task, location, locale_content)
        if task["programWeek"] is not None and task["programWeek"] not in week_numbers:
            yield Problem(
                Location(locale, sections.DAILY_TASKS, task["id"], "programWeek"),
                f"There is no programme week {task['programWeek']} in this language.",
            )
