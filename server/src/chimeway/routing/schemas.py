"""Routing request and response bodies."""

from typing import Annotated, Literal

from pydantic import Field

from chimeway.hazards.schemas import Hazard
from chimeway.schemas import ApiModel, Coordinate, Latitude, Longitude

MAX_TRACK_POINT_COUNT = 50_000

Maneuver = Literal[
    "depart",
    "turnLeft",
    "turnRight",
    "slightLeft",
    "slightRight",
    "straight",
    "uTurn",
    "roundabout",
    "arrive",
]
TravelMode = Literal["ride", "walk", "stairs", "ferry"]
WayType = Literal["cycleway", "quietStreet", "cycleLane", "mainRoad", "footway", "ferry", "unknown"]


class Origin(Coordinate):
    heading_deg: Annotated[float, Field(ge=0, le=360)] | None = None


class RouteRequest(ApiModel):
    origin: Origin
    destination: Coordinate
    max_route_count: Annotated[int, Field(ge=1, le=3)] = 3


class LineString(ApiModel):
    type: Literal["LineString"]
    coordinates: list[tuple[Longitude, Latitude]]


class Track(LineString):
    coordinates: Annotated[
        list[tuple[Longitude, Latitude]],
        Field(min_length=2, max_length=MAX_TRACK_POINT_COUNT, fail_fast=True),
    ]


class MatchRequest(ApiModel):
    geometry: Track


class Step(Coordinate):
    """A manoeuvre at (`lat`, `lon`), and the stretch from there to the next one."""

    maneuver: Maneuver
    roundabout_exit: int | None
    distance_m: int
    street_name: str = Field(description="Empty for an unnamed way, which `wayType` describes.")
    way_type: WayType
    travel_mode: TravelMode
    geometry_index: int = Field(description="Index of the manoeuvre's point in the route's coordinates.")


class Section(ApiModel):
    start_index: int
    end_index: int
    way_type: WayType


class Route(ApiModel):
    distance_m: int
    duration_s: int
    cycle_share_pct: int
    geometry: LineString
    steps: list[Step]
    sections: list[Section]
    hazards: list[Hazard]


class RouteList(ApiModel):
    routes: list[Route]
