import uuid
from datetime import date, datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kipdee.models import (
    Base,
    JsonObject,
    SerialPrimaryKey,
    Timestamp,
    UserId,
    UuidPrimaryKey,
    Versioned,
)


class KycKind(StrEnum):
    INDIVIDUAL = auto()
    BUSINESS = auto()


class KycStatus(StrEnum):
    DRAFT = auto()
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()


class KycRejectionReason(StrEnum):
    PHOTO_UNCLEAR = auto()
    DETAILS_MISMATCH = auto()
    DOCUMENT_EXPIRED = auto()
    DOCUMENT_NOT_ACCEPTED = auto()
    DUPLICATE_DOCUMENT = auto()
    OTHER = auto()


class DocumentType(StrEnum):
    NATIONAL_ID = auto()
    PASSPORT = auto()
    FAMILY_BOOK = auto()


class IdDocument(Base):
    __tablename__ = "id_documents"

    id: Mapped[UuidPrimaryKey]
    kyc_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("kyc_profiles.id", ondelete="CASCADE"), unique=True
    )
    doc_type: Mapped[DocumentType]
    number: Mapped[str]
    normalized_number: Mapped[str] = mapped_column(index=True)
    issue_date: Mapped[date]
    expiry_date: Mapped[date | None]
    front_key: Mapped[str] = mapped_column(ForeignKey("media.key"), index=True)
    back_key: Mapped[str | None] = mapped_column(ForeignKey("media.key"), index=True)


class KycTimelineEntry(Base):
    __tablename__ = "kyc_timeline_entries"

    id: Mapped[SerialPrimaryKey]
    kyc_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("kyc_profiles.id", ondelete="CASCADE"), index=True
    )
    status: Mapped[KycStatus]
    rejection_reason: Mapped[KycRejectionReason | None]
    note: Mapped[str | None]
    created_at: Mapped[Timestamp]


class KycProfile(Versioned, Base):
    """`fields` holds `IndividualFields` or `BusinessFields`, with snake_case keys."""

    __tablename__ = "kyc_profiles"
    __table_args__ = (Index(None, "status", "submitted_at"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(unique=True)
    kind: Mapped[KycKind]
    status: Mapped[KycStatus] = mapped_column(default=KycStatus.DRAFT)
    fields: Mapped[JsonObject]
    display_name: Mapped[str]
    # Every name in `fields`, after normalize_for_search.
    search_text: Mapped[str]
    rejection_reason: Mapped[KycRejectionReason | None]
    officer_note: Mapped[str | None]
    submitted_at: Mapped[datetime | None]
    decided_at: Mapped[datetime | None]

    document: Mapped[IdDocument] = relationship(
        lazy="raise", cascade="all, delete-orphan", passive_deletes=True
    )
    timeline: Mapped[list[KycTimelineEntry]] = relationship(
        lazy="raise", order_by=KycTimelineEntry.id, viewonly=True
    )
