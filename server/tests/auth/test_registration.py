import asyncio
from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from kipdee.auth.models import User
from kipdee.database import open_session
from kipdee.institution.privacy_notice import PRIVACY_NOTICE
from tests.support.auth import (
    REGISTRATION,
    get_account,
    post_registration,
    start_registration,
)
from tests.support.outbox import deliver_messages
from tests.support.responses import count_status_codes, get_error, get_field_errors


async def test_verify_signs_in_with_the_normalized_phone_number(client, answer):
    tokens = (await client.post("/auth/verify", json=answer)).json()

    response = await get_account(client, tokens["accessToken"])
    assert response.json()["phone"] == "+8562055551234"


async def test_register_ignores_case_and_outer_spaces_of_an_email(client, engine):
    await post_registration(client, identifier=" Noy@Example.COM ")

    assert [message.recipient for message in await deliver_messages(engine)] == ["noy@example.com"]


async def test_register_sends_the_code_in_the_chosen_language(client, engine):
    await post_registration(client, language="lo")

    [message] = await deliver_messages(engine)
    assert message.body.startswith("ລະຫັດຢືນຢັນ")


@pytest.mark.parametrize("language", ["lo", "en"])
async def test_verify_stores_the_chosen_language(client, engine, language):
    answer = await start_registration(client, engine, language=language)

    tokens = (await client.post("/auth/verify", json=answer)).json()

    assert (await get_account(client, tokens["accessToken"])).json()["language"] == language


async def test_verify_records_which_privacy_notice_was_accepted_and_when(
    client, engine, time_machine
):
    accepted_at = datetime(2027, 1, 8, 3, tzinfo=UTC)
    time_machine.move_to(accepted_at, tick=False)
    answer = await start_registration(client, engine)
    time_machine.shift(120)

    await client.post("/auth/verify", json=answer)

    async with open_session(engine) as session:
        user = await session.scalar(select(User))
    assert user.privacy_notice_version == PRIVACY_NOTICE.version
    assert user.privacy_notice_accepted_at == accepted_at


@pytest.mark.parametrize(
    ("identifier", "expected_code"),
    [("12345", "invalid_phone"), ("noy@example", "invalid_email"), ("@", "invalid_email")],
)
async def test_register_refuses_an_invalid_identifier(client, identifier, expected_code):
    response = await post_registration(client, identifier=identifier)

    assert get_field_errors(response) == {"identifier": expected_code}


async def test_register_refuses_an_outdated_privacy_notice_version(client):
    response = await post_registration(client, privacyNoticeVersion="2020-01")

    assert get_error(response) == (409, "privacy_notice_changed")


@pytest.mark.parametrize("password", ["short-1", "no-digits-here", "1234567890"])
async def test_register_refuses_a_weak_password(client, password):
    response = await post_registration(client, password=password)

    assert get_field_errors(response) == {"password": "weak_password"}


async def test_register_response_is_the_same_for_known_and_unknown_identifiers(
    client, customer, freeze_clock
):
    unknown = (await post_registration(client)).json()

    known = (await post_registration(client, identifier=customer.identifier)).json()

    assert known | {"challengeId": None} == unknown | {"challengeId": None}


async def test_register_sends_no_code_to_an_existing_account(client, engine, customer):
    await post_registration(client, identifier=customer.identifier)

    [message] = await deliver_messages(engine)
    assert message.body.startswith("You already have an account")


async def test_unverified_registration_cannot_sign_in(client, answer):
    response = await client.post("/auth/login", json=REGISTRATION)

    assert get_error(response) == (401, "invalid_credentials")


async def test_competing_registration_does_not_replace_the_password(client, engine, answer):
    competing_answer = await start_registration(client, engine, password="other-password-2")
    await client.post("/auth/verify", json=answer)

    await client.post("/auth/verify", json=competing_answer)

    assert (await client.post("/auth/login", json=REGISTRATION)).status_code == 200


async def test_abandoned_registration_does_not_block_the_identifier(client, engine):
    await start_registration(client, engine, password="other-password-2")
    answer = await start_registration(client, engine)

    await client.post("/auth/verify", json=answer)

    assert (await client.post("/auth/login", json=REGISTRATION)).status_code == 200


async def test_verify_reports_a_completed_challenge(client, answer):
    await client.post("/auth/verify", json=answer)

    response = await client.post("/auth/verify", json=answer)

    assert get_error(response) == (409, "challenge_completed")


@pytest.mark.usefixtures("full_pool")
async def test_50_parallel_verifications_create_one_user(client, engine):
    answers = [await start_registration(client, engine) for _ in range(5)]

    responses = await asyncio.gather(
        *(client.post("/auth/verify", json=answer) for answer in answers * 10)
    )

    assert count_status_codes(responses) == {200: 1, 409: 49}
