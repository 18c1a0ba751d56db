from fastapi import APIRouter

from chimeway.routing.schemas import MatchRequest, RouteList, RouteRequest

router = APIRouter(tags=["routing"])


@router.post("/route")
def plan_routes(request: RouteRequest) -> RouteList:
    raise NotImplementedError


@router.post("/route/match")
def match_track(request: MatchRequest) -> RouteList:
    raise NotImplementedError
