"""Sends and checks 6-digit codes. Known and unknown identifiers get the same response."""

import hmac
import math
import secrets
import uuid
from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.auth.models import Challenge, ChallengePurpose, User
from kipdee.auth.schemas import ChallengeAnswer, ChallengeRead
from kipdee.auth.users import find_user
from kipdee.clock import get_current_time
from kipdee.errors import ConflictError, DomainError, ErrorCode, NotFoundError, RateLimitError
from kipdee.outbox import templates
from kipdee.outbox.service import enqueue_message
from kipdee.rate_limits.service import RateLimit, record_hit

CODE_LIFETIME = timedelta(minutes=10)
RESEND_DELAY = timedelta(seconds=60)
MAX_ATTEMPT_COUNT = 5
CODE_MESSAGE_LIMITS = [
    RateLimit("codes_per_day", 10, timedelta(days=1)),
    RateLimit("codes_per_hour", 5, timedelta(hours=1)),
]


class WrongCodeError(DomainError):
    commits_transaction = True


async def start_challenge(session: AsyncSession, challenge: Challenge) -> ChallengeRead:
    assign_new_code(challenge)
    return await send_code(session, challenge)


async def resend_code(session: AsyncSession, challenge_id: uuid.UUID) -> ChallengeRead:
    """Repeat the code while it is valid, because an earlier SMS can still arrive."""
    challenge = await lock_open_challenge(session, challenge_id)
    if remaining_seconds := count_seconds_until(challenge.sent_at + RESEND_DELAY):
        raise RateLimitError("resend_delay", remaining_seconds)
    if challenge.expires_at <= get_current_time() or challenge.attempt_count >= MAX_ATTEMPT_COUNT:
        assign_new_code(challenge)
    return await send_code(session, challenge)


async def complete_challenge(
    session: AsyncSession, answer: ChallengeAnswer, purpose: ChallengePurpose
) -> Challenge:
    challenge = await lock_open_challenge(session, answer.challenge_id)
    if challenge.purpose is not purpose:
        raise NotFoundError(f"challenge_id={challenge.id} with purpose={purpose}")
    if challenge.expires_at <= get_current_time():
        raise DomainError(ErrorCode.CODE_EXPIRED, f"code expired at {challenge.expires_at}")
    if challenge.attempt_count >= MAX_ATTEMPT_COUNT:
        raise DomainError(
            ErrorCode.CODE_ATTEMPTS_EXHAUSTED, f"attempt_count reached {MAX_ATTEMPT_COUNT}"
        )
    if not hmac.compare_digest(answer.code, challenge.code):
        challenge.attempt_count += 1
        raise WrongCodeError(
            ErrorCode.WRONG_CODE, f"code does not match; attempt_count={challenge.attempt_count}"
        )
    challenge.completed_at = get_current_time()
    return challenge


async def lock_open_challenge(session: AsyncSession, challenge_id: uuid.UUID) -> Challenge:
    challenge = await session.get(Challenge, challenge_id, with_for_update=True)
    if challenge is None:
        raise NotFoundError(f"challenge_id={challenge_id}")
    if challenge.completed_at is not None:
        raise ConflictError(
            ErrorCode.CHALLENGE_COMPLETED, f"challenge_id={challenge_id} is already completed"
        )
    return challenge


def assign_new_code(challenge: Challenge) -> None:
    challenge.code = f"{secrets.randbelow(1_000_000):06}"
    challenge.attempt_count = 0
    challenge.expires_at = get_current_time() + CODE_LIFETIME


async def send_code(session: AsyncSession, challenge: Challenge) -> ChallengeRead:
    for limit in CODE_MESSAGE_LIMITS:
        await record_hit(session, limit, challenge.identifier)
    user = await find_user(session, challenge.identifier)
    if text := select_message_text(challenge, user):
        enqueue_message(
            session,
            challenge.identifier,
            text,
            code=challenge.code,
            expires_at=challenge.expires_at,
        )
    challenge.sent_at = get_current_time()
    session.add(challenge)
    await session.flush()
    return ChallengeRead(
        challenge_id=challenge.id,
        expires_in_seconds=count_seconds_until(challenge.expires_at),
        resend_in_seconds=count_seconds_until(challenge.sent_at + RESEND_DELAY),
    )


def select_message_text(challenge: Challenge, user: User | None) -> templates.MessageText | None:
    if challenge.purpose is ChallengePurpose.PASSWORD_RESET:
        return templates.PASSWORD_RESET_CODE[user.language] if user else None
    if user:
        return templates.ACCOUNT_EXISTS[user.language]
    return templates.REGISTRATION_CODE[challenge.language]


def count_seconds_until(deadline: datetime) -> int:
    return max(0, math.ceil((deadline - get_current_time()).total_seconds()))
