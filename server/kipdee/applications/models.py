import uuid
from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, ForeignKey, Index, Sequence
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kipdee.models import (
    Base,
    Money,
    SerialPrimaryKey,
    Timestamp,
    UserId,
    UuidPrimaryKey,
    Versioned,
    create_amount_constraint,
)
from kipdee.products.models import LoanProduct, ProductCategory

REFERENCE_SEQUENCE = Sequence("application_reference", start=100_001, metadata=Base.metadata)


class ApplicationStatus(StrEnum):
    DRAFT = auto()
    SUBMITTED = auto()
    UNDER_REVIEW = auto()
    APPROVED = auto()
    REJECTED = auto()
    WITHDRAWN = auto()
    DISBURSED = auto()


class PurposeCategory(StrEnum):
    WORKING_CAPITAL = auto()
    EQUIPMENT = auto()
    AGRICULTURE = auto()
    EDUCATION = auto()
    HEALTH = auto()
    HOUSING = auto()
    VEHICLE = auto()
    OTHER = auto()


class ApplicationRejectionReason(StrEnum):
    INSUFFICIENT_INCOME = auto()
    INSUFFICIENT_COLLATERAL = auto()
    EXISTING_DEBT = auto()
    INCOMPLETE_INFORMATION = auto()
    PURPOSE_NOT_ELIGIBLE = auto()
    OTHER = auto()


class TimelineEntryKind(StrEnum):
    STATUS_CHANGED = auto()
    NOTE_ADDED = auto()
    TERMS_CORRECTED = auto()


class ApplicationTimelineEntry(Base):
    """`status` and the `approved_*` columns are the application's values after the entry."""

    __tablename__ = "application_timeline_entries"

    id: Mapped[SerialPrimaryKey]
    application_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("loan_applications.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[TimelineEntryKind]
    status: Mapped[ApplicationStatus]
    note: Mapped[str | None]
    approved_amount: Mapped[Money | None]
    approved_term_months: Mapped[int | None]
    approved_apr: Mapped[Decimal | None]
    created_at: Mapped[Timestamp]


class ApplicationCollateral(Base):
    __tablename__ = "application_collateral"

    application_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("loan_applications.id", ondelete="CASCADE"), primary_key=True
    )
    collateral_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("collateral.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class LoanApplication(Versioned, Base):
    __tablename__ = "loan_applications"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index(None, "status", "submitted_at"),
        create_amount_constraint("amount"),
        create_amount_constraint("approved_amount"),
        CheckConstraint("term_months >= 1 AND approved_term_months >= 1", name="term_range"),
        CheckConstraint("approved_apr BETWEEN 0 AND max_apr", name="approved_apr_range"),
        CheckConstraint(
            "status = 'draft' OR num_nulls(amount, term_months, purpose_category, purpose_text,"
            " reference, submitted_at) = 0",
            name="complete_when_submitted",
        ),
        CheckConstraint(
            "status NOT IN ('approved', 'disbursed')"
            " OR num_nulls(approved_amount, approved_term_months, approved_apr) = 0",
            name="terms_when_approved",
        ),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    reference: Mapped[str | None] = mapped_column(unique=True)
    status: Mapped[ApplicationStatus] = mapped_column(default=ApplicationStatus.DRAFT)

    # The product as it was at the last save or at submission.
    product_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(LoanProduct.id))
    product_name_lo: Mapped[str]
    product_name_en: Mapped[str]
    product_category: Mapped[ProductCategory]
    max_apr: Mapped[Decimal]

    amount: Mapped[Money | None]
    term_months: Mapped[int | None]
    purpose_category: Mapped[PurposeCategory | None]
    purpose_text: Mapped[str | None]

    approved_amount: Mapped[Money | None]
    approved_term_months: Mapped[int | None]
    approved_apr: Mapped[Decimal | None]
    rejection_reason: Mapped[ApplicationRejectionReason | None]
    officer_note: Mapped[str | None]

    created_at: Mapped[Timestamp]
    declared_at: Mapped[datetime | None]
    submitted_at: Mapped[datetime | None] = mapped_column(index=True)

    collateral_links: Mapped[list[ApplicationCollateral]] = relationship(
        lazy="raise", cascade="all, delete-orphan", passive_deletes=True
    )
    timeline: Mapped[list[ApplicationTimelineEntry]] = relationship(
        lazy="raise", order_by=ApplicationTimelineEntry.id, viewonly=True
    )

    @property
    def collateral_ids(self) -> list[uuid.UUID]:
        return sorted(link.collateral_id for link in self.collateral_links)
