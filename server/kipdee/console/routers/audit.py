from typing import Annotated

from fastapi import APIRouter, Query, Response

from kipdee.audit.models import AuditAction
from kipdee.console.context import Context
from kipdee.console.queries.audit import AuditFilter, fetch_audit_page
from kipdee.staff.queries import list_staff

router = APIRouter(prefix="/audit-log")


@router.get("")
async def show_audit_log(context: Context, filters: Annotated[AuditFilter, Query()]) -> Response:
    return await context.render_page(
        "audit_log.html",
        page=await fetch_audit_page(context.session, filters),
        members={member.id: member for member in await list_staff(context.session)},
        actions=list(AuditAction),
        filters=filters,
    )
