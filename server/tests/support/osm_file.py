"""Writes small OSM files from positions in metres."""

import math

import osmium
from osmium.osm.mutable import Node, Relation, Way

METRES_PER_DEGREE = 111_195


class OsmFile:
    """Collects OSM objects. A position is (east_m, north_m) from the origin; equal positions share a node."""

    def __init__(self, origin_lat=52.0, origin_lon=5.0):
        self.origin_lat = origin_lat
        self.origin_lon = origin_lon
        self.nodes = {}
        self.ways = []
        self.relations = []

    def to_coordinate(self, position):
        east_m, north_m = position
        lon_scale = METRES_PER_DEGREE * math.cos(math.radians(self.origin_lat))
        return {
            "lat": self.origin_lat + north_m / METRES_PER_DEGREE,
            "lon": self.origin_lon + east_m / lon_scale,
        }

    def add_node(self, position, tags=None):
        coordinate = self.to_coordinate(position)
        new_node = Node(id=len(self.nodes) + 1, location=(coordinate["lon"], coordinate["lat"]), tags={})
        node = self.nodes.setdefault(position, new_node)
        node.tags.update(tags or {})
        return node.id

    def add_way(self, positions, tags):
        node_ids = [self.add_node(position) for position in positions]
        self.ways.append(Way(id=len(self.ways) + 1, nodes=node_ids, tags=tags))
        return len(self.ways)

    def add_relation(self, members, tags):
        """`members` holds (type, id, role) tuples, where type is "n" or "w"."""
        self.relations.append(Relation(id=len(self.relations) + 1, members=members, tags=tags))

    def write(self, path):
        with osmium.SimpleWriter(path, overwrite=True) as writer:
            for osm_object in [*self.nodes.values(), *self.ways, *self.relations]:
                writer.add(osm_object)
        return path
