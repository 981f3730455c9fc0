import pytest
from sqlalchemy import select

from kipdee.database import open_session
from kipdee.errors import ConflictError
from kipdee.kyc.decisions import approve_kyc
from kipdee.kyc.models import KycProfile, KycStatus, KycTimelineEntry
from kipdee.kyc.status import change_kyc_status
from tests.support.history import list_audit_actions, list_events
from tests.support.outbox import deliver_messages
from tests.support.transitions import Effects, apply_transition, list_refused_transitions

# (status, new status): event kind, message count, audit actions.
ALLOWED_TRANSITIONS = {
    ("draft", "pending"): Effects("kyc_submitted", 0, []),
    ("pending", "approved"): Effects("kyc_decided", 1, ["kyc_approved"]),
    ("pending", "rejected"): Effects("kyc_decided", 1, ["kyc_rejected"]),
    ("rejected", "pending"): Effects("kyc_submitted", 0, []),
}
for_each_allowed_transition = pytest.mark.parametrize(("status", "new_status"), ALLOWED_TRANSITIONS)


@pytest.fixture
async def profile(factory, customer, status):
    return await factory.create_kyc(customer, status)


async def list_timeline_entries(engine):
    async with open_session(engine) as session:
        entries = await session.scalars(select(KycTimelineEntry).order_by(KycTimelineEntry.id))
        return entries.all()


@for_each_allowed_transition
async def test_allowed_transition_changes_the_status(factory, customer, profile, new_status):
    await factory.change_kyc_status(customer, profile, new_status)

    assert (await customer.get("/kyc")).json()["status"] == new_status


@pytest.mark.parametrize(
    ("status", "new_status"), list_refused_transitions(KycStatus, ALLOWED_TRANSITIONS)
)
async def test_every_other_transition_is_refused(engine, profile, status, new_status):
    with pytest.raises(ConflictError, match=f"status={status} cannot change to {new_status}"):
        await apply_transition(engine, change_kyc_status, KycProfile, profile, new_status)


@for_each_allowed_transition
async def test_transition_adds_one_timeline_entry(factory, engine, customer, profile, new_status):
    earlier_count = len(await list_timeline_entries(engine))

    await factory.change_kyc_status(customer, profile, new_status)

    new_entries = (await list_timeline_entries(engine))[earlier_count:]
    assert [entry.status for entry in new_entries] == [new_status]


@for_each_allowed_transition
async def test_transition_records_one_event(factory, customer, profile, status, new_status):
    earlier_events = await list_events(customer, profile)

    await factory.change_kyc_status(customer, profile, new_status)

    expected_event = (ALLOWED_TRANSITIONS[status, new_status].event_kind, new_status)
    assert await list_events(customer, profile) == [*earlier_events, expected_event]


@for_each_allowed_transition
async def test_only_a_decision_sends_a_message(
    factory, engine, customer, profile, status, new_status
):
    await deliver_messages(engine)

    await factory.change_kyc_status(customer, profile, new_status)

    expected_count = ALLOWED_TRANSITIONS[status, new_status].message_count
    assert len(await deliver_messages(engine)) == expected_count


@for_each_allowed_transition
async def test_only_an_officer_writes_an_audit_entry(
    factory, engine, customer, profile, status, new_status
):
    earlier_actions = await list_audit_actions(engine, profile["id"])

    await factory.change_kyc_status(customer, profile, new_status)

    expected_actions = earlier_actions + ALLOWED_TRANSITIONS[status, new_status].audit_actions
    assert await list_audit_actions(engine, profile["id"]) == expected_actions


async def test_rejection_shows_its_reason_and_note(factory, customer):
    profile = await factory.create_kyc(customer, "rejected")

    assert (profile["rejectionReason"], profile["officerNote"]) == ("photo_unclear", "Too dark")


async def test_timeline_keeps_the_rejection_after_a_resubmit(factory, engine, customer):
    await factory.create_kyc(customer, "rejected")

    await customer.post("/kyc/submit")

    _, rejection, _ = await list_timeline_entries(engine)
    assert (rejection.rejection_reason, rejection.note) == ("photo_unclear", "Too dark")


async def test_decision_on_an_outdated_version_is_refused(factory, customer):
    profile = await factory.create_kyc(customer, "pending")

    with pytest.raises(ConflictError, match="version=1 differs"):
        await factory.apply_decision(approve_kyc, KycProfile, profile["id"], version=1)
