"""What a customer does with their KYC profile."""

import uuid

from pydantic import TypeAdapter
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from kipdee.database import add_row_lock
from kipdee.errors import ConflictError, ErrorCode, NotFoundError
from kipdee.kyc.models import IdDocument, KycProfile, KycStatus
from kipdee.kyc.rules import check_kyc_rules
from kipdee.kyc.schemas import KycUpdate
from kipdee.kyc.status import change_kyc_status
from kipdee.media.service import check_media_ownership
from kipdee.typed_input import normalize_document_number, normalize_for_search

EDITABLE_STATUSES = {KycStatus.DRAFT, KycStatus.REJECTED}

kyc_adapter: TypeAdapter[KycUpdate] = TypeAdapter(KycUpdate)


def select_profile(user_id: uuid.UUID) -> Select[KycProfile]:
    return select(KycProfile).filter_by(user_id=user_id).options(selectinload(KycProfile.document))


async def find_kyc(session: AsyncSession, user_id: uuid.UUID) -> KycProfile | None:
    return await session.scalar(select_profile(user_id))


async def save_kyc(session: AsyncSession, user_id: uuid.UUID, body: KycUpdate) -> KycProfile:
    profile = await session.scalar(add_row_lock(select_profile(user_id)))
    if profile is None:
        profile = KycProfile(user_id=user_id, document=IdDocument())
    elif profile.status not in EDITABLE_STATUSES:
        raise ConflictError(ErrorCode.KYC_LOCKED, f"KYC with status={profile.status} is read-only")
    check_kyc_rules(body)
    await check_media_ownership(session, user_id, body.document.photo_keys)

    profile.kind = body.kind
    profile.fields = body.fields.model_dump(mode="json")
    profile.display_name = body.fields.names[0]
    profile.search_text = normalize_for_search(" ".join(body.fields.names))
    profile.document.assign_values(body.document.model_dump())
    profile.document.normalized_number = normalize_document_number(body.document.number)
    profile.mark_updated()
    session.add(profile)
    await session.flush()
    return profile


async def submit_kyc(session: AsyncSession, user_id: uuid.UUID) -> KycProfile:
    profile = await session.scalar(add_row_lock(select_profile(user_id)))
    if profile is None:
        raise NotFoundError(f"KYC profile of user_id={user_id}")
    if profile.status in EDITABLE_STATUSES:
        check_kyc_rules(kyc_adapter.validate_python(profile, from_attributes=True))
        await change_kyc_status(session, profile, KycStatus.PENDING)
    return profile


async def check_kyc_approved(session: AsyncSession, user_id: uuid.UUID) -> None:
    status = await session.scalar(select(KycProfile.status).filter_by(user_id=user_id))
    if status is not KycStatus.APPROVED:
        raise ConflictError(ErrorCode.KYC_NOT_APPROVED, f"KYC status={status} is not approved")
