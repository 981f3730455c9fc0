from decimal import Decimal

import pytest

from dev.sample_products import BUSINESS_LOAN
from kipdee.database import open_session
from kipdee.errors import ConflictError, OutOfRangeError
from kipdee.products.models import LoanProduct
from kipdee.products.service import create_product, update_product
from tests.support.history import list_audit_actions

# The payment on 20,000,000 - 200,000 LAK at 30% for 12 months is 1,930,245.11.
MAX_EXAMPLE_MONTHLY = 1_930_246


def create_example(monthly):
    return {"example_monthly": monthly, "example_total": monthly * 12 + 200_000}


async def save_new_product(factory, **overrides):
    admin = await factory.create_staff()
    async with open_session(factory.engine) as session:
        return await create_product(session, admin.id, BUSINESS_LOAN.model_copy(update=overrides))


async def save_changes(factory, product, version=None, **overrides):
    fields = BUSINESS_LOAN.model_copy(update=overrides)
    await factory.apply_decision(update_product, LoanProduct, product.id, fields, version=version)


async def test_create_accepts_an_example_at_exactly_the_maximum_apr(factory):
    product = await save_new_product(factory, **create_example(MAX_EXAMPLE_MONTHLY))

    assert product.example_monthly == MAX_EXAMPLE_MONTHLY


async def test_create_accepts_an_apr_of_0(factory):
    product = await save_new_product(factory, max_apr=Decimal(0), **create_example(1_650_000))

    assert product.max_apr == 0


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"max_amount": 4_999_999}, "maxAmount"),
        ({"max_term_months": 5}, "maxTermMonths"),
        ({"example_amount": 4_999_999}, "exampleAmount"),
        ({"example_amount": 100_000_001}, "exampleAmount"),
        ({"example_term": 5}, "exampleTerm"),
        ({"example_term": 37}, "exampleTerm"),
        ({"example_fees": 20_000_000}, "exampleFees"),
        (create_example(MAX_EXAMPLE_MONTHLY + 1), "exampleMonthly"),
        (create_example(1_000_000), "exampleMonthly"),
        ({"max_apr": Decimal(24)}, "exampleMonthly"),
        ({"example_total": 23_251_999}, "exampleTotal"),
        ({"example_total": 23_252_001}, "exampleTotal"),
    ],
)
async def test_create_refuses_an_inconsistent_disclosure(factory, overrides, expected_field):
    with pytest.raises(OutOfRangeError) as error_info:
        await save_new_product(factory, **overrides)

    assert error_info.value.field_name == expected_field


async def test_create_writes_an_audit_entry(factory, engine):
    product = await save_new_product(factory)

    assert await list_audit_actions(engine, product.id) == ["product_created"]


async def test_update_changes_what_customers_see(factory, customer):
    product = await factory.create_product()

    await save_changes(factory, product, name_en="Shop loan")

    assert (await customer.get("/products")).json()[0]["nameEn"] == "Shop loan"


async def test_update_writes_an_audit_entry(factory, engine):
    product = await factory.create_product()

    await save_changes(factory, product, active=False)

    assert await list_audit_actions(engine, product.id) == ["product_updated"]


async def test_update_refuses_an_understated_apr(factory):
    product = await factory.create_product()

    with pytest.raises(OutOfRangeError, match="exampleMonthly"):
        await save_changes(factory, product, max_apr=Decimal(24))


async def test_update_refuses_an_outdated_version(factory):
    product = await factory.create_product()
    await save_changes(factory, product, name_en="Shop loan")

    with pytest.raises(ConflictError, match="differs from current version"):
        await save_changes(factory, product, version=product.version)
