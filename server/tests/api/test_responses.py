from unittest.mock import ANY, AsyncMock

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy.ext.asyncio import AsyncSession

from tests.support.auth import post_registration


@pytest.mark.parametrize(
    ("route", "expected_status", "expected_body"),
    [
        ("GET /unknown", 404, {"code": "not_found"}),
        ("POST /kyc/submit", 404, {"code": "not_found"}),
        ("DELETE /me", 405, {"code": "bad_request"}),
        ("PATCH /me", 422, {"code": "invalid_input", "fields": {"language": "required"}}),
    ],
)
async def test_error_body_has_a_code_and_a_message(customer, route, expected_status, expected_body):
    response = await customer.request(*route.split(), json={})

    assert response.status_code == expected_status
    assert response.json() == expected_body | {"message": ANY}


async def test_validation_error_does_not_echo_the_input(client):
    response = await post_registration(client, identifier="noy@", password="secret")

    assert response.json() == {
        "code": "invalid_input",
        "message": "identifier: invalid_email, password: weak_password",
        "fields": {"identifier": "invalid_email", "password": "weak_password"},
    }


async def test_failed_commit_returns_500(app, customer, monkeypatch):
    monkeypatch.setattr(AsyncSession, "commit", AsyncMock(side_effect=RuntimeError("private")))
    transport = ASGITransport(app, raise_app_exceptions=False)
    client = AsyncClient(transport=transport, base_url=customer.base_url, headers=customer.headers)

    response = await client.post("/deletion-requests")

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "message": "internal server error"}


@pytest.mark.parametrize("route", ["GET /me", "GET /provinces", "GET /unknown", "PATCH /me"])
async def test_response_is_not_cacheable(customer, route):
    response = await customer.request(*route.split())

    assert response.headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(("accepted", "expected"), [("gzip", "gzip"), ("identity", None)])
async def test_json_is_compressed_when_the_client_accepts_gzip(client, accepted, expected):
    response = await client.get("/provinces", headers={"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected
