import hmac
import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.clock import get_current_time
from kipdee.errors import RateLimitError
from kipdee.rate_limits.models import RateLimitCounter
from kipdee.settings import get_settings


@dataclass(frozen=True)
class RateLimit:
    """At most `max_hit_count` hits per key in a `window` that starts at the first hit."""

    name: str
    max_hit_count: int
    window: timedelta


def hash_key(limit: RateLimit, key: str) -> str:
    secret = get_settings().secret_key.get_secret_value()
    return hmac.new(secret.encode(), f"{limit.name}:{key}".encode(), "sha256").hexdigest()


async def record_hit(session: AsyncSession, limit: RateLimit, key: str) -> None:
    """Count a hit in the current transaction, or raise `RateLimitError`."""
    now = get_current_time()
    key_hash = hash_key(limit, key)
    is_expired = RateLimitCounter.expires_at <= now
    hit_count = await session.scalar(
        insert(RateLimitCounter)
        .values(key_hash=key_hash, hit_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "hit_count": case((is_expired, 1), else_=RateLimitCounter.hit_count + 1),
                "expires_at": case(
                    (is_expired, now + limit.window), else_=RateLimitCounter.expires_at
                ),
            },
            where=is_expired | (RateLimitCounter.hit_count < limit.max_hit_count),
        )
        .returning(RateLimitCounter.hit_count)
    )
    if hit_count is None:
        result = await session.execute(
            select(RateLimitCounter.expires_at).where(RateLimitCounter.key_hash == key_hash)
        )
        raise RateLimitError(limit.name, math.ceil((result.scalar_one() - now).total_seconds()))


async def commit_hit(session: AsyncSession, limit: RateLimit, key: str) -> None:
    """Count a hit that persists even if the request fails. Call it before the first write.

    The commit also releases the counter's row lock and the connection for the slow work that
    follows, such as hashing a password.
    """
    await record_hit(session, limit, key)
    await session.commit()


async def undo_hit(session: AsyncSession, limit: RateLimit, key: str) -> None:
    await session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key_hash == hash_key(limit, key), RateLimitCounter.hit_count > 0)
        .values(hit_count=RateLimitCounter.hit_count - 1)
    )


async def clear_hits(session: AsyncSession, limit: RateLimit, key: str) -> None:
    await session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.key_hash == hash_key(limit, key))
    )
