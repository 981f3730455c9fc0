"""Properties that every page has."""

import re

import pytest
from sqlalchemy import event

from tests.support.console import get_page_text
from tests.support.console_routes import arrange_pages

MARKUP = '"><em>Noy</em>'
INLINE_CODE = re.compile(r"<script(?![^>]* src=)|<style| style=| on[a-z]+=")


async def count_queries(client, engine, url):
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(engine.sync_engine, "before_cursor_execute", record_statement)
    (await client.get(url)).raise_for_status()
    event.remove(engine.sync_engine, "before_cursor_execute", record_statement)
    return len(statements)


@pytest.mark.parametrize("language", ["en", "lo"])
async def test_markup_in_customer_text_is_escaped(factory, admin, language):
    admin.headers["Accept-Language"] = language

    for page in await arrange_pages(factory, MARKUP):
        response = (await admin.get(page.url)).raise_for_status()

        assert "<em>" not in response.text, page.path
        assert "&lt;" not in get_page_text(response), page.path


async def test_markup_in_a_name_shows_as_text(factory, officer):
    customer = await factory.create_approved_customer(fields={"fullName": MARKUP})

    response = await officer.get(f"/customers/{customer.user_id}")

    assert MARKUP in get_page_text(response)


async def test_markup_in_the_search_text_is_escaped(officer):
    response = await officer.get("/kyc", params={"search": MARKUP})

    assert "<em>" not in response.text


async def test_pages_have_a_content_security_policy(factory, admin):
    for page in await arrange_pages(factory):
        response = await admin.get(page.url)

        assert response.headers["Content-Security-Policy"].startswith("default-src 'self';")


async def test_pages_have_no_inline_code(factory, admin):
    for page in await arrange_pages(factory):
        response = await admin.get(page.url)

        assert INLINE_CODE.search(response.text) is None, page.path


async def test_pages_are_not_cached(officer):
    response = await officer.get("/customers")

    assert response.headers["Cache-Control"] == "no-store"


async def test_every_icon_is_in_the_sprite(factory, admin, client):
    html = "".join([(await admin.get(page.url)).text for page in await arrange_pages(factory)])

    sprite = (await client.get("/static/icons.svg")).text

    icon_names = set(re.findall(r"icons\.svg#([\w-]+)", html))
    assert icon_names
    assert icon_names <= set(re.findall(r'id="([\w-]+)"', sprite))


async def test_query_count_does_not_grow_with_the_row_count(app, factory, admin):
    engine = app.state.autocommit_engine
    pages = await arrange_pages(factory)
    expected_counts = {page.path: await count_queries(admin, engine, page.url) for page in pages}

    await arrange_pages(factory)

    counts = {page.path: await count_queries(admin, engine, page.url) for page in pages}
    assert counts["/kyc"] > 0
    assert counts == expected_counts


async def test_query_count_does_not_grow_with_a_customers_records(factory, officer, engine):
    customer = await factory.create_approved_customer()
    counts = set()

    for _ in range(3):
        item = await factory.create_collateral(customer)
        await factory.create_application(customer, "submitted", collateralIds=[item["id"]])
        counts.add(await count_queries(officer, engine, f"/customers/{customer.user_id}"))

    assert len(counts) == 1
