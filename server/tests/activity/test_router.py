import pytest

from kipdee.activity.models import ActivityEvent
from tests.support.limits import copy_row
from tests.support.responses import get_field_errors


async def test_list_names_each_record_newest_first(factory, customer):
    profile = await factory.create_kyc(customer, "approved")
    item = await factory.create_collateral(customer)
    application = await factory.create_application(customer, "submitted")

    events = (await customer.get("/activity")).json()

    assert [(event["kind"], event["refId"]) for event in events] == [
        ("app_submitted", application["id"]),
        ("collateral_added", item["id"]),
        ("kyc_decided", profile["id"]),
        ("kyc_submitted", profile["id"]),
    ]


@pytest.mark.parametrize(("query", "expected_count"), [("", 10), ("limit=3", 3), ("limit=100", 12)])
async def test_list_returns_at_most_limit_events(factory, engine, customer, query, expected_count):
    await factory.create_collateral(customer)
    [event] = (await customer.get("/activity")).json()
    await copy_row(engine, ActivityEvent, event["id"], 11)

    response = await customer.get(f"/activity?{query}")

    assert len(response.json()) == expected_count


@pytest.mark.parametrize("limit", [0, 101, 10**30])
async def test_list_refuses_a_limit_out_of_range(customer, limit):
    response = await customer.get("/activity", params={"limit": limit})

    assert get_field_errors(response) == {"limit": "out_of_range"}
