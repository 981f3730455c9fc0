import pyotp
import pytest

from kipdee.console.authentication import TOKEN_COOKIE
from kipdee.database import open_session
from kipdee.staff.models import StaffRole
from kipdee.staff.service import StaffFields, create_staff
from tests.support.console import create_signed_in_client, get_field_messages, get_page_text
from tests.support.factory import PASSWORD

NEW_PASSWORD = "mekong-river-42"


@pytest.fixture
async def staff(factory):
    return await factory.create_staff()


@pytest.fixture
async def new_credentials(engine):
    async with open_session(engine) as session:
        return await create_staff(
            session, None, StaffFields("Noy", "noy@example.com", StaffRole.OFFICER)
        )


async def sign_in(client, staff, password=PASSWORD, url="/sign-in"):
    code_page = await client.submit_form(url, email=staff.email, password=password)
    return await client.submit_form(code_page.url, code=pyotp.TOTP(staff.totp_secret).now())


async def change_password(client, **overrides):
    values = {
        "current_password": PASSWORD,
        "new_password": NEW_PASSWORD,
        "repeated_password": NEW_PASSWORD,
    }
    return await client.submit_form("/password", **values | overrides)


async def test_sign_in_returns_to_the_requested_page(anonymous_client, staff):
    sign_in_page = await anonymous_client.get("/kyc?status=all")

    response = await sign_in(anonymous_client, staff, url=sign_in_page.url)

    assert response.url.raw_path == b"/console/kyc?status=all"


async def test_sign_in_returns_to_the_requested_page_after_the_code_form_times_out(
    anonymous_client, staff, advance_clock
):
    code_page = await anonymous_client.submit_form(
        "/sign-in?next=/console/kyc", email=staff.email, password=PASSWORD
    )
    advance_clock(minutes=15)
    sign_in_page = await anonymous_client.get(code_page.url)

    response = await sign_in(anonymous_client, staff, url=sign_in_page.url)

    assert response.url.path == "/console/kyc"


async def test_sign_in_refuses_a_next_url_outside_the_console(anonymous_client, staff):
    response = await anonymous_client.submit_form(
        "/sign-in?next=/privacy", email=staff.email, password=PASSWORD
    )

    assert response.status_code == 400


async def test_sign_in_ignores_the_case_and_outer_spaces_of_the_email(anonymous_client, staff):
    response = await anonymous_client.submit_form(
        "/sign-in", email=f" {staff.email.upper()} ", password=PASSWORD
    )

    assert response.url.path == "/console/sign-in/code"


async def test_throttled_sign_in_says_when_to_retry(anonymous_client, staff, freeze_clock):
    for _ in range(10):
        await anonymous_client.submit_form("/sign-in", email=staff.email, password="wrong")

    response = await anonymous_client.submit_form("/sign-in", email=staff.email, password=PASSWORD)

    assert "Too many attempts. Try again in 15 minutes." in get_page_text(response)


@pytest.mark.parametrize("code", ["12345", "ກຂຄ"])
async def test_wrong_code_gets_a_message(anonymous_client, staff, code):
    await anonymous_client.submit_form("/sign-in", email=staff.email, password=PASSWORD)

    response = await anonymous_client.submit_form("/sign-in/code", code=code)

    assert "This code is wrong" in get_page_text(response)


async def test_code_form_hides_the_secret_after_enrolment(anonymous_client, staff):
    response = await anonymous_client.submit_form("/sign-in", email=staff.email, password=PASSWORD)

    assert staff.totp_secret not in response.text


async def test_temporary_password_opens_only_the_password_form(anonymous_client, new_credentials):
    await sign_in(anonymous_client, new_credentials.staff, new_credentials.temporary_password)

    response = await anonymous_client.get("/customers")

    assert response.url.path == "/console/password"


async def test_every_cookie_is_secure_and_http_only(anonymous_client, staff):
    await sign_in(anonymous_client, staff, url="/sign-in?lang=en")

    flags = {
        cookie.name: cookie.secure
        and any(map(cookie.has_nonstandard_attr, ["HttpOnly", "httponly"]))
        for cookie in anonymous_client.cookies.jar
    }
    assert flags == {"kipdee_console": True, "kipdee_language": True, TOKEN_COOKIE: True}


async def test_session_expires_after_15_idle_minutes(officer, advance_clock):
    advance_clock(minutes=15)

    assert not await officer.is_signed_in()


async def test_request_restarts_the_idle_timeout(officer, advance_clock):
    advance_clock(minutes=14)
    await officer.get("/")

    advance_clock(minutes=14)

    assert await officer.is_signed_in()


async def test_sign_out_revokes_the_token(officer, anonymous_client):
    anonymous_client.cookies[TOKEN_COOKIE] = officer.cookies[TOKEN_COOKIE]

    await officer.post("/sign-out", data=await officer.open_form("/"))

    assert not await anonymous_client.is_signed_in()


async def test_password_change_signs_out_only_the_other_browsers(app, officer):
    other_browser = await create_signed_in_client(app, officer.staff)

    await change_password(officer)

    assert (await officer.is_signed_in(), await other_browser.is_signed_in()) == (True, False)


async def test_new_password_signs_in(officer, anonymous_client):
    await change_password(officer)

    await sign_in(anonymous_client, officer.staff, NEW_PASSWORD)

    assert await anonymous_client.is_signed_in()


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"current_password": "wrong"}, "current_password"),
        ({"repeated_password": "different-1"}, "repeated_password"),
        ({"new_password": "short1", "repeated_password": "short1"}, "new_password"),
        ({"new_password": PASSWORD, "repeated_password": PASSWORD}, "new_password"),
    ],
)
async def test_password_change_refuses_an_invalid_field(officer, overrides, expected_field):
    response = await change_password(officer, **overrides)

    assert list(get_field_messages(response)) == [expected_field]
