import math
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Generic, TypeVar

from fastapi import Query
from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

PAGE_SIZE = 25

ItemT = TypeVar("ItemT")
PageNumber = Annotated[int, Query(alias="page", ge=1)]


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: Sequence[ItemT]
    number: int
    page_count: int
    offset: int
    total_count: int


async def fetch_page(session: AsyncSession, statement: Select[ItemT], number: int) -> Page[ItemT]:
    """Return page `number`, or the last page if the list has fewer pages."""
    count_statement = select(func.count()).select_from(statement.order_by(None).subquery())
    total_count = (await session.execute(count_statement)).scalar_one()
    page_count = max(math.ceil(total_count / PAGE_SIZE), 1)
    number = min(number, page_count)
    offset = (number - 1) * PAGE_SIZE
    # The exact limit lets PostgreSQL stop scanning at the last match.
    limit = min(PAGE_SIZE, total_count - offset)
    items = await session.scalars(statement.offset(offset).limit(limit))
    return Page(items.all(), number, page_count, offset, total_count)
