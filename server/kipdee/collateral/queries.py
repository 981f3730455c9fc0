import uuid
from collections.abc import Sequence

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from kipdee.collateral.models import Collateral
from kipdee.database import add_row_lock
from kipdee.errors import NotFoundError


def select_collateral(user_id: uuid.UUID) -> Select[Collateral]:
    return (
        select(Collateral)
        .filter_by(user_id=user_id)
        .options(selectinload(Collateral.photos), selectinload(Collateral.applications))
    )


async def list_collateral(session: AsyncSession, user_id: uuid.UUID) -> Sequence[Collateral]:
    items = await session.scalars(select_collateral(user_id).order_by(Collateral.created_at.desc()))
    return items.all()


async def get_collateral(
    session: AsyncSession, user_id: uuid.UUID, collateral_id: uuid.UUID, *, lock: bool = False
) -> Collateral:
    statement = select_collateral(user_id).filter_by(id=collateral_id)
    collateral = await session.scalar(add_row_lock(statement) if lock else statement)
    if collateral is None:
        raise NotFoundError(f"collateral_id={collateral_id}")
    return collateral
