"""Short distances and bearings, each in a flat frame around its own point, so that they hold anywhere."""

import math

import numpy as np
from numba import njit

from chimeway.array_types import Float64Array, Int32Array
from chimeway.sphere import METRES_PER_DEGREE

# Stored points are (lon, lat) in OSM's fixed-point unit.
UNITS_PER_DEGREE = 10_000_000


@njit(cache=True, nogil=True)
def wrap_angle(degrees: float) -> float:
    """Return the equivalent angle in [-180, 180)."""
    return degrees - 360.0 * math.floor((degrees + 180.0) / 360.0)


@njit(cache=True, nogil=True)
def measure_offset(lon1: float, lat1: float, lon2: float, lat2: float) -> tuple[float, float]:
    """Return the metres east and north from the first point to the second."""
    lon_scale = METRES_PER_DEGREE * math.cos(math.radians((lat1 + lat2) / 2))
    return wrap_angle(lon2 - lon1) * lon_scale, (lat2 - lat1) * METRES_PER_DEGREE


@njit(cache=True, nogil=True)
def measure_distance(lon1: float, lat1: float, lon2: float, lat2: float) -> float:
    east_m, north_m = measure_offset(lon1, lat1, lon2, lat2)
    return math.sqrt(east_m * east_m + north_m * north_m)


@njit(cache=True, nogil=True)
def measure_bearing(lon1: float, lat1: float, lon2: float, lat2: float) -> float:
    """Return the degrees clockwise from north, in [-180, 180]."""
    east_m, north_m = measure_offset(lon1, lat1, lon2, lat2)
    return math.degrees(math.atan2(east_m, north_m))


@njit(cache=True, nogil=True)
def measure_distances_along(coordinates: Float64Array) -> Float64Array:
    """Return the metres from the start of a (lon, lat) line to each of its points."""
    distances = np.zeros(len(coordinates))
    for index in range(1, len(coordinates)):
        distances[index] = distances[index - 1] + measure_distance(
            coordinates[index - 1, 0], coordinates[index - 1, 1], coordinates[index, 0], coordinates[index, 1]
        )
    return distances


@njit(cache=True, nogil=True)
def interpolate_point(
    coordinates: Float64Array, distances_m: Float64Array, distance_m: float
) -> tuple[float, float]:
    """Return the (lon, lat) at `distance_m` along a line, or the nearer end if that lies outside it."""
    index = min(max(int(np.searchsorted(distances_m, distance_m)), 1), len(distances_m) - 1)
    (lon1, lat1), (lon2, lat2) = coordinates[index - 1], coordinates[index]
    length_m = max(distances_m[index] - distances_m[index - 1], 1e-9)
    fraction = min(1.0, max(0.0, (distance_m - distances_m[index - 1]) / length_m))
    return lon1 + fraction * wrap_angle(lon2 - lon1), lat1 + fraction * (lat2 - lat1)


@njit(cache=True, nogil=True)
def project_origin(x1: float, y1: float, x2: float, y2: float) -> tuple[float, float]:
    """Return the distance from (0, 0) to a segment, and the fraction of the segment at the nearest point."""
    dx, dy = x2 - x1, y2 - y1
    squared_length = dx * dx + dy * dy
    fraction = min(1.0, max(0.0, -(x1 * dx + y1 * dy) / squared_length)) if squared_length > 0 else 0.0
    return math.sqrt((x1 + fraction * dx) ** 2 + (y1 + fraction * dy) ** 2), fraction


def to_degrees(points: Int32Array) -> Float64Array:
    return np.divide(points, UNITS_PER_DEGREE, dtype=np.float64)
