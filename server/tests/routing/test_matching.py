import random

import pytest
import shapely

from chimeway.routing.schemas import MAX_TRACK_POINT_COUNT
from tests.routing.network import MAIN_ROAD, STREET, get_error_code, list_maneuvers

STAIRCASE = [(0, 0), (600, 0), (600, 400), (200, 400), (200, 800)]


@pytest.fixture
def grid(network):
    network.add_grid(5, 200)
    return network


def match_route(network, positions):
    response = network.request_match(positions)
    assert response.status_code == 200, response.text
    (route,) = response.json()["routes"]
    return route


def record_track(corners, noise_m=0):
    generator = random.Random(1)
    points = shapely.LineString(corners).segmentize(10).coords
    return [(x + generator.gauss(0, noise_m), y + generator.gauss(0, noise_m)) for x, y in points]


@pytest.mark.parametrize(
    "track",
    [STAIRCASE, record_track(STAIRCASE), record_track(STAIRCASE, 8)],
    ids=["corners", "dense", "noisy"],
)
def test_track_is_followed_with_its_turns(grid, track):
    route = match_route(grid, track)

    assert list_maneuvers(route) == ["turnLeft", "turnLeft", "turnRight"]
    assert route["distanceM"] == pytest.approx(1800, abs=30)


def test_loop_is_followed_all_the_way_round(grid):
    route = match_route(grid, record_track([(100, 0), (400, 0), (400, 400), (0, 400), (0, 0), (100, 0)]))

    assert route["distanceM"] == 1600


def test_out_and_back_has_a_u_turn_at_its_tip(grid):
    route = match_route(grid, record_track([(0, 0), (500, 0), (0, 0)]))

    assert list_maneuvers(route) == ["uTurn"]
    assert route["distanceM"] == pytest.approx(1000, abs=60)


def test_stop_with_scattered_fixes_adds_no_steps(grid):
    generator = random.Random(2)
    stop = [(200 + generator.gauss(0, 8), generator.gauss(0, 8)) for _ in range(300)]
    track = [*record_track([(0, 0), (200, 0)]), *stop, *record_track([(200, 0), (600, 0)])]

    assert list_maneuvers(match_route(grid, track)) == []


def test_single_outlier_is_skipped(grid):
    track = record_track([(0, 0), (800, 0)])
    track[30] = (300, 90)

    assert match_route(grid, track)["distanceM"] == 800


def test_track_on_a_main_road_stays_on_it(network):
    network.add_way([(0, 0), (2000, 0)], MAIN_ROAD)
    network.add_way([(0, 0), (0, 45), (2000, 45), (2000, 0)], STREET)

    assert match_route(network, [(0, 0), (2000, 0)])["cycleSharePct"] == 0


def test_via_points_are_joined_by_calm_ways(network):
    network.add_way([(0, 0), (500, 100), (1000, 0)], MAIN_ROAD)
    network.add_way([(0, 0), (500, -300), (1000, 0)], STREET)

    assert match_route(network, [(0, 0), (1000, 0)])["cycleSharePct"] == 100


def test_track_that_leaves_the_network_has_no_route(network):
    network.add_way([(0, 0), (1000, 0), (1000, 1000)], STREET)

    track = record_track([(0, 0), (200, 0), (200, 800), (1000, 800)])

    assert get_error_code(network.request_match(track)) == "no_route"


def test_track_against_a_long_one_way_has_no_route(network):
    network.add_way([(0, 0), (1000, 0), (1000, 300), (0, 300), (0, 0)], STREET | {"oneway": "yes"})

    assert get_error_code(network.request_match(record_track([(900, 0), (100, 0)]))) == "no_route"


def test_track_that_leaves_the_region_is_outside_coverage(grid):
    assert get_error_code(grid.request_match([(0, 0), (5000, 0)])) == "outside_coverage"


def test_track_past_the_length_limit_is_refused(grid):
    assert get_error_code(grid.request_match([(0, 0), (800, 0)] * 700)) == "max_distance_exceeded"


@pytest.mark.parametrize("point_count", [1, MAX_TRACK_POINT_COUNT + 1])
def test_point_count_outside_the_limits_is_refused(grid, point_count):
    assert get_error_code(grid.request_match([(0, 0)] * point_count)) == "invalid_request"


def test_track_at_the_point_limit_is_matched(grid):
    track = [(800 * index / (MAX_TRACK_POINT_COUNT - 1), 0) for index in range(MAX_TRACK_POINT_COUNT)]

    assert match_route(grid, track)["distanceM"] == 800
