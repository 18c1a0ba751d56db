"""Alternative routes by the plateau method, with a penalized search as the fallback."""

from collections.abc import Iterator

import numpy as np
from numba import njit

from chimeway.array_types import Float64Array, Int32Array
from chimeway.routing.graph import MAIN_ROAD_TYPE, UNLIMITED_REACH
from chimeway.routing.grid import list_edges_in_same_cells
from chimeway.routing.path import Path
from chimeway.routing.plateaus import (
    MAX_SHARED_FRACTION,
    NEARBY_MARK,
    PATH_MARKS,
    Criteria,
    Plateaus,
    RankInputs,
    find_plateaus,
    rank_plateaus,
)
from chimeway.routing.search import INFINITE_COST, Limits
from chimeway.routing.trip import Penalties, Trip

# Applies to cost and to length.
MAX_STRETCH = 1.3
# Lets a short trip's alternative take a few more turns.
STRETCH_ALLOWANCE = 150
# A calm alternative has at most this much more main road than the best path, as a fraction of the length.
MAX_EXTRA_MAIN_ROAD_FRACTION = 0.03
MAX_CANDIDATE_COUNT = 8
# Past this size of the backward tree, another search would keep the rider waiting for seconds.
MAX_FALLBACK_LABEL_COUNT = 1_000_000
PENALTY_FACTORS = (0.3, 0.6, 1.2, 2.5)


class PathSelection:
    """The best path and the alternatives accepted so far."""

    def __init__(self, trip: Trip, best_path: Path, path_count: int) -> None:
        self.paths = [best_path]
        self._trip = trip
        self._graph = trip.graph
        self._path_count = path_count
        length_m, main_road_m = self._measure_path(best_path)
        self._lengths_m = [length_m]
        self._criteria = Criteria(
            max_cost=MAX_STRETCH * best_path.cost + STRETCH_ALLOWANCE,
            max_length_m=MAX_STRETCH * length_m + STRETCH_ALLOWANCE,
            max_main_road_m=main_road_m + MAX_EXTRA_MAIN_ROAD_FRACTION * length_m,
        )

    @property
    def is_complete(self) -> bool:
        return len(self.paths) == self._path_count

    def allow_main_roads(self) -> None:
        self._criteria = self._criteria._replace(max_main_road_m=np.inf)

    def add_plateau_paths(self, plateaus: Plateaus) -> None:
        while not self.is_complete:
            if not any(self._try_path(path) for path in self._list_plateau_paths(plateaus)):
                return

    def add_penalized_paths(self) -> None:
        """Add the paths that are cheapest while the arcs of the accepted ones cost more."""
        for factor in PENALTY_FACTORS:
            while not self.is_complete:
                path = self._trip.search_with_penalties(self._build_penalties(factor), INFINITE_COST - 1)
                if path is None or not self._try_path(path):
                    break

    def _try_path(self, path: Path) -> bool:
        """Accept `path` if it meets the criteria and differs enough from each accepted path."""
        length_m, main_road_m = self._measure_path(path)
        max_cost, max_length_m, max_main_road_m = self._criteria
        if path.cost > max_cost or length_m > max_length_m or main_road_m > max_main_road_m:
            return False
        if _has_loop(self._graph.bounds.head_nodes, path.arcs):
            return False
        lengths_m = path.measure_lengths_m(self._graph)
        for other_path, other_length_m in zip(self.paths, self._lengths_m, strict=True):
            shared_m = _measure_shared_length(path.arcs, lengths_m, other_path.arcs)
            if shared_m >= MAX_SHARED_FRACTION * min(length_m, other_length_m):
                return False
        self.paths.append(path)
        self._lengths_m.append(length_m)
        return True

    def _measure_path(self, path: Path) -> tuple[float, float]:
        """Return the path's metres in total, and on main roads."""
        lengths_m = path.measure_lengths_m(self._graph)
        return float(lengths_m.sum()), float(
            lengths_m @ (self._graph.arcs.way_types[path.arcs] == MAIN_ROAD_TYPE)
        )

    def _list_plateau_paths(self, plateaus: Plateaus) -> Iterator[Path]:
        """Yield the paths through the plateaus that complement the accepted paths best."""
        graph, workspace = self._graph, self._trip.workspace
        marks = workspace.edge_marks
        inputs = RankInputs(graph.turns.base_arcs, graph.shapes.lengths_m, graph.arcs.way_types, marks)
        edges = np.concatenate([path.arcs for path in self.paths]) // 2
        nearby_edges = list_edges_in_same_cells(graph.grid, graph.shapes, edges)
        try:
            marks[nearby_edges] = NEARBY_MARK
            for path, mark in zip(self.paths, PATH_MARKS, strict=False):
                marks[path.arcs // 2] |= mark
            ranking = rank_plateaus(
                plateaus,
                workspace.forward_tree,
                workspace.backward_tree,
                inputs,
                self._criteria,
                np.array(self._lengths_m),
            )
        finally:
            marks[nearby_edges] = marks[edges] = 0
        for index in ranking[:MAX_CANDIDATE_COUNT].tolist():
            yield self._trip.create_via_path(
                plateaus.forward_labels.item(index), plateaus.backward_labels.item(index)
            )

    def _build_penalties(self, factor: float) -> Penalties:
        arcs = np.concatenate([path.arcs for path in self.paths])
        starts = np.concatenate([path.start_fractions for path in self.paths])
        ends = np.concatenate([path.end_fractions for path in self.paths])
        costs = self._graph.arcs.costs[arcs] * (ends - starts) * factor
        return Penalties(arcs, costs.astype(np.int32), starts, ends)


def select_paths(trip: Trip, best_path: Path, path_count: int, narrow: Limits, wide: Limits) -> list[Path]:
    """Return `best_path` and its alternatives. The trip's backward tree must cover the `narrow` limits."""
    if path_count == 1:
        return [best_path]
    selection = PathSelection(trip, best_path, path_count)
    plateaus = _search_plateaus(trip, narrow)
    selection.add_plateau_paths(plateaus)
    if not selection.is_complete and trip.label_count <= MAX_FALLBACK_LABEL_COUNT:
        trip.search_backward(wide)
        plateaus = _search_plateaus(trip, wide)
        selection.add_plateau_paths(plateaus)
    selection.allow_main_roads()
    selection.add_plateau_paths(plateaus)
    if not selection.is_complete and trip.label_count <= MAX_FALLBACK_LABEL_COUNT:
        # The only alternative that is left may need a way that no cheapest path uses.
        trip.search_backward(wide._replace(reach_margin=UNLIMITED_REACH))
        selection.add_plateau_paths(_search_plateaus(trip, wide))
        selection.add_penalized_paths()
    return selection.paths


def _search_plateaus(trip: Trip, limits: Limits) -> Plateaus:
    trip.search_forward(limits)
    return find_plateaus(trip.workspace.forward_tree, trip.workspace.backward_tree)


@njit(cache=True, nogil=True)
def _has_loop(head_nodes: Int32Array, arcs: Int32Array) -> bool:
    """Return whether a path passes a node twice, or passes its own start or end."""
    inner_edges = arcs[1:-1] // 2
    if arcs[0] // 2 in inner_edges or arcs[-1] // 2 in inner_edges:
        return True
    return len(set(head_nodes[arcs[:-1]])) < len(arcs) - 1


@njit(cache=True, nogil=True)
def _measure_shared_length(arcs: Int32Array, lengths_m: Float64Array, other_arcs: Int32Array) -> float:
    other_edges = set(other_arcs // 2)
    shared_m = 0.0
    for index, edge in enumerate(arcs // 2):
        if edge in other_edges:
            shared_m += lengths_m[index]
    return shared_m
