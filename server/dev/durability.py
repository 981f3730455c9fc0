"""Kills the API under writing load, then checks that every acknowledged write is stored."""

import asyncio
import random
import uuid
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import click
import httpx

from dev.api_process import run_api_process
from dev.sample_customers import create_decision, create_user, submit_sample_kyc
from dev.sample_data import create_enrolled_staff
from dev.sample_products import BUSINESS_LOAN
from dev.sample_requests import create_application_body, create_collateral_body
from dev.specimens import draw_specimen
from kipdee.auth.sessions import start_auth_session
from kipdee.database import open_session
from kipdee.kyc.decisions import approve_kyc
from kipdee.media.images import process_photo
from kipdee.products.service import create_product
from kipdee.staff.models import StaffRole
from kipdee.temporary_engine import open_temporary_engine

KILL_COUNT = 20
WRITER_COUNT = 8
# Over all kills, each writer stays below a customer's 200 uploads, items and applications.
WRITES_PER_KILL = range(40, 160)
TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class AcknowledgedRecord:
    headers: dict[str, str]
    path: str
    expected_fields: dict[str, Any]

    async def is_stored(self, client: httpx.AsyncClient) -> bool:
        response = await client.get(self.path, headers=self.headers)
        return response.is_success and self.expected_fields.items() <= response.json().items()


@dataclass(frozen=True)
class AcknowledgedPhoto:
    headers: dict[str, str]
    path: str
    content: bytes

    async def is_stored(self, client: httpx.AsyncClient) -> bool:
        response = await client.get(self.path, headers=self.headers)
        if not response.is_success:
            return False
        full = await client.get(response.json()["url"])
        thumbnail = await client.get(response.json()["thumbnailUrl"])
        expected = process_photo(self.content)
        return (full.content, thumbnail.content) == (expected.full, expected.thumbnail)


AcknowledgedWrite = AcknowledgedRecord | AcknowledgedPhoto


@dataclass(frozen=True)
class Writer:
    """One customer, who uploads a photo, adds collateral and submits an application in a loop."""

    client: httpx.AsyncClient
    headers: dict[str, str]
    acknowledgements: asyncio.Queue[AcknowledgedWrite]

    async def write_until_disconnected(self) -> None:
        with suppress(httpx.NetworkError, httpx.RemoteProtocolError):
            [product] = await self._send_request("GET", "/products")
            while True:
                collateral_id = await self._create_collateral(await self._upload_photo())
                await self._submit_application(product["id"], collateral_id)

    async def _upload_photo(self) -> str:
        content = await asyncio.to_thread(draw_specimen, "Land title", [uuid.uuid4().hex])
        key: str = (await self._send_request("POST", "/media", files={"file": content}))["key"]
        self.acknowledgements.put_nowait(AcknowledgedPhoto(self.headers, f"/media/{key}", content))
        return key

    async def _create_collateral(self, photo_key: str) -> str:
        fields = create_collateral_body(photo_key)
        collateral_id: str = fields["id"]
        await self._send_request("POST", "/collateral", json=fields)
        self._acknowledge_record(f"/collateral/{collateral_id}", fields)
        return collateral_id

    async def _submit_application(self, product_id: str, collateral_id: str) -> None:
        fields = create_application_body(product_id, collateral_id)
        draft = await self._send_request("POST", "/applications", json=fields)
        path = f"/applications/{draft['id']}"
        self._acknowledge_record(path, fields)

        reviewed = {"version": draft["version"], "maxApr": draft["maxApr"]}
        submitted = await self._send_request("POST", f"{path}/submit", json=reviewed)
        self._acknowledge_record(path, submitted)

    async def _send_request(self, method: str, path: str, **options: Any) -> Any:
        response = await self.client.request(method, path, headers=self.headers, **options)
        return response.raise_for_status().json()

    def _acknowledge_record(self, path: str, expected_fields: dict[str, Any]) -> None:
        self.acknowledgements.put_nowait(AcknowledgedRecord(self.headers, path, expected_fields))


async def find_lost_writes(log_path: Path) -> list[str]:
    """Return the path of each acknowledged write that is missing or differs after the kills."""
    customer_headers = await create_approved_customers()
    writes: list[AcknowledgedWrite] = []
    for kill_number in range(1, KILL_COUNT + 1):
        writes += await write_and_kill(customer_headers, log_path)
        click.echo(f"Kill {kill_number} of {KILL_COUNT}: {len(writes)} writes acknowledged")

    photo_count = sum(isinstance(write, AcknowledgedPhoto) for write in writes)
    click.echo(f"Checking {len(writes) - photo_count} record writes and {photo_count} photos")
    with run_api_process(log_path) as base_url:
        async with httpx.AsyncClient(base_url=base_url, timeout=TIMEOUT_SECONDS) as client:
            return [write.path for write in writes if not await write.is_stored(client)]


async def write_and_kill(
    customer_headers: list[dict[str, str]], log_path: Path
) -> list[AcknowledgedWrite]:
    """Start the API, and kill it after a random number of writes while others are in flight."""
    queue: asyncio.Queue[AcknowledgedWrite] = asyncio.Queue()
    async with httpx.AsyncClient(timeout=TIMEOUT_SECONDS) as client, asyncio.TaskGroup() as tasks:
        with run_api_process(log_path) as base_url:
            client.base_url = base_url
            for headers in customer_headers:
                tasks.create_task(Writer(client, headers, queue).write_until_disconnected())
            async with asyncio.timeout(TIMEOUT_SECONDS):
                writes = [await queue.get() for _ in range(random.choice(WRITES_PER_KILL))]
    # Responses that left the API just before the kill are acknowledgements too.
    return writes + [queue.get_nowait() for _ in range(queue.qsize())]


async def create_approved_customers() -> list[dict[str, str]]:
    """Store a product and `WRITER_COUNT` customers, and return each one's request headers."""
    customer_headers = []
    async with open_temporary_engine() as engine, open_session(engine) as session:
        admin = create_enrolled_staff("Vanh Sisoulath", StaffRole.ADMIN, hashed_password="")
        session.add(admin)
        for index in range(WRITER_COUNT):
            user = await create_user(session, f"writer{index}@example.com", hashed_password="")
            profile = await submit_sample_kyc(session, user, "Noy Phommachanh", f"01-{index}")
            await approve_kyc(session, await create_decision(session, admin, profile))
            tokens = await start_auth_session(session, user.id)
            customer_headers.append({"Authorization": f"Bearer {tokens.access_token}"})
        await create_product(session, admin.id, BUSINESS_LOAN)
    return customer_headers
