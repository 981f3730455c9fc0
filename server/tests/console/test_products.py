import pytest

from dev.sample_products import BUSINESS_LOAN
from tests.support.console import get_field_messages, get_page_text

FIELDS = BUSINESS_LOAN.model_dump(mode="json")


async def test_new_product_is_listed_by_the_api(admin, customer):
    await admin.submit_form("/products/new", **FIELDS)

    [product] = (await customer.get("/products")).json()
    assert product.items() >= BUSINESS_LOAN.model_dump(mode="json", by_alias=True).items()


async def test_deactivated_product_is_not_listed_by_the_api(factory, admin, customer):
    product = await factory.create_product()

    await admin.submit_form(f"/products/{product.id}", **FIELDS | {"active": ""})

    assert (await customer.get("/products")).json() == []


async def test_wrong_example_total_names_the_expected_total(admin):
    response = await admin.submit_form("/products/new", **FIELDS | {"example_total": "1"})

    assert get_field_messages(response) == {"example_total": "This must be 23,252,000."}


async def test_edit_of_a_since_changed_product_returns_409(factory, admin):
    url = f"/products/{(await factory.create_product()).id}"
    stale_fields = await admin.open_form(url)
    await admin.submit_form(url, **FIELDS | {"max_apr": "31"})

    response = await admin.post(url, data=stale_fields | FIELDS)

    assert response.status_code == 409


@pytest.mark.parametrize(
    ("overrides", "is_warning_expected"),
    [
        ({"max_apr": "36", "min_term_months": "3"}, False),
        ({"max_apr": "36.01"}, True),
        ({"min_term_months": "2"}, True),
        ({"max_apr": "40", "active": ""}, False),
    ],
)
async def test_list_warns_of_a_product_that_app_stores_refuse(
    admin, overrides, is_warning_expected
):
    response = await admin.submit_form("/products/new", **FIELDS | overrides)

    assert response.url.path == "/console/products"
    assert ("App stores refuse" in get_page_text(response)) is is_warning_expected
