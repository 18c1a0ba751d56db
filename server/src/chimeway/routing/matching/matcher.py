"""The Viterbi algorithm over the positions near each sample, with one search per sample."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise
from typing import NamedTuple

import numpy as np

from chimeway.array_types import Float64Array, Int32Array
from chimeway.routing.graph import CLOSED_COST, LANDMARK_COUNT, Bounds, Graph, TurnTable
from chimeway.routing.grid import find_nearby_edges
from chimeway.routing.matching.samples import Sample, list_samples
from chimeway.routing.path import Path, drop_empty_parts
from chimeway.routing.search import COST, NO_LABEL, Limits, Terminals, find_label, grow_tree, trace_arcs
from chimeway.routing.snapping import ArcPosition, get_penalty_m, list_arc_positions
from chimeway.routing.workspace import Workspace

# The last radius serves via-points, which are placed by eye.
CANDIDATE_RADII_M = (50, 200)
MAX_CANDIDATE_EDGE_COUNT = 12
# The cost of a candidate grows quadratically with its distance up to here, and linearly for outliers.
NOISE_RANGE_M = 20
U_TURN_COST = 100
# A position that trails the best one by this much is dropped.
BEAM_WIDTH = 250
# The longest stretch of track that may go without a match.
MAX_SKIPPED_M = 250
MAX_DETOUR_FACTOR = 1.5
MAX_VIA_POINT_DETOUR_FACTOR = 4
DETOUR_ALLOWANCE_M = 120
MAX_COST_PER_M = 4


class Metric(NamedTuple):
    table: TurnTable
    arc_costs: Int32Array
    bounds: Bounds


@dataclass(slots=True)
class State:
    """The cheapest way to be at `position`: along `arcs`, from `start_fraction` of the first one."""

    position: ArcPosition
    cost: int
    arcs: list[int]
    start_fraction: float
    previous: "State | None"


def match_path(workspace: Workspace, coordinates: Float64Array) -> Path | None:
    """Return the legal path that follows the track, or None if no path follows it faithfully."""
    graph = workspace.graph
    samples = list_samples(graph, coordinates)
    distances_m = [0.0, *(start.measure_distance_m(end) for start, end in pairwise(samples))]
    gap_length_m = sum(
        distance for distance, sample in zip(distances_m, samples, strict=True) if sample.follows_gap
    )
    has_via_points = gap_length_m > sum(distances_m) / 2
    detour_factor = MAX_VIA_POINT_DETOUR_FACTOR if has_via_points else MAX_DETOUR_FACTOR
    cycling_metric = Metric(graph.forward, graph.arcs.costs, graph.bounds)
    length_metric = _create_length_metric(graph)

    states: list[State] = []
    leg_m = skipped_m = 0.0
    for sample, distance_m in zip(samples, distances_m, strict=True):
        leg_m += distance_m
        positions = _list_candidates(graph, sample, CANDIDATE_RADII_M[: 1 + has_via_points])
        if states:
            metric = cycling_metric if sample.follows_gap else length_metric
            max_length_m = detour_factor * leg_m + DETOUR_ALLOWANCE_M
            next_states = _advance_states(workspace, metric, states, positions, max_length_m)
        else:
            next_states = [
                State(position, position.cost, [], position.fraction, None) for position in positions
            ]
        if next_states and (states or leg_m <= MAX_SKIPPED_M):
            states, leg_m, skipped_m = next_states, 0, 0
        elif (skipped_m := skipped_m + distance_m) > MAX_SKIPPED_M:
            return None
    best_state = min(states, key=lambda state: state.cost, default=None)
    return _build_path(graph, best_state) if best_state and best_state.previous else None


def _create_length_metric(graph: Graph) -> Metric:
    """The graph's landmarks do not bound lengths. A single node makes each lower bound zero: no pruning."""
    head_nodes = np.zeros(len(graph.turns.base_arcs), np.int32)
    bounds = Bounds(head_nodes, np.zeros((1, LANDMARK_COUNT), np.int32), graph.bounds.reaches)
    for array in bounds:
        # Numba would compile the search a second time for writable arrays.
        array.setflags(write=False)
    return Metric(graph.forward._replace(costs=graph.turns.match_costs), graph.arcs.match_costs, bounds)


def _list_candidates(graph: Graph, sample: Sample, radii_m: Sequence[float]) -> list[ArcPosition]:
    for radius_m in radii_m:
        if projections := find_nearby_edges(graph.grid, graph.shapes, sample.lon, sample.lat, radius_m):
            break
    projections.sort(key=lambda projection: projection.distance_m + get_penalty_m(graph, projection, None))
    positions = []
    for projection in projections[:MAX_CANDIDATE_EDGE_COUNT]:
        cost = projection.distance_m + min(projection.distance_m, NOISE_RANGE_M) ** 2 / NOISE_RANGE_M
        positions += list_arc_positions(graph, projection, round(cost))
    return positions


def _advance_states(
    workspace: Workspace,
    metric: Metric,
    states: list[State],
    positions: list[ArcPosition],
    max_length_m: float,
) -> list[State]:
    """Return the cheapest state at each position that a leg of at most `max_length_m` reaches."""
    if not positions:
        return []
    graph, tree = workspace.graph, workspace.forward_tree
    departures = _list_departures(graph, metric, states)
    remaining_costs = [_get_remaining_cost(metric, position.arc, position.fraction) for position in positions]
    # A label's cost applies at its arc's head, which lies past the position.
    slack = BEAM_WIDTH + max(remaining_costs)
    source_costs = [cost for cost, _, _ in departures.values()]
    grow_tree(
        tree,
        metric.table,
        metric.bounds,
        None,
        workspace.scratch,
        Terminals(np.array(list(departures), np.int32), np.array(source_costs, np.int32)),
        Terminals(
            np.array([position.arc for position in positions], np.int32), np.zeros(len(positions), np.int32)
        ),
        Limits(round(MAX_COST_PER_M * max_length_m) + slack, 0.0, slack, slack),
    )

    next_states = []
    for position, remaining_cost in zip(positions, remaining_costs, strict=True):
        label = find_label(tree.labels, tree.label_indexes, tree.end_index.item(), position.arc)
        if label == NO_LABEL:
            continue
        arcs = trace_arcs(tree.labels, label).tolist()[::-1]
        _, start_fraction, previous = departures[arcs[0]]
        lengths_m = [graph.shapes.lengths_m.item(graph.turns.base_arcs.item(arc) // 2) for arc in arcs]
        length_m = sum(lengths_m) - start_fraction * lengths_m[0] - (1 - position.fraction) * lengths_m[-1]
        if -1e-6 <= length_m <= max_length_m:
            cost = tree.labels.item(label, COST) - remaining_cost + position.cost
            next_states.append(State(position, cost, arcs, start_fraction, previous))
    return next_states


def _list_departures(
    graph: Graph, metric: Metric, states: list[State]
) -> dict[int, tuple[int, float, State]]:
    """Return, by arc, the cost at its head above the best state, the starting fraction and the state."""
    best_cost = min(state.cost for state in states)
    departures: dict[int, tuple[int, float, State]] = {}
    for state in states:
        arc, fraction, *_ = state.position
        if state.cost > best_cost + BEAM_WIDTH:
            continue
        for next_arc, next_fraction, turn_cost in ((arc, fraction, 0), (arc ^ 1, 1 - fraction, U_TURN_COST)):
            cost = state.cost - best_cost + turn_cost + _get_remaining_cost(metric, next_arc, next_fraction)
            is_open = graph.arcs.costs.item(next_arc) != CLOSED_COST
            if is_open and (next_arc not in departures or cost < departures[next_arc][0]):
                departures[next_arc] = (cost, next_fraction, state)
    return departures


def _get_remaining_cost(metric: Metric, arc: int, fraction: float) -> int:
    return round(metric.arc_costs.item(arc) * (1 - fraction))


def _build_path(graph: Graph, last_state: State) -> Path:
    legs = []
    state = last_state
    while state.previous:
        legs.append(state)
        state = state.previous

    arcs: list[int] = []
    start_fractions: list[float] = []
    end_fractions: list[float] = []
    for leg in reversed(legs):
        for index, arc in enumerate(graph.turns.base_arcs[leg.arcs].tolist()):
            is_continued = index == 0 and arcs[-1:] == [arc]
            if not is_continued:
                arcs.append(arc)
                start_fractions.append(0.0 if index else leg.start_fraction)
                end_fractions.append(1.0)
            end_fractions[-1] = leg.position.fraction if index == len(leg.arcs) - 1 else 1.0
    path = Path(np.array(arcs, np.int32), np.array(start_fractions), np.array(end_fractions), last_state.cost)
    return drop_empty_parts(graph, path)
