import pytest

from tests.routing.network import STREET

SOUTH, CENTER, NORTH, WEST, EAST = (0, -200), (0, 0), (0, 200), (-200, 0), (200, 0)


def add_crossing(network, to_position, tags):
    """Add a crossing whose arms are joined by a ring, with a restriction from the south arm."""
    way_ids = {end: network.add_way([CENTER, end], STREET) for end in (SOUTH, NORTH, WEST, EAST)}
    network.add_way([WEST, (-200, 200), NORTH, (200, 200), EAST], STREET)
    members = [
        ("w", way_ids[SOUTH], "from"),
        ("n", network.add_node(CENTER), "via"),
        ("w", way_ids[to_position], "to"),
    ]
    network.add_relation(members, {"type": "restriction"} | tags)


@pytest.mark.parametrize(
    ("tags", "expected_distance_m"),
    [
        ({"restriction": "no_left_turn"}, 900),
        ({"restriction:bicycle": "no_left_turn"}, 900),
        ({"restriction": "no_left_turn", "except": "psv"}, 900),
        ({"restriction": "no_left_turn", "except": "bicycle"}, 300),
        ({"restriction": "no_left_turn", "except": "psv; bicycle"}, 300),
        ({"restriction:motorcar": "no_left_turn"}, 300),
        ({"restriction:bicycle": "give_way"}, 300),
    ],
    ids=str,
)
def test_left_turn_is_avoided_only_if_the_restriction_binds_bicycles(network, tags, expected_distance_m):
    add_crossing(network, WEST, tags)

    assert network.find_route(SOUTH, (-100, 0))["distanceM"] == expected_distance_m


def test_only_straight_on_forbids_the_other_turns(network):
    add_crossing(network, NORTH, {"restriction": "only_straight_on"})

    assert NORTH in network.list_positions(network.find_route(SOUTH, (100, 0)))


def test_restriction_does_not_bind_other_approaches(network):
    add_crossing(network, WEST, {"restriction": "no_left_turn"})

    assert network.find_route((100, 0), (-100, 0))["distanceM"] == 200


def test_restriction_with_a_missing_member_is_ignored(network):
    way_id = network.add_way([SOUTH, CENTER, NORTH], STREET)
    members = [("w", way_id, "from"), ("n", network.add_node(CENTER), "via"), ("w", 999, "to")]
    network.add_relation(members, {"type": "restriction", "restriction": "only_left_turn"})

    assert network.find_route(SOUTH, NORTH)["distanceM"] == 400


@pytest.fixture
def dual_carriageway(network):
    """Two carriageways, joined by a link over which the U-turn is forbidden, and again 300 m on."""
    from_id = network.add_way([(0, -200), (0, 0)], STREET)
    via_id = network.add_way([(0, 0), (-60, 0)], STREET)
    to_id = network.add_way([(-60, 0), (-60, -200)], STREET)
    network.add_way([(0, 0), (0, 300), (-60, 300), (-60, 0)], STREET)
    network.add_way([(200, 0), (0, 0)], STREET)
    network.add_way([(-60, 0), (-260, 0)], STREET)
    members = [("w", from_id, "from"), ("w", via_id, "via"), ("w", to_id, "to")]
    network.add_relation(members, {"type": "restriction", "restriction": "no_u_turn"})
    return network


def test_restriction_over_a_via_way_is_obeyed(dual_carriageway):
    assert dual_carriageway.find_route((0, -200), (-60, -200))["distanceM"] == 1060


@pytest.mark.parametrize(
    ("origin", "destination", "expected_distance_m"),
    [((200, 0), (-60, -200), 460), ((0, -200), (-260, 0), 460), ((0, -200), (-30, 0), 230)],
    ids=["other approach", "other exit", "destination on the via way"],
)
def test_via_way_stays_open_to_other_trips(dual_carriageway, origin, destination, expected_distance_m):
    assert dual_carriageway.find_route(origin, destination)["distanceM"] == expected_distance_m


def test_mandatory_turn_over_two_via_ways_is_obeyed(network):
    from_id = network.add_way([SOUTH, CENTER], STREET)
    via_ids = [network.add_way([position, (30, 0)], STREET) for position in (CENTER, (60, 0))]
    to_id = network.add_way([(60, 0), (60, 200)], STREET)
    network.add_way([(60, 0), (260, 0), (260, 200), (60, 200)], STREET)
    members = [("w", from_id, "from"), *(("w", via_id, "via") for via_id in via_ids), ("w", to_id, "to")]
    network.add_relation(members, {"type": "restriction", "restriction": "only_left_turn"})

    assert (60, 200) in network.list_positions(network.find_route(SOUTH, (160, 0)))
