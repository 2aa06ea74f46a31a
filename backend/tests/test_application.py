"""The ASGI application as uvicorn serves it."""

from collections import Counter

import pytest

from accounts.services.sessions import create_session_token
from config.settings import development as development_settings
from tests.api import build_bearer_header, get_error, send_in_parallel
from tests.server import run_server


def test_file_outside_the_media_directory_is_not_served(server_client, settings):
    (settings.MEDIA_ROOT.parent / "private.txt").write_text("private")

    assert server_client.get("/media/%2e%2e/private.txt").status_code == 404


def test_static_files_of_the_admin_site_are_served(server_client):
    assert server_client.get("/static/admin/css/base.css").status_code == 200


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_is_refused_before_authentication(server_client, settings, is_chunked):
    body = b" " * (settings.API_MAX_BODY_BYTES + 1)

    response = server_client.post("/threads", content=iter([body]) if is_chunked else body)

    assert get_error(response) == (413, "body_too_large")


def test_admin_site_has_a_higher_body_limit(server_client, settings):
    response = server_client.post("/admin/login/", content=b" " * (settings.API_MAX_BODY_BYTES + 1))

    assert "CSRF" in response.text


@pytest.mark.parametrize("path", ["/health", "/threads", "/unknown"])
def test_api_replies_are_not_cached(visitor_client, path):
    assert visitor_client.get(path)["Cache-Control"] == "no-store"


def test_200_parallel_clients_share_the_connection_pool(server_client, member):
    headers = build_bearer_header(create_session_token(user=member))

    responses = send_in_parallel(
        lambda path: server_client.get(path, headers=headers), ["/me"] * 200
    )

    assert Counter(response.status_code for response in responses) == {200: 200}


@pytest.mark.parametrize(
    ("pattern", "origin", "is_allowed"),
    [
        (development_settings.CORS_ORIGIN_PATTERN, "http://localhost:8081", True),
        (development_settings.CORS_ORIGIN_PATTERN, "http://localhost.example.org", False),
        (None, "http://localhost:8081", False),
    ],
)
def test_cors_allows_localhost_in_development_only(settings, tmp_path, pattern, origin, is_allowed):
    settings.CORS_ORIGIN_PATTERN = pattern
    settings.MEDIA_ROOT = tmp_path

    with run_server() as client:
        for path in ["/threads", "/media/track.m4a"]:
            response = client.get(path, headers={"Origin": origin})
            assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed
