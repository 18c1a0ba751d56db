"""Alternative routes by the plateau method, with a penalized search as the fallback."""

from collections.abc import Iterator

import numpy as np
from numba import njit

from chimeway.routing.arrays import Float64Array, Int32Array
from chimeway.routing.graph import Graph
from chimeway.routing.grid import list_edges_in_same_cells
from chimeway.routing.path import Path
from chimeway.routing.plateaus import (
    MAX_SHARED_FRACTION,
    NEARBY_MARK,
    SHARED_MARK,
    Plateaus,
    RankInputs,
    find_plateaus,
    rank_plateaus,
)
from chimeway.routing.search import INFINITE_COST, Limits
from chimeway.routing.trip import Penalties, Trip

MAX_STRETCH = 1.3
# Lets a short trip's alternative take a few more turns.
STRETCH_ALLOWANCE = 150
MAX_CANDIDATE_COUNT = 12
PENALTY_FACTORS = (0.3, 0.8, 2.0)


def add_plateau_paths(trip: Trip, paths: list[Path], path_count: int, limits: Limits) -> None:
    """Append the best distinct plateau paths to `paths`, until it has `path_count` or none is left."""
    trip.search_forward(limits)
    plateaus = find_plateaus(trip.workspace.forward_tree, trip.workspace.backward_tree)
    while len(paths) < path_count:
        candidates = _list_plateau_paths(trip, plateaus, paths)
        path = next((path for path in candidates if _is_acceptable(trip.graph, path, paths)), None)
        if path is None:
            return
        paths.append(path)


def add_penalized_paths(trip: Trip, paths: list[Path], path_count: int) -> None:
    """Append the distinct paths that are cheapest while the arcs of `paths` cost more."""
    for factor in PENALTY_FACTORS:
        while len(paths) < path_count:
            arcs, first_indexes = np.unique(np.concatenate([path.arcs for path in paths]), return_index=True)
            starts = np.concatenate([path.start_fractions for path in paths])[first_indexes]
            ends = np.concatenate([path.end_fractions for path in paths])[first_indexes]
            costs = (trip.graph.shapes.lengths_m[arcs // 2] * (ends - starts) * factor).astype(np.int32)
            path = trip.search_with_penalties(Penalties(arcs, costs, starts, ends), INFINITE_COST - 1)
            if path is None or not _is_acceptable(trip.graph, path, paths):
                break
            paths.append(path)


def _is_acceptable(graph: Graph, path: Path, paths: list[Path]) -> bool:
    if path.cost > MAX_STRETCH * paths[0].cost + STRETCH_ALLOWANCE or _has_loop(graph, path):
        return False
    lengths_m = path.measure_lengths_m(graph)
    length_m = lengths_m.sum()
    if length_m > MAX_STRETCH * paths[0].measure_lengths_m(graph).sum() + STRETCH_ALLOWANCE:
        return False
    for other_path in paths:
        other_lengths_m = other_path.measure_lengths_m(graph)
        shared_m = _measure_shared_length(path.arcs, lengths_m, other_path.arcs)
        if shared_m >= MAX_SHARED_FRACTION * min(length_m, other_lengths_m.sum()):
            return False
    return True


def _has_loop(graph: Graph, path: Path) -> bool:
    head_nodes = graph.landmarks.head_nodes
    nodes = head_nodes[path.arcs[:-1]].tolist()
    # A path that returns to the edge on which it started, or passes its end first, has a spur.
    edges = (path.arcs // 2).tolist()
    return len(set(nodes)) < len(nodes) or edges[0] in edges[1:-1] or edges[-1] in edges[1:-1]


@njit(cache=True, nogil=True)
def _measure_shared_length(arcs: Int32Array, lengths_m: Float64Array, other_arcs: Int32Array) -> float:
    other_edges = set(other_arcs // 2)
    shared_m = 0.0
    for index, edge in enumerate(arcs // 2):
        if edge in other_edges:
            shared_m += lengths_m[index]
    return shared_m


def _list_plateau_paths(trip: Trip, plateaus: Plateaus, paths: list[Path]) -> Iterator[Path]:
    """Yield the paths through the plateaus that complement `paths` best."""
    graph, workspace = trip.graph, trip.workspace
    marks = workspace.edge_marks
    inputs = RankInputs(graph.turns.base_arcs, graph.shapes.lengths_m, graph.arcs.way_types, marks)
    shared_edges = np.concatenate([path.arcs for path in paths]) // 2
    nearby_edges = list_edges_in_same_cells(graph.grid, graph.shapes, shared_edges)
    marks[nearby_edges], marks[shared_edges] = NEARBY_MARK, SHARED_MARK
    try:
        ranking = rank_plateaus(plateaus, workspace.forward_tree, workspace.backward_tree, inputs)
    finally:
        marks[nearby_edges] = marks[shared_edges] = 0
    for index in ranking[:MAX_CANDIDATE_COUNT].tolist():
        yield trip.create_via_path(plateaus.forward_labels.item(index), plateaus.backward_labels.item(index))
