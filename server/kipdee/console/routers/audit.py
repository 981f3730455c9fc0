import uuid
from typing import Literal

from fastapi import APIRouter, Response
from sqlalchemy import select

from kipdee.audit.models import AuditAction, AuditEntry
from kipdee.console.context import Context
from kipdee.console.queries.pagination import PageNumber, fetch_page
from kipdee.staff.queries import list_staff

# What the filter form submits for a field with no choice.
Blank = Literal[""]

router = APIRouter(prefix="/audit-log")


@router.get("")
async def show_audit_log(
    context: Context,
    action: AuditAction | Blank = "",
    staff_id: uuid.UUID | Blank = "",
    record_id: uuid.UUID | Blank = "",
    page_number: PageNumber = 1,
) -> Response:
    parameters = {"action": action, "staff_id": staff_id, "record_id": record_id}
    filters = {name: value for name, value in parameters.items() if value}
    statement = select(AuditEntry).filter_by(**filters).order_by(AuditEntry.id.desc())
    return await context.render_page(
        "audit_log.html",
        page=await fetch_page(context.session, statement, page_number),
        members={member.id: member for member in await list_staff(context.session)},
        actions=list(AuditAction),
        filters=filters,
    )
