import pytest

from kipdee.settings import get_settings
from tests.support.console import get_page_text


@pytest.mark.parametrize("language", ["en", "lo"])
async def test_privacy_page_holds_the_text_of_the_api(client, language):
    sections = (await client.get("/privacy-notice")).json()[language]

    response = await client.get("/privacy", params={"lang": language})

    expected_text = " ".join(f"{section['title']} {section['body']}" for section in sections)
    assert expected_text in get_page_text(response)


@pytest.mark.parametrize(("language", "expected_text"), [("en", "10 years"), ("lo", "10 ປີ")])
async def test_deletion_page_states_the_retention_period(client, language, expected_text):
    response = await client.get("/delete-account", params={"lang": language})

    assert expected_text in get_page_text(response)


async def test_deletion_page_gives_the_institutions_email(client):
    response = await client.get("/delete-account")

    assert f"mailto:{get_settings().institution_email}" in response.text


def test_openapi_omits_the_web_pages(app):
    prefixes = ("/console", "/static", "/delete-account")

    assert [
        path for path in app.openapi()["paths"] if path.startswith(prefixes) or path == "/privacy"
    ] == []
