"""Finds and ranks plateaus: runs of arcs that the forward and the backward tree share.

The path through a plateau is the best way to use that run, so a long plateau means a route without
pointless detours.
"""

from typing import NamedTuple

import numpy as np
from numba import njit

from chimeway.array_types import ByteArray, Float32Array, Float64Array, Int32Array, Int64Array
from chimeway.routing.graph import MAIN_ROAD_TYPE
from chimeway.routing.search import (
    ARC,
    COST,
    INFINITE_COST,
    LINK,
    NO_LABEL,
    PARENT,
    SETTLED,
    Tree,
    find_label,
)

MIN_PLATEAU_FRACTION = 0.02
MAX_SHARED_FRACTION = 0.68

# Weights in a candidate's rank, which starts from its cost. The last three apply per metre.
PLATEAU_WEIGHT = 0.1
SHARED_WEIGHT = 0.1
NEARBY_WEIGHT = 0.15
MAIN_ROAD_WEIGHT = 4.0

# Bits of `Workspace.edge_marks`. A nearby edge is often just the other side of the same street.
PATH_MARKS = (1, 2)
NEARBY_MARK = 4
# Columns of the sums along a path. The first two hold the length shared with each marked path.
LENGTH, MAIN_ROAD_LENGTH, EXTRA_COST = range(2, 5)


class Criteria(NamedTuple):
    max_cost: float
    max_length_m: float
    max_main_road_m: float


class Plateaus(NamedTuple):
    """The labels of each plateau's last arc, and the cost of the plateau itself."""

    forward_labels: Int64Array
    backward_labels: Int32Array
    costs: Int32Array


class RankInputs(NamedTuple):
    base_arcs: Int32Array
    lengths_m: Float32Array
    way_types: ByteArray
    edge_marks: ByteArray


@njit(cache=True, nogil=True)
def find_plateaus(forward: Tree, backward: Tree) -> Plateaus:
    labels, end_index = forward.labels, forward.end_index[0]
    other_labels, other_indexes, other_end_index = (
        backward.labels,
        backward.label_indexes,
        backward.end_index[0],
    )
    backward_labels = np.zeros(end_index, np.int32)
    costs = np.zeros(end_index, np.int32)
    is_end = np.zeros(end_index, np.bool_)
    for label in range(NO_LABEL + 1, end_index):
        if labels[label, LINK] != SETTLED:
            continue
        parent = labels[label, PARENT]
        other_label = find_label(other_labels, other_indexes, other_end_index, labels[label, ARC])
        backward_labels[label] = other_label
        costs[label] = labels[label, COST] - labels[parent, COST]
        if other_labels[backward_labels[parent], PARENT] == other_label:
            costs[label] += costs[parent]
            is_end[parent] = False
        is_end[label] = costs[label] >= MIN_PLATEAU_FRACTION * (
            labels[label, COST] + other_labels[other_label, COST]
        )
    ends = np.flatnonzero(is_end)
    return Plateaus(ends, backward_labels[ends], costs[ends])


@njit(cache=True, nogil=True)
def rank_plateaus(
    plateaus: Plateaus,
    forward: Tree,
    backward: Tree,
    inputs: RankInputs,
    criteria: Criteria,
    marked_lengths_m: Float64Array,
) -> Int64Array:
    """Return the plateaus' indexes, best first, with those that seem to fail a criterion last.

    The sums are approximate, because they ignore where on its first and last arc a path ends.
    """
    tail_labels = np.array([backward.labels[label, PARENT] for label in plateaus.backward_labels], np.int64)
    all_sums = _sum_to_root(forward, plateaus.forward_labels, inputs) + _sum_to_root(
        backward, tail_labels, inputs
    )
    ranks = np.empty(len(all_sums))
    for index, sums in enumerate(all_sums):
        cost = (
            forward.labels[plateaus.forward_labels[index], COST]
            + backward.labels[plateaus.backward_labels[index], COST]
        )
        excess = max(
            cost - criteria.max_cost,
            sums[LENGTH] - criteria.max_length_m,
            sums[MAIN_ROAD_LENGTH] - criteria.max_main_road_m,
        )
        for path, length_m in enumerate(marked_lengths_m):
            excess = max(excess, sums[path] - MAX_SHARED_FRACTION * min(sums[LENGTH], length_m))
        if excess > 0:
            ranks[index] = INFINITE_COST + excess
        else:
            ranks[index] = cost + sums[EXTRA_COST] - PLATEAU_WEIGHT * plateaus.costs[index]
    return np.argsort(ranks)


@njit(cache=True, nogil=True)
def _sum_to_root(tree: Tree, start_labels: Int64Array, inputs: RankInputs) -> Float32Array:
    """Return a row of sums for each start label, over the arcs from there to the root."""
    labels = tree.labels
    base_arcs, lengths_m, way_types, edge_marks = inputs
    is_needed = np.zeros(tree.end_index[0], np.bool_)
    for label in start_labels:
        while label != NO_LABEL and not is_needed[label]:
            is_needed[label] = True
            label = labels[label, PARENT]

    sums = np.empty((len(is_needed), EXTRA_COST + 1), np.float32)
    sums[NO_LABEL] = 0
    for label in np.flatnonzero(is_needed):
        arc, parent = base_arcs[labels[label, ARC]], labels[label, PARENT]
        length_m, mark = lengths_m[arc // 2], edge_marks[arc // 2]
        is_main_road = way_types[arc] == MAIN_ROAD_TYPE
        weight = (
            NEARBY_WEIGHT * (mark != 0)
            + SHARED_WEIGHT * (mark & ~NEARBY_MARK != 0)
            + MAIN_ROAD_WEIGHT * is_main_road
        )
        for path in range(len(PATH_MARKS)):
            sums[label, path] = sums[parent, path] + length_m * (mark & PATH_MARKS[path] != 0)
        sums[label, LENGTH] = sums[parent, LENGTH] + length_m
        sums[label, MAIN_ROAD_LENGTH] = sums[parent, MAIN_ROAD_LENGTH] + length_m * is_main_road
        sums[label, EXTRA_COST] = sums[parent, EXTRA_COST] + length_m * weight
    return sums[start_labels]
