"""Checks the responses and the log of the production entry point, in a process of its own."""

import json

import httpx
import pytest
from sqlalchemy import text
from websockets.asyncio.client import connect

from dev.api_process import run_api_process
from tests.support.auth import REGISTRATION, get_account, post_registration, start_registration
from tests.support.photos import upload_photo
from tests.support.polling import wait_until

EMAIL = "noy@example.com"
TIMEOUT_SECONDS = 60


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("api") / "api.log"


@pytest.fixture(scope="module")
def base_url(log_path):
    with run_api_process(log_path) as base_url:
        yield base_url


@pytest.fixture
async def client(engine, base_url, log_path):
    log_path.write_text("")
    async with httpx.AsyncClient(
        base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False
    ) as client:
        yield client


@pytest.fixture
async def failed_response(engine, client, log_path):
    """The response to a registration that PostgreSQL refuses, quoting the row in its DETAIL."""
    async with engine.begin() as connection:
        await connection.execute(text("ALTER TABLE challenges ADD CONSTRAINT never CHECK (false)"))

    async def is_error_logged():
        return '"exceptions"' in log_path.read_text()

    try:
        response = await post_registration(client, identifier=EMAIL)
        await wait_until(is_error_logged)
        return response
    finally:
        async with engine.begin() as connection:
            await connection.execute(text("ALTER TABLE challenges DROP CONSTRAINT never"))


def read_request_entries(log_path, response):
    entries = [json.loads(line) for line in log_path.read_text().splitlines()]
    return [entry for entry in entries if entry["request_id"] == response.headers["X-Request-ID"]]


def find_logged_values(log_path, values):
    return [value for value in values if value in log_path.read_text()]


async def test_request_is_logged_under_the_id_in_its_response(client, log_path):
    response = await client.get("/health")

    [entry] = read_request_entries(log_path, response)
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "check_health", 200)


async def test_each_request_has_its_own_id(client):
    first, second = await client.get("/health"), await client.get("/health")

    assert first.headers["X-Request-ID"] != second.headers["X-Request-ID"]


async def test_log_omits_the_values_of_a_registration(engine, client, log_path):
    answer = await start_registration(client, engine, identifier=EMAIL)
    tokens = (await client.post("/auth/verify", json=answer)).json()

    (await get_account(client, tokens["accessToken"])).raise_for_status()

    values = [EMAIL, REGISTRATION["password"], *answer.values(), *tokens.values(), "127.0.0.1"]
    assert find_logged_values(log_path, values) == []


async def test_log_omits_the_signature_of_a_photo_url(client, customer, log_path):
    urls = (await customer.get(f"/media/{await upload_photo(customer)}")).json()

    response = (await client.get(urls["url"])).raise_for_status()

    assert response.url.params["signature"] not in log_path.read_text()


async def test_log_omits_an_unknown_path(client, log_path):
    await client.get("/customers/2055551234")

    assert "2055551234" not in log_path.read_text()


async def test_log_omits_the_query_string_of_a_websocket(client, log_path):
    url = client.base_url.copy_with(scheme="ws", path="/events", query=b"token=query-token")

    async with connect(str(url), open_timeout=TIMEOUT_SECONDS, proxy=None):
        assert "query-token" not in log_path.read_text()


def test_log_omits_the_row_in_a_database_error(failed_response, log_path):
    assert find_logged_values(log_path, [EMAIL, "$argon2"]) == []


def test_database_error_is_logged_with_its_request_id_and_constraint(failed_response, log_path):
    _, error_entry = read_request_entries(log_path, failed_response)

    cause = error_entry["exceptions"][-1]
    assert (cause["type"], cause["constraint_name"]) == ("CheckViolationError", "never")


async def test_dev_routes_do_not_exist(client):
    assert (await client.get("/dev/outbox")).status_code == 404
