import asyncio
import json
import signal
import tempfile
from pathlib import Path

import click
import uvicorn
from alembic import command
from alembic.config import Config

from dev.databases import check_server, create_database_if_missing, use_temporary_storage
from dev.durability import find_lost_writes
from dev.environment import ROOT_DIRECTORY, load_environment
from dev.sample_data import seed_empty_database
from kipdee.app import create_app
from kipdee.migrations import migrate_database

ALEMBIC_CONFIG_PATH = ROOT_DIRECTORY / "server" / "alembic.ini"
APP_FACTORY = "dev.app:create_dev_app"


@click.group()
def main() -> None:
    """Development commands, which the npm scripts call."""
    load_environment()


@main.command("check-postgres")
def check_postgres() -> None:
    """Exit with one line if PostgreSQL is unusable."""
    asyncio.run(check_server())


@main.command("prepare")
def prepare_database() -> None:
    """Create, migrate and seed the development database."""
    asyncio.run(create_database_if_missing())
    migrate_database()
    asyncio.run(seed_empty_database())


@main.command("serve")
@click.option("--host", envvar="DEV_HOST", default="127.0.0.1")
def serve_development(host: str) -> None:
    """Serve the API and the console, and reload on changes."""
    click.echo(f"API:     http://{host}:8000\nConsole: http://{host}:8000/console")
    uvicorn.run(
        APP_FACTORY,
        factory=True,
        host=host,
        port=8000,
        reload=True,
        reload_dirs=["kipdee", "dev"],
        log_level="warning",
    )


@main.command("serve-temporary")
@click.option("--port", type=int, required=True)
def serve_temporary(port: int) -> None:
    """Serve the sample data from a database that is dropped on exit."""
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with use_temporary_storage():
        asyncio.run(seed_empty_database())
        uvicorn.run(APP_FACTORY, factory=True, port=port, log_level="warning")


@main.command("print-openapi")
def print_openapi() -> None:
    """Print the OpenAPI document of the production app."""
    click.echo(json.dumps(create_app().openapi(), indent=2, ensure_ascii=False))


@main.command("check-migrations")
def check_migrations() -> None:
    """Run `alembic check` on a database built from the migrations."""
    with use_temporary_storage():
        command.check(Config(ALEMBIC_CONFIG_PATH))


@main.command("check-durability")
def check_durability() -> None:
    """Kill the API 20 times under writing load, and fail if an acknowledged write is lost."""
    log_path = Path(tempfile.mkdtemp(prefix="kipdee-durability-")) / "api.log"
    click.echo(f"API log: {log_path}")
    with use_temporary_storage():
        lost_paths = asyncio.run(find_lost_writes(log_path))
    if lost_paths:
        raise click.ClickException(f"acknowledged writes are lost: {', '.join(lost_paths)}")
    click.echo("Every acknowledged write is stored")


@main.command("create-migration")
@click.argument("revision")
@click.argument("message")
def create_migration(revision: str, message: str) -> None:
    """Write migration REVISION, such as 0002, from the changes to the models."""
    with use_temporary_storage():
        command.revision(Config(ALEMBIC_CONFIG_PATH), message, autogenerate=True, rev_id=revision)


if __name__ == "__main__":
    main()
