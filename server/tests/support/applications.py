from decimal import Decimal
from functools import partial

from kipdee.applications import decisions
from kipdee.applications.models import ApplicationRejectionReason
from kipdee.applications.schemas import ApprovedTerms

# Within the ranges of BUSINESS_LOAN, which `Factory.create_product` stores by default.
APPLICATION_FIELDS = {
    "amount": 25_000_000,
    "termMonths": 18,
    "purposeCategory": "working_capital",
    "purposeText": "Stock for my shop before Lao New Year.",
}
APPROVED_TERMS = ApprovedTerms(
    approved_amount=20_000_000, approved_term_months=12, approved_apr=Decimal(26)
)
APPLICATION_DECISION_BY_STATUS = {
    "under_review": decisions.start_review,
    "approved": partial(decisions.approve_application, terms=APPROVED_TERMS),
    "rejected": partial(
        decisions.reject_application, reason=ApplicationRejectionReason.INSUFFICIENT_INCOME
    ),
    "disbursed": decisions.mark_disbursed,
}
# The statuses that a draft passes through to reach each status.
STATUS_PATHS = {
    "draft": [],
    "submitted": ["submitted"],
    "withdrawn": ["submitted", "withdrawn"],
    "under_review": ["submitted", "under_review"],
    "approved": ["submitted", "under_review", "approved"],
    "rejected": ["submitted", "under_review", "rejected"],
    "disbursed": ["submitted", "under_review", "approved", "disbursed"],
}
NON_DRAFT_STATUSES = [status for status in STATUS_PATHS if status != "draft"]


async def post_application(customer, product, **overrides):
    body = APPLICATION_FIELDS | {"productId": str(product.id)} | overrides
    return await customer.post("/applications", json=body)


async def patch_application(customer, application, **body):
    return await customer.patch(f"/applications/{application['id']}", json=body)


async def reload_application(customer, application):
    return (await customer.get(f"/applications/{application['id']}")).raise_for_status().json()


async def post_submit(customer, application, **overrides):
    """Submit with the `version` and `maxApr` in `application`."""
    body = {"version": application["version"], "maxApr": application["maxApr"]} | overrides
    return await customer.post(f"/applications/{application['id']}/submit", json=body)


async def post_withdraw(customer, application):
    return await customer.post(f"/applications/{application['id']}/withdraw")
