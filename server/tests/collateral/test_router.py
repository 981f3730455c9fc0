import asyncio
import uuid

import pytest

from kipdee.collateral.models import Collateral
from tests.support.collateral import (
    create_collateral_body,
    patch_collateral,
    post_collateral,
    reload_collateral,
)
from tests.support.history import list_events
from tests.support.limits import copy_row
from tests.support.photos import upload_photo
from tests.support.responses import count_status_codes, get_error, get_ids


async def test_list_is_newest_first(factory, customer, item):
    newer_item = await factory.create_collateral(customer, collateral_type="vehicle")

    response = await customer.get("/collateral")

    assert response.json() == [newer_item, item]


async def test_create_with_an_existing_id_updates_that_item(customer, item):
    await post_collateral(customer, id=item["id"], description="Orchard")

    assert (await customer.get("/collateral")).json() == [item | {"description": "Orchard"}]


@pytest.mark.usefixtures("full_pool")
async def test_50_parallel_creates_with_one_id_store_one_item_and_event(customer):
    body = await create_collateral_body(customer, id=str(uuid.uuid4()))

    responses = await asyncio.gather(*(customer.post("/collateral", json=body) for _ in range(50)))

    assert count_status_codes(responses) == {201: 50}
    assert get_ids((await customer.get("/collateral")).json()) == [body["id"]]
    assert await list_events(customer, body) == [("collateral_added", "unverified")]


async def test_201st_item_is_refused(engine, customer, item):
    await copy_row(engine, Collateral, item["id"], 199)

    response = await post_collateral(customer)

    assert get_error(response) == (409, "collateral_limit_reached")


@pytest.mark.usefixtures("full_pool")
async def test_parallel_creates_stop_at_200_items(engine, customer, item):
    await copy_row(engine, Collateral, item["id"], 198)
    body = await create_collateral_body(customer)

    responses = await asyncio.gather(*(customer.post("/collateral", json=body) for _ in range(10)))

    assert count_status_codes(responses) == {201: 1, 409: 9}


async def test_item_limit_is_per_user(factory, engine, item):
    await copy_row(engine, Collateral, item["id"], 199)

    response = await post_collateral(await factory.create_customer())

    assert response.status_code == 201


async def test_patch_changes_only_the_given_fields(customer, item):
    await patch_collateral(customer, item, estimatedValue=3_000_000_000)

    assert await reload_collateral(customer, item) == item | {"estimatedValue": 3_000_000_000}


async def test_patch_replaces_the_photos(customer, item):
    keys = [await upload_photo(customer, "navy"), *item["photoKeys"]]

    await patch_collateral(customer, item, photoKeys=keys)

    assert (await reload_collateral(customer, item))["photoKeys"] == keys


async def test_delete_removes_the_item(customer, item):
    await customer.delete(f"/collateral/{item['id']}")

    assert (await customer.get("/collateral")).json() == []


async def test_delete_removes_only_the_events_of_that_item(factory, customer, item):
    other_item = await factory.create_collateral(customer)

    await customer.delete(f"/collateral/{item['id']}")

    events = (await customer.get("/activity")).json()
    assert [event["refId"] for event in events] == [other_item["id"]]
