"""Tag rules: which map layer an OSM object belongs to, and from which zoom."""

from typing import NamedTuple

from osmium.osm import TagList


class Layer(NamedTuple):
    name: str
    min_zoom: int


SEA = Layer("sea", 0)
WATER = Layer("water", 0)
BUILDING = Layer("building", 15)
PLAZA = Layer("plaza", 15)
CYCLEWAY = Layer("cycleway", 12)
SHARED_PATH = Layer("shared_path", 15)

AREA_LAYERS: dict[str, dict[str, Layer]] = {
    "natural": {
        "water": WATER,
        "wood": Layer("wood", 0),
        **dict.fromkeys(["scrub", "heath", "grassland", "wetland"], Layer("grass", 10)),
        **dict.fromkeys(["beach", "sand"], Layer("sand", 10)),
        "glacier": Layer("plaza", 8),
    },
    "waterway": dict.fromkeys(["riverbank", "dock"], WATER),
    "leisure": {
        **dict.fromkeys(["park", "golf_course", "common"], Layer("park", 9)),
        **dict.fromkeys(["garden", "dog_park", "playground"], Layer("grass", 15)),
        **dict.fromkeys(["sports_centre", "stadium"], Layer("grass", 13)),
        **dict.fromkeys(["pitch", "track"], Layer("pitch", 15)),
        "swimming_pool": Layer("water", 17),
    },
    "landuse": {
        **dict.fromkeys(["reservoir", "basin", "salt_pond"], WATER),
        "forest": Layer("wood", 0),
        **dict.fromkeys(["cemetery", "recreation_ground", "village_green"], Layer("park", 11)),
        **dict.fromkeys(["grass", "allotments"], Layer("grass", 11)),
        **dict.fromkeys(["meadow", "farmland", "farm", "orchard", "vineyard"], Layer("farmland", 9)),
        **dict.fromkeys(["residential", "commercial", "retail"], Layer("built_up", 0)),
        **dict.fromkeys(["industrial", "railway", "port", "quarry"], Layer("industrial", 10)),
    },
    "amenity": {
        **dict.fromkeys(["hospital", "university", "college"], Layer("campus", 13)),
        "school": Layer("campus", 15),
        "grave_yard": Layer("park", 13),
        "parking": Layer("industrial", 16),
    },
    "tourism": {"zoo": Layer("park", 11)},
    "aeroway": {"aerodrome": Layer("industrial", 9)},
    "man_made": dict.fromkeys(["pier", "breakwater", "bridge"], Layer("deck", 14)),
}

ROAD_LAYERS = {
    "motorway": Layer("motorway", 5),
    "trunk": Layer("motorway", 6),
    "motorway_link": Layer("motorway_link", 12),
    "trunk_link": Layer("motorway_link", 12),
    "primary": Layer("primary", 8),
    "secondary": Layer("secondary", 10),
    "primary_link": Layer("main_link", 13),
    "secondary_link": Layer("main_link", 13),
    "tertiary": Layer("tertiary", 11),
    "tertiary_link": Layer("street", 13),
    "unclassified": Layer("street", 12),
    "residential": Layer("street", 12),
    "road": Layer("street", 13),
    "living_street": Layer("street", 13),
    "pedestrian": Layer("pedestrian", 14),
    "busway": Layer("service", 14),
    "service": Layer("service", 15),
    "track": Layer("track", 13),
    "cycleway": CYCLEWAY,
    "path": Layer("footway", 15),
    "footway": Layer("footway", 16),
    "bridleway": Layer("footway", 16),
    "steps": Layer("steps", 16),
}

OTHER_LINE_LAYERS: dict[str, dict[str, Layer]] = {
    "waterway": {
        "river": Layer("river", 8),
        "canal": Layer("canal", 11),
        "stream": Layer("stream", 14),
        **dict.fromkeys(["ditch", "drain"], Layer("stream", 16)),
    },
    "railway": {
        "rail": Layer("rail", 10),
        **dict.fromkeys(["light_rail", "subway", "narrow_gauge", "funicular"], Layer("rail", 13)),
        "tram": Layer("tram", 16),
    },
    "route": {"ferry": Layer("ferry", 10)},
    "aeroway": {"runway": Layer("runway", 10), "taxiway": Layer("taxiway", 13)},
    "man_made": dict.fromkeys(["pier", "breakwater"], Layer("pier", 15)),
}

CYCLE_LANE_KEYS = ("cycleway", "cycleway:both", "cycleway:right", "cycleway:left")
CYCLE_LANE_VALUES = {"lane", "track", "opposite_lane", "opposite_track"}
CYCLE_LANE_ROADS = {"primary", "secondary", "tertiary", "street"}
MAX_BRIDGE_LEVEL = 3


def classify_area(tags: TagList) -> Layer | None:
    if tags.get("building", "no") != "no":
        return None if _is_underground(tags) else BUILDING
    if "highway" in tags:
        is_area = tags.get("area") == "yes" or tags.get("type") == "multipolygon"
        return PLAZA if is_area and not _is_underground(tags) else None
    layer = _find_layer(tags, AREA_LAYERS)
    return None if layer is None or _is_underground(tags) else layer


def classify_line(tags: TagList) -> Layer | None:
    if highway := tags.get("highway"):
        return _classify_road(highway, tags)
    layer = _find_layer(tags, OTHER_LINE_LAYERS)
    if layer is None or _is_underground(tags):
        return None
    return Layer("tram", 15) if layer.name == "rail" and "service" in tags else layer


def classify_cycle_marking(road: Layer, tags: TagList) -> Layer | None:
    """Return the layer that marks `road` as a cycle street, or as a road with cycle lanes."""
    if road.name not in CYCLE_LANE_ROADS:
        return None
    if "yes" in (tags.get("bicycle_road"), tags.get("cyclestreet")):
        return Layer("cycle_street", 12)
    if any(tags.get(key) in CYCLE_LANE_VALUES for key in CYCLE_LANE_KEYS):
        return Layer(f"{road.name}_cycle_lane", 15)
    return None


def get_level(tags: TagList) -> int:
    """Return -1 for a tunnel, 0 for the ground, and 1 to MAX_BRIDGE_LEVEL for a bridge."""
    if tags.get("bridge", "no") != "no":
        layer = tags.get("layer") or ""
        return min(max(int(layer), 1), MAX_BRIDGE_LEVEL) if layer.isdecimal() else 1
    return -1 if _is_underground(tags) else 0


def _classify_road(highway: str, tags: TagList) -> Layer | None:
    layer = ROAD_LAYERS.get(highway)
    if layer is None or tags.get("indoor") == "yes" or tags.get("area") == "yes":
        return None
    if layer.name == "steps" and _is_underground(tags):
        return None
    if layer.name in ("footway", "track"):
        bicycle_access = tags.get("bicycle")
        if bicycle_access == "designated":
            return CYCLEWAY
        if tags.get("footway") in ("sidewalk", "crossing", "traffic_island", "access_aisle"):
            return Layer("sidewalk", 18)
        if bicycle_access == "yes" and layer.name == "footway":
            return SHARED_PATH
    if layer.name == "service" and tags.get("service") in ("driveway", "parking_aisle", "drive-through"):
        return Layer("driveway", 17)
    return layer


def _find_layer(tags: TagList, rules: dict[str, dict[str, Layer]]) -> Layer | None:
    for key, layers in rules.items():
        if layer := layers.get(tags.get(key) or ""):
            return layer
    return None


def _is_underground(tags: TagList) -> bool:
    return (
        tags.get("tunnel", "no") not in ("no", "building_passage")
        or tags.get("location") == "underground"
        or tags.get("parking") == "underground"
    )
