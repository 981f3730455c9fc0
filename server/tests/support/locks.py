import asyncio

from sqlalchemy import text

from tests.support.polling import wait_until

SELECT_IS_BLOCKING = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid)))"
)


async def start_blocked_task(session, coroutine):
    """Start `coroutine`, and return its task once it waits for a lock that `session` holds."""
    task = asyncio.create_task(coroutine)

    async def is_blocked_or_done():
        return task.done() or await session.scalar(SELECT_IS_BLOCKING)

    await wait_until(is_blocked_or_done)
    return task


async def commit_when_blocking(session, coroutine):
    """Commit `session` while `coroutine` waits for one of its locks, and return the result."""
    task = await start_blocked_task(session, coroutine)
    await session.commit()
    return await task
