from itertools import chain

import pytest

from tests.api import fetch_all_pages, report_post, sign_in
from tests.factories import MessageFactory, ReplyFactory, ThreadFactory


def list_queue(client, limit=20):
    return list(chain(*fetch_all_pages(client, "/moderation/queue", limit=limit)))


def test_reports_are_grouped_by_post(moderator_client):
    message = MessageFactory()
    for reason in ["spam", "harm", "spam"]:
        report_post(message, reason=reason)

    [item] = list_queue(moderator_client)

    assert item["reasons"] == [{"reason": "harm", "count": 1}, {"reason": "spam", "count": 2}]


@pytest.mark.parametrize("limit", [1, 20])
def test_harm_comes_first_and_then_the_oldest_report(moderator_client, limit):
    threads = ThreadFactory.create_batch(3)
    for thread in threads:
        report_post(thread)
    report_post(threads[2], reason="harm")
    report_post(threads[2], reason="other")

    target_ids = [item["targetId"] for item in list_queue(moderator_client, limit)]

    assert target_ids == [threads[2].id, threads[0].id, threads[1].id]


def test_item_shows_the_text_and_author_of_an_auto_hidden_thread(moderator_client):
    thread = ThreadFactory(status="auto_hidden")
    report_post(thread)

    [item] = list_queue(moderator_client)

    assert item["hidden"]
    assert (item["body"], item["authorName"]) == (thread.body, thread.author.display_name)


def test_items_name_the_thread_or_room_of_the_post(moderator_client):
    reply = ReplyFactory()
    report_post(reply)
    report_post(MessageFactory())

    parents = [(item["threadId"], item["roomId"]) for item in list_queue(moderator_client)]

    assert parents == [(reply.thread_id, None), (None, "lounge")]


@pytest.mark.parametrize("path", ["/threads/{id}", "/me"])
def test_deleted_post_leaves_the_queue(moderator_client, path):
    thread = ThreadFactory()
    report_post(thread)
    report_post(MessageFactory())

    sign_in(thread.author).delete(path.format(id=thread.id))

    [[item]] = fetch_all_pages(moderator_client, "/moderation/queue", limit=1)
    assert item["targetType"] == "message"


@pytest.mark.parametrize("posts_per_type", [1, 6])
def test_query_count_is_constant(moderator_client, django_assert_num_queries, posts_per_type):
    for post_factory in [ThreadFactory, ReplyFactory, MessageFactory] * posts_per_type:
        report_post(post_factory())

    with django_assert_num_queries(6):
        list_queue(moderator_client)
