import uuid
from typing import Annotated, Literal

from fastapi import FastAPI
from pydantic import Field

from kipdee.activity.models import ActivityKind
from kipdee.activity.schemas import RecordStatus
from kipdee.auth.schemas import Token
from kipdee.schemas import ApiModel

# Without a default response, FastAPI declares its own HTTPValidationError.
CLOSE_RESPONSES: dict[int | str, dict[str, str]] = {
    "default": {
        "description": "Close code 4401: the token is invalid, expired or revoked. "
        "1013: reconnect later. 1008: the client sent a second message."
    }
}


class SubscribeMessage(ApiModel):
    """The client's first and only message."""

    access_token: Token


class ReadyMessage(ApiModel):
    """Every change from now on is sent. The client refetches to cover earlier ones."""

    type: Literal["ready"]


class ActivityMessage(ApiModel):
    """The record `refId` has changed."""

    type: Literal["activity"]
    kind: ActivityKind
    ref_id: uuid.UUID
    status: RecordStatus


ServerMessage = Annotated[ReadyMessage | ActivityMessage, Field(discriminator="type")]


def add_websocket_schemas(app: FastAPI) -> None:
    """Publish the messages under `webhooks`, because OpenAPI cannot describe a WebSocket."""

    @app.webhooks.post("events", response_model=ServerMessage, responses=CLOSE_RESPONSES)
    def exchange_event_messages(body: SubscribeMessage) -> None:
        """Messages of `WS /events`: the client sends the request, the server the responses."""
