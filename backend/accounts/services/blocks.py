from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts import limits
from accounts.models import User
from accounts.services.profiles import lock_user
from accounts.services.sessions import notify_account_change
from common.errors import ApiError, ErrorCode


@transaction.atomic
def block_user(*, blocker: User, blocked_id: UUID) -> None:
    if blocked_id == blocker.id:
        raise ApiError(ErrorCode.FORBIDDEN, "Users cannot block themselves.")
    # Both rows are locked against account deletion, in id order to avoid a deadlock.
    users = User.objects.filter(id__in=[blocker.id, blocked_id]).order_by("id")
    list(users.select_for_update(no_key=True))
    blocker = lock_user(blocker)
    _, is_created = blocker.blocks.get_or_create(blocked=get_object_or_404(User, id=blocked_id))
    if is_created:
        limits.BLOCKS_PER_USER.consume_quota(blocker.email)
        notify_account_change(user_id=blocker.id)


def unblock_user(*, blocker: User, blocked_id: UUID) -> None:
    blocker.blocks.filter(blocked_id=blocked_id).delete()
    notify_account_change(user_id=blocker.id)
