import pytest
from httpx import ASGITransport, AsyncClient

from tests.support.auth import post_forgot, post_refresh
from tests.support.limits import set_hit_count
from tests.support.responses import get_error


async def set_request_count(client, engine, request_count):
    await client.post("/auth/login")
    await set_hit_count(engine, request_count)


async def test_1000th_request_is_admitted(client, engine):
    await set_request_count(client, engine, 999)

    response = await post_forgot(client, "noy@example.com")

    assert response.status_code == 200


@pytest.mark.parametrize("route", ["register", "verify", "resend", "login", "forgot", "reset"])
async def test_1001st_request_is_refused(client, engine, route):
    await set_request_count(client, engine, 1000)

    response = await client.post(f"/auth/{route}")

    assert get_error(response) == (429, "rate_limited")


async def test_refusal_says_to_retry_in_15_minutes(client, engine, freeze_clock):
    await set_request_count(client, engine, 1000)

    response = await client.post("/auth/login")

    assert (response.json()["retryAfterSeconds"], response.headers["Retry-After"]) == (900, "900")


async def test_limit_does_not_affect_another_address(app, client, engine):
    await set_request_count(client, engine, 1000)
    transport = ASGITransport(app, client=("127.0.0.2", 1234))
    other_client = AsyncClient(transport=transport, base_url=client.base_url)

    response = await post_forgot(other_client, "noy@example.com")

    assert response.status_code == 200


async def test_limit_does_not_affect_a_refresh(client, engine, customer):
    await set_request_count(client, engine, 1000)

    response = await post_refresh(client, customer.tokens.refresh_token)

    assert response.status_code == 200
