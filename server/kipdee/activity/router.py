from collections.abc import Sequence
from typing import Annotated

from fastapi import APIRouter, Query

from kipdee.activity import service
from kipdee.activity.models import ActivityEvent
from kipdee.activity.schemas import ActivityEventRead
from kipdee.auth.dependencies import CurrentUser
from kipdee.database import Session

router = APIRouter(prefix="/activity", tags=["activity"])


@router.get("", response_model=list[ActivityEventRead])
async def list_activity(
    session: Session, user: CurrentUser, limit: Annotated[int, Query(ge=1, le=100)] = 10
) -> Sequence[ActivityEvent]:
    """List the customer's latest events, newest first."""
    return await service.list_activity(session, user.id, limit)
