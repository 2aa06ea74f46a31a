from django.db import IntegrityError, transaction
from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed, ValidationError

from accounts.models import User
from accounts.services.sessions import notify_account_change
from common.errors import ApiError, ErrorCode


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
    lock_user(user).delete()
    notify_account_change(user_id=user.id)
