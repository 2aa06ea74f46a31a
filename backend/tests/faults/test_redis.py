from contextlib import suppress

import pytest
from websockets.exceptions import WebSocketException

from tests.api import get_item_ids
from tests.deployment import wait_until
from tests.factories import UserFactory
from tests.faults.helpers import (
    create_member_headers,
    create_reported_thread,
    is_message_delivered,
    is_thread_hidden,
)
from tests.operations import build_request

pytestmark = pytest.mark.faults


def test_posting_works_without_redis(server_client, redis_proxy, fault):
    server_client.headers.update(create_member_headers())

    with redis_proxy.inject_fault(fault):
        for operation_id in ["createThread", "createReply", "createMessage"]:
            _, path, body = build_request(operation_id, author=UserFactory())
            post = server_client.post(path, json=body).raise_for_status().json()

            list_path = "/rooms/lounge/messages" if path == "/messages" else path
            assert post["id"] in get_item_ids(server_client.get(list_path))


def test_ping_reveals_a_message_posted_during_the_outage(join_room, redis_proxy, fault):
    author, reader = join_room(), join_room()

    with redis_proxy.inject_fault(fault):
        message = author.send_message()

        assert reader.send_ping() == {"type": "sync", "sequence": message["sequence"]}


def test_open_socket_receives_messages_after_the_outage(join_room, redis_proxy, fault):
    device = join_room()
    wait_until(lambda: is_message_delivered(device))

    with redis_proxy.inject_fault(fault):
        assert not is_message_delivered(device)

    assert wait_until(lambda: is_message_delivered(device))


def test_socket_refused_during_the_outage_connects_after_it(join_room, redis_proxy, fault):
    def try_join_room():
        with suppress(WebSocketException):
            return join_room()

    with redis_proxy.inject_fault(fault):
        assert try_join_room() is None

    device = wait_until(try_join_room)
    assert wait_until(lambda: is_message_delivered(device))


def test_thread_reported_during_the_outage_is_hidden_after_it(
    deployment, server_client, redis_proxy, fault
):
    with deployment.run_worker(), deployment.run_beat():
        with redis_proxy.inject_fault(fault):
            thread = create_reported_thread(server_client)
            deployment.wait_for_log("beat", "Message Error")

        assert wait_until(lambda: is_thread_hidden(server_client, thread))
