import asyncio
from collections.abc import Awaitable, Callable

import click
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.database import open_session
from kipdee.errors import DomainError, NotFoundError
from kipdee.migrations import migrate_database
from kipdee.staff.models import StaffRole
from kipdee.staff.queries import find_staff
from kipdee.staff.service import IssuedCredentials, StaffFields, create_staff, reset_credentials
from kipdee.startup import ProductionSettings, load_settings
from kipdee.temporary_engine import open_temporary_engine
from kipdee.typed_input import normalize_text, parse_email


def validate_email(context: click.Context, parameter: click.Parameter, text: str) -> str:
    email = parse_email(text)
    if email is None:
        raise click.BadParameter(f"{text!r} is not an email address")
    return email


def validate_name(context: click.Context, parameter: click.Parameter, text: str) -> str:
    name = normalize_text(text)
    if not name:
        raise click.BadParameter("name is blank")
    return name


@click.group()
def main() -> None:
    """Administer a Kipdee server."""


@main.command("migrate")
def run_migrations() -> None:
    """Upgrade the database to the current schema."""
    load_settings(ProductionSettings)
    migrate_database()


@main.command("create-admin")
@click.option("--email", prompt=True, callback=validate_email)
@click.option("--name", prompt=True, callback=validate_name)
def create_admin(email: str, name: str) -> None:
    """Create a console administrator and print a temporary password."""
    load_settings(ProductionSettings)
    fields = StaffFields(name, email, StaffRole.ADMIN)
    credentials = asyncio.run(run_transaction(lambda session: create_staff(session, None, fields)))
    print_credentials(credentials)


@main.command("reset-staff-credentials")
@click.option("--email", prompt=True, callback=validate_email)
def reset_staff_credentials(email: str) -> None:
    """Replace a staff member's password and TOTP secret, and revoke their sessions."""
    load_settings(ProductionSettings)
    credentials = asyncio.run(run_transaction(lambda session: reset_by_email(session, email)))
    print_credentials(credentials)


async def reset_by_email(session: AsyncSession, email: str) -> IssuedCredentials:
    staff = await find_staff(session, email)
    if staff is None or not staff.is_active:
        raise NotFoundError("an active staff member with this email")
    return await reset_credentials(session, None, staff.id)


async def run_transaction(
    operation: Callable[[AsyncSession], Awaitable[IssuedCredentials]],
) -> IssuedCredentials:
    try:
        async with open_temporary_engine() as engine, open_session(engine) as session:
            return await operation(session)
    except DomainError as error:
        raise click.ClickException(error.message) from error


def print_credentials(credentials: IssuedCredentials) -> None:
    click.echo(f"Email: {credentials.staff.email}")
    click.echo(f"Temporary password: {credentials.temporary_password}")
    click.echo("Sign in at /console to enrol an authenticator app and choose a password.")
