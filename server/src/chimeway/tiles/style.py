"""How each layer is painted. Each table is in drawing order; widths are in points, by zoom."""

from typing import NamedTuple

import numpy as np

from chimeway.tiles.grid import MAX_ZOOM

STYLE_VERSION = 4
"""Part of each tile's cache key and ETag. Increment it when a change alters the rendered image."""

BRIDGE_MIN_ZOOM = 15
BUILDING_OUTLINE_MIN_ZOOM = 17
TUNNEL_OPACITY = 0.4

Widths = dict[int, float]


class Fill(NamedTuple):
    layer: str
    color: str
    max_zoom: int = MAX_ZOOM


class Stroke(NamedTuple):
    layer: str
    color: str
    widths: Widths
    casing_color: str | None = None
    dashes_pt: tuple[float, float] | None = None
    min_zoom: int = 0
    max_zoom: int = MAX_ZOOM
    is_road_marking: bool = False
    """The line repeats a road of another layer, so it has flat ends and no bridge deck of its own."""


def interpolate_width(widths: Widths, zoom: int) -> float:
    """Interpolate geometrically between the zooms of `widths`, and hold the end values beyond them."""
    return float(np.exp(np.interp(zoom, list(widths), np.log(list(widths.values())))))


CASING_WIDTHS = {11: 0.3, 14: 0.5, 17: 0.75}
BRIDGE_CASING_WIDTHS = {15: 0.7, 17: 1.25}
STREET_WIDTHS = {12: 0.6, 13: 1.2, 14: 2.4, 15: 4.4, 16: 7, 17: 11, 19: 28}
TERTIARY_WIDTHS = {11: 0.8, 13: 2.2, 14: 3.6, 15: 5.6, 16: 8.5, 17: 13, 19: 34}
SECONDARY_WIDTHS = {10: 0.8, 12: 1.8, 14: 4, 15: 6, 16: 9, 17: 14, 19: 38}
PRIMARY_WIDTHS = {8: 0.7, 10: 1.2, 12: 2.2, 14: 4.4, 15: 6.6, 16: 10, 17: 15, 19: 42}
LINK_WIDTHS = {12: 0.7, 14: 2.2, 16: 6, 17: 9, 19: 26}
CYCLEWAY_WIDTHS = {12: 0.65, 13: 0.9, 14: 1.2, 15: 1.5, 16: 2, 17: 2.6, 19: 5}

GROUND = (
    Fill("built_up", "built_up", max_zoom=14),
    Fill("farmland", "farmland"),
    Fill("industrial", "industrial"),
    Fill("campus", "campus"),
    Fill("grass", "grass"),
    Fill("park", "park"),
    Fill("wood", "wood"),
    Fill("sand", "sand"),
    Fill("pitch", "pitch"),
    Fill("sea", "water"),
    Stroke("stream", "water", {14: 0.7, 17: 2, 19: 4}),
    Stroke("canal", "water", {11: 0.5, 14: 1.8, 17: 6, 19: 14}),
    Stroke("river", "water", {8: 0.6, 12: 1.6, 14: 3, 17: 9, 19: 20}),
    Fill("water", "water"),
    Stroke("ferry", "ferry", {10: 0.6, 16: 1.2}, dashes_pt=(4, 3)),
    Fill("deck", "land"),
    Stroke("pier", "land", {15: 1, 19: 10}),
    Fill("plaza", "plaza"),
    Stroke("taxiway", "runway", {13: 1, 19: 50}),
    Stroke("runway", "runway", {10: 1.2, 13: 4, 18: 90}),
    Fill("building", "building"),
)


def _add_cycle_lanes(widths: Widths) -> Widths:
    """Return the width of a road plus a cycle lane on each side."""
    return {
        zoom: interpolate_width(widths, zoom) + 1.3 * interpolate_width(CYCLEWAY_WIDTHS, zoom)
        for zoom in range(15, MAX_ZOOM + 1)
    }


# Drawn once per level, from tunnels up to the highest bridge: all casings, then all fills.
NETWORK = (
    Stroke("sidewalk", "plaza", {18: 2.5, 19: 4}),
    Stroke("footway", "footway", {15: 0.6, 17: 1, 19: 1.6}, dashes_pt=(2.5, 2)),
    Stroke("steps", "footway", {16: 2.2, 19: 7}, dashes_pt=(1, 1.2)),
    Stroke("track", "footway", {13: 0.4, 17: 1.4, 19: 2.4}, dashes_pt=(5, 2)),
    Stroke("street_cycle_lane", "cycle_lane", _add_cycle_lanes(STREET_WIDTHS), is_road_marking=True),
    Stroke("tertiary_cycle_lane", "cycle_lane", _add_cycle_lanes(TERTIARY_WIDTHS), is_road_marking=True),
    Stroke("secondary_cycle_lane", "cycle_lane", _add_cycle_lanes(SECONDARY_WIDTHS), is_road_marking=True),
    Stroke("primary_cycle_lane", "cycle_lane", _add_cycle_lanes(PRIMARY_WIDTHS), is_road_marking=True),
    Stroke("driveway", "street", {17: 3, 19: 9}, "street_casing"),
    Stroke("service", "street", {14: 1, 15: 1.8, 16: 3.2, 17: 5.5, 19: 15}, "street_casing"),
    Stroke("pedestrian", "pedestrian", {14: 1.6, 15: 3, 17: 8, 19: 20}, "street_casing"),
    Stroke("street", "street", STREET_WIDTHS, max_zoom=13),
    Stroke("street", "street", STREET_WIDTHS, "street_casing", min_zoom=14),
    Stroke("main_link", "main_road", LINK_WIDTHS, "main_road_casing"),
    Stroke("motorway_link", "motorway", LINK_WIDTHS, "motorway_casing"),
    Stroke("tertiary", "tertiary", TERTIARY_WIDTHS, "street_casing"),
    Stroke("secondary", "main_road", SECONDARY_WIDTHS, "main_road_casing"),
    Stroke("primary", "main_road", PRIMARY_WIDTHS, "main_road_casing"),
    Stroke("motorway", "motorway", {5: 0.5, 8: 1.1, 12: 2.4, 14: 4.4, 17: 16, 19: 46}, "motorway_casing"),
    Stroke("tram", "tram", {15: 0.6, 19: 1.6}),
    Stroke("rail", "rail", {10: 0.5, 14: 0.7, 16: 1, 19: 2}),
    Stroke("rail", "rail", {16: 3, 19: 7}, dashes_pt=(0.8, 9), min_zoom=16),
    Stroke("shared_path", "distant_cycleway", {15: 1, 17: 1.7, 19: 3}, dashes_pt=(3.5, 2)),
    Stroke("cycle_street", "distant_cycleway", CYCLEWAY_WIDTHS, max_zoom=14),
    Stroke(
        "cycle_street", "cycle_lane", {15: 2.8, 16: 4.6, 17: 7.5, 19: 21}, min_zoom=15, is_road_marking=True
    ),
    Stroke("cycleway", "distant_cycleway", CYCLEWAY_WIDTHS, max_zoom=14),
    Stroke("cycleway", "cycleway", CYCLEWAY_WIDTHS, min_zoom=15),
)
