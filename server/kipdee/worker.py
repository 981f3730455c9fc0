"""The production entry point of the worker and of beat: `celery --app kipdee.worker`."""

from celery.signals import setup_logging

from kipdee.settings import WorkerSettings
from kipdee.startup import load_settings, prepare_production_process
from kipdee.tasks import create_celery_app


@setup_logging.connect
def keep_logging_configuration(**signal_arguments: object) -> None:
    """Celery replaces the log handlers unless this signal has a receiver."""


prepare_production_process()
app = create_celery_app(load_settings(WorkerSettings))
