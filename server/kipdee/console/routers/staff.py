import uuid

from fastapi import APIRouter, Response

from kipdee.console.context import Context
from kipdee.console.forms.base import ConsoleForm
from kipdee.console.forms.refusals import catch_refusal
from kipdee.console.forms.staff import StaffForm, StaffUpdateForm
from kipdee.console.i18n import N_
from kipdee.staff.queries import get_staff, list_staff
from kipdee.staff.service import (
    create_staff,
    deactivate_staff,
    reactivate_staff,
    reset_credentials,
    update_staff,
)

router = APIRouter(prefix="/staff")


@router.get("")
async def show_staff(context: Context) -> Response:
    return await context.render_page("staff/list.html", members=await list_staff(context.session))


@router.get("/new")
async def show_new_member(context: Context) -> Response:
    form = StaffForm.create_initial(context.request)
    return await context.render_page("staff/form.html", form, member=None)


@router.post("/new")
async def submit_new_member(context: Context) -> Response:
    form = await StaffForm.read_submitted(context.request)
    if form.validate():
        async with catch_refusal(context.session, form):
            fields = form.get_staff_fields()
            credentials = await create_staff(context.session, context.staff.id, fields)
            # A redirect would have to store the temporary password.
            return await context.render_page("staff/credentials.html", credentials=credentials)
    return await context.render_page("staff/form.html", form, member=None)


@router.get("/{id}")
async def show_member(context: Context, id: uuid.UUID) -> Response:
    member = await get_staff(context.session, id)
    form = StaffUpdateForm.create_initial(context.request, member)
    return await context.render_page("staff/form.html", form, member=member)


@router.post("/{id}")
async def submit_member(context: Context, id: uuid.UUID) -> Response:
    form = await StaffUpdateForm.read_submitted(context.request)
    if form.validate():
        async with catch_refusal(context.session, form):
            decision = form.create_decision(context.staff.id, id)
            await update_staff(context.session, decision, form.get_staff_fields())
            return context.redirect_with_message("/console/staff", N_("Staff member updated"))
    member = await get_staff(context.session, id)
    return await context.render_page("staff/form.html", form, member=member)


@router.get("/{id}/reset")
async def show_reset(context: Context, id: uuid.UUID) -> Response:
    member = await get_staff(context.session, id)
    return await context.render_page("staff/reset.html", member=member)


@router.post("/{id}/reset")
async def submit_reset(context: Context, id: uuid.UUID) -> Response:
    credentials = await reset_credentials(context.session, context.staff.id, id)
    return await context.render_page("staff/credentials.html", credentials=credentials)


@router.get("/{id}/deactivate")
async def show_deactivation(context: Context, id: uuid.UUID) -> Response:
    member = await get_staff(context.session, id)
    return await context.render_page("staff/deactivate.html", member=member)


@router.post("/{id}/deactivate")
async def submit_deactivation(context: Context, id: uuid.UUID) -> Response:
    form = await ConsoleForm.read_submitted(context.request)
    async with catch_refusal(context.session, form):
        await deactivate_staff(context.session, context.staff.id, id)
        return context.redirect_with_message("/console/staff", N_("Staff member deactivated"))
    member = await get_staff(context.session, id)
    return await context.render_page("staff/deactivate.html", form, member=member)


@router.get("/{id}/reactivate")
async def show_reactivation(context: Context, id: uuid.UUID) -> Response:
    member = await get_staff(context.session, id)
    return await context.render_page("staff/reactivate.html", member=member)


@router.post("/{id}/reactivate")
async def submit_reactivation(context: Context, id: uuid.UUID) -> Response:
    await reactivate_staff(context.session, context.staff.id, id)
    return context.redirect_with_message("/console/staff", N_("Staff member reactivated"))
