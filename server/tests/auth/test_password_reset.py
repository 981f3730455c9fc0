import pytest

from kipdee.auth.users import lock_active_user
from kipdee.database import open_session
from kipdee.deletion.completion import close_account
from tests.support.auth import (
    NEW_PASSWORD,
    get_account,
    post_forgot,
    post_login,
    post_wrong_passwords,
    replace_code,
    start_password_reset,
)
from tests.support.factory import PASSWORD
from tests.support.locks import start_blocked_task
from tests.support.outbox import deliver_messages
from tests.support.responses import get_error, get_field_errors


@pytest.fixture
async def reset_answer(client, engine, customer):
    return await start_password_reset(client, engine, customer.identifier)


async def test_forgot_response_is_the_same_for_known_and_unknown_identifiers(
    client, customer, freeze_clock
):
    known = (await post_forgot(client, customer.identifier)).json()

    unknown = (await post_forgot(client, "nobody@example.com")).json()

    assert unknown | {"challengeId": None} == known | {"challengeId": None}


async def test_forgot_sends_nothing_to_an_unknown_identifier(client, engine):
    await post_forgot(client, "nobody@example.com")

    assert await deliver_messages(engine) == []


@pytest.mark.usefixtures("customer")
@pytest.mark.parametrize("identifier", ["+8562055551234", "noy@example.com"])
async def test_reset_signs_in_the_owner_of_the_identifier(client, engine, factory, identifier):
    owner = await factory.create_customer(identifier)
    answer = await start_password_reset(client, engine, identifier)

    tokens = (await client.post("/auth/reset", json=answer)).json()

    assert (await get_account(client, tokens["accessToken"])).json()["id"] == str(owner.user_id)


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
async def test_reset_replaces_the_password(
    client, customer, reset_answer, password, expected_status
):
    await client.post("/auth/reset", json=reset_answer)

    assert (await post_login(client, customer.identifier, password)).status_code == expected_status


async def test_reset_revokes_the_earlier_sessions(client, customer, reset_answer):
    await client.post("/auth/reset", json=reset_answer)

    assert (await customer.get("/me")).status_code == 401


async def test_reset_keeps_the_sessions_of_another_user(client, factory, reset_answer):
    other_customer = await factory.create_customer()

    await client.post("/auth/reset", json=reset_answer)

    assert (await other_customer.get("/me")).status_code == 200


async def test_reset_clears_the_wrong_password_count(client, customer, reset_answer):
    await post_wrong_passwords(client, customer.identifier, 10)

    await client.post("/auth/reset", json=reset_answer)

    assert (await post_login(client, customer.identifier, NEW_PASSWORD)).status_code == 200


async def test_reset_with_a_wrong_code_keeps_the_password(client, customer, reset_answer):
    await client.post("/auth/reset", json=replace_code(reset_answer))

    assert (await post_login(client, customer.identifier)).status_code == 200


async def test_reset_code_is_single_use(client, reset_answer):
    await client.post("/auth/reset", json=reset_answer)

    response = await client.post("/auth/reset", json=reset_answer)

    assert get_error(response) == (409, "challenge_completed")


async def test_reset_refuses_a_weak_password(client, reset_answer):
    response = await client.post("/auth/reset", json=reset_answer | {"newPassword": "short-1"})

    assert get_field_errors(response) == {"newPassword": "weak_password"}


async def test_reset_refuses_an_account_that_a_concurrent_deletion_closes(
    client, engine, customer, reset_answer
):
    async with open_session(engine) as session:
        user = await lock_active_user(session, customer.user_id)
        reset = await start_blocked_task(session, client.post("/auth/reset", json=reset_answer))

        await close_account(session, user)

    assert get_error(await reset) == (404, "not_found")
