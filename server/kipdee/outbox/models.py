from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from kipdee.models import Base, EncryptedText, SerialPrimaryKey, Timestamp


class OutboxMessage(Base):
    """An undelivered message. `recipient` is an email address or a +856 phone number."""

    __tablename__ = "outbox_messages"

    id: Mapped[SerialPrimaryKey]
    recipient: Mapped[str] = mapped_column(EncryptedText)
    subject: Mapped[str]
    body: Mapped[str] = mapped_column(EncryptedText)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[Timestamp] = mapped_column(index=True)
    expires_at: Mapped[datetime]
