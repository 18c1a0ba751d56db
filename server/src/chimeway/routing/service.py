"""Answers routing requests from the regions that cover them."""

import numpy as np

from chimeway.errors import ApiError
from chimeway.hazards.bounding_box import BoundingBox
from chimeway.hazards.nearby import get_report_cache
from chimeway.routing.coverage import list_covering_regions, measure_box
from chimeway.routing.geometry import measure_distance, measure_distances_along
from chimeway.routing.hazards import ReportSource
from chimeway.routing.matching.matcher import match_path
from chimeway.routing.planner import plan_paths
from chimeway.routing.response import describe_paths
from chimeway.routing.schemas import MatchRequest, RouteList, RouteRequest
from chimeway.routing.snapping import snap_to_nearest
from chimeway.routing.workspace import get_network
from chimeway.settings import get_settings

# Among overlapping regions whose ways are about equally near, the newest import wins.
SNAP_DISTANCE_STEP_M = 100
MAX_TRACK_LENGTH_KM = 1000


def find_routes(request: RouteRequest) -> RouteList:
    origin, destination = request.origin, request.destination
    _check_distance(request)
    box = measure_box(np.array([(origin.lon, origin.lat), (destination.lon, destination.lat)]))
    candidates = []
    for region in list_covering_regions(box):
        network = get_network(region)
        origins = snap_to_nearest(network.graph, origin, origin.heading_deg)
        destinations = snap_to_nearest(network.graph, destination, None)
        if origins and destinations:
            rank = (origins[0].distance_m + destinations[0].distance_m) // SNAP_DISTANCE_STEP_M
            candidates.append((rank, network, origins, destinations))
    if not candidates:
        raise ApiError(
            422, "outside_coverage", "No imported region has ways near both origin and destination."
        )

    report_source = _open_report_source()
    for _, network, origins, destinations in sorted(candidates, key=lambda candidate: candidate[0]):
        with network.acquire_workspace() as workspace:
            paths = plan_paths(workspace, request, origins, destinations, report_source)
        if paths:
            return describe_paths(network.graph, paths, report_source)
    raise ApiError(422, "no_route", "No way open to bicycles connects origin and destination.")


def find_matching_route(request: MatchRequest) -> RouteList:
    coordinates = np.array(request.geometry.coordinates, np.float64)
    regions = list_covering_regions(measure_box(coordinates))
    if not regions:
        raise ApiError(422, "outside_coverage", "No imported region contains the whole geometry.")
    length_km = measure_distances_along(coordinates)[-1] / 1000
    if length_km > MAX_TRACK_LENGTH_KM:
        message = f"geometry is {length_km:.0f} km long; the limit is {MAX_TRACK_LENGTH_KM} km."
        raise ApiError(422, "max_distance_exceeded", message)
    for region in regions:
        network = get_network(region)
        with network.acquire_workspace() as workspace:
            path = match_path(workspace, coordinates)
        if path:
            return describe_paths(network.graph, [path], _open_report_source())
    raise ApiError(422, "no_route", "No connected ways open to bicycles follow the whole geometry.")


def _open_report_source() -> ReportSource:
    """Return a source that includes every report stored before this call."""
    report_cache = get_report_cache()
    report_cache.refresh_blocks()
    return report_cache.find_reports_along


def _check_distance(request: RouteRequest) -> None:
    """Refuse a trip past the limit, unless an end is outside every region, which is the plainer reason."""
    origin, destination = request.origin, request.destination
    distance_km = measure_distance(origin.lon, origin.lat, destination.lon, destination.lat) / 1000
    max_distance_km = get_settings().max_route_distance_km
    if distance_km > max_distance_km and all(
        list_covering_regions(BoundingBox(end.lon, end.lat, end.lon, end.lat))
        for end in (origin, destination)
    ):
        raise ApiError(
            422,
            "max_distance_exceeded",
            f"origin and destination are {distance_km:.0f} km apart; the limit is {max_distance_km:g} km.",
        )
