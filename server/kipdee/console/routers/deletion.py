import uuid
from typing import get_args

from fastapi import APIRouter, Response

from kipdee.console.context import Context
from kipdee.console.forms.deletion import DeletionForm
from kipdee.console.forms.refusals import catch_refusal
from kipdee.console.i18n import N_
from kipdee.console.queries.customers import get_customer, load_customers
from kipdee.console.queries.deletion import (
    DeletionFilter,
    get_deletion_request,
    select_deletion_queue,
)
from kipdee.console.queries.pagination import PageNumber, fetch_page
from kipdee.console.queries.search import Search
from kipdee.deletion.completion import complete_deletion_request, record_deletion_request
from kipdee.deletion.plan import create_deletion_plan

router = APIRouter(prefix="/deletion-requests")


@router.get("")
async def show_queue(
    context: Context, search: Search, status: DeletionFilter = "open", page_number: PageNumber = 1
) -> Response:
    page = await fetch_page(context.session, select_deletion_queue(status, search), page_number)
    return await context.render_page(
        "deletion/queue.html",
        page=page,
        customers=await load_customers(context.session, (item.user_id for item in page.items)),
        statuses=get_args(DeletionFilter),
        status=status,
        search=search,
    )


@router.get("/new")
async def show_new_request(context: Context, user_id: uuid.UUID) -> Response:
    customer = await get_customer(context.session, user_id)
    return await context.render_page("deletion/new.html", customer=customer)


@router.post("/new")
async def submit_new_request(context: Context, user_id: uuid.UUID) -> Response:
    """Open a request for a customer who asked by phone, by email or at a branch."""
    deletion_request = await record_deletion_request(context.session, context.staff.id, user_id)
    url = f"/console/deletion-requests/{deletion_request.id}"
    return context.redirect_with_message(url, N_("Deletion request recorded"))


@router.get("/{id}")
async def show_review(context: Context, id: uuid.UUID) -> Response:
    return await render_review(context, id, DeletionForm.create_initial(context.request))


@router.post("/{id}")
async def submit_completion(context: Context, id: uuid.UUID) -> Response:
    form = await DeletionForm.read_submitted(context.request)
    if form.validate():
        async with catch_refusal(context.session, form):
            deletion_request = await get_deletion_request(context.session, id)
            await complete_deletion_request(context.session, context.staff.id, deletion_request)
            url = f"/console/deletion-requests/{id}"
            return context.redirect_with_message(url, N_("Deletion completed"))
    return await render_review(context, id, form)


async def render_review(context: Context, request_id: uuid.UUID, form: DeletionForm) -> Response:
    deletion_request = await get_deletion_request(context.session, request_id)
    return await context.render_page(
        "deletion/review.html",
        form,
        deletion_request=deletion_request,
        customer=await get_customer(context.session, deletion_request.user_id),
        plan=await create_deletion_plan(context.session, deletion_request.user_id),
    )
