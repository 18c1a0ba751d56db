"""Splits ways into edges at junctions, and orders edges and nodes along a space-filling curve."""

from dataclasses import dataclass

import numpy as np
from scipy.sparse import csr_array

from chimeway.array_types import BoolArray, Float32Array, Float64Array, Int32Array, Int64Array, IntegerArray
from chimeway.routing.arrays import build_offsets, expand_ranges
from chimeway.routing.build.reader import OsmNetwork
from chimeway.routing.geometry import UNITS_PER_DEGREE, measure_distances_along, to_degrees
from chimeway.routing.graph import Shapes


@dataclass
class Topology:
    shapes: Shapes
    edge_nodes: Int32Array
    """Start and end node of each edge. Flattened, it holds the tail node of each arc."""
    edge_ways: Int32Array
    edge_obstacle_costs: Float32Array
    edge_delays_s: Float32Array
    node_osm_ids: Int64Array
    is_signal_node: BoolArray

    @property
    def node_count(self) -> int:
        return len(self.node_osm_ids)

    @property
    def head_nodes(self) -> Int32Array:
        return self.edge_nodes[:, ::-1].ravel()

    def get_tail_coordinates(self, arcs: IntegerArray) -> Float64Array:
        is_backward = arcs % 2
        return to_degrees(
            self.shapes.points[self.shapes.point_offsets[arcs // 2 + is_backward] - is_backward]
        )

    def detach_arcs(self, arcs: Int64Array) -> None:
        """Move the tail of each arc to a new node of its own, so that no route passes through it."""
        tail_nodes = self.edge_nodes.reshape(-1)
        old_nodes = tail_nodes[arcs]
        tail_nodes[arcs] = self.node_count + np.arange(len(arcs))
        self.node_osm_ids = np.concatenate((self.node_osm_ids, self.node_osm_ids[old_nodes]))
        self.is_signal_node = np.concatenate((self.is_signal_node, self.is_signal_node[old_nodes]))

    def build_matrix(self, edges: Int64Array, weights: Float64Array) -> "csr_array[np.float64]":
        """Return the node adjacency matrix of `edges`, with the least weight among parallel edges."""
        order = np.argsort(weights, kind="stable")
        starts, ends = self.edge_nodes[edges[order]].T
        _, first_indexes = np.unique(starts.astype(np.int64) * self.node_count + ends, return_index=True)
        return csr_array(
            (weights[order][first_indexes], (starts[first_indexes], ends[first_indexes])),
            shape=(self.node_count, self.node_count),
        )


def build_topology(network: OsmNetwork) -> Topology:
    points = np.frombuffer(network.node_points, np.int32).reshape(-1, 2)
    point_ways = np.repeat(np.arange(len(network.way_ids), dtype=np.int32), network.way_node_counts)
    osm_ids, point_nodes, use_counts = np.unique(network.node_ids, return_inverse=True, return_counts=True)
    # One row of `Obstacle` fields per distinct node; relevant for few of them.
    obstacle_ids = np.array(list(network.obstacles), np.int64)
    obstacle_rows = np.array(list(network.obstacles.values()), np.float32).reshape(-1, 4)
    is_on_network = np.isin(obstacle_ids, osm_ids)
    node_obstacles = np.zeros((len(osm_ids), 4), np.float32)
    node_obstacles[np.searchsorted(osm_ids, obstacle_ids[is_on_network])] = obstacle_rows[is_on_network]
    costs, delays_s, is_blocked, is_signal = node_obstacles.T

    is_junction = (use_counts > 1) | (is_blocked > 0)
    starts, ends = _split_ways(points, point_ways, point_nodes, is_junction[point_nodes])
    order = np.argsort(_compute_morton_codes(points[starts]), kind="stable")
    starts, ends = starts[order], ends[order]

    def sum_over_edges(node_values: Float32Array) -> Float32Array:
        """An end node counts half, since a route that passes it uses two edges."""
        values = node_values[point_nodes]
        totals = np.cumsum(values, dtype=np.float64)
        return np.asarray(totals[ends] - totals[starts] + (values[starts] - values[ends]) / 2, np.float32)

    used_nodes, edge_nodes = _renumber_by_first_use(point_nodes[np.column_stack((starts, ends))].ravel())
    topology = Topology(
        shapes=_build_shapes(points, starts, ends),
        edge_nodes=edge_nodes.reshape(-1, 2),
        edge_ways=point_ways[starts],
        edge_obstacle_costs=sum_over_edges(costs),
        edge_delays_s=sum_over_edges(delays_s),
        node_osm_ids=osm_ids[used_nodes],
        is_signal_node=is_signal[used_nodes] > 0,
    )
    topology.detach_arcs(np.flatnonzero(is_blocked[used_nodes][edge_nodes]))
    return topology


def _split_ways(
    points: Int32Array, point_ways: Int32Array, point_nodes: Int64Array, is_junction: BoolArray
) -> tuple[Int64Array, Int64Array]:
    """Return the first and last point index of each edge. A missing node interrupts its way."""
    is_located = np.abs(points[:, 1]) <= 90 * UNITS_PER_DEGREE
    is_segment = is_located[:-1] & is_located[1:] & (point_ways[:-1] == point_ways[1:])
    is_segment &= point_nodes[:-1] != point_nodes[1:]
    has_next, has_previous = np.append(is_segment, False), np.insert(is_segment, 0, False)
    starts = np.flatnonzero(has_next & (is_junction | ~has_previous))
    ends = np.flatnonzero(has_previous & (is_junction | ~has_next))
    return starts, ends


def _build_shapes(points: Int32Array, starts: Int64Array, ends: Int64Array) -> Shapes:
    point_counts = ends - starts + 1
    offsets = build_offsets(point_counts)
    edge_points = points[expand_ranges(starts, point_counts)]
    distances_m = measure_distances_along(to_degrees(edge_points))
    lengths_m = distances_m[offsets[1:] - 1] - distances_m[offsets[:-1]]
    # Coincident nodes would otherwise give a length of zero to divide by.
    return Shapes(offsets, edge_points, np.maximum(lengths_m, 0.001).astype(np.float32))


def _renumber_by_first_use(values: Int64Array) -> tuple[Int64Array, Int32Array]:
    """Return the distinct values in order of first use, and the index of each value among them."""
    distinct_values, first_indexes, inverse = np.unique(values, return_index=True, return_inverse=True)
    order = np.argsort(first_indexes)
    return distinct_values[order], np.argsort(order).astype(np.int32)[inverse]


def _compute_morton_codes(points: Int32Array) -> Int64Array:
    lons, lats = ((points.astype(np.int64) + 2**31) >> 12).T
    codes = np.zeros(len(points), np.int64)
    for bit in range(20):
        codes |= ((lons >> bit) & 1) << (2 * bit) | ((lats >> bit) & 1) << (2 * bit + 1)
    return codes
