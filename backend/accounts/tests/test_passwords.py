from datetime import timedelta

import pytest

from accounts import limits
from accounts.services.passwords import create_password_session_token
from common.errors import ApiError
from config.settings import base as base_settings
from tests.api import ContractClient, get_error, get_field_errors, sign_in
from tests.factories import UserFactory

pytestmark = pytest.mark.django_db

PASSWORD = "quiet harbour 42"


def send_password(email, password=PASSWORD):
    return ContractClient().post("/auth/password", {"email": email, "password": password})


def set_password(client, password=PASSWORD):
    return client.put("/me/password", {"password": password})


def test_password_signs_in_once_it_is_set(member, member_client):
    set_password(member_client)

    profile = send_password(f" {member.email.upper()} ").json()["profile"]

    assert (profile["userId"], profile["hasPassword"]) == (str(member.id), True)


def test_password_is_stored_with_bcrypt(member, member_client, settings):
    settings.PASSWORD_HASHERS = base_settings.PASSWORD_HASHERS

    set_password(member_client, "ü" * 128)

    member.refresh_from_db()
    assert member.password.startswith("bcrypt_sha256$")


def test_changed_password_replaces_the_old_one():
    user = UserFactory(password=PASSWORD)

    set_password(sign_in(user), "another harbour 43")

    assert get_error(send_password(user.email)) == (400, "invalid_credentials")


def test_sign_in_that_overlaps_a_password_change_gets_no_token():
    authenticated_user = UserFactory(password=PASSWORD)

    set_password(sign_in(authenticated_user), "another harbour 43")

    with pytest.raises(ApiError, match="has changed"):
        create_password_session_token(user=authenticated_user)


def test_password_change_revokes_only_the_other_tokens(member, member_client):
    other_client = sign_in(member)

    set_password(member_client)

    assert [client.get("/me").status_code for client in [member_client, other_client]] == [200, 401]


@pytest.mark.parametrize(
    ("password", "expected_code"),
    [("seven77", "min_length"), ("x" * 129, "max_length"), ("password1", "password_too_common")],
)
def test_unsuitable_password_is_refused(member_client, password, expected_code):
    assert get_field_errors(set_password(member_client, password)) == {"password": expected_code}


def test_refusals_do_not_reveal_whether_an_account_exists():
    emails = [
        "unknown@example.org",
        UserFactory().email,
        UserFactory(password="another harbour 43").email,
        UserFactory(password=PASSWORD, is_active=False).email,
    ]

    assert len({send_password(email).content for email in emails}) == 1


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 429), (15, 200)])
def test_ten_wrong_passwords_pause_the_address(clock, minutes, expected_status):
    user = UserFactory(password=PASSWORD)
    for _ in range(10):
        send_password(user.email, "wrong")
    clock.shift(timedelta(minutes=minutes))

    assert send_password(user.email).status_code == expected_status


def test_correct_passwords_do_not_pause_the_address():
    user = UserFactory(password=PASSWORD)

    assert {send_password(user.email).status_code for _ in range(11)} == {200}


def test_attempts_are_limited_per_client():
    for _ in range(99):
        limits.SIGN_IN_ATTEMPTS_PER_CLIENT.consume_quota("127.0.0.1")

    statuses = [send_password(f"user{index}@example.org").status_code for index in range(2)]

    assert statuses == [400, 429]
