from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.activity.models import ActivityKind
from kipdee.activity.service import enqueue_officer_update, record_activity
from kipdee.clock import get_current_time
from kipdee.kyc.models import KycProfile, KycRejectionReason, KycStatus, KycTimelineEntry
from kipdee.transitions import check_transition

KYC_TRANSITIONS = {
    KycStatus.DRAFT: {KycStatus.PENDING},
    KycStatus.PENDING: {KycStatus.APPROVED, KycStatus.REJECTED},
    KycStatus.REJECTED: {KycStatus.PENDING},
    KycStatus.APPROVED: set(),
}


async def change_kyc_status(
    session: AsyncSession,
    profile: KycProfile,
    status: KycStatus,
    *,
    rejection_reason: KycRejectionReason | None = None,
    note: str | None = None,
) -> None:
    """Move the locked `profile` to `status` and record the change."""
    check_transition(KYC_TRANSITIONS, profile.status, status)
    profile.status = status
    profile.rejection_reason = rejection_reason
    profile.officer_note = note
    session.add(
        KycTimelineEntry(
            kyc_id=profile.id, status=status, rejection_reason=rejection_reason, note=note
        )
    )
    if status is KycStatus.PENDING:
        profile.submitted_at = get_current_time()
        profile.decided_at = None
        await record_activity(session, ActivityKind.KYC_SUBMITTED, profile)
    else:
        profile.decided_at = get_current_time()
        await record_activity(session, ActivityKind.KYC_DECIDED, profile)
        await enqueue_officer_update(session, profile.user_id)
