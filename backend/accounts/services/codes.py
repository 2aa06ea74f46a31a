"""Sign-in with a one-time code. The first sign-in of an address creates its account."""

import string

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, get_random_string

from accounts import limits
from accounts.mail import send_code_mail
from accounts.models import SignInCode, User
from accounts.services.profiles import get_or_create_account
from common.database import release_connection
from common.errors import ApiError, ErrorCode
from common.hashing import compute_keyed_hash


def send_sign_in_code(*, email: str, locale: str, client_address: str) -> None:
    """Replace the code of `email`. Reads no user, so the outcome cannot reveal an account."""
    quotas = [
        (limits.CODES_PER_CLIENT, client_address),
        (limits.DAILY_CODES_PER_ADDRESS, email),
        (limits.HOURLY_CODES_PER_ADDRESS, email),
    ]
    with transaction.atomic():
        for rate_limit, subject in quotas:
            rate_limit.consume_quota(subject)

    code = get_random_string(limits.CODE_LENGTH, string.digits)
    release_connection()
    try:
        send_code_mail(email=email, code=code, locale=locale)
    except ApiError:
        for rate_limit, subject in quotas:
            rate_limit.release_quota(subject)
        raise

    SignInCode.objects.update_or_create(
        email_hash=hash_email(email),
        defaults={
            "code_hash": hash_code(email, code),
            "attempt_count": 0,
            "expires_at": timezone.now() + limits.CODE_LIFETIME,
        },
    )


def authenticate_with_code(*, email: str, code: str, client_address: str) -> User:
    limits.SIGN_IN_ATTEMPTS_PER_CLIENT.consume_quota(client_address)
    if not redeem_code(email=email, code=code):
        raise ApiError(ErrorCode.INVALID_CODE, "The code is wrong, expired or already used.")
    user = get_or_create_account(email=email)
    if not user.is_active:
        raise ApiError(ErrorCode.FORBIDDEN, "The account is deactivated.")
    return user


@transaction.atomic
def redeem_code(*, email: str, code: str) -> bool:
    """Return False instead of raising, so that the failed attempt is committed."""
    stored_code = (
        SignInCode.objects.select_for_update()
        .filter(
            email_hash=hash_email(email),
            expires_at__gt=timezone.now(),
            attempt_count__lt=limits.CODE_MAX_ATTEMPTS,
        )
        .first()
    )
    if stored_code is None:
        return False
    if not constant_time_compare(stored_code.code_hash, hash_code(email, code)):
        stored_code.attempt_count += 1
        stored_code.save()
        return False
    stored_code.delete()
    return True


def hash_email(email: str) -> str:
    return compute_keyed_hash("sign-in address", email)


def hash_code(email: str, code: str) -> str:
    return compute_keyed_hash("sign-in code", f"{email}:{code}")
