from django.shortcuts import get_object_or_404

from accounts.models import User
from chat.models import Message, Room
from common.pagination import KeysetPaginator, Page, Row
from posts.queries import POST_COLUMNS, build_block_filter, present_post

MESSAGE_COLUMNS = (*POST_COLUMNS, "room_id", "sequence", "body")

HISTORY_PAGINATOR = KeysetPaginator(("created_at", "id"), descending=True)


def list_messages(
    *, viewer: User, room_id: str, limit: int, cursor: str | None = None, after: int | None = None
) -> Row:
    """Return a page of history or, with `after`, the messages changed since that sequence."""
    # Read before the messages, so that every change up to last_sequence is visible below.
    room = get_object_or_404(Room, id=room_id)
    rows = room.messages.exclude(build_block_filter(viewer)).values(*MESSAGE_COLUMNS)
    if after is None:
        history = HISTORY_PAGINATOR.fetch_page(rows, limit=limit, cursor=cursor)
        page = Page(history.rows[::-1], history.next_cursor)
        has_more_changes = False
    else:
        changes = rows.filter(sequence__gt=after, sequence__lte=room.last_sequence)
        changed_rows = list(changes.order_by("sequence")[: limit + 1])
        page = Page(changed_rows[:limit], next_cursor=None)
        has_more_changes = len(changed_rows) > limit
    return {
        **page.present_rows(present_message),
        "sequence": page.rows[-1]["sequence"] if has_more_changes else room.last_sequence,
        "hasMoreChanges": has_more_changes,
    }


def get_message(*, message_id: int) -> Row:
    return present_message(Message.objects.values(*MESSAGE_COLUMNS).get(id=message_id))


def present_message(row: Row) -> Row:
    return {**present_post(row, "body"), "roomId": row["room_id"], "sequence": row["sequence"]}
