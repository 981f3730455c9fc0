import asyncio
import re

import pytest
from click.testing import CliRunner

from dev.environment import DEFAULT_ENVIRONMENT
from kipdee.cli import main
from kipdee.passwords import verify_password
from kipdee.staff.queries import find_staff
from tests.support.transactions import call_in_transaction


async def run_command(*arguments):
    # A command starts its own event loop, so it needs another thread.
    return await asyncio.to_thread(CliRunner().invoke, main, arguments, catch_exceptions=False)


def get_printed_password(result):
    return re.search(r"Temporary password: (\S+)", result.output)[1]


async def test_create_admin_stores_an_admin_with_the_printed_password(engine):
    result = await run_command("create-admin", "--email", "Vanh@Example.com", "--name", "Vanh")

    staff = await call_in_transaction(engine, find_staff, "vanh@example.com")
    assert (staff.role, staff.is_password_temporary) == ("admin", True)
    assert await verify_password(get_printed_password(result), staff.hashed_password)


async def test_create_admin_refuses_an_existing_email(factory):
    staff = await factory.create_staff()

    result = await run_command("create-admin", "--email", staff.email, "--name", "Vanh")

    assert (result.exit_code, result.output) == (1, "Error: another staff member has this email\n")


@pytest.mark.parametrize(("email", "name"), [("vanh", "Vanh"), ("vanh@example.com", " ")])
async def test_create_admin_refuses_an_invalid_option(email, name):
    result = await run_command("create-admin", "--email", email, "--name", name)

    assert result.exit_code == 2


async def test_reset_replaces_the_password_and_requires_enrolment(factory, engine):
    email = (await factory.create_staff()).email

    result = await run_command("reset-staff-credentials", "--email", email)

    staff = await call_in_transaction(engine, find_staff, email)
    assert staff.last_totp_step is None
    assert await verify_password(get_printed_password(result), staff.hashed_password)


async def test_reset_refuses_an_unknown_email(engine):
    result = await run_command("reset-staff-credentials", "--email", "nobody@example.com")

    assert result.exit_code == 1
    assert "does not exist" in result.output


@pytest.mark.parametrize(
    "command",
    [
        "migrate",
        "create-admin --email vanh@example.com --name Vanh",
        "reset-staff-credentials --email vanh@example.com",
    ],
)
@pytest.mark.parametrize(
    ("name", "value"), [("DATABASE_URL", ""), ("SECRET_KEY", DEFAULT_ENVIRONMENT["SECRET_KEY"])]
)
async def test_command_exits_with_the_name_of_an_invalid_setting(
    monkeypatch, caplog, command, name, value
):
    monkeypatch.setenv(name, value)

    result = await run_command(*command.split())

    [message] = caplog.messages
    assert result.exit_code == 3
    assert message.startswith(f"invalid setting {name}")
