import random
from itertools import combinations

import numpy as np
import pytest
import shapely
import skia

from chimeway.database import create_session
from chimeway.tiles.grid import TILE_SIZE_PT, Bounds, Tile, get_metres_per_point, iterate_tiles
from chimeway.tiles.labels.painter import paint_label
from chimeway.tiles.queries import load_labels
from chimeway.tiles.themes import THEME_COLORS, Theme
from tests.tiles.support import STREET, MapFixture, build_square, create_job, get_color, render_image

INK_CANVAS_SIZE_PT = 4 * TILE_SIZE_PT


def load_labels_by_tile(town, zoom):
    area = Bounds(*town.project((-1000, -1000))[0], *town.project((1000, 1000))[0])
    with create_session() as session:
        return {
            tile: load_labels(session, tile, list(create_job(tile).coverages))
            for tile in iterate_tiles(area, zoom)
        }


def list_labels(town, zoom):
    return list({label for labels in load_labels_by_tile(town, zoom).values() for label in labels})


def find_ink(label, corner_tile):
    """Return the (x, y) points that `label` paints, from the top left corner of `corner_tile`."""
    pixels = np.zeros((INK_CANVAS_SIZE_PT, INK_CANVAS_SIZE_PT, 4), dtype=np.uint8)
    paint_label(skia.Canvas(pixels), corner_tile, THEME_COLORS[Theme.LIGHT], label)
    return {(x, y) for y, x in np.argwhere(pixels[:, :, 3]).tolist()}


def add_random_names(town, seed):
    generator = random.Random(seed)

    def pick_position():
        return generator.randint(-900, 900), generator.randint(-900, 900)

    for number in range(25):
        town.add_way([pick_position() for _ in range(3)], {**STREET, "name": f"Street {seed}-{number}"})
        town.add_node(pick_position(), {"railway": "station", "name": f"Station of line {seed}-{number}"})


@pytest.fixture(params=["one region", "two regions"])
def crowded_town(request, town, tmp_path):
    add_random_names(town, seed=1)
    town.import_map()
    if request.param == "two regions":
        neighbour = MapFixture(tmp_path, town.origin_lon)
        add_random_names(neighbour, seed=2)
        neighbour.import_map("tiles neighbour")
    return town


def test_labels_do_not_overlap(crowded_town):
    corner_tile = crowded_town.find_tile((-1000, 1000), 15)
    inks = [find_ink(label, corner_tile) for label in list_labels(crowded_town, 15)]
    assert sum(map(bool, inks)) > 15
    assert all(first.isdisjoint(second) for first, second in combinations(inks, 2))


def test_label_is_drawn_by_each_tile_that_it_reaches_into(crowded_town):
    labels_by_tile = load_labels_by_tile(crowded_town, 15)
    corner = min(labels_by_tile)
    reached_tiles = {
        label: {Tile(15, corner.x + x // TILE_SIZE_PT, corner.y + y // TILE_SIZE_PT) for x, y in ink}
        for label in list_labels(crowded_town, 15)
        if (ink := find_ink(label, corner))
    }
    assert any(len(tiles) > 1 for tiles in reached_tiles.values())
    for label, tiles in reached_tiles.items():
        assert all(label in labels_by_tile[tile] for tile in tiles & labels_by_tile.keys())


def test_street_name_follows_its_street_from_west_to_east(town):
    positions = [(300, 200), (0, 20), (-300, -100)]
    town.add_way(positions, {**STREET, "name": "Bell Street"})
    town.import_map()
    [label] = list_labels(town, 15)
    street = shapely.LineString([town.project(position)[0] for position in positions])
    assert street.buffer(get_metres_per_point(15)).contains(label.geometry)
    assert label.geometry.coords[0][0] < label.geometry.coords[-1][0]


def test_name_is_not_bent_around_a_corner(town):
    town.add_way([(-130, 0), (0, 0), (0, 130)], {**STREET, "name": "Long Corner Road"})
    town.import_map()
    assert list_labels(town, 15) == []


def test_short_ways_of_one_street_share_a_label(town):
    for east_m in range(-200, 200, 20):
        town.add_way([(east_m, 0), (east_m + 20, 0)], {**STREET, "name": "Bell Street"})
    town.import_map()
    assert [label.text for label in list_labels(town, 15)] == ["Bell Street"]


@pytest.mark.parametrize(
    ("zoom", "expected_texts"), [(10, {"Bellford"}), (16, {"Green Park", "Bell Street"})]
)
def test_names_appear_at_their_zooms(town, zoom, expected_texts):
    town.add_node((0, 0), {"place": "town", "name": "Bellford"})
    town.add_way(build_square((500, 500), 100), {"leisure": "park", "name": "Green Park"})
    town.add_way([(-300, -500), (300, -500)], {**STREET, "name": "Bell Street"})
    town.import_map()
    assert {label.text for label in list_labels(town, zoom)} == expected_texts


def test_larger_town_wins_a_collision(town):
    town.add_node((0, 0), {"place": "town", "name": "Small", "population": "900"})
    town.add_node((50, 0), {"place": "town", "name": "Large", "population": "90000"})
    town.import_map()
    assert [label.text for label in list_labels(town, 11)] == ["Large"]


def test_name_in_two_regions_is_labelled_once(town):
    town.add_node((0, 0), {"place": "town", "name": "Bellford"})
    town.import_map()
    town.import_map("tiles copy")
    tile = town.find_tile((0, 0), 12)
    assert [label.text for label in load_labels_by_tile(town, 12)[tile]] == ["Bellford"]


@pytest.mark.parametrize("name", ["Bellford", "Москва", "נתניה", "北京"])
def test_tile_shows_a_name(town, name):
    town.add_node((0, 0), {"place": "city", "name": name})
    town.import_map()
    colors = {color for _, color in render_image(town.find_tile((0, 0), 12)).getcolors()}
    assert get_color("place_text") in colors
