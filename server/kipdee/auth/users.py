import uuid

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.auth.models import Challenge, User
from kipdee.database import add_row_lock
from kipdee.errors import AuthenticationError, ErrorCode, NotFoundError


def get_identifier_values(identifier: str) -> dict[str, str]:
    """Return `identifier` keyed by the `User` column that holds it."""
    return {"email" if "@" in identifier else "phone": identifier}


async def find_user(session: AsyncSession, identifier: str) -> User | None:
    return await session.scalar(select(User).filter_by(**get_identifier_values(identifier)))


async def lock_user(session: AsyncSession, user_id: uuid.UUID) -> User:
    """Serialize one customer's writes. Lock order: user, applications, collateral."""
    user = await session.scalar(add_row_lock(select(User).filter_by(id=user_id)))
    if user is None:
        raise NotFoundError(f"user_id={user_id}")
    return user


async def lock_active_user(session: AsyncSession, user_id: uuid.UUID) -> User:
    user = await lock_user(session, user_id)
    if not user.is_active:
        raise AuthenticationError(ErrorCode.ACCOUNT_DELETED, f"user_id={user_id} is deleted")
    return user


async def lock_challenge_user(session: AsyncSession, challenge_id: uuid.UUID) -> User | None:
    identifier = select(Challenge.identifier).filter_by(id=challenge_id).scalar_subquery()
    statement = select(User).where((User.email == identifier) | (User.phone == identifier))
    return await session.scalar(add_row_lock(statement))
