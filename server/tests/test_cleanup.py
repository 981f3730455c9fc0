import pytest
from sqlalchemy import select

from kipdee.auth.models import AuthSession, Challenge
from kipdee.cleanup import delete_expired_rows
from kipdee.database import open_session
from kipdee.rate_limits.models import RateLimitCounter
from kipdee.staff.models import StaffSession
from tests.support.auth import post_registration
from tests.support.rows import count_rows

MINUTES_PER_DAY = 24 * 60
LIFETIME_MINUTES_BY_MODEL = {
    Challenge: MINUTES_PER_DAY + 10,
    AuthSession: 30 * MINUTES_PER_DAY,
    StaffSession: 15,
    RateLimitCounter: MINUTES_PER_DAY,
}


@pytest.fixture(autouse=True)
async def expiring_rows(engine, client, factory):
    await post_registration(client)
    await factory.create_customer()
    staff = await factory.create_staff()
    async with open_session(engine) as session:
        session.add(StaffSession(token_hash="hash", staff_id=staff.id))


@pytest.mark.parametrize("model", LIFETIME_MINUTES_BY_MODEL)
async def test_row_is_kept_until_it_expires(engine, advance_clock, model):
    advance_clock(minutes=LIFETIME_MINUTES_BY_MODEL[model] - 1)

    await delete_expired_rows(engine)

    assert await count_rows(engine, model) == 1


@pytest.mark.parametrize("model", LIFETIME_MINUTES_BY_MODEL)
async def test_expired_row_is_deleted(engine, advance_clock, model):
    advance_clock(minutes=LIFETIME_MINUTES_BY_MODEL[model])

    await delete_expired_rows(engine)

    assert await count_rows(engine, model) == 0


async def test_row_that_a_request_has_locked_is_kept(engine, advance_clock):
    advance_clock(days=2)

    async with open_session(engine) as session:
        await session.execute(select(Challenge).with_for_update())
        await delete_expired_rows(engine)

    assert await count_rows(engine, Challenge) == 1
