"""The annuity formula in exact arithmetic, because a float error can add 1,000 LAK."""

import math
from decimal import Decimal
from fractions import Fraction

PAYMENT_ROUNDING_LAK = 1000


def calculate_exact_payment(amount: int, apr: Decimal, term_months: int) -> Fraction:
    monthly_rate = Fraction(apr) / 1200
    if monthly_rate == 0:
        return Fraction(amount, term_months)
    return amount * monthly_rate / (1 - (1 + monthly_rate) ** -term_months)


def calculate_monthly_payment(amount: int, apr: Decimal, term_months: int) -> int:
    """Return the indicative payment, rounded up to 1,000 LAK."""
    exact_payment = calculate_exact_payment(amount, apr, term_months)
    return math.ceil(exact_payment / PAYMENT_ROUNDING_LAK) * PAYMENT_ROUNDING_LAK
