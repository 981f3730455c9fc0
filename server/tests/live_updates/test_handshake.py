import asyncio

from kipdee.live_updates import router
from kipdee.live_updates.listener import NotificationListener

SCOPE = {"type": "websocket", "path": "/events", "query_string": b"", "headers": []}


async def test_socket_without_a_first_message_is_closed_at_the_timeout(app, monkeypatch):
    monkeypatch.setattr(router, "HANDSHAKE_TIMEOUT_SECONDS", 0)
    monkeypatch.setattr(app.state, "listener", NotificationListener(), raising=False)
    client_events, server_events = asyncio.Queue(), asyncio.Queue()
    client_events.put_nowait({"type": "websocket.connect"})

    await asyncio.wait_for(app(dict(SCOPE), client_events.get, server_events.put), timeout=5)

    assert server_events.get_nowait()["type"] == "websocket.accept"
    assert server_events.get_nowait()["code"] == 1013
