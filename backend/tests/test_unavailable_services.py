from contextlib import contextmanager

import pytest
from django.db import OperationalError, connection, transaction

from config.settings.services import build_channel_layers
from tests.api import get_error, get_item_ids, send_in_parallel
from tests.commands import run_management_command
from tests.deployment import wait_until

PUBLISH_TASK_SCRIPT = """
from moderation.tasks import hide_reported_thread
hide_reported_thread.delay(1)
"""


@pytest.fixture
def short_timeout_client(transactional_db, settings, request):
    settings.API_TIMEOUT_S = 0.5
    return request.getfixturevalue("server_client")


@contextmanager
def lock_room_table():
    with transaction.atomic(), connection.cursor() as cursor:
        cursor.execute("LOCK TABLE chat_room")
        yield


def is_pool_idle():
    statistics = connection.pool.get_stats()
    return statistics["pool_available"] == statistics["pool_size"]


def fail_queries_with(error):
    def raise_error(*args):
        raise error

    return connection.execute_wrapper(raise_error)


@pytest.mark.parametrize("path", ["/health", "/threads"])
def test_database_outage_answers_503(member_client, path):
    with fail_queries_with(OperationalError("connection refused")):
        assert get_error(member_client.get(path)) == (503, "service_unavailable")


def test_first_request_after_a_database_restart_succeeds(server_client):
    send_in_parallel(server_client.get, ["/health"] * 20)
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND usename = user AND pid <> pg_backend_pid()"
        )

    assert server_client.get("/health").status_code == 200


def test_blocked_request_answers_503_after_the_timeout(short_timeout_client):
    with lock_room_table():
        assert get_error(short_timeout_client.get("/rooms")) == (503, "service_unavailable")


def test_timed_out_requests_return_their_connections_to_the_pool(short_timeout_client):
    with lock_room_table():
        send_in_parallel(short_timeout_client.get, ["/rooms"] * 20)
    connection.close()

    assert wait_until(is_pool_idle)


@pytest.mark.django_db
def test_unexpected_exception_has_the_error_shape_and_no_details(client):
    client.raise_request_exception = False

    with fail_queries_with(RuntimeError("confidential")):
        response = client.get("/health")

    assert get_error(response) == (500, "server_error")
    assert "confidential" not in response.text


def test_posting_works_while_redis_is_unresponsive(member_client, settings, unresponsive_port):
    settings.CHANNEL_LAYERS = build_channel_layers(f"redis://127.0.0.1:{unresponsive_port}")

    message = member_client.post("/messages", {"roomId": "lounge", "body": "Hello"}).json()

    assert get_item_ids(member_client.get("/rooms/lounge/messages")) == [message["id"]]


def test_publishing_a_task_fails_while_redis_is_unresponsive(unresponsive_port):
    result = run_management_command(
        ["shell", "--command", PUBLISH_TASK_SCRIPT],
        REDIS_URL=f"redis://127.0.0.1:{unresponsive_port}",
    )

    assert "kombu.exceptions.OperationalError: Timeout" in result.stderr


def test_unreachable_database_gives_one_message_that_names_the_variable(unused_tcp_port):
    result = run_management_command(
        ["create_database"], DATABASE_URL=f"postgres://127.0.0.1:{unused_tcp_port}/leeward"
    )

    assert result.returncode == 1
    assert "DATABASE_URL" in result.stderr
    assert "Traceback" not in result.stderr
