import asyncio
import uuid

import pytest

from kipdee.collateral.models import Collateral, CollateralStatus
from kipdee.collateral.status import change_collateral_status
from kipdee.database import open_session
from tests.support.applications import (
    NON_DRAFT_STATUSES,
    patch_application,
    post_submit,
    reload_application,
)
from tests.support.collateral import patch_collateral, post_collateral, reload_collateral
from tests.support.limits import copy_row
from tests.support.locks import commit_when_blocking
from tests.support.responses import count_status_codes, get_error, get_field_errors, get_ids


@pytest.fixture
async def item(factory, customer):
    return await factory.create_collateral(customer)


@pytest.fixture
async def linked_draft(factory, customer, item):
    return await factory.create_application(customer, collateralIds=[item["id"]])


async def test_draft_accepts_10_items(engine, customer, draft, item):
    await copy_row(engine, Collateral, item["id"], 9)
    collateral_ids = get_ids((await customer.get("/collateral")).json())

    response = await patch_application(customer, draft, collateralIds=collateral_ids)

    assert response.json()["collateralIds"] == sorted(collateral_ids)


async def test_draft_refuses_11_items(customer, draft):
    collateral_ids = [str(uuid.uuid4()) for _ in range(11)]

    response = await patch_application(customer, draft, collateralIds=collateral_ids)

    assert get_field_errors(response) == {"collateralIds": "too_long"}


async def test_repeated_id_links_the_item_once(customer, draft, item):
    response = await patch_application(customer, draft, collateralIds=[item["id"]] * 2)

    assert response.json()["collateralIds"] == [item["id"]]


async def test_patch_adds_an_item_to_the_linked_ones(factory, customer, linked_draft, item):
    collateral_ids = get_ids([item, await factory.create_collateral(customer)])

    response = await patch_application(customer, linked_draft, collateralIds=collateral_ids)

    assert response.json()["collateralIds"] == sorted(collateral_ids)


async def test_patch_with_an_empty_list_unlinks_every_item(customer, linked_draft):
    response = await patch_application(customer, linked_draft, collateralIds=[])

    assert response.json()["collateralIds"] == []


async def test_changing_only_the_links_increments_the_version(customer, linked_draft):
    response = await patch_application(customer, linked_draft, collateralIds=[])

    assert response.json()["version"] > linked_draft["version"]


async def test_rejected_item_cannot_be_linked(factory, customer, draft):
    item = await factory.create_collateral(customer, "rejected")

    response = await patch_application(customer, draft, collateralIds=[item["id"]])

    assert get_error(response) == (409, "collateral_rejected")


async def test_submit_refuses_an_item_rejected_after_the_save(
    factory, customer, linked_draft, item
):
    await factory.decide_collateral(item, "rejected")

    response = await post_submit(customer, linked_draft)

    assert get_error(response) == (409, "collateral_rejected")


async def test_submit_waits_for_a_concurrent_rejection(engine, customer, linked_draft, item):
    async with open_session(engine) as session:
        collateral = await session.get_one(Collateral, item["id"], with_for_update=True)
        await change_collateral_status(session, collateral, CollateralStatus.REJECTED)

        response = await commit_when_blocking(session, post_submit(customer, linked_draft))

    assert get_error(response) == (409, "collateral_rejected")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_submit_is_refused_when_an_item_changed_after_review(
    customer, linked_draft, item, method
):
    await customer.request(method, f"/collateral/{item['id']}", json={"estimatedValue": 1})

    response = await post_submit(customer, linked_draft)

    assert get_error(response) == (409, "version_conflict")


async def test_deleting_an_item_unlinks_it_from_drafts(customer, linked_draft, item):
    await customer.delete(f"/collateral/{item['id']}")

    assert (await reload_application(customer, linked_draft))["collateralIds"] == []


async def test_deleting_a_draft_keeps_its_items(customer, linked_draft, item):
    (await customer.delete(f"/applications/{linked_draft['id']}")).raise_for_status()

    assert await reload_collateral(customer, item) == item


@pytest.mark.parametrize("status", NON_DRAFT_STATUSES)
@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_non_draft_application_locks_its_items(factory, customer, item, method, status):
    await factory.create_application(customer, status, collateralIds=[item["id"]])

    response = await customer.request(method, f"/collateral/{item['id']}", json={})

    assert get_error(response) == (409, "collateral_locked")


async def test_create_with_the_id_of_a_locked_item_is_refused(customer, linked_draft, item):
    await post_submit(customer, linked_draft)

    response = await post_collateral(customer, id=item["id"], estimatedValue=1)

    assert get_error(response) == (409, "collateral_locked")


@pytest.mark.usefixtures("linked_draft")
async def test_item_names_only_the_applications_that_lock_it(factory, customer, item):
    submitted = await factory.create_application(customer, "submitted", collateralIds=[item["id"]])

    item = await reload_collateral(customer, item)

    expected = [{"id": submitted["id"], "reference": submitted["reference"]}]
    assert item["lockingApplications"] == expected


@pytest.mark.usefixtures("full_pool")
async def test_25_edits_against_25_submits_are_serialized(customer, linked_draft, item):
    pairs = await asyncio.gather(
        *(
            asyncio.gather(
                patch_collateral(customer, item, estimatedValue=1),
                post_submit(customer, linked_draft),
            )
            for _ in range(25)
        )
    )

    edits, submits = zip(*pairs, strict=True)
    assert (count_status_codes(edits), count_status_codes(submits)) in [
        ({200: 25}, {409: 25}),
        ({409: 25}, {200: 25}),
    ]
