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
