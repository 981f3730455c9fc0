import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from kipdee.auth.sessions import find_session_user
from kipdee.auth.tokens import TokenClaims, decode_token
from kipdee.clock import get_current_time
from kipdee.database import open_session
from kipdee.errors import AuthenticationError, ServiceUnavailableError
from kipdee.live_updates.listener import NotificationListener, NotificationQueue
from kipdee.live_updates.schemas import ReadyMessage, SubscribeMessage

HANDSHAKE_TIMEOUT_SECONDS = 10
CLOSE_CODE_UNAUTHENTICATED = 4401

router = APIRouter()


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    """Send the customer's changes until the access token expires or is revoked."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            close_code = await serve_subscriber(websocket)
        except (AuthenticationError, ValidationError):
            close_code = CLOSE_CODE_UNAUTHENTICATED
        except (ServiceUnavailableError, TimeoutError):
            close_code = status.WS_1013_TRY_AGAIN_LATER
        await websocket.close(close_code)


async def serve_subscriber(websocket: WebSocket) -> int:
    """Authenticate the client, forward its notifications and return the close code."""
    listener: NotificationListener = websocket.app.state.listener
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        message = SubscribeMessage.model_validate_json(await receive_text(websocket))
        await listener.is_listening.wait()
    claims = decode_token(message.access_token, "access")

    # Subscribe first, so that a revocation right after the session check is not missed.
    with listener.subscribe_user(claims.user_id) as queue:
        async with open_session(websocket.app.state.autocommit_engine) as session:
            if await find_session_user(session, claims) is None:
                return CLOSE_CODE_UNAUTHENTICATED
        await websocket.send_text(ReadyMessage(type="ready").model_dump_json())
        tasks = [
            asyncio.create_task(forward_notifications(websocket, queue, claims)),
            asyncio.create_task(wait_for_disconnect(websocket)),
        ]
        try:
            return await next(asyncio.as_completed(tasks))
        finally:
            for task in tasks:
                task.cancel()


async def forward_notifications(
    websocket: WebSocket, queue: NotificationQueue, claims: TokenClaims
) -> int:
    with suppress(TimeoutError):
        async with asyncio.timeout((claims.expires_at - get_current_time()).total_seconds()):
            while notification := await queue.get():
                if notification.revoked_auth_session_id == claims.auth_session_id:
                    return CLOSE_CODE_UNAUTHENTICATED
                if notification.message:
                    await websocket.send_text(notification.message.model_dump_json(by_alias=True))
            return status.WS_1013_TRY_AGAIN_LATER
    return CLOSE_CODE_UNAUTHENTICATED


async def wait_for_disconnect(websocket: WebSocket) -> int:
    """Raise `WebSocketDisconnect`, or return a close code if the client sends a second message."""
    await receive_text(websocket)
    return status.WS_1008_POLICY_VIOLATION


async def receive_text(websocket: WebSocket) -> str:
    # WebSocket.receive_text raises KeyError on a binary frame.
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
