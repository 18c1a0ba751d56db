import pytest

from chimeway.regions.versions import remove_region
from tests.routing.network import LEFT_HAND_ORIGIN, RIGHT_HAND_ORIGIN, Network


@pytest.fixture
def create_network(client, tmp_path):
    networks = []

    def add_network(origin=RIGHT_HAND_ORIGIN):
        networks.append(Network(client, tmp_path, f"routing-{len(networks)}", origin))
        return networks[-1]

    yield add_network
    for network in networks:
        if network.region:
            remove_region(network.name)


@pytest.fixture
def network(create_network):
    return create_network()


@pytest.fixture
def left_hand_network(create_network):
    return create_network(LEFT_HAND_ORIGIN)
