import math

import pytest

from tests.routing.network import CYCLEWAY, FOOTWAY, MAIN_ROAD, STREET, list_maneuvers

SOUTH, EAST, NORTH, WEST = 180, 90, 0, 270


def get_position(bearing_deg, radius_m):
    angle = math.radians(bearing_deg % 360)
    return round(radius_m * math.sin(angle), 2), round(radius_m * math.cos(angle), 2)


def add_ring(network, radius_m, tags, is_clockwise=False):
    bearings = range(0, 361, 15) if is_clockwise else range(360, -1, -15)
    network.add_way([get_position(bearing, radius_m) for bearing in bearings], tags)


def add_roundabout(network, is_clockwise=False):
    add_ring(network, 20, STREET | {"junction": "roundabout"}, is_clockwise)
    for bearing in (SOUTH, EAST, NORTH, WEST):
        network.add_way(
            [get_position(bearing, 20), get_position(bearing, 200)], STREET | {"name": f"Arm {bearing}"}
        )


def list_exits(network, exit_bearing):
    route = network.find_route(get_position(SOUTH, 200), get_position(exit_bearing, 200))
    return [(step["maneuver"], step["roundaboutExit"]) for step in route["steps"][1:-1]]


@pytest.mark.parametrize(("exit_bearing", "expected"), [(EAST, 1), (NORTH, 2), (WEST, 3)])
def test_footways_are_not_counted_as_exits(network, exit_bearing, expected):
    add_roundabout(network)
    for bearing in (45, 135, 225, 315):
        network.add_way([get_position(bearing, 20), get_position(bearing, 90)], FOOTWAY)

    assert list_exits(network, exit_bearing) == [("roundabout", expected)]


@pytest.mark.parametrize(("exit_bearing", "expected"), [(WEST, 1), (NORTH, 2), (EAST, 3)])
def test_exits_are_counted_clockwise_in_left_hand_traffic(left_hand_network, exit_bearing, expected):
    add_roundabout(left_hand_network, is_clockwise=True)

    assert list_exits(left_hand_network, exit_bearing) == [("roundabout", expected)]


def test_one_way_entry_is_not_counted_as_an_exit(network):
    add_roundabout(network)
    network.add_way([get_position(135, 200), get_position(135, 20)], STREET | {"oneway": "yes"})

    assert list_exits(network, NORTH) == [("roundabout", 2)]


def test_road_closed_to_bicycles_is_counted_as_an_exit(network):
    add_roundabout(network)
    network.add_way([get_position(135, 20), get_position(135, 200)], {"highway": "motorway_link"})

    assert list_exits(network, NORTH) == [("roundabout", 3)]


def test_roundabout_step_names_the_exit(network):
    add_roundabout(network)

    route = network.find_route(get_position(SOUTH, 200), get_position(WEST, 200))

    assert route["steps"][1]["streetName"] == f"Arm {WEST}"


@pytest.mark.parametrize("ring_tags", [{"oneway": "yes"}, {"junction": "roundabout"}], ids=str)
@pytest.mark.parametrize(("exit_bearing", "expected"), [(NORTH, 2), (WEST, 3)])
def test_cycleway_around_a_roundabout_is_one_step(network, ring_tags, exit_bearing, expected):
    closed_road = MAIN_ROAD | {"bicycle": "no"}
    add_ring(network, 15, closed_road | {"junction": "roundabout"})
    add_ring(network, 28, CYCLEWAY | ring_tags)
    for bearing in (SOUTH, EAST, NORTH, WEST):
        network.add_way([get_position(bearing, radius_m) for radius_m in (15, 28, 200)], closed_road)
        inbound = [get_position(bearing - 2, 200), get_position(bearing - 15, 28)]
        outbound = [get_position(bearing + 15, 28), get_position(bearing + 2, 200)]
        network.add_way(inbound, CYCLEWAY | {"oneway": "yes"})
        network.add_way(outbound, CYCLEWAY | {"oneway": "yes"})

    assert list_exits(network, exit_bearing) == [("roundabout", expected)]


def test_circular_cycleway_without_a_road_is_one_step(network):
    add_ring(network, 20, CYCLEWAY | {"junction": "circular"})
    for bearing in (SOUTH, EAST, NORTH, WEST):
        network.add_way([get_position(bearing, 20), get_position(bearing, 200)], CYCLEWAY)

    assert list_exits(network, WEST) == [("roundabout", 3)]


def test_destination_on_the_ring_has_no_exit(network):
    add_roundabout(network)

    assert "roundabout" not in list_maneuvers(
        network.find_route(get_position(SOUTH, 200), get_position(45, 20))
    )
