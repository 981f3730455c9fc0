import re
import uuid
from datetime import datetime

import pytest
from sqlalchemy import delete, select, update
from sqlalchemy.exc import DBAPIError

from kipdee.audit.models import AuditAction, AuditEntry
from kipdee.audit.service import record_audit_entry
from kipdee.console.queries.pagination import PAGE_SIZE
from kipdee.database import open_session
from tests.support.console import list_row_links


async def list_entries(engine, staff):
    statement = select(AuditEntry.action, AuditEntry.record_id).filter_by(staff_id=staff.id)
    async with open_session(engine) as session:
        return list(await session.execute(statement.order_by(AuditEntry.id)))


@pytest.mark.parametrize("section", ["kyc", "collateral", "customers", "photos"])
async def test_reading_a_customers_documents_is_audited(factory, engine, customer, admin, section):
    profile = await factory.create_kyc(customer, "pending")
    record_ids = {
        "kyc": profile["id"],
        "collateral": (await factory.create_collateral(customer))["id"],
        "customers": customer.user_id,
        "photos": profile["document"]["frontKey"],
    }

    await admin.get(f"/{section}/{record_ids[section]}")

    assert await list_entries(engine, admin.staff) == [("documents_viewed", customer.user_id)]


async def test_comparison_is_audited_for_each_customer(
    factory, engine, customer, approved_customer, admin
):
    profile = await factory.create_kyc(customer, "pending")

    await admin.get(f"/kyc/{profile['id']}/compare")

    assert await list_entries(engine, admin.staff) == [
        ("documents_viewed", customer.user_id),
        ("documents_viewed", approved_customer.user_id),
    ]


async def test_deletion_request_that_an_admin_records_is_audited(engine, customer, admin):
    await admin.submit_form(f"/deletion-requests/new?user_id={customer.user_id}")

    [request] = (await customer.get("/deletion-requests")).json()
    expected_entry = ("deletion_recorded", uuid.UUID(request["id"]))
    assert await list_entries(engine, admin.staff) == [expected_entry]


async def test_recording_an_existing_deletion_request_is_not_audited(engine, customer, admin):
    (await customer.post("/deletion-requests")).raise_for_status()

    response = await admin.submit_form(f"/deletion-requests/new?user_id={customer.user_id}")

    assert (response.status_code, await list_entries(engine, admin.staff)) == (200, [])


async def test_export_is_audited(engine, admin):
    await admin.get("/applications/export")

    assert await list_entries(engine, admin.staff) == [("applications_exported", None)]


@pytest.mark.parametrize(
    ("suffix", "expected_action"),
    [
        ("", "staff_updated"),
        ("/deactivate", "staff_deactivated"),
        ("/reactivate", "staff_reactivated"),
        ("/reset", "staff_credentials_reset"),
    ],
)
async def test_staff_change_is_audited(factory, engine, admin, suffix, expected_action):
    member = await factory.create_staff()

    await admin.submit_form(f"/staff/{member.id}{suffix}", name="Noy", email=member.email)

    assert await list_entries(engine, admin.staff) == [(expected_action, member.id)]


@pytest.mark.parametrize(
    "statement", [delete(AuditEntry), update(AuditEntry).values(staff_id=None)]
)
async def test_database_refuses_to_change_an_entry(engine, approved_customer, statement):
    with pytest.raises(DBAPIError, match="append-only"):
        async with open_session(engine) as session:
            await session.execute(statement)


async def test_log_filters_by_record(customer, approved_customer, factory, admin):
    await factory.create_kyc(customer)
    await admin.get(f"/customers/{customer.user_id}")
    await admin.get(f"/customers/{approved_customer.user_id}")

    response = await admin.get("/audit-log", params={"record_id": str(customer.user_id)})

    assert list_row_links(response) == [f"Customer {customer.user_id.hex[:8]}"]


async def test_log_links_the_record_of_every_action(engine, admin):
    actions = set(AuditAction) - {AuditAction.APPLICATIONS_EXPORTED}
    async with open_session(engine) as session:
        for action in actions:
            record_audit_entry(session, None, action, uuid.uuid4())

    response = await admin.get("/audit-log")

    assert len(list_row_links(response)) == len(actions)


async def add_product_entry(engine, local_time="2027-01-01T12:00"):
    """Return the text of the new entry's link."""
    created_at = datetime.fromisoformat(f"{local_time}+07:00")
    entry = AuditEntry(action="product_created", record_id=uuid.uuid4(), created_at=created_at)
    async with open_session(engine) as session:
        session.add(entry)
    return f"Product {entry.record_id.hex[:8]}"


async def test_end_date_includes_the_whole_local_day(engine, admin):
    expected_link = await add_product_entry(engine, "2027-01-05T23:59")
    await add_product_entry(engine, "2027-01-06T00:00")

    response = await admin.get("/audit-log?end_date=2027-01-05")

    assert list_row_links(response) == [expected_link]


async def test_older_entries_link_continues_after_the_last_row(engine, admin):
    links = [await add_product_entry(engine) for _ in range(PAGE_SIZE + 1)]
    query = re.search(r'href="([^"]*)">Older entries', (await admin.get("/audit-log")).text)[1]

    response = await admin.get(f"/audit-log{query}")

    assert list_row_links(response) == links[:1]
