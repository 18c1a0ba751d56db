"""Finds where on the network a trip starts and ends."""

from typing import NamedTuple

from chimeway.routing.geometry import wrap_angle
from chimeway.routing.graph import CLOSED_COST, RIDE_MODE, Graph
from chimeway.routing.grid import Projection, find_nearby_edges
from chimeway.schemas import Coordinate

SEARCH_RADII_M = (30, 60, 200, 600, 1500)
# Metres added to a way's distance, so that a slightly farther but likelier way wins.
WALK_PENALTY_M = 30
PRIVATE_PENALTY_M = 15
OFF_GROUND_PENALTY_M = 18
ACROSS_HEADING_PENALTY_M = 15
# Ways within this much of the best are all tried, since a position fix cannot tell them apart.
TOLERANCE_M = 8
TOLERANCE_COST_PER_M = 15
MAX_POSITION_COUNT = 16
AGAINST_HEADING_COST = 600


class ArcPosition(NamedTuple):
    arc: int
    fraction: float
    cost: int = 0
    """The cost of starting or ending here rather than at the best position."""
    is_against_heading: bool = False


class Snap(NamedTuple):
    """The positions on one component where a trip may start or end."""

    component: int
    distance_m: float
    """Includes the penalties."""
    positions: list[ArcPosition]


def snap_to_nearest(graph: Graph, point: Coordinate, heading_deg: float | None) -> list[Snap]:
    """Return the snaps within the smallest radius that certainly holds the best one."""
    for radius_m in SEARCH_RADII_M:
        snaps = snap_point(graph, point, heading_deg, radius_m)
        if snaps and snaps[0].distance_m + TOLERANCE_M <= radius_m:
            break
    return snaps


def snap_point(graph: Graph, point: Coordinate, heading_deg: float | None, radius_m: float) -> list[Snap]:
    """Return one snap for each component within `radius_m`, nearest first."""
    rated_projections = sorted(
        (projection.distance_m + get_penalty_m(graph, projection, heading_deg), projection)
        for projection in find_nearby_edges(graph.grid, graph.shapes, point.lon, point.lat, radius_m)
    )
    snaps: dict[int, Snap] = {}
    for distance_m, projection in rated_projections:
        component = graph.edges.components.item(projection.edge)
        snap = snaps.setdefault(component, Snap(component, distance_m, []))
        excess_m = distance_m - snap.distance_m
        if excess_m <= TOLERANCE_M and len(snap.positions) < MAX_POSITION_COUNT:
            cost = round(excess_m * TOLERANCE_COST_PER_M)
            snap.positions.extend(list_arc_positions(graph, projection, cost, heading_deg))
    return list(snaps.values())


def list_arc_positions(
    graph: Graph, projection: Projection, cost: int, heading_deg: float | None = None
) -> list[ArcPosition]:
    """Return the projection's position on each open direction of its edge."""
    positions = []
    for arc, fraction, bearing_deg in (
        (2 * projection.edge, projection.fraction, projection.bearing_deg),
        (2 * projection.edge + 1, 1 - projection.fraction, projection.bearing_deg + 180),
    ):
        if graph.arcs.costs.item(arc) == CLOSED_COST:
            continue
        deviation_deg = 0 if heading_deg is None else abs(wrap_angle(bearing_deg - heading_deg))
        heading_cost = round(AGAINST_HEADING_COST * min(1, max(0, (deviation_deg - 30) / 60)))
        positions.append(ArcPosition(arc, fraction, cost + heading_cost, deviation_deg > 135))
    return positions


def get_penalty_m(graph: Graph, projection: Projection, heading_deg: float | None) -> float:
    edge, modes = projection.edge, graph.arcs.travel_modes
    is_walked = modes.item(2 * edge) != RIDE_MODE and modes.item(2 * edge + 1) != RIDE_MODE
    penalty_m = WALK_PENALTY_M * is_walked + PRIVATE_PENALTY_M * bool(graph.edges.is_private.item(edge))
    if heading_deg is None:
        return penalty_m + OFF_GROUND_PENALTY_M * bool(graph.edges.is_off_ground.item(edge))
    # The heading distinguishes a bridge from the street under it, and the two halves of a divided road.
    deviation_deg = min(
        abs(wrap_angle(projection.bearing_deg + 180 * is_backward - heading_deg))
        for is_backward in range(2)
        if graph.arcs.costs.item(2 * edge + is_backward) != CLOSED_COST
    )
    return penalty_m + ACROSS_HEADING_PENALTY_M * deviation_deg / 90
