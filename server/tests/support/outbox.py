import re

from dev.mailer import LoggingMailer
from kipdee.outbox.delivery import deliver_due_messages


async def deliver_messages(engine):
    """Empty the outbox and return its messages, newest first."""
    mailer = LoggingMailer()
    await deliver_due_messages(engine, mailer)
    return mailer.messages


async def receive_code(engine):
    messages = await deliver_messages(engine)
    return re.search(r"\d{6}", messages[0].body)[0]
