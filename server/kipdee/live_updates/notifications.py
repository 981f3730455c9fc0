import uuid

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.live_updates.schemas import ActivityMessage

CHANNEL = "kipdee_live_updates"


class Notification(BaseModel):
    """A NOTIFY payload: a message for the user's WebSockets, or a revoked session to close."""

    user_id: uuid.UUID
    message: ActivityMessage | None = None
    revoked_auth_session_id: uuid.UUID | None = None


async def publish_notification(session: AsyncSession, notification: Notification) -> None:
    """Reach every API worker when the transaction commits."""
    await session.execute(select(func.pg_notify(CHANNEL, notification.model_dump_json())))
