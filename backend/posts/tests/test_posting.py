import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from tests.api import get_error, get_field_errors, send_in_parallel, sign_in
from tests.factories import UserFactory

IDEMPOTENCY_KEY = uuid.UUID(int=1)


def test_new_post_is_listed_with_its_author(resource, member, member_client):
    post = resource.send_post(member_client).json()

    [item] = resource.list_posts(sign_in(UserFactory()))

    assert (item["id"], item["hidden"]) == (post["id"], False)
    assert (item["authorId"], item["authorName"]) == (str(member.id), member.display_name)


def test_post_of_a_moderator_is_marked(resource, moderator_client):
    assert resource.send_post(moderator_client).json()["authorIsModerator"]


def test_posting_requires_a_complete_profile(resource):
    response = resource.send_post(sign_in(UserFactory(new=True)))

    assert get_error(response) == (403, "profile_incomplete")


def test_muted_user_cannot_post(resource):
    assert get_error(resource.send_post(sign_in(UserFactory(muted=True)))) == (403, "muted")


def test_mute_ends_on_time_without_a_worker(resource, clock):
    user = UserFactory(muted=True)
    clock.move_to(user.muted_until + timedelta(seconds=1))

    assert resource.send_post(sign_in(user)).status_code == 201


def test_body_length_is_counted_in_code_points(resource, member_client):
    body = "\N{SEEDLING}" * resource.max_body_length

    assert resource.send_post(member_client, body=body).json()["body"] == body


def test_oversized_body_names_the_field(resource, member_client):
    response = resource.send_post(member_client, body="x" * (resource.max_body_length + 1))

    assert get_field_errors(response) == {"body": "max_length"}


@pytest.mark.parametrize("body", ["", " \r\n\t", "\N{ZERO WIDTH SPACE}"])
def test_blank_body_is_refused(resource, member_client, body):
    assert get_field_errors(resource.send_post(member_client, body=body)) == {"body": "blank"}


def test_line_ends_and_composition_are_normalised(resource, member_client):
    response = resource.send_post(member_client, body=" mu\N{COMBINING DIAERESIS}de\r\nheute\n")

    assert response.json()["body"] == "müde\nheute"


def test_markup_stays_text(resource, member_client):
    body = "<b>1 & 2</b> 'quoted' %s {0} \\n"

    assert resource.send_post(member_client, body=body).json()["body"] == body


def test_retry_returns_the_first_post(resource, member_client):
    first, retry = (
        resource.send_post(member_client, idempotencyKey=IDEMPOTENCY_KEY) for _ in range(2)
    )

    assert retry.json() == first.json()
    assert resource.model.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_parallel_retries_post_once(resource, member):
    responses = send_in_parallel(
        lambda client: resource.send_post(client, idempotencyKey=IDEMPOTENCY_KEY),
        [sign_in(member) for _ in range(8)],
    )

    assert {response.json()["id"] for response in responses} == {resource.model.objects.get().id}


def test_retry_succeeds_after_the_limit_is_reached(resource, member, member_client):
    resource.reduce_quota(member, remaining_count=1)
    resource.send_post(member_client, idempotencyKey=IDEMPOTENCY_KEY)

    assert resource.send_post(member_client, idempotencyKey=IDEMPOTENCY_KEY).status_code == 201


def test_retry_succeeds_after_a_mute(resource, member, member_client):
    resource.send_post(member_client, idempotencyKey=IDEMPOTENCY_KEY)
    member.muted_until = timezone.now() + timedelta(days=1)
    member.save()

    assert resource.send_post(member_client, idempotencyKey=IDEMPOTENCY_KEY).status_code == 201


def test_edited_text_under_an_old_key_is_posted(resource, member_client):
    resource.send_post(member_client, idempotencyKey=IDEMPOTENCY_KEY)

    response = resource.send_post(member_client, idempotencyKey=IDEMPOTENCY_KEY, body="Edited")

    assert response.json()["body"] == "Edited"


def test_idempotency_keys_are_scoped_to_the_author(resource):
    for user in UserFactory.create_batch(2):
        resource.send_post(sign_in(user), idempotencyKey=IDEMPOTENCY_KEY)

    assert resource.model.objects.count() == 2
