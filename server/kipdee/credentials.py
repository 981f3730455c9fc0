"""The rate-limited password check, for customers and staff."""

from typing import TypeVar

from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.auth.models import User
from kipdee.passwords import verify_password
from kipdee.rate_limits.service import RateLimit, commit_hit, undo_hit
from kipdee.staff.models import StaffMember

AccountT = TypeVar("AccountT", User, StaffMember)


async def authenticate_account(
    session: AsyncSession, account: AccountT | None, password: str, limit: RateLimit, limit_key: str
) -> AccountT | None:
    """Return `account` with its row locked if it is active and `password` matches, or None."""
    hashed_password = account.hashed_password if account else None
    # Counting the attempt before the check enforces the limit on parallel requests.
    await commit_hit(session, limit, limit_key)
    if not await verify_password(password, hashed_password) or account is None:
        return None

    # A reset, deactivation or deletion can commit during verify_password.
    await session.refresh(account, with_for_update={"key_share": True})
    if not account.is_active or account.hashed_password != hashed_password:
        return None
    await undo_hit(session, limit, limit_key)
    return account
