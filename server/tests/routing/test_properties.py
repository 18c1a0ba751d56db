"""Properties of the routes on seeded random towns with one-ways, closed ways and turn restrictions."""

import math
import random
from itertools import pairwise, product

import numpy as np
import pytest
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra

from chimeway.regions.versions import remove_region
from chimeway.routing.geometry import measure_distances_along
from chimeway.routing.search import INFINITE_COST, Limits
from chimeway.routing.snapping import ArcPosition
from chimeway.routing.trip import Penalties, Trip
from chimeway.routing.workspace import get_network
from tests.routing.network import CYCLEWAY, FOOTWAY, MAIN_ROAD, STREET, Network

SIZE = 9
SPACING_M = 150
TRIP_COUNT = 25
ONE_WAY = STREET | {"oneway": "yes"}
CLOSED = STREET | {"bicycle": "no"}
WAY_TAGS = [STREET, STREET, STREET, CYCLEWAY, MAIN_ROAD, FOOTWAY, ONE_WAY, ONE_WAY, CLOSED]


class RandomTown(Network):
    """Keeps its own record of what is legal, independent of the router."""

    def generate_ways(self, generator):
        self.positions = {
            cell: tuple(index * SPACING_M + generator.randint(-40, 40) for index in cell)
            for cell in product(range(SIZE), repeat=2)
        }
        self.way_ids_by_segment = {}
        for (column, row), position in self.positions.items():
            for neighbor in filter(None, map(self.positions.get, [(column + 1, row), (column, row + 1)])):
                start, end = generator.sample([position, neighbor], 2)
                tags = generator.choice(WAY_TAGS)
                way_id = self.add_way([start, end], tags | {"name": generator.choice("ABC")})
                if tags is not CLOSED:
                    self.way_ids_by_segment[start, end] = way_id
                if tags not in (CLOSED, ONE_WAY):
                    self.way_ids_by_segment[end, start] = way_id
        self.forbidden_sequences = {self.generate_restriction(generator) for _ in range(60)} - {None}

    def generate_restriction(self, generator):
        points = list(generator.choice(list(self.way_ids_by_segment)))
        for _ in range(generator.randint(1, 3)):
            next_points = [
                end for start, end in self.way_ids_by_segment if start == points[-1] and end not in points
            ]
            if not next_points:
                return None
            points.append(generator.choice(next_points))
        from_id, *via_ids, to_id = (self.way_ids_by_segment[segment] for segment in pairwise(points))
        via_members = [("w", via_id, "via") for via_id in via_ids] or [("n", self.add_node(points[1]), "via")]
        self.add_relation(
            [("w", from_id, "from"), *via_members, ("w", to_id, "to")],
            {"type": "restriction", "restriction": "no_entry"},
        )
        return tuple(points)


@pytest.fixture(scope="module", params=range(3))
def town(request, client, tmp_path_factory):
    town = RandomTown(client, tmp_path_factory.mktemp("town"), "routing-town", (61.5, 101.5))
    town.generate_ways(random.Random(request.param))
    town.import_ways()
    yield town
    remove_region(town.name)


@pytest.fixture(scope="module")
def routes(town):
    generator = random.Random(0)

    def generate_position():
        return generator.uniform(0, (SIZE - 1) * SPACING_M), generator.uniform(0, (SIZE - 1) * SPACING_M)

    responses = [town.request_routes(generate_position(), generate_position()) for _ in range(TRIP_COUNT)]
    routes = [route for response in responses if response.is_success for route in response.json()["routes"]]
    assert len(routes) > TRIP_COUNT
    return routes


def is_part_of_segment(start, end, segment):
    length_via_points = sum(math.dist(*pair) for pair in pairwise((segment[0], start, end, segment[1])))
    return length_via_points <= math.dist(*segment) + 2


def test_line_is_continuous_and_follows_open_ways_in_their_direction(town, routes):
    for route in routes:
        for start, end in pairwise(town.list_positions(route)):
            assert any(is_part_of_segment(start, end, segment) for segment in town.way_ids_by_segment)


def test_line_obeys_every_restriction(town, routes):
    for route in routes:
        positions = town.list_positions(route)
        sequences = {
            tuple(positions[start : start + length])
            for start in range(len(positions))
            for length in (3, 4, 5)
        }
        assert sequences.isdisjoint(town.forbidden_sequences)


def test_steps_lie_on_the_line_and_measure_the_distance_to_the_next(routes):
    for route in routes:
        coordinates = route["geometry"]["coordinates"]
        distances_m = measure_distances_along(np.array(coordinates))
        for step, next_step in pairwise(route["steps"]):
            index, next_index = step["geometryIndex"], next_step["geometryIndex"]
            assert [step["lon"], step["lat"]] == coordinates[index]
            assert step["distanceM"] == pytest.approx(distances_m[next_index] - distances_m[index], abs=1)


def test_steps_add_up_to_the_length(routes):
    for route in routes:
        assert sum(step["distanceM"] for step in route["steps"]) == route["distanceM"]


def test_sections_cover_the_line_without_gaps(routes):
    for route in routes:
        starts = [section["startIndex"] for section in route["sections"]]
        ends = [section["endIndex"] for section in route["sections"]]
        assert [*starts, len(route["geometry"]["coordinates"]) - 1] == [0, *ends]


def compute_reference_cost(graph, source_arc, target_arc, arc_penalties):
    """Return SciPy's cost from the head of one arc to the head of another, or of any copy of it."""
    offsets, arcs, costs = graph.forward
    weights = costs + arc_penalties[graph.turns.base_arcs[arcs]]
    matrix = csr_array((weights, arcs, offsets), shape=(len(offsets) - 1,) * 2, copy=True)
    return dijkstra(matrix, indices=source_arc)[graph.turns.base_arcs == target_arc].min()


def generate_trips(workspace):
    generator = random.Random(0)
    open_arcs = np.flatnonzero(workspace.graph.arcs.costs).tolist()
    for _ in range(TRIP_COUNT):
        source, target = generator.sample(open_arcs, 2)
        yield Trip(workspace, [ArcPosition(source, 1.0)], [ArcPosition(target, 1.0)]), source, target


def test_best_cost_equals_a_reference_dijkstra(town):
    with get_network(town.region).acquire_workspace() as workspace:
        no_penalties = np.zeros_like(workspace.graph.arcs.costs)
        for trip, source, target in generate_trips(workspace):
            path = trip.search_backward(Limits(INFINITE_COST - 1))

            expected = compute_reference_cost(workspace.graph, source, target, no_penalties)
            assert (path.cost if path else math.inf) == expected


def test_weighted_cost_is_within_bound_weight_of_a_reference_dijkstra(town):
    with get_network(town.region).acquire_workspace() as workspace:
        no_penalties = np.zeros_like(workspace.graph.arcs.costs)
        for trip, source, target in generate_trips(workspace):
            path = trip.search_backward(Limits(INFINITE_COST - 1, bound_weight=1.25))

            min_cost = compute_reference_cost(workspace.graph, source, target, no_penalties)
            assert min_cost <= (path.cost if path else math.inf) <= 1.25 * min_cost


def test_penalized_cost_equals_a_reference_dijkstra(town):
    with get_network(town.region).acquire_workspace() as workspace:
        arc_count = len(workspace.graph.arcs.costs)
        costs = np.random.default_rng(0).integers(0, 200, arc_count, np.int32)
        penalties = Penalties(
            np.arange(arc_count, dtype=np.int32), costs, np.zeros(arc_count), np.ones(arc_count)
        )
        for trip, source, target in generate_trips(workspace):
            trip.search_backward(Limits(INFINITE_COST - 1, 0.0, 100_000, 100_000))
            path = trip.search_with_penalties(penalties, INFINITE_COST - 1)

            expected = compute_reference_cost(workspace.graph, source, target, costs)
            assert (path.cost + costs[path.arcs].sum() if path else math.inf) == expected
