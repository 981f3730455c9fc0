import json
import subprocess
import sys

import pytest
from dotenv import dotenv_values

from dev.environment import DEFAULT_ENVIRONMENT, ROOT_DIRECTORY
from kipdee.settings import Settings, WorkerSettings
from kipdee.startup import ProductionSettings, load_settings

SECRET_NAMES = ["SECRET_KEY", "ENCRYPTION_KEY"]
WORKER_ENVIRONMENT = {
    "REDIS_URL": "redis://redis.example",
    "SMTP_HOST": "smtp.example",
    "SMTP_SENDER": "Kipdee <no-reply@kipdee.example>",
    "PHONE_GATEWAY_ADDRESS": "{phone}@sms.example",
}
EXIT_TIMEOUT_SECONDS = 60


@pytest.fixture
def get_startup_error(caplog):
    """Return the one line that loading `settings_class` logs before it exits."""

    def get_error(settings_class):
        with pytest.raises(SystemExit):
            load_settings(settings_class)
        [message] = caplog.messages
        return message

    return get_error


@pytest.mark.parametrize("name", SECRET_NAMES)
def test_startup_names_a_missing_secret(monkeypatch, get_startup_error, name):
    monkeypatch.delenv(name)

    assert get_startup_error(ProductionSettings) == f"invalid setting {name}: Field required"


@pytest.mark.parametrize("name", SECRET_NAMES)
@pytest.mark.parametrize("value", ["", "0123456789abcdef", "changeme" * 8])
def test_startup_names_a_weak_secret(monkeypatch, get_startup_error, name, value):
    monkeypatch.setenv(name, value)

    assert name in get_startup_error(ProductionSettings)


@pytest.mark.parametrize("name", SECRET_NAMES)
def test_startup_names_a_development_secret(monkeypatch, get_startup_error, name):
    monkeypatch.setenv(name, DEFAULT_ENVIRONMENT[name])

    assert name in get_startup_error(ProductionSettings)


def test_startup_error_omits_the_refused_value(monkeypatch, get_startup_error):
    monkeypatch.setenv("DATABASE_URL", "mysql://kipdee:database-password@db.example/kipdee")

    assert "database-password" not in get_startup_error(ProductionSettings)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("REDIS_URL", "redis.example:6379"),
        ("SMTP_HOST", ""),
        ("SMTP_TLS_MODE", "none"),
        ("SMTP_SENDER", "Kipdee"),
        ("PHONE_GATEWAY_ADDRESS", "gateway@sms.example"),
    ],
)
def test_startup_names_an_invalid_worker_setting(monkeypatch, get_startup_error, name, value):
    for variable in (WORKER_ENVIRONMENT | {name: value}).items():
        monkeypatch.setenv(*variable)

    assert name in get_startup_error(WorkerSettings)


@pytest.mark.parametrize("module_name", ["kipdee.asgi", "kipdee.worker"])
def test_entry_point_exits_on_a_development_secret(monkeypatch, module_name):
    monkeypatch.setenv("SECRET_KEY", DEFAULT_ENVIRONMENT["SECRET_KEY"])

    process = subprocess.run(
        [sys.executable, "-m", module_name], capture_output=True, timeout=EXIT_TIMEOUT_SECONDS
    )

    assert process.returncode == 3
    assert json.loads(process.stderr)["event"].startswith("invalid setting SECRET_KEY")


def test_env_example_lists_every_setting():
    fields = Settings.model_fields | WorkerSettings.model_fields

    assert set(dotenv_values(ROOT_DIRECTORY / ".env.example")) == {name.upper() for name in fields}
