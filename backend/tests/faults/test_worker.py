import pytest

from tests.deployment import wait_until
from tests.faults.helpers import create_reported_thread, is_thread_hidden

pytestmark = pytest.mark.faults


def test_task_queued_while_the_worker_is_stopped_runs_after_its_restart(deployment, server_client):
    with deployment.run_worker():
        earlier_thread = create_reported_thread(server_client)
        wait_until(lambda: is_thread_hidden(server_client, earlier_thread))

    thread = create_reported_thread(server_client)
    assert not is_thread_hidden(server_client, thread)

    with deployment.run_worker():
        assert wait_until(lambda: is_thread_hidden(server_client, thread))
