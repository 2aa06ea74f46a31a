import pytest

from tests.api import get_error
from tests.deployment import wait_until

pytestmark = pytest.mark.faults

EMAIL = "new@example.org"


def test_sign_in_refused_during_the_outage_works_after_it(
    server_client, smtp_proxy, mailbox, fault
):
    def request_code():
        return server_client.post("/auth/code", json={"email": EMAIL})

    with smtp_proxy.inject_fault(fault):
        assert get_error(request_code()) == (503, "mail_unavailable")

    wait_until(lambda: request_code().is_success)
    credentials = {"email": EMAIL, "code": mailbox.code_by_address[EMAIL]}
    assert server_client.post("/auth/verify", json=credentials).status_code == 200
