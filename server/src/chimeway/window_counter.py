"""An in-process rate limit, for paths where a round trip to Redis would be a large part of the latency."""

import time
from collections import Counter

from chimeway.errors import RateLimitError

WINDOW_S = 60


class WindowCounter:
    """Counts events per key in fixed windows of WINDOW_S. For use on the event loop only."""

    def __init__(self, limit: int) -> None:
        self._limit = limit
        self._counts: Counter[str] = Counter()
        self._window_end = 0.0

    def count_event(self, key: str = "") -> None:
        """Raise RateLimitError if `key` has used up its limit in the current window."""
        now = time.monotonic()
        if now >= self._window_end:
            self._counts.clear()
            self._window_end = now + WINDOW_S
        self._counts[key] += 1
        if self._counts[key] > self._limit:
            raise RateLimitError(self._window_end - now)
