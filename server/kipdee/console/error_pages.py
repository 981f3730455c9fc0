"""Converts every exception of the console to a redirect or an error page."""

import logging
from urllib.parse import urlencode

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.datastructures import URL
from starlette.exceptions import HTTPException

from kipdee.console.authentication import PasswordChangeRequiredError, SignInRequiredError
from kipdee.console.csrf import CsrfError
from kipdee.console.i18n import N_
from kipdee.console.rendering import redirect_to, render_template
from kipdee.errors import DomainError

logger = logging.getLogger(__name__)

# Each text is a title and an explanation.
BAD_REQUEST_TEXT = (
    N_("This request is not valid"),
    N_("The address or form holds a value that cannot be read. Go back and try again."),
)
CSRF_TEXT = (
    N_("This form has expired"),
    N_("Nothing was saved. Go back, reload the page and try again."),
)
TEXT_BY_STATUS = {
    403: (
        N_("This page is for administrators"),
        N_("Ask an administrator if you need something from it."),
    ),
    404: (N_("Page not found"), N_("The address is wrong, or the record has been deleted.")),
    500: (
        N_("Something went wrong"),
        N_("Try again. If it keeps happening, tell your IT team."),
    ),
    503: (N_("Kipdee Office is unavailable"), N_("Try again in a few minutes.")),
}


def render_error(
    request: Request, status_code: int, text: tuple[str, str] | None = None
) -> Response:
    title, explanation = text or TEXT_BY_STATUS.get(status_code, BAD_REQUEST_TEXT)
    response = render_template(request, "error.html", error_title=title, explanation=explanation)
    response.status_code = status_code
    return response


async def redirect_to_sign_in(request: Request, error: SignInRequiredError) -> Response:
    if request.url.path in {"/console/sign-in/code", "/console/sign-out"}:
        # Neither URL opens after a sign-in. The query of the code form holds the original `next`.
        return redirect_to(str(URL(path="/console/sign-in", query=request.url.query)))
    # Every other form posts to the URL of its own page, so `next` can reopen it.
    next_url = request.url.replace(scheme="", netloc="")
    return redirect_to(f"/console/sign-in?{urlencode({'next': next_url})}")


async def redirect_to_password(request: Request, error: PasswordChangeRequiredError) -> Response:
    return redirect_to("/console/password")


async def handle_csrf_error(request: Request, error: CsrfError) -> Response:
    return render_error(request, 403, CSRF_TEXT)


async def handle_domain_error(request: Request, error: DomainError) -> Response:
    if error.status_code >= 500:
        logger.error(error.message, exc_info=error)
    return render_error(request, error.status_code)


async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
    is_path_invalid = any(detail["loc"][0] == "path" for detail in error.errors())
    return render_error(request, 404 if is_path_invalid else 400)


async def handle_http_exception(request: Request, error: HTTPException) -> Response:
    return render_error(request, error.status_code)


async def handle_unexpected_error(request: Request, error: Exception) -> Response:
    return render_error(request, 500)


def add_error_pages(console: FastAPI) -> None:
    console.exception_handler(SignInRequiredError)(redirect_to_sign_in)
    console.exception_handler(PasswordChangeRequiredError)(redirect_to_password)
    console.exception_handler(CsrfError)(handle_csrf_error)
    console.exception_handler(DomainError)(handle_domain_error)
    console.exception_handler(RequestValidationError)(handle_validation_error)
    console.exception_handler(HTTPException)(handle_http_exception)
    console.exception_handler(Exception)(handle_unexpected_error)
