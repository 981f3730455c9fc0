from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.environment import ACCOUNTS
from dev.sample_applications import create_sample_applications
from dev.sample_customers import create_decision, create_user, submit_sample_kyc
from dev.sample_products import BUSINESS_LOAN, FARMING_LOAN, SALARY_LOAN
from kipdee.database import create_database_engine, open_session
from kipdee.kyc.decisions import approve_kyc, reject_kyc
from kipdee.kyc.models import KycRejectionReason
from kipdee.passwords import hash_password
from kipdee.products.service import create_product
from kipdee.staff.models import StaffMember, StaffRole


async def seed_empty_database() -> None:
    engine = create_database_engine()
    async with open_session(engine) as session:
        if await session.scalar(select(StaffMember).limit(1)) is None:
            await create_sample_data(session)
    await engine.dispose()


async def create_sample_data(session: AsyncSession) -> None:
    hashed_password = await hash_password(ACCOUNTS["password"])
    admin = create_enrolled_staff("Vanh Sisoulath", StaffRole.ADMIN, hashed_password)
    officer = create_enrolled_staff("Kham Vongsa", StaffRole.OFFICER, hashed_password)
    session.add_all([admin, officer])
    users = {
        label: await create_user(session, phone, hashed_password)
        for label, phone in ACCOUNTS["customers"].items()
    }
    products = [
        await create_product(session, admin.id, fields)
        for fields in (BUSINESS_LOAN, FARMING_LOAN, SALARY_LOAN)
    ]

    await submit_sample_kyc(session, users["pending"], "ມາລີ ແກ້ວມະນີ", "01-5550123")

    profile = await submit_sample_kyc(session, users["rejected"], "ຄຳຫຼ້າ ສີສຸກ", "01-7770456")
    note = "Please take the back of your card again in daylight."
    decision = await create_decision(session, officer, profile, note)
    await reject_kyc(session, decision, KycRejectionReason.PHOTO_UNCLEAR)

    profile = await submit_sample_kyc(session, users["approved"], "Noy Phommachanh", "01-2345678")
    await approve_kyc(session, await create_decision(session, officer, profile))
    await create_sample_applications(session, profile.user_id, officer, products)


def create_enrolled_staff(name: str, role: StaffRole, hashed_password: str) -> StaffMember:
    return StaffMember(
        email=ACCOUNTS["staff"][role],
        name=name,
        role=role,
        hashed_password=hashed_password,
        totp_secret=ACCOUNTS["totpSecret"],
        last_totp_step=0,
    )
