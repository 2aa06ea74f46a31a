from collections import Counter

import pytest

from tests.api import get_error, get_field_errors, send_in_parallel, sign_in
from tests.factories import UserFactory

pytestmark = pytest.mark.django_db


def set_display_name(client, display_name="Robin"):
    return client.put("/me", {"displayName": display_name, "acceptGuidelines": True})


def test_name_and_guidelines_complete_the_profile():
    profile = set_display_name(sign_in(UserFactory(new=True))).json()

    assert (profile["displayName"], profile["profileComplete"]) == ("Robin", True)


def test_first_name_requires_accepting_the_guidelines():
    response = sign_in(UserFactory(new=True)).put("/me", {"displayName": "Robin"})

    assert get_field_errors(response) == {"acceptGuidelines": "required"}


def test_renaming_does_not_require_accepting_again(member_client):
    assert member_client.put("/me", {"displayName": "Robin"}).json()["displayName"] == "Robin"


def test_white_space_in_a_name_is_collapsed(member_client):
    assert set_display_name(member_client, " Quiet \n Fox ").json()["displayName"] == "Quiet Fox"


@pytest.mark.parametrize(
    "display_name",
    ["Möwe", "mÖWE", " Möwe ", "Mo\N{COMBINING DIAERESIS}we", "\N{MATHEMATICAL BOLD CAPITAL M}öwe"],
)
def test_variant_of_a_taken_name_is_refused(member_client, display_name):
    UserFactory(display_name="Möwe")

    assert get_error(set_display_name(member_client, display_name)) == (409, "display_name_taken")


@pytest.mark.django_db(transaction=True)
def test_parallel_claims_of_a_name_succeed_once():
    clients = [sign_in(user) for user in UserFactory.create_batch(6)]

    responses = send_in_parallel(set_display_name, clients)

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 5}


@pytest.mark.parametrize(
    ("display_name", "expected_code"),
    [
        ("R", "min_length"),
        ("R" * 25, "max_length"),
        ("   ", "blank"),
        ("...", "invalid"),
        ("\N{HANGUL FILLER}" * 2, "invalid"),
        ("Robin\N{BRAILLE PATTERN BLANK}", "invalid"),
        ("Ro\N{ZERO WIDTH SPACE}bin", "invalid"),
        ("\N{RIGHT-TO-LEFT OVERRIDE}niboR", "invalid"),
    ],
)
def test_unsuitable_name_is_refused(member_client, display_name, expected_code):
    response = set_display_name(member_client, display_name)

    assert get_field_errors(response) == {"displayName": expected_code}


def test_user_cannot_change_their_role_or_mute():
    client = sign_in(UserFactory(muted=True))

    client.put("/me", {"displayName": "Robin", "role": "moderator", "mutedUntil": None})

    profile = client.get("/me").json()
    assert profile["role"] == "member"
    assert profile["mutedUntil"] is not None
