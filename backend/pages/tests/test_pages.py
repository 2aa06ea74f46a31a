import pytest


@pytest.mark.parametrize("path", ["/privacy", "/guidelines", "/delete-account"])
@pytest.mark.parametrize("locale", ["en", "de"])
def test_page_is_public_and_names_the_operator(client, settings, path, locale):
    settings.OPERATOR_NAME = "Wind & Water"

    html = client.get(path, {"locale": locale}).text

    assert f'<html lang="{locale}">' in html
    assert "Wind &amp; Water" in html
    assert f"mailto:{settings.OPERATOR_EMAIL}" in html


@pytest.mark.parametrize(
    ("header", "expected"), [("de-AT,de;q=0.9", "Datenschutz"), ("fr", "Privacy")]
)
def test_browser_language_applies_without_a_known_locale(client, header, expected):
    response = client.get("/privacy", {"locale": "../base"}, headers={"Accept-Language": header})

    assert f"<h1>{expected}</h1>" in response.text
