"""Distances on a spherical Earth."""

import math

import numpy as np

from chimeway.array_types import Float64Array

EARTH_RADIUS_M = 6_371_000
METRES_PER_DEGREE = math.radians(EARTH_RADIUS_M)


def to_cartesian(lon_lats: Float64Array) -> Float64Array:
    """Convert (lon, lat) rows to Earth-centred metres, in which short distances hold at any position."""
    lon, lat = np.radians(lon_lats.reshape(-1, 2)).T
    unit_vectors: Float64Array = np.column_stack(
        [np.cos(lat) * np.cos(lon), np.cos(lat) * np.sin(lon), np.sin(lat)]
    )
    return EARTH_RADIUS_M * unit_vectors


def measure_great_circle_m(lon: float, lat: float, other_lon: float, other_lat: float) -> float:
    """Return the distance between two points, however far apart."""
    haversine = (
        math.sin(math.radians(other_lat - lat) / 2) ** 2
        + math.cos(math.radians(lat))
        * math.cos(math.radians(other_lat))
        * math.sin(math.radians(other_lon - lon) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * math.asin(min(1.0, math.sqrt(haversine)))
