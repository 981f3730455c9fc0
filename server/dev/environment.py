"""Settings for development and tests: the environment, then the root `.env`, then defaults."""

import json
import os
from pathlib import Path

from dotenv import load_dotenv

from kipdee.settings import get_settings
from kipdee.startup import DEVELOPMENT_SECRET_PREFIX

ROOT_DIRECTORY = Path(__file__).parents[2]
ACCOUNTS = json.loads((ROOT_DIRECTORY / "dev" / "accounts.json").read_text())
DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///kipdee_dev",
    "SECRET_KEY": f"{DEVELOPMENT_SECRET_PREFIX}secret-key-0123456789abcdef",
    "ENCRYPTION_KEY": f"{DEVELOPMENT_SECRET_PREFIX}encryption-key-0123456789abcdef",
    "MEDIA_DIRECTORY": str(ROOT_DIRECTORY / "server" / ".media"),
    "INSTITUTION_NAME_LO": "ສະຖາບັນການເງິນຈຸລະພາກ ກີບດີ",
    "INSTITUTION_NAME_EN": "Kipdee Microfinance Institution",
    "INSTITUTION_ADDRESS_LO": "ຖະໜົນລ້ານຊ້າງ, ຈັນທະບູລີ, ນະຄອນຫຼວງວຽງຈັນ",
    "INSTITUTION_ADDRESS_EN": "Lane Xang Avenue, Chanthabuly, Vientiane Capital",
    "INSTITUTION_PHONE": "+856 21 000 000",
    "INSTITUTION_EMAIL": "help@kipdee.example",
}


def load_environment() -> None:
    load_dotenv(ROOT_DIRECTORY / ".env")
    for name, value in DEFAULT_ENVIRONMENT.items():
        os.environ[name] = os.environ.get(name) or value
    Path(os.environ["MEDIA_DIRECTORY"]).mkdir(parents=True, exist_ok=True)


def override_setting(name: str, value: str) -> None:
    os.environ[name] = value
    get_settings.cache_clear()
