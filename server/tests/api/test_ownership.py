"""A record or photo of another user is a 404, wherever a request names it."""

import re

import pytest

from tests.support.applications import post_application
from tests.support.collateral import post_collateral
from tests.support.openapi import list_operations, walk_inputs
from tests.support.photos import upload_photo
from tests.support.responses import get_error
from tests.support.valid_requests import create_valid_request

OWNED_REFERENCES = [
    ("POST /applications", "body.id"),
    ("POST /applications", "body.collateralIds"),
    ("GET /applications/{id}", "path.id"),
    ("PATCH /applications/{id}", "path.id"),
    ("PATCH /applications/{id}", "body.collateralIds"),
    ("DELETE /applications/{id}", "path.id"),
    ("POST /applications/{id}/submit", "path.id"),
    ("POST /applications/{id}/withdraw", "path.id"),
    ("POST /collateral", "body.id"),
    ("POST /collateral", "body.photoKeys"),
    ("GET /collateral/{id}", "path.id"),
    ("PATCH /collateral/{id}", "path.id"),
    ("PATCH /collateral/{id}", "body.photoKeys"),
    ("DELETE /collateral/{id}", "path.id"),
    ("PUT /kyc", "body.document.frontKey"),
    ("PUT /kyc", "body.document.backKey"),
    ("GET /media/{key}", "path.key"),
]
# Products are shared, and a challenge exists before sign-in.
UNOWNED_POINTERS = {"body.productId", "body.challengeId"}
REFERENCE_POINTER = re.compile(r"^path\.|(\.id|\.key|Id|Key)s?$")


def test_table_lists_every_id_and_storage_key_in_the_api(app):
    document = app.openapi()

    references = {
        (route, pointer)
        for route, operation in list_operations(document).items()
        for pointer, schema in walk_inputs(document, operation)
        if REFERENCE_POINTER.search(pointer) or schema.get("format") == "uuid"
        if pointer not in UNOWNED_POINTERS
    }

    assert references == set(OWNED_REFERENCES)


@pytest.mark.parametrize("route", dict(OWNED_REFERENCES))
async def test_request_of_the_owner_succeeds(factory, route):
    request = await create_valid_request(factory, route)

    response = await request.send_request()

    assert response.is_success


@pytest.mark.parametrize(("route", "pointer"), OWNED_REFERENCES)
async def test_reference_of_another_user_returns_404(factory, route, pointer):
    owner_request = await create_valid_request(factory, route)
    request = await create_valid_request(factory, route)

    response = await request.replace_input(pointer, owner_request.get_input(pointer)).send_request()

    assert response.status_code == 404


async def test_new_application_cannot_link_the_collateral_of_another_user(
    factory, customer, approved_customer
):
    item = await factory.create_collateral(customer)
    product = await factory.create_product()

    response = await post_application(approved_customer, product, collateralIds=[item["id"]])

    assert get_error(response) == (404, "not_found")


async def test_new_collateral_cannot_use_the_photo_of_another_user(factory, customer):
    key = await upload_photo(await factory.create_customer())

    response = await post_collateral(customer, photoKeys=[key])

    assert get_error(response) == (404, "media_not_found")


@pytest.mark.usefixtures("approved_customer")
async def test_approved_kyc_of_another_user_does_not_permit_applying(factory, customer):
    response = await post_application(customer, await factory.create_product())

    assert get_error(response) == (409, "kyc_not_approved")


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        ("/activity", []),
        ("/applications", []),
        ("/collateral", []),
        ("/deletion-requests", []),
        ("/kyc", None),
    ],
)
async def test_get_omits_the_records_of_another_user(
    factory, customer, approved_customer, path, expected
):
    await factory.create_application(approved_customer)
    await factory.create_collateral(approved_customer)
    await approved_customer.post("/deletion-requests")

    response = await customer.get(path)

    assert response.json() == expected
