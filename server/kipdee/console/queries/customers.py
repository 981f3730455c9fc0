import uuid
from collections.abc import Iterable
from dataclasses import dataclass

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.auth.models import User
from kipdee.console.queries.kyc import select_submitted_profiles
from kipdee.console.queries.search import SearchResult
from kipdee.errors import NotFoundError
from kipdee.kyc.models import KycProfile


@dataclass(frozen=True)
class Customer:
    """`profile` is None until the customer submits KYC."""

    user: User
    profile: KycProfile | None


def select_user_ids(search: SearchResult) -> Select[uuid.UUID]:
    return (
        select(User.id)
        .where(search.match_customers(User.id))
        .order_by(User.created_at.desc(), User.id)
    )


async def load_customers(
    session: AsyncSession, user_ids: Iterable[uuid.UUID]
) -> dict[uuid.UUID, Customer]:
    """Load the customers of one page of a list, so that the list's own query needs no join."""
    unique_ids = set(user_ids)
    users = await session.scalars(select(User).where(User.id.in_(unique_ids)))
    profiles = await session.scalars(
        select_submitted_profiles().where(KycProfile.user_id.in_(unique_ids))
    )
    profiles_by_user_id = {profile.user_id: profile for profile in profiles}
    return {user.id: Customer(user, profiles_by_user_id.get(user.id)) for user in users}


async def get_customer(session: AsyncSession, user_id: uuid.UUID) -> Customer:
    customers = await load_customers(session, [user_id])
    if user_id not in customers:
        raise NotFoundError(f"user_id={user_id}")
    return customers[user_id]
