import asyncio
from datetime import timedelta

import pytest

from kipdee.clock import get_local_date
from kipdee.database import open_session
from kipdee.kyc.service import find_kyc
from tests.support.history import list_events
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


@pytest.mark.parametrize("status", ["pending", "approved"])
async def test_put_returns_409_when_the_profile_is_read_only(factory, customer, status):
    await factory.create_kyc(customer, status)

    response = await customer.put("/kyc", json=await create_kyc_body(customer))

    assert get_error(response) == (409, "kyc_locked")


async def test_put_changes_the_kind_and_keeps_the_rejected_status(factory, customer):
    await factory.create_kyc(customer, "rejected")

    profile = (await customer.put("/kyc", json=await create_kyc_body(customer, "business"))).json()

    assert (profile["kind"], profile["status"]) == ("business", "rejected")


async def test_put_stores_normalized_values_for_search_and_duplicate_detection(engine, customer):
    body = await create_kyc_body(customer, "business", document={"number": "PA-໐໑໒ 345"})

    await customer.put("/kyc", json=body)

    async with open_session(engine) as session:
        profile = await find_kyc(session, customer.user_id)
    assert profile.search_text == "phonthan minimart noy phommachanh"
    assert profile.document.normalized_number == "pa012345"


async def test_repeated_put_keeps_one_profile(factory, customer):
    profile = await factory.create_kyc(customer, "draft")

    response = await customer.put("/kyc", json=await create_kyc_body(customer))

    assert response.json() == profile


async def test_submit_returns_404_before_the_first_save(customer):
    response = await customer.post("/kyc/submit")

    assert get_error(response) == (404, "not_found")


async def test_submit_refuses_a_document_that_expired_after_the_save(
    factory, customer, advance_clock
):
    expiry_date = get_local_date() + timedelta(days=1)
    await factory.create_kyc(customer, "draft", document={"expiryDate": expiry_date.isoformat()})
    advance_clock(days=2)
    customer = await factory.sign_in(customer)

    response = await customer.post("/kyc/submit")

    assert get_field_errors(response) == {"expiryDate": "document_expired"}


async def test_resubmit_keeps_the_fields_and_photos(factory, customer):
    rejected_profile = await factory.create_kyc(customer, "rejected")

    profile = (await customer.post("/kyc/submit")).json()

    assert profile["fields"] == rejected_profile["fields"]
    assert profile["document"] == rejected_profile["document"]


async def test_resubmit_clears_the_previous_decision(factory, customer):
    await factory.create_kyc(customer, "rejected")

    profile = (await customer.post("/kyc/submit")).json()

    assert [profile[name] for name in ("rejectionReason", "officerNote", "decidedAt")] == [None] * 3


@pytest.mark.parametrize("status", ["pending", "approved"])
async def test_repeated_submit_returns_the_current_profile(factory, customer, status):
    profile = await factory.create_kyc(customer, status)

    response = await customer.post("/kyc/submit")

    assert response.json() == profile


@pytest.mark.usefixtures("full_pool")
async def test_50_parallel_submits_record_one_event(factory, customer):
    profile = await factory.create_kyc(customer, "draft")

    await asyncio.gather(*(customer.post("/kyc/submit") for _ in range(50)))

    assert await list_events(customer, profile) == [("kyc_submitted", "pending")]
