import numpy as np

from chimeway.routing.search import ARC, INFINITE_COST, Limits
from chimeway.routing.snapping import snap_to_nearest
from chimeway.routing.trip import Trip
from chimeway.routing.workspace import get_network
from chimeway.schemas import Coordinate
from tests.routing.network import FOOTWAY, STREET

BLOCK_SIZE_M = 200
STREET_LENGTH_M = 10_000


def add_ladder(network, start_m, end_m):
    """Add two parallel streets with cross streets, none of which is a dead end."""
    east_values = range(start_m, end_m + 1, BLOCK_SIZE_M)
    for north_m in (0, BLOCK_SIZE_M):
        network.add_way([(east_m, north_m) for east_m in east_values], STREET)
    for east_m in east_values:
        network.add_way([(east_m, 0), (east_m, BLOCK_SIZE_M)], STREET)


def find_positions(network, position):
    point = Coordinate(**network.to_coordinate(position))
    return snap_to_nearest(get_network(network.region).graph, point, None)[0].positions


def test_search_skips_most_driveways(network):
    add_ladder(network, 0, STREET_LENGTH_M)
    east_values = range(0, STREET_LENGTH_M, BLOCK_SIZE_M)
    for east_m in east_values:
        network.add_way([(east_m, 0), (east_m, -40)], STREET)
    network.import_ways()
    driveway_arcs = [find_positions(network, (east_m, -30))[0].arc for east_m in east_values]

    with get_network(network.region).acquire_workspace() as workspace:
        trip = Trip(workspace, find_positions(network, (0, 0)), find_positions(network, (STREET_LENGTH_M, 0)))
        assert trip.search_backward(Limits(INFINITE_COST - 1, min_slack=5000, max_slack=5000))

        searched_arcs = workspace.backward_tree.labels[1 : trip.label_count, ARC]
        assert np.isin(driveway_arcs, searched_arcs).mean() < 0.5


def test_footbridge_far_from_both_ends_is_used(network):
    add_ladder(network, 0, 5000)
    add_ladder(network, 5040, STREET_LENGTH_M + 40)
    network.add_way([(5000, 0), (5020, 0), (5040, 0)], FOOTWAY)
    network.add_way([(5000, 200), (5000, 1500), (5040, 1500), (5040, 200)], STREET)

    assert (5020, 0) in network.list_positions(network.find_route((0, 0), (STREET_LENGTH_M, 0)))


def test_route_joins_the_ends_of_two_long_footways(network):
    add_ladder(network, 0, STREET_LENGTH_M)
    for east_m in (2000, 8000):
        network.add_way([(east_m, 0), (east_m, -1000), (east_m, -2000)], FOOTWAY)
        network.add_way([(east_m, -1000), (east_m + 50, -1000)], FOOTWAY)

    assert network.find_route((2000, -2000), (8000, -2000))["distanceM"] == 10_000
