import asyncio

import jwt
import pytest

from kipdee.auth.users import lock_active_user
from kipdee.database import open_session
from kipdee.deletion.completion import close_account
from tests.support.auth import get_account, post_refresh
from tests.support.responses import get_error


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


async def rotate_tokens(client, refresh_token):
    return (await post_refresh(client, refresh_token)).raise_for_status().json()


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 200), (15, 401)])
async def test_access_token_lasts_15_minutes(
    customer, advance_clock, elapsed_minutes, expected_status
):
    advance_clock(minutes=elapsed_minutes)

    response = await customer.get("/me")

    assert response.status_code == expected_status


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(29.9, 200), (30, 401)])
async def test_refresh_token_lasts_30_days(
    client, customer, advance_clock, elapsed_days, expected_status
):
    advance_clock(days=elapsed_days)

    response = await post_refresh(client, customer.tokens.refresh_token)

    assert response.status_code == expected_status


async def test_refresh_replaces_an_expired_access_token(client, customer, advance_clock):
    advance_clock(minutes=15)

    tokens = await rotate_tokens(client, customer.tokens.refresh_token)

    assert (await get_account(client, tokens["accessToken"])).status_code == 200


async def test_refresh_extends_the_session(client, customer, advance_clock):
    advance_clock(days=20)
    tokens = await rotate_tokens(client, customer.tokens.refresh_token)
    advance_clock(days=20)

    response = await post_refresh(client, tokens["refreshToken"])

    assert response.status_code == 200


async def test_refresh_increments_the_generation(client, customer):
    tokens = await rotate_tokens(client, customer.tokens.refresh_token)

    assert read_claims(tokens["refreshToken"])["gen"] == 2


async def test_previous_generation_gets_the_current_refresh_token(client, customer):
    current_tokens = await rotate_tokens(client, customer.tokens.refresh_token)

    tokens = await rotate_tokens(client, customer.tokens.refresh_token)

    assert tokens["refreshToken"] == current_tokens["refreshToken"]


async def test_older_generation_revokes_the_session(client, customer):
    second_tokens = await rotate_tokens(client, customer.tokens.refresh_token)
    third_tokens = await rotate_tokens(client, second_tokens["refreshToken"])

    response = await post_refresh(client, customer.tokens.refresh_token)

    assert get_error(response) == (401, "unauthenticated")
    assert (await get_account(client, third_tokens["accessToken"])).status_code == 401


@pytest.mark.usefixtures("full_pool")
async def test_50_parallel_refreshes_get_the_same_refresh_token(client, customer):
    results = await asyncio.gather(
        *(rotate_tokens(client, customer.tokens.refresh_token) for _ in range(50))
    )

    assert len({tokens["refreshToken"] for tokens in results}) == 1


async def test_access_token_cannot_refresh(client, customer):
    response = await post_refresh(client, customer.tokens.access_token)

    assert get_error(response) == (401, "unauthenticated")


async def test_refresh_token_cannot_authenticate(client, customer):
    response = await get_account(client, customer.tokens.refresh_token)

    assert get_error(response) == (401, "unauthenticated")


async def test_token_with_the_signature_of_another_token_is_refused(client, customer):
    header, payload, _ = customer.tokens.access_token.split(".")
    signature = customer.tokens.refresh_token.split(".")[-1]

    response = await get_account(client, f"{header}.{payload}.{signature}")

    assert get_error(response) == (401, "unauthenticated")


async def test_logout_revokes_the_access_token(customer):
    await customer.post("/auth/logout")

    assert get_error(await customer.get("/me")) == (401, "unauthenticated")


@pytest.mark.parametrize("elapsed_minutes", [0, 15], ids=["valid_token", "expired_token"])
async def test_logout_revokes_the_refresh_token(client, customer, advance_clock, elapsed_minutes):
    advance_clock(minutes=elapsed_minutes)

    await customer.post("/auth/logout")

    response = await post_refresh(client, customer.tokens.refresh_token)
    assert get_error(response) == (401, "unauthenticated")


async def test_logout_keeps_the_other_sessions(factory, customer):
    other_device = await factory.sign_in(customer)

    await customer.post("/auth/logout")

    assert (await other_device.get("/me")).status_code == 200


async def test_repeated_logout_returns_204(customer):
    await customer.post("/auth/logout")

    response = await customer.post("/auth/logout")

    assert response.status_code == 204


async def test_refresh_reports_a_deleted_account(client, engine, customer):
    async with open_session(engine) as session:
        await close_account(session, await lock_active_user(session, customer.user_id))

    response = await post_refresh(client, customer.tokens.refresh_token)

    assert get_error(response) == (401, "account_deleted")
