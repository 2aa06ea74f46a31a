import json

import pytest
from websockets.exceptions import ConnectionClosed

from tests.api import build_bearer_header
from tests.contract import validate_against_schema

RECEIVE_TIMEOUT_S = 60


class Device:
    """One signed-in app, with HTTP access and a room's socket."""

    def __init__(self, http_client, socket, token):
        self.http_client = http_client
        self.socket = socket
        self.token = token

    def send_request(self, method, path, body=None):
        headers = build_bearer_header(self.token)
        return self.http_client.request(method, path, json=body, headers=headers).raise_for_status()

    def send_message(self, room_id="lounge"):
        return self.send_request("POST", "/messages", {"roomId": room_id, "body": "Hello"}).json()

    def send_frame(self, **frame):
        self.socket.send(json.dumps(frame))

    def receive_frame(self, timeout_s=RECEIVE_TIMEOUT_S):
        frame = json.loads(self.socket.recv(timeout_s))
        validate_against_schema(frame, {"$ref": "#/components/schemas/SocketServerFrame"})
        return frame

    def receive_close_code(self):
        with pytest.raises(ConnectionClosed) as closure:
            self.socket.recv(RECEIVE_TIMEOUT_S)
        return closure.value.rcvd.code

    def authenticate_socket(self):
        self.send_frame(type="authenticate", token=self.token)
        return self.receive_frame()

    def send_ping(self):
        self.send_frame(type="ping")
        return self.receive_frame()
