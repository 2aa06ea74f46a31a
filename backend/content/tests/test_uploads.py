import random
import shutil

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from pytest_django.asserts import assertContains

from content import limits
from content.models import Illustration, Meditation, TalkDownScript
from content.tests.helpers import (
    PUBLISH_URL,
    fetch_bundle,
    get_change_url,
    read_media,
    submit_form,
)
from content.tests.samples import build_audio, build_image


def upload_image(client, name, data):
    values = {"image": SimpleUploadedFile(name, data)}
    return submit_form(client, "/admin/content/illustration/add/", values)


def submit_talk_down(client, values):
    return submit_form(client, get_change_url(TalkDownScript.objects.get(locale="en")), values)


def submit_meditation(client, values):
    return submit_form(client, get_change_url(Meditation.objects.get(locale="en")), values)


def upload_recording(client, name, data):
    return submit_talk_down(client, {"steps-0-audio": SimpleUploadedFile(name, data)})


def publish_recording(client):
    client.post(PUBLISH_URL)
    return fetch_bundle()["talkDownScripts"][0]["steps"][0]["audioUrl"]


@pytest.mark.parametrize(
    ("name", "image_format"), [("Größe 1.PNG", "PNG"), ("写真.jpg", "JPEG"), ("a.webp", "WEBP")]
)
def test_uploaded_image_can_be_published_in_a_chapter(editor_client, chapter, name, image_format):
    data = build_image("red", image_format)
    upload_image(editor_client, name, data)
    body = f"![A red field]({Illustration.objects.first()})"

    submit_form(editor_client, get_change_url(chapter), {"body": body})
    editor_client.post(PUBLISH_URL)

    assert read_media(fetch_bundle()["chapters"][0]["imageUrls"][0]) == data


@pytest.mark.parametrize(
    ("name", "data", "expected"),
    [
        ("drawing.svg", b"<svg/>", "An image must be one of"),
        ("text.png", b"Plain text", "not a readable PNG image"),
        ("renamed.png", build_image(image_format="JPEG"), "not a readable PNG image"),
        ("cut.png", build_image(image_format="PNG")[:45], "not a readable PNG image"),
        ("wide.png", build_image(image_format="PNG", size=(5000, 1)), "wider or taller than 4096"),
        ("large.png", bytes(limits.IMAGE_MAX_BYTES + 1), "larger than 2.0"),
    ],
    ids=["extension", "text", "other format", "truncated", "dimensions", "size"],
)
def test_unusable_image_is_refused(editor_client, name, data, expected):
    assertContains(upload_image(editor_client, name, data), expected)
    assert Illustration.objects.count() == 1


def test_uploaded_recording_is_published(editor_client):
    upload_recording(editor_client, "Take 1.MP3", build_audio(2))

    assert read_media(publish_recording(editor_client)) == build_audio(2)


def test_replacing_a_recording_keeps_the_bytes_of_the_published_path(editor_client):
    upload_recording(editor_client, "take.mp3", build_audio(2))
    first_path = publish_recording(editor_client)

    upload_recording(editor_client, "take.mp3", build_audio(3))

    assert read_media(publish_recording(editor_client)) == build_audio(3)
    assert read_media(first_path) == build_audio(2)


def test_recording_can_be_removed(editor_client):
    upload_recording(editor_client, "take.mp3", build_audio(2))
    publish_recording(editor_client)

    submit_talk_down(editor_client, {"steps-0-audio-clear": "on"})

    assert publish_recording(editor_client) is None


@pytest.mark.parametrize(
    ("name", "data", "expected"),
    [
        ("take.ogg", build_audio(2), "Audio must be one of"),
        ("take.mp3", b"Plain text", "not readable .mp3 audio"),
        ("take.mp3", random.Random(1).randbytes(50_000), "not readable .mp3 audio"),
        ("take.m4a", build_audio(2), "not readable .m4a audio"),
    ],
    ids=["extension", "text", "random bytes", "other format"],
)
def test_unusable_audio_is_refused(editor_client, name, data, expected):
    assertContains(upload_recording(editor_client, name, data), expected)


def test_oversized_audio_is_refused(editor_client):
    response = upload_recording(editor_client, "take.mp3", bytes(limits.AUDIO_MAX_BYTES + 1))

    assertContains(response, "larger than 30.0")


def test_narrated_meditation_takes_its_duration_from_the_upload(editor_client):
    recording = SimpleUploadedFile("narration.mp3", build_audio(9))

    submit_meditation(editor_client, {"audio": recording, "narrated": True})
    editor_client.post(PUBLISH_URL)

    [meditation] = fetch_bundle()["meditations"]
    assert (meditation["narrated"], meditation["durationS"]) == (True, 9)


def test_form_reports_a_file_that_storage_lost(editor_client, media_root):
    shutil.rmtree(media_root)

    assertContains(submit_meditation(editor_client, {}), "The file does not exist.")
