"""Reading posts for members.

Replies are built from `values()` rows, because model instances and serializers would dominate
the cost of a list. The serializers describe these replies, and the tests compare the two.
"""

from collections.abc import Iterable

from django.db.models import Q

from accounts.models import Block, Role, User
from common.pagination import Row
from posts.models import PostStatus, Topic

POST_COLUMNS = ("id", "status", "created_at", "author_id", "author__display_name", "author__role")


def build_block_filter(viewer: User) -> Q:
    """Match the posts to withhold from `viewer`.

    Removed posts never match: a placeholder that vanished on blocking would reveal its author.
    """
    blocked_ids = Block.objects.filter(blocker=viewer).values("blocked_id")
    return Q(status=PostStatus.VISIBLE, author_id__in=blocked_ids)


def present_post(row: Row, *text_columns: str) -> Row:
    """Return the fields that all posts share. A removed post has null for author and text."""
    is_hidden = row["status"] != PostStatus.VISIBLE
    content = {
        "authorId": str(row["author_id"]),
        "authorName": row["author__display_name"],
        "authorIsModerator": row["author__role"] == Role.MODERATOR,
        **{column: row[column] for column in text_columns},
    }
    return {
        "id": row["id"],
        "hidden": is_hidden,
        "createdAt": row["created_at"],
        **(dict.fromkeys(content) if is_hidden else content),
    }


def present_topics(topics: Iterable[Topic], *, locale: str) -> list[Row]:
    return [
        {
            "id": topic.id,
            "name": getattr(topic, f"name_{locale}"),
            "description": getattr(topic, f"description_{locale}"),
            "order": topic.order,
        }
        for topic in topics
    ]
