"""Redis connections. Every caller treats Redis as optional, so a failure must be quick."""

from functools import cache

import redis
import redis.asyncio
import redis.asyncio.retry
from redis.backoff import NoBackoff
from redis.retry import Retry

from chimeway.settings import get_settings


def get_prefixed_key(name: str) -> str:
    return f"{get_settings().redis_key_prefix}:{name}"


@cache
def get_redis() -> redis.Redis:
    settings = get_settings()
    return redis.Redis.from_url(
        settings.redis_url,
        socket_timeout=settings.redis_timeout_s,
        socket_connect_timeout=settings.redis_timeout_s,
        retry=Retry(NoBackoff(), retries=0),
    )


def create_async_redis() -> redis.asyncio.Redis:
    settings = get_settings()
    return redis.asyncio.Redis.from_url(
        settings.redis_url,
        socket_timeout=settings.redis_timeout_s,
        socket_connect_timeout=settings.redis_timeout_s,
        socket_keepalive=True,
        retry=redis.asyncio.retry.Retry(NoBackoff(), retries=0),
    )
