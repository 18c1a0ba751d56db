from itertools import combinations, pairwise

import pytest

from chimeway.routing import planner
from tests.routing.network import MAIN_ROAD, STREET

START, END = (0, 0), (2000, 0)


def add_branch(network, offset_m, tags=STREET):
    network.add_way([START, (1000, offset_m), END], tags)


def list_branch_offsets(network, routes):
    return [network.list_positions(route)[1][1] for route in routes]


def test_three_branches_give_three_routes_best_first(network):
    for offset_m in (400, 0, -300):
        add_branch(network, offset_m)

    assert list_branch_offsets(network, network.find_routes(START, END)) == [0, -300, 400]


@pytest.mark.parametrize("route_count", [1, 2, 3])
def test_max_route_count_limits_the_routes(network, route_count):
    network.add_grid(6, 300)

    assert len(network.find_routes((0, 100), (1500, 1400), route_count=route_count)) == route_count


def test_trip_past_max_exact_label_count_gets_a_route(network, monkeypatch):
    monkeypatch.setattr(planner, "MAX_EXACT_LABEL_COUNT", 10)
    network.add_grid(6, 300)

    assert network.find_route((0, 0), (1500, 1500))["distanceM"] == pytest.approx(3000, abs=2)


def test_routes_share_at_most_70_percent(network):
    network.add_grid(6, 300)

    routes = network.find_routes((0, 0), (1500, 1500))

    segment_sets = [set(pairwise(network.list_positions(route))) for route in routes]
    assert len(routes) == 3
    assert all(len(first & second) <= 0.7 * len(first) for first, second in combinations(segment_sets, 2))


def test_long_detour_is_no_alternative(network):
    add_branch(network, 0)
    add_branch(network, 1200)

    assert len(network.find_routes(START, END)) == 1


def test_short_variation_is_no_alternative(network):
    network.add_way([START, (900, 0), (1100, 0), END], STREET)
    network.add_way([(900, 0), (1000, 50), (1100, 0)], STREET)

    assert len(network.find_routes(START, END)) == 1


def test_calm_alternative_is_preferred_to_a_cheaper_one_with_a_main_road(network):
    add_branch(network, 0)
    add_branch(network, 750)
    network.add_way([START, (950, -100)], STREET)
    network.add_way([(950, -100), (1050, -100)], MAIN_ROAD)
    network.add_way([(1050, -100), END], STREET)

    assert list_branch_offsets(network, network.find_routes(START, END, route_count=2)) == [0, 750]


def test_long_trip_gets_its_shortest_route_and_alternatives(network):
    network.add_grid(12, 8000)

    routes = network.find_routes((0, 0), (88_000, 88_000))

    assert [route["distanceM"] for route in routes] == pytest.approx([176_000] * 3, rel=0.01)
