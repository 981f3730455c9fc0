import asyncio
import uuid

import pytest

from kipdee.applications.models import LoanApplication
from tests.support.applications import (
    APPLICATION_FIELDS,
    NON_DRAFT_STATUSES,
    patch_application,
    post_application,
    reload_application,
)
from tests.support.limits import copy_row
from tests.support.responses import count_status_codes, get_error, get_field_errors, get_ids

PURPOSE_CATEGORIES = [
    "working_capital",
    "equipment",
    "agriculture",
    "education",
    "health",
    "housing",
    "vehicle",
    "other",
]


async def test_create_stores_a_draft(customer, product):
    response = await post_application(customer, product)

    application = await reload_application(customer, response.json())
    expected = APPLICATION_FIELDS | {"status": "draft", "reference": None, "timeline": []}
    assert application.items() >= expected.items()


async def test_create_needs_only_a_product(customer, product):
    response = await customer.post("/applications", json={"productId": str(product.id)})

    assert response.status_code == 201


async def test_create_is_refused_without_a_kyc_profile(factory, product):
    response = await post_application(await factory.create_customer(), product)

    assert get_error(response) == (409, "kyc_not_approved")


@pytest.mark.parametrize("kyc_status", ["draft", "pending", "rejected"])
async def test_create_is_refused_until_kyc_is_approved(factory, product, kyc_status):
    customer = await factory.create_customer()
    await factory.create_kyc(customer, kyc_status)

    response = await post_application(customer, product)

    assert get_error(response) == (409, "kyc_not_approved")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("amount", 5_000_000),
        ("amount", 100_000_000),
        ("termMonths", 6),
        ("termMonths", 36),
        ("purposeText", "Rice"),
        pytest.param("purposeText", "🌾" * 500, id="500_code_points"),
        *(("purposeCategory", category) for category in PURPOSE_CATEGORIES),
    ],
)
async def test_create_accepts_a_valid_field(customer, product, field_name, value):
    response = await post_application(customer, product, **{field_name: value})

    assert response.json()[field_name] == value


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("amount", 4_999_999, "out_of_range"),
        ("amount", 100_000_001, "out_of_range"),
        ("amount", 5_000_000.5, "invalid"),
        ("amount", "5000000", "invalid"),
        ("termMonths", 5, "out_of_range"),
        ("termMonths", 37, "out_of_range"),
        ("purposeCategory", "holiday", "invalid"),
        pytest.param("purposeText", "ກ" * 501, "too_long", id="501_code_points"),
    ],
)
async def test_create_refuses_an_invalid_field(customer, product, field_name, value, expected_code):
    response = await post_application(customer, product, **{field_name: value})

    assert get_field_errors(response) == {field_name: expected_code}


async def test_create_stores_the_largest_amount(factory, customer):
    product = await factory.create_product(max_amount=999_999_999_999)

    response = await post_application(customer, product, amount=999_999_999_999)

    assert response.json()["amount"] == 999_999_999_999


async def test_create_refuses_an_inactive_product(factory, customer):
    response = await post_application(customer, await factory.create_product(active=False))

    assert get_error(response) == (409, "product_inactive")


async def test_create_returns_404_for_an_unknown_product(customer):
    response = await customer.post("/applications", json={"productId": str(uuid.uuid4())})

    assert get_error(response) == (404, "not_found")


async def test_create_with_an_existing_id_updates_that_draft(customer, product, draft):
    await post_application(customer, product, id=draft["id"], amount=9_000_000)

    [application] = (await customer.get("/applications")).json()
    assert (application["id"], application["amount"]) == (draft["id"], 9_000_000)


async def test_create_with_the_id_of_a_submitted_application_is_refused(factory, customer, product):
    application = await factory.create_application(customer, "submitted")

    response = await post_application(customer, product, id=application["id"])

    assert get_error(response) == (409, "application_locked")


@pytest.mark.usefixtures("full_pool")
async def test_50_parallel_creates_with_one_id_store_one_draft(customer, product):
    draft_id = str(uuid.uuid4())

    responses = await asyncio.gather(
        *(post_application(customer, product, id=draft_id) for _ in range(50))
    )

    assert count_status_codes(responses) == {201: 50}
    assert get_ids((await customer.get("/applications")).json()) == [draft_id]


async def test_201st_application_is_refused(engine, customer, product, draft):
    await copy_row(engine, LoanApplication, draft["id"], 199)

    response = await post_application(customer, product)

    assert get_error(response) == (409, "application_limit_reached")


@pytest.mark.usefixtures("full_pool")
async def test_parallel_creates_stop_at_200_applications(engine, customer, product, draft):
    await copy_row(engine, LoanApplication, draft["id"], 198)

    responses = await asyncio.gather(*(post_application(customer, product) for _ in range(10)))

    assert count_status_codes(responses) == {201: 1, 409: 9}


async def test_application_limit_is_per_user(factory, engine, product, draft):
    await copy_row(engine, LoanApplication, draft["id"], 199)

    response = await post_application(await factory.create_approved_customer(), product)

    assert response.status_code == 201


@pytest.mark.parametrize("changes", [{"amount": 9_000_000}, {"termMonths": None}])
async def test_patch_changes_only_the_given_fields(customer, draft, changes):
    await patch_application(customer, draft, **changes)

    application = await reload_application(customer, draft)
    assert application.items() >= (APPLICATION_FIELDS | changes).items()


async def test_patch_switches_the_product(factory, customer, draft):
    other_product = await factory.create_product(name_en="Farming loan", max_apr=28)

    application = (await patch_application(customer, draft, productId=str(other_product.id))).json()

    assert (application["productNameEn"], application["maxApr"]) == ("Farming loan", "28.00")


async def test_patch_checks_the_stored_amount_against_a_new_product(factory, customer, draft):
    other_product = await factory.create_product(max_amount=20_000_000)

    response = await patch_application(customer, draft, productId=str(other_product.id))

    assert get_field_errors(response) == {"amount": "out_of_range"}


async def test_refused_patch_changes_nothing(customer, draft):
    await patch_application(customer, draft, purposeText="A new purpose.", termMonths=37)

    assert await reload_application(customer, draft) == draft


@pytest.mark.parametrize("status", NON_DRAFT_STATUSES)
@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_only_a_draft_can_be_changed_or_deleted(factory, customer, method, status):
    application = await factory.create_application(customer, status)

    response = await customer.request(method, f"/applications/{application['id']}", json={})

    assert get_error(response) == (409, "application_locked")


async def test_delete_removes_a_draft(customer, draft):
    await customer.delete(f"/applications/{draft['id']}")

    assert (await customer.get("/applications")).json() == []


async def test_list_is_newest_first(factory, customer, draft):
    newer_application = await factory.create_application(customer, "submitted")

    response = await customer.get("/applications")

    assert get_ids(response.json()) == [newer_application["id"], draft["id"]]
