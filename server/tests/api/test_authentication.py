import re

import pytest

from tests.support.openapi import list_operations
from tests.support.responses import get_error

PUBLIC_ROUTES = {
    "POST /auth/register",
    "POST /auth/verify",
    "POST /auth/resend",
    "POST /auth/login",
    "POST /auth/forgot",
    "POST /auth/reset",
    "POST /auth/refresh",
    "GET /media-files",
    "GET /institution",
    "GET /provinces",
    "GET /privacy-notice",
    "GET /health",
}
# Valid as a UUID and as a storage key.
PATH_PARAMETER = "0" * 32


@pytest.fixture
def private_routes(app):
    return list_operations(app.openapi()).keys() - PUBLIC_ROUTES


async def collect_errors(client, routes):
    errors = {}
    for route in routes:
        method, path = re.sub(r"\{\w+\}", PATH_PARAMETER, route).split()
        errors[route] = get_error(await client.request(method, path))
    return errors


@pytest.mark.parametrize(
    "headers",
    [
        pytest.param({}, id="anonymous"),
        pytest.param({"Authorization": "Bearer not-a-token"}, id="malformed_token"),
        pytest.param({"Authorization": "Basic bm95Om5veQ=="}, id="other_scheme"),
    ],
)
async def test_every_private_route_requires_a_valid_token(client, private_routes, headers):
    client.headers.update(headers)

    errors = await collect_errors(client, private_routes)

    assert errors == dict.fromkeys(private_routes, (401, "unauthenticated"))


async def test_every_private_route_but_logout_refuses_a_revoked_token(customer, private_routes):
    routes = private_routes - {"POST /auth/logout"}
    await customer.post("/auth/logout")

    errors = await collect_errors(customer, routes)

    assert errors == dict.fromkeys(routes, (401, "unauthenticated"))
