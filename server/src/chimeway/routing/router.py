"""POST /route and POST /route/match."""

import asyncio
import time
from collections.abc import AsyncIterator, Callable
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager
from functools import partial

from anyio import CapacityLimiter
from fastapi import APIRouter, FastAPI

from chimeway.errors import OverloadError
from chimeway.routing.schemas import MatchRequest, RouteList, RouteRequest
from chimeway.routing.service import find_matching_route, find_routes
from chimeway.routing.warm_up import load_served_networks, warm_up_routing
from chimeway.routing.workspace import WORKSPACE_COUNT
from chimeway.settings import get_settings

# The allocator keeps freed memory per thread, so routing on the shared pool would grow with its size.
EXECUTOR = ThreadPoolExecutor(WORKSPACE_COUNT, thread_name_prefix="routing")
# A long track takes seconds, so matching leaves a workspace free for riders who need a route.
MATCH_LIMITER = CapacityLimiter(WORKSPACE_COUNT - 1)


@asynccontextmanager
async def run_lifespan(_: FastAPI) -> AsyncIterator[None]:
    await asyncio.wrap_future(EXECUTOR.submit(warm_up_routing))
    await asyncio.wrap_future(EXECUTOR.submit(load_served_networks))
    yield


router = APIRouter(tags=["routing"], lifespan=run_lifespan)


@router.post("/route")
async def plan_routes(request: RouteRequest) -> RouteList:
    """Refusals (422): `outside_coverage`, `no_route` and `max_distance_exceeded`."""
    return await _run_in_executor(partial(find_routes, request), time.monotonic())


@router.post("/route/match")
async def match_track(request: MatchRequest) -> RouteList:
    """Return one route along a track. Refusals (422): the same as for POST /route."""
    queued_at = time.monotonic()
    async with MATCH_LIMITER:
        return await _run_in_executor(partial(find_matching_route, request), queued_at)


async def _run_in_executor(compute_routes: Callable[[], RouteList], queued_at: float) -> RouteList:
    """Refuse a request that has waited for half of the request timeout since `queued_at`.

    Otherwise a backlog would occupy the executor with requests whose clients already have a 503.
    """

    def compute_unless_expired() -> RouteList:
        if time.monotonic() - queued_at > get_settings().request_timeout_s / 2:
            raise OverloadError
        return compute_routes()

    return await asyncio.wrap_future(EXECUTOR.submit(compute_unless_expired))
