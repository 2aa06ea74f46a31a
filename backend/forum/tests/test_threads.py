from datetime import timedelta
from itertools import chain

import pytest
from django.utils import timezone

from tests.api import fetch_all_pages, get_error, get_field_errors, get_item_ids
from tests.factories import ReplyFactory, ThreadFactory


def create_thread(*, minutes_ago, **values):
    return ThreadFactory(last_reply_at=timezone.now() - timedelta(minutes=minutes_ago), **values)


def send_thread(client, **fields):
    thread = {"categoryId": "small-wins", "title": "A title", "body": "Hello", **fields}
    return client.post("/threads", thread)


@pytest.mark.parametrize(("locale", "expected"), [("en", "Small wins"), ("de", "Kleine Erfolge")])
def test_categories_ship_in_both_languages(visitor_client, locale, expected):
    assert visitor_client.get("/categories", {"locale": locale}).json()[0]["name"] == expected


def test_pinned_threads_precede_the_latest_activity(member_client):
    recent = create_thread(minutes_ago=1)
    pinned = create_thread(minutes_ago=90, pinned=True)
    older = create_thread(minutes_ago=30)

    assert get_item_ids(member_client.get("/threads")) == [pinned.id, recent.id, older.id]


def test_list_is_filtered_by_category(member_client):
    ThreadFactory(pinned=True)
    question = ThreadFactory(category__id="questions")

    assert get_item_ids(member_client.get("/threads", {"categoryId": "questions"})) == [question.id]


@pytest.mark.parametrize("limit", [1, 4, 15])
def test_paging_returns_each_thread_once_despite_pins_and_equal_times(member_client, limit):
    now = timezone.now()
    unpinned = ThreadFactory.create_batch(9, last_reply_at=now)
    pinned = ThreadFactory.create_batch(6, last_reply_at=now - timedelta(days=1), pinned=True)

    pages = fetch_all_pages(member_client, "/threads", limit=limit)

    expected_ids = [thread.id for thread in reversed([*unpinned, *pinned])]
    assert [item["id"] for item in chain(*pages)] == expected_ids


def test_activity_between_pages_neither_skips_nor_repeats_unchanged_threads(member_client):
    threads = [create_thread(minutes_ago=minutes) for minutes in range(1, 6)]
    cursor = member_client.get("/threads", {"limit": 2}).json()["nextCursor"]

    send_thread(member_client)
    for thread in [threads[1], threads[3]]:
        member_client.post(f"/threads/{thread.id}/replies", {"body": "Hello"})

    response = member_client.get("/threads", {"cursor": cursor})
    assert get_item_ids(response) == [threads[2].id, threads[4].id]


def test_cursor_of_another_list_is_refused(member_client):
    thread = ThreadFactory()
    ReplyFactory.create_batch(2, thread=thread)
    cursor = member_client.get(f"/threads/{thread.id}/replies", {"limit": 1}).json()["nextCursor"]

    assert get_field_errors(member_client.get("/threads", {"cursor": cursor})) == {
        "cursor": "invalid"
    }


def test_list_has_an_excerpt_and_the_detail_has_the_body(member_client):
    thread = ThreadFactory(body="ü" * 300)

    assert member_client.get("/threads").json()["items"][0]["excerpt"] == "ü" * 200
    assert member_client.get(f"/threads/{thread.id}").json()["body"] == thread.body


@pytest.mark.parametrize("status", ["auto_hidden", "hidden"])
def test_detail_of_a_hidden_thread_has_no_text_or_author(moderator_client, status):
    detail = moderator_client.get(f"/threads/{ThreadFactory(status=status).id}").json()

    assert {detail[key] for key in ["title", "body", "authorId", "authorName"]} == {None}


def test_thread_of_a_blocked_author_is_not_found(member_client):
    thread = ThreadFactory()

    member_client.put(f"/blocks/{thread.author_id}")

    assert get_error(member_client.get(f"/threads/{thread.id}")) == (404, "not_found")


@pytest.mark.parametrize(
    ("length", "expected_status"), [(2, 400), (3, 201), (120, 201), (121, 400)]
)
def test_title_has_3_to_120_characters(member_client, length, expected_status):
    assert send_thread(member_client, title=f" {'x' * length} ").status_code == expected_status


def test_title_becomes_one_line(member_client):
    assert send_thread(member_client, title="Two\r\n stops").json()["title"] == "Two stops"


def test_author_cannot_pin_a_new_thread(member_client):
    assert not send_thread(member_client, pinned=True).json()["pinned"]


def test_unknown_category_names_the_field(member_client):
    response = send_thread(member_client, categoryId="unknown")

    assert get_field_errors(response) == {"categoryId": "does_not_exist"}


def test_unknown_category_does_not_spend_the_limit(member_client):
    for _ in range(5):
        send_thread(member_client, categoryId="unknown")

    assert send_thread(member_client).status_code == 201
