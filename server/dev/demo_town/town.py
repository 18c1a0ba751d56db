"""Assembles the town and writes it as an OSM file."""

import math
from pathlib import Path
from random import Random

import osmium
import shapely
from osmium.osm.mutable import Node, Way

from chimeway.sphere import METRES_PER_DEGREE
from dev.demo_town import layout, network
from dev.demo_town.blocks import StreetPlan
from dev.demo_town.buildings import create_houses
from dev.demo_town.geometry import Feature, Position, Tags
from dev.demo_town.land_use import create_land_use, create_site_details, is_housing

SEED = 7
CENTER_LAT = 52.9
CENTER_LON = -0.3


def create_features() -> list[Feature]:
    random = Random(SEED)
    main_ways = layout.create_main_ways()
    plan = StreetPlan(random)
    for district in layout.create_districts(main_ways):
        plan.subdivide_area(district)

    ways = main_ways + plan.streets
    features = layout.create_landscape()
    for block in plan.blocks:
        paths, details = create_site_details(block, random)
        ways += paths
        features += create_land_use(block, random) + details

    ways = network.connect_ways(network.add_bridges(network.add_roundabouts(ways)))
    features += [Feature(way.line, way.tags) for way in ways] + network.create_signals(ways)
    return features + create_houses(
        ways, [block.polygon for block in plan.blocks if is_housing(block)], random
    )


def write_town(output_path: Path) -> None:
    """Write the town to `output_path`, in the OSM format that its extension names."""
    node_ids: dict[Position, int] = {}
    node_tags: dict[int, Tags] = {}
    ways: list[Way] = []
    for feature in create_features():
        positions = shapely.get_coordinates(feature.geometry).tolist()
        ids = [node_ids.setdefault((x, y), len(node_ids) + 1) for x, y in positions]
        if len(ids) == 1:
            node_tags[ids[0]] = feature.tags
        else:
            ways.append(Way(id=len(ways) + 1, nodes=ids, tags=feature.tags))

    metres_per_lon_degree = METRES_PER_DEGREE * math.cos(math.radians(CENTER_LAT))
    with osmium.SimpleWriter(output_path, overwrite=True) as writer:
        for (x, y), node_id in node_ids.items():
            location = (CENTER_LON + x / metres_per_lon_degree, CENTER_LAT + y / METRES_PER_DEGREE)
            writer.add_node(Node(id=node_id, location=location, tags=node_tags.get(node_id)))
        for way in ways:
            writer.add_way(way)
