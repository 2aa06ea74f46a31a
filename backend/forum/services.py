from uuid import UUID

from django.utils import timezone
from rest_framework.exceptions import ValidationError

from accounts.models import User
from common.errors import ApiError, ErrorCode
from forum.models import Category, Reply, Thread
from posts.models import PostStatus
from posts.services import create_post, lock_post


def create_thread(
    *, author: User, category_id: str, title: str, body: str, idempotency_key: UUID | None = None
) -> Thread:
    return create_post(
        model=Thread,
        author=author,
        values={"category_id": category_id, "title": title, "body": body},
        idempotency_key=idempotency_key,
        insert_post=insert_thread,
    )


def create_reply(
    *, author: User, thread_id: int, body: str, idempotency_key: UUID | None = None
) -> Reply:
    return create_post(
        model=Reply,
        author=author,
        values={"thread_id": thread_id, "body": body},
        idempotency_key=idempotency_key,
        insert_post=insert_reply,
    )


def insert_thread(thread: Thread) -> None:
    if not Category.objects.filter(id=thread.category_id).exists():
        raise ValidationError({"categoryId": "No category has this id."}, code="does_not_exist")
    thread.last_reply_at = thread.created_at
    thread.save()


def insert_reply(reply: Reply) -> None:
    thread = lock_post(Thread, reply.thread_id)
    if thread.status != PostStatus.VISIBLE:
        raise ApiError(ErrorCode.POST_REMOVED, "A removed thread takes no replies.")
    # Taken under the thread's lock, so that a reply never lands behind a reader's cursor.
    reply.created_at = max(thread.last_reply_at, timezone.now())
    thread.reply_count += 1
    thread.last_reply_at = reply.created_at
    thread.save(update_fields=["reply_count", "last_reply_at"])
    reply.save()
