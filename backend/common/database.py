from typing import cast

from django.db import DEFAULT_DB_ALIAS, connections
from django.db.backends.postgresql.base import DatabaseWrapper


def discard_broken_connections() -> None:
    """Replace all pooled connections if the current one is broken.

    An outage breaks every connection at once, and each would otherwise fail one more request.
    """
    database = cast(DatabaseWrapper, connections[DEFAULT_DB_ALIAS])
    if database.pool is not None and database.connection is not None and database.connection.broken:
        database.pool.drain()


def release_connection() -> None:
    """Return this thread's connection to the pool before slow work that needs no database."""
    database = connections[DEFAULT_DB_ALIAS]
    if not database.in_atomic_block:
        database.close()
