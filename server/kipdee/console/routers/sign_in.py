from typing import Annotated
from urllib.parse import urlencode

import segno
from fastapi import APIRouter, Query, Request, Response

from kipdee.console.authentication import SessionToken, StaffAwaitingTotp, set_token_cookie
from kipdee.console.forms.account import CodeForm, SignInForm
from kipdee.console.forms.refusals import catch_refusal
from kipdee.console.rendering import redirect_to, render_template
from kipdee.database import Session
from kipdee.rate_limits.dependencies import limit_ip_address
from kipdee.staff.authentication import complete_sign_in, get_enrolment_uri, start_sign_in
from kipdee.staff.models import StaffMember
from kipdee.staff.sessions import end_staff_session

HOME_URL = "/console/"

# The pattern keeps a link to the sign-in page from redirecting to another site.
NextUrl = Annotated[str, Query(alias="next", pattern="^/console/")]

router = APIRouter(prefix="/sign-in")


@router.get("")
async def show_sign_in(request: Request) -> Response:
    return render_template(request, "account/sign_in.html", SignInForm.create_initial(request))


@router.post("")
async def submit_password(
    request: Request, session: Session, next_url: NextUrl = HOME_URL
) -> Response:
    form = await SignInForm.read_submitted(request)
    if form.validate():
        async with catch_refusal(session, form):
            await limit_ip_address(request, session)
            token = await start_sign_in(session, form.email.data, form.password.data)
            code_url = f"/console/sign-in/code?{urlencode({'next': next_url})}"
            return set_token_cookie(redirect_to(code_url), token)
    return render_template(request, "account/sign_in.html", form)


@router.get("/code")
async def show_code_form(request: Request, staff: StaffAwaitingTotp) -> Response:
    return render_code_form(request, staff, CodeForm.create_initial(request))


@router.post("/code")
async def submit_code(
    request: Request,
    session: Session,
    staff: StaffAwaitingTotp,
    password_step_token: SessionToken,
    next_url: NextUrl = HOME_URL,
) -> Response:
    form = await CodeForm.read_submitted(request)
    if form.validate():
        async with catch_refusal(session, form):
            token = await complete_sign_in(session, staff.id, form.code.data)
            await end_staff_session(session, password_step_token)
            return set_token_cookie(redirect_to(next_url), token)
    return render_code_form(request, staff, form)


def render_code_form(request: Request, staff: StaffMember, form: CodeForm) -> Response:
    enrolment_uri = get_enrolment_uri(staff)
    if enrolment_uri is None:
        return render_template(request, "account/code.html", form)
    return render_template(
        request,
        "account/enrolment.html",
        form,
        qr_code_url=segno.make(enrolment_uri).svg_data_uri(light="white", omitsize=True),
        totp_secret=staff.totp_secret,
    )
