from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection
from django.test import TestCase
from rest_framework.test import APIClient

from accounts.services.sessions import create_session_token
from moderation.models import TARGET_TYPE_BY_MODEL
from tests.contract import validate_response
from tests.factories import UserFactory


class ContractClient(APIClient):
    """Sends JSON, runs on-commit callbacks, and validates each reply against openapi.yaml."""

    default_format = "json"

    def request(self, **request):
        with TestCase.captureOnCommitCallbacks(execute=True):
            response = super().request(**request)
        validate_response(request["REQUEST_METHOD"], request["PATH_INFO"], response)
        return response


def build_bearer_header(token):
    return {"Authorization": f"Bearer {token}"}


def sign_in(user):
    return ContractClient(headers=build_bearer_header(create_session_token(user=user)))


def get_error(response):
    return response.status_code, response.json()["code"]


def get_field_errors(response):
    assert get_error(response) == (400, "invalid_input")
    return {error["field"]: error["code"] for error in response.json()["fieldErrors"]}


def get_item_ids(response):
    return [item["id"] for item in response.json()["items"]]


def fetch_all_pages(client, path, **query):
    pages = [client.get(path, query).json()]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(client.get(path, {**query, "cursor": cursor}).json())
    return [page["items"] for page in pages]


def build_target(post):
    return {"targetType": TARGET_TYPE_BY_MODEL[type(post)], "targetId": post.id}


def report_post(post, *, reporter=None, reason="spam"):
    client = sign_in(reporter or UserFactory())
    return client.post("/reports", {**build_target(post), "reason": reason})


def send_in_parallel(send_request, arguments):
    """Call `send_request` with each argument at the same moment; return the responses."""
    barrier = Barrier(len(arguments))

    def send_after_barrier(argument):
        barrier.wait()
        try:
            return send_request(argument)
        finally:
            connection.close()

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(send_after_barrier, arguments))
