"""Boxes around points, and the regions that contain them."""

import math
from typing import NamedTuple

import numpy as np

from chimeway.regions.catalog import list_regions
from chimeway.regions.models import Region
from chimeway.routing.arrays import Float64Array
from chimeway.routing.geometry import wrap_angle
from chimeway.sphere import METRES_PER_DEGREE

# A region's box ends at its outermost road, and the houses along that road lie beyond it.
REGION_MARGIN_M = 300


class Box(NamedTuple):
    """`west > east` crosses the antimeridian."""

    west: float
    south: float
    east: float
    north: float

    def add_margin(self, margin_m: float) -> "Box":
        lat_margin = margin_m / METRES_PER_DEGREE
        lon_margin = lat_margin / max(math.cos(math.radians(max(-self.south, self.north))), 0.01)
        south, north = max(self.south - lat_margin, -90), min(self.north + lat_margin, 90)
        if (self.east - self.west) % 360 + 2 * lon_margin >= 360:
            return Box(-180, south, 179.9999999, north)
        return Box(wrap_angle(self.west - lon_margin), south, wrap_angle(self.east + lon_margin), north)

    def contains_box(self, other: "Box") -> bool:
        width = (self.east - self.west) % 360
        is_within_width = (other.west - self.west) % 360 <= width and (other.east - self.west) % 360 <= width
        return is_within_width and self.south <= other.south and other.north <= self.north


def measure_box(coordinates: Float64Array) -> Box:
    """Return the box around (lon, lat) points that span less than 180 degrees of longitude."""
    lons, lats = coordinates.T
    if lons.max() - lons.min() > 180:
        lons = np.where(lons < 0, lons + 360, lons)
    return Box(wrap_angle(lons.min()), float(lats.min()), wrap_angle(lons.max()), float(lats.max()))


def list_covering_regions(box: Box) -> list[Region]:
    """Return the served regions that contain `box`, newest import first."""
    return [
        region
        for region in list_regions()
        if Box(region.west, region.south, region.east, region.north)
        .add_margin(REGION_MARGIN_M)
        .contains_box(box)
    ]
