from datetime import timedelta

import pytest

from common.errors import ApiError
from common.models import RateLimitWindow
from common.rate_limits import RateLimit, get_client_address
from common.tasks import delete_expired_rate_limits

pytestmark = pytest.mark.django_db

TWO_AN_HOUR = RateLimit("calls", 2)


def test_window_slides_instead_of_resetting(clock):
    for minutes in [0, 40, 20]:
        clock.shift(timedelta(minutes=minutes))
        TWO_AN_HOUR.consume_quota("subject")

    with pytest.raises(ApiError) as refusal:
        TWO_AN_HOUR.consume_quota("subject")

    assert refusal.value.retry_after_s == 40 * 60


def test_periodic_task_deletes_only_expired_windows(clock):
    TWO_AN_HOUR.consume_quota("old")
    clock.shift(timedelta(hours=1))
    TWO_AN_HOUR.consume_quota("recent")

    delete_expired_rate_limits()

    assert RateLimitWindow.objects.count() == 1


@pytest.mark.parametrize(
    ("address", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:a:b:c:d", "2001:db8:0:1::/64"),
    ],
)
def test_client_is_an_ipv4_address_or_an_ipv6_network(rf, address, expected):
    assert get_client_address(rf.get("/", REMOTE_ADDR=address)) == expected
