"""A per-process cache of the served regions, so that a request needs no query to find its region."""

import time
from collections.abc import Sequence
from functools import lru_cache

from sqlmodel import Session, col, select

from chimeway.database import get_engine
from chimeway.regions.models import Region

CACHE_TTL_S = 1


def list_regions() -> Sequence[Region]:
    """Return the served regions, newest import first, at most CACHE_TTL_S out of date."""
    return _load_regions(int(time.monotonic() / CACHE_TTL_S))


def clear_region_cache() -> None:
    _load_regions.cache_clear()


@lru_cache(maxsize=1)
def _load_regions(_time_slot: int) -> Sequence[Region]:
    with Session(get_engine()) as session:
        return session.exec(select(Region).order_by(col(Region.version_id).desc())).all()
