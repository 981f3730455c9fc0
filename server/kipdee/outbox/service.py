from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.clock import get_current_time
from kipdee.outbox.models import OutboxMessage
from kipdee.outbox.templates import MessageText

DEFAULT_MESSAGE_LIFETIME = timedelta(days=3)


def enqueue_message(
    session: AsyncSession,
    recipient: str,
    text: MessageText,
    *,
    code: str | None = None,
    expires_at: datetime | None = None,
) -> None:
    session.add(
        OutboxMessage(
            recipient=recipient,
            subject=text.subject,
            body=text.body.format(code=code),
            expires_at=expires_at or get_current_time() + DEFAULT_MESSAGE_LIFETIME,
        )
    )
