import uuid
from collections.abc import Sequence
from typing import Literal

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, selectinload

from kipdee.console.queries.search import SearchResult
from kipdee.errors import NotFoundError
from kipdee.kyc.models import IdDocument, KycProfile, KycStatus

MAX_DUPLICATE_COUNT = 5
# A draft is private to the customer.
IS_SUBMITTED = KycProfile.status != KycStatus.DRAFT

KycFilter = Literal["pending", "approved", "rejected", "all"]


def select_submitted_profiles() -> Select[KycProfile]:
    return (
        select(KycProfile)
        .join(IdDocument)
        .where(IS_SUBMITTED)
        .options(contains_eager(KycProfile.document))
    )


def create_queue_condition(status: KycFilter, search: SearchResult) -> ColumnElement[bool]:
    has_status = IS_SUBMITTED if status == "all" else KycProfile.status == status
    return has_status & search.match_customers(KycProfile.user_id)


def select_queue_user_ids(status: KycFilter, search: SearchResult) -> Select[uuid.UUID]:
    return (
        select(KycProfile.user_id)
        .where(create_queue_condition(status, search))
        .order_by(KycProfile.submitted_at, KycProfile.user_id)
    )


async def get_profile(session: AsyncSession, kyc_id: uuid.UUID) -> KycProfile:
    profile = await session.scalar(
        select_submitted_profiles()
        .where(KycProfile.id == kyc_id)
        .options(selectinload(KycProfile.timeline))
    )
    if profile is None:
        raise NotFoundError(f"kyc_id={kyc_id}")
    return profile


async def find_next_pending_id(
    session: AsyncSession, profile: KycProfile, search: SearchResult
) -> uuid.UUID | None:
    """Return the pending profile after `profile` in the queue, wrapping around to the oldest."""
    return await session.scalar(
        select(KycProfile.id)
        .where(create_queue_condition("pending", search))
        .order_by(KycProfile.submitted_at < profile.submitted_at, KycProfile.submitted_at)
        .limit(1)
    )


async def list_duplicates(session: AsyncSession, profile: KycProfile) -> Sequence[KycProfile]:
    """List other customers' profiles that have the same document number."""
    duplicates = await session.scalars(
        select_submitted_profiles()
        .where(IdDocument.normalized_number == profile.document.normalized_number)
        .where(KycProfile.id != profile.id)
        .order_by(KycProfile.submitted_at)
        .limit(MAX_DUPLICATE_COUNT)
    )
    return duplicates.all()
