import pytest

from tests.support.console import get_field_messages, get_page_text


@pytest.fixture
async def url(approved_customer):
    response = await approved_customer.post("/deletion-requests")
    return f"/deletion-requests/{response.json()['id']}"


async def test_review_counts_what_is_erased(factory, approved_customer, admin, url):
    await factory.create_collateral(approved_customer)
    await factory.create_application(approved_customer, "draft")

    text = get_page_text(await admin.get(url))

    assert "Identity records 1 Applications and drafts 1 Collateral 1 Photos 3" in text


async def test_completion_requires_the_checkbox(admin, url):
    response = await admin.submit_form(url)

    assert list(get_field_messages(response)) == ["is_confirmed"]


async def test_completion_with_an_undecided_application_returns_409(
    factory, approved_customer, admin, url
):
    await factory.create_application(approved_customer, "submitted")

    response = await admin.submit_form(url, is_confirmed="y")

    assert response.status_code == 409


async def test_kept_loan_of_a_closed_account_still_opens(factory, approved_customer, admin, url):
    loan = await factory.create_application(approved_customer, "disbursed")
    await admin.submit_form(url, is_confirmed="y")

    response = await admin.get(f"/applications/{loan['id']}")

    assert "Closed account" in get_page_text(response)


async def test_customer_page_of_an_erased_account_says_when_it_closed(
    approved_customer, admin, url
):
    await admin.submit_form(url, is_confirmed="y")

    response = await admin.get(f"/customers/{approved_customer.user_id}")

    assert "This account was closed on" in get_page_text(response)


async def test_recording_a_second_request_opens_the_first(approved_customer, admin, url):
    response = await admin.submit_form(
        f"/deletion-requests/new?user_id={approved_customer.user_id}"
    )

    assert response.url.path == f"/console{url}"
