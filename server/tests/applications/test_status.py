import pytest

from kipdee.applications.models import ApplicationStatus, LoanApplication
from kipdee.applications.status import change_application_status
from kipdee.errors import ConflictError
from tests.support.applications import reload_application
from tests.support.history import list_audit_actions, list_events
from tests.support.outbox import deliver_messages
from tests.support.transitions import Effects, apply_transition, list_refused_transitions

# (status, new status): event kind, message count, audit actions.
ALLOWED_TRANSITIONS = {
    ("draft", "submitted"): Effects("app_submitted", 0, []),
    ("submitted", "under_review"): Effects("app_status", 0, ["application_review_started"]),
    ("submitted", "withdrawn"): Effects("app_status", 0, []),
    ("under_review", "approved"): Effects("app_status", 1, ["application_approved"]),
    ("under_review", "rejected"): Effects("app_status", 1, ["application_rejected"]),
    ("under_review", "withdrawn"): Effects("app_status", 0, []),
    ("approved", "disbursed"): Effects("app_status", 1, ["application_disbursed"]),
}
for_each_allowed_transition = pytest.mark.parametrize(("status", "new_status"), ALLOWED_TRANSITIONS)


@pytest.fixture
async def application(factory, customer, status):
    return await factory.create_application(customer, status)


@for_each_allowed_transition
async def test_allowed_transition_changes_the_status(factory, customer, application, new_status):
    await factory.change_application_status(customer, application, new_status)

    assert (await reload_application(customer, application))["status"] == new_status


@pytest.mark.parametrize(
    ("status", "new_status"), list_refused_transitions(ApplicationStatus, ALLOWED_TRANSITIONS)
)
async def test_every_other_transition_is_refused(engine, application, status, new_status):
    with pytest.raises(ConflictError, match=f"status={status} cannot change to {new_status}"):
        await apply_transition(
            engine, change_application_status, LoanApplication, application, new_status
        )


@for_each_allowed_transition
async def test_transition_adds_one_timeline_entry(factory, customer, application, new_status):
    await factory.change_application_status(customer, application, new_status)

    *earlier_entries, entry = (await reload_application(customer, application))["timeline"]
    assert earlier_entries == application["timeline"]
    assert (entry["kind"], entry["status"]) == ("status_changed", new_status)


@for_each_allowed_transition
async def test_transition_records_one_event(factory, customer, application, status, new_status):
    earlier_events = await list_events(customer, application)

    await factory.change_application_status(customer, application, new_status)

    expected_event = (ALLOWED_TRANSITIONS[status, new_status].event_kind, new_status)
    assert await list_events(customer, application) == [*earlier_events, expected_event]


@for_each_allowed_transition
async def test_only_a_decision_sends_a_message(
    factory, engine, customer, application, status, new_status
):
    await deliver_messages(engine)

    await factory.change_application_status(customer, application, new_status)

    expected_count = ALLOWED_TRANSITIONS[status, new_status].message_count
    assert len(await deliver_messages(engine)) == expected_count


@for_each_allowed_transition
async def test_only_an_officer_writes_an_audit_entry(
    factory, engine, customer, application, status, new_status
):
    earlier_actions = await list_audit_actions(engine, application["id"])

    await factory.change_application_status(customer, application, new_status)

    expected_actions = earlier_actions + ALLOWED_TRANSITIONS[status, new_status].audit_actions
    assert await list_audit_actions(engine, application["id"]) == expected_actions
