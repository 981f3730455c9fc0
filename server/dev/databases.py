"""Creates and drops databases on the PostgreSQL server that `DATABASE_URL` names."""

import asyncio
import secrets
import tempfile
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager

from sqlalchemy import NullPool, make_url, text
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine

from dev.environment import override_setting
from kipdee.database import get_database_url
from kipdee.migrations import migrate_database
from kipdee.settings import get_settings


@asynccontextmanager
async def connect_to_server() -> AsyncIterator[AsyncConnection]:
    """Connect to the `postgres` database, or exit with one line that names the cause."""
    engine = create_async_engine(
        get_database_url().set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
    )
    url = make_url(get_settings().database_url)
    try:
        async with engine.connect() as connection:
            yield connection
    except OSError:
        raise SystemExit(
            f"PostgreSQL is not running at {url}. Start it or set DATABASE_URL."
        ) from None
    except DBAPIError as error:
        raise SystemExit(f"PostgreSQL refused DATABASE_URL={url}: {error.orig}") from None


async def check_server() -> None:
    async with connect_to_server() as connection:
        await connection.execute(text("SELECT 1"))


async def create_database_if_missing() -> None:
    name = get_database_url().database
    async with connect_to_server() as connection:
        statement = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not await connection.scalar(statement, {"name": name}):
            await connection.execute(
                text(f"""CREATE DATABASE "{name}" ENCODING 'UTF8' TEMPLATE template0""")
            )


async def drop_database(name: str) -> None:
    async with connect_to_server() as connection:
        await connection.execute(text(f'DROP DATABASE "{name}" WITH (FORCE)'))


@contextmanager
def use_temporary_storage() -> Iterator[None]:
    """Point the settings at a new, migrated database and media directory, and remove both after.

    The secrets are new too, so the production entry points accept these settings.
    """
    name = f"kipdee_test_{secrets.token_hex(4)}"
    url = make_url(get_settings().database_url).set(database=name)
    with tempfile.TemporaryDirectory(prefix="kipdee-media-") as media_directory:
        override_setting("DATABASE_URL", url.render_as_string(hide_password=False))
        override_setting("MEDIA_DIRECTORY", media_directory)
        override_setting("SECRET_KEY", secrets.token_hex(32))
        override_setting("ENCRYPTION_KEY", secrets.token_hex(32))
        asyncio.run(create_database_if_missing())
        try:
            migrate_database()
            yield
        finally:
            asyncio.run(drop_database(name))
