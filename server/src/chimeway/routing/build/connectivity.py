"""Components and landmarks: which edges reach each other, and a lower bound of the cost between them."""

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import connected_components, dijkstra

from chimeway.array_types import Float64Array, Int32Array, Int64Array
from chimeway.routing.build.topology import Topology
from chimeway.routing.graph import CLOSED_COST, LANDMARK_COUNT, Arcs, TurnTable


def build_turn_matrix(table: TurnTable) -> "csr_array[np.float64]":
    arc_count = len(table.offsets) - 1
    # With 32-bit offsets, SciPy uses `table.arcs` without a copy.
    arrays = table.costs.astype(np.float64), table.arcs, table.offsets.astype(np.int32)
    return csr_array(arrays, shape=(arc_count, arc_count))


def label_edge_components(forward: TurnTable, edge_count: int) -> Int32Array:
    """Number the strongly connected components by descending size, and give each edge its largest."""
    _, labels = connected_components(build_turn_matrix(forward), connection="strong")
    ranks = np.argsort(np.argsort(-np.bincount(labels), kind="stable")).astype(np.int32)
    return np.asarray(ranks[labels[: 2 * edge_count]].reshape(-1, 2).min(axis=1))


def compute_landmark_costs(topology: Topology, arcs: Arcs) -> Int32Array:
    """Return the costs between nodes and landmarks, ignoring turns and taking each edge's cheaper direction.

    Every connected part of the network has its own landmarks, each as far as possible from the earlier ones.
    """
    costs = np.where(arcs.costs == CLOSED_COST, np.inf, arcs.costs).reshape(-1, 2).min(axis=1)
    edges = np.flatnonzero(np.isfinite(costs))
    matrix = topology.build_matrix(edges, costs[edges])
    component_count, labels = connected_components(matrix, directed=False)

    def find_farthest_nodes(node_costs: Float64Array) -> Int64Array:
        maximums = np.zeros(component_count)
        np.maximum.at(maximums, labels, node_costs)
        nodes = np.flatnonzero(node_costs == maximums[labels])
        return nodes[np.unique(labels[nodes], return_index=True)[1]]

    def measure_costs(sources: Int64Array) -> Float64Array:
        return np.asarray(dijkstra(matrix, directed=False, indices=sources, min_only=True))

    landmark_costs = np.empty((topology.node_count, LANDMARK_COUNT), np.int32)
    nearest_costs = measure_costs(np.unique(labels, return_index=True)[1])
    for landmark in range(LANDMARK_COUNT):
        node_costs = measure_costs(find_farthest_nodes(nearest_costs))
        landmark_costs[:, landmark] = node_costs
        nearest_costs = np.minimum(nearest_costs, node_costs) if landmark else node_costs
    return landmark_costs
