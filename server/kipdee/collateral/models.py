import uuid
from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kipdee.applications.models import ApplicationCollateral, ApplicationStatus, LoanApplication
from kipdee.models import (
    Base,
    JsonObject,
    Money,
    Timestamp,
    UserId,
    UuidPrimaryKey,
    Versioned,
    create_amount_constraint,
)


class CollateralType(StrEnum):
    LAND = auto()
    VEHICLE = auto()
    MACHINERY = auto()
    GOLD_SILVER = auto()
    DEPOSIT_ACCOUNT = auto()
    SALARY = auto()
    PROJECT = auto()
    GUARANTOR = auto()


class CollateralStatus(StrEnum):
    UNVERIFIED = auto()
    VERIFIED = auto()
    REJECTED = auto()


class CollateralPhoto(Base):
    __tablename__ = "collateral_photos"

    id: Mapped[UuidPrimaryKey]
    collateral_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("collateral.id", ondelete="CASCADE"), index=True
    )
    storage_key: Mapped[str] = mapped_column(ForeignKey("media.key"), index=True)
    sort_index: Mapped[int]
    uploaded_at: Mapped[Timestamp]


class Collateral(Versioned, Base):
    """`details` holds the model in `DETAILS_MODEL_BY_TYPE`, with snake_case keys."""

    __tablename__ = "collateral"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index(None, "status", "updated_at"),
        create_amount_constraint("estimated_value"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    type: Mapped[CollateralType]
    description: Mapped[str]
    estimated_value: Mapped[Money]
    details: Mapped[JsonObject]
    status: Mapped[CollateralStatus] = mapped_column(default=CollateralStatus.UNVERIFIED)
    officer_note: Mapped[str | None]
    created_at: Mapped[Timestamp]
    decided_at: Mapped[datetime | None]

    photos: Mapped[list[CollateralPhoto]] = relationship(
        lazy="raise",
        order_by=CollateralPhoto.sort_index,
        cascade="all, delete-orphan",
        passive_deletes=True,
    )
    applications: Mapped[list[LoanApplication]] = relationship(
        lazy="raise",
        secondary=ApplicationCollateral.__table__,
        order_by=LoanApplication.created_at,
        viewonly=True,
    )

    @property
    def photo_keys(self) -> list[str]:
        return [photo.storage_key for photo in self.photos]

    @property
    def locking_applications(self) -> list[LoanApplication]:
        return [
            application
            for application in self.applications
            if application.status is not ApplicationStatus.DRAFT
        ]
