import pytest

from chimeway.regions.extent import measure_extent
from tests.support.osm_file import OsmFile

ROAD = {"highway": "residential"}


def add_town(osm_file, east_m, road_count):
    for index in range(road_count):
        osm_file.add_way([(east_m, index * 10), (east_m + 500, index * 10)], ROAD)


def measure_east_limit(osm_file, tmp_path):
    return measure_extent(osm_file.write(tmp_path / "extract.osm.pbf")).bbox[2]


def approximate_lon(osm_file, east_m):
    return pytest.approx(osm_file.to_coordinate((east_m, 0))["lon"], abs=1e-6)


@pytest.fixture
def town():
    osm_file = OsmFile()
    add_town(osm_file, 0, 300)
    return osm_file


def test_ignores_a_stray_road(town, tmp_path):
    add_town(town, 400_000, 1)
    assert measure_east_limit(town, tmp_path) == approximate_lon(town, 500)


def test_ignores_objects_that_are_not_roads(town, tmp_path):
    town.add_way([(500, 0), (90_000, 0)], {"route": "ferry"})
    town.add_node((95_000, 0), {"place": "city"})
    assert measure_east_limit(town, tmp_path) == approximate_lon(town, 500)


def test_covers_a_remote_village(town, tmp_path):
    add_town(town, 80_000, 25)
    assert measure_east_limit(town, tmp_path) == approximate_lon(town, 80_500)


def test_covers_a_single_long_road_out_of_town(town, tmp_path):
    town.add_way([(500, 0), (60_000, 0)], ROAD)
    town.add_way([(60_000, 0), (120_000, 0)], ROAD)
    assert measure_east_limit(town, tmp_path) == approximate_lon(town, 120_000)


def test_covers_the_bend_of_a_road(town, tmp_path):
    town.add_way([(500, 0), (3000, 50), (500, 100)], ROAD)
    assert measure_east_limit(town, tmp_path) == approximate_lon(town, 3000)


def test_covers_the_known_nodes_of_a_clipped_road(town, tmp_path):
    town.add_way([(500, 0), (2000, 0), (4000, 0)], ROAD)
    del town.nodes[(4000, 0)]
    assert measure_east_limit(town, tmp_path) == approximate_lon(town, 2000)


def test_center_is_on_a_road_and_not_between_two_towns(town, tmp_path):
    add_town(town, 80_000, 300)
    extent = measure_extent(town.write(tmp_path / "extract.osm.pbf"))
    assert extent.center_lon in (approximate_lon(town, 0), approximate_lon(town, 80_000))
