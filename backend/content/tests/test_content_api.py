import gzip
import json

import pytest

from content.tests.helpers import fetch_bundle, run_command
from content.tests.samples import SOURCE_VERSION


@pytest.mark.parametrize("locale", ["en", "de"])
def test_reply_equals_the_bundled_file(imported_source, tmp_path, locale):
    run_command("bundle_content", imported_source.path, tmp_path)

    assert fetch_bundle(locale) == json.loads((tmp_path / f"{locale}.json").read_bytes())


@pytest.mark.parametrize("since", [SOURCE_VERSION, SOURCE_VERSION + 1])
def test_current_client_costs_one_query_and_gets_no_body(
    client, imported_source, django_assert_num_queries, since
):
    with django_assert_num_queries(1):
        response = client.get("/content", {"locale": "en", "since": since})

    assert (response.status_code, response.content) == (204, b"")


def test_outdated_client_gets_the_bundle(client, imported_source):
    response = client.get("/content", {"since": SOURCE_VERSION - 1})

    assert response.json()["version"] == SOURCE_VERSION


def test_server_without_a_publication_has_nothing_newer(client, db):
    assert client.get("/content").status_code == 204


def test_bundle_is_compressed_on_request(client, imported_source):
    response = client.get("/content", headers={"Accept-Encoding": "gzip"})

    assert json.loads(gzip.decompress(response.content)) == fetch_bundle()


@pytest.mark.parametrize(("name", "value"), [("locale", "fr"), ("since", "soon"), ("since", "-1")])
def test_invalid_parameter_is_named(client, name, value):
    response = client.get("/content", {name: value})

    assert response.status_code == 400
    assert response.json()["fieldErrors"][0]["field"] == name
