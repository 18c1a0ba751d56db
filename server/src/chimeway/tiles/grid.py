"""The XYZ tile grid in Web Mercator (EPSG:3857). Lengths ending in `_pt` are the app's screen points."""

import math
from collections.abc import Iterator
from typing import NamedTuple, Self

import numpy as np
from numpy.typing import NDArray

from chimeway.array_types import Float64Array

GeometryArray = NDArray[np.object_]

SRID = 3857
EQUATORIAL_RADIUS_M = 6_378_137
WORLD_SIZE_M = 2 * math.pi * EQUATORIAL_RADIUS_M
MAX_LATITUDE = 85.0511
MAX_ZOOM = 19
TILE_SIZE_PT = 256
TILE_SIZE_PX = 512
COVERAGE_MARGIN_M = 1000


class Bounds(NamedTuple):
    west: float
    south: float
    east: float
    north: float

    def expand(self, margin_m: float) -> Self:
        return type(self)(
            self.west - margin_m, self.south - margin_m, self.east + margin_m, self.north + margin_m
        )

    def contains(self, other: Self) -> bool:
        return (
            self.west <= other.west
            and other.east <= self.east
            and self.south <= other.south
            and other.north <= self.north
        )

    def intersects(self, other: Self) -> bool:
        return (
            self.west < other.east
            and other.west < self.east
            and self.south < other.north
            and other.south < self.north
        )


class Tile(NamedTuple):
    zoom: int
    x: int
    y: int

    @property
    def bounds(self) -> Bounds:
        size_m = WORLD_SIZE_M / 2**self.zoom
        west = self.x * size_m - WORLD_SIZE_M / 2
        north = WORLD_SIZE_M / 2 - self.y * size_m
        return Bounds(west, north - size_m, west + size_m, north)

    def list_children(self) -> list["Tile"]:
        return [Tile(self.zoom + 1, 2 * self.x + dx, 2 * self.y + dy) for dx in (0, 1) for dy in (0, 1)]

    def to_points(self, coordinates: Float64Array) -> Float64Array:
        """Convert Mercator `coordinates` to points from the tile's top left corner."""
        west, _, _, north = self.bounds
        scale = 1 / get_metres_per_point(self.zoom)
        return np.column_stack([(coordinates[:, 0] - west) * scale, (north - coordinates[:, 1]) * scale])


def get_metres_per_point(zoom: int) -> float:
    return math.ldexp(WORLD_SIZE_M / TILE_SIZE_PT, -zoom)


def project_coordinates(lon_lat: Float64Array) -> Float64Array:
    longitudes = np.radians(lon_lat[:, 0])
    latitudes = np.radians(np.clip(lon_lat[:, 1], -MAX_LATITUDE, MAX_LATITUDE))
    return np.column_stack(
        [EQUATORIAL_RADIUS_M * longitudes, EQUATORIAL_RADIUS_M * np.arcsinh(np.tan(latitudes))]
    )


def get_coverage(bbox: tuple[float, float, float, float]) -> Bounds:
    """Return the area drawn for a region's lon/lat `bbox`. The margin adds the shore past the last road."""
    return Bounds(*project_coordinates(np.reshape(bbox, (2, 2))).ravel().tolist()).expand(COVERAGE_MARGIN_M)


def find_tile(x_m: float, y_m: float, zoom: int) -> Tile:
    tile_count = 1 << zoom
    x, y = (min(max(int((0.5 + m / WORLD_SIZE_M) * tile_count), 0), tile_count - 1) for m in (x_m, -y_m))
    return Tile(zoom, x, y)


def iterate_tiles(bounds: Bounds, zoom: int) -> Iterator[Tile]:
    first = find_tile(bounds.west, bounds.north, zoom)
    last = find_tile(bounds.east, bounds.south, zoom)
    return (Tile(zoom, x, y) for y in range(first.y, last.y + 1) for x in range(first.x, last.x + 1))
