from decimal import Decimal
from fractions import Fraction

from hypothesis import given
from hypothesis import strategies as st

from kipdee.products.repayment import calculate_exact_payment, calculate_monthly_payment
from kipdee.schemas import MAX_AMOUNT

amounts = st.integers(1, MAX_AMOUNT)
aprs = st.decimals(Decimal(0), Decimal(100), places=2)
terms = st.integers(1, 120)


@given(amounts, aprs, terms)
def test_exact_payment_repays_the_loan_in_the_last_month(amount, apr, term_months):
    payment = calculate_exact_payment(amount, apr, term_months)

    balance = Fraction(amount)
    for _ in range(term_months):
        balance += balance * Fraction(apr) / 1200 - payment
    assert balance == 0


@given(amounts, aprs, terms)
def test_monthly_payment_is_the_exact_payment_rounded_up_to_1000(amount, apr, term_months):
    payment = calculate_monthly_payment(amount, apr, term_months)

    assert payment % 1000 == 0
    assert 0 <= payment - calculate_exact_payment(amount, apr, term_months) < 1000


@given(amounts, aprs, terms)
def test_longer_term_never_raises_the_monthly_payment(amount, apr, term_months):
    payment = calculate_monthly_payment(amount, apr, term_months)

    assert calculate_monthly_payment(amount, apr, term_months + 1) <= payment
