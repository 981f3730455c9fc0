from alembic import command
from alembic.config import Config


def migrate_database() -> None:
    config = Config()
    config.set_main_option("script_location", "kipdee:migrations")
    command.upgrade(config, "head")
