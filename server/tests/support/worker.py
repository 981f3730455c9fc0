"""Runs a Celery worker and beat on Redis when `REDIS_URL` is set, and in memory otherwise."""

import asyncio
import os
import secrets
from contextlib import ExitStack, asynccontextmanager
from unittest.mock import patch

import httpx
from celery.beat import EmbeddedService
from celery.contrib.testing.worker import start_worker
from kombu.transport import memory
from redis.asyncio import Redis

from kipdee.tasks import create_celery_app
from tests.support.tcp_proxy import TcpProxy

DEFAULT_REDIS_PORT = 6379
SHUTDOWN_TIMEOUT_SECONDS = 60


class RedisBroker:
    """The Redis at `redis_url`, behind a proxy and with a key prefix of its own."""

    def __init__(self, redis_url):
        self.redis_url = httpx.URL(redis_url)
        self.key_prefix = f"kipdee-test-{secrets.token_hex(4)}:"
        self.proxy = TcpProxy(self.redis_url.host, self.redis_url.port or DEFAULT_REDIS_PORT)

    async def __aenter__(self):
        await self.proxy.start_forwarding()
        self.url = str(self.redis_url.copy_with(host="127.0.0.1", port=self.proxy.port))
        return self

    async def __aexit__(self, *exception):
        await self.proxy.stop_forwarding()
        async with Redis.from_url(str(self.redis_url)) as redis:
            async for key in redis.scan_iter(f"{self.key_prefix}*"):
                await redis.delete(key)

    @asynccontextmanager
    async def simulate_outage(self):
        await self.proxy.stop_forwarding()
        try:
            yield
        finally:
            await self.proxy.start_forwarding()


class MemoryBroker:
    url = "memory://"
    key_prefix = ""

    async def __aenter__(self):
        return self

    async def __aexit__(self, *exception):
        memory.Channel.queues.clear()

    @asynccontextmanager
    async def simulate_outage(self):
        with patch.object(memory.Channel, "basic_publish", side_effect=ConnectionRefusedError):
            yield


def create_broker():
    redis_url = os.environ.get("REDIS_URL")
    return RedisBroker(redis_url) if redis_url else MemoryBroker()


@asynccontextmanager
async def run_worker_and_beat(settings):
    """Yield the Celery app. Starting and stopping block, while the proxy needs the event loop."""
    celery_app = create_celery_app(settings)
    celery_app.conf.worker_hijack_root_logger = False
    worker = start_worker(
        celery_app,
        loglevel="warning",
        perform_ping_check=False,
        shutdown_timeout=SHUTDOWN_TIMEOUT_SECONDS,
    )
    beat = EmbeddedService(celery_app, thread=True, scheduler_cls=celery_app.conf.beat_scheduler)
    stack = ExitStack()
    try:
        await asyncio.to_thread(stack.enter_context, worker)
        beat.start()
        stack.callback(beat.stop)
        yield celery_app
    finally:
        await asyncio.to_thread(stack.close)
