from datetime import datetime
from decimal import Decimal

import pytest

from kipdee.applications.decisions import add_note, approve_application, correct_approved_terms
from kipdee.applications.models import LoanApplication
from kipdee.clock import get_current_time
from kipdee.errors import ConflictError, InvalidInputError, OutOfRangeError
from kipdee.outbox.templates import OFFICER_UPDATE
from tests.support.applications import APPROVED_TERMS, STATUS_PATHS, reload_application
from tests.support.history import list_audit_actions, list_events
from tests.support.outbox import deliver_messages

NOTE = "Please bring your land title."


async def apply_terms(factory, decide, application, **overrides):
    terms = APPROVED_TERMS.model_copy(update=overrides)
    await factory.apply_decision(decide, LoanApplication, application["id"], terms)


async def correct_amount(factory, application):
    await apply_terms(factory, correct_approved_terms, application, approved_amount=15_000_000)


async def write_note(factory, application, note=NOTE):
    await factory.apply_decision(add_note, LoanApplication, application["id"], note=note)


@pytest.fixture
async def reviewed_application(factory, customer, product):
    return await factory.create_application(customer, "under_review", product)


@pytest.fixture
async def approved_application(factory, customer):
    return await factory.create_application(customer, "approved")


async def test_approval_records_its_terms_beside_the_requested_ones(approved_application):
    expected = {
        "amount": 25_000_000,
        "termMonths": 18,
        "maxApr": "30.00",
        "approvedAmount": 20_000_000,
        "approvedTermMonths": 12,
        "approvedApr": "26.00",
    }

    assert approved_application.items() >= expected.items()


async def test_approval_accepts_the_disclosed_apr(factory, customer, reviewed_application):
    await apply_terms(factory, approve_application, reviewed_application, approved_apr=Decimal(30))

    assert (await reload_application(customer, reviewed_application))["approvedApr"] == "30.00"


@pytest.mark.parametrize(
    ("status", "decide"),
    [("under_review", approve_application), ("approved", correct_approved_terms)],
)
@pytest.mark.parametrize(
    ("terms", "expected_field"),
    [
        ({"approved_apr": Decimal("30.01")}, "approvedApr"),
        ({"approved_amount": 100_000_001}, "approvedAmount"),
        ({"approved_term_months": 37}, "approvedTermMonths"),
    ],
)
async def test_terms_above_the_disclosed_maximum_are_refused(
    factory, customer, status, decide, terms, expected_field
):
    application = await factory.create_application(customer, status)

    with pytest.raises(OutOfRangeError, match=expected_field):
        await apply_terms(factory, decide, application, **terms)


async def test_later_increase_of_the_product_apr_does_not_apply(
    factory, product, reviewed_application
):
    await factory.update_product(product.id, max_apr=35)

    with pytest.raises(OutOfRangeError, match="approvedApr"):
        await apply_terms(
            factory, approve_application, reviewed_application, approved_apr=Decimal(31)
        )


async def test_requested_amount_can_be_approved_after_the_product_range_shrinks(
    factory, customer, product, reviewed_application
):
    await factory.update_product(product.id, max_amount=20_000_000)

    await apply_terms(
        factory, approve_application, reviewed_application, approved_amount=25_000_000
    )

    assert (await reload_application(customer, reviewed_application))["status"] == "approved"


async def test_rejection_shows_its_reason(factory, customer):
    application = await factory.create_application(customer, "rejected")

    assert application["rejectionReason"] == "insufficient_income"


async def test_timeline_entry_has_the_time_and_note_of_the_decision(
    factory, customer, reviewed_application, freeze_clock
):
    await factory.decide_application(reviewed_application, "approved", note=NOTE)

    entry = (await reload_application(customer, reviewed_application))["timeline"][-1]
    assert (datetime.fromisoformat(entry["createdAt"]), entry["note"]) == (get_current_time(), NOTE)


@pytest.mark.parametrize("language", ["lo", "en"])
async def test_decision_message_holds_no_detail_and_uses_the_stored_language(
    factory, engine, customer, reviewed_application, language
):
    await customer.patch("/me", json={"language": language})
    await deliver_messages(engine)

    await factory.decide_application(reviewed_application, "approved", note=NOTE)

    [message] = await deliver_messages(engine)
    assert (message.recipient, message.body) == (customer.identifier, OFFICER_UPDATE[language].body)


async def test_starting_a_review_with_a_note_sends_a_message(factory, engine, customer):
    application = await factory.create_application(customer, "submitted")
    await deliver_messages(engine)

    await factory.decide_application(application, "under_review", note=NOTE)

    assert len(await deliver_messages(engine)) == 1


async def test_decision_on_an_outdated_version_is_refused(factory, reviewed_application):
    await write_note(factory, reviewed_application)

    with pytest.raises(ConflictError, match="differs from current version"):
        await factory.decide_application(
            reviewed_application, "approved", version=reviewed_application["version"]
        )


async def test_refused_decision_writes_nothing(factory, engine, customer):
    application = await factory.create_application(customer, "submitted")

    with pytest.raises(ConflictError):
        await factory.decide_application(application, "approved")

    assert await reload_application(customer, application) == application
    assert await list_audit_actions(engine, application["id"]) == []


async def test_correction_replaces_the_approved_terms(factory, customer, approved_application):
    await correct_amount(factory, approved_application)

    application = await reload_application(customer, approved_application)
    assert application["approvedAmount"] == 15_000_000


@pytest.mark.parametrize("status", [status for status in STATUS_PATHS if status != "approved"])
async def test_correction_is_refused_unless_the_status_is_approved(factory, customer, status):
    application = await factory.create_application(customer, status)

    with pytest.raises(ConflictError, match="terms are read-only"):
        await correct_amount(factory, application)


async def test_note_is_shown_to_the_customer(factory, customer, reviewed_application):
    await write_note(factory, reviewed_application)

    assert (await reload_application(customer, reviewed_application))["officerNote"] == NOTE


async def test_empty_note_is_refused(factory, reviewed_application):
    with pytest.raises(InvalidInputError, match="note: required"):
        await write_note(factory, reviewed_application, note="")


async def test_note_on_a_draft_is_refused(factory, draft):
    with pytest.raises(ConflictError, match="status=draft"):
        await write_note(factory, draft)


@pytest.mark.parametrize(
    ("apply_update", "expected_kind"),
    [(write_note, "note_added"), (correct_amount, "terms_corrected")],
)
async def test_note_or_correction_adds_a_timeline_entry(
    factory, customer, approved_application, apply_update, expected_kind
):
    await apply_update(factory, approved_application)

    entry = (await reload_application(customer, approved_application))["timeline"][-1]
    assert (entry["kind"], entry["status"]) == (expected_kind, "approved")


@pytest.mark.parametrize(
    ("apply_update", "expected_kind"), [(write_note, "app_note"), (correct_amount, "app_terms")]
)
async def test_note_or_correction_records_an_event(
    factory, customer, approved_application, apply_update, expected_kind
):
    await apply_update(factory, approved_application)

    assert (await list_events(customer, approved_application))[-1] == (expected_kind, "approved")


@pytest.mark.parametrize("apply_update", [write_note, correct_amount])
async def test_note_or_correction_sends_a_message(
    factory, engine, approved_application, apply_update
):
    await deliver_messages(engine)

    await apply_update(factory, approved_application)

    assert len(await deliver_messages(engine)) == 1


@pytest.mark.parametrize(
    ("apply_update", "expected_action"),
    [(write_note, "application_note_added"), (correct_amount, "application_terms_corrected")],
)
async def test_note_or_correction_writes_an_audit_entry(
    factory, engine, approved_application, apply_update, expected_action
):
    await apply_update(factory, approved_application)

    assert (await list_audit_actions(engine, approved_application["id"]))[-1] == expected_action
