"""The cases that the app and the server must agree on."""

import json
from decimal import Decimal

import pytest
from pydantic import TypeAdapter, ValidationError

from dev.environment import ROOT_DIRECTORY
from kipdee.collateral.details import Measurement
from kipdee.products.repayment import calculate_monthly_payment
from kipdee.schemas import PersonName, PhoneNumber
from kipdee.typed_input import parse_amount, parse_decimal

INPUT_CASES = json.loads((ROOT_DIRECTORY / "test-data" / "input-cases.json").read_bytes())


def get_text_cases(group_name):
    return [(case["input"], case["expected"]) for case in INPUT_CASES[group_name]]


def validate_or_none(field_type, value):
    try:
        return TypeAdapter(field_type).validate_python(value)
    except ValidationError:
        return None


def test_every_group_has_a_test():
    expected_groups = {"phoneNumber", "amount", "weightOrArea", "fullName", "monthlyPayment"}

    assert INPUT_CASES.keys() == expected_groups


@pytest.mark.parametrize(("text", "expected"), get_text_cases("phoneNumber"))
def test_phone_number_is_normalized_or_refused(text, expected):
    assert validate_or_none(PhoneNumber, text) == expected


@pytest.mark.parametrize(("text", "expected"), get_text_cases("amount"))
def test_amount_is_parsed_or_refused(text, expected):
    assert parse_amount(text) == expected


@pytest.mark.parametrize(("text", "expected"), get_text_cases("weightOrArea"))
def test_weight_or_area_is_parsed_or_refused(text, expected):
    assert validate_or_none(Measurement, parse_decimal(text)) == expected


@pytest.mark.parametrize(("text", "expected"), get_text_cases("fullName"))
def test_full_name_is_normalized_or_refused(text, expected):
    assert validate_or_none(PersonName, text) == expected


@pytest.mark.parametrize("case", INPUT_CASES["monthlyPayment"])
def test_monthly_payment_equals_the_expected_amount(case):
    apr = Decimal(str(case["apr"]))

    assert calculate_monthly_payment(case["amount"], apr, case["termMonths"]) == case["expected"]
