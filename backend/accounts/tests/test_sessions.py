from datetime import timedelta

import jwt
import pytest

from accounts.services.sessions import create_session_token
from tests.api import build_bearer_header, get_error, sign_in


@pytest.mark.parametrize(("days", "expected_status"), [(364, 200), (366, 401)])
def test_token_lasts_a_year(member_client, clock, days, expected_status):
    clock.shift(timedelta(days=days))

    assert member_client.get("/me").status_code == expected_status


def test_sign_out_revokes_only_its_token(member, member_client):
    other_client = sign_in(member)

    member_client.post("/auth/sign-out")

    assert [client.get("/me").status_code for client in [member_client, other_client]] == [401, 200]


def test_deactivation_invalidates_tokens(member, member_client):
    member.is_active = False
    member.save()

    assert get_error(member_client.get("/me")) == (401, "not_authenticated")


def test_token_signed_with_another_key_is_refused(member, visitor_client):
    claims = jwt.decode(create_session_token(user=member), options={"verify_signature": False})
    token = jwt.encode(claims, "another key of at least thirty-two bytes")

    assert visitor_client.get("/me", headers=build_bearer_header(token)).status_code == 401


@pytest.mark.parametrize("token", ["", "abc", "a.b.c", "two words", "ü"])
def test_malformed_token_is_refused(visitor_client, token):
    response = visitor_client.get("/me", headers=build_bearer_header(token))

    assert get_error(response) == (401, "not_authenticated")


def test_revoked_token_does_not_fail_a_public_call(member_client):
    member_client.post("/auth/sign-out")

    assert member_client.get("/categories").status_code == 200
