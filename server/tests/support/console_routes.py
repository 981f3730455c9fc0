"""Turns the console's route table into requests for records that exist."""

import re
from typing import NamedTuple

from fastapi.routing import iter_route_contexts

from kipdee.console.app import create_console
from tests.support.kyc import ADDRESS

DOWNLOAD_PATHS = {"/applications/export", "/photos/{key}"}


class ConsoleRoute(NamedTuple):
    method: str
    path: str
    url: str


async def create_record_ids(factory, text):
    """Return the id of a record for each first path segment. Customers' fields hold `text`."""
    customer = await factory.create_approved_customer(
        fields={"fullName": text, "address": ADDRESS | {"village": text}}, document={"number": text}
    )
    business_kyc = await factory.create_kyc(
        await factory.create_customer(),
        "pending",
        kind="business",
        fields={"businessName": text, "ownerName": text, "registrationNumber": text},
        document={"number": text},
    )
    item = await factory.create_collateral(
        customer, description=text, details={"titleNumber": text}
    )
    fields = {"purposeText": f"Stock for {text}", "collateralIds": [item["id"]]}
    await factory.create_application(customer, "approved", **fields)
    application = await factory.create_application(customer, "under_review", **fields)
    return {
        "kyc": business_kyc["id"],
        "applications": application["id"],
        "collateral": item["id"],
        "customers": customer.user_id,
        "photos": item["photoKeys"][0],
        "deletion-requests": (await customer.post("/deletion-requests")).json()["id"],
        "products": application["productId"],
        "staff": (await factory.create_staff()).id,
    }


def create_url(path, record_ids):
    if path == "/deletion-requests/new":
        return f"{path}?user_id={record_ids['customers']}"
    return re.sub(r"([\w-]+)/\{\w+\}", lambda match: f"{match[1]}/{record_ids[match[1]]}", path)


async def arrange_routes(factory, text="Sample"):
    record_ids = await create_record_ids(factory, text)
    return [
        ConsoleRoute(method, route.path, create_url(route.path, record_ids))
        for route in iter_route_contexts(create_console().routes)
        for method in route.methods
    ]


async def arrange_pages(factory, text="Sample"):
    """Return the routes that answer GET with HTML."""
    routes = await arrange_routes(factory, text)
    return [route for route in routes if route.method == "GET" and route.path not in DOWNLOAD_PATHS]
