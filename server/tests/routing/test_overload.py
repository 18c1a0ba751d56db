import time

import pytest

from chimeway.routing.router import EXECUTOR
from chimeway.routing.workspace import WORKSPACE_COUNT
from tests.api.responses import get_error
from tests.routing.network import EAST, STREET, WEST


@pytest.fixture
def busy_network(network, override_settings):
    """A network whose next request waits longer than half of the request timeout."""
    network.add_way([WEST, EAST], STREET)
    network.import_ways()
    override_settings(request_timeout_s=0.2)
    for _ in range(WORKSPACE_COUNT):
        EXECUTOR.submit(time.sleep, 2)
    return network


def test_route_that_waited_too_long_is_refused(busy_network):
    assert get_error(busy_network.request_routes(WEST, EAST)) == (503, "server_overloaded")


def test_match_that_waited_too_long_is_refused(busy_network):
    assert get_error(busy_network.request_match([WEST, EAST])) == (503, "server_overloaded")
