"""Arranges a request that a route accepts, so that a test can replace one input of it."""

import copy
import json
from dataclasses import dataclass, replace

from httpx import AsyncClient

from tests.support.applications import APPLICATION_FIELDS
from tests.support.auth import NEW_PASSWORD, REGISTRATION, start_password_reset, start_registration
from tests.support.collateral import create_collateral_body
from tests.support.factory import PASSWORD
from tests.support.kyc import create_kyc_body
from tests.support.photos import upload_photo


@dataclass(frozen=True)
class ApiRequest:
    """`inputs` has the keys `path` and `body`. A pointer is a dotted path into it."""

    client: AsyncClient
    route: str
    inputs: dict

    def get_input(self, pointer):
        parent, name = resolve_pointer(self.inputs, pointer)
        return parent[name]

    def replace_input(self, pointer, value):
        inputs = copy.deepcopy(self.inputs)
        parent, name = resolve_pointer(inputs, pointer)
        parent[name] = value
        return replace(self, inputs=inputs)

    async def send_request(self):
        method, path = self.route.split()
        return await self.client.request(
            method,
            path.format(**self.inputs.get("path", {})),
            # httpx's `json` argument cannot encode NaN or a lone surrogate.
            content=json.dumps(self.inputs.get("body")),
            headers={"Content-Type": "application/json"},
        )


def resolve_pointer(inputs, pointer):
    *parent_names, name = pointer.split(".")
    for parent_name in parent_names:
        inputs = inputs[parent_name]
    return inputs, name


async def create_valid_request(factory, route, **options):
    """Return a request of a new customer. `options` select the KYC kind or collateral type."""
    customer = await factory.create_customer()
    create_inputs = INPUT_FACTORY_BY_RESOURCE[route.split("/")[1]]
    return ApiRequest(customer, route, await create_inputs(factory, customer, route, **options))


async def create_application_inputs(factory, customer, route):
    await factory.create_kyc(customer)
    status = "submitted" if route.endswith("/withdraw") else "draft"
    application = await factory.create_application(customer, status)
    if route.endswith("/submit"):
        body = {"version": application["version"], "maxApr": application["maxApr"]}
    else:
        item = await factory.create_collateral(customer)
        references = {"productId": application["productId"], "collateralIds": [item["id"]]}
        body = APPLICATION_FIELDS | references
    return add_record_id(route, body, application["id"])


async def create_collateral_inputs(factory, customer, route, collateral_type="land"):
    item = await factory.create_collateral(customer)
    body = await create_collateral_body(customer, collateral_type)
    return add_record_id(route, body, item["id"])


def add_record_id(route, body, record_id):
    if "{id}" in route:
        return {"path": {"id": record_id}, "body": body}
    return {"body": body | {"id": record_id}}


async def create_kyc_inputs(factory, customer, route, kind="individual"):
    return {"body": await create_kyc_body(customer, kind)}


async def create_media_inputs(factory, customer, route):
    return {"path": {"key": await upload_photo(customer)}}


async def create_account_inputs(factory, customer, route):
    match route:
        case "POST /auth/register":
            body = REGISTRATION
        case "POST /auth/verify":
            body = await start_registration(customer, factory.engine)
        case "POST /auth/login":
            body = {"identifier": customer.identifier, "password": PASSWORD}
        case "POST /auth/forgot":
            body = {"identifier": customer.identifier}
        case "POST /auth/reset":
            body = await start_password_reset(customer, factory.engine, customer.identifier)
        case "POST /auth/refresh":
            body = {"refreshToken": customer.tokens.refresh_token}
        case "POST /auth/change-password":
            body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
        case "PATCH /me":
            body = {"language": "lo"}
    return {"body": body}


INPUT_FACTORY_BY_RESOURCE = {
    "applications": create_application_inputs,
    "auth": create_account_inputs,
    "collateral": create_collateral_inputs,
    "kyc": create_kyc_inputs,
    "me": create_account_inputs,
    "media": create_media_inputs,
}
