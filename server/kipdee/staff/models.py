import uuid
from enum import StrEnum, auto

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kipdee.models import Base, EncryptedText, Timestamp, UuidPrimaryKey, Versioned


class StaffRole(StrEnum):
    OFFICER = auto()
    ADMIN = auto()


class StaffMember(Versioned, Base):
    __tablename__ = "staff_members"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    role: Mapped[StaffRole]
    is_active: Mapped[bool] = mapped_column(default=True)
    hashed_password: Mapped[str]
    is_password_temporary: Mapped[bool] = mapped_column(default=False)
    totp_secret: Mapped[str] = mapped_column(EncryptedText)
    # The time step of the last accepted code, which makes codes single-use. NULL until enrolment.
    last_totp_step: Mapped[int | None]
    created_at: Mapped[Timestamp]


class StaffSession(Base):
    """A console sign-in. The cookie holds the token, the table only its hash."""

    __tablename__ = "staff_sessions"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    staff_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(StaffMember.id), index=True)
    is_totp_verified: Mapped[bool] = mapped_column(default=False)
    last_seen_at: Mapped[Timestamp]
