import pytest

from tests.support.kyc import create_kyc_body
from tests.support.responses import get_error, get_field_errors


async def test_get_returns_null_before_the_first_save(customer):
    response = await customer.get("/kyc")

    assert response.json() is None


@pytest.mark.parametrize("kind", ["individual", "business"])
async def test_put_stores_a_draft(customer, kind):
    body = await create_kyc_body(customer, kind)

    await customer.put("/kyc", json=body)

    profile = (await customer.get("/kyc")).json()
    assert profile.items() >= (body | {"status": "draft"}).items()


@pytest.mark.parametrize(
    ("document", "expected_errors"),
    [
        ({"backKey": None}, {"backKey": "required"}),
        ({"docType": "passport"}, {"expiryDate": "required"}),
        ({"issueDate": "2190-01-01"}, {"issueDate": "date_in_future"}),
        ({"expiryDate": "2024-01-01"}, {"expiryDate": "document_expired"}),
        ({"expiryDate": "2571-01-01"}, {"expiryDate": "out_of_range"}),
        ({"number": "1" * 33}, {"number": "too_long"}),
    ],
)
async def test_put_refuses_an_invalid_document(customer, document, expected_errors):
    response = await customer.put("/kyc", json=await create_kyc_body(customer, document=document))

    assert get_field_errors(response) == expected_errors


@pytest.mark.parametrize("status", ["pending", "approved"])
async def test_put_returns_409_when_the_profile_is_read_only(factory, customer, status):
    await factory.create_kyc(customer, status)

    response = await customer.put("/kyc", json=await create_kyc_body(customer))

    assert get_error(response) == (409, "kyc_locked")


async def test_put_changes_the_kind_and_keeps_the_rejected_status(factory, customer):
    await factory.create_kyc(customer, "rejected")

    profile = (await customer.put("/kyc", json=await create_kyc_body(customer, "business"))).json()

    assert (profile["kind"], profile["status"]) == ("business", "rejected")


@pytest.mark.parametrize("status", ["draft", "rejected"])
async def test_submit_sets_the_status_to_pending(factory, customer, status):
    await factory.create_kyc(customer, status)

    response = await customer.post("/kyc/submit")

    assert response.json()["status"] == "pending"


async def test_repeated_submit_records_one_event(factory, customer):
    await factory.create_kyc(customer, "pending")

    await customer.post("/kyc/submit")

    events = (await customer.get("/activity")).json()
    assert [event["kind"] for event in events] == ["kyc_submitted"]
