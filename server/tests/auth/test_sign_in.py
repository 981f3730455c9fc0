import asyncio

import pytest

from kipdee.auth.users import lock_active_user
from kipdee.database import open_session
from kipdee.passwords import hash_password
from tests.support.auth import NEW_PASSWORD, WRONG_PASSWORD, post_login, post_wrong_passwords
from tests.support.locks import commit_when_blocking
from tests.support.responses import count_status_codes, get_error

UNKNOWN_IDENTIFIER = "nobody@example.com"


@pytest.mark.parametrize(
    ("stored_identifier", "typed_identifier"),
    [("+8562055551234", "໐໒໐ ໕໕໕໕-໑໒໓໔"), ("noy@example.com", " Noy@Example.COM ")],
)
async def test_login_normalizes_the_identifier(
    client, factory, stored_identifier, typed_identifier
):
    customer = await factory.create_customer(stored_identifier)

    response = await post_login(client, typed_identifier)

    assert response.json()["userId"] == str(customer.user_id)


async def test_login_refuses_a_wrong_password(client, customer):
    response = await post_login(client, customer.identifier, WRONG_PASSWORD)

    assert get_error(response) == (401, "invalid_credentials")


async def test_login_response_is_the_same_for_known_and_unknown_identifiers(client, customer):
    known = await post_login(client, customer.identifier, WRONG_PASSWORD)

    unknown = await post_login(client, UNKNOWN_IDENTIFIER, WRONG_PASSWORD)

    assert (unknown.status_code, unknown.json()) == (known.status_code, known.json())


async def test_login_is_refused_for_15_minutes_after_10_wrong_passwords(
    client, customer, freeze_clock
):
    await post_wrong_passwords(client, customer.identifier, 10)

    response = await post_login(client, customer.identifier)

    assert (response.status_code, response.json()["retryAfterSeconds"]) == (429, 15 * 60)


async def test_login_succeeds_when_the_limit_has_expired(client, customer, advance_clock):
    await post_wrong_passwords(client, customer.identifier, 10)
    advance_clock(minutes=15)

    response = await post_login(client, customer.identifier)

    assert response.status_code == 200


async def test_correct_password_does_not_count_towards_the_limit(client, customer):
    await post_wrong_passwords(client, customer.identifier, 9)
    await post_login(client, customer.identifier)

    response = await post_login(client, customer.identifier)

    assert response.status_code == 200


async def test_limit_applies_to_an_unknown_identifier(client):
    await post_wrong_passwords(client, UNKNOWN_IDENTIFIER, 10)

    response = await post_login(client, UNKNOWN_IDENTIFIER)

    assert get_error(response) == (429, "rate_limited")


@pytest.mark.usefixtures("full_pool")
async def test_50_parallel_wrong_passwords_get_10_attempts(client, customer):
    responses = await asyncio.gather(
        *(post_login(client, customer.identifier, WRONG_PASSWORD) for _ in range(50))
    )

    assert count_status_codes(responses) == {401: 10, 429: 40}


async def test_login_refuses_a_password_that_a_concurrent_reset_replaces(client, engine, customer):
    async with open_session(engine) as session:
        user = await lock_active_user(session, customer.user_id)
        user.hashed_password = await hash_password(NEW_PASSWORD)

        response = await commit_when_blocking(session, post_login(client, customer.identifier))

    assert get_error(response) == (401, "invalid_credentials")
