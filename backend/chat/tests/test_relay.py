from channels.layers import InMemoryChannelLayer

from chat.relay import ChangeQueue, RoomRelay
from chat.services import build_room_group_name


async def test_full_queue_does_not_block_other_queues():
    layer = InMemoryChannelLayer()
    relay = RoomRelay(layer, "lounge")
    full_queue, other_queue = ChangeQueue(maxsize=1), ChangeQueue()
    await relay.add_queue(full_queue)
    await relay.add_queue(other_queue)

    for sequence in range(3):
        await layer.group_send(build_room_group_name("lounge"), {"sequence": sequence})

    assert [(await other_queue.get())["sequence"] for _ in range(3)] == [0, 1, 2]
    assert full_queue.qsize() == 1


async def test_removed_queue_receives_nothing():
    layer = InMemoryChannelLayer()
    relay = RoomRelay(layer, "lounge")
    removed_queue, other_queue = ChangeQueue(), ChangeQueue()
    await relay.add_queue(removed_queue)
    await relay.add_queue(other_queue)

    relay.remove_queue(removed_queue)
    await layer.group_send(build_room_group_name("lounge"), {"sequence": 1})

    await other_queue.get()
    assert removed_queue.empty()
