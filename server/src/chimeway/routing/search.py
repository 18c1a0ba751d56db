"""A* over arcs, forward or backward, with a bucket queue."""

from typing import NamedTuple

import numpy as np
from numba import njit

from chimeway.array_types import Int32Array
from chimeway.routing.arrays import create_resident_zeros
from chimeway.routing.graph import LANDMARK_COUNT, Bounds, TurnTable

# Columns of `Tree.labels`. LINK chains the labels of a queue bucket, and is SETTLED once the cost is final.
ARC, COST, PARENT, LINK = range(4)
NO_LABEL = 0
SETTLED = -1
# One bucket per unit of cost above the first lower bound.
BUCKET_COUNT = 2**20
# Enough for nearly every trip within a city. The memory of further labels is released after the request.
RESIDENT_LABEL_COUNT = 2**19
MAX_TERMINAL_COUNT = 1024
INFINITE_COST = 2**31 - 1


class Tree(NamedTuple):
    """The result of a search. It is a sparse set, so reusing it needs no reset.

    Labels start at index 1, and a parent precedes its children. A label's cost applies at its arc's head.
    """

    labels: Int32Array
    label_indexes: Int32Array
    end_index: Int32Array
    """One element: the index after the last label."""


class Terminals(NamedTuple):
    """Arcs where a search starts or ends, and the cost between each arc's head and the trip's end."""

    arcs: Int32Array
    costs: Int32Array


class Limits(NamedTuple):
    """The search settles every arc up to `cost * (1 + stretch)`, within the given range of slack."""

    max_cost: int
    stretch: float = 0.0
    min_slack: int = 0
    max_slack: int = 0
    bound_weight: float = 1.0
    """Scales the landmark bounds. Above 1 the search is faster, and its path up to this factor costlier."""
    bound_correction: float = 0.0
    """Within the slack, lower bounds are scaled up by this part of the error that they had at the start."""
    reach_margin: int = 400
    """Within this cost of a source or a goal, no arc is pruned by its reach."""
    max_label_count: int = 2**31 - 1
    """A search whose tree grows past this size stops, and its result is incomplete."""


class Scratch(NamedTuple):
    """All zeros between searches."""

    buckets: Int32Array
    arc_penalties: Int32Array


def create_tree(arc_count: int, turn_count: int) -> Tree:
    labels = _create_labels(turn_count + MAX_TERMINAL_COUNT + 1)
    return Tree(labels, create_resident_zeros(arc_count, np.int32), np.ones(1, np.int32))


def shrink_tree(tree: Tree) -> Tree:
    """Return `tree`, with new labels if a search has written more than RESIDENT_LABEL_COUNT of them."""
    if tree.labels[RESIDENT_LABEL_COUNT : RESIDENT_LABEL_COUNT + 1].any():
        return tree._replace(labels=_create_labels(len(tree.labels)))
    return tree


def _create_labels(capacity: int) -> Int32Array:
    """The operating system allocates only the pages that are written."""
    labels = np.zeros((capacity, 4), np.int32)
    labels[:RESIDENT_LABEL_COUNT] = 0
    return labels


def create_scratch(arc_count: int) -> Scratch:
    return Scratch(create_resident_zeros(BUCKET_COUNT, np.int32), create_resident_zeros(arc_count, np.int32))


@njit(cache=True, nogil=True, inline="always")
def find_label(labels: Int32Array, label_indexes: Int32Array, end_index: int, arc: int) -> int:
    # Has no branch, because across one Numba counts the references to both arrays on every call.
    label: int = min(label_indexes[arc], end_index - 1)
    return label * int(labels[label, ARC] == arc)


@njit(cache=True, nogil=True)
def grow_tree(
    tree: Tree,
    table: TurnTable,
    bounds: Bounds,
    guide: Tree | None,
    scratch: Scratch,
    sources: Terminals,
    goals: Terminals,
    limits: Limits,
) -> tuple[int, int]:
    """Grow `tree` from `sources`, and return the cheapest goal's label and total cost, or NO_LABEL.

    `bounds` direct and prune the search, unless `guide` is the tree of the opposite search. Its costs are
    exact bounds, the search stays on the arcs that it settled, and `scratch.arc_penalties` apply.
    """
    labels, label_indexes = tree.labels, tree.label_indexes
    buckets, arc_penalties = scratch
    offsets, adjacent_arcs, turn_costs = table
    head_nodes, landmark_costs, reaches = bounds
    lows, highs = _bound_goal_landmarks(bounds, goals)
    goal_arcs, goal_costs = goals
    bound_weight = limits.bound_weight
    if guide is not None:
        guide_labels, guide_indexes, guide_end_index = guide.labels, guide.label_indexes, guide.end_index[0]

    def estimate_remaining_cost(arc: int) -> int:
        if guide is not None:
            label = find_label(guide_labels, guide_indexes, guide_end_index, arc)
            return int(guide_labels[label, COST]) if guide_labels[label, LINK] == SETTLED else INFINITE_COST
        # Numba widens to 64 bits unless told otherwise, which halves the vector width.
        node, estimate = head_nodes[arc], np.int32(0)
        for landmark in range(LANDMARK_COUNT):
            cost = landmark_costs[node, landmark]
            estimate = max(estimate, np.int32(cost - highs[landmark]), np.int32(lows[landmark] - cost))
        return int(estimate * bound_weight)

    min_key = INFINITE_COST
    for index in range(len(sources.arcs)):
        min_key = min(min_key, sources.costs[index] + estimate_remaining_cost(sources.arcs[index]))
    # Weighted keys can fall along a path, but not below the unweighted bound.
    min_key = int(min_key / bound_weight)
    max_key = min(limits.max_cost, min_key + BUCKET_COUNT - 1)
    bucket = 0

    def push_label(end_index: int, arc: int, cost: int, parent: int) -> int:
        """Add a label if it improves on the arc's current one, and return the number added."""
        nonlocal bucket
        current = find_label(labels, label_indexes, end_index, arc)
        if current != NO_LABEL and (labels[current, COST] <= cost or labels[current, LINK] == SETTLED):
            return 0
        key = max(cost + estimate_remaining_cost(arc), min_key)
        if key > max_key:
            return 0
        labels[end_index, ARC], labels[end_index, COST], labels[end_index, PARENT] = arc, cost, parent
        labels[end_index, LINK] = buckets[key - min_key]
        buckets[key - min_key] = label_indexes[arc] = end_index
        bucket = min(bucket, key - min_key)
        return 1

    end_index = 1
    for index in range(min(len(sources.arcs), MAX_TERMINAL_COUNT)):
        end_index += push_label(end_index, sources.arcs[index], sources.costs[index], NO_LABEL)

    best_label, best_cost = NO_LABEL, INFINITE_COST
    popped_count = 0
    bound_error = 0.0
    reach_margin = limits.reach_margin + max(_get_max_cost(sources), _get_max_cost(goals))
    while popped_count < end_index - 1:
        label = buckets[bucket]
        if label == NO_LABEL:
            bucket += 1
            continue
        buckets[bucket] = labels[label, LINK]
        popped_count += 1
        arc, cost = labels[label, ARC], labels[label, COST]
        key = min_key + bucket
        if label_indexes[arc] != label or key > max_key:
            continue
        if key > best_cost and key + (key - cost) * bound_error > max_key:
            continue
        labels[label, LINK] = SETTLED
        for index in range(len(goal_arcs)):
            if arc == goal_arcs[index] and cost + goal_costs[index] < best_cost:
                best_label, best_cost = label, cost + goal_costs[index]
                slack = min(max(int(best_cost * limits.stretch), limits.min_slack), limits.max_slack)
                max_key = min(max_key, best_cost + slack)
                bound_error = limits.bound_correction * max(best_cost / max(min_key, 1) - 1, 0.0)
        nearer_end_cost = min(cost, int((key - cost) / bound_weight)) - reach_margin
        for turn in range(offsets[arc], offsets[arc + 1]):
            next_arc, next_cost = adjacent_arcs[turn], cost + turn_costs[turn]
            if guide is not None:
                next_cost += arc_penalties[next_arc]
            elif reaches[next_arc] < nearer_end_cost - turn_costs[turn]:
                continue
            end_index += push_label(end_index, next_arc, next_cost, label)
        if end_index > limits.max_label_count:
            # The loop continues only to empty the buckets.
            max_key = -1
    tree.end_index[0] = end_index
    return best_label, best_cost


@njit(cache=True, nogil=True)
def _get_max_cost(terminals: Terminals) -> int:
    return int(terminals.costs.max()) if len(terminals.costs) else 0


@njit(cache=True, nogil=True)
def _bound_goal_landmarks(bounds: Bounds, goals: Terminals) -> tuple[Int32Array, Int32Array]:
    """Return, per landmark, the limits that make the triangle inequality hold for every goal."""
    lows = np.full(LANDMARK_COUNT, INFINITE_COST // 2, np.int32)
    highs = np.full(LANDMARK_COUNT, -INFINITE_COST // 2, np.int32)
    for index in range(len(goals.arcs)):
        for landmark in range(LANDMARK_COUNT):
            cost = bounds.landmark_costs[bounds.head_nodes[goals.arcs[index]], landmark]
            lows[landmark] = min(lows[landmark], cost + goals.costs[index])
            highs[landmark] = max(highs[landmark], cost - goals.costs[index])
    return lows, highs


@njit(cache=True, nogil=True)
def trace_arcs(labels: Int32Array, label: int) -> Int32Array:
    """Return the arcs from `label` to the root of its tree."""
    arcs = []
    while label != NO_LABEL:
        arcs.append(labels[label, ARC])
        label = labels[label, PARENT]
    return np.array(arcs, np.int32)
