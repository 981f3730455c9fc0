"""What an administrator does with a deletion request."""

import asyncio
import uuid

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.activity.models import ActivityEvent
from kipdee.applications.models import LoanApplication
from kipdee.audit.models import AuditAction
from kipdee.audit.service import record_audit_entry
from kipdee.auth.models import AuthSession, Challenge, User
from kipdee.auth.sessions import revoke_auth_sessions
from kipdee.auth.users import lock_user
from kipdee.clock import get_current_time
from kipdee.collateral.models import Collateral
from kipdee.deletion.models import DeletionRequest, DeletionStatus
from kipdee.deletion.plan import DeletionPlan, create_deletion_plan
from kipdee.deletion.service import create_deletion_request, list_deletion_requests
from kipdee.errors import ConflictError, ErrorCode
from kipdee.kyc.models import KycProfile
from kipdee.media.models import Media
from kipdee.media.storage import delete_photo_files
from kipdee.outbox import templates
from kipdee.outbox.service import enqueue_message
from kipdee.transitions import check_transition

DELETION_TRANSITIONS = {DeletionStatus.OPEN: {DeletionStatus.DONE}, DeletionStatus.DONE: set()}


class UndecidedApplicationsError(ConflictError):
    def __init__(self, user_id: uuid.UUID) -> None:
        super().__init__(
            ErrorCode.INVALID_TRANSITION, f"user_id={user_id} has undecided applications"
        )


async def record_deletion_request(
    session: AsyncSession, admin_id: uuid.UUID, user_id: uuid.UUID
) -> DeletionRequest:
    """Open a request on the customer's behalf, or return the one that they already have."""
    await lock_user(session, user_id)
    if requests := await list_deletion_requests(session, user_id):
        return requests[0]
    request = await create_deletion_request(session, user_id)
    record_audit_entry(session, admin_id, AuditAction.DELETION_RECORDED, request.id)
    return request


async def complete_deletion_request(
    session: AsyncSession, admin_id: uuid.UUID, request: DeletionRequest
) -> None:
    """Erase the data and close the account. Commits, because a file deletion cannot roll back."""
    user = await lock_user(session, request.user_id)
    # Another administrator may have completed the request while this one waited for the lock.
    await session.refresh(request)
    check_transition(DELETION_TRANSITIONS, request.status, DeletionStatus.DONE)
    plan = await create_deletion_plan(session, user.id)
    if plan.undecided_applications:
        raise UndecidedApplicationsError(user.id)

    await erase_records(session, user.id, plan)
    await close_account(session, user)
    request.status = DeletionStatus.DONE
    request.completed_at = get_current_time()
    record_audit_entry(session, admin_id, AuditAction.DELETION_COMPLETED, request.id)
    await session.commit()

    for key in plan.erased_photo_keys:
        await asyncio.to_thread(delete_photo_files, key)


async def erase_records(session: AsyncSession, user_id: uuid.UUID, plan: DeletionPlan) -> None:
    """Foreign keys cascade to timelines, ID documents, collateral links and collateral photos."""
    application_ids = [application.id for application in plan.erased_applications]
    collateral_ids = [item.id for item in plan.erased_collateral]
    await session.execute(delete(LoanApplication).where(LoanApplication.id.in_(application_ids)))
    await session.execute(delete(Collateral).where(Collateral.id.in_(collateral_ids)))
    if plan.is_kyc_erased:
        await session.execute(delete(KycProfile).filter_by(user_id=user_id))
    await session.execute(delete(Media).where(Media.key.in_(plan.erased_photo_keys)))
    await session.execute(delete(ActivityEvent).filter_by(user_id=user_id))


async def close_account(session: AsyncSession, user: User) -> None:
    assert user.identifier is not None, "a user with an open request is active"
    enqueue_message(session, user.identifier, templates.ACCOUNT_DELETED[user.language])
    await session.execute(delete(Challenge).filter_by(identifier=user.identifier))
    await revoke_auth_sessions(session, AuthSession.user_id == user.id)
    user.email = user.phone = user.hashed_password = None
    user.is_active = False
