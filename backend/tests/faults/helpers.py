"""Requests to the uvicorn process. Each uses a new member, so that polling reaches no limit."""

from accounts.services.sessions import create_session_token
from tests.api import build_bearer_header, build_target
from tests.deployment import wait_until
from tests.factories import ThreadFactory, UserFactory


def create_member_headers():
    return build_bearer_header(create_session_token(user=UserFactory()))


def create_reported_thread(client):
    thread = ThreadFactory()
    report = {**build_target(thread), "reason": "spam"}
    for _ in range(3):
        client.post("/reports", json=report, headers=create_member_headers()).raise_for_status()
    return thread


def is_thread_hidden(client, thread):
    response = client.get(f"/threads/{thread.id}", headers=create_member_headers())
    return response.raise_for_status().json()["hidden"]


def wait_for_health(client):
    wait_until(lambda: client.get("/health").is_success)


def is_message_delivered(device):
    """Post a message, and return whether the socket of `device` receives its broadcast."""
    response = device.http_client.post(
        "/messages", json={"roomId": "lounge", "body": "Hello"}, headers=create_member_headers()
    )
    message = response.raise_for_status().json()
    try:
        while device.receive_frame(timeout_s=3).get("message") != message:
            pass
    except TimeoutError:
        return False
    return True
