"""Measures the area that an extract's roads cover."""

from array import array
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import osmium
from numpy.typing import NDArray
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components
from scipy.spatial import KDTree

from chimeway.regions.errors import RegionError
from chimeway.regions.extract import translate_read_errors

CELL_SIZE_DEG = 0.1
# A group of roads that is apart from all others is stray if it is below both limits.
MAX_STRAY_ROAD_COUNT = 20
MAX_STRAY_ROAD_SHARE = 0.01


@dataclass(frozen=True)
class Extent:
    bbox: tuple[float, float, float, float]
    center_lat: float
    center_lon: float


def measure_extent(extract_path: Path) -> Extent:
    """Return the bounding box of the roads that are not stray, and the road point nearest to their median."""
    points, road_sizes = read_road_points(extract_path)
    if len(road_sizes) == 0:
        raise RegionError(f"{extract_path.name} has no roads (ways with a highway tag and known nodes)")
    end_indices = np.cumsum(road_sizes)
    first_points, last_points = points[end_indices - road_sizes], points[end_indices - 1]
    is_kept = ~find_stray_roads(first_points, last_points)

    kept_points = points[np.repeat(is_kept, road_sizes)]
    west, south = kept_points.min(axis=0).tolist()
    east, north = kept_points.max(axis=0).tolist()
    candidates = first_points[is_kept]
    distances = np.linalg.norm(candidates - np.median(candidates, axis=0), axis=1)
    center_lon, center_lat = candidates[distances.argmin()].tolist()
    return Extent((west, south, east, north), center_lat, center_lon)


def read_road_points(extract_path: Path) -> tuple[NDArray[np.float64], NDArray[np.int64]]:
    """Return the (lon, lat) of every road's nodes, road after road, and the node count of each road."""
    roads = (
        osmium.FileProcessor(extract_path)
        .with_locations()
        .with_filter(osmium.filter.EntityFilter(osmium.osm.WAY))
        .with_filter(osmium.filter.KeyFilter("highway"))
    )
    factory = osmium.geom.WKBFactory()
    coordinates, road_sizes = array("d"), array("q")
    with translate_read_errors(extract_path):
        for road in roads:
            assert isinstance(road, osmium.osm.Way)
            if values := read_way_coordinates(road, factory):
                coordinates.extend(values)
                road_sizes.append(len(values) // 2)
    return np.array(coordinates).reshape(-1, 2), np.array(road_sizes)


def read_way_coordinates(way: osmium.osm.Way, factory: osmium.geom.WKBFactory) -> "array[float]":
    """Return lon, lat, lon, lat and so on. WKB avoids a Python object for each node of a complete way."""
    wkb_header_size = 9
    try:
        return array("d", bytes.fromhex(factory.create_linestring(way))[wkb_header_size:])
    except (osmium.InvalidLocationError, RuntimeError):
        locations = [node.location for node in way.nodes if node.location.valid()]
        return array("d", [value for location in locations for value in (location.lon, location.lat)])


def find_stray_roads(
    first_points: NDArray[np.float64], last_points: NDArray[np.float64]
) -> NDArray[np.bool_]:
    """Group the grid cells that are adjacent or joined by a road, and mark the roads of small groups."""
    cell_positions = np.floor(np.concatenate([first_points, last_points]) / CELL_SIZE_DEG)
    cells, cell_indices = np.unique(cell_positions[:, 0] + 1j * cell_positions[:, 1], return_inverse=True)
    road_links = cell_indices.reshape(2, -1)
    adjacency_links = KDTree(np.column_stack([cells.real, cells.imag])).query_pairs(
        1.5, output_type="ndarray"
    )
    sources, targets = np.hstack([road_links, adjacency_links.T])
    graph = coo_array((np.ones(len(sources)), (sources, targets)), shape=(len(cells), len(cells)))
    _, cell_groups = connected_components(graph.tocsr(), directed=False)

    road_groups = cell_groups[road_links[0]]
    group_sizes = np.bincount(road_groups)
    min_size = min(MAX_STRAY_ROAD_COUNT, MAX_STRAY_ROAD_SHARE * len(road_groups), group_sizes.max())
    is_stray: NDArray[np.bool_] = group_sizes[road_groups] < min_size
    return is_stray
