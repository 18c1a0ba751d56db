"""The searches between one origin and one destination."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
from numba import njit

from chimeway.array_types import Float64Array, Int32Array, Int64Array
from chimeway.routing.arrays import find_key_indexes
from chimeway.routing.graph import Graph, TurnTable
from chimeway.routing.path import Path, create_path
from chimeway.routing.search import (
    COST,
    NO_LABEL,
    PARENT,
    Limits,
    Terminals,
    grow_tree,
    trace_arcs,
)
from chimeway.routing.snapping import ArcPosition
from chimeway.routing.workspace import Workspace

MAX_ISLAND_ARC_COUNT = 3000


class Penalties(NamedTuple):
    """Extra costs, each spread between two fractions of an arc."""

    arcs: Int32Array
    costs: Int32Array
    start_fractions: Float64Array
    end_fractions: Float64Array

    def sum_between(self, arc: int, start_fraction: float, end_fraction: float) -> int:
        total = 0.0
        for index in (self.arcs == arc).nonzero()[0].tolist():
            start, end = self.start_fractions[index], self.end_fractions[index]
            overlap = min(end, end_fraction) - max(start, start_fraction)
            total += self.costs[index] * overlap / (end - start) if overlap > 0 else 0
        return round(total)


# An end of a search: the position that it stands for, and the cost between the two.
Terminal = tuple[ArcPosition, int]


def _list_departures(graph: Graph, origins: Sequence[ArcPosition]) -> dict[int, Terminal]:
    """Return the arcs on which a path starts, with the cost up to their heads."""
    return {
        origin.arc: (origin, origin.cost + round(graph.arcs.costs.item(origin.arc) * (1 - origin.fraction)))
        for origin in origins
    }


def _list_arrivals(
    graph: Graph, destinations: Sequence[ArcPosition], penalties: Penalties | None = None
) -> dict[int, Terminal]:
    """Return the arcs that lead onto a destination's arc, with the cost from their heads onward."""
    table = graph.backward
    arrivals: dict[int, Terminal] = {}
    for destination in destinations:
        end_cost = destination.cost - round(
            graph.arcs.costs.item(destination.arc) * (1 - destination.fraction)
        )
        if penalties:
            end_cost += penalties.sum_between(destination.arc, 0, destination.fraction)
        for arc in (destination.arc, *_list_copies(graph, np.array([destination.arc], np.int32)).tolist()):
            for turn in range(table.offsets.item(arc), table.offsets.item(arc + 1)):
                previous_arc, cost = table.arcs.item(turn), table.costs.item(turn) + end_cost
                if previous_arc not in arrivals or cost < arrivals[previous_arc][1]:
                    arrivals[previous_arc] = (destination, cost)
    return arrivals


def _to_terminals(terminals: dict[int, Terminal]) -> Terminals:
    costs = [cost for _, cost in terminals.values()]
    return Terminals(np.array(list(terminals), np.int32), np.array(costs, np.int32))


def _list_copies(graph: Graph, arcs: Int32Array) -> Int64Array:
    """Return the copies of `arcs`, which are stored in the order of their base arcs."""
    arc_count = len(graph.arcs.costs)
    return arc_count + find_key_indexes(graph.turns.base_arcs[arc_count:], arcs)


@njit(cache=True, nogil=True)
def _is_isolated(table: TurnTable, source_arcs: Int32Array, goal_arcs: Int32Array) -> bool:
    """Return whether at most MAX_ISLAND_ARC_COUNT arcs are reachable, and no goal is among them."""
    pending_arcs = list(source_arcs)
    reached_arcs = set(source_arcs)
    while pending_arcs:
        arc = pending_arcs.pop()
        if arc in goal_arcs or len(reached_arcs) > MAX_ISLAND_ARC_COUNT:
            return False
        for next_arc in table.arcs[table.offsets[arc] : table.offsets[arc + 1]]:
            if next_arc not in reached_arcs:
                reached_arcs.add(next_arc)
                pending_arcs.append(next_arc)
    return True


class Trip:
    """`search_backward` comes first: its tree guides and bounds the other searches."""

    def __init__(
        self, workspace: Workspace, origins: Sequence[ArcPosition], destinations: Sequence[ArcPosition]
    ) -> None:
        self.workspace = workspace
        self.graph = workspace.graph
        self._origins = origins
        self._destinations = destinations
        self._departures = _list_departures(self.graph, origins)
        self._arrivals = _list_arrivals(self.graph, destinations)
        self._sources = _to_terminals(self._departures)
        self._goals = _to_terminals(self._arrivals)

    @property
    def label_count(self) -> int:
        """The size of the backward tree."""
        return self.workspace.backward_tree.end_index.item()

    def has_isolated_end(self) -> bool:
        """Return whether an end lies on a small island, which a search from the other end is slow to show."""
        return self._find_direct_path(None) is None and (
            _is_isolated(self.graph.forward, self._sources.arcs, self._goals.arcs)
            or _is_isolated(self.graph.backward, self._goals.arcs, self._sources.arcs)
        )

    def search_backward(self, limits: Limits) -> Path | None:
        """Grow the backward tree, and return the cheapest path."""
        workspace, graph = self.workspace, self.graph
        direct_path = self._find_direct_path(None)
        if direct_path:
            limits = limits._replace(max_cost=direct_path.cost + limits.min_slack)
        tree = workspace.backward_tree
        label, cost = grow_tree(
            tree, graph.backward, graph.bounds, None, workspace.scratch, self._goals, self._sources, limits
        )
        if label == NO_LABEL or (direct_path and direct_path.cost <= cost):
            return direct_path
        return self._create_path(trace_arcs(tree.labels, label), self._arrivals, cost)

    def search_forward(self, limits: Limits) -> None:
        """Grow the forward tree over the arcs that lie on a path within `limits`."""
        self._search_guided(self._sources, self._goals, limits)

    def create_via_path(self, forward_label: int, backward_label: int) -> Path:
        """Return the path through the arc that both labels refer to."""
        forward, backward = self.workspace.forward_tree.labels, self.workspace.backward_tree.labels
        arcs = np.concatenate(
            (
                trace_arcs(forward, forward_label)[::-1],
                trace_arcs(backward, backward.item(backward_label, PARENT)),
            )
        )
        cost = forward.item(forward_label, COST) + backward.item(backward_label, COST)
        return self._create_path(arcs, self._arrivals, cost)

    def search_with_penalties(self, penalties: Penalties, max_cost: int) -> Path | None:
        """Return the cheapest penalized path on the backward tree's arcs. Overwrites the forward tree."""
        departures = {
            arc: (origin, cost + penalties.sum_between(arc, origin.fraction, 1))
            for arc, (origin, cost) in self._departures.items()
        }
        arrivals = _list_arrivals(self.graph, self._destinations, penalties)
        arc_penalties = self.workspace.scratch.arc_penalties
        copies = _list_copies(self.graph, penalties.arcs)
        np.add.at(arc_penalties, penalties.arcs, penalties.costs)
        arc_penalties[copies] = arc_penalties[self.graph.turns.base_arcs[copies]]
        try:
            label, cost = self._search_guided(
                _to_terminals(departures), _to_terminals(arrivals), Limits(max_cost)
            )
            arcs = trace_arcs(self.workspace.forward_tree.labels, label)[::-1]
            inner_penalty = int(arc_penalties[arcs[1:]].sum())
        finally:
            arc_penalties[penalties.arcs] = arc_penalties[copies] = 0

        direct_path = self._find_direct_path(penalties, max_cost=cost)
        if direct_path or label == NO_LABEL:
            return direct_path
        first_arc, (destination, _) = arcs.item(0), arrivals[arcs.item(-1)]
        first_penalty = departures[first_arc][1] - self._departures[first_arc][1]
        last_penalty = penalties.sum_between(destination.arc, 0, destination.fraction)
        return self._create_path(arcs, arrivals, cost - first_penalty - inner_penalty - last_penalty)

    def _search_guided(self, sources: Terminals, goals: Terminals, limits: Limits) -> tuple[int, int]:
        workspace, graph = self.workspace, self.graph
        return grow_tree(
            workspace.forward_tree,
            graph.forward,
            graph.bounds,
            workspace.backward_tree,
            workspace.scratch,
            sources,
            goals,
            limits,
        )

    def _create_path(self, arcs: Int32Array, arrivals: dict[int, Terminal], cost: int) -> Path:
        origin, destination = self._departures[arcs.item(0)][0], arrivals[arcs.item(-1)][0]
        return create_path(self.graph, np.append(arcs, destination.arc), origin, destination, cost)

    def _find_direct_path(self, penalties: Penalties | None, max_cost: float = np.inf) -> Path | None:
        """Return the cheapest path that stays on one arc, which a search over turns cannot find."""
        best_path = None
        for origin in self._origins:
            for destination in self._destinations:
                if origin.arc != destination.arc or origin.fraction > destination.fraction:
                    continue
                arc_cost = round(
                    self.graph.arcs.costs.item(origin.arc) * (destination.fraction - origin.fraction)
                )
                cost = origin.cost + arc_cost + destination.cost
                penalty = (
                    penalties.sum_between(origin.arc, origin.fraction, destination.fraction)
                    if penalties
                    else 0
                )
                if cost + penalty <= max_cost:
                    max_cost = cost + penalty
                    best_path = create_path(
                        self.graph, np.array([origin.arc], np.int32), origin, destination, cost
                    )
        return best_path
