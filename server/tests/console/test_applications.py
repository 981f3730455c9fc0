import asyncio

import pytest

from tests.support.applications import STATUS_PATHS, reload_application
from tests.support.console import get_field_messages, get_page_text
from tests.support.history import list_audit_actions, list_events

TERMS = {"approved_amount": "20,000,000", "approved_term_months": "12", "approved_apr": "26"}


@pytest.fixture
async def application(factory, approved_customer):
    return await factory.create_application(approved_customer, "under_review")


@pytest.fixture
def url(application):
    return f"/applications/{application['id']}"


async def read_review(client, application):
    return get_page_text(await client.get(f"/applications/{application['id']}"))


@pytest.mark.parametrize("status", STATUS_PATHS)
async def test_review_opens_in_every_status_except_draft(
    factory, approved_customer, officer, status
):
    application = await factory.create_application(approved_customer, status)

    response = await officer.get(f"/applications/{application['id']}")

    assert response.status_code == (404 if status == "draft" else 200)


@pytest.mark.parametrize(
    ("kyc", "expected_text"),
    [
        ({"fields": {"monthlyIncome": 6_500_000}}, "1,742,000 LAK 27% of monthly income"),
        ({"kind": "business", "fields": {"monthlyRevenue": 17_420_000}}, "10% of monthly income"),
        ({"fields": {"monthlyIncome": 0}}, "The customer declared no income"),
    ],
)
async def test_review_shows_the_repayment_as_a_share_of_income(
    factory, officer, kyc, expected_text
):
    customer = await factory.create_approved_customer(**kyc)
    application = await factory.create_application(customer, "submitted")

    assert expected_text in await read_review(officer, application)


async def test_collateral_value_excludes_rejected_items(factory, approved_customer, officer):
    items = [
        await factory.create_collateral(approved_customer, estimatedValue=value)
        for value in [10_000_000, 40_000_000, 90_000_000]
    ]
    application = await factory.create_application(
        approved_customer, "submitted", collateralIds=[item["id"] for item in items]
    )
    await factory.decide_collateral(items[0], "verified")
    await factory.decide_collateral(items[2], "rejected")

    text = await read_review(officer, application)

    assert "50,000,000 LAK 200% of the amount · 10,000,000 LAK verified" in text


@pytest.mark.parametrize(
    ("other_status", "is_warning_expected"),
    [("submitted", True), ("disbursed", True), ("draft", False), ("withdrawn", False)],
)
async def test_review_warns_of_collateral_that_backs_another_active_application(
    factory, approved_customer, officer, other_status, is_warning_expected
):
    fields = {"collateralIds": [(await factory.create_collateral(approved_customer))["id"]]}
    await factory.create_application(approved_customer, other_status, **fields)
    application = await factory.create_application(approved_customer, "submitted", **fields)

    text = await read_review(officer, application)

    assert ("also backs another active application" in text) is is_warning_expected


async def test_approval_parses_typed_terms(approved_customer, officer, application, url):
    terms = {
        "approved_amount": "₭ 9 500 000",
        "approved_term_months": "໑໒",
        "approved_apr": "24,5 %",
    }

    await officer.submit_form(f"{url}/approve", **terms)

    expected = {"approvedAmount": 9_500_000, "approvedTermMonths": 12, "approvedApr": "24.50"}
    assert (await reload_application(approved_customer, application)).items() >= expected.items()


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("approved_apr", "30.01", "Enter a number from 0 to 30."),
        ("approved_amount", "100,000,001", "Enter a number from 1 to 100,000,000."),
        ("approved_amount", "20,00,000", "Enter a number such as 5,000,000."),
        ("approved_term_months", "37", "Enter a number from 1 to 36."),
        ("approved_term_months", " ", "Fill in this field."),
    ],
)
async def test_refused_approval_keeps_the_input(officer, url, name, value, expected_message):
    response = await officer.submit_form(f"{url}/approve", **TERMS | {name: value})

    assert get_field_messages(response) == {name: expected_message}
    assert f'value="{value}"' in response.text


async def test_refused_approval_writes_no_audit_entry(engine, officer, application, url):
    await officer.submit_form(f"{url}/approve", **TERMS | {"approved_apr": "31"})

    assert await list_audit_actions(engine, application["id"]) == ["application_review_started"]


@pytest.mark.usefixtures("full_pool")
async def test_parallel_approval_and_rejection_give_one_decision_and_one_event(
    approved_customer, officer, application, url
):
    fields = await officer.open_form(f"{url}/approve")
    initial_events = await list_events(approved_customer, application)

    responses = await asyncio.gather(
        officer.post(f"{url}/approve", data=fields | TERMS),
        officer.post(f"{url}/reject", data=fields | {"reason": "other"}),
    )

    status = (await reload_application(approved_customer, application))["status"]
    assert sorted(response.status_code for response in responses) == [200, 409]
    assert await list_events(approved_customer, application) == [
        *initial_events,
        ("app_status", status),
    ]


async def test_rejection_requires_a_reason(officer, url):
    response = await officer.submit_form(f"{url}/reject", reason="")

    assert get_field_messages(response) == {"reason": "Choose one of the options."}


async def test_disbursement_before_approval_returns_409(officer, url):
    response = await officer.post(f"{url}/disburse", data=await officer.open_form(url))

    assert response.status_code == 409


@pytest.mark.parametrize(
    ("note", "expected_messages"),
    [
        pytest.param(" \u200b", {"note": "Fill in this field."}, id="blank"),
        pytest.param("ກ" * 501, {"note": "Use at most 500 characters."}, id="too long"),
        pytest.param("ກ" * 498 + "\r\nກ", {}, id="CRLF counts as one character"),
    ],
)
async def test_note_has_1_to_500_characters(officer, url, note, expected_messages):
    response = await officer.submit_form(url, action="add_note", note=note)

    assert get_field_messages(response) == expected_messages
