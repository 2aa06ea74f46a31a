import asyncio
import sys
from functools import partial
from urllib.parse import quote

import pytest
from django.db import connection

from tests.deployment import LOOPBACK_HOST, Deployment, find_free_port, run_redis
from tests.faults.helpers import wait_for_health
from tests.faults.proxy import Fault, run_proxy
from tests.server import create_http_client
from tests.smtp import run_smtp_server


@pytest.fixture(params=list(Fault))
def fault(request):
    return request.param


@pytest.fixture
def database_info(transactional_db):
    connection.ensure_connection()
    return connection.connection.info


@pytest.fixture
def database_proxy(database_info):
    host, port = database_info.host, database_info.port
    if host.startswith("/"):
        open_upstream = partial(asyncio.open_unix_connection, f"{host}/.s.PGSQL.{port}")
    else:
        open_upstream = partial(asyncio.open_connection, host, port)
    with run_proxy(open_upstream) as proxy:
        yield proxy


@pytest.fixture
def redis_proxy(tmp_path):
    port = find_free_port()
    open_upstream = partial(asyncio.open_connection, LOOPBACK_HOST, port)
    with run_redis(tmp_path, port), run_proxy(open_upstream) as proxy:
        yield proxy


@pytest.fixture
def mailbox():
    with run_smtp_server() as mailbox:
        yield mailbox


@pytest.fixture
def smtp_proxy(mailbox):
    with run_proxy(partial(asyncio.open_connection, LOOPBACK_HOST, mailbox.port)) as proxy:
        yield proxy


@pytest.fixture
def deployment(tmp_path, database_info, database_proxy, redis_proxy, smtp_proxy):
    """Reaches the test database, a private Redis and a private SMTP server through proxies."""
    credentials = f"{quote(database_info.user, '')}:{quote(database_info.password, '')}"
    address = f"{LOOPBACK_HOST}:{database_proxy.port}"
    yield Deployment(
        directory=tmp_path,
        settings_module="tests.faults.settings",
        database_url=f"postgres://{credentials}@{address}/{database_info.dbname}",
        redis_port=redis_proxy.port,
        smtp_port=smtp_proxy.port,
    )
    # pytest shows this output for a failed test.
    for log_path in tmp_path.glob("*.log"):
        sys.stdout.write(f"{log_path.name}:\n{log_path.read_text()}\n")


@pytest.fixture
def server_client(deployment):
    """Overrides the in-process server, so that `join_room` connects to the uvicorn process."""
    with deployment.run_uvicorn() as port, create_http_client(port) as client:
        wait_for_health(client)
        yield client
