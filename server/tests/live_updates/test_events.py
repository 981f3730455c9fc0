"""`WS /events` on uvicorn processes that share the test database."""

import asyncio
import json
from contextlib import AsyncExitStack

import pytest
from httpx import AsyncClient
from websockets import ConnectionClosed, connect

from dev.api_process import run_api_process
from kipdee.collateral.decisions import reject_collateral
from kipdee.collateral.models import Collateral
from kipdee.console.authentication import TOKEN_COOKIE
from kipdee.database import open_session
from kipdee.staff.sessions import start_staff_session
from tests.support.auth import NEW_PASSWORD
from tests.support.console import get_hidden_fields
from tests.support.factory import PASSWORD

TIMEOUT_SECONDS = 30


@pytest.fixture(scope="module")
def worker_urls(tmp_path_factory):
    log_path = tmp_path_factory.mktemp("events") / "api.log"
    with run_api_process(log_path) as first_url, run_api_process(log_path) as second_url:
        yield first_url, second_url


@pytest.fixture
async def open_socket(worker_urls):
    """Connect to the first worker and send one message."""
    url = worker_urls[0].replace("http", "ws") + "/events"
    async with AsyncExitStack() as stack:

        async def open_socket(message):
            connection = connect(url, open_timeout=TIMEOUT_SECONDS, proxy=None)
            socket = await stack.enter_async_context(connection)
            await socket.send(message)
            return socket

        yield open_socket


@pytest.fixture
async def other_worker(worker_urls, customer):
    """An HTTP client of the second worker, with the customer's access token."""
    async with AsyncClient(
        base_url=worker_urls[1], headers=customer.headers, timeout=TIMEOUT_SECONDS, trust_env=False
    ) as client:
        yield client


def create_subscribe_message(access_token):
    return json.dumps({"accessToken": access_token})


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS))


async def receive_close_code(socket):
    with pytest.raises(ConnectionClosed):
        await receive_message(socket)
    return socket.close_code


async def subscribe_customer(open_socket, customer):
    socket = await open_socket(create_subscribe_message(customer.tokens.access_token))
    assert await receive_message(socket) == {"type": "ready"}
    return socket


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
    factory, customer, open_socket, other_worker
):
    profile = await factory.create_kyc(customer, "pending")
    socket = await subscribe_customer(open_socket, customer)

    await approve_kyc_in_console(factory, other_worker, profile)

    assert await receive_message(socket) == {
        "type": "activity",
        "kind": "kyc_decided",
        "refId": profile["id"],
        "status": "approved",
    }


async def test_event_reaches_every_device_of_the_customer(
    factory, customer, open_socket, other_worker
):
    await factory.create_kyc(customer, "draft")
    devices = [customer, await factory.sign_in(customer)]
    sockets = [await subscribe_customer(open_socket, device) for device in devices]

    await other_worker.post("/kyc/submit")

    assert [(await receive_message(socket))["status"] for socket in sockets] == ["pending"] * 2


async def test_event_does_not_reach_another_user(factory, customer, open_socket):
    socket = await subscribe_customer(open_socket, customer)

    await factory.create_collateral(await factory.create_customer(), "verified")

    # Notifications arrive in commit order, so an earlier one would precede this event.
    own_item = await factory.create_collateral(customer)
    assert (await receive_message(socket))["refId"] == own_item["id"]


async def test_rolled_back_decision_sends_nothing(factory, customer, open_socket):
    item = await factory.create_collateral(customer)
    socket = await subscribe_customer(open_socket, customer)

    async def reject_and_roll_back(session, decision):
        await reject_collateral(session, decision)
        await session.rollback()

    await factory.apply_decision(reject_and_roll_back, Collateral, item["id"])

    await factory.decide_collateral(item, "verified")
    assert (await receive_message(socket))["status"] == "verified"


async def test_sign_out_closes_the_socket(customer, open_socket, other_worker):
    socket = await subscribe_customer(open_socket, customer)

    await other_worker.post("/auth/logout")

    assert await receive_close_code(socket) == 4401


async def test_sign_out_keeps_the_socket_of_another_device(
    factory, customer, open_socket, other_worker
):
    other_device = await factory.sign_in(customer)
    socket = await subscribe_customer(open_socket, other_device)

    await other_worker.post("/auth/logout")

    item = await factory.create_collateral(other_device)
    assert (await receive_message(socket))["refId"] == item["id"]


async def test_password_change_closes_the_socket_of_another_device(
    factory, customer, open_socket, other_worker
):
    socket = await subscribe_customer(open_socket, await factory.sign_in(customer))

    await other_worker.post(
        "/auth/change-password", json={"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
    )

    assert await receive_close_code(socket) == 4401


async def test_socket_closes_when_the_access_token_expires(
    factory, customer, open_socket, advance_clock
):
    # The workers keep the real clock, on which this token has at most 2 seconds left.
    advance_clock(minutes=-15, seconds=2)
    access_token = (await factory.sign_in(customer)).tokens.access_token
    socket = await open_socket(create_subscribe_message(access_token))

    await asyncio.wait_for(socket.wait_closed(), TIMEOUT_SECONDS)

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
async def test_invalid_first_message_is_refused(open_socket, message):
    socket = await open_socket(message)

    assert await receive_close_code(socket) == 4401


async def test_refresh_token_is_refused(customer, open_socket):
    socket = await open_socket(create_subscribe_message(customer.tokens.refresh_token))

    assert await receive_close_code(socket) == 4401


async def test_expired_token_is_refused(factory, open_socket, advance_clock):
    advance_clock(minutes=-16)
    customer = await factory.create_customer()

    socket = await open_socket(create_subscribe_message(customer.tokens.access_token))

    assert await receive_close_code(socket) == 4401


async def test_revoked_token_is_refused(customer, open_socket):
    await customer.post("/auth/logout")

    socket = await open_socket(create_subscribe_message(customer.tokens.access_token))

    assert await receive_close_code(socket) == 4401


async def test_second_message_closes_the_socket(customer, open_socket):
    socket = await subscribe_customer(open_socket, customer)

    await socket.send("{}")

    assert await receive_close_code(socket) == 1008
