"""Reads tagged OSM objects with their geometry, tolerating missing nodes and broken multipolygons."""

from collections.abc import Iterator
from itertools import islice
from pathlib import Path

import osmium
import shapely
from osmium.filter import IdFilter, KeyFilter, TagFilter
from osmium.osm import NODE, RELATION, WAY, Node, Relation, TagList, Way
from shapely.geometry.base import BaseGeometry

LonLat = tuple[float, float]


class ObjectReader:
    """Call `read_nodes_and_ways` first: it stores the node locations that `read_areas` needs."""

    def __init__(self, path: Path, keys: tuple[str, ...]) -> None:
        self.path = path
        self.keys = keys
        self.location_handler = osmium.NodeLocationsForWays(osmium.index.create_map("flex_mem"))
        self.location_handler.ignore_errors()

    def read_nodes_and_ways(self) -> Iterator[tuple[TagList, list[LonLat]]]:
        """Yield the tags, valid until the next item, and the points of each object with one of `keys`."""
        processor = osmium.FileProcessor(self.path, NODE | WAY).with_filter(self.location_handler)
        for osm_object in processor.with_filter(KeyFilter(*self.keys)):
            if isinstance(osm_object, Node):
                location = osm_object.location
                if location.valid():
                    yield osm_object.tags, [(location.lon, location.lat)]
            elif isinstance(osm_object, Way) and (points := _list_points(osm_object)):
                yield osm_object.tags, points

    def read_areas(self) -> Iterator[tuple[dict[str, str], BaseGeometry]]:
        """Yield each multipolygon or boundary as an area or, if it is incomplete, as its lines."""
        processor = (
            osmium.FileProcessor(self.path, RELATION)
            .with_filter(TagFilter(("type", "multipolygon"), ("type", "boundary")))
            .with_filter(KeyFilter(*self.keys))
        )
        relations = [
            (copy_tags(relation.tags), [member.ref for member in relation.members if member.type == "w"])
            for relation in processor
            if isinstance(relation, Relation)
        ]
        lines = self._read_lines({way_id for _, way_ids in relations for way_id in way_ids})
        for tags, way_ids in relations:
            if members := [lines[way_id] for way_id in dict.fromkeys(way_ids) if way_id in lines]:
                outline = shapely.multilinestrings(members)
                area = shapely.build_area(shapely.union_all(outline))
                is_complete = not area.is_empty and all(way_id in lines for way_id in way_ids)
                yield tags, area if is_complete else outline

    def _read_lines(self, way_ids: set[int]) -> dict[int, shapely.LineString]:
        ways = (
            osmium.FileProcessor(self.path, WAY)
            .with_filter(IdFilter(way_ids))
            .with_filter(self.location_handler)
        )
        return {
            way.id: shapely.linestrings(points)
            for way in ways
            if isinstance(way, Way) and len(points := _list_points(way)) > 1
        }


def copy_tags(tags: TagList) -> dict[str, str]:
    # Reading past the last tag raises a C++ exception, which costs more than the copy.
    return dict(islice(tags, len(tags)))


def _list_points(way: Way) -> list[LonLat]:
    locations = (node.location for node in way.nodes)
    return [(location.lon, location.lat) for location in locations if location.valid()]
