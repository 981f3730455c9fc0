import asyncio

from alembic import context
from sqlalchemy import Connection

import kipdee.app  # noqa: F401 - imports every model, which fills Base.metadata
from kipdee.models import Base
from kipdee.temporary_engine import open_temporary_engine


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    async with open_temporary_engine() as engine, engine.connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(connect_and_migrate())
