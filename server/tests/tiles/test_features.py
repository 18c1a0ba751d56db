import numpy as np
import pytest
from osmium.osm.mutable import Way

from chimeway.tiles.grid import TILE_SIZE_PT, TILE_SIZE_PX
from chimeway.tiles.themes import Theme
from tests.tiles.support import STREET, MapFixture, build_square, get_color, render_image

EAST_WEST = [(-300, 0), (300, 0)]
NORTH_SOUTH = [(0, -300), (0, 300)]
WATER = {"natural": "water"}
MISSING_NODE_ID = 9999


@pytest.mark.parametrize(
    ("tags", "role"),
    [
        (WATER, "water"),
        ({"leisure": "park"}, "park"),
        ({"landuse": "forest"}, "wood"),
        ({"building": "yes"}, "building"),
        ({"building": "yes", "location": "underground"}, "land"),
    ],
)
def test_area_has_the_color_of_its_layer(town, tags, role):
    town.add_way(build_square((0, 0), 100), tags)
    town.import_map()
    for theme in Theme:
        assert town.read_pixel((0, 0), theme=theme) == get_color(role, theme)


@pytest.mark.parametrize(
    ("tags", "role"),
    [
        (STREET, "street"),
        ({"highway": "primary"}, "main_road"),
        ({"highway": "cycleway"}, "cycleway"),
        ({"highway": "path", "bicycle": "designated"}, "cycleway"),
        ({**STREET, "bicycle_road": "yes"}, "cycle_lane"),
        ({"waterway": "river"}, "water"),
        ({"highway": "proposed"}, "land"),
    ],
)
def test_line_has_the_color_of_its_layer(town, tags, role):
    town.add_way(EAST_WEST, tags)
    town.import_map()
    assert town.read_pixel((0, 0)) == get_color(role)


def test_bridge_covers_a_more_important_road(town):
    town.add_way(EAST_WEST, {**STREET, "bridge": "yes"})
    town.add_way(NORTH_SOUTH, {"highway": "primary"})
    town.import_map()
    assert town.read_pixel((0, 0)) == get_color("street")


def test_street_covers_a_cycleway_in_a_tunnel(town):
    town.add_way(EAST_WEST, STREET)
    town.add_way(NORTH_SOUTH, {"highway": "cycleway", "tunnel": "yes"})
    town.import_map()
    assert town.read_pixel((0, 0)) == get_color("street")


def test_buildings_are_left_out_of_an_overview(town):
    town.add_way(build_square((0, 0), 100), {"building": "yes"})
    town.import_map()
    assert town.read_pixel((0, 0), zoom=13) == get_color("land")


def test_overlapping_areas_of_opposite_winding_stay_filled(town):
    town.add_way(build_square((0, 0), 100), WATER)
    town.add_way(build_square((20, 20), 100)[::-1], WATER)
    town.import_map()
    assert town.read_pixel((0, 0)) == get_color("water")


@pytest.mark.parametrize(("relation_tags", "outer_tags"), [(WATER, {}), ({}, WATER)])
def test_multipolygon_keeps_its_hole(town, relation_tags, outer_tags):
    outer_id = town.add_way(build_square((0, 0), 300), outer_tags)
    inner_id = town.add_way(build_square((0, 0), 100), {})
    members = [("w", outer_id, "outer"), ("w", inner_id, "inner")]
    town.add_relation(members, {"type": "multipolygon", **relation_tags})
    town.import_map()
    assert [town.read_pixel((0, 0)), town.read_pixel((200, 0))] == [get_color("land"), get_color("water")]


def test_river_clipped_to_two_banks_is_filled(town):
    bank_ids = [town.add_way([(-800, north_m), (800, north_m)], {}) for north_m in (-50, 50)]
    members = [("w", way_id, "outer") for way_id in [*bank_ids, 9999]]
    town.add_relation(members, {"type": "multipolygon", **WATER})
    town.import_map()
    assert town.read_pixel((0, 0)) == get_color("water")


def test_way_is_drawn_up_to_a_missing_node_and_not_across_it(town):
    first, second, third, fourth = (town.add_node((east_m, 0)) for east_m in (-300, -100, 100, 300))
    town.ways.append(Way(id=100, nodes=[first, second, MISSING_NODE_ID, third, fourth], tags=STREET))
    town.import_map()
    assert [town.read_pixel((-200, 0)), town.read_pixel((0, 0))] == [get_color("street"), get_color("land")]


def test_degenerate_objects_do_not_stop_the_import(town):
    town.add_way([(5, 5), (5, 5)], STREET)
    town.add_way([(5, 5), (9, 9), (9, 9), (5, 5)], {**WATER, "name": "Flat Pond"})
    town.add_way([(0, 0), (90, 90), (90, 0), (0, 50), (0, 0)], {"leisure": "park", "name": "Crossed Park"})
    town.add_way(build_square((500, 500), 50), WATER)
    town.add_relation([("w", 9999, "outer")], {"type": "multipolygon", **WATER})
    town.import_map()
    assert town.read_pixel((500, 500)) == get_color("water")


def test_sea_surrounds_an_island(town):
    town.add_way(build_square((0, 0), 1100), {"natural": "coastline"})
    town.import_map()
    assert [town.read_pixel((0, 0)), town.read_pixel((1300, 0))] == [get_color("land"), get_color("water")]


def test_polygon_split_along_tile_edges_has_no_seam(town):
    angles = np.linspace(0, 2 * np.pi, 5000, endpoint=False)
    radii = 950 + 20 * (np.arange(len(angles)) % 2)
    ring = list(zip((radii * np.cos(angles)).tolist(), (radii * np.sin(angles)).tolist(), strict=True))
    town.add_way([*ring, ring[0]], WATER)
    town.import_map()
    tile = town.find_tile((0, 0), 12)
    corners = [tile.to_points(town.project(position))[0] for position in ((-600, 600), (600, -600))]
    box = np.clip(np.ravel(corners) * TILE_SIZE_PX / TILE_SIZE_PT, 0, TILE_SIZE_PX).astype(int).tolist()
    assert [color for _, color in render_image(tile).crop(box).getcolors()] == [get_color("water")]


def test_edges_are_anti_aliased(town):
    town.add_way([(-300, -200), (300, 200)], {"highway": "cycleway"})
    town.import_map()
    assert len(render_image(town.find_tile((0, 0), 17)).getcolors()) > 4


def test_tile_is_transparent_outside_the_region(town):
    town.import_map()
    alphas = render_image(town.find_tile((0, 0), 10)).getchannel("A").getextrema()
    assert alphas == (0, 255)


def test_tile_shows_the_features_of_each_overlapping_region(town, tmp_path):
    town.add_way(build_square((0, 0), 10), WATER)
    town.import_map()
    neighbour = MapFixture(tmp_path, town.origin_lon)
    neighbour.add_way(build_square((40, 0), 10), {"leisure": "park"})
    neighbour.import_map("tiles neighbour")
    assert [town.read_pixel((0, 0)), town.read_pixel((40, 0))] == [get_color("water"), get_color("park")]
