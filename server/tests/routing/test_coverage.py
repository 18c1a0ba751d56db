import pytest

from tests.routing.network import EAST, STREET, WEST, get_error_code


def test_same_origin_and_destination_give_one_empty_route(network):
    network.add_grid(3, 100)

    (route,) = network.find_routes((50, 5), (50, 5))

    assert (route["distanceM"], route["durationS"]) == (0, 0)
    assert [step["maneuver"] for step in route["steps"]] == ["depart", "arrive"]
    assert network.list_positions(route) == [(50, 0), (50, 0)]


@pytest.mark.parametrize("destination", [(5000, 0), (900_000, 0)])
def test_end_outside_every_region_is_outside_coverage(network, destination):
    network.add_way([WEST, EAST], STREET)

    assert get_error_code(network.request_routes(WEST, destination)) == "outside_coverage"


def test_end_far_from_every_way_is_outside_coverage(network):
    network.add_way([(0, 0), (5000, 0), (5000, 5000)], STREET)

    assert get_error_code(network.request_routes((0, 0), (0, 5000))) == "outside_coverage"


def test_end_just_beyond_the_outermost_road_is_routed(network):
    network.add_way([WEST, EAST], STREET)

    assert network.find_route(WEST, (400, 150))["distanceM"] == 600


def test_unconnected_ends_have_no_route(network):
    network.add_way([(0, 0), (500, 0)], STREET)
    network.add_way([(0, 1000), (500, 1000)], STREET)

    assert get_error_code(network.request_routes((0, 0), (0, 1000))) == "no_route"


def test_region_without_a_rideable_way_is_outside_coverage(network):
    network.add_way([WEST, EAST], {"highway": "construction"})

    assert get_error_code(network.request_routes(WEST, EAST)) == "outside_coverage"


def test_trip_beyond_the_limit_is_refused(network, override_settings):
    override_settings(max_route_distance_km=0.5)
    network.add_way([WEST, EAST], STREET)

    assert get_error_code(network.request_routes(WEST, EAST)) == "max_distance_exceeded"


def test_replaced_region_is_served_at_once(network):
    network.add_corridor(STREET | {"bicycle": "no"})
    assert not network.is_link_used()

    network.add_way([(0, 0), (100, 0), (200, 0)], STREET)
    network.import_ways()

    assert network.is_link_used()


def test_overlapping_region_with_nearer_ways_is_used(create_network):
    town, newer_region = create_network(), create_network()
    town.add_way([WEST, EAST], STREET)
    town.import_ways()
    newer_region.add_way([(-500, -500), (500, -500), (500, 500)], STREET)
    newer_region.import_ways()

    assert town.list_positions(town.find_route(WEST, EAST)) == [WEST, EAST]


def test_overlapping_region_that_connects_the_ends_is_used(create_network):
    connected, newer_region = create_network(), create_network()
    connected.add_way([(0, 0), (2000, 0)], STREET)
    connected.import_ways()
    newer_region.add_way([(0, 0), (100, 0)], STREET)
    newer_region.add_way([(1900, 0), (2000, 0)], STREET)
    newer_region.import_ways()

    assert connected.find_route((0, 0), (2000, 0))["distanceM"] == 2000


def test_route_crosses_the_antimeridian(create_network):
    network = create_network((-16.8, 180))
    to_unwrapped_coordinate = network.to_coordinate

    def to_wrapped_coordinate(position):
        coordinate = to_unwrapped_coordinate(position)
        return coordinate | {"lon": (coordinate["lon"] + 180) % 360 - 180}

    network.to_coordinate = to_wrapped_coordinate
    network.add_way([(-500, 0), (-100, 0), (100, 0), (500, 0)], STREET)

    assert network.find_route((-400, 0), (50, 0))["distanceM"] == 450
