import click

from kipdee.migrations import migrate_database


@click.group()
def main() -> None:
    """Administer a Kipdee server."""


@main.command("migrate")
def run_migrations() -> None:
    """Upgrade the database to the current schema."""
    migrate_database()
