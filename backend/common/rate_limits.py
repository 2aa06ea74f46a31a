"""Sliding-window rate limits in PostgreSQL.

DRF's cache throttles read and write without a lock, so parallel requests exceed them.
"""

import ipaddress
import math
from dataclasses import dataclass
from datetime import timedelta

from django.db import transaction
from django.http import HttpRequest
from django.utils import timezone

from common.errors import ApiError, ErrorCode
from common.hashing import compute_keyed_hash
from common.models import RateLimitWindow


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    period: timedelta = timedelta(hours=1)

    @transaction.atomic
    def consume_quota(self, subject: str) -> None:
        """Count one use by `subject`, or raise rate_limited. A rollback undoes the count."""
        now = timezone.now()
        window, _ = RateLimitWindow.objects.select_for_update().get_or_create(
            key=self._build_key(subject), defaults={"expires_at": now + self.period}
        )
        timestamps = [timestamp for timestamp in window.timestamps if timestamp > now - self.period]
        if len(timestamps) >= self.max_count:
            period_minutes = self.period // timedelta(minutes=1)
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"The limit is {self.max_count} {self.name} in {period_minutes} minutes.",
                retry_after_s=math.ceil((min(timestamps) + self.period - now).total_seconds()),
            )
        window.timestamps = [*timestamps, now]
        window.expires_at = now + self.period
        window.save()

    @transaction.atomic
    def release_quota(self, subject: str) -> None:
        """Undo the latest committed `consume_quota` of `subject`."""
        windows = RateLimitWindow.objects.select_for_update().filter(key=self._build_key(subject))
        if window := windows.first():
            window.timestamps = window.timestamps[:-1]
            window.save()

    def _build_key(self, subject: str) -> str:
        return compute_keyed_hash(f"{self.name}/{self.period}", subject)


def get_client_address(request: HttpRequest) -> str:
    """Return the subject of per-client limits. An IPv6 client controls its whole /64 network."""
    address: str = request.META.get("REMOTE_ADDR", "")
    try:
        ipv6_address = ipaddress.IPv6Address(address)
    except ValueError:
        return address
    return str(ipv6_address.ipv4_mapped or ipaddress.IPv6Network((address, 64), strict=False))
