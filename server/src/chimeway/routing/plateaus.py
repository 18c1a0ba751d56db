"""Finds and ranks plateaus: runs of arcs that the forward and the backward tree share.

The path through a plateau is the best way to use that run, so a long plateau means a route without
pointless detours.
"""

from typing import NamedTuple

import numpy as np
from numba import njit

from chimeway.routing.arrays import ByteArray, Float32Array, Int32Array, Int64Array
from chimeway.routing.graph import WAY_TYPES
from chimeway.routing.search import ARC, COST, LINK, NO_LABEL, PARENT, SETTLED, Tree, find_label

MIN_PLATEAU_FRACTION = 0.02
MAX_SHARED_FRACTION = 0.68

# Weights in a candidate's rank, which starts from its cost. The last three apply per metre.
PLATEAU_WEIGHT = 0.1
SHARED_WEIGHT = 0.1
NEARBY_WEIGHT = 0.15
MAIN_ROAD_WEIGHT = 4.0

MAIN_ROAD = WAY_TYPES.index("mainRoad")
# Values of `Workspace.edge_marks`. A nearby edge is often just the other side of the same street.
NEARBY_MARK, SHARED_MARK = 1, 2
LENGTH, SHARED_LENGTH, EXTRA_COST = range(3)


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
def rank_plateaus(plateaus: Plateaus, forward: Tree, backward: Tree, inputs: RankInputs) -> Int64Array:
    """Return the plateaus' indexes, best first. Those that share too much with the marked edges come last."""
    tail_labels = np.array([backward.labels[label, PARENT] for label in plateaus.backward_labels], np.int64)
    sums = _sum_to_root(forward, plateaus.forward_labels, inputs) + _sum_to_root(
        backward, tail_labels, inputs
    )
    ranks = np.empty(len(sums))
    for index in range(len(ranks)):
        cost = (
            forward.labels[plateaus.forward_labels[index], COST]
            + backward.labels[plateaus.backward_labels[index], COST]
        )
        ranks[index] = cost + sums[index, EXTRA_COST] - PLATEAU_WEIGHT * plateaus.costs[index]
        excess_m = sums[index, SHARED_LENGTH] - MAX_SHARED_FRACTION * sums[index, LENGTH]
        if excess_m > 0:
            ranks[index] += cost + excess_m
    return np.argsort(ranks)


@njit(cache=True, nogil=True)
def _sum_to_root(tree: Tree, start_labels: Int64Array, inputs: RankInputs) -> Float32Array:
    """Return LENGTH, SHARED_LENGTH and EXTRA_COST, summed from each start label to the root."""
    labels = tree.labels
    base_arcs, lengths_m, way_types, edge_marks = inputs
    is_needed = np.zeros(tree.end_index[0], np.bool_)
    for label in start_labels:
        while label != NO_LABEL and not is_needed[label]:
            is_needed[label] = True
            label = labels[label, PARENT]

    sums = np.empty((len(is_needed), 3), np.float32)
    sums[NO_LABEL] = 0
    for label in np.flatnonzero(is_needed):
        arc, parent = base_arcs[labels[label, ARC]], labels[label, PARENT]
        length_m, mark = lengths_m[arc // 2], edge_marks[arc // 2]
        weight = NEARBY_WEIGHT * (mark != 0) + SHARED_WEIGHT * (mark == SHARED_MARK)
        weight += MAIN_ROAD_WEIGHT * (way_types[arc] == MAIN_ROAD)
        sums[label, LENGTH] = sums[parent, LENGTH] + length_m
        sums[label, SHARED_LENGTH] = sums[parent, SHARED_LENGTH] + length_m * (mark == SHARED_MARK)
        sums[label, EXTRA_COST] = sums[parent, EXTRA_COST] + length_m * weight
    return sums[start_labels]
