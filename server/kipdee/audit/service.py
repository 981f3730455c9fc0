import uuid

from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.audit.models import AuditAction, AuditEntry


def record_audit_entry(
    session: AsyncSession,
    staff_id: uuid.UUID | None,
    action: AuditAction,
    record_id: uuid.UUID | None = None,
) -> None:
    session.add(AuditEntry(staff_id=staff_id, action=action, record_id=record_id))


def record_document_view(session: AsyncSession, staff_id: uuid.UUID, user_id: uuid.UUID) -> None:
    """Record that a staff member read a photo or the document details of customer `user_id`."""
    record_audit_entry(session, staff_id, AuditAction.DOCUMENTS_VIEWED, user_id)
