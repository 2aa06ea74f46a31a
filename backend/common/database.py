from django.db import connection


def release_connection() -> None:
    """Return this thread's connection to the pool before slow work that needs no database."""
    if not connection.in_atomic_block:
        connection.close()
