import json
import uuid
from collections.abc import Callable
from typing import TypeVar

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from accounts.models import User
from accounts.services.profiles import lock_user, require_complete_profile
from common.errors import ApiError, ErrorCode
from posts.models import Post, PostStatus
from posts.signals import posts_deleted, posts_hidden

PostT = TypeVar("PostT", bound=Post)


@transaction.atomic
def create_post(
    *,
    model: type[PostT],
    author: User,
    values: dict[str, str | int],
    idempotency_key: uuid.UUID | None,
    insert_post: Callable[[PostT], None],
) -> PostT:
    """Insert a post with `values`, or return the one that an identical request inserted.

    `insert_post` saves the post, and checks and updates its category, thread or room.
    Any refusal rolls back the transaction, so it does not count against the rate limit.
    """
    author = lock_user(author)
    request_hash = None
    if idempotency_key is not None:
        # The hash covers the text, so that a draft edited after a timeout is not silently dropped.
        request_hash = uuid.uuid5(idempotency_key, json.dumps(values, sort_keys=True))
        if earlier_post := model.objects.filter(author=author, request_hash=request_hash).first():
            return earlier_post

    require_complete_profile(author)
    if muted_until := author.active_mute_end:
        raise ApiError(ErrorCode.MUTED, "The author is muted.", muted_until=muted_until)
    # Keyed by address, so that deleting and recreating the account does not reset the limit.
    model.RATE_LIMIT.consume_quota(author.email)

    post = model(author=author, request_hash=request_hash, **values)
    insert_post(post)
    return post


def lock_post(model: type[PostT], post_id: int) -> PostT:
    return get_object_or_404(model.objects.select_for_update(no_key=True), id=post_id)


@transaction.atomic
def delete_own_post(*, model: type[Post], post_id: int, user: User) -> None:
    if lock_post(model, post_id).author_id != user.id:
        raise ApiError(ErrorCode.FORBIDDEN, "Only the author can delete a post.")
    erase_posts(model.objects.filter(id=post_id))


def erase_posts(posts: QuerySet[PostT]) -> None:
    remaining_posts = posts.exclude(status=PostStatus.DELETED)
    if post_ids := list(remaining_posts.values_list("id", flat=True)):
        remaining_posts.update(status=PostStatus.DELETED, **posts.model.ERASED_VALUES)
        posts_deleted.send(posts.model, post_ids=post_ids)


def hide_locked_post(post: Post) -> None:
    if post.status in {PostStatus.VISIBLE, PostStatus.AUTO_HIDDEN}:
        post.status = PostStatus.HIDDEN
        post.save(update_fields=["status"])
        posts_hidden.send(type(post), post_ids=[post.id])
