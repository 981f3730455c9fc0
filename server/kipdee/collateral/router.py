import uuid
from collections.abc import Sequence

from fastapi import APIRouter

from kipdee.auth.dependencies import CurrentUser, LockedUser
from kipdee.collateral import queries, service
from kipdee.collateral.models import Collateral
from kipdee.collateral.schemas import CollateralCreate, CollateralRead, CollateralUpdate
from kipdee.database import Session

router = APIRouter(prefix="/collateral", tags=["collateral"])


@router.get("", response_model=list[CollateralRead])
async def list_collateral(session: Session, user: CurrentUser) -> Sequence[Collateral]:
    """List the customer's collateral, newest first."""
    return await queries.list_collateral(session, user.id)


@router.post("", status_code=201, response_model=CollateralRead)
async def create_collateral(
    session: Session, user: LockedUser, body: CollateralCreate
) -> Collateral:
    """Create an item. Repeating the call with the same `id` updates that item."""
    return await service.create_collateral(session, user.id, body)


@router.get("/{id}", response_model=CollateralRead)
async def get_collateral(session: Session, user: CurrentUser, id: uuid.UUID) -> Collateral:
    """Return one item."""
    return await queries.get_collateral(session, user.id, id)


@router.patch("/{id}", response_model=CollateralRead)
async def update_collateral(
    session: Session, user: LockedUser, id: uuid.UUID, body: CollateralUpdate
) -> Collateral:
    """Update an item that no submitted application uses, and set it back to unverified."""
    return await service.update_collateral(session, user.id, id, body)


@router.delete("/{id}", status_code=204)
async def delete_collateral(session: Session, user: LockedUser, id: uuid.UUID) -> None:
    """Delete an item that no submitted application uses, and unlink it from drafts."""
    await service.delete_collateral(session, user.id, id)
