"""Carries new hazards through Redis to the stream subscribers of every worker."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass, field

from redis import RedisError

from chimeway.hazards.bounding_box import BoundingBox
from chimeway.hazards.schemas import Hazard, StreamEvent
from chimeway.redis_client import create_async_redis, get_prefixed_key, get_redis

logger = logging.getLogger(__name__)

CHANNEL_NAME = "hazards"
RECONNECT_DELAY_S = 1
PING_INTERVAL_S = 15
MAX_QUEUED_EVENT_COUNT = 256


def publish_hazard(hazard: Hazard) -> None:
    """Announce a committed report. Without Redis, clients get it with their next query instead."""
    try:
        event = StreamEvent(hazard=hazard).model_dump_json(by_alias=True)
        get_redis().publish(get_prefixed_key(CHANNEL_NAME), event)
    except RedisError:
        logger.warning("Redis is unavailable; a new hazard was not streamed")


@dataclass(eq=False)
class Subscriber:
    box: BoundingBox | None = None
    events: asyncio.Queue[str] = field(default_factory=lambda: asyncio.Queue(MAX_QUEUED_EVENT_COUNT))


class HazardBroadcaster:
    """One Redis subscription per worker, fanned out to its WebSocket subscribers."""

    def __init__(self) -> None:
        self.subscribers: set[Subscriber] = set()

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        async with asyncio.TaskGroup() as tasks:
            listener = tasks.create_task(self._listen_forever())
            yield
            listener.cancel()

    async def _listen_forever(self) -> None:
        was_subscribed = True
        while True:
            try:
                async with create_async_redis() as client, client.pubsub() as subscription:
                    await subscription.subscribe(get_prefixed_key(CHANNEL_NAME))
                    was_subscribed = True
                    while True:
                        message = await subscription.get_message(timeout=PING_INTERVAL_S)
                        if message is None:
                            # A write is the only way to detect a connection that was dropped silently.
                            await subscription.ping()
                        elif message["type"] == "message":
                            self._dispatch_event(message["data"].decode())
            except (RedisError, OSError):
                if was_subscribed:
                    logger.warning("Redis is unavailable; the hazard stream resumes when it returns")
                was_subscribed = False
                await asyncio.sleep(RECONNECT_DELAY_S)

    def _dispatch_event(self, event: str) -> None:
        hazard = StreamEvent.model_validate_json(event).hazard
        for subscriber in self.subscribers:
            if subscriber.box and subscriber.box.contains_point(hazard.lat, hazard.lon):
                # A client that does not read loses events, so that it cannot exhaust the worker's memory.
                with suppress(asyncio.QueueFull):
                    subscriber.events.put_nowait(event)
