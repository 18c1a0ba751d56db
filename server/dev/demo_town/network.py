"""Turns crossing lines into a routable network: roundabouts, bridges, shared nodes and signals."""

import itertools

import numpy as np
import shapely
from numpy.typing import NDArray
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components
from shapely import LineString, Point, STRtree
from shapely.geometry.polygon import orient

from dev.demo_town.geometry import Feature, Way, list_lines, list_polygons
from dev.demo_town.layout import RAILWAY, RING_ROAD, WATER

ROUNDABOUT_RADIUS_M = 24
TOUCH_TOLERANCE_M = 0.3
MAIN_ROAD_CLASSES = ("primary", "secondary", "tertiary")


def add_roundabouts(ways: list[Way]) -> list[Way]:
    """Replace each junction of the ring road and another main road with a clockwise roundabout."""
    radial_roads = [
        way for way in ways if way.tags["highway"] in MAIN_ROAD_CLASSES and way.tags["name"] != "Ring Road"
    ]
    centers = [shapely.shortest_line(RING_ROAD, road.line).centroid for road in radial_roads]
    islands = [
        island for center in centers for island in list_polygons(center.buffer(ROUNDABOUT_RADIUS_M, 5))
    ]
    all_islands = shapely.union_all(islands)
    return [
        *(Way(line, way.tags) for way in ways for line in list_lines(way.line - all_islands)),
        *(
            Way(
                LineString(orient(island, sign=-1).exterior), {"highway": "primary", "junction": "roundabout"}
            )
            for island in islands
        ),
    ]


def add_bridges(ways: list[Way]) -> list[Way]:
    obstacles = WATER.buffer(10) | RAILWAY.buffer(14)
    shapely.prepare(obstacles)
    result = []
    for way in ways:
        if not obstacles.intersects(way.line):
            result.append(way)
            continue
        bridge_tags = way.tags | {"bridge": "yes", "layer": "1"}
        result += [Way(line, way.tags) for line in list_lines(way.line - obstacles)]
        result += [Way(line, bridge_tags) for line in list_lines(way.line & obstacles)]
    return result


def connect_ways(ways: list[Way]) -> list[Way]:
    """Give ways a common vertex wherever they cross or touch, and keep the largest connected network."""
    lines = np.array([way.line for way in ways])
    tree = STRtree(lines)
    first, second = tree.query(lines, predicate="crosses")
    crossings = shapely.intersection(lines[first[first < second]], lines[second[first < second]])
    ends = [shapely.get_point(lines, 0), shapely.get_point(lines, -1)]
    candidates = list_vertices(np.concatenate([*ends, crossings]))
    candidate_index, neighbour_index = STRtree(candidates).query(candidates, "dwithin", TOUCH_TOLERANCE_M)
    junctions = np.delete(candidates, candidate_index[neighbour_index < candidate_index])

    junction_index, way_index = tree.query(junctions, "dwithin", TOUCH_TOLERANCE_M)
    incidence = coo_array((np.ones(len(way_index)), (way_index, junction_index))).tocsr()
    _, component_ids = connected_components(incidence @ incidence.T, directed=False)
    is_connected = component_ids == np.bincount(component_ids).argmax()
    return [
        Way(insert_vertices(way.line, list(junctions[junction_index[way_index == index]])), way.tags)
        for index, way in enumerate(ways)
        if is_connected[index]
    ]


def list_vertices(geometries: NDArray[np.object_]) -> NDArray[np.object_]:
    return np.asarray(shapely.points(shapely.get_coordinates(geometries)))


def insert_vertices(line: LineString, junctions: list[Point]) -> LineString:
    """Return `line` through `junctions`, which replace the vertices next to them."""
    vertices = list_vertices(np.array([line.simplify(0.25)]))
    is_distant = shapely.distance(vertices, shapely.MultiPoint(junctions)) > 1
    points = np.concatenate([vertices[is_distant], junctions])
    coordinates = shapely.get_coordinates(points[np.argsort(shapely.line_locate_point(line, points))])
    return LineString([*coordinates, coordinates[0]] if line.is_closed else coordinates)


def create_signals(ways: list[Way]) -> list[Feature]:
    """Return traffic signals where a named cycleway crosses a primary or secondary road."""

    def collect_vertices(selected_ways: list[Way]) -> set[tuple[float, ...]]:
        return set(itertools.chain.from_iterable(way.line.coords for way in selected_ways))

    roads = [way for way in ways if way.tags["highway"] in ("primary", "secondary")]
    cycleways = [way for way in ways if way.tags["highway"] == "cycleway" and "name" in way.tags]
    tags = {"highway": "traffic_signals", "crossing": "traffic_signals"}
    crossings = collect_vertices(roads) & collect_vertices(cycleways)
    return [Feature(Point(position), tags) for position in sorted(crossings)]
