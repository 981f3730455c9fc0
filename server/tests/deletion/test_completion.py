import pytest
from sqlalchemy import event, select
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.applications.schemas import ApplicationSubmit
from kipdee.applications.service import submit_application
from kipdee.auth.users import lock_active_user
from kipdee.database import open_session
from kipdee.deletion.completion import UndecidedApplicationsError, complete_deletion_request
from kipdee.deletion.models import DeletionRequest
from kipdee.errors import ConflictError
from kipdee.media.storage import PhotoSize, get_photo_path
from kipdee.models import Base
from tests.support.auth import post_forgot, post_refresh
from tests.support.history import list_audit_actions
from tests.support.locks import commit_when_blocking
from tests.support.outbox import deliver_messages
from tests.support.photos import upload_photo
from tests.support.responses import get_error

STAFF_AND_SYSTEM_TABLES = {"audit_entries", "loan_products", "rate_limit_counters", "staff_members"}


@pytest.fixture
async def customer(factory):
    """An approved customer with an open deletion request."""
    customer = await factory.create_approved_customer()
    (await customer.post("/deletion-requests")).raise_for_status()
    return customer


async def complete_in_session(factory, session):
    admin = await factory.create_staff()
    request = await session.scalar(select(DeletionRequest))
    await complete_deletion_request(session, admin.id, request)
    return request


async def complete_request(factory):
    async with open_session(factory.engine) as session:
        return await complete_in_session(factory, session)


async def read_tables(engine):
    """Deliver the outbox, then return the decrypted rows of each table that has any."""
    await deliver_messages(engine)
    async with open_session(engine) as session:
        rows_by_table = {
            table.name: [tuple(row) for row in await session.execute(select(table))]
            for table in Base.metadata.sorted_tables
        }
    return {name: rows for name, rows in rows_by_table.items() if rows}


async def get_kyc_photo_keys(customer):
    document = (await customer.get("/kyc")).json()["document"]
    return {document["frontKey"], document["backKey"]}


def filter_stored_keys(keys):
    return {key for key in keys for size in PhotoSize if get_photo_path(key, size).exists()}


async def create_erasable_records(factory, customer):
    """Create every kind of record that no loan keeps, and return the new photos' keys."""
    item = await factory.create_collateral(customer, "verified")
    for status in ["draft", "withdrawn", "rejected"]:
        await factory.create_application(customer, status, collateralIds=[item["id"]])
    (await post_forgot(customer, customer.identifier)).raise_for_status()
    return {*item["photoKeys"], await upload_photo(customer, "red")}


async def create_loan(factory, customer, status="disbursed"):
    item = await factory.create_collateral(
        customer, photoKeys=[await upload_photo(customer, "gold")]
    )
    return await factory.create_application(customer, status, collateralIds=[item["id"]]), item


async def test_without_a_loan_no_table_holds_a_personal_value(factory, engine, customer):
    keys = await create_erasable_records(factory, customer) | await get_kyc_photo_keys(customer)
    personal_values = {"phommachanh", "2345678", customer.identifier, *keys}
    initial_content = str(await read_tables(engine)).lower()

    await complete_request(factory)

    content = str(await read_tables(engine)).lower()
    assert {value for value in personal_values if value in initial_content} == personal_values
    assert {value for value in personal_values if value in content} == set()


async def test_without_a_loan_only_the_tombstone_and_the_request_remain(factory, engine, customer):
    await create_erasable_records(factory, customer)

    await complete_request(factory)

    assert set(await read_tables(engine)) - STAFF_AND_SYSTEM_TABLES == {
        "users",
        "deletion_requests",
    }


async def test_without_a_loan_no_photo_file_remains(factory, customer):
    keys = await create_erasable_records(factory, customer) | await get_kyc_photo_keys(customer)

    await complete_request(factory)

    assert filter_stored_keys(keys) == set()


@pytest.mark.parametrize("status", ["approved", "disbursed"])
async def test_with_a_loan_exactly_the_loan_its_collateral_and_kyc_remain(
    factory, engine, customer, status
):
    await create_erasable_records(factory, customer)
    loan, item = await create_loan(factory, customer, status)

    await complete_request(factory)

    tables = await read_tables(engine)
    assert {name: len(tables[name]) for name in set(tables) - STAFF_AND_SYSTEM_TABLES} == {
        "users": 1,
        "deletion_requests": 1,
        "kyc_profiles": 1,
        "kyc_timeline_entries": 2,
        "id_documents": 1,
        "loan_applications": 1,
        "application_timeline_entries": len(loan["timeline"]),
        "application_collateral": 1,
        "collateral": 1,
        "collateral_photos": 1,
        "media": 3,
    }
    assert [str(id) for id in tables["application_collateral"][0]] == [loan["id"], item["id"]]


async def test_with_a_loan_only_its_collateral_and_kyc_photo_files_remain(factory, customer):
    erasable_keys = await create_erasable_records(factory, customer)
    _, item = await create_loan(factory, customer)
    expected_keys = {*item["photoKeys"], *await get_kyc_photo_keys(customer)}

    await complete_request(factory)

    assert filter_stored_keys(erasable_keys | expected_keys) == expected_keys


async def test_photo_shared_by_an_erased_and_a_kept_item_remains(factory, customer):
    _, item = await create_loan(factory, customer)
    await factory.create_collateral(customer, photoKeys=item["photoKeys"])

    await complete_request(factory)

    assert filter_stored_keys(item["photoKeys"]) == set(item["photoKeys"])


async def test_records_of_another_customer_remain(factory, customer, approved_customer):
    keys = await create_erasable_records(factory, approved_customer)
    urls = ["/kyc", "/applications", "/collateral", "/activity"]
    expected_bodies = [(await approved_customer.get(url)).json() for url in urls]

    await complete_request(factory)

    assert [(await approved_customer.get(url)).json() for url in urls] == expected_bodies
    assert filter_stored_keys(keys) == keys


async def test_failed_commit_keeps_the_photo_files(factory, engine, customer):
    keys = await get_kyc_photo_keys(customer)

    def fail_commit(session):
        raise RuntimeError("commit failed")

    async with AsyncSession(engine) as session:
        event.listen(session.sync_session, "before_commit", fail_commit)
        with pytest.raises(RuntimeError, match="commit failed"):
            await complete_in_session(factory, session)

    assert filter_stored_keys(keys) == keys


@pytest.mark.parametrize("status", ["submitted", "under_review"])
async def test_undecided_application_blocks_completion(factory, customer, status):
    await factory.create_application(customer, status)

    with pytest.raises(UndecidedApplicationsError):
        await complete_request(factory)


async def test_application_submitted_in_parallel_blocks_completion(factory, engine, customer):
    draft = await factory.create_application(customer)
    async with open_session(engine) as session:
        await lock_active_user(session, customer.user_id)
        body = ApplicationSubmit.model_validate(draft)
        await submit_application(session, customer.user_id, draft["id"], body)

        with pytest.raises(UndecidedApplicationsError):
            await commit_when_blocking(session, complete_request(factory))


async def test_second_completion_is_refused(factory, customer):
    await complete_request(factory)

    with pytest.raises(ConflictError, match="status=done"):
        await complete_request(factory)


async def test_refresh_reports_the_deleted_account(factory, client, customer):
    await complete_request(factory)

    response = await post_refresh(client, customer.tokens.refresh_token)

    assert get_error(response) == (401, "account_deleted")


async def test_identifier_can_register_again(factory, customer):
    await complete_request(factory)

    new_customer = await factory.create_customer(customer.identifier)

    assert (await new_customer.get("/kyc")).json() is None


async def test_customer_gets_a_confirmation(factory, engine, customer):
    await deliver_messages(engine)

    await complete_request(factory)

    [message] = await deliver_messages(engine)
    assert message.recipient == customer.identifier
    assert "account is closed" in message.body


async def test_completion_is_audited(factory, engine, customer):
    request = await complete_request(factory)

    assert await list_audit_actions(engine, request.id) == ["deletion_completed"]
