import operator
import uuid
from functools import partial

import pytest

from tests.api import get_error, send_in_parallel, sign_in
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


@pytest.mark.django_db(transaction=True)
def test_blocks_parallel_to_the_deletion_of_their_target_succeed_or_are_not_found():
    target = UserFactory()
    requests = [
        partial(sign_in(blocker).put, f"/blocks/{target.id}")
        for blocker in UserFactory.create_batch(8)
    ]

    responses = send_in_parallel(operator.call, [*requests, partial(sign_in(target).delete, "/me")])

    assert {response.status_code for response in responses} <= {204, 404}
