import pytest

from dev.environment import ACCOUNTS
from dev.sample_data import seed_empty_database
from kipdee.applications.models import ApplicationStatus
from tests.support.auth import post_login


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
