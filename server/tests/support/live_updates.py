"""A client of `WS /events` on an API process."""

import asyncio
import json
from contextlib import asynccontextmanager

from websockets import connect

TIMEOUT_SECONDS = 30


def create_subscribe_message(access_token):
    return json.dumps({"accessToken": access_token})


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS))


async def wait_for_close(socket):
    await asyncio.wait_for(socket.wait_closed(), TIMEOUT_SECONDS)


@asynccontextmanager
async def open_socket(base_url, first_message):
    url = base_url.replace("http", "ws") + "/events"
    async with connect(url, open_timeout=TIMEOUT_SECONDS, proxy=None) as socket:
        await socket.send(first_message)
        yield socket


@asynccontextmanager
async def subscribe_customer(base_url, customer):
    message = create_subscribe_message(customer.tokens.access_token)
    async with open_socket(base_url, message) as socket:
        assert await receive_message(socket) == {"type": "ready"}
        yield socket
