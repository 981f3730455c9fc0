"""What a customer does with deletion requests."""

import uuid
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.deletion.models import DeletionRequest
from kipdee.errors import ConflictError, ErrorCode


async def list_deletion_requests(
    session: AsyncSession, user_id: uuid.UUID
) -> Sequence[DeletionRequest]:
    requests = await session.scalars(select(DeletionRequest).filter_by(user_id=user_id))
    return requests.all()


async def create_deletion_request(session: AsyncSession, user_id: uuid.UUID) -> DeletionRequest:
    if await list_deletion_requests(session, user_id):
        raise ConflictError(
            ErrorCode.DELETION_ALREADY_REQUESTED, f"user_id={user_id} has an open deletion request"
        )
    request = DeletionRequest(user_id=user_id)
    session.add(request)
    await session.flush()
    return request
