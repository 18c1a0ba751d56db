"""WS /hazards/stream."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from chimeway.client_address import get_client_key
from chimeway.errors import RetryLaterError, create_validation_error
from chimeway.hazards.broadcast import HazardBroadcaster, Subscriber
from chimeway.hazards.schemas import StreamSubscription
from chimeway.window_counter import WindowCounter

router = APIRouter()

MAX_MESSAGES_PER_MINUTE = 600


@router.websocket("/hazards/stream")
async def stream_hazards(websocket: WebSocket) -> None:
    broadcaster: HazardBroadcaster = websocket.app.state.hazard_broadcaster
    await websocket.accept()
    try:
        with broadcaster.add_subscriber(get_client_key(websocket.scope)) as subscriber:
            sender = asyncio.create_task(_send_messages(websocket, subscriber))
            try:
                await _receive_subscriptions(websocket, subscriber)
            finally:
                sender.cancel()
    except RetryLaterError as error:
        with suppress(WebSocketDisconnect):
            await websocket.send_text(error.to_json())
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _receive_subscriptions(websocket: WebSocket, subscriber: Subscriber) -> None:
    message_counter = WindowCounter(MAX_MESSAGES_PER_MINUTE)
    while (message := await websocket.receive())["type"] == "websocket.receive":
        message_counter.count_event()
        try:
            payload = message.get("text") or message.get("bytes") or ""
            subscriber.box = StreamSubscription.model_validate_json(payload).bbox
        except ValidationError as error:
            subscriber.queue_message(create_validation_error(error.errors()).to_json())


async def _send_messages(websocket: WebSocket, subscriber: Subscriber) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await websocket.send_text(await subscriber.outbox.get())
