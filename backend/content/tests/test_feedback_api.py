from unittest.mock import ANY

import pytest
from django.utils import timezone

from content import limits
from content.models import ChapterFeedback
from content.services import FEEDBACK_PER_CLIENT

pytestmark = pytest.mark.django_db

ANSWER = {"chapterId": "false-alarm", "locale": "de", "helpful": True}


def post_feedback(client, body=ANSWER, **request_options):
    return client.post("/content/feedback", body, "application/json", **request_options)


def exhaust_limit(client):
    for _ in range(FEEDBACK_PER_CLIENT.max_count):
        post_feedback(client)


def test_answer_is_stored_without_an_identifier_or_time_of_day(client):
    response = post_feedback(client, headers={"Authorization": "Bearer any-token"})

    assert response.status_code == 204
    assert ChapterFeedback.objects.values().get() == {
        "id": ANY,
        "chapter_slug": "false-alarm",
        "locale": "de",
        "helpful": True,
        "comment": "",
        "received_on": timezone.localdate(),
    }


def test_comment_is_normalized(client):
    post_feedback(client, {**ANSWER, "comment": " Sehr  gut. \r\nDanke! "})

    assert ChapterFeedback.objects.get().comment == "Sehr gut.\nDanke!"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("chapterId", "Not an id"),
        ("locale", "fr"),
        ("helpful", None),
        ("comment", "a\0b"),
        pytest.param("comment", "a" * (limits.COMMENT_MAX_LENGTH + 1), id="long comment"),
    ],
)
def test_invalid_field_is_named(client, name, value):
    response = post_feedback(client, {**ANSWER, name: value})

    assert response.status_code == 400
    assert response.json()["fieldErrors"][0]["field"] == name


def test_answer_past_the_hourly_limit_is_refused(client):
    exhaust_limit(client)

    assert post_feedback(client).status_code == 429
    assert ChapterFeedback.objects.count() == FEEDBACK_PER_CLIENT.max_count


def test_limit_applies_per_client_address(client):
    exhaust_limit(client)

    assert post_feedback(client, REMOTE_ADDR="192.0.2.7").status_code == 204
