"""Distribution of a room's changes to the sockets of this process.

With one group membership per socket, decoding and dispatching each copy costs more than sending it.
"""

import asyncio
from contextlib import suppress
from functools import cache
from typing import Any

from channels.layers import BaseChannelLayer

from chat.services import build_room_group_name

ChangeQueue = asyncio.Queue[dict[str, Any]]


class RoomRelay:
    """The process's one member of a room's group. It runs until the process ends."""

    def __init__(self, channel_layer: BaseChannelLayer, room_id: str) -> None:
        self._channel_layer = channel_layer
        self._group_name = build_room_group_name(room_id)
        self._channel_name = ""
        self._start_lock = asyncio.Lock()
        self._task: asyncio.Task[None] | None = None
        self._queues: set[ChangeQueue] = set()

    async def add_queue(self, queue: ChangeQueue) -> None:
        async with self._start_lock:
            if self._task is None:
                self._channel_name = await self._channel_layer.new_channel()
                self._task = asyncio.create_task(self._distribute_changes())
        # Repeated for each socket, because an earlier call may have failed in an outage.
        await self._channel_layer.group_add(self._group_name, self._channel_name)
        self._queues.add(queue)

    def remove_queue(self, queue: ChangeQueue) -> None:
        self._queues.discard(queue)

    async def _distribute_changes(self) -> None:
        while True:
            change = await self._channel_layer.receive(self._channel_name)
            for queue in self._queues:
                # A client that reads too slowly detects the gap in the sequence and polls.
                with suppress(asyncio.QueueFull):
                    queue.put_nowait(change)


@cache
def get_room_relay(channel_layer: BaseChannelLayer, room_id: str) -> RoomRelay:
    return RoomRelay(channel_layer, room_id)
