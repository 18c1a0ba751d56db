"""Boxes around points, and the regions that contain them."""

import math

import numpy as np

from chimeway.array_types import Float64Array
from chimeway.hazards.bounding_box import BoundingBox
from chimeway.regions.catalog import list_regions
from chimeway.regions.models import Region
from chimeway.routing.geometry import wrap_angle
from chimeway.sphere import METRES_PER_DEGREE

# A region's box ends at its outermost road, and the houses along that road lie beyond it.
REGION_MARGIN_M = 300


def measure_box(coordinates: Float64Array) -> BoundingBox:
    """Return the box around (lon, lat) points that span less than 180 degrees of longitude."""
    lons, lats = coordinates.T
    if lons.max() - lons.min() > 180:
        lons = np.where(lons < 0, lons + 360, lons)
    return BoundingBox(wrap_angle(lons.min()), float(lats.min()), wrap_angle(lons.max()), float(lats.max()))


def list_covering_regions(box: BoundingBox) -> list[Region]:
    """Return the served regions that contain `box`, newest import first."""
    return [region for region in list_regions() if _contains_box(_get_coverage_box(region), box)]


def _get_coverage_box(region: Region) -> BoundingBox:
    lat_margin = REGION_MARGIN_M / METRES_PER_DEGREE
    lon_margin = lat_margin / max(math.cos(math.radians(max(-region.south, region.north))), 0.01)
    south, north = max(region.south - lat_margin, -90), min(region.north + lat_margin, 90)
    if (region.east - region.west) % 360 + 2 * lon_margin >= 360:
        return BoundingBox(-180, south, 179.9999999, north)
    return BoundingBox(
        wrap_angle(region.west - lon_margin), south, wrap_angle(region.east + lon_margin), north
    )


def _contains_box(outer: BoundingBox, inner: BoundingBox) -> bool:
    width = (outer.east - outer.west) % 360
    is_within_width = (inner.west - outer.west) % 360 <= width and (inner.east - outer.west) % 360 <= width
    return is_within_width and outer.south <= inner.south and inner.north <= outer.north
