"""The socket of one chat room. docs/api.md describes the protocol."""

import asyncio
import json
import logging
from dataclasses import dataclass
from enum import IntEnum
from typing import TYPE_CHECKING, Any
from uuid import UUID

from asgiref.typing import ASGIReceiveCallable, ASGISendCallable
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import OperationalError
from redis import RedisError
from rest_framework.exceptions import AuthenticationFailed

from accounts.authentication import authenticate_token
from accounts.services.sessions import build_account_group_name
from chat.models import Room
from chat.services import build_room_group_name

if TYPE_CHECKING:
    from channels.consumer import _ChannelScope

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_S = 10
IDLE_TIMEOUT_S = 75


class CloseCode(IntEnum):
    INVALID_FRAME = 4400
    NOT_AUTHENTICATED = 4401
    ROOM_NOT_FOUND = 4404
    TIMEOUT = 4408
    SERVICE_UNAVAILABLE = 4503


@dataclass(frozen=True)
class Subscription:
    token: str
    user_id: UUID
    blocked_ids: frozenset[str]
    room_sequence: int


@database_sync_to_async
def load_subscription(token: str, room_id: str) -> Subscription:
    user, _ = authenticate_token(token)
    return Subscription(
        token=token,
        user_id=user.id,
        blocked_ids=frozenset(map(str, user.blocks.values_list("blocked_id", flat=True))),
        room_sequence=Room.objects.get(id=room_id).last_sequence,
    )


def parse_frame(text: str | None) -> object:
    try:
        return json.loads(text or "")
    except (ValueError, RecursionError):
        return None


class RoomConsumer(AsyncWebsocketConsumer):
    subscription: Subscription | None = None
    timeout_task: asyncio.Task[None] | None = None
    is_closing = False

    @property
    def room_id(self) -> str:
        return str(self.scope["url_route"]["kwargs"]["room_id"])

    async def __call__(
        self, scope: "_ChannelScope", receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        try:
            await super().__call__(scope, receive, send)
        except RedisError as error:
            logger.warning("Cannot serve a socket through REDIS_URL: %r", error)
            # The base class subscribes before it stores `send`.
            self.base_send = send
            await self.close_with_code(CloseCode.SERVICE_UNAVAILABLE)
        finally:
            self.cancel_timeout()

    async def dispatch(self, message: dict[str, Any]) -> None:
        if message["type"] == "websocket.disconnect":
            self.is_closing = True
        elif self.is_closing:
            return
        if message["type"] == "room.changed":
            # The base method closes database connections in a thread before every event. That
            # dominates the delivery time in a large room, and forwarding needs no database.
            await self.forward_change(message)
            return
        try:
            await super().dispatch(message)
        except AuthenticationFailed:
            await self.close_with_code(CloseCode.NOT_AUTHENTICATED)
        except Room.DoesNotExist:
            await self.close_with_code(CloseCode.ROOM_NOT_FOUND)
        except OperationalError:
            await self.close_with_code(CloseCode.SERVICE_UNAVAILABLE)

    async def connect(self) -> None:
        await self.accept()
        self.restart_timeout(AUTHENTICATION_TIMEOUT_S)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        self.cancel_timeout()
        match parse_frame(text_data), self.subscription:
            case {"type": "authenticate", "token": str(token)}, None if token.isascii():
                await self.join_groups(token)
                await self.send_sync_frame(token)
            case {"type": "ping"}, Subscription(token=token):
                await self.send_sync_frame(token)
            case _:
                await self.close_with_code(CloseCode.INVALID_FRAME)

    async def account_changed(self, event: dict[str, Any]) -> None:
        if self.subscription is not None:
            self.subscription = await load_subscription(self.subscription.token, self.room_id)

    async def forward_change(self, event: dict[str, Any]) -> None:
        if self.subscription is None:
            return
        if event["author_id"] in self.subscription.blocked_ids:
            # The empty change keeps the client's sequence free of gaps.
            await self.send_frame(
                {"type": "change", "sequence": event["sequence"], "message": None}
            )
        else:
            await self.send(event["frame"])

    async def join_groups(self, token: str) -> None:
        subscription = await load_subscription(token, self.room_id)
        # The base class leaves `groups` on disconnect.
        self.groups = [
            build_account_group_name(subscription.user_id),
            build_room_group_name(self.room_id),
        ]
        for group in self.groups:
            await self.channel_layer.group_add(group, self.channel_name)

    async def send_sync_frame(self, token: str) -> None:
        """Reload from the database, which repairs any broadcast that this socket missed."""
        self.subscription = await load_subscription(token, self.room_id)
        await self.send_frame({"type": "sync", "sequence": self.subscription.room_sequence})
        self.restart_timeout(IDLE_TIMEOUT_S)

    async def send_frame(self, frame: dict[str, object]) -> None:
        await self.send(json.dumps(frame))

    async def close_with_code(self, code: CloseCode) -> None:
        if not self.is_closing:
            self.is_closing = True
            await self.close(code.value)

    async def close_after_timeout(self, timeout_s: float) -> None:
        await asyncio.sleep(timeout_s)
        await self.close_with_code(CloseCode.TIMEOUT)

    def restart_timeout(self, timeout_s: float) -> None:
        self.cancel_timeout()
        self.timeout_task = asyncio.create_task(self.close_after_timeout(timeout_s))

    def cancel_timeout(self) -> None:
        if self.timeout_task is not None:
            self.timeout_task.cancel()
