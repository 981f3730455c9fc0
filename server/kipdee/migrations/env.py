import asyncio

from alembic import context
from sqlalchemy import Connection

import kipdee.app  # noqa: F401 - imports every model, which fills Base.metadata
from kipdee.database import create_database_engine
from kipdee.models import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    engine = create_database_engine()
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(connect_and_migrate())
