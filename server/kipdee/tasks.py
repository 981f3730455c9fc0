"""The Celery app: the periodic tasks and their schedule.

A task takes no argument and finds its work in PostgreSQL, so a lost or repeated run is harmless
and Redis holds nothing that needs a backup.
"""

import asyncio
from collections.abc import Awaitable, Callable

from celery import Celery
from celery.schedules import crontab
from sqlalchemy.ext.asyncio import AsyncEngine

from kipdee.cleanup import delete_expired_rows
from kipdee.clock import LOCAL_TIME_ZONE
from kipdee.media.cleanup import delete_unreferenced_media
from kipdee.media.orphaned_files import delete_orphaned_files
from kipdee.outbox.delivery import deliver_due_messages
from kipdee.outbox.smtp import SmtpMailer
from kipdee.settings import WorkerSettings
from kipdee.temporary_engine import open_temporary_engine

EVERY_SECOND = 1.0
HOURLY = crontab(minute=0)
NIGHTLY = crontab(hour=3, minute=30)
# The runs that beat queued while no worker was running are discarded after this time.
TASK_EXPIRY_SECONDS = 60
TASK_TIME_LIMIT_SECONDS = 30 * 60
QUERY_TIMEOUT_SECONDS = 60
REDIS_TIMEOUT_SECONDS = 5

TaskFunction = Callable[[AsyncEngine], Awaitable[None]]


def create_celery_app(settings: WorkerSettings) -> Celery:
    app = Celery("kipdee", broker=settings.redis_url)
    app.conf.update(
        timezone=LOCAL_TIME_ZONE.key,
        # The default scheduler keeps its state in a file, which this schedule does not need.
        beat_scheduler="celery.beat:Scheduler",
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
        task_time_limit=TASK_TIME_LIMIT_SECONDS,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        worker_enable_remote_control=False,
    )

    async def deliver_messages(engine: AsyncEngine) -> None:
        await deliver_due_messages(engine, SmtpMailer(settings))

    schedule_task(app, deliver_messages, EVERY_SECOND)
    schedule_task(app, delete_expired_rows, HOURLY)
    schedule_task(app, delete_unreferenced_media, NIGHTLY)
    schedule_task(app, delete_orphaned_files, NIGHTLY)
    return app


def schedule_task(app: Celery, function: TaskFunction, schedule: float | crontab) -> None:
    @app.task(name=function.__name__, shared=False)
    def run_task() -> None:
        asyncio.run(run_with_engine(function))

    app.add_periodic_task(schedule, run_task.s(), expires=TASK_EXPIRY_SECONDS)


async def run_with_engine(function: TaskFunction) -> None:
    async with open_temporary_engine(QUERY_TIMEOUT_SECONDS) as engine:
        await function(engine)
