from django.contrib.auth.hashers import make_password
from django.db import IntegrityError, transaction
from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed, ValidationError

from accounts.models import RetainedMute, User
from accounts.services.sessions import notify_account_change
from common.errors import ApiError, ErrorCode
from common.hashing import compute_keyed_hash


@transaction.atomic
def get_or_create_account(*, email: str) -> User:
    user, is_created = User.objects.get_or_create(
        email=email, defaults={"password": make_password(None)}
    )
    retained_mutes = RetainedMute.objects.filter(email_hash=hash_muted_email(email))
    if is_created and (retained_mute := retained_mutes.first()):
        user.muted_until = retained_mute.muted_until
        user.save(update_fields=["muted_until"])
        retained_mute.delete()
    return user


def lock_user(user: User) -> User:
    """Return a fresh copy of `user`, and serialise the user's writes until the transaction ends."""
    try:
        return User.objects.select_for_update(no_key=True).get(id=user.id)
    except User.DoesNotExist as error:
        raise AuthenticationFailed from error


def require_complete_profile(user: User) -> None:
    if not user.has_complete_profile:
        raise ApiError(
            ErrorCode.PROFILE_INCOMPLETE, "Set a display name and accept the guidelines first."
        )


@transaction.atomic
def update_profile(*, user: User, display_name: str, accept_guidelines: bool = False) -> User:
    user = lock_user(user)
    if user.guidelines_accepted_at is None:
        if not accept_guidelines:
            raise ValidationError({"acceptGuidelines": "Must be true."}, code="required")
        user.guidelines_accepted_at = timezone.now()
    user.display_name = display_name
    try:
        user.save(update_fields=["display_name", "guidelines_accepted_at"])
    except IntegrityError as error:
        raise ApiError(
            ErrorCode.DISPLAY_NAME_TAKEN, "Another user has this displayName."
        ) from error
    return user


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Delete the user with their sessions and blocks. `posts.receivers` erases their posts."""
    user = lock_user(user)
    if muted_until := user.active_mute_end:
        RetainedMute.objects.update_or_create(
            email_hash=hash_muted_email(user.email), defaults={"muted_until": muted_until}
        )
    notify_account_change(user_id=user.id)
    user.delete()


def hash_muted_email(email: str) -> str:
    return compute_keyed_hash("muted address", email)
