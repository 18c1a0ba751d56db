"""Derives the sea from coastlines, which OSM draws with the water on their right."""

import numpy as np
import shapely
from shapely.ops import nearest_points

from chimeway.tiles.grid import Bounds
from chimeway.tiles.polygons import GeometryArray

SIDE_OFFSET_M = 0.05
FRAME_OVERSHOOT_M = 1


def build_sea(coastlines: GeometryArray, coverage: Bounds) -> list[shapely.Polygon]:
    """Cut `coverage` along `coastlines`, and return the faces that lie mostly on their water side."""
    frame = shapely.box(*coverage)
    merged = shapely.line_merge(shapely.MultiLineString(list(coastlines)), directed=True)
    chains = [chain for chain in shapely.get_parts(merged) if chain.intersects(frame)]
    if not chains:
        return []
    edges = shapely.union_all([frame.exterior, *chains, *_close_gaps(chains, coverage)])
    water_points, land_points = _sample_sides(chains)
    return [
        face
        for face in shapely.get_parts(shapely.polygonize([edges]))
        if frame.contains(face.representative_point())
        and shapely.contains_xy(face, water_points).sum() > shapely.contains_xy(face, land_points).sum()
    ]


def _close_gaps(chains: list[shapely.LineString], coverage: Bounds) -> list[shapely.LineString]:
    """Join each loose end to the nearest loose start, or to the edge of `coverage` where that is nearer."""
    frame = shapely.box(*coverage)
    outer_ring = shapely.box(*coverage.expand(FRAME_OVERSHOOT_M)).exterior
    starts = [shapely.Point(chain.coords[0]) for chain in chains if not chain.is_closed]
    ends = [shapely.Point(chain.coords[-1]) for chain in chains if not chain.is_closed]
    gaps = []
    for points, counterparts in ((ends, starts), (starts, ends)):
        targets = shapely.GeometryCollection([outer_ring, *counterparts])
        gaps += [
            shapely.LineString(nearest_points(point, targets)) for point in points if frame.covers(point)
        ]
    return gaps


def _sample_sides(chains: list[shapely.LineString]) -> tuple[np.ndarray, np.ndarray]:
    """Return one point just right and one just left of the middle of each segment."""
    coordinates, chain_indices = shapely.get_coordinates(np.array(chains, dtype=object), return_index=True)
    is_segment = np.diff(chain_indices) == 0
    steps = np.diff(coordinates, axis=0)[is_segment]
    middles = coordinates[:-1][is_segment] + steps / 2
    angles = np.arctan2(steps[:, 1], steps[:, 0])
    right_offsets = SIDE_OFFSET_M * np.column_stack([np.sin(angles), -np.cos(angles)])
    return middles + right_offsets, middles - right_offsets
