import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from kipdee.database import open_session
from kipdee.errors import RateLimitError
from kipdee.rate_limits.models import RateLimitCounter
from kipdee.rate_limits.service import RateLimit, record_hit

LIMIT = RateLimit("test_limit", 5, timedelta(minutes=10))
KEY = "noy@example.com"


async def attempt_hit(engine, limit=LIMIT, key=KEY):
    """Return the seconds until a retry, or 0 if the hit was admitted."""
    try:
        async with open_session(engine) as session:
            await record_hit(session, limit, key)
    except RateLimitError as error:
        return error.retry_after_seconds
    return 0


async def count_admitted_hits(engine, hit_count):
    delays = await asyncio.gather(*(attempt_hit(engine) for _ in range(hit_count)))
    return delays.count(0)


@pytest.mark.usefixtures("full_pool")
async def test_50_parallel_hits_admit_max_hit_count(engine):
    assert await count_admitted_hits(engine, 50) == 5


async def test_window_starts_at_the_first_hit(engine, freeze_clock, advance_clock):
    await attempt_hit(engine)
    advance_clock(minutes=4)
    await count_admitted_hits(engine, 10)

    assert await attempt_hit(engine) == 6 * 60


async def test_next_window_admits_max_hit_count_again(engine, advance_clock):
    await count_admitted_hits(engine, 10)
    advance_clock(minutes=10)

    assert await count_admitted_hits(engine, 10) == 5


@pytest.mark.parametrize(
    ("limit", "key"),
    [(LIMIT, "kham@example.com"), (RateLimit("other_limit", 5, LIMIT.window), KEY)],
)
async def test_each_limit_and_key_has_its_own_counter(engine, limit, key):
    await count_admitted_hits(engine, 5)

    assert await attempt_hit(engine, limit, key) == 0


async def test_key_is_stored_hashed(engine):
    await attempt_hit(engine)

    async with open_session(engine) as session:
        assert KEY not in await session.scalar(select(RateLimitCounter.key_hash))
