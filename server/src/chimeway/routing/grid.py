"""A grid index of edges, and the search for the edges near a point."""

import math
from typing import NamedTuple

import numpy as np
from numba import njit

from chimeway.array_types import Float64Array, Int32Array, Int64Array
from chimeway.routing.arrays import build_offsets, expand_ranges
from chimeway.routing.geometry import UNITS_PER_DEGREE, project_origin, to_degrees, wrap_angle
from chimeway.routing.graph import Grid, Shapes
from chimeway.sphere import METRES_PER_DEGREE

CELLS_PER_DEGREE = 1000
COLUMN_COUNT = 360 * CELLS_PER_DEGREE
# Segments are indexed by samples this far apart, in cells, so a query adds half of it to its radius.
SAMPLE_SPACING = 0.5


class Projection(NamedTuple):
    """The point of `edge` that is nearest to a query point."""

    edge: int
    distance_m: float
    fraction: float
    bearing_deg: float


def build_grid(shapes: Shapes, edges: Int64Array) -> Grid:
    segment_counts = np.diff(shapes.point_offsets)[edges] - 1
    segment_starts = expand_ranges(shapes.point_offsets[edges], segment_counts)
    starts = to_degrees(shapes.points[segment_starts])
    vectors = (to_degrees(shapes.points[segment_starts + 1]) - starts + 180) % 360 - 180
    sample_counts = (np.abs(vectors).max(axis=1) * CELLS_PER_DEGREE / SAMPLE_SPACING).astype(np.int64) + 2
    fractions = expand_ranges(np.zeros_like(sample_counts), sample_counts) / (sample_counts - 1).repeat(
        sample_counts
    )

    def sample_cells(axis: int) -> Int64Array:
        degrees = starts[:, axis].repeat(sample_counts) + vectors[:, axis].repeat(sample_counts) * fractions
        return np.asarray(np.floor(degrees * CELLS_PER_DEGREE), np.int64)

    keys = sample_cells(1) * COLUMN_COUNT + sample_cells(0) % COLUMN_COUNT
    sample_edges = edges.astype(np.int32).repeat(segment_counts).repeat(sample_counts)
    order = np.argsort(keys, kind="stable")
    keys, sample_edges = keys[order], sample_edges[order]
    is_distinct = (np.diff(keys, prepend=keys[:1] - 1) != 0) | (np.diff(sample_edges, prepend=-1) != 0)
    cell_keys, edge_counts = np.unique(keys[is_distinct], return_counts=True)
    return Grid(cell_keys, build_offsets(edge_counts), sample_edges[is_distinct])


def find_nearby_edges(
    grid: Grid, shapes: Shapes, lon: float, lat: float, radius_m: float
) -> list[Projection]:
    rows = project_onto_nearby_edges(grid, shapes, float(lon), float(lat), float(radius_m)).tolist()
    return [
        Projection(int(edge), distance_m, fraction, bearing) for edge, distance_m, fraction, bearing in rows
    ]


@njit(cache=True, nogil=True)
def project_onto_nearby_edges(
    grid: Grid, shapes: Shapes, lon: float, lat: float, radius_m: float
) -> Float64Array:
    """Return one row of `Projection` fields for each edge within `radius_m`."""
    lon_scale = METRES_PER_DEGREE * max(math.cos(math.radians(lat)), 0.01)
    row_radius = radius_m / METRES_PER_DEGREE * CELLS_PER_DEGREE + SAMPLE_SPACING / 2
    column_radius = radius_m / lon_scale * CELLS_PER_DEGREE + SAMPLE_SPACING / 2
    center_row, center_column = lat * CELLS_PER_DEGREE, lon * CELLS_PER_DEGREE
    visited_edges = set()
    projections = []
    for row in range(math.floor(center_row - row_radius), math.floor(center_row + row_radius) + 1):
        for column in range(
            math.floor(center_column - column_radius), math.floor(center_column + column_radius) + 1
        ):
            for edge in _get_cell_edges(grid, row * COLUMN_COUNT + column % COLUMN_COUNT):
                # Skips the projection for most edges, which are too short to come within the radius.
                start = shapes.point_offsets[edge]
                east_m = wrap_angle(shapes.points[start, 0] / UNITS_PER_DEGREE - lon) * lon_scale
                north_m = (shapes.points[start, 1] / UNITS_PER_DEGREE - lat) * METRES_PER_DEGREE
                if east_m**2 + north_m**2 > (radius_m + 1.01 * shapes.lengths_m[edge]) ** 2:
                    continue
                distance_m, fraction, bearing_deg = _project_onto_edge(shapes, edge, lon, lat, lon_scale)
                if distance_m <= radius_m and edge not in visited_edges:
                    visited_edges.add(edge)
                    projections.append((float(edge), distance_m, fraction, bearing_deg))
    return np.array(projections) if projections else np.empty((0, 4))


@njit(cache=True, nogil=True)
def _project_onto_edge(
    shapes: Shapes, edge: int, lon: float, lat: float, lon_scale: float
) -> tuple[float, float, float]:
    best_distance_m, best_offset_m, best_dx, best_dy = math.inf, 0.0, 0.0, 0.0
    length_m = x1 = y1 = 0.0
    first_index = shapes.point_offsets[edge]
    for index in range(first_index, shapes.point_offsets[edge + 1]):
        x2 = wrap_angle(shapes.points[index, 0] / UNITS_PER_DEGREE - lon) * lon_scale
        y2 = (shapes.points[index, 1] / UNITS_PER_DEGREE - lat) * METRES_PER_DEGREE
        if index > first_index:
            distance_m, fraction = project_origin(x1, y1, x2, y2)
            segment_length_m = math.sqrt((x2 - x1) ** 2 + (y2 - y1) ** 2)
            if distance_m < best_distance_m:
                best_distance_m, best_offset_m = distance_m, length_m + fraction * segment_length_m
                best_dx, best_dy = x2 - x1, y2 - y1
            length_m += segment_length_m
        x1, y1 = x2, y2
    return best_distance_m, best_offset_m / max(length_m, 1e-9), math.degrees(math.atan2(best_dx, best_dy))


@njit(cache=True, nogil=True)
def list_edges_in_same_cells(grid: Grid, shapes: Shapes, edges: Int32Array) -> Int32Array:
    """Return the edges in the cells where `edges` start, with repeats."""
    units_per_cell = UNITS_PER_DEGREE // CELLS_PER_DEGREE
    nearby_edges = []
    previous_key = -1
    for edge in edges:
        lon, lat = shapes.points[shapes.point_offsets[edge]]
        key = lat // units_per_cell * COLUMN_COUNT + lon // units_per_cell % COLUMN_COUNT
        if key != previous_key:
            for nearby_edge in _get_cell_edges(grid, key):
                nearby_edges.append(nearby_edge)
        previous_key = key
    return np.array(nearby_edges, np.int32)


@njit(cache=True, nogil=True)
def _get_cell_edges(grid: Grid, key: int) -> Int32Array:
    cell = np.searchsorted(grid.cell_keys, key)
    if cell == len(grid.cell_keys) or grid.cell_keys[cell] != key:
        return grid.edges[:0]
    return grid.edges[grid.cell_offsets[cell] : grid.cell_offsets[cell + 1]]
