import pytest
from websockets.exceptions import InvalidStatus

from chat import consumers
from config.settings.services import build_channel_layers
from tests.api import build_target
from tests.factories import MessageFactory, RoomFactory, UserFactory


def test_authentication_reports_the_sequence_reached_while_disconnected(connect_device):
    MessageFactory.create_batch(2)

    assert connect_device().authenticate_socket() == {"type": "sync", "sequence": 2}


def test_message_reaches_every_socket_in_the_room(join_room):
    author, reader = join_room(), join_room()

    message = author.send_message()

    expected = {"type": "change", "sequence": 1, "message": message}
    assert [author.receive_frame(), reader.receive_frame()] == [expected, expected]


def test_message_of_another_room_is_not_delivered(join_room):
    device = join_room()

    device.send_message(RoomFactory(id="night-owls").id)
    device.send_message()

    assert device.receive_frame()["message"]["roomId"] == "lounge"


def test_nothing_is_delivered_before_authentication(connect_device, join_room):
    device = connect_device()

    join_room().send_message()

    assert device.authenticate_socket()["type"] == "sync"


def test_ping_reveals_a_lost_broadcast(join_room):
    device = join_room()

    MessageFactory()

    assert device.send_ping() == {"type": "sync", "sequence": 1}


def test_hidden_message_is_removed_live(join_room):
    message = MessageFactory()
    reader, moderator = join_room(), join_room(UserFactory(moderator=True))

    moderator.send_request("POST", "/moderation/hide", build_target(message))

    change = reader.receive_frame()["message"]
    assert (change["id"], change["hidden"]) == (message.id, True)
    assert {change[key] for key in ["body", "authorId", "authorName"]} == {None}


def test_deleted_message_is_removed_live(join_room):
    message = MessageFactory()
    reader, author = join_room(), join_room(message.author)

    author.send_request("DELETE", f"/messages/{message.id}")

    change = reader.receive_frame()["message"]
    assert (change["id"], change["hidden"], change["authorName"]) == (message.id, True, None)


def test_block_applies_to_an_open_socket(join_room):
    blocked_user = UserFactory()
    reader = join_room()

    reader.send_request("PUT", f"/blocks/{blocked_user.id}")
    join_room(blocked_user).send_message()

    assert reader.receive_frame() == {"type": "change", "sequence": 1, "message": None}


def test_sign_out_closes_only_the_sockets_of_its_token(join_room):
    user = UserFactory()
    phone, tablet = join_room(user), join_room(user)

    phone.send_request("POST", "/auth/sign-out")

    assert phone.receive_close_code() == 4401
    assert tablet.send_ping()["type"] == "sync"


def test_password_change_closes_the_sockets_of_other_tokens(join_room):
    user = UserFactory()
    phone, tablet = join_room(user), join_room(user)

    phone.send_request("PUT", "/me/password", {"password": "quiet harbour 42"})

    assert tablet.receive_close_code() == 4401


def test_account_deletion_closes_the_socket(join_room):
    device = join_room()

    device.send_request("DELETE", "/me")

    assert device.receive_close_code() == 4401


def test_ping_detects_a_revocation_whose_broadcast_was_lost(join_room):
    user = UserFactory()
    device = join_room(user)

    user.sessions.all().delete()
    device.send_frame(type="ping")

    assert device.receive_close_code() == 4401


def test_invalid_token_closes_the_socket(connect_device):
    device = connect_device()

    device.send_frame(type="authenticate", token="abc")

    assert device.receive_close_code() == 4401


def test_unknown_room_closes_the_socket(connect_device):
    device = connect_device(room_id="unknown")

    device.send_frame(type="authenticate", token=device.token)

    assert device.receive_close_code() == 4404


@pytest.mark.parametrize(
    "frame",
    [
        pytest.param("{", id="invalid JSON"),
        pytest.param("[" * 5000, id="deep nesting"),
        pytest.param(b"\x00", id="binary"),
        pytest.param('{"type": "ping"}', id="ping before authentication"),
        pytest.param('{"type": "authenticate", "token": 1}', id="numeric token"),
        pytest.param(r'{"type": "authenticate", "token": "\ud800"}', id="lone surrogate"),
    ],
)
def test_invalid_frame_closes_the_socket(connect_device, frame):
    device = connect_device()

    device.socket.send(frame)

    assert device.receive_close_code() == 4400


def test_socket_without_authentication_times_out(connect_device, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_S", 0.05)

    assert connect_device().receive_close_code() == 4408


def test_idle_socket_times_out(join_room, monkeypatch):
    monkeypatch.setattr(consumers, "IDLE_TIMEOUT_S", 0.05)

    assert join_room().receive_close_code() == 4408


def test_socket_is_refused_while_redis_is_down(connect_device, settings, unused_tcp_port):
    settings.CHANNEL_LAYERS = build_channel_layers(f"redis://127.0.0.1:{unused_tcp_port}")

    with pytest.raises(InvalidStatus, match="403"):
        connect_device()


def test_foreign_origin_is_refused(connect_device):
    with pytest.raises(InvalidStatus, match="403"):
        connect_device(origin="https://example.org")
