import uuid
from collections.abc import Sequence

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.activity.models import ActivityEvent, ActivityKind
from kipdee.applications.models import LoanApplication
from kipdee.auth.models import User
from kipdee.collateral.models import Collateral
from kipdee.kyc.models import KycProfile
from kipdee.live_updates.notifications import Notification, publish_notification
from kipdee.live_updates.schemas import ActivityMessage
from kipdee.outbox import templates
from kipdee.outbox.service import enqueue_message

CustomerRecord = KycProfile | LoanApplication | Collateral


async def list_activity(
    session: AsyncSession, user_id: uuid.UUID, limit: int
) -> Sequence[ActivityEvent]:
    events = await session.scalars(
        select(ActivityEvent)
        .filter_by(user_id=user_id)
        .order_by(ActivityEvent.created_at.desc())
        .limit(limit)
    )
    return events.all()


async def record_activity(
    session: AsyncSession, kind: ActivityKind, record: CustomerRecord
) -> None:
    """Add an event to the customer's activity and send it to their open WebSockets."""
    session.add(
        ActivityEvent(user_id=record.user_id, kind=kind, ref_id=record.id, status=record.status)
    )
    message = ActivityMessage(type="activity", kind=kind, ref_id=record.id, status=record.status)
    await publish_notification(session, Notification(user_id=record.user_id, message=message))


async def enqueue_officer_update(session: AsyncSession, user_id: uuid.UUID) -> None:
    """Tell the customer by email or phone, without any detail, that an officer has acted."""
    user = await session.get_one(User, user_id)
    if user.identifier is not None:
        enqueue_message(session, user.identifier, templates.OFFICER_UPDATE[user.language])


async def delete_activity(session: AsyncSession, record: CustomerRecord) -> None:
    await session.execute(delete(ActivityEvent).filter_by(user_id=record.user_id, ref_id=record.id))
