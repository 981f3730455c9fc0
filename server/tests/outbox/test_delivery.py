import asyncio
from datetime import timedelta

import pytest

from dev.mailer import LoggingMailer
from kipdee.auth.challenges import CODE_LIFETIME
from kipdee.database import open_session
from kipdee.outbox.delivery import FAST_RETRY_COUNT, deliver_due_messages, get_retry_delay
from kipdee.outbox.models import OutboxMessage
from kipdee.outbox.service import enqueue_message
from kipdee.outbox.templates import MessageText
from tests.support.outbox import deliver_messages
from tests.support.rows import count_rows

FAILING_RECIPIENT = "failing@example.com"


class FailingMailer(LoggingMailer):
    async def send_message(self, message):
        if message.recipient == FAILING_RECIPIENT:
            raise ValueError("recipient is FAILING_RECIPIENT")
        await super().send_message(message)


async def enqueue_messages(engine, *recipients):
    async with open_session(engine) as session:
        for recipient in recipients:
            enqueue_message(session, recipient, MessageText("Subject", "Body"))


def list_recipients(messages):
    return sorted(message.recipient for message in messages)


async def test_delivered_message_is_deleted(engine):
    await enqueue_messages(engine, "noy@example.com")

    await deliver_messages(engine)

    assert await count_rows(engine, OutboxMessage) == 0


@pytest.mark.usefixtures("full_pool")
async def test_concurrent_deliveries_send_each_message_once(engine):
    recipients = [f"customer{index:02}@example.com" for index in range(30)]
    await enqueue_messages(engine, *recipients)
    mailer = LoggingMailer()

    await asyncio.gather(*(deliver_due_messages(engine, mailer) for _ in range(4)))

    assert list_recipients(mailer.messages) == recipients


async def test_failing_message_does_not_block_the_next_one(engine):
    await enqueue_messages(engine, FAILING_RECIPIENT, "noy@example.com")
    mailer = FailingMailer()

    await deliver_due_messages(engine, mailer)

    assert list_recipients(mailer.messages) == ["noy@example.com"]


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected_recipients"), [(1, []), (2, [FAILING_RECIPIENT])]
)
async def test_failed_message_is_due_after_the_retry_delay(
    engine, time_machine, elapsed_seconds, expected_recipients
):
    time_machine.move_to("2027-03-01T00:00Z", tick=False)
    await enqueue_messages(engine, FAILING_RECIPIENT)
    await deliver_due_messages(engine, FailingMailer())

    time_machine.shift(elapsed_seconds)

    assert list_recipients(await deliver_messages(engine)) == expected_recipients


async def test_expired_message_is_deleted_unsent(engine, advance_clock):
    await enqueue_messages(engine, "noy@example.com")
    advance_clock(days=4)

    messages = await deliver_messages(engine)

    assert (messages, await count_rows(engine, OutboxMessage)) == ([], 0)


@pytest.mark.parametrize(
    ("attempt_count", "expected_seconds"), [(1, 2), (4, 16), (5, 30), (25, 30), (26, 900)]
)
def test_retry_delay_grows_with_the_attempt_count(attempt_count, expected_seconds):
    assert get_retry_delay(attempt_count) == timedelta(seconds=expected_seconds)


def test_fast_retries_outlast_a_code():
    delays = [get_retry_delay(index + 1) for index in range(FAST_RETRY_COUNT)]

    assert sum(delays, timedelta()) > CODE_LIFETIME
