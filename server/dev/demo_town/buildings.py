"""Lines the streets with numbered buildings, and assigns the venues to them."""

import itertools
import math
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from random import Random

import numpy as np
import shapely
from shapely import Point, Polygon, STRtree

from dev.demo_town.geometry import Feature, Way, create_rectangle
from dev.demo_town.layout import INNER_TOWN, OLD_TOWN, TOWN_NAME
from dev.demo_town.sites import VENUES

STREET_CLEARANCE_M = 5


@dataclass(frozen=True)
class HouseStyle:
    plot_width_m: float
    gap_m: float
    setback_m: float
    min_depth_m: float
    max_depth_m: float


OLD_TOWN_STYLE = HouseStyle(plot_width_m=15, gap_m=1, setback_m=6, min_depth_m=12, max_depth_m=21)
TERRACE_STYLE = HouseStyle(plot_width_m=26, gap_m=3, setback_m=9, min_depth_m=11, max_depth_m=14)
SUBURB_STYLE = HouseStyle(plot_width_m=28, gap_m=11, setback_m=12, min_depth_m=10, max_depth_m=14)


def create_houses(ways: list[Way], housing_blocks: list[Polygon], random: Random) -> list[Feature]:
    streets = [way for way in ways if "name" in way.tags and way.tags["highway"] != "cycleway"]
    candidates = [house for street in streets for house in generate_candidates(street, random)]
    footprints = np.array([house.geometry for house in candidates])

    is_kept = np.zeros(len(candidates), dtype=bool)
    plots = shapely.buffer(np.array(housing_blocks), -STREET_CLEARANCE_M)
    is_kept[STRtree(footprints).query(plots, "contains")[1]] = True
    lines = [way.line for way in ways]
    is_kept[STRtree(footprints).query(lines, "dwithin", STREET_CLEARANCE_M)[1]] = False
    for first, second in STRtree(footprints).query(footprints, "intersects").T.tolist():
        if first < second and is_kept[first]:
            is_kept[second] = False

    houses = [house for house, keep in zip(candidates, is_kept, strict=True) if keep]
    assign_house_numbers(houses)
    assign_venues(houses)
    return houses


def choose_style(position: Point) -> HouseStyle:
    if OLD_TOWN.contains(position):
        return OLD_TOWN_STYLE
    return TERRACE_STYLE if INNER_TOWN.contains(position) else SUBURB_STYLE


def generate_candidates(street: Way, random: Random) -> Iterator[Feature]:
    """Yield a house for each plot on both sides of `street`."""
    style = choose_style(street.line.centroid)
    distances_m = np.arange(STREET_CLEARANCE_M + 1, street.line.length, style.plot_width_m)
    plot_corners = shapely.get_coordinates(shapely.line_interpolate_point(street.line, distances_m)).tolist()
    for (x1, y1), (x2, y2) in itertools.pairwise(plot_corners):
        angle = math.atan2(y2 - y1, x2 - x1)
        for side in (1, -1):
            depth_m = random.uniform(style.min_depth_m, style.max_depth_m)
            offset_m = side * (style.setback_m + depth_m / 2)
            center = ((x1 + x2) / 2 - offset_m * math.sin(angle), (y1 + y2) / 2 + offset_m * math.cos(angle))
            width_m = style.plot_width_m - style.gap_m * random.uniform(1, 1.4)
            tags = {
                "building": "yes",
                "addr:street": street.tags["name"],
                "addr:city": TOWN_NAME,
                "addr:country": "GB",
            }
            yield Feature(create_rectangle(center, angle, width_m, depth_m), tags)


def assign_house_numbers(houses: list[Feature]) -> None:
    counts = Counter[str]()
    for house in houses:
        street_name = house.tags["addr:street"]
        counts[street_name] += 1
        house.tags["addr:housenumber"] = str(counts[street_name])


def assign_venues(houses: list[Feature]) -> None:
    tree = STRtree([house.geometry for house in houses])
    for venue in VENUES:
        houses[tree.nearest(Point(venue.position))].tags |= venue.tags | {"name": venue.name}
