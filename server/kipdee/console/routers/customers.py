import uuid

from fastapi import APIRouter, Response

from kipdee.activity.service import list_activity
from kipdee.audit.service import record_document_view
from kipdee.collateral.queries import list_collateral
from kipdee.console.context import Context
from kipdee.console.queries.applications import list_customer_applications
from kipdee.console.queries.customers import get_customer, load_customers, select_user_ids
from kipdee.console.queries.pagination import PageNumber, fetch_page
from kipdee.console.queries.search import Search
from kipdee.deletion.service import list_deletion_requests

RECENT_EVENT_COUNT = 10

router = APIRouter(prefix="/customers")


@router.get("")
async def show_customers(context: Context, search: Search, page_number: PageNumber = 1) -> Response:
    page = await fetch_page(context.session, select_user_ids(search), page_number)
    customers = await load_customers(context.session, page.items)
    return await context.render_page(
        "customers/list.html", page=page, customers=customers, statuses=[], search=search
    )


@router.get("/{id}")
async def show_customer(context: Context, id: uuid.UUID) -> Response:
    session = context.session
    customer = await get_customer(session, id)
    if customer.profile:
        record_document_view(session, context.staff.id, id)
    return await context.render_page(
        "customers/detail.html",
        customer=customer,
        applications=await list_customer_applications(session, id),
        collateral=await list_collateral(session, id),
        events=await list_activity(session, id, RECENT_EVENT_COUNT),
        deletion_requests=await list_deletion_requests(session, id),
    )
