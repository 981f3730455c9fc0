"""What every production process does before it serves."""

import logging
from typing import TypeVar

from pydantic import SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings
from uvicorn.config import STARTUP_FAILURE

from kipdee.logs import configure_logging
from kipdee.settings import Settings

DEVELOPMENT_SECRET_PREFIX = "development-"

logger = logging.getLogger(__name__)

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class ProductionSettings(Settings):
    @field_validator("secret_key", "encryption_key")
    @classmethod
    def refuse_development_secret(cls, secret: SecretStr) -> SecretStr:
        if secret.get_secret_value().startswith(DEVELOPMENT_SECRET_PREFIX):
            raise ValueError("the development secret is public; use `openssl rand -hex 32`")
        return secret


def prepare_production_process() -> None:
    configure_logging()
    load_settings(ProductionSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Return the settings, or log one line for each invalid variable and exit."""
    try:
        return settings_class()
    except ValidationError as error:
        for detail in error.errors():
            logger.critical("invalid setting %s: %s", detail["loc"][0], detail["msg"])
        # With any other exit status, `uvicorn --workers` restarts the process forever.
        raise SystemExit(STARTUP_FAILURE) from None
