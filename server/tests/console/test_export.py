import codecs
import csv
from io import StringIO

import pytest

from kipdee.console import export
from kipdee.console.queries.applications import select_application_queue
from kipdee.console.queries.search import SearchResult


async def export_rows(client, **params):
    response = (await client.get("/applications/export", params=params)).raise_for_status()
    return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig"), newline="")))


async def test_export_starts_with_a_utf8_byte_order_mark(officer):
    response = await officer.get("/applications/export")

    assert response.content.startswith(codecs.BOM_UTF8 + b"reference,")


async def test_export_applies_the_status_and_search_filters(factory, approved_customer, officer):
    await factory.create_application(await factory.create_approved_customer(), "approved")
    await factory.create_application(approved_customer, "submitted")
    expected = await factory.create_application(approved_customer, "approved")

    rows = await export_rows(officer, status="approved", search=approved_customer.identifier)

    assert [row["reference"] for row in rows] == [expected["reference"]]


async def test_export_holds_the_customer_and_both_sets_of_terms(factory, officer):
    purpose = 'ຊື້ "ຝຸ່ນ", ແນວພັນ\nແລະ ອຸປະກອນ'
    customer = await factory.create_approved_customer(fields={"fullName": "ນ້ອຍ"})
    await factory.create_application(customer, "approved", purposeText=purpose)

    [row] = await export_rows(officer, status="all")

    expected = {
        "customer_name": "ນ້ອຍ",
        "purpose_text": purpose,
        "amount": "25000000",
        "approved_amount": "20000000",
        "approved_apr": "26.00",
    }
    assert row.items() >= expected.items()


async def test_formula_in_customer_text_stays_text(factory, officer):
    customer = await factory.create_approved_customer(
        kind="business", fields={"businessName": "=1+1"}
    )
    await factory.create_application(customer, "submitted")

    [row] = await export_rows(officer)

    assert row["customer_name"] == "'=1+1"


@pytest.mark.parametrize("text", ["=1+1", "+856", "-1", "@SUM(A1)", "\tA", "\rA", " \n=1"])
def test_format_cell_prefixes_an_apostrophe_to_a_formula(text):
    assert export.format_cell(text) == f"'{text}"


async def test_export_yields_one_chunk_per_batch(factory, approved_customer, engine, monkeypatch):
    monkeypatch.setattr(export, "BATCH_ROW_COUNT", 2)
    for _ in range(3):
        await factory.create_application(approved_customer, "submitted")

    chunks = export.stream_applications_csv(
        engine, select_application_queue("all", SearchResult(""))
    )

    assert [chunk.count(b"\r\n") async for chunk in chunks] == [1, 2, 1]
