"""The seven lists that make up one language's content."""

from dataclasses import dataclass

from content import serializers
from content.fields import Item, StrictSerializer

LocaleContent = dict[str, list[Item]]
"""Items by section key."""

Content = dict[str, LocaleContent]
"""The content of every language, by locale."""


@dataclass(frozen=True)
class Section:
    key: str
    file_name: str
    item_name: str
    serializer_class: type[StrictSerializer]
    id_key: str = "id"


CHAPTERS = Section("chapters", "chapters", "chapter", serializers.ChapterSerializer)
MEASURES = Section("measures", "measures.yaml", "measure", serializers.MeasureSerializer)
TALK_DOWN_SCRIPTS = Section(
    "talkDownScripts", "talk-down-scripts.yaml", "talk-down", serializers.TalkDownScriptSerializer
)
MEDITATIONS = Section(
    "meditations", "meditations.yaml", "meditation", serializers.MeditationSerializer
)
DAILY_TASKS = Section(
    "dailyTasks", "daily-tasks.yaml", "daily task", serializers.DailyTaskSerializer
)
INTEROCEPTIVE_EXERCISES = Section(
    "interoceptiveExercises",
    "interoceptive-exercises.yaml",
    "sensation exercise",
    serializers.InteroceptiveExerciseSerializer,
)
PROGRAM_WEEKS = Section(
    "programWeeks",
    "program-weeks.yaml",
    "programme week",
    serializers.ProgramWeekSerializer,
    id_key="number",
)

SECTIONS = [
    CHAPTERS,
    MEASURES,
    TALK_DOWN_SCRIPTS,
    MEDITATIONS,
    DAILY_TASKS,
    INTEROCEPTIVE_EXERCISES,
    PROGRAM_WEEKS,
]


def build_bundle(locale: str, version: int, locale_content: LocaleContent) -> dict[str, object]:
    """Return the reply of `GET /content`, which is also the file that the app bundles."""
    return {"locale": locale, "version": version, **locale_content}
