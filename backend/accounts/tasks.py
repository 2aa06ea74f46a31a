from celery import shared_task
from django.utils import timezone

from accounts.models import Session, SignInCode


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    Session.objects.filter(expires_at__lte=now).delete()
    SignInCode.objects.filter(expires_at__lte=now).delete()
