import numpy as np
import pytest
import shapely
from hypothesis import given
from hypothesis import strategies as st

from chimeway.tiles.coastline import build_sea
from chimeway.tiles.grid import Bounds

COVERAGE = Bounds(-1000, -1000, 1000, 1000)
WEST_HALF = shapely.box(-1000, -1000, 0, 1000)


def build_sea_area(*coastlines, land_points=()):
    lines = np.array([shapely.LineString(coastline) for coastline in coastlines], dtype=object)
    return shapely.union_all(build_sea(lines, COVERAGE, np.reshape(land_points, (-1, 2))))


@pytest.mark.parametrize(
    "coastlines",
    [
        pytest.param([[(0, 2000), (0, -2000)]], id="crosses the region"),
        pytest.param([[(0, 800), (0, -800)]], id="ends inside the region"),
        pytest.param([[(0, 2000), (0, 100)], [(0, -100), (0, -2000)]], id="has a gap"),
    ],
)
def test_sea_is_on_the_right_of_a_southward_coastline(coastlines):
    assert build_sea_area(*coastlines).equals(WEST_HALF)


def test_offshore_island_is_land():
    island = shapely.box(-600, -100, -400, 100, ccw=True)
    sea = build_sea_area([(0, 2000), (0, -2000)], island.exterior.coords)
    assert sea.equals(WEST_HALF.difference(island))


def test_short_headland_is_not_closed_into_an_island():
    sea = build_sea_area([(-600, 100), (-650, 0), (-600, -100)])
    assert [sea.contains(shapely.Point(x, 0)) for x in (-900, 0)] == [True, False]


def test_reversed_coastline_does_not_flood_the_streets():
    assert build_sea_area([(0, -2000), (0, 2000)], land_points=[(300, 0), (500, 200)]).is_empty


def test_region_without_a_coastline_has_no_sea():
    assert build_sea_area().is_empty


def test_stray_coastline_outside_the_region_adds_no_sea():
    assert build_sea_area([(5000, 0), (5000, 100)]).is_empty


@given(st.lists(st.integers(-900, 900), min_size=2, max_size=12))
def test_reversing_a_coastline_swaps_land_and_sea(offsets):
    coastline = list(zip(offsets, np.linspace(1000, -1000, len(offsets)), strict=True))
    sea, reversed_sea = build_sea_area(coastline), build_sea_area(coastline[::-1])
    assert sea.area + reversed_sea.area == pytest.approx(2000**2)
    assert sea.intersection(reversed_sea).area == pytest.approx(0, abs=1)
