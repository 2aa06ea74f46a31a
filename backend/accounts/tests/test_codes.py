from collections import Counter
from datetime import timedelta

import pytest
from django.core import mail

from accounts.models import Session, SignInCode, User
from accounts.tasks import delete_expired_credentials
from accounts.tests.helpers import EMAIL, obtain_code, request_code, verify_code
from tests.api import (
    ContractClient,
    build_bearer_header,
    get_error,
    get_field_errors,
    send_in_parallel,
    sign_in,
)
from tests.factories import UserFactory

pytestmark = pytest.mark.django_db


def derive_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_first_sign_in_creates_an_account_without_a_profile():
    profile = verify_code(obtain_code()).json()["profile"]

    assert profile["email"] == EMAIL
    assert not profile["profileComplete"]
    assert not profile["hasPassword"]


def test_token_authenticates_the_existing_user():
    user = UserFactory(email=EMAIL)

    token = verify_code(obtain_code()).json()["token"]

    response = ContractClient().get("/me", headers=build_bearer_header(token))
    assert response.json()["userId"] == str(user.id)


def test_requesting_a_code_creates_no_account():
    request_code()

    assert not User.objects.exists()


@pytest.mark.parametrize(("locale", "expected"), [("en", "Your code"), ("de", "Dein Code")])
def test_mail_is_in_the_requested_language(locale, expected):
    request_code(locale=locale)

    assert expected in mail.outbox[0].body


def test_codes_differ():
    assert len({obtain_code() for _ in range(4)}) > 1


def test_neither_code_nor_address_is_stored_readably():
    code = obtain_code()

    assert not {code, EMAIL} & set(SignInCode.objects.values().get().values())


def test_code_works_once():
    code = obtain_code()
    verify_code(code)

    assert get_error(verify_code(code)) == (400, "invalid_code")


def test_code_of_another_address_is_refused():
    assert get_error(verify_code(obtain_code("other@example.org"))) == (400, "invalid_code")


def test_new_code_replaces_the_old_one():
    old_code = obtain_code()
    new_code = obtain_code()

    assert [verify_code(code).status_code for code in [old_code, new_code]] == [400, 200]


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (10, 400)])
def test_code_expires_after_ten_minutes(clock, minutes, expected_status):
    code = obtain_code()
    clock.shift(timedelta(minutes=minutes))

    assert verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(wrong_count, expected_status):
    code = obtain_code()
    for _ in range(wrong_count):
        verify_code(derive_wrong_code(code))

    assert verify_code(code).status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_parallel_guesses_get_five_attempts():
    send_in_parallel(verify_code, [derive_wrong_code(obtain_code())] * 12)

    assert SignInCode.objects.get().attempt_count == 5


@pytest.mark.django_db(transaction=True)
def test_parallel_uses_of_a_code_sign_in_once():
    responses = send_in_parallel(verify_code, [obtain_code()] * 8)

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 7}


def test_case_and_surrounding_spaces_of_the_address_are_ignored():
    code = obtain_code("  Robin@Example.ORG ")

    assert verify_code(code, "ROBIN@example.org\n").json()["profile"]["email"] == EMAIL


@pytest.mark.parametrize("separator", [" ", "\N{NO-BREAK SPACE}"])
def test_spaces_in_a_pasted_code_are_ignored(separator):
    code = obtain_code()

    assert verify_code(f" {code[:3]}{separator}{code[3:]}\n").status_code == 200


@pytest.mark.parametrize("code", ["12345", "1234567", "12345a", 123456])
def test_malformed_code_names_the_field(code):
    assert get_field_errors(verify_code(code)) == {"code": "invalid"}


@pytest.mark.parametrize("email", ["robin", "a@example.org\nBcc: b@example.org", "a@b@example.org"])
def test_malformed_address_names_the_field(email):
    assert get_field_errors(request_code(email)) == {"email": "invalid"}


def test_replies_do_not_reveal_whether_an_account_exists(member):
    def collect_replies(email):
        responses = [verify_code("000000", email), request_code(email)]
        return [(response.status_code, response.content) for response in responses]

    assert collect_replies(member.email) == collect_replies("unknown@example.org")


def test_deactivated_user_cannot_sign_in():
    UserFactory(email=EMAIL, is_active=False)

    assert get_error(verify_code(obtain_code())) == (403, "forbidden")


@pytest.mark.django_db(transaction=True)
def test_address_gets_exactly_five_codes_an_hour():
    responses = send_in_parallel(request_code, [EMAIL, EMAIL.upper()] * 6)

    assert Counter(response.status_code for response in responses) == {204: 5, 429: 7}


def test_address_gets_twenty_codes_a_day(clock):
    for _ in range(20):
        obtain_code()
        clock.shift(timedelta(hours=1))

    assert get_error(request_code()) == (429, "rate_limited")


def test_client_limit_ignores_a_varying_forwarded_header(visitor_client):
    statuses = [
        visitor_client.post(
            "/auth/code",
            {"email": f"user{index}@example.org"},
            headers={"X-Forwarded-For": f"192.0.2.{index}"},
        ).status_code
        for index in range(61)
    ]

    assert statuses == [204] * 60 + [429]


def test_periodic_task_deletes_only_expired_credentials(member, clock):
    sign_in(member)
    obtain_code("old@example.org")
    clock.shift(timedelta(days=366))
    sign_in(member)
    obtain_code()

    delete_expired_credentials()

    assert (Session.objects.count(), SignInCode.objects.count()) == (1, 1)
