"""Finds roundabouts, their exits, and the cycleways that run around them."""

from typing import NamedTuple

import numpy as np
from scipy.sparse.csgraph import connected_components
from scipy.spatial import KDTree

from chimeway.array_types import Float64Array, Int32Array, Int64Array
from chimeway.routing.arrays import build_offsets, expand_ranges
from chimeway.routing.build.attributes import EdgeAttributes
from chimeway.routing.build.reader import OsmNetwork
from chimeway.routing.build.topology import Topology
from chimeway.routing.geometry import measure_bearing, measure_offset, to_degrees, wrap_angle
from chimeway.routing.graph import NO_ROUNDABOUT, Roundabouts
from chimeway.routing.tags.access import get_traffic_directions, is_roundabout
from chimeway.routing.tags.profile import RoadClass
from chimeway.sphere import to_cartesian

# A cycleway belongs to a roundabout if it lies within this distance outside the ring.
MAX_CYCLEWAY_OFFSET_M = 22
# A path nearer to the centre than this passes through the roundabout, not around it.
MIN_CYCLEWAY_RADIUS_FRACTION = 0.75
MAX_RING_RADIUS_M = 40
# A path this close to a road arm, seen from the centre, is part of that arm.
MIN_ARM_SEPARATION_DEG = 40


class Rings(NamedTuple):
    edges: list[Int64Array]
    centers: Float64Array
    radii_m: Float64Array
    rotations: Int64Array
    """1 for clockwise, -1 for counter-clockwise, and 0 for a ring that is not one-way forward."""


def find_rings(network: OsmNetwork, topology: Topology) -> Rings:
    tag_sets = [dict(tag_set) for tag_set in network.tag_set_indexes]
    edge_tag_sets = np.asarray(network.way_tag_set_indexes)[topology.edge_ways]
    edges = np.flatnonzero(np.array([is_roundabout(tags) for tags in tag_sets], np.bool_)[edge_tag_sets])
    _, node_labels = connected_components(topology.build_matrix(edges, np.ones(len(edges))), directed=False)
    labels = node_labels[topology.edge_nodes[edges, 0]]
    order = np.argsort(labels, kind="stable")
    _, first_indexes = np.unique(labels[order], return_index=True)
    ring_edges = np.split(edges[order], first_indexes)[1:]

    measurements = np.array([_measure_ring(topology, edges) for edges in ring_edges]).reshape(-1, 4)
    is_forward = [
        get_traffic_directions(tag_sets[edge_tag_sets[edges[0]]]) == ("forward",) for edges in ring_edges
    ]
    rotations = (np.sign(measurements[:, 3]) * is_forward).astype(np.int64)
    return Rings(ring_edges, measurements[:, :2], measurements[:, 2], rotations)


def _measure_ring(topology: Topology, edges: Int64Array) -> tuple[float, float, float, float]:
    """Return the centre's lon and lat, the radius in metres, and twice the clockwise area."""
    offsets, points, _ = topology.shapes
    segment_starts = expand_ranges(offsets[edges], offsets[edges + 1] - offsets[edges] - 1)
    starts, ends = to_degrees(points[segment_starts]), to_degrees(points[segment_starts + 1])
    lon, lat = ((starts.min(axis=0) + starts.max(axis=0)) / 2).tolist()
    x1, y1 = np.array([measure_offset(lon, lat, *point) for point in starts.tolist()]).T
    x2, y2 = np.array([measure_offset(lon, lat, *point) for point in ends.tolist()]).T
    return lon, lat, float(np.hypot(x1, y1).max()), float(np.sum(x2 * y1 - x1 * y2))


def build_roundabouts(
    topology: Topology, attributes: EdgeAttributes, rings: Rings
) -> tuple[Roundabouts, Int32Array]:
    """Return the roundabouts, and the index of the one that each edge belongs to."""
    edge_rings = np.full(len(topology.edge_ways), NO_ROUNDABOUT, np.int32)
    node_rings = np.full(topology.node_count, NO_ROUNDABOUT, np.int32)
    for ring, edges in enumerate(rings.edges):
        edge_rings[edges] = ring
        node_rings[topology.edge_nodes[edges]] = ring

    arm_rings = node_rings[topology.edge_nodes.ravel()]
    is_arm = (edge_rings == NO_ROUNDABOUT) & (attributes.road_classes > RoadClass.MINOR)
    arms_by_ring: list[list[int]] = [[] for _ in rings.edges]
    for arc in np.flatnonzero((arm_rings != NO_ROUNDABOUT) & is_arm.repeat(2)).tolist():
        arms_by_ring[arm_rings[arc]].append(arc)
    exit_bearings = [
        _list_exit_bearings(topology, attributes, center, np.array(arms, np.int64))
        for center, arms in zip(rings.centers, arms_by_ring, strict=True)
    ]

    outer_edges, outer_rings = _find_outer_cycleways(topology, attributes, rings)
    is_ring_edge = edge_rings != NO_ROUNDABOUT
    is_ring_edge[outer_edges] = False
    edge_rings[outer_edges] = outer_rings
    roundabouts = Roundabouts(
        centers=rings.centers,
        exit_offsets=build_offsets(np.array([len(bearings) for bearings in exit_bearings], np.int64)),
        exit_bearings=np.array([bearing for bearings in exit_bearings for bearing in bearings], np.float64),
        is_ring_edge=is_ring_edge,
    )
    return roundabouts, edge_rings


def _list_exit_bearings(
    topology: Topology, attributes: EdgeAttributes, center: Float64Array, arms: Int64Array
) -> list[float]:
    bearings = np.array([measure_bearing(*center, *point) for point in topology.get_tail_coordinates(arms)])
    is_road = attributes.road_classes[arms // 2] >= RoadClass.STREET
    is_exit = attributes.is_traffic_arc[arms]
    exit_bearings = set(bearings[is_road & is_exit].tolist())
    arm_bearings = bearings[is_road].tolist()
    for bearing in bearings[~is_road & is_exit].tolist():
        if all(abs(wrap_angle(bearing - other)) > MIN_ARM_SEPARATION_DEG for other in arm_bearings):
            exit_bearings.add(bearing)
            arm_bearings.append(bearing)
    return sorted(exit_bearings)


def _find_outer_cycleways(
    topology: Topology, attributes: EdgeAttributes, rings: Rings
) -> tuple[Int64Array, Int64Array]:
    """Return the paths at ground level that lie around a road roundabout, and the ring of each."""
    is_road_ring = [attributes.road_classes[edges].max() >= RoadClass.STREET for edges in rings.edges]
    road_rings = np.flatnonzero(np.array(is_road_ring, np.bool_) & (rings.radii_m <= MAX_RING_RADIUS_M))
    is_path = np.isin(attributes.road_classes, (RoadClass.PATH, RoadClass.CYCLEWAY))
    edges = np.flatnonzero(is_path & ~attributes.is_off_ground)
    if len(road_rings) == 0:
        return edges[:0], road_rings
    centers = to_cartesian(rings.centers[road_rings])
    start_distances_m, nearest = KDTree(centers).query(to_cartesian(topology.get_tail_coordinates(2 * edges)))
    ends = to_cartesian(topology.get_tail_coordinates(2 * edges + 1))
    edge_rings = np.asarray(road_rings[nearest])
    distances_m = np.array((start_distances_m, np.linalg.norm(ends - centers[nearest], axis=1)))
    radii_m = rings.radii_m[edge_rings]
    is_outer = (
        (distances_m >= MIN_CYCLEWAY_RADIUS_FRACTION * radii_m)
        & (distances_m <= radii_m + MAX_CYCLEWAY_OFFSET_M)
    ).all(axis=0)
    return edges[is_outer], edge_rings[is_outer]
