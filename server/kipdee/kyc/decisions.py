"""What an officer does with a KYC profile."""

from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.audit.decisions import Decision, begin_decision
from kipdee.audit.models import AuditAction
from kipdee.kyc.models import KycProfile, KycRejectionReason, KycStatus
from kipdee.kyc.status import change_kyc_status


async def approve_kyc(session: AsyncSession, decision: Decision) -> None:
    profile = await begin_decision(session, KycProfile, decision, AuditAction.KYC_APPROVED)
    await change_kyc_status(session, profile, KycStatus.APPROVED, note=decision.note)


async def reject_kyc(session: AsyncSession, decision: Decision, reason: KycRejectionReason) -> None:
    profile = await begin_decision(session, KycProfile, decision, AuditAction.KYC_REJECTED)
    await change_kyc_status(
        session, profile, KycStatus.REJECTED, rejection_reason=reason, note=decision.note
    )
