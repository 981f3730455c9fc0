from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated, TypeVar

from fastapi import Depends, Request
from sqlalchemy import URL, Select, event, exc, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.pool import ConnectionPoolEntry

from kipdee.errors import DomainError, ServiceUnavailableError
from kipdee.settings import get_settings

POOL_SIZE = 20
CONNECTION_TIMEOUT_SECONDS = 5
OUTAGE_SQLSTATE_PREFIXES = (
    "08",  # Connection exception.
    "25006",  # Read-only transaction: the server is a standby during a failover.
    "53",  # Insufficient resources.
    "55000",  # The database does not accept connections.
    "57",  # Operator intervention.
)

ModelT = TypeVar("ModelT")


def get_database_url() -> URL:
    """Return `DATABASE_URL` for asyncpg, whose name for libpq's `sslmode` is `ssl`."""
    url = make_url(get_settings().database_url)
    query = {"ssl" if name == "sslmode" else name: value for name, value in url.query.items()}
    return url.set(drivername="postgresql+asyncpg", query=query)


def create_database_engine(
    query_timeout_seconds: float | None = None, isolation_level: str = "READ COMMITTED"
) -> AsyncEngine:
    engine = create_async_engine(
        get_database_url(),
        isolation_level=isolation_level,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=CONNECTION_TIMEOUT_SECONDS,
        connect_args={
            "timeout": CONNECTION_TIMEOUT_SECONDS,
            "command_timeout": query_timeout_seconds,
        },
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", discard_closed_connection, named=True)
    return engine


def discard_closed_connection(connection_record: ConnectionPoolEntry, **arguments: object) -> None:
    """Make the pool replace a connection that the server closed, without a ping's round trip."""
    driver_connection = connection_record.driver_connection
    if driver_connection is None or driver_connection.is_closed():
        raise exc.DisconnectionError


def is_storage_outage(error: Exception) -> bool:
    """`OSError` covers a refused connection, a query timeout and a full disk."""
    if isinstance(error, exc.DBAPIError):
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        return error.connection_invalidated or sqlstate.startswith(OUTAGE_SQLSTATE_PREFIXES)
    return isinstance(error, OSError | exc.TimeoutError)


@asynccontextmanager
async def open_session(engine: AsyncEngine) -> AsyncIterator[AsyncSession]:
    """Yield a session that commits on exit and rolls back on an exception."""
    async with AsyncSession(engine, expire_on_commit=False) as session:
        try:
            yield session
            await session.commit()
        except DomainError as error:
            if error.commits_transaction:
                await session.commit()
            raise
        except Exception as error:
            if is_storage_outage(error):
                raise ServiceUnavailableError("the database or the disk is unavailable") from error
            raise


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    # AUTOCOMMIT saves a GET request the round trips for BEGIN and COMMIT.
    state = request.app.state
    engine = state.autocommit_engine if request.method == "GET" else state.engine
    async with open_session(engine) as session:
        yield session


# scope="function" commits before the response is sent, so a failed commit never returns 2xx.
Session = Annotated[AsyncSession, Depends(get_session, scope="function")]


def add_row_lock(statement: Select[ModelT]) -> Select[ModelT]:
    """Lock the selected rows (FOR NO KEY UPDATE) and refresh copies that the session holds."""
    return statement.with_for_update(key_share=True).execution_options(populate_existing=True)
