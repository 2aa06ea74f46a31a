"""No test here has database access, which shows that the command needs none."""

import json

import pytest
from django.core.management import CommandError

from content.tests.helpers import run_command
from content.tests.samples import AUDIO_PATH, IMAGE_PATH, SOURCE_VERSION


def read_bundle(source, locale="en"):
    output_directory = source.path.parent / "generated"
    run_command("bundle_content", source.path, output_directory)
    return json.loads((output_directory / f"{locale}.json").read_bytes())


def get_error(source):
    with pytest.raises(CommandError) as error:
        read_bundle(source)
    return str(error.value)


def test_bundle_has_its_locale_and_the_manifest_version(source):
    bundle = read_bundle(source, "de")

    assert (bundle["locale"], bundle["version"]) == ("de", SOURCE_VERSION)


def test_omitted_optional_keys_get_their_defaults(source):
    bundle = read_bundle(source)

    assert bundle["measures"][0]["caution"] == ""
    assert bundle["talkDownScripts"][0]["steps"][0]["audioUrl"] is None
    assert bundle["dailyTasks"][0]["refId"] == ""
    assert bundle["dailyTasks"][0]["programWeek"] is None


def test_chapters_follow_their_order_instead_of_their_file_names(source):
    chapter_ids = [chapter["id"] for chapter in read_bundle(source)["chapters"]]

    assert chapter_ids == ["false-alarm", "brain"]


def test_image_urls_come_from_the_body(source):
    assert read_bundle(source)["chapters"][0]["imageUrls"] == [IMAGE_PATH]


def test_only_an_edited_chapter_changes_its_version(source):
    previous_chapters = read_bundle(source)["chapters"]
    source.edit_chapter(body="Revised text.")

    chapters = read_bundle(source)["chapters"]

    assert chapters[0]["version"] != previous_chapters[0]["version"]
    assert chapters[1]["version"] == previous_chapters[1]["version"]


def test_byte_order_marks_and_crlf_give_the_same_bundle(source):
    expected = read_bundle(source)
    for name, data in source.read_files().items():
        if not name.startswith("media/"):
            source.write_file(name, b"\xef\xbb\xbf" + data.replace(b"\n", b"\r\n"))

    assert read_bundle(source) == expected


@pytest.mark.parametrize(
    ("file_name", "values", "expected"),
    [
        ("measures.yaml", {"icon": "rocket"}, "five-senses: icon:"),
        ("measures.yaml", {"cautoin": "Typo"}, "five-senses: cautoin: Unknown key."),
        ("measures.yaml", {"id": "Five Senses"}, "Five Senses: id: Use lower-case"),
        ("measures.yaml", {"id": "name-it"}, "name-it: id: 2 items have this id."),
        ("measures.yaml", {"steps": []}, "five-senses: steps: Add at least one step."),
        (
            "measures.yaml",
            {"steps": [{"text": "Look.", "seconds": 5}, {"text": "Listen.", "seconds": 0}]},
            "five-senses: steps[1].seconds:",
        ),
        ("daily-tasks.yaml", {"kind": "review"}, "log-day: kind: A review cannot be a daily task"),
        ("daily-tasks.yaml", {"kind": "read"}, "log-day: refId: Choose the chapter to open."),
        ("daily-tasks.yaml", {"refId": "brain"}, 'log-day: refId: "Write a diary entry" opens no'),
        ("daily-tasks.yaml", {"programWeek": 2}, "log-day: programWeek: There is no programme"),
        (
            "daily-tasks.yaml",
            {"kind": "meditate", "refId": "brain"},
            'log-day: refId: There is no meditation "brain"',
        ),
        (
            "meditations.yaml",
            {"durationS": 60},
            f"arriving: audioUrl: {AUDIO_PATH}: The audio lasts 6 s; durationS is 60.",
        ),
        (
            "meditations.yaml",
            {"cues": [{"atS": 6, "text": "Late."}]},
            "arriving: cues: A cue starts at 6 s",
        ),
        (
            "meditations.yaml",
            {"cues": [{"atS": 3, "text": "Second."}, {"atS": 1, "text": "First."}]},
            "arriving: cues: Each cue must start after",
        ),
    ],
)
def test_error_names_file_item_and_field(source, file_name, values, expected):
    source.edit_first_item(f"de/{file_name}", **values)

    assert f"de/{file_name}: {expected}" in get_error(source)


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ("# Title", "The title is the only top-level heading."),
        ("See [this](https://example.org).", "A chapter cannot contain links."),
        ("Some <b>bold</b> text.", "A chapter cannot contain HTML."),
        ("| a |\n|---|\n| b |", "A chapter cannot contain tables."),
        (f"![]({IMAGE_PATH})", f"The image {IMAGE_PATH} needs a description"),
        ("![A](media/illustrations/no.webp)", "media/illustrations/no.webp: The file does not"),
        ("![A](https://example.org/a.png)", "https://example.org/a.png: Use a lower-case path"),
        ("![A](media/../manifest.yaml)", "media/../manifest.yaml: Use a lower-case path"),
        (f"![A]({AUDIO_PATH})", f"{AUDIO_PATH}: An image must be one of"),
    ],
)
def test_body_that_the_reader_cannot_show_is_refused(source, body, expected):
    source.edit_chapter(body=body)

    assert f"en/chapters/false-alarm.md: bodyMarkdown: {expected}" in get_error(source)


def test_gap_in_chapter_order_is_refused(source):
    source.edit_chapter(order=5)

    assert "en/chapters/brain.md: order: Expected 1" in get_error(source)


@pytest.mark.parametrize(
    ("data", "expected"),
    [
        (b"- id: [", "while parsing"),
        (b"id: main", "Expected a list of mappings."),
        (b"[]", "The app needs at least one talk-down."),
        ("- title: Übung".encode("latin-1"), "'utf-8' codec can't decode"),
    ],
)
def test_unusable_file_is_named(source, data, expected):
    source.write_file("de/talk-down-scripts.yaml", data)

    assert f"de/talk-down-scripts.yaml: {expected}" in get_error(source)


def test_missing_file_is_named(source):
    (source.path / "de/measures.yaml").unlink()

    assert "de/measures.yaml: No such file" in get_error(source)


def test_version_in_milliseconds_is_refused(source):
    source.write_manifest(version=SOURCE_VERSION * 1000)

    assert "manifest.yaml: version:" in get_error(source)
