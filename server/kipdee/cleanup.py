"""Deletes the rows that no request accepts any more."""

from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncEngine

from kipdee.auth.models import AuthSession, Challenge
from kipdee.clock import get_current_time
from kipdee.database import open_session
from kipdee.rate_limits.models import RateLimitCounter
from kipdee.staff.models import StaffSession
from kipdee.staff.sessions import IDLE_TIMEOUT

# Resend renews a challenge whose code has expired, so the row outlives the code.
CHALLENGE_RETENTION = timedelta(days=1)


async def delete_expired_rows(engine: AsyncEngine) -> None:
    now = get_current_time()
    for primary_key, is_expired in (
        (Challenge.id, Challenge.expires_at <= now - CHALLENGE_RETENTION),
        (AuthSession.id, AuthSession.expires_at <= now),
        (StaffSession.token_hash, StaffSession.last_seen_at <= now - IDLE_TIMEOUT),
        (RateLimitCounter.key_hash, RateLimitCounter.expires_at <= now),
    ):
        # SKIP LOCKED prevents a deadlock with a request that locks several of these rows.
        expired_keys = select(primary_key).where(is_expired).with_for_update(skip_locked=True)
        async with open_session(engine) as session:
            await session.execute(delete(primary_key.table).where(primary_key.in_(expired_keys)))
