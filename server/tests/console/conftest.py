import pytest

from kipdee.staff.models import StaffRole
from tests.support.console import ConsoleClient, create_signed_in_client


@pytest.fixture
def visitor(app, engine):
    """A console client that is not signed in."""
    return ConsoleClient(app)


@pytest.fixture
async def officer(app, factory):
    return await create_signed_in_client(app, await factory.create_staff(StaffRole.OFFICER))


@pytest.fixture
async def admin(app, factory):
    return await create_signed_in_client(app, await factory.create_staff(StaffRole.ADMIN))
