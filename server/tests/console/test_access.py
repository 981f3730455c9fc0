"""Walks the console's route table."""

import pytest

from kipdee.console.authentication import TOKEN_COOKIE
from tests.support.console_routes import arrange_routes
from tests.support.factory import PASSWORD

ADMIN_PATH_PREFIXES = ("/deletion-requests", "/products", "/staff", "/audit-log")


@pytest.fixture
async def routes(factory):
    return await arrange_routes(factory)


async def send_requests(client, routes):
    """Send a valid CSRF token, so that only the access rule can refuse a request."""
    data = await client.open_form("/sign-in")
    return {route: await client.request(route.method, route.url, data=data) for route in routes}


async def list_accessible_paths(client, routes):
    responses = await send_requests(client, routes)
    return {
        route.path
        for route, response in responses.items()
        if [step.status_code for step in response.history] != [303]
        or response.url.path != "/console/sign-in"
    }


async def test_anonymous_client_reaches_only_sign_in(anonymous_client, routes):
    assert await list_accessible_paths(anonymous_client, routes) == {"/sign-in"}


async def test_customer_token_reaches_only_sign_in(anonymous_client, customer, routes):
    anonymous_client.headers["Authorization"] = customer.headers["Authorization"]
    anonymous_client.cookies[TOKEN_COOKIE] = customer.tokens.access_token

    assert await list_accessible_paths(anonymous_client, routes) == {"/sign-in"}


async def test_password_without_totp_reaches_only_the_code_form(factory, anonymous_client, routes):
    staff = await factory.create_staff()
    await anonymous_client.submit_form("/sign-in", email=staff.email, password=PASSWORD)

    assert await list_accessible_paths(anonymous_client, routes) == {"/sign-in", "/sign-in/code"}


async def test_officer_gets_403_from_exactly_the_admin_routes(officer, routes):
    routes = [route for route in routes if route.path != "/sign-out"]

    responses = await send_requests(officer, routes)

    refused_routes = [route for route in routes if responses[route].status_code == 403]
    assert refused_routes == [
        route for route in routes if route.path.startswith(ADMIN_PATH_PREFIXES)
    ]


async def test_every_post_route_refuses_a_missing_csrf_token(admin, routes):
    responses = [await admin.post(route.url) for route in routes if route.method == "POST"]

    assert {response.status_code for response in responses} == {403}


async def test_csrf_token_of_another_browser_is_refused(officer, anonymous_client):
    await officer.get("/")

    response = await officer.post("/sign-out", data=await anonymous_client.open_form("/sign-in"))

    assert response.status_code == 403


async def test_staff_token_is_not_an_api_credential(officer, client):
    headers = {"Authorization": f"Bearer {officer.cookies[TOKEN_COOKIE]}"}

    response = await client.get("/me", headers=headers)

    assert response.status_code == 401
