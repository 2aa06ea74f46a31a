import uuid

from tests.api import get_error, sign_in
from tests.factories import UserFactory


def test_blocked_user_is_listed_once(member_client):
    other = UserFactory()

    member_client.put(f"/blocks/{other.id}")
    member_client.put(f"/blocks/{other.id}")

    expected = [{"userId": str(other.id), "displayName": other.display_name}]
    assert member_client.get("/blocks").json() == expected


def test_unblocking_empties_the_list(member_client):
    other = UserFactory()
    member_client.put(f"/blocks/{other.id}")

    member_client.delete(f"/blocks/{other.id}")

    assert member_client.get("/blocks").json() == []


def test_blocked_user_does_not_see_the_block(member_client):
    other = UserFactory()

    member_client.put(f"/blocks/{other.id}")

    assert sign_in(other).get("/blocks").json() == []


def test_user_cannot_block_themselves(member, member_client):
    assert get_error(member_client.put(f"/blocks/{member.id}")) == (403, "forbidden")


def test_blocking_an_unknown_user_is_not_found(member_client):
    assert get_error(member_client.put(f"/blocks/{uuid.uuid4()}")) == (404, "not_found")
