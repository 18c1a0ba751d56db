from chimeway.regions.models import get_version_directory
from chimeway.routing import search
from chimeway.routing.warm_up import load_served_networks
from chimeway.routing.workspace import get_network
from tests.routing.network import EAST, STREET, WEST


def test_regions_of_different_sizes_share_workspaces(network, left_hand_network):
    network.add_grid(12, 100)
    left_hand_network.add_way([WEST, EAST], STREET)
    expected = network.find_routes((0, 0), (1100, 1100))

    left_hand_network.find_routes(WEST, EAST)

    assert get_network(network.region).workspaces is get_network(left_hand_network.region).workspaces
    assert network.find_routes((0, 0), (1100, 1100)) == expected


def test_labels_past_the_resident_count_are_released_after_the_request(network, monkeypatch):
    network.add_grid(12, 100)
    expected = network.find_routes((0, 0), (1100, 1100))
    monkeypatch.setattr(search, "RESIDENT_LABEL_COUNT", 10)

    assert network.find_routes((0, 0), (1100, 1100)) == expected

    with get_network(network.region).acquire_workspace() as workspace:
        assert not workspace.backward_tree.labels.any()


def test_start_up_loads_the_other_graphs_when_one_is_missing(network, left_hand_network):
    def hide_files(region):
        directory = get_version_directory(region.version_id)
        (directory / "routing").rename(directory / "hidden")

    for each_network in (network, left_hand_network):
        each_network.add_way([WEST, EAST], STREET)
        each_network.import_ways()
    hide_files(left_hand_network.region)

    load_served_networks()

    hide_files(network.region)
    assert network.find_route(WEST, EAST)["distanceM"] == 600
