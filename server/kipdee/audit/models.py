import uuid
from enum import StrEnum, auto

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kipdee.models import Base, SerialPrimaryKey, Timestamp
from kipdee.staff.models import StaffMember


class AuditAction(StrEnum):
    KYC_APPROVED = auto()
    KYC_REJECTED = auto()
    APPLICATION_REVIEW_STARTED = auto()
    APPLICATION_NOTE_ADDED = auto()
    APPLICATION_APPROVED = auto()
    APPLICATION_TERMS_CORRECTED = auto()
    APPLICATION_REJECTED = auto()
    APPLICATION_DISBURSED = auto()
    APPLICATIONS_EXPORTED = auto()
    COLLATERAL_VERIFIED = auto()
    COLLATERAL_REJECTED = auto()
    DOCUMENTS_VIEWED = auto()
    PRODUCT_CREATED = auto()
    PRODUCT_UPDATED = auto()
    DELETION_RECORDED = auto()
    DELETION_COMPLETED = auto()
    STAFF_CREATED = auto()
    STAFF_UPDATED = auto()
    STAFF_DEACTIVATED = auto()
    STAFF_REACTIVATED = auto()
    STAFF_CREDENTIALS_RESET = auto()
    STAFF_PASSWORD_CHANGED = auto()
    STAFF_SIGNED_IN = auto()


class AuditEntry(Base):
    """Holds ids only. A trigger refuses UPDATE and DELETE. A server command has no `staff_id`."""

    __tablename__ = "audit_entries"

    id: Mapped[SerialPrimaryKey]
    staff_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey(StaffMember.id), index=True)
    action: Mapped[AuditAction] = mapped_column(index=True)
    record_id: Mapped[uuid.UUID | None] = mapped_column(index=True)
    created_at: Mapped[Timestamp] = mapped_column(index=True)
