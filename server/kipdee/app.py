from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware

from kipdee.activity.router import router as activity_router
from kipdee.applications.router import router as applications_router
from kipdee.auth.router import router as auth_router
from kipdee.collateral.router import router as collateral_router
from kipdee.console.app import mount_console
from kipdee.database import create_database_engine
from kipdee.deletion.router import router as deletion_router
from kipdee.error_handlers import ErrorRead, add_error_handlers
from kipdee.health import router as health_router
from kipdee.institution.router import router as institution_router
from kipdee.kyc.router import router as kyc_router
from kipdee.live_updates.listener import run_listener
from kipdee.live_updates.router import router as live_updates_router
from kipdee.live_updates.schemas import add_websocket_schemas
from kipdee.media.router import router as media_router
from kipdee.middleware import DefaultHeadersMiddleware
from kipdee.products.router import router as products_router

MAX_JSON_BODY_BYTES = 64 * 1024
QUERY_TIMEOUT_SECONDS = 30
DEFAULT_HEADERS = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}
API_ROUTERS = [
    applications_router,
    activity_router,
    collateral_router,
    kyc_router,
    products_router,
    auth_router,
    media_router,
    deletion_router,
    institution_router,
    live_updates_router,
    health_router,
]


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with run_listener() as app.state.listener:
        yield
    await app.state.engine.dispose()


def create_app() -> FastAPI:
    app = FastAPI(
        title="Kipdee API",
        version=version("kipdee"),
        lifespan=lifespan,
        max_body_size=MAX_JSON_BODY_BYTES,
        responses={"4XX": {"model": ErrorRead}, "5XX": {"model": ErrorRead}},
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        # The documentation pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    # Both share one pool. Its default suits reads, because they are the most frequent requests.
    app.state.autocommit_engine = create_database_engine(QUERY_TIMEOUT_SECONDS, "AUTOCOMMIT")
    app.state.engine = app.state.autocommit_engine.execution_options(
        isolation_level="READ COMMITTED"
    )
    app.add_middleware(GZipMiddleware, compresslevel=5)
    app.add_middleware(DefaultHeadersMiddleware, headers=DEFAULT_HEADERS)
    add_error_handlers(app)
    add_websocket_schemas(app)
    for router in API_ROUTERS:
        app.include_router(router)
    mount_console(app)
    return app
