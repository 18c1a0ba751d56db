"""The cost model of a way. One unit of cost is one metre of smooth cycleway."""

import re
from enum import IntEnum
from typing import NamedTuple

from chimeway.routing.schemas import TravelMode, WayType
from chimeway.routing.tags.access import (
    CYCLEWAY_KEYS,
    Access,
    Direction,
    Tags,
    find_access,
    get_access,
    get_facilities,
    get_traffic_directions,
    is_bicycle_road,
    is_roundabout,
)


class RoadClass(IntEnum):
    """How prominent a way looks at a junction."""

    MINOR = 0
    """Footways, driveways and private ways."""
    PATH = 1
    """Service roads, tracks and shared paths."""
    CYCLEWAY = 2
    STREET = 3
    TERTIARY = 4
    SECONDARY = 5
    PRIMARY = 6


class Highway(NamedTuple):
    road_class: RoadClass
    way_type: WayType
    stress: float
    speed_kmh: float = 18
    default_surface: str = "asphalt"


class Passage(NamedTuple):
    """How a way is travelled in one direction."""

    way_type: WayType
    travel_mode: TravelMode
    speed_kmh: float
    cost_per_m: float


class WayProfile(NamedTuple):
    passages: tuple[Passage | None, Passage | None]
    """Forward and backward; None where the direction is closed."""
    traffic_directions: tuple[Direction, ...]
    road_class: RoadClass
    is_private: bool
    is_destination_only: bool
    is_roundabout: bool
    is_off_ground: bool


CRUISING_SPEED_KMH = 18
HIGHWAYS = {
    "cycleway": Highway(RoadClass.CYCLEWAY, "cycleway", 1.0),
    "path": Highway(RoadClass.PATH, "cycleway", 1.15, 16, "compacted"),
    "track": Highway(RoadClass.PATH, "cycleway", 1.1, 18, "gravel"),
    "bridleway": Highway(RoadClass.PATH, "cycleway", 1.2, 16, "ground"),
    "footway": Highway(RoadClass.PATH, "cycleway", 1.2, 14),
    "pedestrian": Highway(RoadClass.PATH, "cycleway", 1.15, 13),
    "platform": Highway(RoadClass.MINOR, "footway", 2.0, 10),
    "corridor": Highway(RoadClass.MINOR, "footway", 2.0, 10),
    "steps": Highway(RoadClass.MINOR, "footway", 1.0),
    "service": Highway(RoadClass.PATH, "quietStreet", 1.25, 16),
    "living_street": Highway(RoadClass.STREET, "quietStreet", 1.05, 15),
    "residential": Highway(RoadClass.STREET, "quietStreet", 1.15),
    "unclassified": Highway(RoadClass.STREET, "quietStreet", 1.25),
    "road": Highway(RoadClass.STREET, "quietStreet", 1.5),
    "busway": Highway(RoadClass.STREET, "quietStreet", 1.5),
    "tertiary": Highway(RoadClass.TERTIARY, "mainRoad", 4.0),
    "secondary": Highway(RoadClass.SECONDARY, "mainRoad", 4.6),
    "primary": Highway(RoadClass.PRIMARY, "mainRoad", 5.4),
    "trunk": Highway(RoadClass.PRIMARY, "mainRoad", 8.0),
    "motorway": Highway(RoadClass.PRIMARY, "mainRoad", 10.0),
}
MINOR_SERVICES = {"driveway", "parking_aisle", "drive-through", "emergency_access"}
MINOR_SERVICE_STRESS = 1.7
TRACK_STRESS = 1.12
CAR_FREE_STRESS = 1.05
SHARED_PATH_STRESS = 1.08
# 20 mph is slow, and 40 mph is not yet fast.
MAX_SLOW_ROAD_KMH = 33
MIN_FAST_ROAD_KMH = 66
SLOW_ROAD_FACTOR = 0.85
FAST_ROAD_FACTOR = 1.3
MIN_FAST_ROAD_STRESS = 2.8
# The part of a road's stress above 1 that remains with each facility.
REMAINING_STRESS_BY_FACILITY = {"lane": 0.2, "share_busway": 0.55, "shoulder": 0.6, "shared_lane": 0.85}
COST_FACTOR_BY_ACCESS = {Access.DESTINATION: 2.0, Access.PRIVATE: 2.0}
DISCOURAGED_STRESS = 8.0
# Fraction of the speed on asphalt.
SPEED_FACTOR_BY_SURFACE = {
    **dict.fromkeys(("asphalt", "paved", "concrete", "chipseal"), 1.0),
    **dict.fromkeys(("paving_stones", "concrete:plates", "concrete:lanes", "bricks", "metal", "wood"), 0.95),
    **dict.fromkeys(("compacted", "fine_gravel"), 0.88),
    **dict.fromkeys(("sett", "gravel", "unpaved"), 0.72),
    **dict.fromkeys(("cobblestone", "pebblestone", "ground", "dirt", "earth", "grass_paver"), 0.62),
    **dict.fromkeys(("unhewn_cobblestone", "grass", "woodchips"), 0.5),
    **dict.fromkeys(("sand", "mud", "rock"), 0.35),
}
SURFACE_BY_TRACKTYPE = {
    "grade1": "paved",
    "grade2": "compacted",
    "grade3": "gravel",
    "grade4": "ground",
    "grade5": "grass",
}
MAX_SPEED_FACTOR_BY_SMOOTHNESS = {"bad": 0.75, "very_bad": 0.55, "horrible": 0.4, "very_horrible": 0.3}
# Extra cost per unit of lost speed, since a rough surface is uncomfortable as well as slow.
ROUGHNESS_WEIGHT = 0.5
WALK = Passage("footway", "walk", 4.5, 11.0)
STAIRS = Passage("footway", "stairs", 1.5, 30.0)
# The `duration` tag replaces this speed where it is present.
FERRY = Passage("ferry", "ferry", 12, 1.5)
ALPINE_SCALES = {
    "demanding_mountain_hiking",
    "alpine_hiking",
    "demanding_alpine_hiking",
    "difficult_alpine_hiking",
}

# Every key that the rules read. Ways that agree on these share a profile.
PROFILE_KEYS = frozenset(
    {
        *("highway", "route", "service", "junction", "construction", "motorroad", "tunnel", "bridge"),
        *("access", "access:forward", "access:backward", "foot"),
        *("vehicle", "vehicle:forward", "vehicle:backward", "motor_vehicle"),
        *("bicycle", "bicycle:forward", "bicycle:backward", "bicycle_road", "cyclestreet"),
        *("oneway", "oneway:bicycle", "driving_side", "maxspeed", "segregated"),
        *("surface", "cycleway:surface", "tracktype", "smoothness", "sac_scale", "mtb:scale"),
        *CYCLEWAY_KEYS,
        *(f"{key}:oneway" for key in CYCLEWAY_KEYS),
    }
)


def is_network_way(tags: Tags) -> bool:
    """Roads closed to bicycles count too, since riders cross them and count them as exits."""
    return tags.get("route") == "ferry" or _find_highway(tags) is not None


def build_way_profile(tags: Tags, is_left_hand_traffic: bool) -> WayProfile:
    if "driving_side" in tags:
        is_left_hand_traffic = tags["driving_side"] == "left"
    accesses = {get_access(tags, "forward"), get_access(tags, "backward")}
    passages = (
        _build_passage(tags, "forward", is_left_hand_traffic),
        _build_passage(tags, "backward", is_left_hand_traffic),
    )
    is_private = Access.PRIVATE in accesses
    is_rideable = any(passage and passage.travel_mode == "ride" for passage in passages)
    road_class = (_find_highway(tags) or HIGHWAYS["path"]).road_class
    if road_class <= RoadClass.CYCLEWAY and (is_private or not is_rideable or _is_minor_service(tags)):
        road_class = RoadClass.MINOR
    elif _is_designated_path(tags):
        road_class = RoadClass.CYCLEWAY
    return WayProfile(
        passages=passages,
        traffic_directions=get_traffic_directions(tags),
        road_class=road_class,
        is_private=is_private,
        is_destination_only=Access.DESTINATION in accesses,
        is_roundabout=is_roundabout(tags),
        is_off_ground=tags.get("bridge", "no") != "no" or tags.get("tunnel", "no") != "no",
    )


def _find_highway(tags: Tags) -> Highway | None:
    return HIGHWAYS.get(tags.get("highway", "").removesuffix("_link"))


def _is_minor_service(tags: Tags) -> bool:
    return tags.get("service") in MINOR_SERVICES


def _is_designated_path(tags: Tags) -> bool:
    return tags.get("highway") in ("path", "footway") and tags.get("bicycle") in ("designated", "official")


def _build_passage(tags: Tags, direction: Direction, is_left_hand_traffic: bool) -> Passage | None:
    access = get_access(tags, direction)
    highway = _find_highway(tags)
    if access is Access.FORBIDDEN or tags.get("sac_scale") in ALPINE_SCALES:
        return None
    if highway is None or tags.get("route") == "ferry":
        return FERRY
    if tags["highway"] == "steps":
        return STAIRS
    is_foot_only = highway.way_type == "footway" or tags["highway"] in ("footway", "pedestrian")
    if (
        access is Access.DISMOUNT
        or _is_rough_trail(tags)
        or (is_foot_only and not _permits_riding(tags, direction))
    ):
        return WALK

    if _is_designated_path(tags):
        highway = HIGHWAYS["cycleway"]._replace(
            stress=1.0 if tags.get("segregated") == "yes" else SHARED_PATH_STRESS
        )
    way_type, stress = _rate_traffic(tags, highway, get_facilities(tags, direction, is_left_hand_traffic))
    if access is Access.DISCOURAGED:
        stress = max(stress, DISCOURAGED_STRESS)
    speed_factor = _get_speed_factor(tags, highway, way_type)
    speed_kmh = highway.speed_kmh * speed_factor
    discomfort = 1 + ROUGHNESS_WEIGHT * (1 - speed_factor)
    cost_per_m = stress * discomfort * CRUISING_SPEED_KMH / speed_kmh * COST_FACTOR_BY_ACCESS.get(access, 1)
    return Passage(way_type, "ride", speed_kmh, cost_per_m)


def _permits_riding(tags: Tags, direction: Direction) -> bool:
    access = find_access(tags, f"bicycle:{direction}", "bicycle", f"vehicle:{direction}", "vehicle")
    return access in (Access.ALLOWED, Access.DESTINATION, Access.PRIVATE)


def _is_rough_trail(tags: Tags) -> bool:
    return tags.get("sac_scale") == "mountain_hiking" or tags.get("mtb:scale", "0")[:1] in tuple("23456")


def _rate_traffic(tags: Tags, highway: Highway, facilities: set[str]) -> tuple[WayType, float]:
    """Return the way type and the stress factor that motor traffic causes."""
    if highway.way_type not in ("quietStreet", "mainRoad"):
        return highway.way_type, highway.stress
    if is_bicycle_road(tags):
        return "cycleway", 1.0
    if "track" in facilities:
        return "cycleway", min(highway.stress, TRACK_STRESS)
    if _is_minor_service(tags):
        return highway.way_type, MINOR_SERVICE_STRESS
    is_quiet = highway.way_type == "quietStreet"
    if is_quiet and find_access(tags, "motor_vehicle") in (Access.FORBIDDEN, Access.PRIVATE):
        return highway.way_type, CAR_FREE_STRESS

    way_type: WayType = highway.way_type
    stress = highway.stress
    max_speed_kmh = _parse_max_speed_kmh(tags.get("maxspeed", "")) or 50
    if max_speed_kmh <= MAX_SLOW_ROAD_KMH and not is_quiet:
        stress *= SLOW_ROAD_FACTOR
    elif max_speed_kmh >= MIN_FAST_ROAD_KMH:
        way_type, stress = "mainRoad", max(stress * FAST_ROAD_FACTOR, MIN_FAST_ROAD_STRESS)
    if "lane" in facilities and way_type == "mainRoad":
        way_type = "cycleLane"
    remaining_stress = min(REMAINING_STRESS_BY_FACILITY.get(value, 1) for value in (*facilities, ""))
    return way_type, max(1 + (stress - 1) * remaining_stress, min(stress, TRACK_STRESS))


def _parse_max_speed_kmh(value: str) -> float | None:
    match = re.match(r"([0-9]{1,3})\s*(mph)?", value)
    return int(match[1]) * (1.609 if match[2] else 1) if match else None


def _get_speed_factor(tags: Tags, highway: Highway, way_type: WayType) -> float:
    if way_type == "cycleway" and tags.get("cycleway:surface") in SPEED_FACTOR_BY_SURFACE:
        return SPEED_FACTOR_BY_SURFACE[tags["cycleway:surface"]]
    default_surface = SURFACE_BY_TRACKTYPE.get(tags.get("tracktype", ""), highway.default_surface)
    factor = SPEED_FACTOR_BY_SURFACE.get(tags.get("surface", ""), SPEED_FACTOR_BY_SURFACE[default_surface])
    return min(factor, MAX_SPEED_FACTOR_BY_SMOOTHNESS.get(tags.get("smoothness", ""), 1))
