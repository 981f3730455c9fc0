import logging
from datetime import timedelta
from typing import Protocol

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from kipdee.clock import get_current_time
from kipdee.database import open_session
from kipdee.outbox.models import OutboxMessage

# The fast retries outlast the 10 minutes of a code, for which a customer is waiting.
FAST_RETRY_COUNT = 25
MAX_FAST_RETRY_DELAY = timedelta(seconds=30)
SLOW_RETRY_DELAY = timedelta(minutes=15)

logger = logging.getLogger(__name__)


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
    except Exception:
        # Any failure defers the message, which would otherwise stay first and block the others.
        message.attempt_count += 1
        message.next_attempt_at = get_current_time() + get_retry_delay(message.attempt_count)
        logger.exception(
            "delivery of message_id=%s failed; attempt_count=%s", message.id, message.attempt_count
        )
    else:
        await session.delete(message)


def get_retry_delay(attempt_count: int) -> timedelta:
    if attempt_count > FAST_RETRY_COUNT:
        return SLOW_RETRY_DELAY
    return min(timedelta(seconds=2**attempt_count), MAX_FAST_RETRY_DELAY)
