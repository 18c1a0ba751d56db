"""Reaches: how far from both ends of a trip an arc can still lie on its path.

Most arcs of a city are sidewalks, driveways and dead ends, which a path uses only near its ends. Their
reaches come from the shortest-path trees to and from a few roots. Every path to and from a root stays
within the reaches, so pruning by them never disconnects two arcs.
"""

import numpy as np
from numba import njit
from scipy.sparse.csgraph import connected_components, dijkstra

from chimeway.array_types import BoolArray, Float64Array, Int32Array, Int64Array
from chimeway.routing.build.connectivity import build_turn_matrix
from chimeway.routing.build.topology import Topology
from chimeway.routing.graph import CLOSED_COST, FERRY_MODE, RIDE_MODE, UNLIMITED_REACH, Arcs, TurnTable

ROOT_COUNT = 8
# The rest of a longer dead end counts as a through way, which only leaves it unpruned.
MAX_DEAD_END_EDGE_COUNT = 20


def compute_reaches(topology: Topology, arcs: Arcs, forward: TurnTable, base_arcs: Int32Array) -> Int32Array:
    """Through ways, the walks between them in any tree, and minor components have UNLIMITED_REACH."""
    matrix = build_turn_matrix(forward)
    _, components = connected_components(matrix, connection="strong")
    is_in_main_component = components == np.bincount(components, minlength=1).argmax()
    is_through_arc = _find_through_edges(topology, arcs)[base_arcs // 2]
    reaches = np.where(is_through_arc | ~is_in_main_component, UNLIMITED_REACH, 0).astype(np.int32)
    if not is_in_main_component.any():
        return reaches

    reverse_matrix = matrix.T.tocsr()
    nearest_root_costs = dijkstra(matrix, indices=[int(is_in_main_component.argmax())])[0]
    for root_index in range(ROOT_COUNT):
        root = int(np.where(is_in_main_component, nearest_root_costs, -1).argmax())
        for tree_matrix in (reverse_matrix, matrix):
            (costs,), (parents,) = dijkstra(tree_matrix, indices=[root], return_predecessors=True)
            # The path to an edge's other direction often only turns around, in a dead end or on a sidewalk.
            is_target = is_through_arc & (costs <= costs[base_arcs ^ 1])
            reaches = np.maximum(reaches, _measure_heights(costs, parents, np.argsort(-costs), is_target))
        nearest_root_costs = np.minimum(nearest_root_costs, costs) if root_index else costs
    return reaches


def _find_through_edges(topology: Topology, arcs: Arcs) -> BoolArray:
    """Return which edges can be passed without walking, and are not part of a dead end of such edges."""
    is_ridden = (arcs.costs != CLOSED_COST) & np.isin(arcs.travel_modes, (RIDE_MODE, FERRY_MODE))
    is_through_edge: BoolArray = is_ridden[0::2] | is_ridden[1::2]
    for _ in range(MAX_DEAD_END_EDGE_COUNT):
        degrees = np.bincount(topology.edge_nodes[is_through_edge].ravel(), minlength=topology.node_count)
        is_through_edge &= (degrees[topology.edge_nodes] > 1).all(axis=1)
    return is_through_edge


@njit(cache=True, nogil=True)
def _measure_heights(
    costs: Float64Array, parents: Int32Array, descending_arcs: Int64Array, is_target: BoolArray
) -> Int32Array:
    """Return the cost from each arc to its farthest descendant, or UNLIMITED_REACH if one is a target."""
    heights = np.where(is_target, UNLIMITED_REACH, 0).astype(np.int32)
    for arc in descending_arcs:
        parent = parents[arc]
        if parent >= 0:
            height = min(heights[arc] + costs[arc] - costs[parent], UNLIMITED_REACH)
            heights[parent] = max(heights[parent], height)
    return heights
