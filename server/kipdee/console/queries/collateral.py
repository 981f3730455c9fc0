import uuid
from collections.abc import Sequence
from typing import Literal

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from kipdee.applications.models import ApplicationCollateral
from kipdee.collateral.models import Collateral
from kipdee.console.queries.search import SearchResult
from kipdee.errors import NotFoundError

CollateralFilter = Literal["unverified", "verified", "rejected", "all"]


def select_collateral_queue(status: CollateralFilter, search: SearchResult) -> Select[Collateral]:
    statement = select(Collateral).where(search.match_customers(Collateral.user_id))
    if status != "all":
        statement = statement.filter_by(status=status)
    return statement.order_by(Collateral.updated_at, Collateral.id)


async def get_collateral_item(session: AsyncSession, collateral_id: uuid.UUID) -> Collateral:
    item = await session.scalar(
        select(Collateral)
        .filter_by(id=collateral_id)
        .options(selectinload(Collateral.photos), selectinload(Collateral.applications))
    )
    if item is None:
        raise NotFoundError(f"collateral_id={collateral_id}")
    return item


async def list_application_collateral(
    session: AsyncSession, application_id: uuid.UUID
) -> Sequence[Collateral]:
    items = await session.scalars(
        select(Collateral)
        .join(ApplicationCollateral)
        .where(ApplicationCollateral.application_id == application_id)
        .order_by(Collateral.created_at)
        .options(selectinload(Collateral.applications))
    )
    return items.all()
