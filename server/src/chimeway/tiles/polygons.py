"""Builds drawable polygons from OSM outlines, which may be clipped, open or self-intersecting."""

from collections.abc import Iterator, Sequence

import numpy as np
import shapely
from scipy.spatial.distance import pdist

from chimeway.tiles.grid import Bounds, GeometryArray, Tile, project_coordinates

MAX_VERTEX_COUNT = 1000
MAX_SPLIT_ZOOM = 15
MAX_GAP_RATIO = 0.6
"""Gaps are closed only while they add less than this share of the outline's length."""


def load_geometries(wkbs: Sequence[bytes], is_area: Sequence[bool] | bool = False) -> GeometryArray:
    """Parse and project lon/lat `wkbs`, and convert each outline with `is_area` to a polygon."""
    geometries: GeometryArray = shapely.transform(
        shapely.from_wkb(np.array(wkbs, dtype=object)), project_coordinates
    )
    is_outline = np.array(is_area, dtype=bool) & (shapely.get_num_points(geometries) > 2)
    if is_outline.any():
        coordinates, indices = shapely.get_coordinates(geometries[is_outline], return_index=True)
        geometries[is_outline] = shapely.polygons(shapely.linearrings(coordinates, indices=indices))
    return geometries


def assemble_multipolygon(member_wkbs: Sequence[bytes]) -> bytes | None:
    """Return the area inside the member lines by the even-odd rule, or None if they enclose nothing."""
    members = shapely.from_wkb(np.array(list(dict.fromkeys(member_wkbs)), dtype=object))
    chains = _merge_lines(list(members))
    open_chains = [chain for chain in chains if not chain.is_closed]
    gaps = _connect_nearest_ends(open_chains)
    if gaps and sum(gap.length for gap in gaps) < MAX_GAP_RATIO * sum(chain.length for chain in open_chains):
        chains = _merge_lines([*chains, *gaps])
    rings = [shapely.Polygon(chain.coords) for chain in chains if chain.is_closed and len(chain.coords) > 3]
    area = shapely.make_valid(shapely.MultiPolygon(rings))
    polygons = extract_polygons(area)
    return shapely.MultiPolygon(polygons).wkb if polygons else None


def extract_polygons(geometry: shapely.Geometry) -> list[shapely.Polygon]:
    parts = shapely.get_parts(shapely.get_parts(geometry))
    return [part for part in parts if isinstance(part, shapely.Polygon) and not part.is_empty]


def split_polygon(geometry: shapely.Geometry) -> Iterator[shapely.Polygon]:
    """Cut `geometry` into small parts along tile edges, which lie on pixel edges and so leave no seam."""
    return _split_in_tile(shapely.MultiPolygon(extract_polygons(shapely.make_valid(geometry))), Tile(0, 0, 0))


def _split_in_tile(geometry: shapely.MultiPolygon, tile: Tile) -> Iterator[shapely.Polygon]:
    if shapely.get_num_coordinates(geometry) <= MAX_VERTEX_COUNT or tile.zoom == MAX_SPLIT_ZOOM:
        yield from geometry.geoms
        return
    for child in tile.list_children():
        if child.bounds.intersects(Bounds(*geometry.bounds)):
            part = shapely.intersection(geometry, shapely.box(*child.bounds))
            yield from _split_in_tile(shapely.MultiPolygon(extract_polygons(part)), child)


def _merge_lines(lines: list[shapely.LineString]) -> list[shapely.LineString]:
    # A closed way is a ring of its own, even where it touches another.
    merged = shapely.line_merge(shapely.MultiLineString([line for line in lines if not line.is_closed]))
    return [*(line for line in lines if line.is_closed), *shapely.get_parts(merged)]


def _connect_nearest_ends(chains: list[shapely.LineString]) -> list[shapely.LineString]:
    if not chains:
        return []
    ends = np.array([chain.coords[index] for chain in chains for index in (0, -1)])
    pairs = np.column_stack(np.triu_indices(len(ends), 1))[np.argsort(pdist(ends))]
    loose_ends = set(range(len(ends)))
    gaps = []
    for pair in pairs.tolist():
        if loose_ends.issuperset(pair):
            loose_ends.difference_update(pair)
            gaps.append(shapely.LineString(ends[pair]))
    return gaps
