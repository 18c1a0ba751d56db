"""Alternative routes by the plateau method, with a penalized search as the fallback.

A plateau is a run of arcs that the forward and the backward tree share. The path through it is the best
way to use that run, so a long plateau means a route without pointless detours.
"""

from collections.abc import Iterator

import numpy as np
from numba import njit

from chimeway.routing.arrays import ByteArray, Float32Array, Int32Array, Int64Array
from chimeway.routing.graph import WAY_TYPES, Graph
from chimeway.routing.grid import list_edges_in_same_cells
from chimeway.routing.path import Path
from chimeway.routing.search import (
    ARC,
    COST,
    INFINITE_COST,
    LINK,
    NO_LABEL,
    PARENT,
    SETTLED,
    Limits,
    Tree,
    find_label,
)
from chimeway.routing.trip import Penalties, Trip

MAX_STRETCH = 1.3
# Lets a short trip's alternative take a few more turns.
STRETCH_ALLOWANCE = 150
MAX_SHARED_FRACTION = 0.68
MAX_CANDIDATE_COUNT = 12
MIN_PLATEAU_FRACTION = 0.02
PENALTY_FACTORS = (0.3, 0.8, 2.0)

# Weights in a candidate's rank, which starts from its cost.
PLATEAU_WEIGHT = 0.1
SHARED_WEIGHT = 0.1
NEARBY_WEIGHT = 0.15
MAIN_ROAD_WEIGHT = 4.0

MAIN_ROAD = WAY_TYPES.index("mainRoad")
# Values of `Workspace.edge_marks`. A nearby edge is often just the other side of the same street.
NEARBY_MARK, SHARED_MARK = 1, 2
LENGTH, SHARED_LENGTH, EXTRA_COST = range(3)


def add_plateau_paths(trip: Trip, paths: list[Path], path_count: int, limits: Limits) -> None:
    """Append the best distinct plateau paths to `paths`, until it has `path_count` or none is left."""
    trip.search_forward(limits)
    while len(paths) < path_count:
        candidates = _list_plateau_paths(trip, paths)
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
def _measure_shared_length(arcs: Int32Array, lengths_m: Float32Array, other_arcs: Int32Array) -> float:
    other_edges = set(other_arcs // 2)
    shared_m = 0.0
    for index, edge in enumerate(arcs // 2):
        if edge in other_edges:
            shared_m += lengths_m[index]
    return shared_m


def _list_plateau_paths(trip: Trip, paths: list[Path]) -> Iterator[Path]:
    graph, workspace = trip.graph, trip.workspace
    forward, backward, marks = workspace.forward_tree, workspace.backward_tree, workspace.edge_marks
    shared_edges = np.concatenate([path.arcs for path in paths]) // 2
    nearby_edges = list_edges_in_same_cells(graph.grid, graph.shapes, shared_edges)
    marks[nearby_edges], marks[shared_edges] = NEARBY_MARK, SHARED_MARK
    try:
        label_pairs = _rank_plateaus(
            forward, backward, graph.turns.base_arcs, graph.shapes.lengths_m, graph.arcs.way_types, marks
        )
    finally:
        marks[nearby_edges] = marks[shared_edges] = 0
    for forward_label, backward_label in label_pairs.tolist():
        yield trip.create_via_path(forward_label, backward_label)


@njit(cache=True, nogil=True)
def _rank_plateaus(
    forward: Tree,
    backward: Tree,
    base_arcs: Int32Array,
    lengths_m: Float32Array,
    way_types: ByteArray,
    marks: ByteArray,
) -> Int64Array:
    """Return the forward and backward label at the end of each of the best plateaus."""
    forward_sums = _sum_along_tree(forward, base_arcs, lengths_m, way_types, marks)
    backward_sums = _sum_along_tree(backward, base_arcs, lengths_m, way_types, marks)
    labels, end_index = forward.labels, forward.end_index[0]
    backward_labels, backward_indexes, backward_end_index = (
        backward.labels,
        backward.label_indexes,
        backward.end_index[0],
    )
    plateau_costs = np.zeros(end_index, np.int32)
    label_pairs = np.zeros((end_index, 2), np.int64)
    is_end = labels[:end_index, LINK] == SETTLED
    for label in range(1, end_index):
        if not is_end[label]:
            continue
        parent = labels[label, PARENT]
        backward_label = find_label(backward_labels, backward_indexes, backward_end_index, labels[label, ARC])
        label_pairs[label, 0], label_pairs[label, 1] = label, backward_label
        plateau_costs[label] = labels[label, COST] - labels[parent, COST]
        if backward_labels[label_pairs[parent, 1], PARENT] == backward_label:
            plateau_costs[label] += plateau_costs[parent]
            is_end[parent] = False

    ends = np.flatnonzero(is_end)
    ranks = np.full(len(ends), np.inf)
    for index, label in enumerate(ends):
        backward_label = label_pairs[label, 1]
        cost = labels[label, COST] + backward_labels[backward_label, COST]
        if plateau_costs[label] < MIN_PLATEAU_FRACTION * cost:
            continue
        head_sums, tail_sums = forward_sums[label], backward_sums[backward_labels[backward_label, PARENT]]
        ranks[index] = (
            cost + head_sums[EXTRA_COST] + tail_sums[EXTRA_COST] - PLATEAU_WEIGHT * plateau_costs[label]
        )
        shared_m = head_sums[SHARED_LENGTH] + tail_sums[SHARED_LENGTH]
        excess_m = shared_m - MAX_SHARED_FRACTION * (head_sums[LENGTH] + tail_sums[LENGTH])
        if excess_m > 0:
            ranks[index] += cost + excess_m
    ranked = np.flatnonzero(np.isfinite(ranks))
    return label_pairs[ends[ranked[np.argsort(ranks[ranked])[:MAX_CANDIDATE_COUNT]]]]


@njit(cache=True, nogil=True)
def _sum_along_tree(
    tree: Tree, base_arcs: Int32Array, lengths_m: Float32Array, way_types: ByteArray, marks: ByteArray
) -> Float32Array:
    """Return LENGTH, SHARED_LENGTH and EXTRA_COST summed from the root to each settled label."""
    labels = tree.labels
    sums = np.zeros((tree.end_index[0], 3), np.float32)
    for label in range(NO_LABEL + 1, len(sums)):
        if labels[label, LINK] != SETTLED:
            continue
        arc, parent = base_arcs[labels[label, ARC]], labels[label, PARENT]
        length_m, mark = lengths_m[arc // 2], marks[arc // 2]
        weight = NEARBY_WEIGHT * (mark != 0) + SHARED_WEIGHT * (mark == SHARED_MARK)
        weight += MAIN_ROAD_WEIGHT * (way_types[arc] == MAIN_ROAD)
        sums[label, LENGTH] = sums[parent, LENGTH] + length_m
        sums[label, SHARED_LENGTH] = sums[parent, SHARED_LENGTH] + length_m * (mark == SHARED_MARK)
        sums[label, EXTRA_COST] = sums[parent, EXTRA_COST] + length_m * weight
    return sums
