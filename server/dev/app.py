"""The development entry point: the production app, `/dev` routes and in-process delivery."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, Request

from dev.console_sign_in import router as console_sign_in_router
from dev.mailer import DeliveredMessage, LoggingMailer, log_messages_to_stdout
from kipdee.app import create_app
from kipdee.errors import ServiceUnavailableError
from kipdee.outbox.delivery import deliver_due_messages

DELIVERY_INTERVAL_SECONDS = 0.25

logger = logging.getLogger(__name__)


async def deliver_messages_forever(app: FastAPI) -> None:
    while True:
        try:
            await deliver_due_messages(app.state.engine, app.state.mailer)
        except ServiceUnavailableError as error:
            logger.warning("outbox delivery failed: %s", error)
        await asyncio.sleep(DELIVERY_INTERVAL_SECONDS)


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    app.state.mailer = LoggingMailer()
    async with asyncio.TaskGroup() as task_group:
        task = task_group.create_task(deliver_messages_forever(app))
        yield
        task.cancel()


router = APIRouter(prefix="/dev", include_in_schema=False, lifespan=lifespan)
router.include_router(console_sign_in_router)


@router.get("/outbox")
async def list_delivered_messages(request: Request) -> list[DeliveredMessage]:
    mailer: LoggingMailer = request.app.state.mailer
    return mailer.messages


def create_dev_app() -> FastAPI:
    log_messages_to_stdout()
    app = create_app()
    app.include_router(router)
    return app
