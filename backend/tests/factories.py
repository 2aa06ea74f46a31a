from datetime import timedelta

import factory
from django.contrib.auth.hashers import make_password
from django.utils import timezone
from factory.django import DjangoModelFactory

from accounts.models import Role, User
from chat.models import Message, Room
from forum.models import Category, Reply, Thread


class UserFactory(DjangoModelFactory):
    email = factory.Sequence(lambda index: f"user{index}@example.org")
    display_name = factory.Sequence(lambda index: f"Member {index:04}")
    password = factory.Transformer(None, transform=make_password)
    guidelines_accepted_at = factory.LazyFunction(timezone.now)

    class Meta:
        model = User

    class Params:
        moderator = factory.Trait(role=Role.MODERATOR)
        new = factory.Trait(display_name="", guidelines_accepted_at=None)
        muted = factory.Trait(
            muted_until=factory.LazyFunction(lambda: timezone.now() + timedelta(days=3))
        )


class CategoryFactory(DjangoModelFactory):
    id = "small-wins"
    order = 1

    class Meta:
        model = Category
        django_get_or_create = ["id"]


class RoomFactory(DjangoModelFactory):
    id = "lounge"
    order = 1

    class Meta:
        model = Room
        django_get_or_create = ["id"]


class PostFactory(DjangoModelFactory):
    author = factory.SubFactory(UserFactory)
    body = factory.Sequence(lambda index: f"Body {index:04}")


class ThreadFactory(PostFactory):
    category = factory.SubFactory(CategoryFactory)
    title = factory.Sequence(lambda index: f"Title {index:04}")

    class Meta:
        model = Thread


class ReplyFactory(PostFactory):
    thread = factory.SubFactory(ThreadFactory)

    class Meta:
        model = Reply


class MessageFactory(PostFactory):
    room = factory.SubFactory(RoomFactory)

    class Meta:
        model = Message

    @factory.lazy_attribute
    def sequence(self):
        self.room.refresh_from_db()
        self.room.last_sequence += 1
        self.room.save()
        return self.room.last_sequence
