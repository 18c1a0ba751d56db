"""Fills blocks with parks, woods, fields and campuses."""

from random import Random

import numpy as np
from shapely import MultiLineString, Point, Polygon

from dev.demo_town.blocks import Block, Zone
from dev.demo_town.geometry import (
    Feature,
    Position,
    Tags,
    Way,
    create_curve,
    create_rectangle,
    list_lines,
    list_polygons,
    measure_box,
)
from dev.demo_town.sites import PARK, WOOD

VERGE_WIDTH_M = 8
MIN_POND_PARK_AREA_M2 = 120_000
MIN_HOUSING_AREA_M2 = 3200
FIELD_TAGS = [{"landuse": "farmland"}] * 9 + [{"landuse": "meadow"}] * 2 + [WOOD]


def is_housing(block: Block) -> bool:
    return (
        block.site is None and block.zone is not Zone.COUNTRYSIDE and block.polygon.area > MIN_HOUSING_AREA_M2
    )


def create_land_use(block: Block, random: Random) -> list[Feature]:
    if block.site:
        tags = block.site.tags | {"name": block.site.name}
    elif block.zone is Zone.COUNTRYSIDE:
        tags = random.choice(FIELD_TAGS)
    else:
        tags = {"landuse": "residential" if is_housing(block) else "grass"}
    interior = block.polygon.buffer(-VERGE_WIDTH_M - 6).buffer(6, quad_segs=3).simplify(1)
    parts = list_polygons(interior)
    return [Feature(max(parts, key=lambda part: part.area), dict(tags))] if parts else []


def create_site_details(block: Block, random: Random) -> tuple[list[Way], list[Feature]]:
    """Return the paths of a site, and its pond or buildings."""
    if block.site is None:
        return [], []
    polygon, tags = block.polygon, block.site.tags
    if tags in (PARK, WOOD):
        ponds = (
            [create_pond(polygon, random)] if tags == PARK and polygon.area > MIN_POND_PARK_AREA_M2 else []
        )
        paths = create_paths(polygon, ponds, {"highway": "cycleway"}, random)
        return paths, [Feature(pond, {"natural": "water", "water": "pond"}) for pond in ponds]
    if tags.get("landuse") in ("cemetery", "allotments"):
        return create_paths(polygon, [], {"highway": "footway"}, random), []
    drives = create_paths(polygon, [], {"highway": "service"}, random)
    return drives, create_large_buildings(polygon, drives, random)


def create_pond(park: Polygon, random: Random) -> Polygon:
    angles = np.linspace(0, 2 * np.pi, 7, endpoint=False)
    center = park.centroid
    mean_radius_m = park.exterior.distance(center) * 0.35
    radii_m = [mean_radius_m * random.uniform(0.6, 1.4) for _ in angles]
    shore: list[Position] = [
        (center.x + radius_m * np.cos(angle), center.y + radius_m * np.sin(angle))
        for angle, radius_m in zip(angles, radii_m, strict=True)
    ]
    return Polygon(create_curve([*shore, shore[0]], step_m=10))


def create_paths(site: Polygon, ponds: list[Polygon], tags: Tags, random: Random) -> list[Way]:
    """Return curved paths from the site's boundary to its centre, or to a loop around its pond."""
    center = site.centroid
    loops = [pond.convex_hull.buffer(22, quad_segs=4) for pond in ponds]
    lines = [line for loop in loops for line in list_lines(loop.boundary)]
    entrance_count = 4 if ponds else 3
    for index in range(entrance_count):
        entrance = site.exterior.interpolate(
            (index + random.uniform(0.3, 0.7)) / entrance_count, normalized=True
        )
        bend = random.uniform(-0.12, 0.12)
        middle = (
            (entrance.x + center.x) / 2 + bend * (entrance.y - center.y),
            (entrance.y + center.y) / 2 - bend * (entrance.x - center.x),
        )
        path = create_curve([(entrance.x, entrance.y), middle, (center.x, center.y)], step_m=15)
        lines += list_lines(path - loops[0] if loops else path)
    return [Way(line, dict(tags)) for line in lines]


def create_large_buildings(site: Polygon, drives: list[Way], random: Random) -> list[Feature]:
    box, center = measure_box(site), site.centroid
    free_area = site.buffer(-14) - MultiLineString([drive.line for drive in drives]).buffer(8)
    cos, sin = np.cos(box.angle), np.sin(box.angle)
    buildings = []
    for along_m in np.arange(-box.length_m, box.length_m, 62):
        for across_m in np.arange(-box.width_m, box.width_m, 44):
            position = (center.x + along_m * cos - across_m * sin, center.y + along_m * sin + across_m * cos)
            if not free_area.contains(Point(position)):
                continue
            footprint = create_rectangle(position, box.angle, random.uniform(30, 56), random.uniform(18, 36))
            if free_area.contains(footprint):
                buildings.append(Feature(footprint, {"building": "yes"}))
    return buildings
