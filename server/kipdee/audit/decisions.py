"""The steps that every officer decision starts with."""

import uuid
from dataclasses import dataclass
from typing import TypeVar

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.audit.models import AuditAction
from kipdee.audit.service import record_audit_entry
from kipdee.database import add_row_lock
from kipdee.errors import NotFoundError
from kipdee.models import Versioned
from kipdee.transitions import check_version

RecordT = TypeVar("RecordT", bound=Versioned)


@dataclass(frozen=True)
class Decision:
    """`version` is the version of the record that the officer saw. The customer sees `note`."""

    staff_id: uuid.UUID
    record_id: uuid.UUID
    version: int
    note: str | None = None


async def begin_decision(
    session: AsyncSession, model: type[RecordT], decision: Decision, action: AuditAction
) -> RecordT:
    """Lock the record, refuse it if it has changed, and write the audit entry."""
    record = await session.scalar(add_row_lock(select(model).filter_by(id=decision.record_id)))
    if record is None:
        raise NotFoundError(f"{model.__name__} id={decision.record_id}")
    check_version(record.version, decision.version)
    record.mark_updated()
    record_audit_entry(session, decision.staff_id, action, decision.record_id)
    return record
