from concurrent.futures import ThreadPoolExecutor

import pytest
import time_machine
from django.db import IntegrityError, connection
from pytest_django.asserts import assertContains

from content.changes import list_unpublished_changes
from content.models import Chapter, Measure, Publication
from content.services import publish_drafts
from content.tests.helpers import PUBLISH_URL, fetch_bundle, get_change_url, submit_form
from content.tests.samples import SOURCE_VERSION

RESTORE_URL = f"/admin/content/publication/{SOURCE_VERSION}/restore/"


def summarize_changes():
    return [(change.location.item_id, change.kind) for change in list_unpublished_changes()]


def test_unpublished_edit_is_not_served(editor_client, chapter):
    expected = fetch_bundle()

    submit_form(editor_client, get_change_url(chapter), {"title": "Revised"})

    assert summarize_changes() == [("false-alarm", "edited")]
    assert fetch_bundle() == expected


def test_published_edit_is_served_in_its_language_only(editor_client, chapter):
    submit_form(editor_client, get_change_url(chapter), {"title": "Revised"})

    editor_client.post(PUBLISH_URL)

    assert fetch_bundle("en")["chapters"][0]["title"] == "Revised"
    assert fetch_bundle("de")["chapters"][0]["title"] == "Ein Fehlalarm im Körper"


def test_broken_reference_is_refused_with_a_link_to_its_item(editor_client, chapter):
    Measure.objects.get(locale="en", slug="five-senses").delete()

    response = editor_client.post(PUBLISH_URL, follow=True)

    assertContains(response, "Nothing was published.")
    assertContains(response, "There is no measure &quot;five-senses&quot; in this language.")
    assertContains(response, get_change_url(chapter))
    assert fetch_bundle()["version"] == SOURCE_VERSION


def test_missing_image_is_refused(editor_client, chapter):
    submit_form(editor_client, get_change_url(chapter), {"body": "![A](media/illustrations/a.png)"})

    response = editor_client.post(PUBLISH_URL, follow=True)

    assertContains(response, "media/illustrations/a.png: The file does not exist.")
    assert fetch_bundle()["version"] == SOURCE_VERSION


def test_publishing_without_changes_creates_no_version(editor_client):
    response = editor_client.post(PUBLISH_URL, follow=True)

    assertContains(response, "Everything is published")
    assert Publication.objects.count() == 1


def test_moving_a_chapter_is_one_change(chapter):
    Chapter.objects.filter(pk=chapter.pk).update(position=25)

    assert summarize_changes() == [(None, "reordered")]


def test_chapter_order_follows_the_positions(chapter, editor):
    Chapter.objects.filter(pk=chapter.pk).update(position=25)

    publish_drafts(editor=editor)

    orders = [(item["id"], item["order"]) for item in fetch_bundle()["chapters"]]
    assert orders == [("brain", 1), ("false-alarm", 2)]


def test_version_is_the_publication_time(imported_source, editor):
    with time_machine.travel(SOURCE_VERSION + 500, tick=False):
        assert publish_drafts(editor=editor).version == SOURCE_VERSION + 500


def test_version_increases_when_the_clock_is_behind(imported_source, editor):
    with time_machine.travel(SOURCE_VERSION - 500, tick=False):
        assert publish_drafts(editor=editor).version == SOURCE_VERSION + 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_publications_get_distinct_versions(imported_source, editor):
    def publish_in_thread(_index):
        try:
            return publish_drafts(editor=editor).version
        finally:
            connection.close()

    with ThreadPoolExecutor(3) as executor:
        versions = set(executor.map(publish_in_thread, range(3)))

    assert len(versions) == 3


def test_publication_is_immutable(imported_source):
    with pytest.raises(IntegrityError, match="immutable"):
        Publication.objects.update(content={})


def test_publication_outlives_its_editor(imported_source, editor):
    publication = publish_drafts(editor=editor)

    editor.delete()

    assert fetch_bundle()["version"] == publication.version


def test_restoring_the_latest_publication_discards_edits(editor_client):
    Chapter.objects.update(title="Unfinished")
    Measure.objects.all().delete()

    editor_client.post(RESTORE_URL)

    assert summarize_changes() == []


def test_rollback_serves_the_old_content_under_a_newer_version(editor_client, editor):
    Chapter.objects.update(title="A mistake")
    mistaken_publication = publish_drafts(editor=editor)

    editor_client.post(RESTORE_URL)
    editor_client.post(PUBLISH_URL)

    bundle = fetch_bundle()
    assert bundle["chapters"][0]["title"] == "A false alarm"
    assert bundle["version"] > mistaken_publication.version
