import asyncio

import pytest

from tests.support.responses import count_status_codes, get_error


async def test_create_opens_a_request(customer):
    response = await customer.post("/deletion-requests")

    assert (response.status_code, response.json()["status"]) == (201, "open")


async def test_list_returns_the_open_request(customer):
    request = (await customer.post("/deletion-requests")).json()

    response = await customer.get("/deletion-requests")

    assert response.json() == [request]


async def test_second_request_returns_409(customer):
    await customer.post("/deletion-requests")

    response = await customer.post("/deletion-requests")

    assert get_error(response) == (409, "deletion_already_requested")


@pytest.mark.usefixtures("full_pool")
async def test_50_parallel_requests_open_one(customer):
    responses = await asyncio.gather(*(customer.post("/deletion-requests") for _ in range(50)))

    assert count_status_codes(responses) == {201: 1, 409: 49}
