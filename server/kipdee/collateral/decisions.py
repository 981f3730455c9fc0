"""What an officer does with a collateral item."""

from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.audit.decisions import Decision, begin_decision
from kipdee.audit.models import AuditAction
from kipdee.collateral.models import Collateral, CollateralStatus
from kipdee.collateral.status import change_collateral_status


async def verify_collateral(session: AsyncSession, decision: Decision) -> None:
    item = await begin_decision(session, Collateral, decision, AuditAction.COLLATERAL_VERIFIED)
    await change_collateral_status(session, item, CollateralStatus.VERIFIED, note=decision.note)


async def reject_collateral(session: AsyncSession, decision: Decision) -> None:
    item = await begin_decision(session, Collateral, decision, AuditAction.COLLATERAL_REJECTED)
    await change_collateral_status(session, item, CollateralStatus.REJECTED, note=decision.note)
