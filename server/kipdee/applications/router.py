import uuid

from fastapi import APIRouter

from kipdee.applications import queries, service
from kipdee.applications.models import LoanApplication
from kipdee.applications.schemas import (
    ApplicationCreate,
    ApplicationRead,
    ApplicationSubmit,
    ApplicationSummaryRead,
    ApplicationUpdate,
)
from kipdee.auth.dependencies import CurrentUser, LockedUser
from kipdee.database import Session

router = APIRouter(prefix="/applications", tags=["applications"])


@router.get("", response_model=list[ApplicationSummaryRead])
async def list_applications(session: Session, user: CurrentUser) -> list[dict[str, object]]:
    """List the customer's applications, newest first."""
    return await queries.list_application_summaries(session, user.id)


@router.post("", status_code=201, response_model=ApplicationRead)
async def create_application(
    session: Session, user: LockedUser, body: ApplicationCreate
) -> LoanApplication:
    """Create a draft. Repeating the call with the same `id` updates that draft."""
    return await service.create_application(session, user.id, body)


@router.get("/{id}", response_model=ApplicationRead)
async def get_application(session: Session, user: CurrentUser, id: uuid.UUID) -> LoanApplication:
    """Return an application with its timeline."""
    return await queries.get_application(session, user.id, id)


@router.patch("/{id}", response_model=ApplicationRead)
async def update_application(
    session: Session, user: LockedUser, id: uuid.UUID, body: ApplicationUpdate
) -> LoanApplication:
    """Update a draft."""
    return await service.update_application(session, user.id, id, body)


@router.delete("/{id}", status_code=204)
async def delete_application(session: Session, user: LockedUser, id: uuid.UUID) -> None:
    """Delete a draft."""
    await service.delete_application(session, user.id, id)


@router.post("/{id}/submit", response_model=ApplicationRead)
async def submit_application(
    session: Session, user: LockedUser, id: uuid.UUID, body: ApplicationSubmit
) -> LoanApplication:
    """Accept the declaration and submit a draft. Repeating the call returns the current record."""
    return await service.submit_application(session, user.id, id, body)


@router.post("/{id}/withdraw", response_model=ApplicationRead)
async def withdraw_application(
    session: Session, user: LockedUser, id: uuid.UUID
) -> LoanApplication:
    """Withdraw an undecided application. Repeating the call returns the current record."""
    return await service.withdraw_application(session, user.id, id)
