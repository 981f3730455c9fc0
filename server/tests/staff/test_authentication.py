import asyncio
import time

import pyotp
import pytest

from kipdee.database import open_session
from kipdee.errors import RateLimitError
from kipdee.staff.authentication import (
    WrongCredentialsError,
    WrongTotpCodeError,
    complete_sign_in,
    start_sign_in,
)
from kipdee.staff.service import deactivate_staff, reactivate_staff, reset_credentials
from tests.support.factory import PASSWORD
from tests.support.history import list_audit_actions
from tests.support.locks import commit_when_blocking
from tests.support.transactions import call_in_transaction


@pytest.fixture
async def staff(factory, freeze_clock):
    return await factory.create_staff()


async def submit_code(engine, staff, step_offset=0):
    code = pyotp.TOTP(staff.totp_secret).at(time.time(), counter_offset=step_offset)
    return await call_in_transaction(engine, complete_sign_in, staff.id, code)


async def submit_password(engine, email, password=PASSWORD):
    return await call_in_transaction(engine, start_sign_in, email, password)


async def exhaust_password_attempts(engine, email):
    for _ in range(10):
        with pytest.raises(WrongCredentialsError):
            await submit_password(engine, email, "wrong")


async def test_unknown_email_is_throttled_like_a_known_one(engine):
    await exhaust_password_attempts(engine, "nobody@example.com")

    with pytest.raises(RateLimitError):
        await submit_password(engine, "nobody@example.com")


async def test_password_throttle_ends_after_15_minutes(engine, staff, advance_clock):
    await exhaust_password_attempts(engine, staff.email)

    advance_clock(minutes=15)

    assert await submit_password(engine, staff.email)


async def test_reset_clears_the_password_throttle(engine, staff):
    await exhaust_password_attempts(engine, staff.email)

    credentials = await call_in_transaction(engine, reset_credentials, None, staff.id)

    assert await submit_password(engine, staff.email, credentials.temporary_password)


async def test_reset_invalidates_the_previous_password(engine, staff):
    await call_in_transaction(engine, reset_credentials, None, staff.id)

    with pytest.raises(WrongCredentialsError):
        await submit_password(engine, staff.email)


async def test_reset_invalidates_the_previous_totp_secret(engine, staff):
    await call_in_transaction(engine, reset_credentials, None, staff.id)

    with pytest.raises(WrongTotpCodeError):
        await submit_code(engine, staff)


async def test_deactivated_staff_member_cannot_sign_in(engine, staff):
    await call_in_transaction(engine, deactivate_staff, staff.id, staff.id)

    with pytest.raises(WrongCredentialsError):
        await submit_password(engine, staff.email)


async def test_sign_in_is_refused_after_a_concurrent_deactivation(engine, staff):
    async with open_session(engine) as session:
        await deactivate_staff(session, staff.id, staff.id)

        with pytest.raises(WrongCredentialsError):
            await commit_when_blocking(session, submit_password(engine, staff.email))


async def test_reactivated_staff_member_can_sign_in(engine, staff):
    await call_in_transaction(engine, deactivate_staff, staff.id, staff.id)

    await call_in_transaction(engine, reactivate_staff, staff.id, staff.id)

    assert await submit_password(engine, staff.email)


@pytest.mark.parametrize("step_offset", [-1, 0, 1])
async def test_code_within_one_time_step_signs_in(engine, staff, step_offset):
    await submit_code(engine, staff, step_offset)

    assert await list_audit_actions(engine, staff.id) == ["staff_signed_in"]


@pytest.mark.parametrize("step_offset", [-2, 2])
async def test_code_beyond_one_time_step_is_refused(engine, staff, step_offset):
    with pytest.raises(WrongTotpCodeError):
        await submit_code(engine, staff, step_offset)


@pytest.mark.usefixtures("full_pool")
async def test_code_is_single_use_under_parallel_requests(engine, staff):
    results = await asyncio.gather(
        submit_code(engine, staff), submit_code(engine, staff), return_exceptions=True
    )

    assert {type(result) for result in results} == {str, WrongTotpCodeError}


async def test_sign_in_is_throttled_after_5_wrong_codes(engine, staff):
    for _ in range(5):
        with pytest.raises(WrongTotpCodeError):
            await submit_code(engine, staff, step_offset=10)

    with pytest.raises(RateLimitError):
        await submit_code(engine, staff)
