"""Gives one customer collateral and an application in every status."""

import uuid
from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample_customers import create_decision, store_specimen
from dev.specimens import draw_specimen
from kipdee.applications import decisions, service
from kipdee.applications.models import (
    ApplicationRejectionReason,
    ApplicationStatus,
    LoanApplication,
    PurposeCategory,
)
from kipdee.applications.schemas import ApplicationCreate, ApplicationSubmit, ApprovedTerms
from kipdee.collateral.decisions import verify_collateral
from kipdee.collateral.details import LandDetails, VehicleDetails
from kipdee.collateral.models import Collateral, CollateralType
from kipdee.collateral.schemas import LandCollateralCreate, VehicleCollateralCreate
from kipdee.collateral.service import create_collateral
from kipdee.products.models import LoanProduct
from kipdee.staff.models import StaffMember

# Status, product index, amount, term in months, purpose category and purpose text.
SAMPLE_APPLICATIONS = [
    ("disbursed", 1, 8_000_000, 12, "agriculture", "Seed and fertiliser for the wet season."),
    ("withdrawn", 2, 3_000_000, 6, "health", "Dental treatment for my mother."),
    ("rejected", 0, 90_000_000, 24, "vehicle", "A delivery truck for the shop."),
    ("approved", 1, 15_000_000, 18, "equipment", "A water pump and irrigation pipes."),
    ("draft", 2, 4_000_000, 6, "education", "School fees for the next term."),
    ("submitted", 2, 6_000_000, 12, "housing", "Repair the roof before the rains."),
    (
        "under_review",
        0,
        25_000_000,
        18,
        "working_capital",
        "Stock for my shop before Lao New Year.",
    ),
]


async def create_sample_applications(
    session: AsyncSession, user_id: uuid.UUID, officer: StaffMember, products: list[LoanProduct]
) -> None:
    vehicle = await create_sample_vehicle(session, user_id)
    await verify_collateral(session, await create_decision(session, officer, vehicle))
    land = await create_sample_land(session, user_id)
    for status, product_index, amount, term_months, category, text in SAMPLE_APPLICATIONS:
        body = ApplicationCreate(
            product_id=products[product_index].id,
            amount=amount,
            term_months=term_months,
            purpose_category=PurposeCategory(category),
            purpose_text=text,
            collateral_ids=[land.id] if status == "under_review" else [],
        )
        application = await service.create_application(session, user_id, body)
        await advance_application(session, application, ApplicationStatus(status), officer)


async def advance_application(
    session: AsyncSession,
    application: LoanApplication,
    target: ApplicationStatus,
    officer: StaffMember,
) -> None:
    while application.status is not target:
        is_submitted = application.status is ApplicationStatus.SUBMITTED
        note = "We will call you to arrange a visit." if is_submitted else None
        decision = await create_decision(session, officer, application, note)
        if application.status is ApplicationStatus.DRAFT:
            body = ApplicationSubmit(version=application.version, max_apr=application.max_apr)
            await service.submit_application(session, application.user_id, application.id, body)
        elif target is ApplicationStatus.WITHDRAWN:
            await service.withdraw_application(session, application.user_id, application.id)
        elif is_submitted:
            await decisions.start_review(session, decision)
        elif target is ApplicationStatus.REJECTED:
            reason = ApplicationRejectionReason.INSUFFICIENT_INCOME
            await decisions.reject_application(session, decision, reason)
        elif application.status is ApplicationStatus.UNDER_REVIEW:
            terms = ApprovedTerms(
                approved_amount=8_000_000, approved_term_months=12, approved_apr=Decimal(26)
            )
            await decisions.approve_application(session, decision, terms)
        else:
            await decisions.mark_disbursed(session, decision)


async def create_sample_land(session: AsyncSession, user_id: uuid.UUID) -> Collateral:
    pages = [
        draw_specimen("Land title", ["No. 0106-0482", "Xaythany, Vientiane Capital"]),
        draw_specimen("Land survey", ["No. 0106-0482", "3,200 square metres"]),
    ]
    body = LandCollateralCreate(
        type=CollateralType.LAND,
        description="Rice field, Xaythany",
        estimated_value=180_000_000,
        details=LandDetails(title_number="0106-0482", area_square_meters=3200),
        photo_keys=[await store_specimen(session, user_id, page) for page in pages],
    )
    return await create_collateral(session, user_id, body)


async def create_sample_vehicle(session: AsyncSession, user_id: uuid.UUID) -> Collateral:
    page = draw_specimen("Vehicle registration", ["Honda Wave 110", "2022"])
    body = VehicleCollateralCreate(
        type=CollateralType.VEHICLE,
        description="Motorbike",
        estimated_value=14_000_000,
        details=VehicleDetails(plate="ກຂ 4821", make="Honda", year=2022),
        photo_keys=[await store_specimen(session, user_id, page)],
    )
    return await create_collateral(session, user_id, body)
