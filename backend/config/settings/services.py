"""Builders that turn a service URL into its Django setting.

The timeouts end a request to an unavailable service before the app's 10 s timeout.
"""

from typing import Any
from urllib.parse import urlsplit

import environ

REDIS_TIMEOUTS = {"socket_timeout": 1, "socket_connect_timeout": 1}


def build_databases(database_url: str) -> dict[str, Any]:
    database = environ.Env.db_url_config(database_url)
    database["ENGINE"] = "common.postgresql"
    database["OPTIONS"] = {
        "connect_timeout": 3,
        # These close a connection whose packets are dropped, even while it awaits a reply.
        "tcp_user_timeout": 5000,
        "keepalives_idle": 5,
        "keepalives_interval": 1,
        "pool": {
            "min_size": 2,
            "max_size": environ.Env().int("DATABASE_POOL_SIZE", default=10),
            "timeout": 5,
            # The default of 300 s backs off exponentially, which delays recovery after an outage.
            "reconnect_timeout": 3,
        },
        **database.get("OPTIONS", {}),
    }
    return {"default": database}


def build_channel_layers(redis_url: str) -> dict[str, Any]:
    return {
        "default": {
            "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
            "CONFIG": {
                "hosts": [{"address": redis_url, **REDIS_TIMEOUTS}],
                # Pub/sub ignores the database number, so the prefix separates deployments.
                "prefix": f"leeward{urlsplit(redis_url).path}",
            },
        }
    }
