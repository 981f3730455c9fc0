import logging
import sys
from dataclasses import dataclass

from kipdee.outbox.models import OutboxMessage

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class DeliveredMessage:
    recipient: str
    body: str


class LoggingMailer:
    """Logs each message and keeps it, newest first, instead of sending it."""

    def __init__(self) -> None:
        self.messages: list[DeliveredMessage] = []

    async def send_message(self, message: OutboxMessage) -> None:
        logger.info("Message to %s: %s", message.recipient, message.body)
        self.messages.insert(0, DeliveredMessage(message.recipient, message.body))


def log_messages_to_stdout() -> None:
    """Leave stderr to warnings and errors."""
    logger.addHandler(logging.StreamHandler(sys.stdout))
    logger.setLevel(logging.INFO)
