from collections import Counter
from datetime import timedelta

import pytest

from tests.api import get_error, send_in_parallel, sign_in
from tests.factories import UserFactory


@pytest.mark.django_db(transaction=True)
def test_limit_is_exact_under_parallel_requests(resource, member):
    resource.reduce_quota(member, remaining_count=5)

    responses = send_in_parallel(resource.send_post, [sign_in(member) for _ in range(30)])

    assert Counter(response.status_code for response in responses) == {201: 5, 429: 25}
    assert resource.model.objects.count() == 5


def test_refusal_says_how_long_to_wait(resource, member, member_client, clock):
    resource.reduce_quota(member, remaining_count=0)
    clock.shift(timedelta(minutes=45))

    response = resource.send_post(member_client)

    assert (response.json()["retryAfterS"], response["Retry-After"]) == (900, "900")


def test_limited_requests_do_not_extend_the_wait(resource, member, member_client, clock):
    resource.reduce_quota(member, remaining_count=0)
    clock.shift(timedelta(minutes=30))
    for _ in range(resource.hourly_limit):
        resource.send_post(member_client)
    clock.shift(timedelta(minutes=30))

    assert resource.send_post(member_client).status_code == 201


def test_invalid_request_does_not_spend_the_limit(resource, member, member_client):
    resource.reduce_quota(member, remaining_count=1)

    resource.send_post(member_client, body="")

    assert resource.send_post(member_client).status_code == 201


def test_deleting_a_post_does_not_reset_the_limit(resource, member, member_client):
    resource.reduce_quota(member, remaining_count=1)

    resource.delete_post(member_client, resource.send_post(member_client).json()["id"])

    assert get_error(resource.send_post(member_client)) == (429, "rate_limited")


def test_recreating_the_account_does_not_reset_the_limit(resource, member, member_client):
    resource.reduce_quota(member, remaining_count=0)

    member_client.delete("/me")

    assert resource.send_post(sign_in(UserFactory(email=member.email))).status_code == 429


def test_limit_is_per_user(resource, member_client):
    resource.reduce_quota(UserFactory(), remaining_count=0)

    assert resource.send_post(member_client).status_code == 201
