from tests.routing.network import CYCLEWAY, FOOTWAY, STREET, list_maneuvers


def test_street_is_preferred_to_a_nearer_disconnected_path(network):
    network.add_way([(0, 0), (1000, 0)], STREET)
    network.add_way([(850, 35), (950, 35)], CYCLEWAY)

    assert network.list_positions(network.find_route((0, 0), (900, 30)))[-1] == (900, 0)
    assert network.list_positions(network.find_route((900, 30), (0, 0)))[0] == (900, 0)


def test_origin_on_a_one_way_dead_end_moves_to_the_street(network):
    network.add_way([(0, 0), (500, 0), (1000, 0)], STREET)
    network.add_way([(500, 0), (500, 100)], STREET | {"oneway": "yes"})

    assert network.list_positions(network.find_route((500, 90), (0, 0))) == [(500, 0), (0, 0)]


def test_destination_beside_a_ferry_line_snaps_to_land(network):
    network.add_way([(0, 0), (500, 0)], STREET)
    network.add_way([(500, 0), (1500, 0)], {"route": "ferry"})
    network.add_way([(1500, 0), (2000, 0)], STREET)

    assert network.list_positions(network.find_route((0, 0), (700, 5)))[-1] == (500, 0)


def test_trip_within_one_long_edge_uses_only_the_part_between(network):
    network.add_way([(0, 0), (2000, 0)], STREET)

    assert network.list_positions(network.find_route((900, 10), (700, -10))) == [(900, 0), (700, 0)]


def test_origin_on_a_bend_is_not_repeated_in_the_line(network):
    network.add_way([(0, 0), (100, 30), (200, 0), (300, 30)], STREET)

    assert network.list_positions(network.find_route((100, 30), (200, 0))) == [(100, 30), (200, 0)]


def test_destination_behind_the_origin_on_a_one_way_is_reached_around_the_block(network):
    network.add_way([(0, 0), (300, 0), (300, 100), (0, 100), (0, 0)], STREET | {"oneway": "yes"})

    assert network.find_route((200, 0), (100, 0))["distanceM"] == 700


def test_street_is_preferred_to_its_nearer_pavement(network):
    network.add_way([(0, 0), (500, 0)], STREET)
    network.add_way([(0, 0), (0, 10), (500, 10)], FOOTWAY)

    assert network.list_positions(network.find_route((0, 0), (400, 12)))[-1] == (400, 0)


def add_bridge_over_street(network):
    network.add_way([(-300, 0), (300, 0), (300, 300), (0, 300)], STREET)
    network.add_way([(0, -300), (0, 300)], STREET | {"bridge": "yes", "layer": "1"})


def test_point_under_a_bridge_snaps_to_the_ground(network):
    add_bridge_over_street(network)

    assert network.list_positions(network.find_route((2, 6), (300, 300)))[0] == (2, 0)


def test_heading_along_a_bridge_snaps_to_the_bridge(network):
    add_bridge_over_street(network)

    assert network.list_positions(network.find_route((3, 2), (300, 300), heading_deg=0))[0] == (0, 2)


def test_route_starts_along_the_heading(network):
    network.add_grid(4, 100)

    route = network.find_route((150, 100), (0, 100), heading_deg=90)

    assert network.list_positions(route)[:2] == [(150, 100), (200, 100)]
    assert "uTurn" not in list_maneuvers(route)


def test_unavoidable_start_against_the_heading_is_a_u_turn(network):
    network.add_way([(0, 0), (1000, 0)], STREET)

    assert list_maneuvers(network.find_route((500, 0), (0, 0), heading_deg=90)) == ["uTurn"]


def test_origin_on_a_junction_has_no_turn_at_the_start(network):
    network.add_grid(3, 100)

    assert list_maneuvers(network.find_route((100, 100), (100, 200))) == []


def test_heading_selects_the_carriageway_of_a_divided_road(network):
    network.add_way([(0, 0), (600, 0), (600, 14)], STREET | {"oneway": "yes"})
    network.add_way([(600, 14), (0, 14), (0, 0)], STREET | {"oneway": "yes"})
    network.add_way([(600, 0), (900, 0)], STREET)

    assert network.list_positions(network.find_route((300, 13), (900, 0), heading_deg=90))[0] == (300, 0)


def test_start_against_a_one_way_is_a_u_turn(network):
    network.add_way([(0, 0), (1000, 0)], STREET | {"oneway": "yes"})

    assert list_maneuvers(network.find_route((500, 0), (1000, 0), heading_deg=270)) == ["uTurn"]
