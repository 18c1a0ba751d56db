"""A path through the graph, and its line on the map."""

from typing import NamedTuple

import numpy as np
from numba import njit

from chimeway.array_types import BoolArray, ByteArray, Float32Array, Float64Array, Int32Array, Int64Array
from chimeway.routing.geometry import (
    UNITS_PER_DEGREE,
    measure_distance,
    measure_distances_along,
    wrap_angle,
)
from chimeway.routing.graph import Decision, Graph, Shapes, Turns, TurnTable
from chimeway.routing.snapping import ArcPosition

# A shorter part of an arc arises when a trip starts or ends on a node, and is left out.
MIN_PARTIAL_LENGTH_M = 0.2


class Path(NamedTuple):
    """Consecutive arcs, each with the fractions between which it is travelled."""

    arcs: Int32Array
    start_fractions: Float64Array
    end_fractions: Float64Array
    cost: int
    """Without penalties."""
    is_against_heading: bool = False

    def measure_lengths_m(self, graph: Graph) -> Float64Array:
        return (self.end_fractions - self.start_fractions) * graph.shapes.lengths_m[self.arcs // 2]


class Line(NamedTuple):
    path: Path
    coordinates: Float64Array
    distances_m: Float64Array
    """From the start to each coordinate."""
    arc_indexes: Int64Array
    """The coordinate at which each arc starts, and then the last coordinate."""


def create_path(graph: Graph, arcs: Int32Array, start: ArcPosition, end: ArcPosition, cost: int) -> Path:
    start_fractions, end_fractions = np.zeros(len(arcs)), np.ones(len(arcs))
    start_fractions[0], end_fractions[-1] = start.fraction, end.fraction
    path = Path(graph.turns.base_arcs[arcs], start_fractions, end_fractions, cost, start.is_against_heading)
    return drop_empty_parts(graph, path)


def drop_empty_parts(graph: Graph, path: Path) -> Path:
    is_kept = _find_nonempty_parts(
        graph.shapes.lengths_m, path.arcs, path.start_fractions, path.end_fractions
    )
    return Path(
        path.arcs[is_kept],
        path.start_fractions[is_kept],
        path.end_fractions[is_kept],
        path.cost,
        path.is_against_heading,
    )


@njit(cache=True, nogil=True)
def _find_nonempty_parts(
    lengths_m: Float32Array, arcs: Int32Array, start_fractions: Float64Array, end_fractions: Float64Array
) -> BoolArray:
    """A path of no length keeps its first part."""
    fractions = end_fractions - start_fractions
    is_kept: BoolArray = (fractions == 1) | (fractions * lengths_m[arcs // 2] >= MIN_PARTIAL_LENGTH_M)
    is_kept[0] |= not is_kept.any()
    return is_kept


def trace_line(graph: Graph, path: Path) -> Line:
    return Line(path, *_trace_coordinates(graph.shapes, path.arcs, path.start_fractions, path.end_fractions))


@njit(cache=True, nogil=True)
def _trace_coordinates(
    shapes: Shapes, arcs: Int32Array, start_fractions: Float64Array, end_fractions: Float64Array
) -> tuple[Float64Array, Float64Array, Int64Array]:
    point_offsets, points, lengths_m = shapes
    capacity = 1
    for arc in arcs:
        capacity += point_offsets[arc // 2 + 1] - point_offsets[arc // 2]
    coordinates = np.empty((capacity, 2))
    arc_indexes = np.zeros(len(arcs) + 1, np.int64)
    count = 0
    for position, arc in enumerate(arcs):
        first, last = point_offsets[arc // 2], point_offsets[arc // 2 + 1] - 1
        first, last, increment = (last, first, -1) if arc % 2 else (first, last, 1)
        start_m = start_fractions[position] * lengths_m[arc // 2]
        end_m = end_fractions[position] * lengths_m[arc // 2] if end_fractions[position] < 1 else np.inf
        offset_m = 0.0
        for index in range(first, last, increment):
            segment = (
                points[index, 0] / UNITS_PER_DEGREE,
                points[index, 1] / UNITS_PER_DEGREE,
                points[index + increment, 0] / UNITS_PER_DEGREE,
                points[index + increment, 1] / UNITS_PER_DEGREE,
            )
            length_m = max(measure_distance(*segment), 1e-9)
            if offset_m + length_m > start_m or index + increment == last:
                # Only the first arc adds its start; each other one starts where the previous one ended.
                if count == 0:
                    count = _append_point(coordinates, count, segment, (start_m - offset_m) / length_m)
                count = _append_point(coordinates, count, segment, (end_m - offset_m) / length_m)
                if offset_m + length_m >= end_m:
                    break
            offset_m += length_m
        arc_indexes[position + 1] = count - 1
    if count == 1:
        # A line needs two points, even for a trip of no length.
        coordinates[1], arc_indexes[-1], count = coordinates[0], 1, 2
    return coordinates[:count], measure_distances_along(coordinates[:count]), arc_indexes


@njit(cache=True, nogil=True)
def _append_point(
    coordinates: Float64Array, count: int, segment: tuple[float, float, float, float], fraction: float
) -> int:
    """Add the point at `fraction` of `segment` unless it repeats the last one, and return the new count."""
    lon1, lat1, lon2, lat2 = segment
    fraction = min(1.0, max(0.0, fraction))
    lon = round(wrap_angle(lon1 + fraction * wrap_angle(lon2 - lon1)), 7)
    lat = round(lat1 + fraction * (lat2 - lat1), 7)
    if count > 0 and coordinates[count - 1, 0] == lon and coordinates[count - 1, 1] == lat:
        return count
    coordinates[count, 0], coordinates[count, 1] = lon, lat
    return count + 1


@njit(cache=True, nogil=True)
def look_up_decisions(forward: TurnTable, turns: Turns, arcs: Int32Array) -> ByteArray:
    """Return the `Decision` on entering each arc. A reversal that the table lacks is a TURN."""
    decisions = np.full(len(arcs), Decision.TURN.value, np.uint8)
    decisions[0] = Decision.NONE.value
    for position in range(1, len(arcs)):
        from_arc = arcs[position - 1]
        for turn in range(forward.offsets[from_arc], forward.offsets[from_arc + 1]):
            if turns.base_arcs[forward.arcs[turn]] == arcs[position]:
                decisions[position] = turns.decisions[turn]
    return decisions
