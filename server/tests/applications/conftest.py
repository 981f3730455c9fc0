import pytest


@pytest.fixture
def customer(approved_customer):
    """Applying needs approved KYC, so here `customer` has it."""
    return approved_customer


@pytest.fixture
async def product(factory):
    """5,000,000 to 100,000,000 LAK, 6 to 36 months, at most 30% APR."""
    return await factory.create_product()


@pytest.fixture
async def draft(factory, customer, product):
    return await factory.create_application(customer, product=product)
