"""Creates customers and their KYC profiles through the production services."""

import uuid

from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample_requests import create_kyc_body
from dev.specimens import draw_specimen
from kipdee.activity.service import CustomerRecord
from kipdee.audit.decisions import Decision
from kipdee.auth.models import User
from kipdee.auth.users import get_identifier_values
from kipdee.clock import get_current_time
from kipdee.institution.privacy_notice import PRIVACY_NOTICE
from kipdee.kyc.models import KycProfile
from kipdee.kyc.service import kyc_adapter, save_kyc, submit_kyc
from kipdee.language import Language
from kipdee.media.images import process_photo
from kipdee.media.service import store_photo
from kipdee.staff.models import StaffMember


async def create_user(session: AsyncSession, identifier: str, hashed_password: str) -> User:
    user = User(
        **get_identifier_values(identifier),
        hashed_password=hashed_password,
        language=Language.ENGLISH,
        privacy_notice_version=PRIVACY_NOTICE.version,
        privacy_notice_accepted_at=get_current_time(),
    )
    session.add(user)
    await session.flush()
    return user


async def store_specimen(session: AsyncSession, user_id: uuid.UUID, content: bytes) -> str:
    return await store_photo(session, user_id, process_photo(content))


async def create_decision(
    session: AsyncSession, officer: StaffMember, record: CustomerRecord, note: str | None = None
) -> Decision:
    await session.flush()
    return Decision(officer.id, record.id, record.version, note)


async def submit_sample_kyc(
    session: AsyncSession, user: User, full_name: str, document_number: str
) -> KycProfile:
    front = draw_specimen(
        "National ID", [f"No. {document_number}", "Born 15 May 1990"], has_portrait=True
    )
    back = draw_specimen("National ID", ["Phonthan, Xaysetha", "Issued 12 March 2023"])
    front_key = await store_specimen(session, user.id, front)
    back_key = await store_specimen(session, user.id, back)
    body = create_kyc_body(full_name, document_number, front_key, back_key)
    await save_kyc(session, user.id, kyc_adapter.validate_python(body))
    return await submit_kyc(session, user.id)
