import pytest

from kipdee.collateral.models import Collateral, CollateralStatus
from kipdee.collateral.status import change_collateral_status
from kipdee.errors import ConflictError
from tests.support.collateral import (
    DETAILS_BY_TYPE,
    patch_collateral,
    post_collateral,
    reload_collateral,
)
from tests.support.history import list_audit_actions, list_events
from tests.support.outbox import deliver_messages
from tests.support.photos import upload_photo
from tests.support.transitions import apply_transition, list_refused_transitions

ALLOWED_TRANSITIONS = [
    ("unverified", "verified"),
    ("unverified", "rejected"),
    ("verified", "unverified"),
    ("rejected", "unverified"),
]
for_each_decided_status = pytest.mark.parametrize("status", ["verified", "rejected"])


@pytest.mark.parametrize(
    ("status", "new_status"), list_refused_transitions(CollateralStatus, ALLOWED_TRANSITIONS)
)
async def test_transition_outside_the_table_is_refused(
    factory, engine, customer, status, new_status
):
    item = await factory.create_collateral(customer, status)

    with pytest.raises(ConflictError, match=f"status={status} cannot change to {new_status}"):
        await apply_transition(engine, change_collateral_status, Collateral, item, new_status)


@for_each_decided_status
async def test_decision_sets_the_status_and_note(factory, customer, item, status):
    await factory.decide_collateral(item, status, note="Checked at the land office.")

    item = await reload_collateral(customer, item)
    assert (item["status"], item["officerNote"]) == (status, "Checked at the land office.")


@for_each_decided_status
async def test_decision_records_one_event(factory, customer, item, status):
    await factory.decide_collateral(item, status)

    expected_events = [("collateral_added", "unverified"), ("collateral_decided", status)]
    assert await list_events(customer, item) == expected_events


@for_each_decided_status
async def test_decision_sends_one_message(factory, engine, customer, item, status):
    await factory.decide_collateral(item, status)

    [message] = await deliver_messages(engine)
    assert message.recipient == customer.identifier


@for_each_decided_status
async def test_decision_writes_an_audit_entry(factory, engine, item, status):
    await factory.decide_collateral(item, status)

    assert await list_audit_actions(engine, item["id"]) == [f"collateral_{status}"]


async def test_decision_is_refused_when_the_photos_have_changed(factory, customer, item):
    await patch_collateral(customer, item, photoKeys=[await upload_photo(customer, "navy")])

    with pytest.raises(ConflictError, match="version=1 differs"):
        await factory.decide_collateral(item, "verified", version=1)


@for_each_decided_status
@pytest.mark.parametrize(
    "changes",
    [
        {"description": "Orchard"},
        {"estimatedValue": 1},
        {"type": "land", "details": DETAILS_BY_TYPE["land"] | {"areaSquareMeters": 9000}},
    ],
)
async def test_edit_clears_the_decision(factory, customer, item, status, changes):
    await factory.decide_collateral(item, status, note="Checked at the land office.")

    await patch_collateral(customer, item, **changes)

    expected = {"status": "unverified", "officerNote": None, "decidedAt": None}
    assert (await reload_collateral(customer, item)).items() >= expected.items()


async def test_new_photo_clears_the_decision(factory, customer):
    item = await factory.create_collateral(customer, "verified")

    await patch_collateral(customer, item, photoKeys=[await upload_photo(customer, "navy")])

    assert (await reload_collateral(customer, item))["status"] == "unverified"


@for_each_decided_status
async def test_edit_records_no_event(factory, customer, status):
    item = await factory.create_collateral(customer, status)
    earlier_events = await list_events(customer, item)

    (await patch_collateral(customer, item, description="Orchard")).raise_for_status()

    assert await list_events(customer, item) == earlier_events


@for_each_decided_status
async def test_edit_sends_no_message(factory, engine, customer, status):
    item = await factory.create_collateral(customer, status)
    await deliver_messages(engine)

    (await patch_collateral(customer, item, description="Orchard")).raise_for_status()

    assert await deliver_messages(engine) == []


@pytest.mark.parametrize("collateral_type", DETAILS_BY_TYPE)
async def test_repeated_create_keeps_the_decision(factory, customer, collateral_type):
    item = await factory.create_collateral(customer, "verified", collateral_type)

    response = await post_collateral(customer, collateral_type, id=item["id"])

    assert response.json() == item
