import asyncio
import uuid
from collections import Counter

import pytest
from sqlalchemy import text

from kipdee.database import open_session
from tests.support.auth import (
    NEW_PASSWORD,
    REGISTRATION,
    post_forgot,
    post_registration,
    replace_code,
    start_password_reset,
    start_registration,
)
from tests.support.outbox import deliver_messages, receive_code
from tests.support.responses import count_status_codes, get_error, get_field_errors


async def post_resend(client, answer):
    return await client.post("/auth/resend", json={"challengeId": answer["challengeId"]})


async def post_wrong_codes(client, answer, attempt_count):
    for _ in range(attempt_count):
        await client.post("/auth/verify", json=replace_code(answer))


async def request_codes(client, message_count):
    for _ in range(message_count):
        (await post_forgot(client, REGISTRATION["identifier"])).raise_for_status()


async def test_challenge_reports_the_code_lifetime_and_resend_delay(client, freeze_clock):
    challenge = (await post_registration(client)).json()

    assert (challenge["expiresInSeconds"], challenge["resendInSeconds"]) == (600, 60)


async def test_code_is_valid_for_10_minutes(client, answer, advance_clock):
    advance_clock(minutes=9, seconds=45)

    response = await client.post("/auth/verify", json=answer)

    assert response.status_code == 200


async def test_code_expires_after_10_minutes(client, answer, advance_clock):
    advance_clock(minutes=10)

    response = await client.post("/auth/verify", json=answer)

    assert get_error(response) == (400, "code_expired")


async def test_code_is_stored_encrypted(engine, answer):
    async with open_session(engine) as session:
        stored_code = await session.scalar(text("SELECT code FROM challenges"))

    assert answer["code"] not in stored_code


async def test_code_is_accepted_in_lao_digits(client, answer):
    lao_code = "".join("໐໑໒໓໔໕໖໗໘໙"[int(digit)] for digit in answer["code"])

    response = await client.post("/auth/verify", json=answer | {"code": lao_code})

    assert response.status_code == 200


@pytest.mark.parametrize("code", ["12345", "1234567", "12345x", "١٢٣٤٥٦"])
async def test_verify_refuses_a_malformed_code(client, answer, code):
    response = await client.post("/auth/verify", json=answer | {"code": code})

    assert get_field_errors(response) == {"code": "invalid"}


async def test_code_does_not_verify_another_challenge(client, engine, answer):
    other_answer = await start_registration(client, engine)

    response = await client.post("/auth/verify", json=other_answer | {"code": answer["code"]})

    assert get_error(response) == (400, "wrong_code")


async def test_registration_code_cannot_reset_a_password(client, factory, answer):
    await factory.create_customer("+8562055551234")

    response = await client.post("/auth/reset", json=answer | {"newPassword": NEW_PASSWORD})

    assert get_error(response) == (404, "not_found")


async def test_reset_code_cannot_verify_a_registration(client, engine, customer):
    answer = await start_password_reset(client, engine, customer.identifier)

    response = await client.post("/auth/verify", json=answer)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("path", ["/auth/verify", "/auth/resend", "/auth/reset"])
async def test_unknown_challenge_id_returns_404(client, path):
    body = {"challengeId": str(uuid.uuid4()), "code": "123456", "newPassword": NEW_PASSWORD}

    response = await client.post(path, json=body)

    assert get_error(response) == (404, "not_found")


async def test_correct_code_is_accepted_after_4_wrong_attempts(client, answer):
    await post_wrong_codes(client, answer, 4)

    response = await client.post("/auth/verify", json=answer)

    assert response.status_code == 200


async def test_correct_code_is_refused_after_5_wrong_attempts(client, answer):
    await post_wrong_codes(client, answer, 5)

    response = await client.post("/auth/verify", json=answer)

    assert get_error(response) == (400, "code_attempts_exhausted")


@pytest.mark.usefixtures("full_pool")
async def test_50_parallel_guesses_get_5_attempts(client, answer):
    responses = await asyncio.gather(
        *(client.post("/auth/verify", json=replace_code(answer)) for _ in range(50))
    )

    codes = Counter(response.json()["code"] for response in responses)
    assert codes == {"wrong_code": 5, "code_attempts_exhausted": 45}


async def test_resend_is_refused_for_60_seconds(client, answer, advance_clock):
    advance_clock(seconds=45)

    response = await post_resend(client, answer)

    assert get_error(response) == (429, "rate_limited")


async def test_resend_restarts_the_delay(client, answer, advance_clock):
    advance_clock(seconds=60)
    (await post_resend(client, answer)).raise_for_status()

    response = await post_resend(client, answer)

    assert get_error(response) == (429, "rate_limited")


async def test_resend_repeats_a_valid_code(client, engine, answer, advance_clock):
    advance_clock(seconds=60)

    await post_resend(client, answer)

    assert await receive_code(engine) == answer["code"]


async def test_resend_does_not_extend_a_valid_code(client, answer, advance_clock):
    advance_clock(minutes=4)

    response = await post_resend(client, answer)

    assert response.json()["expiresInSeconds"] <= 6 * 60


async def test_resend_keeps_the_attempt_count_of_a_valid_code(client, answer, advance_clock):
    await post_wrong_codes(client, answer, 4)
    advance_clock(seconds=60)
    (await post_resend(client, answer)).raise_for_status()
    await post_wrong_codes(client, answer, 1)

    response = await client.post("/auth/verify", json=answer)

    assert get_error(response) == (400, "code_attempts_exhausted")


@pytest.mark.parametrize(
    ("attempt_count", "elapsed_minutes"), [(0, 10), (5, 1)], ids=["expired", "exhausted"]
)
async def test_resend_replaces_an_invalid_code(
    client, engine, answer, advance_clock, attempt_count, elapsed_minutes
):
    await post_wrong_codes(client, answer, attempt_count)
    advance_clock(minutes=elapsed_minutes)

    await post_resend(client, answer)

    new_answer = answer | {"code": await receive_code(engine)}
    assert new_answer != answer
    assert (await client.post("/auth/verify", json=new_answer)).status_code == 200


async def test_resend_reports_a_completed_challenge(client, answer):
    await client.post("/auth/verify", json=answer)

    response = await post_resend(client, answer)

    assert get_error(response) == (409, "challenge_completed")


async def test_sixth_code_message_in_an_hour_is_refused(client, freeze_clock):
    await request_codes(client, 5)

    response = await post_registration(client)

    assert (response.status_code, response.json()["retryAfterSeconds"]) == (429, 3600)


async def test_eleventh_code_message_in_a_day_is_refused(client, freeze_clock, advance_clock):
    for _ in range(2):
        await request_codes(client, 5)
        advance_clock(hours=1)

    response = await post_registration(client)

    assert (response.status_code, response.json()["retryAfterSeconds"]) == (429, 22 * 3600)


async def test_resend_counts_as_a_code_message(client, answer, advance_clock):
    await request_codes(client, 4)
    advance_clock(seconds=60)

    response = await post_resend(client, answer)

    assert get_error(response) == (429, "rate_limited")


async def test_refused_request_sends_no_message(client, engine):
    await request_codes(client, 5)

    await post_registration(client)

    assert await deliver_messages(engine) == []


async def test_code_message_limit_does_not_affect_another_identifier(client):
    await request_codes(client, 5)

    response = await post_registration(client, identifier="noy@example.com")

    assert response.status_code == 200


@pytest.mark.usefixtures("full_pool")
async def test_50_parallel_requests_get_5_code_messages(client, customer):
    responses = await asyncio.gather(*(post_forgot(client, customer.identifier) for _ in range(50)))

    assert count_status_codes(responses) == {200: 5, 429: 45}
