from uuid import UUID

from django.utils import timezone
from rest_framework.exceptions import ValidationError
from rest_framework.renderers import JSONRenderer

from accounts.models import User
from chat.models import Message, Room
from chat.queries import get_message
from common.broadcast import broadcast_on_commit
from posts.services import create_post


def create_message(
    *, author: User, room_id: str, body: str, idempotency_key: UUID | None = None
) -> Message:
    return create_post(
        model=Message,
        author=author,
        values={"room_id": room_id, "body": body},
        idempotency_key=idempotency_key,
        insert_post=insert_message,
    )


def insert_message(message: Message) -> None:
    [message.sequence] = allocate_sequences(room_id=message.room_id, count=1)
    # Taken under the room's lock, so that time order is also id order.
    message.created_at = timezone.now()
    message.save()
    broadcast_change(message_id=message.id)


def publish_removals(*, message_ids: list[int]) -> None:
    """Give each removed message a new sequence, so that pollers and sockets receive it again."""
    messages = Message.objects.filter(id__in=message_ids)
    # Rooms are locked in a fixed order to avoid deadlocks.
    for room_id in messages.order_by("room_id").values_list("room_id", flat=True).distinct():
        room_messages = list(messages.filter(room_id=room_id).order_by("id").only("id"))
        sequences = allocate_sequences(room_id=room_id, count=len(room_messages))
        for message, sequence in zip(room_messages, sequences, strict=True):
            message.sequence = sequence
        Message.objects.bulk_update(room_messages, ["sequence"], batch_size=500)
        # Deleting an account can remove thousands; clients see the gap and fetch the others.
        broadcast_change(message_id=room_messages[-1].id)


def allocate_sequences(*, room_id: str, count: int) -> range:
    """Return the room's next `count` sequences, and lock the room until the transaction ends."""
    room = Room.objects.select_for_update(no_key=True).filter(id=room_id).first()
    if room is None:
        raise ValidationError({"roomId": "No room has this id."}, code="does_not_exist")
    first_sequence = room.last_sequence + 1
    room.last_sequence += count
    room.save(update_fields=["last_sequence"])
    return range(first_sequence, first_sequence + count)


def build_room_group_name(room_id: str) -> str:
    return f"room.{room_id}"


def broadcast_change(*, message_id: int) -> None:
    message = get_message(message_id=message_id)
    frame = {"type": "change", "sequence": message["sequence"], "message": message}
    event = {
        "type": "room.changed",
        "author_id": message["authorId"],
        "sequence": message["sequence"],
        # Encoded once here instead of once per socket.
        "frame": JSONRenderer().render(frame).decode(),
    }
    broadcast_on_commit(build_room_group_name(message["roomId"]), event)
