import uuid
from typing import get_args

from fastapi import APIRouter, Response

from kipdee.audit.service import record_document_view
from kipdee.collateral.decisions import reject_collateral, verify_collateral
from kipdee.collateral.details import DETAILS_MODEL_BY_TYPE
from kipdee.console.context import Context
from kipdee.console.forms.decisions import CollateralDecisionForm
from kipdee.console.forms.refusals import catch_refusal
from kipdee.console.i18n import N_
from kipdee.console.queries.collateral import (
    CollateralFilter,
    get_collateral_item,
    select_collateral_queue,
)
from kipdee.console.queries.customers import get_customer, load_customers
from kipdee.console.queries.pagination import PageNumber, fetch_page
from kipdee.console.queries.search import Search

router = APIRouter(prefix="/collateral")


@router.get("")
async def show_queue(
    context: Context,
    search: Search,
    status: CollateralFilter = "unverified",
    page_number: PageNumber = 1,
) -> Response:
    page = await fetch_page(context.session, select_collateral_queue(status, search), page_number)
    return await context.render_page(
        "collateral/queue.html",
        page=page,
        customers=await load_customers(context.session, (item.user_id for item in page.items)),
        statuses=get_args(CollateralFilter),
        status=status,
        search=search,
    )


@router.get("/{id}")
async def show_review(context: Context, id: uuid.UUID) -> Response:
    return await render_review(context, id, CollateralDecisionForm.create_initial(context.request))


@router.post("/{id}")
async def submit_decision(context: Context, id: uuid.UUID) -> Response:
    form = await CollateralDecisionForm.read_submitted(context.request)
    if form.validate():
        async with catch_refusal(context.session, form):
            decision = form.create_decision(context.staff.id, id)
            if form.action.data == "verify":
                await verify_collateral(context.session, decision)
                message = N_("Collateral verified")
            else:
                await reject_collateral(context.session, decision)
                message = N_("Collateral rejected")
            return context.redirect_with_message(f"/console/collateral/{id}", message)
    return await render_review(context, id, form)


async def render_review(
    context: Context, collateral_id: uuid.UUID, form: CollateralDecisionForm
) -> Response:
    item = await get_collateral_item(context.session, collateral_id)
    record_document_view(context.session, context.staff.id, item.user_id)
    return await context.render_page(
        "collateral/review.html",
        form,
        item=item,
        # JSONB does not keep the order of its keys.
        detail_names=list(DETAILS_MODEL_BY_TYPE[item.type].model_fields),
        customer=await get_customer(context.session, item.user_id),
    )
