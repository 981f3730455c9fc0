import asyncio

import pytest

from kipdee.applications.decisions import approve_application
from kipdee.applications.service import withdraw_application
from kipdee.audit.decisions import Decision
from kipdee.database import open_session
from kipdee.errors import ConflictError
from tests.support.applications import APPROVED_TERMS, post_withdraw, reload_application
from tests.support.locks import commit_when_blocking
from tests.support.responses import count_status_codes, get_error


@pytest.fixture
async def application(factory, customer):
    return await factory.create_application(customer, "under_review")


@pytest.fixture
async def decision(factory, application):
    officer = await factory.create_staff()
    return Decision(officer.id, application["id"], application["version"])


async def attempt_approval(engine, decision):
    """Return whether the approval was accepted."""
    try:
        async with open_session(engine) as session:
            await approve_application(session, decision, APPROVED_TERMS)
    except ConflictError:
        return False
    return True


@pytest.mark.parametrize("status", ["draft", "approved", "rejected", "disbursed"])
async def test_withdraw_returns_409_for_a_draft_or_decided_application(factory, customer, status):
    application = await factory.create_application(customer, status)

    response = await post_withdraw(customer, application)

    assert get_error(response) == (409, "invalid_transition")


async def test_repeated_withdraw_returns_the_current_record(factory, customer):
    application = await factory.create_application(customer, "withdrawn")

    response = await post_withdraw(customer, application)

    assert response.json() == application


async def test_withdraw_is_refused_after_a_concurrent_approval(
    engine, customer, application, decision
):
    async with open_session(engine) as session:
        await approve_application(session, decision, APPROVED_TERMS)

        response = await commit_when_blocking(session, post_withdraw(customer, application))

    assert get_error(response) == (409, "invalid_transition")


async def test_approval_is_refused_after_a_concurrent_withdraw(
    engine, customer, application, decision
):
    async with open_session(engine) as session:
        await withdraw_application(session, customer.user_id, application["id"])

        is_approved = await commit_when_blocking(session, attempt_approval(engine, decision))

    assert not is_approved


@pytest.mark.usefixtures("full_pool")
async def test_25_withdraws_against_25_approvals_are_serialized(
    engine, customer, application, decision
):
    pairs = await asyncio.gather(
        *(
            asyncio.gather(post_withdraw(customer, application), attempt_approval(engine, decision))
            for _ in range(25)
        )
    )

    withdraws, approvals = zip(*pairs, strict=True)
    _, _, final_entry = (await reload_application(customer, application))["timeline"]
    assert (final_entry["status"], count_status_codes(withdraws), sum(approvals)) in [
        ("withdrawn", {200: 25}, 0),
        ("approved", {409: 25}, 1),
    ]
