import uuid
from typing import Literal

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.console.queries.search import SearchResult
from kipdee.deletion.models import DeletionRequest
from kipdee.errors import NotFoundError

DeletionFilter = Literal["open", "done", "all"]


def select_deletion_queue(status: DeletionFilter, search: SearchResult) -> Select[DeletionRequest]:
    statement = select(DeletionRequest).where(search.match_customers(DeletionRequest.user_id))
    if status != "all":
        statement = statement.filter_by(status=status)
    return statement.order_by(DeletionRequest.created_at, DeletionRequest.id)


async def get_deletion_request(session: AsyncSession, request_id: uuid.UUID) -> DeletionRequest:
    deletion_request = await session.get(DeletionRequest, request_id)
    if deletion_request is None:
        raise NotFoundError(f"deletion request_id={request_id}")
    return deletion_request
