from collections.abc import Sequence

from fastapi import APIRouter

from kipdee.auth.dependencies import CurrentUser, LockedUser
from kipdee.database import Session
from kipdee.deletion import service
from kipdee.deletion.models import DeletionRequest
from kipdee.deletion.schemas import DeletionRequestRead

router = APIRouter(prefix="/deletion-requests", tags=["deletion"])


@router.get("", response_model=list[DeletionRequestRead])
async def list_deletion_requests(session: Session, user: CurrentUser) -> Sequence[DeletionRequest]:
    """List the customer's open request, if there is one."""
    return await service.list_deletion_requests(session, user.id)


@router.post("", status_code=201, response_model=DeletionRequestRead)
async def create_deletion_request(session: Session, user: LockedUser) -> DeletionRequest:
    """Ask for the customer's data to be deleted. A second open request returns 409."""
    return await service.create_deletion_request(session, user.id)
