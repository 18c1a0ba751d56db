"""Carries new hazards through Redis to the stream subscribers of every worker."""

import asyncio
import logging
from collections import Counter
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass, field

from redis import RedisError
from redis.asyncio.client import PubSub

from chimeway.errors import OverloadError, RateLimitError
from chimeway.hazards.bounding_box import BoundingBox
from chimeway.hazards.schemas import Hazard, StreamEvent
from chimeway.log_format import describe_exception
from chimeway.redis_client import create_async_redis, get_prefixed_key, get_redis
from chimeway.settings import get_settings

logger = logging.getLogger(__name__)

CHANNEL_NAME = "hazards"
RECONNECT_DELAY_S = 1
PING_INTERVAL_S = 15
MAX_QUEUED_MESSAGE_COUNT = 256
DISPATCH_BATCH_SIZE = 32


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
    outbox: asyncio.Queue[str] = field(default_factory=lambda: asyncio.Queue(MAX_QUEUED_MESSAGE_COUNT))

    def queue_message(self, message: str) -> None:
        # A client that does not read loses messages, so that it cannot exhaust the worker's memory.
        with suppress(asyncio.QueueFull):
            self.outbox.put_nowait(message)


class HazardBroadcaster:
    """One Redis subscription per worker, fanned out to its WebSocket subscribers."""

    def __init__(self) -> None:
        self._subscribers: set[Subscriber] = set()
        self._subscriber_counts: Counter[str] = Counter()
        self._first_attempt_finished = asyncio.Event()

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        listener = asyncio.create_task(self._listen_forever())
        try:
            await self._first_attempt_finished.wait()
            yield
        finally:
            listener.cancel()
            await asyncio.wait([listener])

    @contextmanager
    def add_subscriber(self, client_key: str) -> Iterator[Subscriber]:
        settings = get_settings()
        if len(self._subscribers) >= settings.max_streams:
            raise OverloadError
        if self._subscriber_counts[client_key] >= settings.max_streams_per_client:
            raise RateLimitError(retry_after_s=60)
        subscriber = Subscriber()
        self._subscribers.add(subscriber)
        self._subscriber_counts[client_key] += 1
        try:
            yield subscriber
        finally:
            self._subscribers.remove(subscriber)
            self._subscriber_counts[client_key] -= 1
            if not self._subscriber_counts[client_key]:
                del self._subscriber_counts[client_key]

    async def _listen_forever(self) -> None:
        is_outage_logged = False
        while True:
            try:
                async with create_async_redis() as client, client.pubsub() as subscription:
                    await subscription.subscribe(get_prefixed_key(CHANNEL_NAME))
                    is_outage_logged = False
                    self._first_attempt_finished.set()
                    await self._relay_messages(subscription)
            except Exception as error:
                if not is_outage_logged:
                    logger.warning("The hazard stream lost Redis and retries: %s", describe_exception(error))
                is_outage_logged = True
                self._first_attempt_finished.set()
                await asyncio.sleep(RECONNECT_DELAY_S)

    async def _relay_messages(self, subscription: PubSub) -> None:
        while True:
            message = await subscription.get_message(timeout=PING_INTERVAL_S)
            if message is None:
                # A write is the only way to detect a connection that was dropped silently.
                await subscription.ping()
            elif message["type"] == "message":
                await self._dispatch_event(message["data"].decode())

    async def _dispatch_event(self, event: str) -> None:
        hazard = StreamEvent.model_validate_json(event).hazard
        recipients = [
            subscriber
            for subscriber in self._subscribers
            if subscriber.box and subscriber.box.contains_point(hazard.lat, hazard.lon)
        ]
        for count, subscriber in enumerate(recipients, start=1):
            subscriber.queue_message(event)
            if count % DISPATCH_BATCH_SIZE == 0:
                # Otherwise one iteration of the event loop sends every message, while requests wait.
                await asyncio.sleep(0)
