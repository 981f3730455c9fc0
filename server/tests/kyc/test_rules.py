from datetime import UTC, datetime

import pytest

from tests.support.kyc import ADDRESS, create_kyc_body
from tests.support.responses import get_field_errors


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    """It is 15 March 2027 in Vientiane, and still 14 March in UTC."""
    time_machine.move_to(datetime(2027, 3, 14, 17, 30, tzinfo=UTC))


async def put_kyc(customer, **overrides):
    return await customer.put("/kyc", json=await create_kyc_body(customer, **overrides))


@pytest.mark.parametrize(
    "fields",
    [
        {"dateOfBirth": "2009-03-15"},
        {"dateOfBirth": "2008-02-29"},
        {"fullName": "ນ້ອຍ"},
        {"fullName": "ນ" * 100},
        {"gender": "other", "occupation": "other"},
        {"monthlyIncome": 0},
        {"monthlyIncome": 999_999_999_999},
    ],
)
async def test_put_accepts_valid_individual_fields(customer, fields):
    response = await put_kyc(customer, fields=fields)

    assert response.json()["fields"].items() >= fields.items()


@pytest.mark.parametrize(
    ("kind", "field_name", "value", "expected_code"),
    [
        ("individual", "dateOfBirth", "2009-03-16", "underage"),
        ("individual", "dateOfBirth", "2533-05-15", "out_of_range"),
        ("individual", "dateOfBirth", "1990-02-30", "invalid"),
        ("individual", "dateOfBirth", "15/05/1990", "invalid"),
        ("individual", "dateOfBirth", "1990-05-15T00:00:00Z", "invalid"),
        ("individual", "dateOfBirth", 0, "invalid"),
        ("individual", "fullName", "   ", "too_short"),
        ("individual", "fullName", "123", "invalid_name"),
        ("individual", "fullName", "n" * 101, "too_long"),
        ("individual", "gender", "unknown", "invalid"),
        ("individual", "maritalStatus", "unknown", "invalid"),
        ("individual", "occupation", "unknown", "invalid"),
        ("individual", "monthlyIncome", -1, "out_of_range"),
        ("individual", "monthlyIncome", 1_000_000_000_000, "out_of_range"),
        ("individual", "monthlyIncome", 1000.5, "invalid"),
        ("individual", "contactPhone", "12345", "invalid_phone"),
        ("business", "businessName", "", "too_short"),
        ("business", "businessType", "unknown", "invalid"),
        ("business", "ownerName", ".", "invalid_name"),
        ("business", "phone", "12345", "invalid_phone"),
        ("business", "registrationNumber", "1" * 33, "too_long"),
    ],
)
async def test_put_refuses_an_invalid_field(customer, kind, field_name, value, expected_code):
    response = await put_kyc(customer, kind=kind, fields={field_name: value})

    assert get_field_errors(response) == {field_name: expected_code}


@pytest.mark.parametrize(
    ("address", "expected_errors"),
    [
        ({"province": "02"}, {"district": "invalid"}),
        ({"district": "0199"}, {"district": "invalid"}),
        ({"province": "99", "district": "9901"}, {"district": "invalid"}),
        ({"province": "Vientiane"}, {"province": "invalid"}),
        ({"village": " "}, {"village": "too_short"}),
    ],
)
async def test_put_refuses_an_invalid_address(customer, address, expected_errors):
    response = await put_kyc(customer, fields={"address": ADDRESS | address})

    assert get_field_errors(response) == expected_errors


async def test_put_normalizes_the_contact_phone(customer):
    response = await put_kyc(customer, fields={"contactPhone": "020 5555 1234"})

    assert response.json()["fields"]["contactPhone"] == "+8562055551234"


@pytest.mark.parametrize(
    "document",
    [
        {"docType": "passport", "expiryDate": "2030-01-01", "backKey": None},
        {"docType": "family_book", "backKey": None},
        {"docType": "family_book"},
        {"issueDate": "2027-03-15"},
        {"expiryDate": "2027-03-15"},
        {"number": "ກ"},
        {"number": "1" * 32},
    ],
)
async def test_put_accepts_a_valid_document(customer, document):
    body = await create_kyc_body(customer, document=document)

    response = await customer.put("/kyc", json=body)

    assert response.json()["document"] == body["document"]


@pytest.mark.parametrize(
    ("document", "expected_errors"),
    [
        ({"backKey": None}, {"backKey": "required"}),
        ({"frontKey": None}, {"frontKey": "invalid"}),
        ({"docType": "passport"}, {"expiryDate": "required"}),
        ({"issueDate": "2027-03-16"}, {"issueDate": "date_in_future"}),
        ({"expiryDate": "2027-03-14"}, {"expiryDate": "document_expired"}),
        ({"expiryDate": "2571-01-01"}, {"expiryDate": "out_of_range"}),
        ({"number": " "}, {"number": "too_short"}),
        ({"number": "1" * 33}, {"number": "too_long"}),
    ],
)
async def test_put_refuses_an_invalid_document(customer, document, expected_errors):
    response = await put_kyc(customer, document=document)

    assert get_field_errors(response) == expected_errors


async def test_put_stores_only_the_front_of_a_passport(customer):
    response = await put_kyc(customer, document={"docType": "passport", "expiryDate": "2030-01-01"})

    assert response.json()["document"]["backKey"] is None


async def test_put_requires_the_document_of_a_business_owner(customer):
    body = await create_kyc_body(customer, "business")
    del body["document"]

    response = await customer.put("/kyc", json=body)

    assert get_field_errors(response) == {"document": "required"}
