import pytest


@pytest.fixture
async def item(factory, customer):
    return await factory.create_collateral(customer)
