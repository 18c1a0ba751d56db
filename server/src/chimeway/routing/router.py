"""POST /route and POST /route/match."""

import asyncio
from collections.abc import AsyncIterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager

from anyio import CapacityLimiter
from fastapi import APIRouter, FastAPI

from chimeway.routing.schemas import MatchRequest, RouteList, RouteRequest
from chimeway.routing.service import find_matching_route, find_routes
from chimeway.routing.warm_up import load_served_networks, warm_up_routing
from chimeway.routing.workspace import WORKSPACE_COUNT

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
    return await asyncio.wrap_future(EXECUTOR.submit(find_routes, request))


@router.post("/route/match")
async def match_track(request: MatchRequest) -> RouteList:
    """Return one route along a track. Refusals (422): the same as for POST /route."""
    async with MATCH_LIMITER:
        return await asyncio.wrap_future(EXECUTOR.submit(find_matching_route, request))
