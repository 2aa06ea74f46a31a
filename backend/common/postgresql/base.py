"""Django's PostgreSQL backend, with a check of each connection taken from the pool."""

from typing import Any

import psycopg
from django.db.backends.postgresql import base
from psycopg_pool import ConnectionPool


class DatabaseWrapper(base.DatabaseWrapper):
    def get_new_connection(self, conn_params: dict[str, Any]) -> psycopg.Connection[Any]:
        """Replace the whole pool if the connection is broken, as an outage breaks all at once.

        CONN_HEALTH_CHECKS backs off after each broken connection, so a full pool times out.
        """
        connection: psycopg.Connection[Any] = super().get_new_connection(conn_params)
        if self.pool is None:
            return connection
        try:
            ConnectionPool.check_connection(connection)
        except psycopg.OperationalError:
            self.pool.drain()
            self.pool.putconn(connection)
            connection = super().get_new_connection(conn_params)
        return connection
