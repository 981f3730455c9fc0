import pytest

from kipdee.auth.users import lock_active_user
from kipdee.database import open_session
from kipdee.deletion.completion import close_account
from kipdee.outbox.templates import PASSWORD_RESET_CODE
from tests.support.auth import (
    NEW_PASSWORD,
    WRONG_PASSWORD,
    post_forgot,
    post_login,
    post_wrong_passwords,
)
from tests.support.factory import PASSWORD
from tests.support.locks import commit_when_blocking
from tests.support.outbox import deliver_messages
from tests.support.responses import get_error, get_field_errors


async def post_password_change(customer, **overrides):
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD} | overrides
    return await customer.post("/auth/change-password", json=body)


async def test_get_returns_the_account_without_the_password_hash(customer):
    account = (await customer.get("/me")).json()

    assert account.keys() == {"id", "email", "phone", "language", "createdAt"}


async def test_patch_stores_the_language(customer):
    await customer.patch("/me", json={"language": "lo"})

    assert (await customer.get("/me")).json()["language"] == "lo"


async def test_reset_code_is_sent_in_the_stored_language(client, engine, customer):
    await customer.patch("/me", json={"language": "lo"})

    await post_forgot(client, customer.identifier)

    [message] = await deliver_messages(engine)
    assert message.body.startswith(PASSWORD_RESET_CODE["lo"].body.split("{code}")[0])


async def test_write_is_refused_when_a_concurrent_deletion_closes_the_account(engine, customer):
    async with open_session(engine) as session:
        await close_account(session, await lock_active_user(session, customer.user_id))

        response = await commit_when_blocking(
            session, customer.patch("/me", json={"language": "lo"})
        )

    assert get_error(response) == (401, "account_deleted")


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
async def test_password_change_replaces_the_password(client, customer, password, expected_status):
    await post_password_change(customer)

    assert (await post_login(client, customer.identifier, password)).status_code == expected_status


async def test_password_change_keeps_the_current_session(customer):
    (await post_password_change(customer)).raise_for_status()

    assert (await customer.get("/me")).status_code == 200


async def test_password_change_revokes_the_other_sessions(factory, customer):
    other_device = await factory.sign_in(customer)

    await post_password_change(customer)

    assert (await other_device.get("/me")).status_code == 401


async def test_password_change_keeps_the_sessions_of_another_user(factory, customer):
    other_customer = await factory.create_customer()

    (await post_password_change(customer)).raise_for_status()

    assert (await other_customer.get("/me")).status_code == 200


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("currentPassword", WRONG_PASSWORD, "wrong_password"),
        ("newPassword", "no-digits-here", "weak_password"),
        ("newPassword", "a1" * 65, "too_long"),
    ],
)
async def test_password_change_refuses_an_invalid_field(customer, field_name, value, expected_code):
    response = await post_password_change(customer, **{field_name: value})

    assert get_field_errors(response) == {field_name: expected_code}


async def test_password_change_shares_the_wrong_password_limit_with_login(client, customer):
    await post_wrong_passwords(client, customer.identifier, 9)
    await post_password_change(customer, currentPassword=WRONG_PASSWORD)

    response = await post_password_change(customer)

    assert get_error(response) == (429, "rate_limited")
