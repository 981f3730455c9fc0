from unittest.mock import AsyncMock

import pytest
from httpx import ASGITransport, AsyncClient

from kipdee.console.routers import overview
from kipdee.media.storage import delete_photo_files
from tests.support.console import get_page_text
from tests.support.photos import upload_photo


@pytest.mark.parametrize(
    ("error", "expected_status", "expected_title"),
    [
        (RuntimeError(), 500, "Something went wrong"),
        (ConnectionRefusedError(), 503, "Kipdee Office is unavailable"),
    ],
)
async def test_failure_in_a_route_gives_an_error_page(
    app, officer, monkeypatch, error, expected_status, expected_title
):
    monkeypatch.setattr(overview, "list_week_totals", AsyncMock(side_effect=error))
    transport = ASGITransport(app, raise_app_exceptions=False)
    client = AsyncClient(transport=transport, base_url=officer.base_url, cookies=officer.cookies)

    response = await client.get("/?lang=en")

    assert response.status_code == expected_status
    assert expected_title in get_page_text(response)


async def test_photo_without_a_file_returns_404(customer, officer):
    key = await upload_photo(customer)
    delete_photo_files(key)

    response = await officer.get(f"/photos/{key}")

    assert response.status_code == 404
