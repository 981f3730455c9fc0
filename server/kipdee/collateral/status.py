from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.activity.models import ActivityKind
from kipdee.activity.service import enqueue_officer_update, record_activity
from kipdee.clock import get_current_time
from kipdee.collateral.models import Collateral, CollateralStatus
from kipdee.transitions import check_transition

COLLATERAL_TRANSITIONS = {
    CollateralStatus.UNVERIFIED: {CollateralStatus.VERIFIED, CollateralStatus.REJECTED},
    CollateralStatus.VERIFIED: {CollateralStatus.UNVERIFIED},
    CollateralStatus.REJECTED: {CollateralStatus.UNVERIFIED},
}


async def change_collateral_status(
    session: AsyncSession,
    collateral: Collateral,
    status: CollateralStatus,
    *,
    note: str | None = None,
) -> None:
    """Move the locked `collateral` to `status` and record an officer's decision."""
    check_transition(COLLATERAL_TRANSITIONS, collateral.status, status)
    collateral.status = status
    collateral.officer_note = note
    if status is CollateralStatus.UNVERIFIED:
        collateral.decided_at = None
    else:
        collateral.decided_at = get_current_time()
        await record_activity(session, ActivityKind.COLLATERAL_DECIDED, collateral)
        await enqueue_officer_update(session, collateral.user_id)
