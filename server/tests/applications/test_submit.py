import asyncio
import re

import pytest
from sqlalchemy import update

from kipdee.applications.models import LoanApplication
from kipdee.clock import get_current_time
from kipdee.database import open_session
from kipdee.kyc.models import KycProfile, KycStatus
from tests.support.applications import (
    NON_DRAFT_STATUSES,
    patch_application,
    post_application,
    post_submit,
    reload_application,
)
from tests.support.history import list_events
from tests.support.responses import count_status_codes, get_error, get_field_errors


async def test_submit_assigns_a_reference(customer, draft):
    response = await post_submit(customer, draft)

    assert re.fullmatch(r"KD-\d{6}", response.json()["reference"])


async def test_submit_records_the_declaration_time(engine, customer, draft, freeze_clock):
    await post_submit(customer, draft)

    async with open_session(engine) as session:
        application = await session.get_one(LoanApplication, draft["id"])
    assert application.declared_at == application.submitted_at == get_current_time()


async def test_submitted_application_keeps_the_disclosed_names_and_apr(factory, customer, product):
    application = await factory.create_application(customer, "submitted", product)

    await factory.update_product(product.id, name_lo="ເງິນກູ້ໃໝ່", name_en="New loan", max_apr=35)

    assert await reload_application(customer, application) == application


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("amount", None, "required"),
        ("termMonths", None, "required"),
        ("purposeCategory", None, "required"),
        ("purposeText", None, "required"),
        ("purposeText", " " * 10, "required"),
        ("purposeText", "🌾" * 9, "too_short"),
    ],
)
async def test_submit_refuses_an_incomplete_draft(
    factory, customer, field_name, value, expected_code
):
    draft = await factory.create_application(customer, **{field_name: value})

    response = await post_submit(customer, draft)

    assert get_field_errors(response) == {field_name: expected_code}


async def test_submit_accepts_a_purpose_of_10_characters(factory, customer):
    draft = await factory.create_application(customer, purposeText="ກ" * 10)

    response = await post_submit(customer, draft)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("product_changes", "expected_error"),
    [
        ({"active": False}, (409, "product_inactive")),
        ({"max_apr": 31}, (409, "max_apr_changed")),
        ({"max_apr": 29}, (409, "max_apr_changed")),
        ({"max_amount": 24_999_999}, (422, "invalid_input")),
        ({"max_term_months": 17}, (422, "invalid_input")),
    ],
)
async def test_submit_checks_the_current_product(
    factory, customer, product, draft, product_changes, expected_error
):
    await factory.update_product(product.id, **product_changes)

    response = await post_submit(customer, draft)

    assert get_error(response) == expected_error


async def test_submit_checks_kyc_again(engine, customer, draft):
    async with open_session(engine) as session:
        await session.execute(update(KycProfile).values(status=KycStatus.PENDING))

    response = await post_submit(customer, draft)

    assert get_error(response) == (409, "kyc_not_approved")


async def test_submit_stores_a_changed_apr_that_the_customer_saw(factory, customer, product, draft):
    await factory.update_product(product.id, max_apr=31)

    response = await post_submit(customer, draft, maxApr="31.00")

    assert response.json()["maxApr"] == "31.00"


async def test_save_refreshes_the_apr_of_a_draft(factory, customer, product, draft):
    await factory.update_product(product.id, max_apr=31)

    response = await patch_application(customer, draft)

    assert response.json()["maxApr"] == "31.00"


async def test_submit_is_refused_when_the_draft_changed_after_review(customer, draft):
    await patch_application(customer, draft, amount=90_000_000)

    response = await post_submit(customer, draft)

    assert get_error(response) == (409, "version_conflict")


async def test_submit_succeeds_after_a_repeated_save(factory, customer, product):
    item = await factory.create_collateral(customer)
    draft = await factory.create_application(customer, "draft", product, collateralIds=[item["id"]])
    await post_application(customer, product, id=draft["id"], collateralIds=[item["id"]])

    response = await post_submit(customer, draft)

    assert response.status_code == 200


@pytest.mark.parametrize("status", NON_DRAFT_STATUSES)
async def test_repeated_submit_returns_the_current_record(factory, customer, status):
    application = await factory.create_application(customer, status)

    response = await post_submit(customer, application, version=1)

    assert response.json() == application


@pytest.mark.usefixtures("full_pool")
async def test_50_parallel_submits_record_one_event(customer, draft):
    responses = await asyncio.gather(*(post_submit(customer, draft) for _ in range(50)))

    assert count_status_codes(responses) == {200: 50}
    assert await list_events(customer, draft) == [("app_submitted", "submitted")]
