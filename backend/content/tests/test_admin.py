import pytest
from django.contrib.auth.models import Permission
from django.urls import reverse
from pytest_django.asserts import assertContains, assertNotContains

from content.changes import list_unpublished_changes
from content.drafts import DRAFT_QUERIES
from content.models import Chapter, ChapterFeedback
from content.tests.helpers import PUBLISH_URL, fetch_bundle, get_change_url, submit_form
from content.tests.samples import IMAGE_PATH, SOURCE_VERSION

DRAFT_MODELS = [query.model for query in DRAFT_QUERIES.values()]
ADD_MEASURE_URL = "/admin/content/measure/add/"
NEW_MEASURE = {
    "locale": "de",
    "slug": "slow-walk",
    "position": 15,
    "title": "Langsam gehen",
    "summary": "Schritt für Schritt.",
    "icon": "footprints",
    "practice_advice": "Übe täglich.",
    "steps-0-position": 10,
    "steps-0-text": "Geh los.",
    "steps-0-seconds": 30,
}


@pytest.fixture
def feedback(db):
    for chapter_slug, locale, helpful, comment in [
        ("false-alarm", "en", True, "<b>Clear</b>"),
        ("false-alarm", "en", True, ""),
        ("false-alarm", "en", False, ""),
        ("false-alarm", "de", False, "Zu lang"),
        ("brain", "en", False, "Too technical"),
    ]:
        ChapterFeedback.objects.create(
            chapter_slug=chapter_slug, locale=locale, helpful=helpful, comment=comment
        )


def test_editor_can_open_the_list_and_an_item_of_every_type(editor_client, feedback):
    [content_app] = editor_client.get("/admin/").context["app_list"]

    assert len(content_app["models"]) == 10
    for entry in content_app["models"]:
        assert editor_client.get(entry["admin_url"]).status_code == 200
        assert editor_client.get(get_change_url(entry["model"].objects.first())).status_code == 200


def test_editor_has_no_permission_outside_the_content(editor):
    assert {name.split(".")[0] for name in editor.get_all_permissions()} == {"content"}


@pytest.mark.parametrize(
    "url", [PUBLISH_URL, f"/admin/content/publication/{SOURCE_VERSION}/restore/"]
)
def test_staff_outside_the_editor_group_cannot_publish_or_restore(editor_client, editor, url):
    editor.groups.clear()
    editor.user_permissions.add(Permission.objects.get(codename="view_publication"))

    assert editor_client.post(url).status_code == 403


@pytest.mark.parametrize("model", DRAFT_MODELS)
def test_saving_an_untouched_form_changes_nothing(editor_client, model):
    response = submit_form(editor_client, get_change_url(model.objects.last()), {})

    assertContains(response, "was changed successfully")
    assert list_unpublished_changes() == []


def test_browser_text_gives_the_same_content_as_clean_text(editor_client):
    chapter = Chapter.objects.get(locale="de", slug="false-alarm")
    typed_values = {
        "title": " Ein  Fehlalarm im Ko\u0308rper ",
        "summary": "What\r\nhappens.\r\n",
        "body": f"\r\n## Start \r\n\r\n\r\nSome  text.\t\r\n \r\n![A smoke alarm]({IMAGE_PATH})",
        "sources": " First source\r\n\r\nSecond source \r\n",
    }

    response = submit_form(editor_client, get_change_url(chapter), typed_values)

    assertContains(response, "was changed successfully")
    assert list_unpublished_changes() == []


def test_new_item_is_published_at_its_position(editor_client):
    submit_form(editor_client, ADD_MEASURE_URL, NEW_MEASURE)
    editor_client.post(PUBLISH_URL)

    measure = fetch_bundle("de")["measures"][1]
    assert (measure["id"], measure["steps"]) == ("slow-walk", [{"text": "Geh los.", "seconds": 30}])


@pytest.mark.parametrize(
    ("slug", "expected"), [("name-it", "already exists"), ("Slow Walk", "Use lower-case letters")]
)
def test_unusable_id_is_refused_with_its_cause(editor_client, slug, expected):
    response = submit_form(editor_client, ADD_MEASURE_URL, {**NEW_MEASURE, "slug": slug})

    assertContains(response, expected)


def test_id_of_an_existing_item_cannot_change(editor_client, chapter):
    submit_form(editor_client, get_change_url(chapter), {"slug": "other", "title": "Revised"})

    chapter.refresh_from_db()
    assert (chapter.slug, chapter.title) == ("false-alarm", "Revised")


def test_unsupported_markdown_is_refused_in_the_form(editor_client, chapter):
    response = submit_form(editor_client, get_change_url(chapter), {"body": "<b>Bold</b>"})

    assertContains(response, "A chapter cannot contain HTML.")


def test_chapter_list_counts_feedback_per_language(editor_client, feedback):
    assertContains(editor_client.get(reverse("admin:content_chapter_changelist")), ">2 of 3</a>")


def test_feedback_list_shows_one_chapters_comments_as_text(editor_client, feedback):
    response = editor_client.get(
        reverse("admin:content_chapterfeedback_changelist"),
        {"chapter_slug": "false-alarm", "locale__exact": "en"},
    )

    assertContains(response, "&lt;b&gt;Clear&lt;/b&gt;")
    assertNotContains(response, "Too technical")
    assertNotContains(response, "Zu lang")
