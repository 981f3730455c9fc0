import pytest

from kipdee.console.queries import search
from kipdee.console.queries.pagination import PAGE_SIZE
from tests.support.console import get_page_text, list_row_links

LAO_NAME = "ຄຳຫຼ້າ ແກ້ວມະນີ"


async def create_profile(factory, name, status="pending", identifier=None):
    customer = await factory.create_customer(identifier)
    return await factory.create_kyc(customer, status, fields={"fullName": name})


async def search_customers(client, text):
    return list_row_links(await client.get("/customers", params={"search": text}))


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({}, ["Oldest", "Newest"]),
        ({"status": "rejected"}, ["Refused"]),
        ({"status": "all"}, ["Oldest", "Refused", "Newest"]),
    ],
)
async def test_kyc_queue_filters_by_status_oldest_first(factory, officer, params, expected_names):
    await create_profile(factory, "Oldest")
    await create_profile(factory, "Refused", "rejected")
    await create_profile(factory, "Unsent", "draft")
    await create_profile(factory, "Newest")

    response = await officer.get("/kyc", params=params)

    assert list_row_links(response) == expected_names


@pytest.mark.parametrize(
    ("params", "expected_statuses"),
    [
        ({}, ["under_review", "submitted"]),
        ({"status": "approved"}, ["approved"]),
        ({"status": "all"}, ["under_review", "approved", "submitted"]),
    ],
)
async def test_application_queue_filters_by_status_oldest_first(
    factory, approved_customer, officer, params, expected_statuses
):
    references = {
        status: (await factory.create_application(approved_customer, status))["reference"]
        for status in ["under_review", "draft", "approved", "submitted"]
    }

    response = await officer.get("/applications", params=params)

    assert list_row_links(response) == [references[status] for status in expected_statuses]


async def test_collateral_queue_lists_unverified_items_oldest_first(factory, customer, officer):
    await factory.create_collateral(customer, description="Oldest")
    await factory.create_collateral(customer, "verified")
    await factory.create_collateral(customer, description="Newest")

    response = await officer.get("/collateral")

    assert list_row_links(response) == ["Oldest", "Newest"]


@pytest.mark.parametrize(
    "text",
    [
        "ແກ້ວ",
        "ແກ້ວມະນີ ຄຳຫຼ້າ",
        "ຄ\u0ecd\u0eb2ຫຼ້າ",
        "ເເກ້ວ\u200bມະນີ",
        "020 5555 1234",
        "+856 20 5555-1234",
        "008562055551234",
        "໐໒໐໕໕໕໕໑໒໓໔",
        "5555 1234",
        "p 778-899",
    ],
)
async def test_search_finds_a_customer_by_name_phone_or_document(factory, officer, text):
    await factory.create_approved_customer()
    await factory.create_approved_customer(
        "+8562055551234", fields={"fullName": LAO_NAME}, document={"number": "P778899"}
    )

    assert await search_customers(officer, text) == [LAO_NAME]


@pytest.mark.parametrize("text", ["Shop@Example.com", "020 5555 0000", "PHOMMACHANH"])
async def test_search_finds_a_business_by_email_contact_phone_or_owner(factory, officer, text):
    await factory.create_approved_customer("shop@example.com", kind="business")

    assert await search_customers(officer, text) == ["Phonthan Minimart"]


@pytest.mark.parametrize("text", ["%", "_"])
async def test_search_treats_like_wildcards_as_text(approved_customer, officer, text):
    assert await search_customers(officer, text) == []


async def test_search_above_the_match_limit_asks_for_more_text(factory, officer, monkeypatch):
    monkeypatch.setattr(search, "MAX_MATCH_COUNT", 1)
    await create_profile(factory, "Noy Vongsa")
    await create_profile(factory, "Noy Keomany")

    response = await officer.get("/customers", params={"search": "Noy"})

    assert "Too many customers match" in get_page_text(response)


@pytest.mark.parametrize("prefix", ["KD-", "kd ", ""])
async def test_search_by_reference_finds_one_application(
    factory, approved_customer, officer, prefix
):
    await factory.create_application(approved_customer, "submitted")
    reference = (await factory.create_application(approved_customer, "submitted"))["reference"]

    response = await officer.get(
        "/applications", params={"search": reference.replace("KD-", prefix)}
    )

    assert list_row_links(response) == [reference]


@pytest.mark.parametrize("url", ["/kyc", "/applications", "/collateral", "/deletion-requests"])
async def test_each_queue_filters_by_search(factory, admin, url):
    for name in ["Anou", "Boun"]:
        customer = await factory.create_approved_customer(fields={"fullName": name})
        await factory.create_collateral(customer)
        await factory.create_application(customer, "submitted")
        await customer.post("/deletion-requests")

    text = get_page_text(await admin.get(url, params={"status": "all", "search": "boun"}))

    assert ("Anou" in text, "Boun" in text) == (False, True)


@pytest.mark.parametrize("page_number", [2, 99])
async def test_last_page_holds_the_remaining_rows(factory, officer, page_number):
    await factory.create_customer("oldest@example.com")
    for _ in range(PAGE_SIZE):
        await factory.create_customer()

    response = await officer.get("/customers", params={"page": page_number})

    assert list_row_links(response) == ["oldest@example.com"]


async def test_next_page_link_keeps_the_filter(factory, customer, officer):
    for _ in range(PAGE_SIZE + 1):
        await factory.create_collateral(customer)

    response = await officer.get("/collateral?status=all")

    assert 'href="?status=all&amp;page=2">Next' in response.text
