import pytest

from tests.routing.network import CYCLEWAY, FOOTWAY, STREET, list_maneuvers

START, JUNCTION = (0, -200), (0, 0)


def name_street(name):
    return STREET | {"name": name}


@pytest.mark.parametrize(
    ("end", "expected"), [((-200, 0), ["turnLeft"]), ((200, 0), ["turnRight"]), ((0, 200), [])]
)
def test_crossing_has_a_step_only_for_a_turn(network, end, expected):
    network.add_way([START, JUNCTION, (0, 200)], STREET)
    network.add_way([(-200, 0), JUNCTION, (200, 0)], STREET)

    assert list_maneuvers(network.find_route(START, end)) == expected


def test_step_describes_its_point_and_the_street_after_it(network):
    network.add_way([START, JUNCTION, (0, 200)], name_street("Mill Lane"))
    network.add_way([JUNCTION, (300, 0)], name_street("улица Мира"))

    assert network.find_route(START, (300, 0))["steps"][1] == network.to_coordinate(JUNCTION) | {
        "maneuver": "turnRight",
        "roundaboutExit": None,
        "distanceM": 300,
        "streetName": "улица Мира",
        "wayType": "quietStreet",
        "travelMode": "ride",
        "geometryIndex": 1,
    }


def test_unnamed_way_is_described_by_its_type(network):
    network.add_way([START, JUNCTION, (0, 200)], STREET)
    network.add_way([JUNCTION, (300, 0)], CYCLEWAY)

    step = network.find_route(START, (300, 0))["steps"][1]

    assert (step["streetName"], step["wayType"]) == ("", "cycleway")


@pytest.mark.parametrize("spread_m", [30, 80, 160])
@pytest.mark.parametrize(("side", "expected"), [(-1, "slightLeft"), (1, "slightRight")])
def test_fork_of_two_similar_paths_is_a_slight_turn(network, spread_m, side, expected):
    network.add_way([START, JUNCTION, (-spread_m, 200)], CYCLEWAY)
    network.add_way([JUNCTION, (spread_m, 200)], CYCLEWAY)

    assert list_maneuvers(network.find_route(START, (side * spread_m, 200))) == [expected]


def test_leaving_a_bending_street_almost_straight_has_a_step(network):
    network.add_way([START, JUNCTION, (150, 130)], name_street("High Street"))
    network.add_way([JUNCTION, (-10, 200)], name_street("Back Lane"))

    assert list_maneuvers(network.find_route(START, (-10, 200))) == ["straight"]


def test_following_a_bending_street_past_a_straight_one_has_a_step(network):
    network.add_way([START, JUNCTION, (130, 150)], name_street("High Street"))
    network.add_way([JUNCTION, (-10, 200)], name_street("Back Lane"))

    assert list_maneuvers(network.find_route(START, (130, 150))) == ["slightRight"]


def test_side_footpath_has_no_step(network):
    network.add_way([START, JUNCTION, (0, 200)], CYCLEWAY)
    network.add_way([JUNCTION, (30, 200)], FOOTWAY)

    assert list_maneuvers(network.find_route(START, (0, 200))) == []


def test_sharp_bend_without_a_junction_has_no_step(network):
    network.add_way([START, JUNCTION], name_street("High Street"))
    network.add_way([JUNCTION, (200, -100)], name_street("Low Street"))

    assert list_maneuvers(network.find_route(START, (200, -100))) == []


def test_turn_into_a_one_way_at_a_t_junction_has_a_step(network):
    network.add_way([START, JUNCTION], CYCLEWAY)
    network.add_way([(-200, 0), JUNCTION, (200, 0)], CYCLEWAY | {"oneway": "yes"})

    assert list_maneuvers(network.find_route(START, (200, 0))) == ["turnRight"]


@pytest.mark.parametrize(("offset_m", "expected"), [(5, []), (40, ["turnLeft", "turnRight"])])
def test_offset_crossing_has_steps_only_if_the_offset_is_wide(network, offset_m, expected):
    network.add_way([(-200, 0), (-offset_m, 0), JUNCTION, (200, 0)], name_street("Cross Street"))
    network.add_way([START, JUNCTION], name_street("South Street"))
    network.add_way([(-offset_m, 0), (-offset_m, 200)], name_street("North Street"))

    assert list_maneuvers(network.find_route(START, (-offset_m, 200))) == expected


def test_slip_to_the_right_into_a_left_turn_is_one_left_turn(network):
    network.add_way([START, (0, -20), (0, 200)], CYCLEWAY)
    network.add_way([(0, -20), (8, 0)], CYCLEWAY)
    network.add_way([(200, 0), (8, 0), (-200, 0)], name_street("Cross Street"))

    assert list_maneuvers(network.find_route(START, (-200, 0))) == ["turnLeft"]


def test_two_left_turns_across_a_median_are_a_u_turn(network):
    network.add_way([START, JUNCTION, (0, 200)], STREET | {"oneway": "yes"})
    network.add_way([(-12, 200), (-12, 0), (-12, -200)], STREET | {"oneway": "yes"})
    network.add_way([JUNCTION, (-12, 0)], STREET)

    assert list_maneuvers(network.find_route((5, -200), (-17, -200))) == ["uTurn"]
