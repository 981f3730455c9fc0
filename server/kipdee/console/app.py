"""Assembles Kipdee Office. The access rule of every router is in `create_console`."""

from fastapi import Depends, FastAPI
from fastapi.staticfiles import StaticFiles
from starlette.middleware.sessions import SessionMiddleware

from kipdee.console.authentication import (
    COOKIE_PATH,
    get_current_staff,
    require_admin,
    require_permanent_password,
)
from kipdee.console.csrf import check_csrf_token
from kipdee.console.error_pages import add_error_pages
from kipdee.console.routers import (
    account,
    application_decisions,
    applications,
    audit,
    collateral,
    customers,
    deletion,
    kyc,
    overview,
    photos,
    products,
    public,
    sign_in,
    staff,
)
from kipdee.middleware import DefaultHeadersMiddleware
from kipdee.settings import get_settings

MAX_FORM_BYTES = 64 * 1024
OFFICER_ROUTERS = [
    overview.router,
    kyc.router,
    applications.router,
    application_decisions.router,
    collateral.router,
    customers.router,
    photos.router,
]
ADMIN_ROUTERS = [deletion.router, products.router, staff.router, audit.router]


def create_console() -> FastAPI:
    console = FastAPI(
        openapi_url=None, max_body_size=MAX_FORM_BYTES, dependencies=[Depends(check_csrf_token)]
    )
    # This signed cookie holds the CSRF secret and the flash message, and grants no access.
    console.add_middleware(
        SessionMiddleware,
        secret_key=get_settings().secret_key.get_secret_value(),
        session_cookie="kipdee_console",
        max_age=None,
        path=COOKIE_PATH,
        https_only=True,
    )
    add_error_pages(console)

    console.include_router(sign_in.router)
    console.include_router(account.router, dependencies=[Depends(get_current_staff)])
    for router in OFFICER_ROUTERS:
        console.include_router(router, dependencies=[Depends(require_permanent_password)])
    for router in ADMIN_ROUTERS:
        console.include_router(
            router, dependencies=[Depends(require_permanent_password), Depends(require_admin)]
        )
    return console


def mount_console(app: FastAPI) -> None:
    console = create_console()
    console.state = app.state
    app.mount("/console", console)

    # These stay outside /console, which a proxy may restrict to the office network.
    app.include_router(public.router)
    static_files = StaticFiles(packages=[("kipdee.console", "static")])
    app.mount("/static", DefaultHeadersMiddleware(static_files, {"Cache-Control": "no-cache"}))
