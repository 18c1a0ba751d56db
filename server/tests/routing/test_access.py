import pytest

from tests.routing.network import (
    CYCLEWAY,
    DIRECT_LENGTH_M,
    EAST,
    FOOTWAY,
    LINK_END,
    LINK_START,
    MAIN_ROAD,
    STREET,
    WEST,
    get_error_code,
)


@pytest.mark.parametrize(
    "tags",
    [
        {"oneway": "yes", "cycleway:right": "track", "cycleway:right:oneway": "no"},
        {"oneway": "-1", "oneway:bicycle": "no"},
        {"oneway": "yes", "cycleway": "opposite"},
        {"oneway": "yes", "cycleway:left": "opposite_lane"},
        {"oneway": "yes", "cycleway:left": "lane", "cycleway:left:oneway": "-1"},
        {"oneway": "yes", "bicycle:backward": "yes"},
        {"access": "no", "bicycle": "yes"},
        {"access": "private", "vehicle": "yes"},
        {"motor_vehicle": "no"},
        {"vehicle": "no", "bicycle_road": "yes"},
        {"highway": "footway", "bicycle": "yes"},
        {"highway": "pedestrian", "bicycle": "designated"},
        {"highway": "pedestrian", "vehicle": "yes"},
    ],
    ids=str,
)
def test_way_is_ridden_in_both_directions(network, tags):
    network.add_corridor(STREET | tags)

    assert network.is_link_used(WEST, EAST)
    assert network.is_link_used(EAST, WEST)


@pytest.mark.parametrize(
    ("tags", "is_forward"),
    [
        ({"oneway": "yes"}, True),
        ({"oneway": "-1"}, False),
        ({"oneway:bicycle": "yes"}, True),
        ({"oneway": "yes", "cycleway:left": "lane"}, True),
        ({"oneway": "yes", "cycleway:left": "no", "cycleway:left:oneway": "no"}, True),
        ({"bicycle:forward": "no"}, False),
        ({"vehicle:backward": "no"}, True),
        ({"access:backward": "no"}, True),
        ({"highway": "pedestrian", "bicycle:forward": "yes"}, True),
        ({"highway": "cycleway", "oneway": "yes"}, True),
    ],
    ids=str,
)
def test_one_way_is_ridden_in_its_direction_only(network, tags, is_forward):
    network.add_corridor(STREET | tags)

    assert network.is_link_used(WEST, EAST) == is_forward
    assert network.is_link_used(EAST, WEST) != is_forward


@pytest.mark.parametrize(
    "tags",
    [
        {"bicycle": "no"},
        {"access": "no"},
        {"vehicle": "no"},
        {"access": "yes", "bicycle": "no"},
        {"access": "private"},
        {"access": "private", "cyclestreet": "yes"},
        {"highway": "motorway", "access": "yes"},
        {"highway": "trunk", "motorroad": "yes"},
        {"highway": "construction", "construction": "cycleway"},
        {"highway": "footway", "foot": "no"},
        {"highway": "path", "sac_scale": "alpine_hiking"},
        {"highway": "", "route": "ferry", "bicycle": "no"},
    ],
    ids=str,
)
def test_closed_way_is_not_used_even_as_the_only_link(network, tags):
    network.add_way([(-1000, 0), (0, 0)], STREET)
    network.add_way([(0, 0), (500, 0)], STREET | tags)
    network.add_way([(500, 0), (1500, 0)], STREET)

    assert get_error_code(network.request_routes((-1000, 0), (1500, 0))) == "no_route"


def test_cycleway_is_preferred_to_a_road_with_use_sidepath(network):
    network.add_corridor(STREET | {"bicycle": "use_sidepath"}, detour_m=0)
    network.add_way([LINK_START, (5, 60), (195, 60), LINK_END], CYCLEWAY)

    assert not network.is_link_used()


def test_use_sidepath_does_not_permit_contraflow(network):
    network.add_corridor(STREET | {"oneway": "yes", "bicycle:backward": "use_sidepath"}, detour_m=3000)

    assert not network.is_link_used(EAST, WEST)


def test_road_with_use_sidepath_is_used_as_the_only_link(network):
    network.add_corridor(MAIN_ROAD | {"bicycle": "use_sidepath"}, detour_m=0)

    assert network.is_link_used()


@pytest.mark.parametrize(
    ("tags", "is_passable"),
    [
        ({"barrier": "kissing_gate", "bicycle": "yes"}, True),
        ({"barrier": "bollard"}, True),
        ({"barrier": "gate"}, True),
        ({"barrier": "gate", "access": "no", "bicycle": "yes"}, True),
        ({"barrier": "kissing_gate"}, False),
        ({"barrier": "stile"}, False),
        ({"barrier": "gate", "access": "private"}, False),
        ({"barrier": "gate", "locked": "yes"}, False),
        ({"barrier": "bollard", "bicycle": "no"}, False),
    ],
    ids=str,
)
def test_barrier_is_passed_only_if_open_to_bicycles(network, tags, is_passable):
    network.add_corridor(STREET)
    network.add_node((100, 0), tags)

    assert network.is_link_used() == is_passable


def test_dismount_footway_in_a_cycle_route_is_walked(network):
    link_id = network.add_corridor(FOOTWAY | {"bicycle": "dismount"}, detour_m=0)
    network.add_relation([("w", link_id, "")], {"type": "route", "route": "bicycle"})

    route = network.find_route(WEST, EAST)

    assert [(step["travelMode"], step["distanceM"]) for step in route["steps"][:-1]] == [
        ("ride", 200),
        ("walk", 200),
        ("ride", 200),
    ]
    assert route["durationS"] == pytest.approx(400 / (18 / 3.6) + 200 / (4.5 / 3.6), abs=10)


def test_detour_of_100_m_is_preferred_to_steps(network):
    network.add_way([(-100, 0), (0, 0), (0, 50), (3, 50), (3, 0), (100, 0)], STREET)
    network.add_way([(0, 0), (3, 0)], {"highway": "steps"})

    assert (0, 50) in network.list_positions(network.find_route((-100, 0), (100, 0)))


def test_steps_that_are_the_only_link_are_announced(network):
    network.add_corridor({"highway": "steps"}, detour_m=0)

    assert network.find_route(WEST, EAST)["steps"][1]["travelMode"] == "stairs"


def test_ferry_of_3_minutes_is_preferred_to_a_10_km_detour(network):
    network.add_corridor({"route": "ferry", "duration": "00:03"}, detour_m=10_000)

    route = network.find_route(WEST, EAST)

    assert route["distanceM"] == DIRECT_LENGTH_M
    assert [step["travelMode"] for step in route["steps"][:-1]] == ["ride", "ferry", "ride"]


@pytest.mark.parametrize("duration", ["40", "0:40", "00:40:00", "PT40M"])
def test_ferry_duration_counts_toward_the_route(network, duration):
    network.add_corridor({"route": "ferry", "duration": duration}, detour_m=0)

    assert 40 * 60 < network.find_route(WEST, EAST)["durationS"] < 50 * 60


def test_private_shortcut_of_10_m_is_no_through_route(network):
    network.add_way([(-100, 0), (0, 0), (0, 5000), (10, 5000), (10, 0), (110, 0)], STREET)
    network.add_way([(0, 0), (10, 0)], STREET | {"access": "private"})

    assert network.find_route((-100, 0), (110, 0))["distanceM"] > 10_000


def test_private_way_leads_to_a_destination_on_it(network):
    network.add_way([WEST, LINK_START], STREET)
    network.add_way([LINK_START, EAST], {"highway": "service", "access": "private"})

    assert network.list_positions(network.find_route(WEST, EAST))[-1] == EAST


def test_destination_only_way_is_avoided_by_through_traffic(network):
    network.add_corridor(STREET | {"access": "destination"})

    assert not network.is_link_used()


def test_way_with_a_missing_node_keeps_its_other_parts(network):
    network.add_way([(0, 0), (100, 0), (200, 0), (300, 0), (400, 0), (500, 0)], STREET)
    del network.nodes[200, 0]

    assert network.find_route((300, 0), (500, 0))["distanceM"] == 200
