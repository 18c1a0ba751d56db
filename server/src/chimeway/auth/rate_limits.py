"""Sign-in rate limits. Redis shares the counts between workers; without it, each worker counts alone."""

import logging
import time
from functools import cache

from limits import RateLimitItem, RateLimitItemPerDay, RateLimitItemPerHour
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import RedisError

from chimeway.auth.tokens import compute_keyed_hash
from chimeway.errors import RateLimitError
from chimeway.redis_client import get_prefixed_key, get_redis
from chimeway.settings import get_settings

logger = logging.getLogger(__name__)

Quota = tuple[RateLimitItem, str]


def limit_code_request(email: str, client_key: str) -> None:
    settings = get_settings()
    _consume_quotas(
        (RateLimitItemPerHour(settings.max_code_requests_per_client_per_hour), f"request {client_key}"),
        (RateLimitItemPerHour(settings.max_code_requests_per_email_per_hour), email),
        (RateLimitItemPerDay(settings.max_code_requests_per_email_per_day), email),
    )


def limit_code_check(client_key: str) -> None:
    limit = RateLimitItemPerHour(get_settings().max_code_checks_per_client_per_hour)
    _consume_quotas((limit, f"check {client_key}"))


def _consume_quotas(*quotas: Quota) -> None:
    try:
        _hit_limiter(_get_shared_limiter(), quotas)
    except RedisError:
        logger.warning("Redis is unavailable; sign-in rate limits are counted per worker")
        _hit_limiter(_get_local_limiter(), quotas)


def _hit_limiter(limiter: FixedWindowRateLimiter, quotas: tuple[Quota, ...]) -> None:
    for limit, subject in quotas:
        key = compute_keyed_hash(subject)
        if not limiter.hit(limit, key):
            raise RateLimitError(limiter.get_window_stats(limit, key).reset_time - time.time())


def _get_shared_limiter() -> FixedWindowRateLimiter:
    storage = RedisStorage(
        get_settings().redis_url,
        connection_pool=get_redis().connection_pool,
        key_prefix=get_prefixed_key("limits"),
    )
    return FixedWindowRateLimiter(storage)


@cache
def _get_local_limiter() -> FixedWindowRateLimiter:
    return FixedWindowRateLimiter(MemoryStorage())
