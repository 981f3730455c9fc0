from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.environment import ACCOUNTS
from dev.sample_applications import create_sample_applications
from dev.sample_clock import backdate_writes
from dev.sample_customers import create_decision, create_user, submit_sample_kyc
from dev.sample_products import BUSINESS_LOAN, FARMING_LOAN, SALARY_LOAN
from kipdee.database import open_session
from kipdee.kyc.decisions import approve_kyc, reject_kyc
from kipdee.kyc.models import KycRejectionReason
from kipdee.outbox.models import OutboxMessage
from kipdee.passwords import hash_password
from kipdee.products.service import create_product
from kipdee.staff.models import StaffMember, StaffRole
from kipdee.temporary_engine import open_temporary_engine


async def seed_empty_database() -> None:
    async with open_temporary_engine() as engine, open_session(engine) as session:
        if await session.scalar(select(StaffMember).limit(1)) is None:
            await create_sample_data(session)
            # Each sample decision has queued a message to the customer.
            await session.execute(delete(OutboxMessage))


async def create_sample_data(session: AsyncSession) -> None:
    hashed_password = await hash_password(ACCOUNTS["password"])
    admin = create_enrolled_staff("Vanh Sisoulath", StaffRole.ADMIN, hashed_password)
    officer = create_enrolled_staff("Kham Vongsa", StaffRole.OFFICER, hashed_password)
    async with backdate_writes(session, days=90):
        session.add_all([admin, officer])
        await session.flush()
        products = [
            await create_product(session, admin.id, fields)
            for fields in (BUSINESS_LOAN, FARMING_LOAN, SALARY_LOAN)
        ]

    phone_numbers = ACCOUNTS["customers"]
    async with backdate_writes(session, days=75):
        user = await create_user(session, phone_numbers["approved"], hashed_password)
        profile = await submit_sample_kyc(session, user, "Noy Phommachanh", "01-2345678")
    async with backdate_writes(session, days=74.1):
        await approve_kyc(session, await create_decision(session, officer, profile))
    await create_sample_applications(session, user.id, officer, products)

    async with backdate_writes(session, days=5.9):
        user = await create_user(session, phone_numbers["rejected"], hashed_password)
        profile = await submit_sample_kyc(session, user, "ຄຳຫຼ້າ ສີສຸກ", "01-7770456")
    async with backdate_writes(session, days=5.1):
        note = "Please take the back of your card again in daylight."
        decision = await create_decision(session, officer, profile, note)
        await reject_kyc(session, decision, KycRejectionReason.PHOTO_UNCLEAR)

    async with backdate_writes(session, days=0.9):
        user = await create_user(session, phone_numbers["pending"], hashed_password)
        await submit_sample_kyc(session, user, "ມາລີ ແກ້ວມະນີ", "01-5550123")

    await create_user(session, phone_numbers["new"], hashed_password)


def create_enrolled_staff(name: str, role: StaffRole, hashed_password: str) -> StaffMember:
    return StaffMember(
        email=ACCOUNTS["staff"][role],
        name=name,
        role=role,
        hashed_password=hashed_password,
        totp_secret=ACCOUNTS["totpSecret"],
        last_totp_step=0,
    )
