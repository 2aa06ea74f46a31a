from itertools import chain

import pytest

from tests.api import fetch_all_pages, get_error, send_in_parallel, sign_in
from tests.factories import ReplyFactory, ThreadFactory, UserFactory


def send_reply(client, thread_id):
    return client.post(f"/threads/{thread_id}/replies", {"body": "Hello"})


def test_reply_updates_the_thread_activity(member_client):
    thread = ThreadFactory()

    reply = send_reply(member_client, thread.id).json()

    detail = member_client.get(f"/threads/{thread.id}").json()
    assert (detail["replyCount"], detail["lastReplyAt"]) == (1, reply["createdAt"])


@pytest.mark.django_db(transaction=True)
def test_parallel_replies_are_all_counted():
    thread = ThreadFactory()
    clients = [sign_in(user) for user in UserFactory.create_batch(8)]

    send_in_parallel(lambda client: send_reply(client, thread.id), clients)

    thread.refresh_from_db()
    assert thread.reply_count == 8


def test_replies_of_a_thread_are_paged_oldest_first(member_client):
    thread = ThreadFactory()
    replies = ReplyFactory.create_batch(12, thread=thread)
    ReplyFactory()

    pages = fetch_all_pages(member_client, f"/threads/{thread.id}/replies", limit=5)

    assert [item["id"] for item in chain(*pages)] == [reply.id for reply in replies]


@pytest.mark.parametrize("status", ["auto_hidden", "hidden", "deleted"])
def test_removed_thread_takes_no_replies(member_client, status):
    thread = ThreadFactory(status=status, body="")

    assert get_error(send_reply(member_client, thread.id)) == (409, "post_removed")


@pytest.mark.parametrize("thread_id", [0, 10**30])
def test_unknown_thread_is_not_found(member_client, thread_id):
    responses = [
        member_client.get(f"/threads/{thread_id}"),
        member_client.get(f"/threads/{thread_id}/replies"),
        member_client.delete(f"/threads/{thread_id}"),
        send_reply(member_client, thread_id),
    ]

    assert {get_error(response) for response in responses} == {(404, "not_found")}
