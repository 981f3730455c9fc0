from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kipdee.language import Language
from kipdee.models import Base, EncryptedText, Timestamp, UserId, UuidPrimaryKey


class User(Base):
    """A customer. A closed account keeps its row, with no identifier or password."""

    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint(
            "num_nonnulls(email, phone) = is_active::int", name="one_identifier_while_active"
        ),
    )

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str | None] = mapped_column(unique=True)
    phone: Mapped[str | None] = mapped_column(unique=True)
    hashed_password: Mapped[str | None]
    language: Mapped[Language]
    is_active: Mapped[bool] = mapped_column(default=True)
    privacy_notice_version: Mapped[str]
    privacy_notice_accepted_at: Mapped[datetime]
    created_at: Mapped[Timestamp] = mapped_column(index=True)

    @property
    def identifier(self) -> str | None:
        return self.email or self.phone


class AuthSession(Base):
    """One sign-in on one device. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    generation: Mapped[int] = mapped_column(default=1)
    expires_at: Mapped[datetime]
    created_at: Mapped[Timestamp]


class ChallengePurpose(StrEnum):
    REGISTRATION = auto()
    PASSWORD_RESET = auto()


class Challenge(Base):
    """A 6-digit code that proves control of `identifier`.

    A registration challenge holds the new account's values until it is verified.
    """

    __tablename__ = "challenges"

    id: Mapped[UuidPrimaryKey]
    purpose: Mapped[ChallengePurpose]
    identifier: Mapped[str] = mapped_column(index=True)
    language: Mapped[Language] = mapped_column(default=Language.LAO)
    hashed_password: Mapped[str | None]
    privacy_notice_version: Mapped[str | None]
    code: Mapped[str] = mapped_column(EncryptedText)
    attempt_count: Mapped[int]
    sent_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]
    created_at: Mapped[Timestamp]
