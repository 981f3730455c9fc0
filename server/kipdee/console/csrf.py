"""WTForms' session CSRF token, checked in one dependency so that no route can omit it."""

from fastapi import Request
from starlette.datastructures import FormData
from wtforms import Form

from kipdee.settings import get_settings


class CsrfError(Exception):
    """A POST request has no valid `csrf_token`."""


async def read_form_data(request: Request) -> FormData:
    return await request.form(max_files=0)


def create_csrf_form(request: Request, form_data: FormData | None = None) -> Form:
    meta = {
        "csrf": True,
        "csrf_context": request.session,
        "csrf_secret": get_settings().secret_key.get_secret_value().encode(),
        # The staff session has its own idle timeout.
        "csrf_time_limit": None,
    }
    return Form(form_data, meta=meta)


def render_csrf_field(request: Request) -> str:
    # A page has several forms, so the field gets no id.
    return create_csrf_form(request)["csrf_token"](id=False)


async def check_csrf_token(request: Request) -> None:
    if request.method != "POST":
        return
    if not create_csrf_form(request, await read_form_data(request)).validate():
        raise CsrfError
