import asyncio
import logging
import uuid
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress

import asyncpg
from sqlalchemy.exc import DBAPIError

from kipdee.database import CONNECTION_TIMEOUT_SECONDS, create_database_engine
from kipdee.live_updates.notifications import CHANNEL, Notification

PING_INTERVAL_SECONDS = 2
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)

# None tells the subscriber that the connection was lost, and with it any notifications.
NotificationQueue = asyncio.Queue[Notification | None]


class NotificationListener:
    """Holds this worker's LISTEN connection and routes notifications to each user's queues."""

    def __init__(self) -> None:
        self.is_listening = asyncio.Event()
        self._queues_by_user_id: dict[uuid.UUID, set[NotificationQueue]] = {}

    @contextmanager
    def subscribe_user(self, user_id: uuid.UUID) -> Iterator[NotificationQueue]:
        queue: NotificationQueue = asyncio.Queue()
        queues = self._queues_by_user_id.setdefault(user_id, set())
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_user_id[user_id]

    async def listen_forever(self) -> None:
        engine = create_database_engine(query_timeout_seconds=CONNECTION_TIMEOUT_SECONDS)
        while True:
            try:
                async with engine.connect() as connection:
                    driver_connection = (await connection.get_raw_connection()).driver_connection
                    assert driver_connection is not None, "an open connection has a driver"
                    try:
                        await self._listen_until_disconnected(driver_connection)
                    finally:
                        await connection.invalidate()
            except (OSError, DBAPIError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
                logger.warning("LISTEN connection failed with %s", type(error).__name__)
            self._disconnect_subscribers()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self, connection: asyncpg.Connection) -> None:
        is_closed = asyncio.Event()
        connection.add_termination_listener(lambda connection: is_closed.set())
        await connection.add_listener(CHANNEL, self._route_notification)
        self.is_listening.set()
        while True:
            with suppress(TimeoutError):
                await asyncio.wait_for(is_closed.wait(), PING_INTERVAL_SECONDS)
            # Raises when the connection is closed, and when it does not answer.
            await connection.execute("SELECT 1")

    def _route_notification(
        self, connection: object, process_id: int, channel: str, payload: object, /
    ) -> None:
        notification = Notification.model_validate_json(str(payload))
        for queue in self._queues_by_user_id.get(notification.user_id, ()):
            queue.put_nowait(notification)

    def _disconnect_subscribers(self) -> None:
        self.is_listening.clear()
        for queues in self._queues_by_user_id.values():
            for queue in queues:
                queue.put_nowait(None)


@asynccontextmanager
async def run_listener() -> AsyncIterator[NotificationListener]:
    listener = NotificationListener()
    async with asyncio.TaskGroup() as task_group:
        task = task_group.create_task(listener.listen_forever())
        yield listener
        task.cancel()
