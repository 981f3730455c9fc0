"""Production logging: one JSON object per line on stderr, with no secret or personal detail.

The text of an exception is never logged, because PostgreSQL's DETAIL, Pydantic's errors and SMTP
refusals quote the values that they refuse.
"""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

# These identify a cause: an SQLSTATE and its constraint, an errno, an SMTP reply code.
SAFE_EXCEPTION_ATTRIBUTES = ("sqlstate", "constraint_name", "errno", "code")
SHARED_PROCESSORS: list[Processor] = [
    structlog.contextvars.merge_contextvars,
    structlog.processors.add_log_level,
    structlog.processors.TimeStamper(fmt="iso"),
    structlog.processors.JSONRenderer(default=str),
]


def configure_logging() -> None:
    # The line of each request bypasses the slower `logging` module, which all others go through.
    structlog.configure(
        processors=SHARED_PROCESSORS,
        logger_factory=structlog.WriteLoggerFactory(sys.stderr),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(create_formatter())
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    # Below WARNING, uvicorn logs client addresses and URLs with their query strings.
    for name in ("uvicorn", "uvicorn.error", "uvicorn.access"):
        uvicorn_logger = logging.getLogger(name)
        uvicorn_logger.handlers.clear()
        uvicorn_logger.setLevel(logging.WARNING)
    logging.getLogger("uvicorn").propagate = True


def create_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(processors=[describe_record, *SHARED_PROCESSORS])


def describe_record(logger: WrappedLogger, method_name: str, event: EventDict) -> EventDict:
    """Replace a record of the `logging` module with its safe fields."""
    record: logging.LogRecord = event["_record"]
    error = event["exc_info"][1] if "exc_info" in event else None
    # A library quotes an exception in the arguments (Celery) or after the first line (asyncio).
    is_library_error = error is not None and not record.name.startswith("kipdee.")
    message = str(record.msg) if is_library_error else event["event"]
    fields: EventDict = {"event": message.partition("\n")[0], "logger": record.name}
    if error is not None:
        fields["exceptions"] = [describe_exception(cause) for cause in list_causes(error)]
    return fields


def list_causes(error: BaseException | None) -> list[BaseException]:
    """Return `error` and the exceptions that led to it, outermost first."""
    causes: list[BaseException] = []
    while error is not None and error not in causes:
        causes.append(error)
        if isinstance(error, BaseExceptionGroup):
            error = error.exceptions[0]
        else:
            error = error.__cause__ or error.__context__
    return causes


def describe_exception(error: BaseException) -> dict[str, object]:
    attributes = {name: getattr(error, name, None) for name in SAFE_EXCEPTION_ATTRIBUTES}
    return {
        "type": type(error).__name__,
        **{name: value for name, value in attributes.items() if value is not None},
        "frames": [
            f"{frame.f_globals.get('__name__')}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
