"""`WS /events` on uvicorn processes that share the test database."""

import pytest
from httpx import AsyncClient
from websockets import ConnectionClosed

from dev.api_process import run_api_process
from kipdee.collateral.decisions import reject_collateral
from kipdee.collateral.models import Collateral
from kipdee.console.authentication import TOKEN_COOKIE
from kipdee.database import open_session
from kipdee.staff.sessions import start_staff_session
from tests.support.auth import NEW_PASSWORD
from tests.support.console import get_hidden_fields
from tests.support.factory import PASSWORD
from tests.support.live_updates import (
    TIMEOUT_SECONDS,
    create_subscribe_message,
    open_socket,
    receive_message,
    subscribe_customer,
    wait_for_close,
)


@pytest.fixture(scope="module")
def other_api_url(tmp_path_factory):
    with run_api_process(tmp_path_factory.mktemp("events") / "api.log") as base_url:
        yield base_url


@pytest.fixture
async def other_worker(other_api_url, customer):
    """An HTTP client of the second worker, with the customer's access token."""
    async with AsyncClient(
        base_url=other_api_url, headers=customer.headers, timeout=TIMEOUT_SECONDS, trust_env=False
    ) as client:
        yield client


async def receive_close_code(socket):
    with pytest.raises(ConnectionClosed):
        await receive_message(socket)
    return socket.close_code


async def approve_kyc_in_console(factory, worker, profile):
    officer = await factory.create_staff()
    async with open_session(factory.engine) as session:
        token = start_staff_session(session, officer.id, is_totp_verified=True)
    worker.cookies[TOKEN_COOKIE] = token
    page = await worker.get(f"/console/kyc/{profile['id']}")
    # Copying the cookies drops their Secure flag, which would keep them off plain HTTP.
    worker.cookies = dict(worker.cookies)
    form = get_hidden_fields(page) | {"action": "approve"}
    assert (await worker.post(page.url, data=form)).is_redirect


async def test_decision_on_one_worker_reaches_a_socket_on_another(
    factory, customer, api_url, other_worker
):
    profile = await factory.create_kyc(customer, "pending")

    async with subscribe_customer(api_url, customer) as socket:
        await approve_kyc_in_console(factory, other_worker, profile)

        assert await receive_message(socket) == {
            "type": "activity",
            "kind": "kyc_decided",
            "refId": profile["id"],
            "status": "approved",
        }


async def test_event_reaches_every_device_of_the_customer(factory, customer, api_url, other_worker):
    await factory.create_kyc(customer, "draft")
    other_device = await factory.sign_in(customer)

    async with (
        subscribe_customer(api_url, customer) as socket,
        subscribe_customer(api_url, other_device) as other_socket,
    ):
        await other_worker.post("/kyc/submit")
        messages = [await receive_message(socket), await receive_message(other_socket)]

    assert [message["status"] for message in messages] == ["pending"] * 2


async def test_event_does_not_reach_another_user(factory, customer, api_url):
    async with subscribe_customer(api_url, customer) as socket:
        await factory.create_collateral(await factory.create_customer(), "verified")

        # Notifications arrive in commit order, so an earlier one would precede this event.
        own_item = await factory.create_collateral(customer)
        assert (await receive_message(socket))["refId"] == own_item["id"]


async def test_rolled_back_decision_sends_nothing(factory, customer, api_url):
    item = await factory.create_collateral(customer)

    async with subscribe_customer(api_url, customer) as socket:

        async def reject_and_roll_back(session, decision):
            await reject_collateral(session, decision)
            await session.rollback()

        await factory.apply_decision(reject_and_roll_back, Collateral, item["id"])

        await factory.decide_collateral(item, "verified")
        assert (await receive_message(socket))["status"] == "verified"


async def test_sign_out_closes_the_socket(customer, api_url, other_worker):
    async with subscribe_customer(api_url, customer) as socket:
        await other_worker.post("/auth/logout")

        assert await receive_close_code(socket) == 4401


async def test_sign_out_keeps_the_socket_of_another_device(
    factory, customer, api_url, other_worker
):
    other_device = await factory.sign_in(customer)

    async with subscribe_customer(api_url, other_device) as socket:
        await other_worker.post("/auth/logout")

        item = await factory.create_collateral(other_device)
        assert (await receive_message(socket))["refId"] == item["id"]


async def test_password_change_closes_the_socket_of_another_device(
    factory, customer, api_url, other_worker
):
    async with subscribe_customer(api_url, await factory.sign_in(customer)) as socket:
        await other_worker.post(
            "/auth/change-password", json={"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
        )

        assert await receive_close_code(socket) == 4401


async def test_socket_closes_when_the_access_token_expires(
    factory, customer, api_url, advance_clock
):
    # The workers keep the real clock, on which this token has at most 2 seconds left.
    advance_clock(minutes=-15, seconds=2)
    access_token = (await factory.sign_in(customer)).tokens.access_token

    async with open_socket(api_url, create_subscribe_message(access_token)) as socket:
        await wait_for_close(socket)

        assert socket.close_code == 4401


@pytest.mark.parametrize(
    "message",
    [
        pytest.param(create_subscribe_message("not-a-token"), id="malformed_token"),
        pytest.param(create_subscribe_message("\ud800"), id="lone_surrogate"),
        pytest.param("{}", id="no_token"),
        pytest.param("hello", id="not_json"),
        pytest.param(b"hello", id="binary"),
    ],
)
async def test_invalid_first_message_is_refused(api_url, message):
    async with open_socket(api_url, message) as socket:
        assert await receive_close_code(socket) == 4401


async def test_refresh_token_is_refused(customer, api_url):
    async with open_socket(
        api_url, create_subscribe_message(customer.tokens.refresh_token)
    ) as socket:
        assert await receive_close_code(socket) == 4401


async def test_expired_token_is_refused(factory, api_url, advance_clock):
    advance_clock(minutes=-16)
    customer = await factory.create_customer()

    async with open_socket(
        api_url, create_subscribe_message(customer.tokens.access_token)
    ) as socket:
        assert await receive_close_code(socket) == 4401


async def test_revoked_token_is_refused(customer, api_url):
    await customer.post("/auth/logout")

    async with open_socket(
        api_url, create_subscribe_message(customer.tokens.access_token)
    ) as socket:
        assert await receive_close_code(socket) == 4401


async def test_second_message_closes_the_socket(customer, api_url):
    async with subscribe_customer(api_url, customer) as socket:
        await socket.send("{}")

        assert await receive_close_code(socket) == 1008
