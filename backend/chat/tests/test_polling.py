from concurrent.futures import ThreadPoolExecutor, wait

import pytest
from django.db import transaction
from django.forms import model_to_dict

from chat.models import Message
from chat.services import create_message
from tests.api import (
    build_target,
    fetch_all_pages,
    get_error,
    get_field_errors,
    send_in_parallel,
    sign_in,
)
from tests.factories import MessageFactory, RoomFactory, UserFactory

PATH = "/rooms/lounge/messages"


class Poller:
    """A client that follows the polling rule of docs/api.md."""

    def __init__(self, client):
        self.client = client
        self.after = client.get(PATH).json()["sequence"]

    def fetch_changes(self):
        page = self.client.get(PATH, {"after": self.after, "limit": 3}).json()
        self.after = page["sequence"]
        return page["items"] + (self.fetch_changes() if page["hasMoreChanges"] else [])


def send_message(client, **fields):
    return client.post("/messages", {"roomId": "lounge", "body": "Hello", **fields})


@pytest.mark.parametrize(("locale", "expected"), [("en", "Lounge"), ("de", "Wohnzimmer")])
def test_rooms_ship_in_both_languages(visitor_client, locale, expected):
    assert visitor_client.get("/rooms", {"locale": locale}).json()[0]["name"] == expected


def test_room_is_renamed_in_the_admin_site(admin_client, visitor_client):
    fields = {**model_to_dict(RoomFactory()), "name_en": "Harbour"}

    admin_client.post("/admin/chat/room/lounge/change/", fields)

    assert visitor_client.get("/rooms").json()[0]["name"] == "Harbour"


def test_history_pages_backwards_with_each_page_oldest_first(member_client):
    ids = [message.id for message in MessageFactory.create_batch(5)]
    MessageFactory(room__id="night-owls")

    pages = fetch_all_pages(member_client, PATH, limit=2)

    assert [[item["id"] for item in page] for page in pages] == [ids[3:], ids[1:3], ids[:1]]


def test_polling_returns_each_new_message_once(member_client):
    MessageFactory()
    poller = Poller(member_client)
    messages = MessageFactory.create_batch(7)

    changes = poller.fetch_changes() + poller.fetch_changes()

    assert [item["id"] for item in changes] == [message.id for message in messages]


def test_polling_reports_a_hidden_message(member_client, moderator_client):
    message = MessageFactory()
    poller = Poller(member_client)

    moderator_client.post("/moderation/hide", build_target(message))

    [change] = poller.fetch_changes()
    assert (change["id"], change["hidden"], change["body"]) == (message.id, True, None)


def test_polling_reports_every_message_of_a_deleted_account(member_client):
    author = UserFactory()
    messages = MessageFactory.create_batch(7, author=author)
    MessageFactory(author=author, room__id="night-owls")
    poller = Poller(member_client)

    sign_in(author).delete("/me")

    changes = [(item["id"], item["hidden"]) for item in poller.fetch_changes()]
    assert changes == [(message.id, True) for message in messages]


def test_polling_advances_past_blocked_messages(member_client):
    poller = Poller(member_client)
    message = MessageFactory()
    member_client.put(f"/blocks/{message.author_id}")

    assert (poller.fetch_changes(), poller.after) == ([], message.sequence)


@pytest.mark.django_db(transaction=True)
def test_slow_transaction_is_not_overtaken_and_lost(member_client):
    RoomFactory()
    slow_author, fast_client = UserFactory(), sign_in(UserFactory())
    poller = Poller(member_client)

    with ThreadPoolExecutor() as executor, transaction.atomic():
        create_message(author=slow_author, room_id="lounge", body="Slow")
        fast_request = executor.submit(send_in_parallel, send_message, [fast_client])
        wait([fast_request], timeout=0.5)
        [early_changes] = send_in_parallel(Poller.fetch_changes, [poller])

    changes = early_changes + poller.fetch_changes()
    assert [item["body"] for item in changes] == ["Slow", "Hello"]


@pytest.mark.django_db(transaction=True)
def test_parallel_messages_get_consecutive_sequences_in_id_order():
    RoomFactory()

    send_in_parallel(send_message, [sign_in(user) for user in UserFactory.create_batch(12)])

    sequences = Message.objects.order_by("id").values_list("sequence", flat=True)
    assert list(sequences) == list(range(1, 13))


def test_after_cannot_be_combined_with_cursor(member_client):
    response = member_client.get(PATH, {"after": 0, "cursor": "abc"})

    assert get_field_errors(response) == {"cursor": "invalid"}


def test_history_of_an_unknown_room_is_not_found(member_client):
    assert get_error(member_client.get("/rooms/unknown/messages")) == (404, "not_found")


def test_message_to_an_unknown_room_names_the_field(member_client):
    response = send_message(member_client, roomId="unknown")

    assert get_field_errors(response) == {"roomId": "does_not_exist"}
