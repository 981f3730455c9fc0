import pytest

from tests.support.auth import start_registration


@pytest.fixture
async def answer(client, engine):
    """The `POST /auth/verify` body of an open registration."""
    return await start_registration(client, engine)
