"""Chooses up to three paths between two points of one network."""

from collections.abc import Iterator
from itertools import product

from chimeway.routing.alternatives import select_paths
from chimeway.routing.geometry import measure_distance
from chimeway.routing.graph import Graph
from chimeway.routing.hazards import ReportSource, avoid_hazards
from chimeway.routing.path import Path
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
# A long trip through a dense network exceeds this tree size, and is searched again with weighted bounds.
MAX_EXACT_LABEL_COUNT = 1_500_000
WEIGHTED_NARROW_CORRIDOR = Limits(0, stretch=0.03, max_slack=10_000, bound_weight=1.25)
WEIGHTED_WIDE_CORRIDOR = Limits(0, stretch=0.05, max_slack=20_000, bound_weight=1.25)


def plan_paths(
    workspace: Workspace,
    request: RouteRequest,
    origins: list[Snap],
    destinations: list[Snap],
    report_source: ReportSource,
) -> list[Path]:
    """Return the best path and its alternatives, or nothing if the ends are not connected."""
    origin, destination = request.origin, request.destination
    direct_distance_m = measure_distance(origin.lon, origin.lat, destination.lon, destination.lat)
    max_cost = round(MAX_COST_PER_DIRECT_M * direct_distance_m) + MAX_COST_ALLOWANCE
    for origin_snap, destination_snap in _list_snap_pairs(workspace.graph, request, origins, destinations):
        trip = Trip(workspace, origin_snap.positions, destination_snap.positions)
        if origin_snap.component != destination_snap.component and trip.has_isolated_end():
            continue
        path, narrow, wide = _search_best_path(trip, max_cost)
        if path:
            return select_paths(
                trip, avoid_hazards(trip, path, report_source), request.max_route_count, narrow, wide
            )
    return []


def _search_best_path(trip: Trip, max_cost: int) -> tuple[Path | None, Limits, Limits]:
    """Return the best path, and the narrow and wide limits for the search of its alternatives."""
    narrow, wide = NARROW_CORRIDOR._replace(max_cost=max_cost), WIDE_CORRIDOR
    path = trip.search_backward(narrow._replace(max_label_count=MAX_EXACT_LABEL_COUNT))
    if trip.label_count > MAX_EXACT_LABEL_COUNT:
        narrow, wide = WEIGHTED_NARROW_CORRIDOR._replace(max_cost=max_cost), WEIGHTED_WIDE_CORRIDOR
        path = trip.search_backward(narrow)
    return path, narrow, wide._replace(max_cost=max_cost)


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
