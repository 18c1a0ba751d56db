"""Reads the ways, obstacles and relations that routing needs from an extract."""

import re
from array import array
from dataclasses import dataclass, field
from pathlib import Path

import osmium
from osmium.osm import NODE, RELATION, WAY, Node, Relation, Way

from chimeway.routing.tags.nodes import Obstacle, get_obstacle
from chimeway.routing.tags.profile import PROFILE_KEYS, is_network_way
from chimeway.routing.tags.restrictions import Restriction, parse_restriction

TagSet = tuple[tuple[str, str], ...]
KEYS_BY_ENTITY = {NODE: ("barrier", "highway", "crossing"), WAY: ("highway", "route"), RELATION: ("type",)}
NAME_KEYS = ("name", "is_sidepath:of:name", "street:name", "ref")


@dataclass
class OsmNetwork:
    """Ways in file order. Their nodes are concatenated, including those that the extract lacks."""

    way_ids: "array[int]" = field(default_factory=lambda: array("q"))
    way_node_counts: "array[int]" = field(default_factory=lambda: array("i"))
    way_tag_set_indexes: "array[int]" = field(default_factory=lambda: array("i"))
    way_name_indexes: "array[int]" = field(default_factory=lambda: array("i"))
    node_ids: "array[int]" = field(default_factory=lambda: array("q"))
    node_points: "array[int]" = field(default_factory=lambda: array("i"))
    tag_set_indexes: dict[TagSet, int] = field(default_factory=dict)
    name_indexes: dict[str, int] = field(default_factory=lambda: {"": 0})
    obstacles: dict[int, Obstacle] = field(default_factory=dict)
    ferry_durations_s: dict[int, int] = field(default_factory=dict)
    """By way index."""
    cycle_route_way_ids: set[int] = field(default_factory=set)
    restrictions: list[Restriction] = field(default_factory=list)


def read_network(extract_path: Path) -> OsmNetwork:
    network = OsmNetwork()
    osm_objects = osmium.FileProcessor(extract_path).with_locations()
    for entity, keys in KEYS_BY_ENTITY.items():
        key_filter = osmium.filter.KeyFilter(*keys)
        key_filter.enable_for(entity)
        osm_objects.with_filter(key_filter)
    for osm_object in osm_objects:
        if isinstance(osm_object, Way):
            _add_way(network, osm_object)
        elif isinstance(osm_object, Node):
            if obstacle := get_obstacle(dict(osm_object.tags)):
                network.obstacles[osm_object.id] = obstacle
        elif isinstance(osm_object, Relation):
            _add_relation(network, osm_object)
    return network


def _add_way(network: OsmNetwork, way: Way) -> None:
    tags = {tag.k: tag.v for tag in way.tags}
    if not is_network_way(tags):
        return
    if tags.get("route") == "ferry" and (duration_s := parse_duration_s(tags.get("duration", ""))):
        network.ferry_durations_s[len(network.way_ids)] = duration_s
    tag_set = tuple(item for item in tags.items() if item[0] in PROFILE_KEYS)
    name = next((tags[key] for key in NAME_KEYS if key in tags), "")
    network.way_ids.append(way.id)
    network.way_node_counts.append(len(way.nodes))
    network.way_tag_set_indexes.append(
        network.tag_set_indexes.setdefault(tag_set, len(network.tag_set_indexes))
    )
    network.way_name_indexes.append(network.name_indexes.setdefault(name, len(network.name_indexes)))
    for node in way.nodes:
        location = node.location
        network.node_ids.append(node.ref)
        network.node_points.extend((location.x, location.y))


def _add_relation(network: OsmNetwork, relation: Relation) -> None:
    if relation.tags.get("route") == "bicycle":
        network.cycle_route_way_ids.update(member.ref for member in relation.members if member.type == "w")
    elif restriction := parse_restriction(relation):
        network.restrictions.append(restriction)


def parse_duration_s(value: str) -> int | None:
    """Parse a `duration` tag: mm, hh:mm, hh:mm:ss, or ISO 8601 such as PT1H30M."""
    match = (
        re.fullmatch(r"(?:(\d{1,4}):)?(\d{1,4})()", value)
        or re.fullmatch(r"(\d{1,4}):(\d{1,4}):(\d{1,4})", value)
        or re.fullmatch(r"PT(?:(\d{1,4})H)?(?:(\d{1,4})M)?(?:(\d{1,4})S)?", value)
    )
    if not match:
        return None
    hours, minutes, seconds = (int(group or 0) for group in match.groups())
    return hours * 3600 + minutes * 60 + seconds
