import pytest

from tests.routing.network import EAST, STREET, WEST
from tests.support.accounts import build_report


def submit_report(network, position, headers):
    report = build_report(**network.to_coordinate(position))
    assert network.client.post("/hazards", json=report, headers=headers).status_code == 201
    return report["id"]


def test_new_report_produces_a_candidate_that_avoids_it(network, sign_in):
    network.add_corridor(STREET, detour_m=120)
    assert network.is_link_used()

    submit_report(network, (100, 5), sign_in())

    route = network.find_routes(WEST, EAST)[0]
    assert (100, 0) not in network.list_positions(route)
    assert route["hazards"] == []


def test_report_on_the_first_edge_of_a_trip_is_avoided(network, sign_in):
    network.add_corridor(STREET, detour_m=120)
    submit_report(network, (100, 0), sign_in())

    assert not network.is_link_used((0, 0), (200, 0))


def test_detour_avoids_a_second_report_too(network, sign_in):
    network.add_corridor(STREET, detour_m=80)
    network.add_way([(0, 0), (0, -60), (200, -60), (200, 0)], STREET)
    submit_report(network, (100, 0), sign_in())
    submit_report(network, (100, 40), sign_in())

    assert (0, -60) in network.list_positions(network.find_route(WEST, EAST))


def test_one_account_cannot_close_a_street(network, sign_in):
    network.add_corridor(STREET, detour_m=620)
    headers = sign_in()
    for east_m in range(40, 160, 4):
        submit_report(network, (east_m, 0), headers)

    assert network.is_link_used()


def test_reports_of_several_accounts_justify_a_longer_detour(network, sign_in):
    network.add_corridor(STREET, detour_m=620)
    for east_m in (90, 100, 110):
        submit_report(network, (east_m, 0), sign_in())

    assert not network.is_link_used()


@pytest.mark.parametrize(("distance_m", "is_listed"), [(24, True), (30, False)])
def test_route_lists_only_reports_near_its_line(network, sign_in, distance_m, is_listed):
    network.add_way([WEST, EAST], STREET)
    report_id = submit_report(network, (100, distance_m), sign_in())

    listed_ids = [hazard["id"] for hazard in network.find_route(WEST, EAST)["hazards"]]

    assert listed_ids == ([report_id] if is_listed else [])


def test_route_lists_a_report_far_outside_the_box_of_its_ends(network, sign_in):
    network.add_way([(0, 0), (0, 8000), (500, 8000), (500, 0)], STREET)
    submit_report(network, (250, 8000), sign_in())

    assert len(network.find_route((0, 0), (500, 0))["hazards"]) == 1
