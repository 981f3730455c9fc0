from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import AsyncEngine

from kipdee.database import create_database_engine


@asynccontextmanager
async def open_temporary_engine(
    query_timeout_seconds: float | None = None,
) -> AsyncIterator[AsyncEngine]:
    """Yield an engine for one `asyncio.run`: an asyncpg connection belongs to one event loop."""
    engine = create_database_engine(query_timeout_seconds)
    try:
        yield engine
    finally:
        await engine.dispose()
