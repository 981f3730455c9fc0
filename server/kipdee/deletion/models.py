from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from kipdee.models import Base, Timestamp, UserId, UuidPrimaryKey


class DeletionStatus(StrEnum):
    OPEN = auto()
    DONE = auto()


class DeletionRequest(Base):
    __tablename__ = "deletion_requests"
    __table_args__ = (Index(None, "status", "created_at"),)

    id: Mapped[UuidPrimaryKey]
    # Completing a request closes the account, so a user never has a second one.
    user_id: Mapped[UserId] = mapped_column(unique=True)
    status: Mapped[DeletionStatus] = mapped_column(default=DeletionStatus.OPEN)
    created_at: Mapped[Timestamp]
    completed_at: Mapped[datetime | None]
