from django.contrib.auth.hashers import check_password, make_password
from django.db import transaction

from accounts import limits
from accounts.models import User
from accounts.services.sessions import create_session_token, revoke_all_sessions
from common.database import release_connection
from common.errors import ApiError, ErrorCode


def authenticate_with_password(*, email: str, password: str, client_address: str) -> User:
    limits.SIGN_IN_ATTEMPTS_PER_CLIENT.consume_quota(client_address)
    # Counted before the check and released on success, so that parallel guesses are limited too.
    limits.WRONG_PASSWORDS_PER_ADDRESS.consume_quota(email)
    user = User.objects.filter(email=email, is_active=True).first()
    release_connection()
    # Django also runs the hasher for an unusable hash, so the duration reveals no account.
    is_correct = check_password(password, user.password if user else make_password(None))
    if user is None or not is_correct:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "The e-mail address or password is wrong.")
    limits.WRONG_PASSWORDS_PER_ADDRESS.release_quota(email)
    return user


@transaction.atomic
def create_password_session_token(*, user: User) -> str:
    """Refuse if the password changed after `user` was loaded, while bcrypt was checking it."""
    if not User.objects.select_for_update(no_key=True).filter(id=user.id, password=user.password):
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "The password has changed.")
    return create_session_token(user=user)


def change_password(*, user: User, password: str, session_id: str) -> None:
    """Set the password and revoke every session except `session_id`."""
    limits.PASSWORD_CHANGES_PER_USER.consume_quota(user.email)
    release_connection()
    password_hash = make_password(password)
    with transaction.atomic():
        User.objects.filter(id=user.id).update(password=password_hash)
        revoke_all_sessions(user=user, kept_session_ids=[session_id])
