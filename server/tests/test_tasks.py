"""Runs a real worker and beat against a real SMTP server."""

import asyncio
import re

import pytest
from sqlalchemy import update

from kipdee.auth.models import AuthSession
from kipdee.clock import get_current_time
from kipdee.database import open_session
from kipdee.language import Language
from kipdee.outbox.templates import OFFICER_UPDATE
from tests.support.auth import post_registration
from tests.support.polling import wait_until
from tests.support.rows import count_rows
from tests.support.smtp import SmtpServer
from tests.support.worker import create_broker, run_worker_and_beat


@pytest.fixture(scope="module")
async def smtp_server(tmp_path_factory):
    async with SmtpServer(tmp_path_factory.mktemp("smtp")) as server:
        yield server


@pytest.fixture(scope="module")
async def broker():
    async with create_broker() as broker:
        yield broker


@pytest.fixture(scope="module", autouse=True)
async def celery_app(smtp_server, broker):
    """One worker serves every test, because its shutdown takes 4 seconds."""
    settings = smtp_server.create_worker_settings(
        redis_url=broker.url, redis_key_prefix=broker.key_prefix
    )
    async with run_worker_and_beat(settings) as celery_app:
        yield celery_app


async def request_code(client, identifier="noy@example.com"):
    response = await post_registration(client, identifier=identifier)
    return response.raise_for_status().json()["challengeId"]


async def verify_emailed_code(client, smtp_server, challenge_id):
    email = await smtp_server.receive_email()
    code = re.search(r"\d{6}", email.get_content())[0]
    return await client.post("/auth/verify", json={"challengeId": challenge_id, "code": code})


async def wait_for_logged_error(caplog, logger_name):
    async def is_logged():
        return any(record.name == logger_name and record.exc_info for record in caplog.records)

    await wait_until(is_logged)


async def test_worker_delivers_the_registration_code(client, smtp_server):
    challenge_id = await request_code(client)

    assert (await verify_emailed_code(client, smtp_server, challenge_id)).status_code == 200


async def test_worker_delivers_a_decision_message_to_the_phone_gateway(factory, smtp_server):
    await factory.create_approved_customer("+8562055551234")

    email = await smtp_server.receive_email()
    assert (email["Delivered-To"], email.get_content().strip()) == (
        "8562055551234@sms.example",
        OFFICER_UPDATE[Language.ENGLISH].body,
    )


async def test_code_arrives_after_an_smtp_outage(client, smtp_server, caplog):
    smtp_server.stop_listening()
    challenge_id = await request_code(client)
    await wait_for_logged_error(caplog, "kipdee.outbox.delivery")

    await smtp_server.start_listening()

    assert (await verify_emailed_code(client, smtp_server, challenge_id)).status_code == 200


async def test_code_arrives_after_a_broker_outage(client, smtp_server, broker, caplog):
    # A first delivery shows that beat and the worker are connected when the outage starts.
    await request_code(client, "earlier@example.com")
    await smtp_server.receive_email()

    async with broker.simulate_outage():
        await wait_for_logged_error(caplog, "celery.beat")
        challenge_id = await request_code(client)

    assert (await verify_emailed_code(client, smtp_server, challenge_id)).status_code == 200


async def test_worker_runs_a_cleanup_task(engine, customer, celery_app):
    async with open_session(engine) as session:
        await session.execute(update(AuthSession).values(expires_at=get_current_time()))

    await asyncio.to_thread(celery_app.send_task, "delete_expired_rows")

    async def is_session_deleted():
        return await count_rows(engine, AuthSession) == 0

    await wait_until(is_session_deleted)


def test_beat_schedules_delivery_and_each_cleanup(celery_app):
    assert {entry["task"] for entry in celery_app.conf.beat_schedule.values()} == {
        "deliver_messages",
        "delete_expired_rows",
        "delete_unreferenced_media",
        "delete_orphaned_files",
    }
