from dataclasses import dataclass

import pytest

from tests.factories import (
    CategoryFactory,
    MessageFactory,
    ReplyFactory,
    RoomFactory,
    ThreadFactory,
)


@dataclass
class PostResource:
    """The endpoints of one post type, so that each shared rule is tested on all three."""

    factory: type
    parent: dict
    create_path: str
    list_path: str
    collection_path: str
    fields: dict
    hourly_limit: int
    max_body_length: int

    @property
    def model(self):
        return self.factory._meta.model

    def create_post(self, **values):
        return self.factory(**self.parent, **values)

    def send_post(self, client, **fields):
        return client.post(self.create_path, {"body": "Hello", **self.fields, **fields})

    def list_posts(self, client):
        return client.get(self.list_path).json()["items"]

    def delete_post(self, client, post_id):
        return client.delete(f"{self.collection_path}/{post_id}")

    def reduce_quota(self, user, *, remaining_count):
        for _ in range(self.hourly_limit - remaining_count):
            self.model.RATE_LIMIT.consume_quota(user.email)


def describe_threads():
    category = CategoryFactory()
    return PostResource(
        factory=ThreadFactory,
        parent={"category": category},
        create_path="/threads",
        list_path="/threads",
        collection_path="/threads",
        fields={"categoryId": category.id, "title": "A title"},
        hourly_limit=5,
        max_body_length=5000,
    )


def describe_replies():
    thread = ThreadFactory()
    return PostResource(
        factory=ReplyFactory,
        parent={"thread": thread},
        create_path=f"/threads/{thread.id}/replies",
        list_path=f"/threads/{thread.id}/replies",
        collection_path="/replies",
        fields={},
        hourly_limit=30,
        max_body_length=5000,
    )


def describe_messages():
    room = RoomFactory()
    return PostResource(
        factory=MessageFactory,
        parent={"room": room},
        create_path="/messages",
        list_path=f"/rooms/{room.id}/messages",
        collection_path="/messages",
        fields={"roomId": room.id},
        hourly_limit=60,
        max_body_length=1000,
    )


@pytest.fixture(
    params=[describe_threads, describe_replies, describe_messages],
    ids=["thread", "reply", "message"],
)
def resource(request, db):
    return request.param()
