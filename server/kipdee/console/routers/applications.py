import uuid
from typing import get_args

from fastapi import APIRouter, Response
from fastapi.responses import StreamingResponse

from kipdee.applications.decisions import add_note, start_review
from kipdee.applications.status import UNDECIDED_STATUSES
from kipdee.audit.models import AuditAction
from kipdee.audit.service import record_audit_entry
from kipdee.clock import get_local_date
from kipdee.console.assessment import assess_application
from kipdee.console.context import Context
from kipdee.console.export import stream_applications_csv
from kipdee.console.forms.decisions import ApplicationNoteForm
from kipdee.console.forms.refusals import catch_refusal
from kipdee.console.i18n import N_
from kipdee.console.queries.applications import (
    ApplicationFilter,
    get_application,
    list_customer_applications,
    select_application_queue,
)
from kipdee.console.queries.customers import load_customers
from kipdee.console.queries.pagination import PageNumber, fetch_page
from kipdee.console.queries.search import Search

router = APIRouter(prefix="/applications")


@router.get("")
async def show_queue(
    context: Context,
    search: Search,
    status: ApplicationFilter = "undecided",
    page_number: PageNumber = 1,
) -> Response:
    page = await fetch_page(context.session, select_application_queue(status, search), page_number)
    return await context.render_page(
        "applications/queue.html",
        page=page,
        customers=await load_customers(context.session, (item.user_id for item in page.items)),
        statuses=get_args(ApplicationFilter),
        undecided_statuses=UNDECIDED_STATUSES,
        status=status,
        search=search,
    )


@router.get("/export")
async def export_queue(
    context: Context, search: Search, status: ApplicationFilter = "undecided"
) -> Response:
    record_audit_entry(context.session, context.staff.id, AuditAction.APPLICATIONS_EXPORTED)
    statement = select_application_queue(status, search)
    filename = f"applications-{status}-{get_local_date()}.csv"
    return StreamingResponse(
        stream_applications_csv(context.request.app.state.engine, statement),
        media_type="text/csv",
        headers={"Content-Disposition": f'attachment; filename="{filename}"'},
    )


@router.get("/{id}")
async def show_review(context: Context, id: uuid.UUID) -> Response:
    return await render_review(context, id, ApplicationNoteForm.create_initial(context.request))


@router.post("/{id}")
async def submit_note_form(context: Context, id: uuid.UUID) -> Response:
    form = await ApplicationNoteForm.read_submitted(context.request)
    if form.validate():
        async with catch_refusal(context.session, form):
            decision = form.create_decision(context.staff.id, id)
            if form.action.data == "start_review":
                await start_review(context.session, decision)
                message = N_("Review started")
            else:
                await add_note(context.session, decision)
                message = N_("Note added")
            return context.redirect_with_message(f"/console/applications/{id}", message)
    return await render_review(context, id, form)


async def render_review(
    context: Context, application_id: uuid.UUID, form: ApplicationNoteForm
) -> Response:
    application = await get_application(context.session, application_id)
    applications = await list_customer_applications(context.session, application.user_id)
    return await context.render_page(
        "applications/review.html",
        form,
        application=application,
        assessment=await assess_application(context.session, application),
        other_applications=[other for other in applications if other is not application],
    )
