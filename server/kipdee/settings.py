"""Each field is read from the environment variable of the same name in upper case."""

from functools import cache
from typing import Annotated, Literal

from pydantic import AfterValidator, DirectoryPath, Field, FilePath, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
# With the alias, a validation error names the environment variable.
ENVIRONMENT_CONFIG = SettingsConfigDict(
    alias_generator=str.upper, hide_input_in_errors=True, env_ignore_empty=True
)


def check_secret_strength(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise ValueError(
            f"expected at least {MIN_SECRET_LENGTH} random characters; use `openssl rand -hex 32`"
        )
    return secret


Secret = Annotated[SecretStr, AfterValidator(check_secret_strength)]


class Settings(BaseSettings):
    """What every process needs."""

    model_config = ENVIRONMENT_CONFIG

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    secret_key: Secret
    encryption_key: Secret
    media_directory: DirectoryPath

    institution_name_lo: str
    institution_name_en: str
    institution_address_lo: str
    institution_address_en: str
    institution_phone: str
    institution_email: str

    minimum_app_version: str = Field(default="1.0.0", pattern=r"^\d+\.\d+\.\d+$")
    android_store_url: str = "https://play.google.com/store/apps/details?id=la.kipdee.app"
    ios_store_url: str | None = None


class WorkerSettings(BaseSettings):
    """What only the Celery worker and beat need."""

    model_config = ENVIRONMENT_CONFIG

    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_key_prefix: str = "kipdee:"

    smtp_host: str
    smtp_port: int = 587
    smtp_tls_mode: Literal["starttls", "implicit"] = "starttls"
    smtp_ca_file: FilePath | None = None
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str = Field(pattern="@")
    phone_gateway_address: str = Field(pattern=r"^[^@\s]*\{phone\}[^@\s]*@[^@\s]+$")


@cache
def get_settings() -> Settings:
    return Settings()
