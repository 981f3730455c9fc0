"""Pages through the audit log by id, because it grows too long for COUNT and OFFSET."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, time
from typing import Annotated, Literal

from pydantic import BaseModel, Field
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.audit.models import AuditAction, AuditEntry
from kipdee.clock import LOCAL_TIME_ZONE
from kipdee.console.queries.pagination import PAGE_SIZE
from kipdee.schemas import CalendarDate

# What the filter form submits for an empty field.
Blank = Literal[""]
EntryId = Annotated[int, Field(ge=1, lt=2**63)]


class AuditFilter(BaseModel):
    action: AuditAction | Blank = ""
    staff_id: uuid.UUID | Blank = ""
    record_id: uuid.UUID | Blank = ""
    end_date: CalendarDate | Blank = ""
    before_id: EntryId | None = None


@dataclass(frozen=True)
class AuditPage:
    entries: Sequence[AuditEntry]
    has_older_entries: bool


async def fetch_audit_page(session: AsyncSession, filters: AuditFilter) -> AuditPage:
    values = filters.model_dump(include={"action", "staff_id", "record_id"}, exclude_defaults=True)
    statement = select(AuditEntry).filter_by(**values).order_by(AuditEntry.id.desc())
    if filters.end_date:
        end_time = datetime.combine(filters.end_date, time.max, LOCAL_TIME_ZONE)
        statement = statement.where(AuditEntry.created_at <= end_time)
    if filters.before_id:
        statement = statement.where(AuditEntry.id < filters.before_id)
    entries = (await session.scalars(statement.limit(PAGE_SIZE + 1))).all()
    return AuditPage(entries[:PAGE_SIZE], has_older_entries=len(entries) > PAGE_SIZE)
