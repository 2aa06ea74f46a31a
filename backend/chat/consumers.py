"""The socket of one chat room. docs/api.md describes the protocol."""

import asyncio
import json
import logging
from contextlib import ExitStack, suppress
from dataclasses import dataclass
from enum import IntEnum
from typing import TYPE_CHECKING, Any
from uuid import UUID

from asgiref.typing import ASGIReceiveCallable, ASGISendCallable
from channels.consumer import get_handler_name
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.conf import settings
from django.db import OperationalError
from redis import RedisError
from rest_framework.exceptions import AuthenticationFailed

from accounts.authentication import authenticate_token
from accounts.services.sessions import build_account_group_name
from chat.models import Room
from chat.relay import ChangeQueue, get_room_relay

if TYPE_CHECKING:
    from channels.consumer import _ChannelScope

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_S = 10
IDLE_TIMEOUT_S = 75
MAX_QUEUED_CHANGES = 1000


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


async def load_subscription(token: str, room_id: str) -> Subscription:
    async with asyncio.timeout(settings.API_TIMEOUT_S):
        return await query_subscription(token, room_id)


@database_sync_to_async
def query_subscription(token: str, room_id: str) -> Subscription:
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
    def __init__(self) -> None:
        super().__init__()
        self.subscription: Subscription | None = None
        # Delays forwarding while an event handler rechecks the token and reloads the blocks.
        self.subscription_lock = asyncio.Lock()
        self.exit_stack = ExitStack()
        self.timeout_task: asyncio.Task[None] | None = None
        self.is_closing = False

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
            self.exit_stack.close()

    async def dispatch(self, message: dict[str, Any]) -> None:
        if message["type"] == "websocket.disconnect":
            self.is_closing = True
        elif self.is_closing:
            return
        try:
            # The base method first waits for the thread that runs all sockets' queries, which an
            # unresponsive database blocks.
            async with self.subscription_lock:
                await getattr(self, get_handler_name(message))(message)
        except AuthenticationFailed:
            await self.close_with_code(CloseCode.NOT_AUTHENTICATED)
        except Room.DoesNotExist:
            await self.close_with_code(CloseCode.ROOM_NOT_FOUND)
        except (OperationalError, TimeoutError) as error:
            logger.warning("Cannot serve a socket through DATABASE_URL: %r", error)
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

    async def join_groups(self, token: str) -> None:
        subscription = await load_subscription(token, self.room_id)
        account_group_name = build_account_group_name(subscription.user_id)
        # The base class leaves `groups` on disconnect.
        self.groups = [account_group_name]
        await self.channel_layer.group_add(account_group_name, self.channel_name)

        queue = ChangeQueue(MAX_QUEUED_CHANGES)
        relay = get_room_relay(self.channel_layer, self.room_id)
        await relay.add_queue(queue)
        self.exit_stack.callback(relay.remove_queue, queue)
        self.exit_stack.callback(asyncio.create_task(self.forward_changes(queue)).cancel)

    async def forward_changes(self, queue: ChangeQueue) -> None:
        # An ASGI server raises OSError once the client has disconnected.
        with suppress(OSError):
            while True:
                change = await queue.get()
                async with self.subscription_lock:
                    await self.forward_change(change)

    async def forward_change(self, change: dict[str, Any]) -> None:
        if self.subscription is None or self.is_closing:
            return
        if change["author_id"] in self.subscription.blocked_ids:
            # The empty change keeps the client's sequence free of gaps.
            await self.send_frame(
                {"type": "change", "sequence": change["sequence"], "message": None}
            )
        else:
            await self.send(change["frame"])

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
