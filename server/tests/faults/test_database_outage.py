import asyncio
from contextlib import asynccontextmanager

import httpx
import pytest
from sqlalchemy import func, select, text

from dev.databases import connect_to_server
from kipdee.auth.users import lock_active_user
from kipdee.database import open_session
from kipdee.errors import ServiceUnavailableError
from kipdee.temporary_engine import open_temporary_engine
from tests.support.auth import REGISTRATION
from tests.support.live_updates import receive_message, subscribe_customer, wait_for_close
from tests.support.polling import wait_until
from tests.support.responses import get_error

TIMEOUT_SECONDS = 60
CLOSE_CODE_TRY_AGAIN_LATER = 1013
TERMINATE_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
    " WHERE datname = :name AND usename = current_user"
)
TERMINATE_BLOCKED_CONNECTION = text(
    "SELECT pg_terminate_backend(pid, 10000) FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))"
)


@pytest.fixture
async def client(api_url, customer):
    """The customer's client of a healthy API process."""
    async with httpx.AsyncClient(
        base_url=api_url, headers=customer.headers, timeout=TIMEOUT_SECONDS, trust_env=False
    ) as client:
        (await client.get("/health")).raise_for_status()
        yield client


@asynccontextmanager
async def simulate_database_outage(engine):
    """Terminate and refuse the connections to the test database only."""
    name = engine.url.database
    await engine.dispose()
    async with connect_to_server() as connection:
        await connection.execute(text(f'ALTER DATABASE "{name}" ALLOW_CONNECTIONS false'))
        try:
            await connection.execute(TERMINATE_CONNECTIONS, {"name": name})
            yield
        finally:
            await connection.execute(text(f'ALTER DATABASE "{name}" ALLOW_CONNECTIONS true'))


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/health", None),
        ("GET", "/applications", None),
        ("PATCH", "/me", {"language": "lo"}),
        ("POST", "/auth/register", REGISTRATION),
    ],
)
async def test_request_returns_503_during_an_outage(engine, client, method, path, body):
    async with simulate_database_outage(engine):
        response = await client.request(method, path, json=body)

    assert get_error(response) == (503, "service_unavailable")


async def test_request_returns_503_when_its_connection_is_terminated(engine, client, customer):
    async with open_session(engine) as session:
        await lock_active_user(session, customer.user_id)
        request = asyncio.create_task(client.patch("/me", json={"language": "lo"}))

        await wait_until(lambda: session.scalar(TERMINATE_BLOCKED_CONNECTION))

    assert get_error(await request) == (503, "service_unavailable")


async def test_first_requests_after_an_outage_succeed(engine, client):
    async def send_parallel_requests():
        return await asyncio.gather(*(client.get("/applications") for _ in range(10)))

    await send_parallel_requests()
    async with simulate_database_outage(engine):
        pass

    assert {response.status_code for response in await send_parallel_requests()} == {200}


async def test_outage_tells_a_websocket_to_reconnect(engine, client, api_url, customer):
    async with subscribe_customer(api_url, customer) as socket, simulate_database_outage(engine):
        await wait_for_close(socket)

    assert socket.close_code == CLOSE_CODE_TRY_AGAIN_LATER


async def test_live_updates_resume_after_an_outage(engine, client, api_url, customer, factory):
    async with subscribe_customer(api_url, customer) as socket, simulate_database_outage(engine):
        await wait_for_close(socket)

    async with subscribe_customer(api_url, customer) as socket:
        item = await factory.create_collateral(customer)

        assert (await receive_message(socket))["refId"] == item["id"]


async def test_query_that_exceeds_the_timeout_counts_as_an_outage():
    with pytest.raises(ServiceUnavailableError):
        async with (
            open_temporary_engine(query_timeout_seconds=0.5) as engine,
            open_session(engine) as session,
        ):
            await session.execute(select(func.pg_sleep(TIMEOUT_SECONDS)))
