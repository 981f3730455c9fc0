import pytest

from tests.support.console import get_field_messages, get_hidden_fields, get_page_text


@pytest.fixture
async def url(factory, customer):
    """The item's path in both the API and the console."""
    return f"/collateral/{(await factory.create_collateral(customer))['id']}"


@pytest.fixture
async def stale_fields(customer, officer, url):
    """The hidden fields of a form that the officer opened before the customer's edit."""
    fields = await officer.open_form(url)
    (await customer.patch(url, json={"estimatedValue": 1})).raise_for_status()
    return fields


@pytest.mark.parametrize(
    ("collateral_type", "expected_text"),
    [
        ("land", "Title number 0106-0482 Area in square metres 3,200"),
        ("vehicle", "Plate ກຂ 4821 Make Honda Year 2022"),
        ("machinery", "Model Kubota L3218 Serial number KB-771204"),
        ("gold_silver", "Metal Gold Weight in grams 15.2"),
        ("deposit_account", "Bank BCEL Last 4 digits of the account 4821"),
        ("salary", "Employer Lao Telecom Monthly salary 6,500,000 LAK"),
        ("project", "Name Fish pond Expected income 30,000,000 LAK"),
        ("guarantor", "ID number 01-7654321 Phone +856 20 5555 9876 Relation Brother"),
    ],
)
async def test_review_shows_the_details_of_each_type(
    factory, customer, officer, collateral_type, expected_text
):
    item = await factory.create_collateral(customer, collateral_type=collateral_type)

    response = await officer.get(f"/collateral/{item['id']}")

    assert expected_text in get_page_text(response)


async def test_rejection_requires_a_note(officer, url):
    response = await officer.submit_form(url, action="reject")

    assert list(get_field_messages(response)) == ["note"]


async def test_verifying_an_edited_item_is_refused(customer, officer, url, stale_fields):
    response = await officer.post(url, data=stale_fields | {"action": "verify"})

    assert "This record changed while you had it open" in get_page_text(response)
    assert (await customer.get(url)).json()["status"] == "unverified"


async def test_form_after_a_conflict_carries_the_current_version(
    customer, officer, url, stale_fields
):
    conflict_page = await officer.post(url, data=stale_fields | {"action": "verify"})

    await officer.post(url, data=get_hidden_fields(conflict_page) | {"action": "verify"})

    assert (await customer.get(url)).json()["status"] == "verified"


async def test_form_after_a_field_error_keeps_the_stale_version(officer, url, stale_fields):
    response = await officer.post(url, data=stale_fields | {"action": "reject"})

    assert get_hidden_fields(response) == stale_fields
