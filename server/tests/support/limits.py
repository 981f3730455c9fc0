"""Sets row counts and hit counts directly, without one request for each."""

import uuid

from sqlalchemy import insert, select, update

from kipdee.database import open_session
from kipdee.rate_limits.models import RateLimitCounter


async def copy_row(engine, model, record_id, copy_count):
    async with open_session(engine) as session:
        result = await session.execute(select(model.__table__).filter_by(id=record_id))
        row = result.mappings().one()
        copies = [{**row, "id": uuid.uuid4()} for _ in range(copy_count)]
        await session.execute(insert(model.__table__), copies)


async def set_hit_count(engine, hit_count):
    """Set every rate limit counter that exists to `hit_count`."""
    async with open_session(engine) as session:
        await session.execute(update(RateLimitCounter).values(hit_count=hit_count))
