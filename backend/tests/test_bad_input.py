import json

import pytest

from tests.api import get_error, get_field_errors
from tests.factories import UserFactory
from tests.operations import OPERATIONS, build_request

OPERATION_IDS_WITH_BODY = [
    operation_id
    for operation_id, operation in OPERATIONS.items()
    if "requestBody" in operation.definition
]
INVALID_VALUES = [None, [], {"a": 1}, "nul\x00", "lone\ud800", "x" * 6000]


def send_raw_body(client, body, content_type="application/json"):
    return client.post("/reports", body, content_type=content_type)


@pytest.mark.parametrize("operation_id", OPERATION_IDS_WITH_BODY)
def test_invalid_value_names_its_field(moderator_client, operation_id):
    method, path, body = build_request(operation_id, author=UserFactory())

    for field in body:
        for value in INVALID_VALUES:
            payload = json.dumps({**body, field: value})
            response = moderator_client.generic(method.upper(), path, payload, "application/json")
            assert field in get_field_errors(response)


@pytest.mark.parametrize(
    "body",
    [
        pytest.param("[]", id="array"),
        pytest.param("null", id="null"),
        pytest.param("{", id="truncated"),
        pytest.param("[" * 2000 + "]" * 2000, id="deep nesting"),
        pytest.param(b'{"reason": "\xff"}', id="invalid UTF-8"),
        pytest.param('{"targetId": ' + "9" * 5000 + "}", id="huge integer"),
    ],
)
def test_malformed_body_is_refused(member_client, body):
    assert get_error(send_raw_body(member_client, body)) == (400, "malformed_request")


def test_nesting_near_the_recursion_limit_is_refused(member_client):
    bodies = ['{"reason": ' + "[" * depth + "]" * depth + "}" for depth in range(880, 1000, 2)]

    assert {send_raw_body(member_client, body).status_code for body in bodies} == {400}


@pytest.mark.parametrize("number", ["NaN", "Infinity", "1e999", "1.5", "-1", str(2**63)])
def test_unusable_number_names_its_field(member_client, number):
    assert "targetId" in get_field_errors(send_raw_body(member_client, f'{{"targetId": {number}}}'))


def test_empty_body_names_the_missing_fields(member_client):
    assert set(get_field_errors(member_client.post("/reports"))) == {
        "targetType",
        "targetId",
        "reason",
    }


@pytest.mark.parametrize("charset", ["bz2", "utf-16", "idna"])
def test_declared_charset_is_ignored(server_client, charset):
    headers = {"Content-Type": f"application/json; charset={charset}"}

    query_response = server_client.get("/rooms?locale=%64e", headers=headers)
    body_response = server_client.post("/auth/code", content=b"{}", headers=headers)

    assert query_response.status_code == 200
    assert get_field_errors(body_response) == {"email": "required"}


def test_form_data_is_refused(member_client):
    response = send_raw_body(member_client, "reason=spam", "application/x-www-form-urlencoded")

    assert get_error(response) == (415, "unsupported_media_type")


@pytest.mark.parametrize(
    ("path", "parameter", "value"),
    [
        ("/threads", "limit", "101"),
        ("/threads", "limit", "many"),
        ("/threads", "cursor", "ü:ü"),
        ("/threads", "categoryId", "\x00"),
        ("/rooms/lounge/messages", "after", "-1"),
        ("/rooms/lounge/messages", "after", str(2**63)),
        ("/categories", "locale", "fr"),
    ],
)
def test_invalid_query_names_its_parameter(member_client, path, parameter, value):
    assert parameter in get_field_errors(member_client.get(path, {parameter: value}))


def test_unknown_path_has_the_error_shape(visitor_client):
    assert get_error(visitor_client.get("/threads/")) == (404, "not_found")


def test_wrong_method_has_the_error_shape(member_client):
    assert get_error(member_client.patch("/threads")) == (405, "method_not_allowed")
