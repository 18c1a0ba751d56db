import pytest

from tests.routing.network import CYCLEWAY, EAST, LINK_END, LINK_START, MAIN_ROAD, STREET, WEST


@pytest.mark.parametrize(
    ("tags", "is_used"),
    [
        (MAIN_ROAD, False),
        ({"highway": "tertiary"}, False),
        ({"highway": "unclassified", "maxspeed": "60 mph"}, False),
        (MAIN_ROAD | {"cycleway": "track"}, True),
        ({"highway": "tertiary", "cycleway": "lane"}, True),
        ({"highway": "track", "surface": "sand"}, False),
        ({"highway": "track", "tracktype": "grade1"}, True),
    ],
    ids=str,
)
def test_stressful_or_rough_link_is_worth_a_quiet_detour(network, tags, is_used):
    network.add_corridor(tags, detour_m=140)

    assert network.is_link_used() == is_used


def list_way_types(route):
    return [section["wayType"] for section in route["sections"]]


def test_right_lane_serves_the_forward_direction_in_right_hand_traffic(network):
    network.add_way([WEST, EAST], MAIN_ROAD | {"cycleway:right": "lane"})

    assert list_way_types(network.find_route(WEST, EAST)) == ["cycleLane"]
    assert list_way_types(network.find_route(EAST, WEST)) == ["mainRoad"]


def test_right_lane_serves_the_backward_direction_in_left_hand_traffic(left_hand_network):
    left_hand_network.add_way([WEST, EAST], MAIN_ROAD | {"cycleway:right": "lane"})

    assert list_way_types(left_hand_network.find_route(WEST, EAST)) == ["mainRoad"]
    assert list_way_types(left_hand_network.find_route(EAST, WEST)) == ["cycleLane"]


def test_offside_lane_serves_the_contraflow_direction(network):
    tags = {"oneway": "yes", "oneway:bicycle": "no", "cycleway:left": "lane"}
    network.add_way([WEST, EAST], MAIN_ROAD | tags)

    assert list_way_types(network.find_route(WEST, EAST)) == ["mainRoad"]
    assert list_way_types(network.find_route(EAST, WEST)) == ["cycleLane"]


def test_clockwise_roundabout_reveals_left_hand_traffic(network):
    network.add_way([WEST, EAST], MAIN_ROAD | {"cycleway:left": "lane"})
    network.add_way([EAST, (420, 20), (440, 0), (420, -20), EAST], MAIN_ROAD | {"junction": "roundabout"})

    assert list_way_types(network.find_route(WEST, (300, 0))) == ["cycleLane"]


def add_equal_branches(network):
    """Add two branches between the corridor's ends. The northern one is 10 m shorter."""
    network.add_way([WEST, LINK_START], STREET)
    network.add_way([LINK_END, EAST], STREET)
    network.add_way([LINK_START, (100, 100), LINK_END], STREET)
    return network.add_way([LINK_START, (100, -107), LINK_END], STREET)


def is_northern_branch_used(network):
    return (100, 100) in network.list_positions(network.find_route(WEST, EAST))


def test_shorter_of_two_equal_branches_is_used(network):
    add_equal_branches(network)

    assert is_northern_branch_used(network)


def test_branch_without_signals_is_preferred(network):
    add_equal_branches(network)
    network.add_node((100, 100), {"highway": "traffic_signals"})

    assert not is_northern_branch_used(network)


def test_branch_that_crosses_no_main_road_is_preferred(network):
    add_equal_branches(network)
    network.add_way([(100, 300), (100, 100), (100, 50)], MAIN_ROAD | {"bicycle": "no"})

    assert not is_northern_branch_used(network)


def test_branch_on_a_signed_cycle_route_is_preferred(network):
    southern_id = add_equal_branches(network)
    network.add_relation([("w", southern_id, "")], {"type": "route", "route": "bicycle"})

    assert not is_northern_branch_used(network)


def test_route_through_a_grid_takes_one_turn(network):
    network.add_grid(5, 100)

    assert len(network.find_route((50, 0), (400, 350))["steps"]) <= 3


def test_duration_is_riding_time_and_ignores_stress(network):
    network.add_way([(0, 0), (3000, 0)], MAIN_ROAD)

    assert network.find_route((0, 0), (3000, 0))["durationS"] == 600


def test_cycle_share_counts_cycleways_and_quiet_streets(network):
    for index, tags in enumerate([CYCLEWAY, STREET, MAIN_ROAD | {"cycleway": "lane"}, MAIN_ROAD]):
        network.add_way([(index * 100, 0), (index * 100 + 100, 0)], tags)

    route = network.find_route((0, 0), (400, 0))

    assert route["cycleSharePct"] == 50
    assert list_way_types(route) == ["cycleway", "quietStreet", "cycleLane", "mainRoad"]
