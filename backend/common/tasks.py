from celery import shared_task
from django.utils import timezone

from common.models import RateLimitWindow


@shared_task
def delete_expired_rate_limits() -> None:
    RateLimitWindow.objects.filter(expires_at__lte=timezone.now()).delete()
