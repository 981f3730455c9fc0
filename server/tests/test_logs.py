import asyncio
import json
import logging

import pytest
from aiosmtplib import SMTPRecipientRefused
from celery import Celery
from pydantic import TypeAdapter

from kipdee.logs import create_formatter

EMAIL = "noy@example.com"

logger = logging.getLogger("kipdee.example")


@pytest.fixture(autouse=True)
def production_formatter(monkeypatch):
    """Make `caplog.text` hold the lines that production writes."""
    formatter = create_formatter()
    monkeypatch.setattr(logging.Handler, "format", lambda handler, record: formatter.format(record))


def raise_validation_error():
    TypeAdapter(int).validate_python(EMAIL)


def raise_smtp_refusal():
    raise SMTPRecipientRefused(550, f"<{EMAIL}> is unknown", EMAIL)


def raise_chained_error():
    raise RuntimeError("delivery failed") from ValueError(EMAIL)


def raise_exception_group():
    raise ExceptionGroup("tasks failed", [ValueError(EMAIL)])


def log_exception(raise_error):
    try:
        raise_error()
    except Exception:
        logger.exception("message_id=%s failed", 7)


@pytest.mark.parametrize(
    "raise_error",
    [raise_validation_error, raise_smtp_refusal, raise_chained_error, raise_exception_group],
)
def test_log_omits_the_text_of_an_exception(caplog, raise_error):
    log_exception(raise_error)

    assert json.loads(caplog.text)["event"] == "message_id=7 failed"
    assert EMAIL not in caplog.text


def test_log_names_the_type_of_each_cause(caplog):
    log_exception(raise_chained_error)

    exceptions = json.loads(caplog.text)["exceptions"]
    assert [exception["type"] for exception in exceptions] == ["RuntimeError", "ValueError"]


def test_log_names_the_function_that_raised(caplog):
    log_exception(raise_smtp_refusal)

    [exception] = json.loads(caplog.text)["exceptions"]
    assert exception["frames"][-1].endswith("in raise_smtp_refusal")


def test_log_holds_the_smtp_reply_code(caplog):
    log_exception(raise_smtp_refusal)

    [exception] = json.loads(caplog.text)["exceptions"]
    assert exception["code"] == 550


def test_log_omits_the_exception_text_of_a_celery_task(caplog):
    task = Celery(set_as_current=False).task(raise_smtp_refusal, shared=False)

    task.apply()

    assert json.loads(caplog.text)["logger"] == "celery.app.trace"
    assert EMAIL not in caplog.text


async def test_log_omits_the_exception_text_of_an_asyncio_future(caplog):
    future = asyncio.get_running_loop().create_future()
    future.set_exception(ValueError(EMAIL))

    del future

    assert json.loads(caplog.text)["logger"] == "asyncio"
    assert EMAIL not in caplog.text
