import uuid
from typing import get_args
from urllib.parse import urlencode

from fastapi import APIRouter, Response

from kipdee.audit.service import record_document_view
from kipdee.console.context import Context
from kipdee.console.forms.decisions import KycDecisionForm
from kipdee.console.forms.refusals import catch_refusal
from kipdee.console.i18n import N_
from kipdee.console.queries.customers import get_customer, load_customers
from kipdee.console.queries.kyc import (
    KycFilter,
    find_next_pending_id,
    get_profile,
    list_duplicates,
    select_queue_user_ids,
)
from kipdee.console.queries.pagination import PageNumber, fetch_page
from kipdee.console.queries.search import Search
from kipdee.kyc.decisions import approve_kyc, reject_kyc

router = APIRouter(prefix="/kyc")


@router.get("")
async def show_queue(
    context: Context, search: Search, status: KycFilter = "pending", page_number: PageNumber = 1
) -> Response:
    page = await fetch_page(context.session, select_queue_user_ids(status, search), page_number)
    return await context.render_page(
        "kyc/queue.html",
        page=page,
        customers=await load_customers(context.session, page.items),
        statuses=get_args(KycFilter),
        status=status,
        search=search,
    )


@router.get("/{id}")
async def show_review(context: Context, id: uuid.UUID) -> Response:
    return await render_review(context, id, KycDecisionForm.create_initial(context.request))


@router.post("/{id}")
async def submit_decision(context: Context, id: uuid.UUID, search: Search) -> Response:
    """Decide, then open the next pending profile that matches the queue's `search`."""
    form = await KycDecisionForm.read_submitted(context.request)
    if form.validate():
        async with catch_refusal(context.session, form):
            decision = form.create_decision(context.staff.id, id)
            if form.action.data == "approve":
                await approve_kyc(context.session, decision)
                message = N_("Identity check approved")
            else:
                await reject_kyc(context.session, decision, form.reason.data)
                message = N_("Identity check rejected")
            return context.redirect_with_message(await get_next_url(context, id, search), message)
    return await render_review(context, id, form)


@router.get("/{id}/compare")
async def show_comparison(context: Context, id: uuid.UUID) -> Response:
    profile = await get_profile(context.session, id)
    duplicates = await list_duplicates(context.session, profile)
    user_ids = [profile.user_id, *(duplicate.user_id for duplicate in duplicates)]
    customers = await load_customers(context.session, user_ids)
    for user_id in user_ids:
        record_document_view(context.session, context.staff.id, user_id)
    return await context.render_page(
        "kyc/compare.html", profile=profile, customers=[customers[user_id] for user_id in user_ids]
    )


async def render_review(context: Context, kyc_id: uuid.UUID, form: KycDecisionForm) -> Response:
    profile = await get_profile(context.session, kyc_id)
    record_document_view(context.session, context.staff.id, profile.user_id)
    return await context.render_page(
        "kyc/review.html",
        form,
        profile=profile,
        customer=await get_customer(context.session, profile.user_id),
        duplicates=await list_duplicates(context.session, profile),
    )


async def get_next_url(context: Context, kyc_id: uuid.UUID, search: Search) -> str:
    profile = await get_profile(context.session, kyc_id)
    next_id = await find_next_pending_id(context.session, profile, search)
    if next_id is None:
        return "/console/kyc"
    query = f"?{urlencode({'search': search.text})}" if search.text else ""
    return f"/console/kyc/{next_id}{query}"
