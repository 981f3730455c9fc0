import pytest

from kipdee.database import open_session
from kipdee.kyc.models import KycKind, KycProfile, KycStatus


@pytest.fixture
async def customer(customer, engine):
    """A customer who may apply. Applications read only the status of the KYC profile."""
    profile = KycProfile(
        user_id=customer.user_id,
        kind=KycKind.INDIVIDUAL,
        status=KycStatus.APPROVED,
        fields={},
        display_name="",
        search_text="",
    )
    async with open_session(engine) as session:
        session.add(profile)
    return customer


@pytest.fixture
async def product(factory):
    """5,000,000 to 100,000,000 LAK, 6 to 36 months, at most 30% APR."""
    return await factory.create_product()


@pytest.fixture
async def draft(factory, customer, product):
    return await factory.create_application(customer, product=product)
