from collections.abc import Iterable
from uuid import UUID

from rest_framework_simplejwt.tokens import AccessToken
from rest_framework_simplejwt.utils import datetime_from_epoch

from accounts.models import User
from common.broadcast import broadcast_on_commit


def create_session_token(*, user: User) -> str:
    token = AccessToken.for_user(user)
    user.sessions.create(id=token["jti"], expires_at=datetime_from_epoch(token["exp"]))
    return str(token)


def revoke_session(*, user: User, session_id: str) -> None:
    user.sessions.filter(id=session_id).delete()
    notify_account_change(user_id=user.id)


def revoke_all_sessions(*, user: User, kept_session_ids: Iterable[str] = ()) -> None:
    user.sessions.exclude(id__in=kept_session_ids).delete()
    notify_account_change(user_id=user.id)


def build_account_group_name(user_id: UUID) -> str:
    return f"account.{user_id}"


def notify_account_change(*, user_id: UUID) -> None:
    """Make the user's open sockets recheck their token and reload the user's blocks."""
    broadcast_on_commit(build_account_group_name(user_id), {"type": "account.changed"})
