import re
import uuid
from urllib.parse import quote

import pytest

from kipdee.console.queries.audit import AuditFilter
from tests.support.console import get_field_messages, get_page_text
from tests.support.console_routes import arrange_routes

INVALID_VALUES = ["a\x00b", "\x1b\r\n", "%_\\'", "\u200b", "²", "9" * 40, "-1", ""]
QUERY_NAMES = ["search", "status", "page", "lang", "next", "user_id", *AuditFilter.model_fields]
FIELD_NAME = re.compile(r'<(?:input|select|textarea|button)[^>]* name="(\w+)"')


@pytest.fixture
async def routes(factory):
    return [route for route in await arrange_routes(factory) if route.path != "/sign-out"]


@pytest.mark.parametrize("value", INVALID_VALUES)
async def test_invalid_query_value_never_causes_a_server_error(admin, routes, value):
    urls = [route.path for route in routes if route.method == "GET" and "{" not in route.path]

    responses = [await admin.get(url, params={name: value}) for url in urls for name in QUERY_NAMES]

    assert {response.status_code for response in responses} == {200, 400}


@pytest.mark.parametrize("value", INVALID_VALUES)
async def test_invalid_form_value_never_causes_a_server_error(admin, routes, value):
    csrf_field = await admin.open_form("/")
    for url in [route.url for route in routes if route.method == "POST"]:
        field_names = FIELD_NAME.findall((await admin.get(url)).text)

        response = await admin.post(url, data=dict.fromkeys(field_names, value) | csrf_field)

        assert response.status_code in {200, 409, 422}, url


@pytest.mark.parametrize("value", ["a\x00b", "ກ", uuid.UUID(int=1).hex])
async def test_invalid_or_unknown_path_value_gives_the_not_found_page(admin, routes, value):
    for route in routes:
        if route.method == "GET" and "{" in route.path:
            response = await admin.get(route.path.format(id=quote(value), key=quote(value)))

            assert response.status_code == 404, route.path
            assert "Page not found" in get_page_text(response)


async def test_nul_in_a_static_path_returns_404(client):
    response = await client.get("/static/a%00b")

    assert response.status_code == 404


async def test_nul_in_a_text_field_gets_a_message(admin):
    response = await admin.submit_form("/staff/new", name="No\x00y", email="noy@example.com")

    assert get_field_messages(response) == {
        "name": "Hidden characters were removed. Check and try again."
    }


async def test_file_in_a_form_gives_an_error_page(anonymous_client):
    response = await anonymous_client.post("/sign-in", files={"email": b"content"})

    assert "This request is not valid" in get_page_text(response)
