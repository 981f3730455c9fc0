from fastapi import APIRouter, Response

from kipdee.console.authentication import SessionToken, delete_token_cookie, set_token_cookie
from kipdee.console.context import Context
from kipdee.console.forms.account import PasswordForm
from kipdee.console.forms.refusals import catch_refusal
from kipdee.console.i18n import N_
from kipdee.console.rendering import redirect_to
from kipdee.staff.authentication import change_password
from kipdee.staff.sessions import end_staff_session

router = APIRouter()


@router.get("/password")
async def show_password_form(context: Context) -> Response:
    form = PasswordForm.create_initial(context.request)
    return await context.render_page("account/password.html", form)


@router.post("/password")
async def submit_new_password(context: Context) -> Response:
    form = await PasswordForm.read_submitted(context.request)
    if form.validate():
        async with catch_refusal(context.session, form):
            token = await change_password(
                context.session,
                context.staff.email,
                form.current_password.data,
                form.new_password.data,
            )
            response = context.redirect_with_message("/console/", N_("Password changed"))
            return set_token_cookie(response, token)
    return await context.render_page("account/password.html", form)


@router.post("/sign-out")
async def sign_out(context: Context, token: SessionToken) -> Response:
    await end_staff_session(context.session, token)
    context.request.session.clear()
    return delete_token_cookie(redirect_to("/console/sign-in"))
