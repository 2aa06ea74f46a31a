import socket
from contextlib import ExitStack

import pytest
from django.utils import timezone
from websockets.sync.client import connect

from accounts.services.sessions import create_session_token
from tests.api import ContractClient, sign_in
from tests.device import Device
from tests.factories import RoomFactory, UserFactory
from tests.server import run_server


@pytest.fixture
def clock(time_machine):
    """Time, stopped at the next full second."""
    time_machine.move_to(int(timezone.now().timestamp()) + 1, tick=False)
    return time_machine


@pytest.fixture
def member(db):
    return UserFactory()


@pytest.fixture
def moderator(db):
    return UserFactory(moderator=True)


@pytest.fixture
def visitor_client(db):
    return ContractClient()


@pytest.fixture
def member_client(member):
    return sign_in(member)


@pytest.fixture
def moderator_client(moderator):
    return sign_in(moderator)


@pytest.fixture
def server_client(transactional_db, settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    # Reassigning the setting discards the channel layer of the previous test's event loop.
    settings.CHANNEL_LAYERS = dict(settings.CHANNEL_LAYERS)
    with run_server() as client:
        yield client


@pytest.fixture
def unresponsive_port():
    """A loopback port that accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield listener.getsockname()[1]


@pytest.fixture
def connect_device(server_client):
    RoomFactory()
    own_origin = str(server_client.base_url).rstrip("/")
    with ExitStack() as sockets:

        def connect_device(user=None, *, room_id="lounge", origin=own_origin):
            url = f"{own_origin.replace('http', 'ws')}/rooms/{room_id}/socket"
            websocket = sockets.enter_context(
                connect(url, origin=origin, proxy=None, open_timeout=60)
            )
            token = create_session_token(user=user or UserFactory())
            return Device(server_client, websocket, token)

        yield connect_device


@pytest.fixture
def join_room(connect_device):
    def join_room(user=None):
        device = connect_device(user)
        device.authenticate_socket()
        return device

    return join_room
