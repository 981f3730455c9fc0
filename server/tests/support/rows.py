from sqlalchemy import func, select

from kipdee.database import open_session


async def count_rows(engine, model):
    async with open_session(engine) as session:
        return await session.scalar(select(func.count()).select_from(model))
