"""Splits a customer's records into those that a deletion erases and those that it keeps."""

import uuid
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.applications.models import LoanApplication
from kipdee.applications.status import LOAN_STATUSES, UNDECIDED_STATUSES
from kipdee.collateral.models import Collateral
from kipdee.collateral.queries import list_collateral
from kipdee.kyc.service import find_kyc
from kipdee.media.models import Media


@dataclass(frozen=True)
class DeletionPlan:
    """Anti-money-laundering law keeps each loan, its collateral and the KYC record."""

    undecided_applications: list[LoanApplication]
    kept_applications: list[LoanApplication]
    erased_applications: list[LoanApplication]
    kept_collateral: list[Collateral]
    erased_collateral: list[Collateral]
    is_kyc_erased: bool
    erased_photo_keys: set[str]


async def create_deletion_plan(session: AsyncSession, user_id: uuid.UUID) -> DeletionPlan:
    statement = select(LoanApplication).filter_by(user_id=user_id)
    applications = list(await session.scalars(statement.order_by(LoanApplication.created_at)))
    collateral = await list_collateral(session, user_id)
    profile = await find_kyc(session, user_id)
    photo_keys = await session.scalars(select(Media.key).filter_by(user_id=user_id))

    loans = [record for record in applications if record.status in LOAN_STATUSES]
    kept_collateral = [item for item in collateral if set(item.applications) & set(loans)]
    erased_photo_keys = set(photo_keys)
    for item in kept_collateral:
        erased_photo_keys -= set(item.photo_keys)
    if profile and loans:
        erased_photo_keys -= {profile.document.front_key, profile.document.back_key}

    return DeletionPlan(
        undecided_applications=[
            record for record in applications if record.status in UNDECIDED_STATUSES
        ],
        kept_applications=loans,
        erased_applications=[record for record in applications if record not in loans],
        kept_collateral=kept_collateral,
        erased_collateral=[item for item in collateral if item not in kept_collateral],
        is_kyc_erased=profile is not None and not loans,
        erased_photo_keys=erased_photo_keys,
    )
