"""A client that uses the console as a browser does, and readers for its pages."""

import html
import re

from httpx import ASGITransport, AsyncClient

from kipdee.console.authentication import COOKIE_PATH, TOKEN_COOKIE
from kipdee.database import open_session
from kipdee.staff.sessions import start_staff_session

HIDDEN_INPUT = re.compile(r'name="(csrf_token|version)"[^>]* value="([^"]*)"')


class ConsoleClient(AsyncClient):
    def __init__(self, app, staff=None):
        super().__init__(
            transport=ASGITransport(app),
            base_url="https://office.test/console",
            headers={"Accept-Language": "en"},
            follow_redirects=True,
        )
        self.staff = staff

    async def open_form(self, url):
        """Load the page at `url` and return its hidden fields."""
        return get_hidden_fields(await self.get(url))

    async def submit_form(self, url, **values):
        return await self.post(url, data=await self.open_form(url) | values)

    async def is_signed_in(self):
        return (await self.get("/")).url.path != "/console/sign-in"


async def create_signed_in_client(app, staff):
    async with open_session(app.state.engine) as session:
        token = start_staff_session(session, staff.id, is_totp_verified=True)
    client = ConsoleClient(app, staff)
    client.cookies.set(TOKEN_COOKIE, token, client.base_url.host, COOKIE_PATH)
    return client


def get_hidden_fields(response):
    return dict(HIDDEN_INPUT.findall(response.text))


def get_page_text(response):
    return " ".join(html.unescape(re.sub("<[^>]*>", " ", response.text)).split())


def get_field_messages(response):
    return dict(re.findall(r'class="field-error" id="(\w+)-message">([^<]*)', response.text))


def list_row_links(response):
    """Return the link text of each table row."""
    return re.findall(r'class="row-link[^>]*>([^<]*)', response.text)
