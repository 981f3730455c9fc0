import pytest

from dev.environment import ACCOUNTS
from dev.sample_data import seed_empty_database
from kipdee.applications.models import ApplicationStatus
from kipdee.console.queries.overview import list_week_totals
from kipdee.outbox.models import OutboxMessage
from tests.support.auth import post_login
from tests.support.rows import count_rows
from tests.support.transactions import call_in_transaction


@pytest.fixture(autouse=True)
async def seed_database(engine):
    await seed_empty_database()


async def get_as_customer(client, label, path):
    tokens = (await post_login(client, ACCOUNTS["customers"][label], ACCOUNTS["password"])).json()
    headers = {"Authorization": f"Bearer {tokens['accessToken']}"}
    return (await client.get(path, headers=headers)).json()


async def test_approved_customer_has_an_application_in_every_status(client):
    applications = await get_as_customer(client, "approved", "/applications")

    assert {application["status"] for application in applications} == set(ApplicationStatus)


async def test_each_customer_has_the_kyc_status_of_their_label(client):
    statuses = {}
    for label in ACCOUNTS["customers"]:
        profile = await get_as_customer(client, label, "/kyc")
        statuses[label] = profile["status"] if profile else "new"

    assert statuses == {label: label for label in ACCOUNTS["customers"]}


async def test_second_run_adds_no_product(client):
    await seed_empty_database()

    assert len(await get_as_customer(client, "new", "/products")) == 3


async def test_newest_application_is_the_business_loan_under_review(client):
    application, *_ = await get_as_customer(client, "approved", "/applications")

    expected = {"productNameEn": "Business loan", "amount": 25_000_000, "status": "under_review"}
    assert application.items() >= expected.items()


async def test_applications_are_submitted_in_at_least_5_different_weeks(engine):
    weeks = await call_in_transaction(engine, list_week_totals)

    assert len([week for week in weeks if week.application_count]) >= 5


async def test_outbox_is_empty(engine):
    assert await count_rows(engine, OutboxMessage) == 0
