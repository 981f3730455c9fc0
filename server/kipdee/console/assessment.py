"""The figures and warnings on the review page of an application."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.applications.models import LoanApplication
from kipdee.applications.schemas import ApprovedTerms
from kipdee.applications.status import LOAN_STATUSES, UNDECIDED_STATUSES
from kipdee.collateral.models import Collateral, CollateralStatus
from kipdee.console.queries.collateral import list_application_collateral
from kipdee.console.queries.customers import Customer, get_customer
from kipdee.kyc.models import KycKind
from kipdee.products.repayment import calculate_monthly_payment

ACTIVE_STATUSES = UNDECIDED_STATUSES | LOAN_STATUSES
INCOME_FIELD_BY_KIND = {KycKind.INDIVIDUAL: "monthly_income", KycKind.BUSINESS: "monthly_revenue"}


def get_current_terms(application: LoanApplication) -> ApprovedTerms:
    """Return the approved terms, or before approval the requested ones at the maximum APR."""
    if application.approved_amount is not None:
        return ApprovedTerms.model_validate(application)
    return ApprovedTerms(
        approved_amount=application.amount,
        approved_term_months=application.term_months,
        approved_apr=application.max_apr,
    )


@dataclass(frozen=True)
class Assessment:
    application: LoanApplication
    terms: ApprovedTerms
    customer: Customer
    collateral: Sequence[Collateral]

    @property
    def monthly_payment(self) -> int:
        terms = self.terms
        return calculate_monthly_payment(
            terms.approved_amount, terms.approved_apr, terms.approved_term_months
        )

    @property
    def monthly_income(self) -> int:
        profile = self.customer.profile
        return profile.fields[INCOME_FIELD_BY_KIND[profile.kind]] if profile else 0

    @property
    def payment_to_income_ratio(self) -> float | None:
        return self.monthly_payment / self.monthly_income if self.monthly_income else None

    @property
    def collateral_value(self) -> int:
        return self.sum_collateral(CollateralStatus.VERIFIED, CollateralStatus.UNVERIFIED)

    @property
    def verified_collateral_value(self) -> int:
        return self.sum_collateral(CollateralStatus.VERIFIED)

    @property
    def collateral_to_amount_ratio(self) -> float:
        return self.collateral_value / self.terms.approved_amount

    @property
    def shared_collateral(self) -> list[tuple[Collateral, LoanApplication]]:
        """Pairs each item with every other active application that it backs."""
        return [
            (item, other)
            for item in self.collateral
            for other in item.applications
            if other.id != self.application.id and other.status in ACTIVE_STATUSES
        ]

    def sum_collateral(self, *statuses: CollateralStatus) -> int:
        return sum(item.estimated_value for item in self.collateral if item.status in statuses)


async def assess_application(session: AsyncSession, application: LoanApplication) -> Assessment:
    return Assessment(
        application,
        get_current_terms(application),
        await get_customer(session, application.user_id),
        await list_application_collateral(session, application.id),
    )
