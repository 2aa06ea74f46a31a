import uuid
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from functools import partial
from itertools import cycle
from threading import Event

import pytest

from chat.models import Message
from tests.api import get_error, send_in_parallel
from tests.deployment import wait_until
from tests.factories import RoomFactory, UserFactory
from tests.faults.helpers import (
    create_member_headers,
    create_reported_thread,
    is_message_delivered,
    is_thread_hidden,
    wait_for_health,
)
from tests.operations import OPERATIONS, build_request

pytestmark = pytest.mark.faults


class MessageSender:
    """Posts messages until stopped, and retries each with its idempotency key, as the app does."""

    def __init__(self, client):
        self.client = client
        self.acknowledged_bodies = []
        self.error_codes = set()
        self.stop_event = Event()
        self._member_headers = cycle([create_member_headers() for _ in range(50)])

    def send_until_stopped(self):
        while not self.stop_event.is_set():
            key = str(uuid.uuid4())
            wait_until(partial(self._send_message, key, next(self._member_headers)))

    def _send_message(self, key, headers):
        message = {"roomId": "lounge", "body": key, "idempotencyKey": key}
        response = self.client.post("/messages", json=message, headers=headers)
        if response.is_success:
            self.acknowledged_bodies.append(key)
        else:
            self.error_codes.add(response.json()["code"])
        return response.is_success


def test_every_operation_answers_503_during_the_outage(server_client, database_proxy, fault):
    server_client.headers.update(create_member_headers())
    requests = [build_request(operation_id, author=UserFactory()) for operation_id in OPERATIONS]

    def send_request(request):
        method, path, body = request
        return server_client.request(method, path, params={"locale": "en"}, json=body)

    with database_proxy.inject_fault(fault):
        responses = send_in_parallel(send_request, requests)

    assert {get_error(response) for response in responses} == {(503, "service_unavailable")}


def test_every_acknowledged_message_is_stored_once(server_client, database_proxy, fault):
    RoomFactory()
    sender = MessageSender(server_client)

    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(sender.send_until_stopped) for _ in range(4)]
        try:
            wait_until(lambda: len(sender.acknowledged_bodies) >= 10)
            with database_proxy.inject_fault(fault):
                wait_until(lambda: sender.error_codes)
        finally:
            sender.stop_event.set()
    for future in futures:
        future.result()

    assert sender.error_codes == {"service_unavailable"}
    stored_bodies = Message.objects.values_list("body", flat=True)
    assert sorted(stored_bodies) == sorted(sender.acknowledged_bodies)


def test_socket_closed_by_the_outage_reconnects_after_it(
    server_client, join_room, database_proxy, fault
):
    device = join_room()

    with database_proxy.inject_fault(fault):
        device.send_frame(type="ping")
        assert device.receive_close_code() == 4503

    wait_for_health(server_client)
    reconnected_device = join_room()
    assert wait_until(lambda: is_message_delivered(reconnected_device))


def test_worker_hides_a_thread_after_its_task_failed_in_the_outage(
    deployment, server_client, database_proxy, fault
):
    thread = create_reported_thread(server_client)

    with ExitStack() as processes:
        with database_proxy.inject_fault(fault):
            processes.enter_context(deployment.run_worker())
            deployment.wait_for_log("worker", "raised unexpected")
        processes.enter_context(deployment.run_beat())

        wait_for_health(server_client)
        assert wait_until(lambda: is_thread_hidden(server_client, thread))
