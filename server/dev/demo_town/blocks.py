"""Divides districts into blocks by recursive cuts. Each cut becomes a street, a lane or a field boundary."""

import math
from dataclasses import dataclass
from enum import Enum, auto
from random import Random

import numpy as np
from shapely import LineString, Polygon
from shapely.ops import split, substring

from dev.demo_town import names
from dev.demo_town.geometry import Way, list_lines, list_polygons, measure_box
from dev.demo_town.layout import BUILT_UP_AREA, INNER_TOWN, OLD_TOWN
from dev.demo_town.sites import Site, find_site

MIN_RURAL_LANE_AREA_M2 = 900_000
MAX_FIELD_AREA_M2 = 150_000
MIN_BLOCK_AREA_M2 = 2500


class Zone(Enum):
    OLD_TOWN = auto()
    TERRACES = auto()
    SUBURB = auto()
    COUNTRYSIDE = auto()


@dataclass(frozen=True)
class ZoneRules:
    max_block_length_m: float
    max_block_width_m: float
    angle_deviation: float
    max_bend: float
    """The sideways deflection of a cut's ends, as a fraction of its length."""
    dead_end_probability: float


ZONE_RULES = {
    Zone.OLD_TOWN: ZoneRules(185, 105, 0.17, 0.1, 0),
    Zone.TERRACES: ZoneRules(400, 125, 0.03, 0.03, 0.1),
    Zone.SUBURB: ZoneRules(460, 155, 0.08, 0.13, 0.5),
    Zone.COUNTRYSIDE: ZoneRules(math.inf, math.inf, 0.12, 0.08, 0),
}


@dataclass(frozen=True)
class Block:
    polygon: Polygon
    zone: Zone
    site: Site | None = None


def get_zone(polygon: Polygon) -> Zone:
    if OLD_TOWN.contains(polygon.centroid):
        return Zone.OLD_TOWN
    if INNER_TOWN.contains(polygon.centroid):
        return Zone.TERRACES
    return Zone.SUBURB if (polygon & BUILT_UP_AREA).area > min(polygon.area / 2, 45_000) else Zone.COUNTRYSIDE


class StreetPlan:
    """Accumulates the blocks and the streets of the districts that are passed to `subdivide_area`."""

    def __init__(self, random: Random) -> None:
        self.random = random
        self.blocks: list[Block] = []
        self.streets: list[Way] = []
        self.old_town_names = names.generate_names(names.OLD_TOWN_STEMS, names.OLD_TOWN_SUFFIXES, random)
        self.street_names = names.generate_names(
            names.RESIDENTIAL_STEMS, names.THROUGH_STREET_SUFFIXES, random
        )
        self.dead_end_names = names.generate_names(names.RESIDENTIAL_STEMS, names.DEAD_END_SUFFIXES, random)
        self.lane_names = names.generate_names(names.RESIDENTIAL_STEMS, ("Lane",), random)

    def subdivide_area(self, polygon: Polygon) -> None:
        zone = get_zone(polygon)
        site = find_site(polygon)
        is_site = site is not None and polygon.area <= site.max_area_m2
        cut = None if is_site or is_single_block(polygon, zone) else self.choose_cut(polygon, zone)
        if cut is None:
            self.blocks.append(Block(polygon, zone, site))
            return
        parts = list_polygons(split(polygon, cut))
        is_last_cut = all(is_single_block(part, zone) for part in parts)
        for line in list_lines(cut & polygon):
            self.add_street(line, zone, polygon.area, is_last_cut)
        for part in parts:
            self.subdivide_area(part)

    def choose_cut(self, polygon: Polygon, zone: Zone) -> LineString | None:
        """Return a slightly bent line that divides `polygon` into two blocks of usable size."""
        rules, box = ZONE_RULES[zone], measure_box(polygon)
        is_lengthwise = (
            1.25 * rules.max_block_width_m < box.width_m and box.length_m < 1.2 * rules.max_block_length_m
        )
        span_m, depth_m = (box.length_m, box.width_m) if is_lengthwise else (box.width_m, box.length_m)
        for _ in range(8):
            angle = (
                box.angle
                + (0 if is_lengthwise else math.pi / 2)
                + self.random.gauss(0, rules.angle_deviation)
            )
            direction = np.array([math.cos(angle), math.sin(angle)])
            normal = np.array([-direction[1], direction[0]])
            along = np.linspace(-1.2, 1.2, max(9, round(span_m / 14)))
            bend = self.random.uniform(-rules.max_bend, rules.max_bend) * np.cos(along * math.pi)
            across_m = bend * min(span_m, depth_m) + self.random.uniform(-0.08, 0.08) * depth_m
            cut = LineString(
                polygon.centroid.coords[0] + np.outer(along * span_m, direction) + np.outer(across_m, normal)
            )
            parts = list_polygons(split(polygon, cut))
            if len(parts) == 2 and min(part.area for part in parts) > MIN_BLOCK_AREA_M2:
                return cut
        return None

    def add_street(self, line: LineString, zone: Zone, area_m2: float, is_last_cut: bool) -> None:
        if zone is Zone.OLD_TOWN:
            highway = self.random.choice(["residential", "residential", "living_street"])
            self.streets.append(Way(line, {"highway": highway, "name": next(self.old_town_names)}))
        elif area_m2 > MIN_RURAL_LANE_AREA_M2:
            self.streets.append(Way(line, {"highway": "unclassified", "name": next(self.lane_names)}))
        elif zone is Zone.COUNTRYSIDE:
            if area_m2 > MIN_RURAL_LANE_AREA_M2 / 2 and self.random.random() < 0.4:
                self.streets.append(Way(line, {"highway": "track", "surface": "compacted"}))
        elif is_last_cut and self.random.random() < ZONE_RULES[zone].dead_end_probability:
            dead_end = LineString(substring(line, 0, 0.7, normalized=True).coords)
            self.streets.append(Way(dead_end, {"highway": "residential", "name": next(self.dead_end_names)}))
        else:
            self.streets.append(Way(line, {"highway": "residential", "name": next(self.street_names)}))


def is_single_block(polygon: Polygon, zone: Zone) -> bool:
    if zone is Zone.COUNTRYSIDE:
        return polygon.area < MAX_FIELD_AREA_M2
    rules, box = ZONE_RULES[zone], measure_box(polygon)
    return (
        box.length_m < rules.max_block_length_m
        and polygon.area / box.length_m < 1.1 * rules.max_block_width_m
    )
