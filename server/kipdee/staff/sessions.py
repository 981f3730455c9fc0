"""Starts, resumes and revokes `StaffSession` rows."""

import hashlib
import secrets
import uuid
from datetime import timedelta

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.clock import get_current_time
from kipdee.staff.models import StaffMember, StaffSession

IDLE_TIMEOUT = timedelta(minutes=15)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def start_staff_session(
    session: AsyncSession, staff_id: uuid.UUID, *, is_totp_verified: bool
) -> str:
    """Return the new session's token."""
    token = secrets.token_urlsafe(32)
    session.add(
        StaffSession(
            token_hash=hash_token(token), staff_id=staff_id, is_totp_verified=is_totp_verified
        )
    )
    return token


async def resume_staff_session(
    session: AsyncSession, token: str, *, is_totp_verified: bool
) -> StaffMember | None:
    """Restart the idle timeout and return the active staff member, or None if signed out."""
    now = get_current_time()
    staff_id = await session.scalar(
        update(StaffSession)
        .filter_by(token_hash=hash_token(token), is_totp_verified=is_totp_verified)
        .where(StaffSession.last_seen_at > now - IDLE_TIMEOUT)
        .values(last_seen_at=now)
        .returning(StaffSession.staff_id)
    )
    if staff_id is None:
        return None
    staff = await session.get_one(StaffMember, staff_id)
    return staff if staff.is_active else None


async def end_staff_session(session: AsyncSession, token: str) -> None:
    await session.execute(delete(StaffSession).filter_by(token_hash=hash_token(token)))


async def revoke_staff_sessions(session: AsyncSession, staff_id: uuid.UUID) -> None:
    await session.execute(delete(StaffSession).filter_by(staff_id=staff_id))
