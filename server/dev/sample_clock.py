from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta

import time_machine
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.clock import get_current_time


@asynccontextmanager
async def backdate_writes(session: AsyncSession, days: float) -> AsyncIterator[None]:
    """Run the block with the clock set `days` earlier."""
    with time_machine.travel(get_current_time() - timedelta(days=days)):
        yield
        # Column defaults read the clock at the flush.
        await session.flush()
