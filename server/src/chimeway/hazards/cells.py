"""The grid that indexes cached reports: cells of 0.001°, in square blocks of 0.1°.

The keys of a block's cells are consecutive, so `key // CELLS_PER_BLOCK` is the block's key.
"""

import math

import numpy as np
from numba import njit

from chimeway.array_types import Float64Array, Int64Array
from chimeway.hazards.bounding_box import BoundingBox
from chimeway.routing.geometry import wrap_angle
from chimeway.sphere import METRES_PER_DEGREE

CELLS_PER_DEGREE = 1000
BLOCK_SIZE = 100
CELLS_PER_BLOCK = BLOCK_SIZE**2
BLOCK_COLUMN_COUNT = 360 * CELLS_PER_DEGREE // BLOCK_SIZE
# Rounding can assign a point just outside a block to that block.
ROUNDING_MARGIN_DEG = 1e-9


def get_block_box(block_key: int) -> BoundingBox:
    """Return a box that contains every point of the block."""
    size_deg = BLOCK_SIZE / CELLS_PER_DEGREE
    row, column = divmod(block_key, BLOCK_COLUMN_COUNT)
    return BoundingBox(
        west=wrap_angle(column * size_deg - ROUNDING_MARGIN_DEG),
        south=row * size_deg - ROUNDING_MARGIN_DEG,
        east=wrap_angle((column + 1) * size_deg + ROUNDING_MARGIN_DEG),
        north=(row + 1) * size_deg + ROUNDING_MARGIN_DEG,
    )


@njit(cache=True, nogil=True)
def compute_cell_keys(lons: Float64Array, lats: Float64Array) -> Int64Array:
    return np.array([_to_key(_to_index(lats[index]), _to_index(lons[index])) for index in range(len(lons))])


@njit(cache=True, nogil=True)
def list_cells_along(coordinates: Float64Array, margin_m: float) -> Int64Array:
    """Return the distinct keys, ascending, of at least the cells within `margin_m` of a (lon, lat) line."""
    lat_margin = margin_m / METRES_PER_DEGREE
    lon_margin = lat_margin / max(math.cos(math.radians(np.abs(coordinates[:, 1]).max())), 0.01)
    keys = set()
    for segment in range(len(coordinates) - 1):
        lon, lat = coordinates[segment, 0], coordinates[segment, 1]
        lon_delta, lat_delta = (
            wrap_angle(coordinates[segment + 1, 0] - lon),
            coordinates[segment + 1, 1] - lat,
        )
        # The box around a long diagonal segment would hold many distant cells.
        part_count = _to_index(min(abs(lon_delta), abs(lat_delta))) + 1
        lon_radius = abs(lon_delta) / part_count / 2 + lon_margin
        lat_radius = abs(lat_delta) / part_count / 2 + lat_margin
        for part in range(part_count):
            fraction = (part + 0.5) / part_count
            part_lon, part_lat = lon + fraction * lon_delta, lat + fraction * lat_delta
            for row in range(_to_index(part_lat - lat_radius), _to_index(part_lat + lat_radius) + 1):
                for column in range(_to_index(part_lon - lon_radius), _to_index(part_lon + lon_radius) + 1):
                    keys.add(_to_key(row, column))
    return np.array(sorted(keys))


@njit(cache=True, nogil=True)
def _to_index(degrees: float) -> int:
    return math.floor(degrees * CELLS_PER_DEGREE)


@njit(cache=True, nogil=True)
def _to_key(row: int, column: int) -> int:
    block_key = row // BLOCK_SIZE * BLOCK_COLUMN_COUNT + column // BLOCK_SIZE % BLOCK_COLUMN_COUNT
    return block_key * CELLS_PER_BLOCK + row % BLOCK_SIZE * BLOCK_SIZE + column % BLOCK_SIZE
