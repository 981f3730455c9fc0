import pytest

from tests.support.console import ConsoleClient


@pytest.fixture
def anonymous_client(app, engine):
    """A console client that is not signed in."""
    return ConsoleClient(app)
