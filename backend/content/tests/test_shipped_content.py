"""Editorial rules for the repository's content/ directory."""

import re
from collections import Counter

import pytest

from content.choices import ChapterGroup
from content.markdown import iterate_tokens
from content.references import list_media_references
from content.sections import SECTIONS
from content.services import publish_drafts
from content.source import DEFAULT_DIRECTORY, load_source
from content.tests.helpers import run_command

LANGUAGE_INDEPENDENT_KEYS = {
    "durationS",
    "group",
    "icon",
    "id",
    "kind",
    "number",
    "palette",
    "programWeek",
    "refId",
}

# docs/content-editing.md gives the reason for each.
FORBIDDEN_PATTERNS = {
    "en": [
        r"(not|isn't) (having )?a heart attack",
        r"(it's|it is|this is) (only|just) (a )?(panic|anxiety)",
        r"you('re| are) (\w+ly )?safe",
        r"paper bag",
        r"(start|stop|skip|change) (taking )?(your|the|any) (medic|tablets|dose)",
        r"(wasn't|isn't|not) your heart",
        r"wait,? (and )?then call",
        r"(cannot|can't|won't|will not) faint",
        r"(ends|is over) (in|within|after) \w+ minutes",
        r"calm down",
        r"take a deep breath",
        r"you must stop",
        r"\bcures\b",
        r"replaces (therapy|treatment)",
        r"you have (a )?panic disorder",
        r"natural,? (and )?(so|therefore) safe",
        r"i('m| am) (right )?(here|with you)",
        r"moderators will help",
    ],
    "de": [
        r"kein(en)? herzinfarkt",
        r"ist (nur|bloß) (eine )?(panik|angst)",
        r"du bist (hier |ganz )?(sicher|in sicherheit)",
        r"tüte",
        r"setze? (dein|das|die)\w* (medikament|tablette)",
        r"nicht (dein|das) herz",
        r"warte\b.*\bdann ruf",
        r"(kannst|wirst) nicht (ohnmächtig|in ohnmacht|umkippen)",
        r"ist (in|nach) \w+ minuten vorbei",
        r"beruhige? dich",
        r"atme (einmal |ganz )?tief",
        r"du musst (es|sie) stoppen",
        r"\bheilt\b",
        r"ersetzt (eine|die) (therapie|behandlung)",
        r"du hast eine panikstörung",
        r"natürlich,? (und )?(also|daher|deshalb) (sicher|harmlos)",
        r"ich bin (bei dir|für dich da)",
        r"moderat\w+ (hilft|helfen)",
    ],
}


@pytest.fixture(scope="module")
def content():
    """Loading checks every reference, image and audio duration."""
    return load_source(DEFAULT_DIRECTORY).content


@pytest.fixture(params=["en", "de"])
def locale(request):
    return request.param


def extract_structure(item):
    structure = {key: item[key] for key in LANGUAGE_INDEPENDENT_KEYS & item.keys()}
    if "activity" in item:
        structure["activity"] = extract_structure(item["activity"])
    return structure


def count_words(markdown):
    text = " ".join(token.content for token in iterate_tokens(markdown) if token.type == "text")
    return len(re.findall(r"\w\S*", text))


def iterate_sentences(value):
    if isinstance(value, str):
        yield from re.split(r"(?<=[.!?]) |\n", value.replace("\u2019", "'"))
    elif isinstance(value, dict):
        yield from iterate_sentences(list(value.values()))
    elif isinstance(value, list):
        for element in value:
            yield from iterate_sentences(element)


@pytest.mark.parametrize("section_key", [section.key for section in SECTIONS])
def test_both_languages_have_the_same_items(content, section_key):
    english = [extract_structure(item) for item in content["en"][section_key]]
    german = [extract_structure(item) for item in content["de"][section_key]]

    assert german == english


@pytest.mark.parametrize(
    ("section_key", "expected_count"),
    [
        ("measures", 12),
        ("talkDownScripts", 3),
        ("meditations", 8),
        ("interoceptiveExercises", 6),
        ("programWeeks", 6),
    ],
)
def test_section_is_complete(content, locale, section_key, expected_count):
    assert len(content[locale][section_key]) == expected_count


def test_each_group_has_six_chapters(content, locale):
    chapter_counts = Counter(chapter["group"] for chapter in content[locale]["chapters"])

    assert chapter_counts == dict.fromkeys(ChapterGroup.values, 6)


def test_chapters_have_450_to_800_words(content, locale):
    for chapter in content[locale]["chapters"]:
        assert 450 <= count_words(chapter["bodyMarkdown"]) <= 800, chapter["id"]


def test_each_chapter_has_its_own_illustration(content, locale):
    chapters = content[locale]["chapters"]

    assert len({chapter["imageUrls"][0] for chapter in chapters}) == len(chapters)


def test_each_chapter_names_its_sources(content, locale):
    assert [item["id"] for item in content[locale]["chapters"] if not item["sources"]] == []


def test_default_talk_down_is_the_main_one_with_25_to_35_steps(content, locale):
    script = content[locale]["talkDownScripts"][0]

    assert script["id"] == "main"
    assert 25 <= len(script["steps"]) <= 35


def test_meditations_last_3_to_12_minutes(content, locale):
    for meditation in content[locale]["meditations"]:
        assert 3 * 60 <= meditation["durationS"] <= 12 * 60, meditation["id"]


def test_there_are_at_least_28_daily_tasks(content, locale):
    assert len(content[locale]["dailyTasks"]) >= 28


def test_every_program_week_has_tasks(content, locale):
    task_weeks = {task["programWeek"] for task in content[locale]["dailyTasks"]}

    assert task_weeks >= {week["number"] for week in content[locale]["programWeeks"]}


def test_media_directory_holds_exactly_the_referenced_files(content):
    paths = DEFAULT_DIRECTORY.glob("media/*/[!.]*")

    assert {path.relative_to(DEFAULT_DIRECTORY).as_posix() for path in paths} == {
        reference.path for reference in list_media_references(content)
    }


def test_audio_is_under_20_megabytes():
    assert sum(path.stat().st_size for path in DEFAULT_DIRECTORY.glob("media/audio/*")) < 20_000_000


def test_no_forbidden_phrase_is_used_as_advice(content, locale):
    pattern = re.compile("|".join(FORBIDDEN_PATTERNS[locale]), re.IGNORECASE)

    sentences = list(iterate_sentences(content[locale]))

    assert len(sentences) > 1000
    assert [sentence for sentence in sentences if pattern.search(sentence)] == []


def test_content_survives_import_and_export(db, content, tmp_path):
    run_command("import_content", DEFAULT_DIRECTORY)
    run_command("export_content", tmp_path / "exported")

    assert load_source(tmp_path / "exported").content == content


def test_content_survives_the_drafts(content, editor):
    run_command("import_content", DEFAULT_DIRECTORY)

    assert publish_drafts(editor=editor).content == content
