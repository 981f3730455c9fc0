"""Checks that a product's representative example agrees with its ranges and maximum APR."""

import math

from kipdee.errors import check_range
from kipdee.products.repayment import calculate_exact_payment
from kipdee.products.schemas import ProductFields
from kipdee.schemas import MAX_AMOUNT, MAX_TERM_MONTHS


def check_disclosure(product: ProductFields) -> None:
    amount, term, fees = product.example_amount, product.example_term, product.example_fees
    check_range("maxAmount", product.max_amount, product.min_amount, MAX_AMOUNT)
    check_range("maxTermMonths", product.max_term_months, product.min_term_months, MAX_TERM_MONTHS)
    check_range("exampleAmount", amount, product.min_amount, product.max_amount)
    check_range("exampleTerm", term, product.min_term_months, product.max_term_months)
    check_range("exampleFees", fees, 0, amount - 1)

    # Fees are paid up front, so the APR applies to what the customer receives.
    max_monthly = math.ceil(calculate_exact_payment(amount - fees, product.max_apr, term))
    min_monthly = min(amount // term, max_monthly)
    check_range("exampleMonthly", product.example_monthly, min_monthly, max_monthly)

    expected_total = product.example_monthly * term + fees
    check_range("exampleTotal", product.example_total, expected_total, expected_total)
