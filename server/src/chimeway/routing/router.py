"""POST /route and POST /route/match."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, FastAPI

from chimeway.routing.schemas import MatchRequest, RouteList, RouteRequest
from chimeway.routing.service import find_matching_route, find_routes
from chimeway.routing.warm_up import warm_up_routing
from chimeway.routing.workspace import WORKSPACE_COUNT

# A long track takes seconds, so matching leaves workspaces free for riders who need a route.
MATCH_LIMITER = CapacityLimiter(WORKSPACE_COUNT // 2)


@asynccontextmanager
async def run_lifespan(_: FastAPI) -> AsyncIterator[None]:
    await to_thread.run_sync(warm_up_routing)
    yield


router = APIRouter(tags=["routing"], lifespan=run_lifespan)


# The handlers are coroutines because FastAPI gives a plain function's result a second thread hop.
@router.post("/route")
async def plan_routes(request: RouteRequest) -> RouteList:
    """Refusals (422): `outside_coverage`, `no_route` and `max_distance_exceeded`."""
    return await to_thread.run_sync(find_routes, request)


@router.post("/route/match")
async def match_track(request: MatchRequest) -> RouteList:
    """Return one route along a track. Refusals (422): the same as for POST /route."""
    return await to_thread.run_sync(find_matching_route, request, limiter=MATCH_LIMITER)
