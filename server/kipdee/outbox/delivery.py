import logging
from datetime import timedelta
from typing import Protocol

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from kipdee.clock import get_current_time
from kipdee.database import open_session
from kipdee.outbox.models import OutboxMessage

MAX_RETRY_DELAY_SECONDS = 30

logger = logging.getLogger(__name__)


class DeliveryError(Exception):
    """The mailer could not send a message. The text holds no recipient or body."""


class Mailer(Protocol):
    async def send_message(self, message: OutboxMessage) -> None: ...


async def deliver_due_messages(engine: AsyncEngine, mailer: Mailer) -> None:
    """Deliver each due message in its own transaction. Concurrent calls skip locked rows."""
    statement = (
        select(OutboxMessage)
        .where(OutboxMessage.next_attempt_at <= get_current_time())
        .order_by(OutboxMessage.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while True:
        async with open_session(engine) as session:
            message = await session.scalar(statement)
            if message is None:
                return
            await deliver_message(session, mailer, message)


async def deliver_message(session: AsyncSession, mailer: Mailer, message: OutboxMessage) -> None:
    if message.expires_at <= get_current_time():
        logger.warning("message_id=%s expired before delivery", message.id)
        await session.delete(message)
        return
    try:
        await mailer.send_message(message)
    except DeliveryError as error:
        message.attempt_count += 1
        delay_seconds = min(2**message.attempt_count, MAX_RETRY_DELAY_SECONDS)
        message.next_attempt_at = get_current_time() + timedelta(seconds=delay_seconds)
        logger.warning("delivery of message_id=%s failed: %s", message.id, error)
    else:
        await session.delete(message)
