import asyncio

POLL_INTERVAL_SECONDS = 0.05
TIMEOUT_SECONDS = 60


async def wait_until(predicate):
    """Poll the coroutine function `predicate` until it is true, or raise `TimeoutError`."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not await predicate():  # noqa: ASYNC110 - the state changes outside this loop
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
