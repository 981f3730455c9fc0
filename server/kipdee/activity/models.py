import uuid
from enum import StrEnum, auto

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from kipdee.models import Base, Timestamp, UserId, UuidPrimaryKey


class ActivityKind(StrEnum):
    KYC_SUBMITTED = auto()
    KYC_DECIDED = auto()
    APP_SUBMITTED = auto()
    APP_STATUS = auto()
    APP_NOTE = auto()
    APP_TERMS = auto()
    COLLATERAL_ADDED = auto()
    COLLATERAL_DECIDED = auto()


class ActivityEvent(Base):
    """`status` is the status of the record `ref_id` after the event."""

    __tablename__ = "activity_events"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    kind: Mapped[ActivityKind]
    ref_id: Mapped[uuid.UUID]
    status: Mapped[str]
    created_at: Mapped[Timestamp]

    @property
    def message(self) -> str:
        return f"{self.kind}: {self.status}"
