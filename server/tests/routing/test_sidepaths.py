"""Which cycleways take the name of a street."""

import pytest

from tests.routing.network import CYCLEWAY, STREET

START, END = (0, 0), (400, 0)
MILL_LANE = STREET | {"name": "Mill Lane"}


def get_street_name(network):
    return network.find_route(START, END)["steps"][0]["streetName"]


@pytest.mark.parametrize("street", [[(-50, 10), (450, 10)], [(450, -15), (-50, -15)]])
def test_cycleway_beside_a_street_takes_its_name(network, street):
    network.add_way([START, END], CYCLEWAY)
    network.add_way(street, MILL_LANE)

    assert get_street_name(network) == "Mill Lane"


def test_cycleway_between_two_streets_takes_the_name_of_the_nearer(network):
    network.add_way([START, END], CYCLEWAY)
    network.add_way([(0, 18), (400, 18)], STREET | {"name": "Canal Street"})
    network.add_way([(0, -8), (400, -8)], MILL_LANE)

    assert get_street_name(network) == "Mill Lane"


def test_named_cycleway_keeps_its_name(network):
    network.add_way([START, END], CYCLEWAY | {"name": "Towpath"})
    network.add_way([(0, 10), (400, 10)], MILL_LANE)

    assert get_street_name(network) == "Towpath"


@pytest.mark.parametrize(
    ("street", "tags"),
    [
        pytest.param([(0, 40), (400, 40)], {}, id="distant"),
        pytest.param([(200, -100), (200, 100)], {}, id="crossing"),
        pytest.param([(0, 10), (220, 10), (220, 200)], {}, id="diverging"),
        pytest.param([(0, 10), (400, 10)], {"tunnel": "yes"}, id="underground"),
    ],
)
def test_cycleway_stays_unnamed_if_the_street_is_not_beside_it(network, street, tags):
    network.add_way([START, END], CYCLEWAY)
    network.add_way(street, MILL_LANE | tags)

    assert get_street_name(network) == ""
