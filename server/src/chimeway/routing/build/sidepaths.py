"""Names each unnamed cycleway after the street that it runs beside, which is what the signs there say."""

import numpy as np
from numba import njit

from chimeway.array_types import BoolArray, Int32Array, Int64Array
from chimeway.routing.build.attributes import EdgeAttributes
from chimeway.routing.geometry import (
    UNITS_PER_DEGREE,
    interpolate_point,
    measure_bearing,
    measure_distances_along,
    wrap_angle,
)
from chimeway.routing.graph import Grid, Shapes
from chimeway.routing.grid import build_grid, project_onto_nearby_edges
from chimeway.routing.tags.profile import RoadClass

UNNAMED_INDEX = 0
MAX_STREET_DISTANCE_M = 22.0
MAX_PARALLEL_ANGLE_DEG = 20
# The fractions of a cycleway's length at which it must run beside the same street.
SAMPLE_FRACTIONS = (0.2, 0.5, 0.8)


def name_sidepaths(shapes: Shapes, attributes: EdgeAttributes) -> Int32Array:
    """Return the name index of each edge, in which sidepaths have that of their street."""
    is_named = attributes.name_indexes != UNNAMED_INDEX
    street_edges = np.flatnonzero(is_named & (attributes.road_classes >= RoadClass.STREET))
    cycleway_edges = np.flatnonzero(~is_named & (attributes.road_classes == RoadClass.CYCLEWAY))
    street_grid = build_grid(shapes, street_edges)
    name_indexes = attributes.name_indexes.copy()
    name_indexes[cycleway_edges] = _find_street_names(
        street_grid, shapes, attributes.name_indexes, attributes.is_off_ground, cycleway_edges
    )
    return name_indexes


@njit(cache=True, nogil=True)
def _find_street_names(
    street_grid: Grid, shapes: Shapes, name_indexes: Int32Array, is_off_ground: BoolArray, edges: Int64Array
) -> Int32Array:
    street_names = np.full(len(edges), UNNAMED_INDEX, np.int32)
    for index, edge in enumerate(edges):
        line = shapes.points[shapes.point_offsets[edge] : shapes.point_offsets[edge + 1]] / UNITS_PER_DEGREE
        distances_m = measure_distances_along(line)
        sampled_names = set()
        for fraction in SAMPLE_FRACTIONS:
            lon, lat = interpolate_point(line, distances_m, fraction * distances_m[-1])
            next_lon, next_lat = interpolate_point(line, distances_m, fraction * distances_m[-1] + 1)
            bearing_deg = measure_bearing(lon, lat, next_lon, next_lat)
            street = _find_parallel_street(street_grid, shapes, lon, lat, bearing_deg)
            is_same_level = street >= 0 and is_off_ground[street] == is_off_ground[edge]
            sampled_names.add(int(name_indexes[street]) if is_same_level else UNNAMED_INDEX)
        if len(sampled_names) == 1:
            street_names[index] = sampled_names.pop()
    return street_names


@njit(cache=True, nogil=True)
def _find_parallel_street(
    street_grid: Grid, shapes: Shapes, lon: float, lat: float, bearing_deg: float
) -> int:
    """Return the nearest street edge that runs along `bearing_deg` in either direction, or -1."""
    nearest_street, min_distance_m = -1, np.inf
    projections = project_onto_nearby_edges(street_grid, shapes, lon, lat, MAX_STREET_DISTANCE_M)
    for street, distance_m, _, street_bearing_deg in projections:
        angle_deg = abs(wrap_angle(street_bearing_deg - bearing_deg))
        if min(angle_deg, 180 - angle_deg) <= MAX_PARALLEL_ANGLE_DEG and distance_m < min_distance_m:
            nearest_street, min_distance_m = int(street), distance_m
    return nearest_street
