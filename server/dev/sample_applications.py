"""Gives one customer collateral and an application in every status."""

import uuid
from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample_clock import backdate_writes
from dev.sample_collateral import create_sample_land, create_sample_vehicle
from dev.sample_customers import create_decision
from kipdee.applications import decisions, service
from kipdee.applications.models import (
    ApplicationRejectionReason,
    ApplicationStatus,
    LoanApplication,
    PurposeCategory,
)
from kipdee.applications.schemas import ApplicationCreate, ApplicationSubmit, ApprovedTerms
from kipdee.collateral.decisions import verify_collateral
from kipdee.products.models import LoanProduct, ProductCategory
from kipdee.staff.models import StaffMember


@dataclass(frozen=True)
class StatusChange:
    status: ApplicationStatus
    age_days: float
    note: str | None = None
    terms: ApprovedTerms | None = None


@dataclass(frozen=True)
class SampleApplication:
    product_category: ProductCategory
    amount: int
    term_months: int
    purpose_category: PurposeCategory
    purpose_text: str
    age_days: float
    changes: list[StatusChange]
    has_collateral: bool = False


# Oldest first, so that the references ascend with the dates.
SAMPLE_APPLICATIONS = [
    SampleApplication(
        product_category=ProductCategory.AGRICULTURE,
        amount=8_000_000,
        term_months=12,
        purpose_category=PurposeCategory.AGRICULTURE,
        purpose_text="Seed and fertiliser for the wet season.",
        age_days=72.1,
        changes=[
            StatusChange(ApplicationStatus.SUBMITTED, 72),
            StatusChange(ApplicationStatus.UNDER_REVIEW, 71.1),
            StatusChange(
                ApplicationStatus.APPROVED,
                68.2,
                terms=ApprovedTerms(
                    approved_amount=8_000_000, approved_term_months=12, approved_apr=Decimal(26)
                ),
            ),
            StatusChange(ApplicationStatus.DISBURSED, 66.05, "Paid into your savings account."),
        ],
    ),
    SampleApplication(
        product_category=ProductCategory.SALARY,
        amount=3_000_000,
        term_months=6,
        purpose_category=PurposeCategory.HEALTH,
        purpose_text="Dental treatment for my mother.",
        age_days=51.2,
        changes=[
            StatusChange(ApplicationStatus.SUBMITTED, 51.15),
            StatusChange(ApplicationStatus.WITHDRAWN, 49.9),
        ],
    ),
    SampleApplication(
        product_category=ProductCategory.BUSINESS,
        amount=90_000_000,
        term_months=24,
        purpose_category=PurposeCategory.VEHICLE,
        purpose_text="A delivery truck for the shop.",
        age_days=37,
        changes=[
            StatusChange(ApplicationStatus.SUBMITTED, 36.9),
            StatusChange(ApplicationStatus.UNDER_REVIEW, 35.2),
            StatusChange(
                ApplicationStatus.REJECTED, 32.1, "You are welcome to apply for a smaller amount."
            ),
        ],
    ),
    SampleApplication(
        product_category=ProductCategory.AGRICULTURE,
        amount=15_000_000,
        term_months=18,
        purpose_category=PurposeCategory.EQUIPMENT,
        purpose_text="A water pump and irrigation pipes.",
        age_days=16.2,
        changes=[
            StatusChange(ApplicationStatus.SUBMITTED, 16.1),
            StatusChange(
                ApplicationStatus.UNDER_REVIEW, 14.95, "Please bring the quote for the pump."
            ),
            StatusChange(
                ApplicationStatus.APPROVED,
                9.15,
                "Visit the branch with your ID card to sign.",
                ApprovedTerms(
                    approved_amount=12_000_000, approved_term_months=18, approved_apr=Decimal(24)
                ),
            ),
        ],
    ),
    SampleApplication(
        product_category=ProductCategory.SALARY,
        amount=4_000_000,
        term_months=6,
        purpose_category=PurposeCategory.EDUCATION,
        purpose_text="School fees for the next term.",
        age_days=6,
        changes=[],
    ),
    SampleApplication(
        product_category=ProductCategory.SALARY,
        amount=6_000_000,
        term_months=12,
        purpose_category=PurposeCategory.HOUSING,
        purpose_text="Repair the roof before the rains.",
        age_days=4,
        changes=[StatusChange(ApplicationStatus.SUBMITTED, 3.9)],
    ),
    SampleApplication(
        product_category=ProductCategory.BUSINESS,
        amount=25_000_000,
        term_months=18,
        purpose_category=PurposeCategory.WORKING_CAPITAL,
        purpose_text="Stock for my shop before Lao New Year.",
        age_days=2.2,
        changes=[
            StatusChange(ApplicationStatus.SUBMITTED, 2.1),
            StatusChange(
                ApplicationStatus.UNDER_REVIEW, 0.1, "We will call you to arrange a visit."
            ),
        ],
        has_collateral=True,
    ),
]


async def create_sample_applications(
    session: AsyncSession, user_id: uuid.UUID, officer: StaffMember, products: list[LoanProduct]
) -> None:
    async with backdate_writes(session, days=40):
        vehicle = await create_sample_vehicle(session, user_id)
    async with backdate_writes(session, days=38.1):
        await verify_collateral(session, await create_decision(session, officer, vehicle))
    async with backdate_writes(session, days=2.25):
        land = await create_sample_land(session, user_id)

    product_ids = {product.category: product.id for product in products}
    for sample in SAMPLE_APPLICATIONS:
        body = ApplicationCreate(
            product_id=product_ids[sample.product_category],
            amount=sample.amount,
            term_months=sample.term_months,
            purpose_category=sample.purpose_category,
            purpose_text=sample.purpose_text,
            collateral_ids=[land.id] if sample.has_collateral else [],
        )
        async with backdate_writes(session, days=sample.age_days):
            application = await service.create_application(session, user_id, body)
        for change in sample.changes:
            async with backdate_writes(session, days=change.age_days):
                await apply_status_change(session, officer, application, change)


async def apply_status_change(
    session: AsyncSession, officer: StaffMember, application: LoanApplication, change: StatusChange
) -> None:
    decision = await create_decision(session, officer, application, change.note)
    match change.status:
        case ApplicationStatus.SUBMITTED:
            body = ApplicationSubmit(version=application.version, max_apr=application.max_apr)
            await service.submit_application(session, application.user_id, application.id, body)
        case ApplicationStatus.WITHDRAWN:
            await service.withdraw_application(session, application.user_id, application.id)
        case ApplicationStatus.UNDER_REVIEW:
            await decisions.start_review(session, decision)
        case ApplicationStatus.REJECTED:
            reason = ApplicationRejectionReason.INSUFFICIENT_INCOME
            await decisions.reject_application(session, decision, reason)
        case ApplicationStatus.APPROVED:
            assert change.terms is not None, "status=approved requires terms"
            await decisions.approve_application(session, decision, change.terms)
        case ApplicationStatus.DISBURSED:
            await decisions.mark_disbursed(session, decision)
