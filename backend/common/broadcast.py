import asyncio
import logging
from typing import Any

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)

BROADCAST_TIMEOUT_S = 1


def broadcast_on_commit(group: str, event: dict[str, Any]) -> None:
    """Send `event` to the sockets in `group`. Best effort: their heartbeat repairs a loss."""
    transaction.on_commit(lambda: async_to_sync(send_to_group)(group, event), robust=True)


async def send_to_group(group: str, event: dict[str, Any]) -> None:
    try:
        async with asyncio.timeout(BROADCAST_TIMEOUT_S):
            await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group, event)
    except (RedisError, TimeoutError) as error:
        logger.warning("Cannot broadcast %s through REDIS_URL: %r", event["type"], error)
