"""The decisions on an application that an officer confirms on a page of their own."""

import uuid

from fastapi import APIRouter, Response

from kipdee.applications import decisions
from kipdee.console.assessment import assess_application, get_current_terms
from kipdee.console.context import Context
from kipdee.console.forms.decisions import ApplicationRejectionForm, DecisionForm, TermsForm
from kipdee.console.forms.refusals import catch_refusal
from kipdee.console.i18n import N_
from kipdee.console.queries.applications import get_application

router = APIRouter(prefix="/applications/{id}")


@router.get("/approve")
async def show_approval(context: Context, id: uuid.UUID) -> Response:
    form = await create_terms_form(context, id)
    return await render_confirmation(context, id, "applications/approve.html", form)


@router.post("/approve")
async def submit_approval(context: Context, id: uuid.UUID) -> Response:
    form = await TermsForm.read_submitted(context.request)
    if form.validate():
        async with catch_refusal(context.session, form):
            decision = form.create_decision(context.staff.id, id)
            await decisions.approve_application(context.session, decision, form.create_terms())
            return redirect_to_review(context, id, N_("Application approved"))
    return await render_confirmation(context, id, "applications/approve.html", form)


@router.get("/correct-terms")
async def show_correction(context: Context, id: uuid.UUID) -> Response:
    form = await create_terms_form(context, id)
    return await render_confirmation(context, id, "applications/correct_terms.html", form)


@router.post("/correct-terms")
async def submit_correction(context: Context, id: uuid.UUID) -> Response:
    form = await TermsForm.read_submitted(context.request)
    if form.validate():
        async with catch_refusal(context.session, form):
            decision = form.create_decision(context.staff.id, id)
            await decisions.correct_approved_terms(context.session, decision, form.create_terms())
            return redirect_to_review(context, id, N_("Terms corrected"))
    return await render_confirmation(context, id, "applications/correct_terms.html", form)


@router.get("/reject")
async def show_rejection(context: Context, id: uuid.UUID) -> Response:
    form = ApplicationRejectionForm.create_initial(context.request)
    return await render_confirmation(context, id, "applications/reject.html", form)


@router.post("/reject")
async def submit_rejection(context: Context, id: uuid.UUID) -> Response:
    form = await ApplicationRejectionForm.read_submitted(context.request)
    if form.validate():
        async with catch_refusal(context.session, form):
            decision = form.create_decision(context.staff.id, id)
            await decisions.reject_application(context.session, decision, form.reason.data)
            return redirect_to_review(context, id, N_("Application rejected"))
    return await render_confirmation(context, id, "applications/reject.html", form)


@router.get("/disburse")
async def show_disbursement(context: Context, id: uuid.UUID) -> Response:
    form = DecisionForm.create_initial(context.request)
    return await render_confirmation(context, id, "applications/disburse.html", form)


@router.post("/disburse")
async def submit_disbursement(context: Context, id: uuid.UUID) -> Response:
    form = await DecisionForm.read_submitted(context.request)
    if form.validate():
        async with catch_refusal(context.session, form):
            decision = form.create_decision(context.staff.id, id)
            await decisions.mark_disbursed(context.session, decision)
            return redirect_to_review(context, id, N_("Loan marked as disbursed"))
    return await render_confirmation(context, id, "applications/disburse.html", form)


async def create_terms_form(context: Context, application_id: uuid.UUID) -> TermsForm:
    application = await get_application(context.session, application_id)
    terms = get_current_terms(application)
    return TermsForm.create_initial(context.request, terms, version=application.version)


async def render_confirmation(
    context: Context, application_id: uuid.UUID, template_name: str, form: DecisionForm
) -> Response:
    application = await get_application(context.session, application_id)
    assessment = await assess_application(context.session, application)
    return await context.render_page(
        template_name, form, application=application, assessment=assessment
    )


def redirect_to_review(context: Context, application_id: uuid.UUID, message: str) -> Response:
    return context.redirect_with_message(f"/console/applications/{application_id}", message)
