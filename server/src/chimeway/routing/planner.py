"""Chooses up to three paths between two points of one network."""

from collections.abc import Iterator
from itertools import product

from chimeway.routing.alternatives import select_paths
from chimeway.routing.geometry import measure_distance
from chimeway.routing.graph import Graph
from chimeway.routing.hazards import HazardSource, build_penalties, find_points_near_line, get_report_costs
from chimeway.routing.path import Path, trace_line
from chimeway.routing.schemas import RouteRequest
from chimeway.routing.search import Limits
from chimeway.routing.snapping import Snap, snap_point
from chimeway.routing.trip import Trip
from chimeway.routing.workspace import Workspace

# An end moves at most this far past its nearest way to reach a connected one.
MAX_SNAP_EXCESS_M = 300
MAX_ATTEMPT_COUNT = 12
# A search gives up at this cost, which bounds the work when no connection exists.
MAX_COST_PER_DIRECT_M = 12
MAX_COST_ALLOWANCE = 150_000
# The narrow corridor usually holds three routes; the wide one is searched when it does not.
NARROW_CORRIDOR = Limits(0, stretch=0.12, min_slack=900, max_slack=3000, bound_correction=1.0)
WIDE_CORRIDOR = Limits(0, stretch=0.3, min_slack=1200, max_slack=10_000)
# An exact search of a long trip through a dense network covers millions of arcs.
MIN_LONG_TRIP_DISTANCE_M = 80_000
LONG_TRIP_CORRIDOR = Limits(0, min_slack=1500, max_slack=1500, bound_weight=1.1)
# The second search avoids the reports that the first detour meets.
MAX_HAZARD_SEARCH_COUNT = 2


def plan_paths(
    workspace: Workspace,
    request: RouteRequest,
    origins: list[Snap],
    destinations: list[Snap],
    hazard_source: HazardSource,
) -> list[Path]:
    """Return the best path and its alternatives, or nothing if the ends are not connected."""
    origin, destination = request.origin, request.destination
    direct_distance_m = measure_distance(origin.lon, origin.lat, destination.lon, destination.lat)
    max_cost = round(MAX_COST_PER_DIRECT_M * direct_distance_m) + MAX_COST_ALLOWANCE
    narrow = LONG_TRIP_CORRIDOR if direct_distance_m > MIN_LONG_TRIP_DISTANCE_M else NARROW_CORRIDOR
    narrow, wide = narrow._replace(max_cost=max_cost), WIDE_CORRIDOR._replace(max_cost=max_cost)
    for origin_snap, destination_snap in _list_snap_pairs(workspace.graph, request, origins, destinations):
        trip = Trip(workspace, origin_snap.positions, destination_snap.positions)
        if origin_snap.component != destination_snap.component and trip.has_trapped_end():
            continue
        if path := trip.search_backward(narrow):
            return select_paths(
                trip, _avoid_hazards(trip, path, hazard_source), request.max_route_count, narrow, wide
            )
    return []


def _list_snap_pairs(
    graph: Graph, request: RouteRequest, origins: list[Snap], destinations: list[Snap]
) -> Iterator[tuple[Snap, Snap]]:
    """Yield the nearest pair of ends, and then the pairs on the other components nearby."""
    yield origins[0], destinations[0]
    origin, destination = request.origin, request.destination
    pairs = sorted(
        product(
            snap_point(graph, origin, origin.heading_deg, origins[0].distance_m + MAX_SNAP_EXCESS_M),
            snap_point(graph, destination, None, destinations[0].distance_m + MAX_SNAP_EXCESS_M),
        ),
        key=lambda pair: pair[0].distance_m + pair[1].distance_m,
    )
    for index, (origin_snap, destination_snap) in enumerate(pairs[1:]):
        if index < MAX_ATTEMPT_COUNT or origin_snap.component == destination_snap.component:
            yield origin_snap, destination_snap


def _avoid_hazards(trip: Trip, path: Path, hazard_source: HazardSource) -> Path:
    """Return the cheapest path with reports priced in.

    Only the reports on the paths found so far are priced, so the work does not grow with those elsewhere.
    """
    coordinates = trace_line(trip.graph, path).coordinates
    hazards = hazard_source.find_around(coordinates)
    known_indexes: set[int] = set()
    candidates: list[tuple[Path, list[int]]] = []
    while True:
        indexes = find_points_near_line(coordinates, hazards.lons, hazards.lats).tolist()
        candidates.append((path, indexes))
        is_fully_priced = known_indexes.issuperset(indexes)
        known_indexes.update(indexes)
        report_costs = get_report_costs(hazards, known_indexes)
        totals = [path.cost + sum(report_costs[index] for index in indexes) for path, indexes in candidates]
        if is_fully_priced or len(candidates) > MAX_HAZARD_SEARCH_COUNT:
            return candidates[totals.index(min(totals))][0]
        path = (
            trip.search_with_penalties(build_penalties(trip.graph, hazards, report_costs), min(totals))
            or path
        )
        coordinates = trace_line(trip.graph, path).coordinates
