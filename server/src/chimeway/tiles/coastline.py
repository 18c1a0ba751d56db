"""Derives the sea from coastlines, which OSM draws with the water on their right."""

import numpy as np
import shapely
from shapely.ops import nearest_points

from chimeway.array_types import Float64Array
from chimeway.tiles.grid import Bounds, GeometryArray

SIDE_OFFSET_M = 0.05
FRAME_OVERSHOOT_M = 1
MAX_ISLAND_GAP_RATIO = 0.2
"""An open coastline is an island only if its ends are closer than this share of its length."""
MAX_FLOODED_SHARE = 0.25


def build_sea(
    coastlines: GeometryArray, coverage: Bounds, land_points: Float64Array
) -> list[shapely.Polygon]:
    """Cut `coverage` along `coastlines`, and return the faces that lie mostly on their water side.

    A face with more than MAX_FLOODED_SHARE of `land_points` is land, whatever a broken coastline says.
    """
    frame = shapely.box(*coverage)
    merged = shapely.line_merge(shapely.MultiLineString(list(coastlines)), directed=True)
    chains = [chain for chain in shapely.get_parts(merged) if chain.intersects(frame)]
    if not chains:
        return []
    edges = shapely.union_all([frame.exterior, *chains, *_close_gaps(chains, coverage)])
    right_points, left_points = _sample_sides(shapely.get_parts(shapely.clip_by_rect(merged, *coverage)))
    return [
        face
        for face in shapely.get_parts(shapely.polygonize([edges]))
        if frame.contains(face.representative_point())
        and _count_points(face, right_points) > _count_points(face, left_points)
        and _count_points(face, land_points) <= MAX_FLOODED_SHARE * len(land_points)
    ]


def _close_gaps(chains: list[shapely.LineString], coverage: Bounds) -> list[shapely.LineString]:
    """Join each loose end to the nearest loose start, or to the edge of `coverage` where that is nearer."""
    frame = shapely.box(*coverage)
    outer_ring = shapely.box(*coverage.expand(FRAME_OVERSHOOT_M)).exterior
    open_chains = [chain for chain in chains if not chain.is_closed]
    starts = [shapely.Point(chain.coords[0]) for chain in open_chains]
    ends = [shapely.Point(chain.coords[-1]) for chain in open_chains]
    gaps = []
    for index, chain in enumerate(open_chains):
        is_island = starts[index].distance(ends[index]) < MAX_ISLAND_GAP_RATIO * chain.length
        for point, counterparts in ((ends[index], starts), (starts[index], ends)):
            targets = counterparts if is_island else counterparts[:index] + counterparts[index + 1 :]
            if frame.covers(point):
                nearest_pair = nearest_points(point, shapely.GeometryCollection([outer_ring, *targets]))
                gaps.append(shapely.LineString(nearest_pair))
    return gaps


def _sample_sides(chains: GeometryArray) -> tuple[Float64Array, Float64Array]:
    """Return one point just right and one just left of the middle of each segment."""
    coordinates, chain_indices = shapely.get_coordinates(chains, return_index=True)
    is_segment = np.diff(chain_indices) == 0
    steps = np.diff(coordinates, axis=0)[is_segment]
    middles = coordinates[:-1][is_segment] + steps / 2
    angles = np.arctan2(steps[:, 1], steps[:, 0])
    right_offsets = SIDE_OFFSET_M * np.column_stack([np.sin(angles), -np.cos(angles)])
    return middles + right_offsets, middles - right_offsets


def _count_points(face: shapely.Polygon, points: Float64Array) -> int:
    west, south, east, north = face.bounds
    xs, ys = points.T
    # Most faces are small islands, so the bounds test discards nearly every point.
    near_points = points[(xs >= west) & (xs <= east) & (ys >= south) & (ys <= north)]
    return int(shapely.contains_xy(face, near_points).sum())
