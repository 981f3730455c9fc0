import asyncio
from contextlib import AsyncExitStack
from datetime import timedelta

import pytest
from httpx import ASGITransport, AsyncClient
from hypothesis import settings
from sqlalchemy import text

from dev.api_process import run_api_process
from dev.databases import connect_to_server, use_temporary_storage
from dev.environment import load_environment
from kipdee.app import create_app
from kipdee.clock import get_current_time
from kipdee.database import get_database_url
from kipdee.models import Base
from kipdee.staff.models import StaffRole
from tests.support.console import create_signed_in_client
from tests.support.factory import Factory

settings.register_profile("seeded", derandomize=True, max_examples=50, deadline=None, database=None)
settings.load_profile("seeded")

# One round trip. DELETE is faster than TRUNCATE, but a trigger refuses it on audit entries.
EMPTY_TABLES = text(f"""
    DO $$ BEGIN
        IF EXISTS (SELECT FROM audit_entries) THEN TRUNCATE audit_entries; END IF;
        {" ".join(f"{table.delete()};" for table in reversed(Base.metadata.sorted_tables))}
    END $$
""")


async def disable_synchronous_commit():
    """Skip the WAL flush of each commit, which matters only if PostgreSQL itself crashes."""
    name = get_database_url().database
    async with connect_to_server() as connection:
        await connection.execute(text(f'ALTER DATABASE "{name}" SET synchronous_commit = off'))


@pytest.fixture(scope="session", autouse=True)
def temporary_storage():
    load_environment()
    with use_temporary_storage():
        asyncio.run(disable_synchronous_commit())
        yield


@pytest.fixture(scope="session")
async def app(temporary_storage):
    app = create_app()
    yield app
    await app.state.engine.dispose()


@pytest.fixture(scope="session")
def api_url(temporary_storage, tmp_path_factory):
    """The base URL of the production entry point, in a process of its own."""
    with run_api_process(tmp_path_factory.mktemp("api") / "api.log") as base_url:
        yield base_url


@pytest.fixture
async def engine(app):
    """The app's engine, on empty tables."""
    async with app.state.engine.begin() as connection:
        await connection.execute(EMPTY_TABLES)
    return app.state.engine


@pytest.fixture
async def full_pool(engine):
    """Fill the pool with new connections, so that parallel requests overlap.

    Otherwise the request on the one open connection commits before the others have connected.
    """
    await engine.dispose()
    async with AsyncExitStack() as stack:
        for _ in range(engine.pool.size()):
            await stack.enter_async_context(engine.connect())
    yield
    await engine.dispose()


@pytest.fixture
def client(app, engine):
    """A client with no credentials."""
    return AsyncClient(transport=ASGITransport(app), base_url="https://testserver")


@pytest.fixture
def factory(app, engine):
    return Factory(app)


@pytest.fixture
async def customer(factory):
    """A signed-in customer without a KYC profile."""
    return await factory.create_customer()


@pytest.fixture
async def approved_customer(factory):
    """A signed-in customer whose KYC is approved."""
    return await factory.create_approved_customer()


@pytest.fixture
async def officer(app, factory):
    """A console client that is signed in as an officer."""
    return await create_signed_in_client(app, await factory.create_staff(StaffRole.OFFICER))


@pytest.fixture
async def admin(app, factory):
    """A console client that is signed in as an administrator."""
    return await create_signed_in_client(app, await factory.create_staff(StaffRole.ADMIN))


@pytest.fixture
def advance_clock(time_machine):
    """Move the clock forward by the keyword arguments of `timedelta`."""
    return lambda **duration: time_machine.move_to(get_current_time() + timedelta(**duration))


@pytest.fixture
def freeze_clock(time_machine):
    """Stop the clock on a whole second, so that only `advance_clock` moves it."""
    time_machine.move_to(get_current_time().replace(microsecond=0), tick=False)
