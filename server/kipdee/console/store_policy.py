"""The limits that Apple's and Google's stores set for personal loans."""

from kipdee.products.models import LoanProduct

MAX_APR = 36
# The stores refuse loans that must be repaid in full within 60 days.
MIN_TERM_MONTHS = 3


def violates_store_policy(product: LoanProduct) -> bool:
    return product.active and (
        product.max_apr > MAX_APR or product.min_term_months < MIN_TERM_MONTHS
    )
