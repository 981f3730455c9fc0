import asyncio
from collections import Counter

import pytest
from sqlalchemy import select, text

from kipdee.auth.models import User
from kipdee.database import open_session
from kipdee.institution.privacy_notice import PRIVACY_NOTICE
from tests.support.outbox import deliver_messages, receive_code
from tests.support.responses import get_error, get_field_errors

REGISTRATION = {
    "identifier": "020 5555 1234",
    "password": "rice-field-7",
    "language": "en",
    "privacyNoticeVersion": PRIVACY_NOTICE.version,
}


async def post_registration(client, **overrides):
    return await client.post("/auth/register", json=REGISTRATION | overrides)


async def start_registration(client, engine, **overrides):
    """Return the body that verifies a new registration."""
    response = await post_registration(client, **overrides)
    return {"challengeId": response.json()["challengeId"], "code": await receive_code(engine)}


def replace_code(answer):
    return answer | {"code": "111111" if answer["code"] == "000000" else "000000"}


@pytest.fixture
async def answer(client, engine):
    return await start_registration(client, engine)


async def test_verify_signs_in_with_the_normalized_phone_number(client, answer):
    tokens = (await client.post("/auth/verify", json=answer)).json()

    response = await client.get("/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"})
    assert response.json()["phone"] == "+8562055551234"


async def test_register_ignores_case_and_outer_spaces_of_an_email(client, engine):
    await post_registration(client, identifier=" Noy@Example.COM ")

    assert [message.recipient for message in await deliver_messages(engine)] == ["noy@example.com"]


async def test_register_sends_the_code_in_the_chosen_language(client, engine):
    await post_registration(client, language="lo")

    [message] = await deliver_messages(engine)
    assert message.body.startswith("ລະຫັດຢືນຢັນ")


async def test_verify_records_the_privacy_notice_version(client, engine, answer):
    await client.post("/auth/verify", json=answer)

    async with open_session(engine) as session:
        assert await session.scalar(select(User.privacy_notice_version)) == PRIVACY_NOTICE.version


async def test_register_refuses_an_outdated_privacy_notice_version(client):
    response = await post_registration(client, privacyNoticeVersion="2020-01")

    assert get_error(response) == (409, "privacy_notice_changed")


@pytest.mark.parametrize("password", ["short-1", "no-digits-here", "1234567890"])
async def test_register_refuses_a_weak_password(client, password):
    response = await post_registration(client, password=password)

    assert get_field_errors(response) == {"password": "weak_password"}


async def test_register_answers_alike_for_known_and_unknown_identifiers(client, customer):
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


async def test_verify_reports_a_completed_challenge(client, answer):
    await client.post("/auth/verify", json=answer)

    response = await client.post("/auth/verify", json=answer)

    assert get_error(response) == (409, "challenge_completed")


async def test_code_expires_after_10_minutes(client, answer, advance_clock):
    advance_clock(minutes=10)

    response = await client.post("/auth/verify", json=answer)

    assert get_error(response) == (400, "code_expired")


async def test_code_is_stored_encrypted(engine, answer):
    async with open_session(engine) as session:
        stored_code = await session.scalar(text("SELECT code FROM challenges"))

    assert answer["code"] not in stored_code


async def test_registration_code_cannot_reset_a_password(client, answer):
    response = await client.post("/auth/reset", json=answer | {"newPassword": "new-password-3"})

    assert get_error(response) == (404, "not_found")


async def test_correct_code_is_refused_after_5_wrong_attempts(client, answer):
    for _ in range(5):
        await client.post("/auth/verify", json=replace_code(answer))

    response = await client.post("/auth/verify", json=answer)

    assert get_error(response) == (400, "code_attempts_exhausted")


async def test_50_parallel_guesses_get_5_attempts(client, answer):
    responses = await asyncio.gather(
        *(client.post("/auth/verify", json=replace_code(answer)) for _ in range(50))
    )

    codes = Counter(response.json()["code"] for response in responses)
    assert codes == {"wrong_code": 5, "code_attempts_exhausted": 45}


async def test_50_parallel_verifications_create_one_user(client, engine):
    answers = [await start_registration(client, engine) for _ in range(5)]

    responses = await asyncio.gather(
        *(client.post("/auth/verify", json=answer) for answer in answers * 10)
    )

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 49}
