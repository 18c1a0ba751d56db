"""Applies the way profiles to edges and arcs."""

from collections.abc import Callable, Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray
from scipy.sparse.csgraph import dijkstra

from chimeway.array_types import BoolArray, ByteArray, Float32Array, Int32Array, Scalar
from chimeway.routing.build.reader import OsmNetwork
from chimeway.routing.build.topology import Topology
from chimeway.routing.graph import CLOSED_COST, FERRY_MODE, TRAVEL_MODES, WAY_TYPES, Arcs
from chimeway.routing.tags.access import DIRECTIONS
from chimeway.routing.tags.profile import CRUISING_SPEED_KMH, WALK, WayProfile, build_way_profile

CYCLE_ROUTE_COST_FACTOR = 0.93
# The part of an arc's cost beyond its length that counts when matching a track.
MATCH_COST_WEIGHT = 0.07


class EdgeAttributes(NamedTuple):
    name_indexes: Int32Array
    road_classes: ByteArray
    is_private: BoolArray
    is_destination_only: BoolArray
    is_roundabout: BoolArray
    is_off_ground: BoolArray
    is_left_hand_traffic: BoolArray
    is_traffic_arc: BoolArray
    """Per arc: whether general traffic flows in this direction."""


def apply_profiles(
    network: OsmNetwork, topology: Topology, is_left_hand_traffic: BoolArray
) -> tuple[EdgeAttributes, Arcs]:
    tag_sets = list(network.tag_set_indexes)
    edge_tag_sets = np.asarray(network.way_tag_set_indexes)[topology.edge_ways]
    keys, edge_profiles = np.unique(2 * edge_tag_sets + is_left_hand_traffic, return_inverse=True)
    profiles = [build_way_profile(dict(tag_sets[key // 2]), bool(key % 2)) for key in keys.tolist()]

    def collect_values(get_value: Callable[[WayProfile], object], dtype: type[Scalar]) -> NDArray[Scalar]:
        """Return one value per edge, or per arc if `get_value` returns one for each direction."""
        return np.array([get_value(profile) for profile in profiles], dtype)[edge_profiles].ravel()

    attributes = EdgeAttributes(
        name_indexes=np.asarray(network.way_name_indexes)[topology.edge_ways],
        road_classes=collect_values(lambda profile: profile.road_class, np.uint8),
        is_private=collect_values(lambda profile: profile.is_private, np.bool_),
        is_destination_only=collect_values(lambda profile: profile.is_destination_only, np.bool_),
        is_roundabout=collect_values(lambda profile: profile.is_roundabout, np.bool_),
        is_off_ground=collect_values(lambda profile: profile.is_off_ground, np.bool_),
        is_left_hand_traffic=is_left_hand_traffic,
        is_traffic_arc=collect_values(
            lambda profile: [direction in profile.traffic_directions for direction in DIRECTIONS], np.bool_
        ),
    )
    arc_passages = (2 * edge_profiles[:, None] + (0, 1)).ravel().astype(np.int32)
    return attributes, _build_arcs(network, topology, profiles, arc_passages)


def _build_arcs(
    network: OsmNetwork, topology: Topology, profiles: Sequence[WayProfile], arc_passages: Int32Array
) -> Arcs:
    is_open = np.array([bool(passage) for profile in profiles for passage in profile.passages], np.bool_)
    passages = [passage or WALK for profile in profiles for passage in profile.passages]
    way_types = np.array([WAY_TYPES.index(passage.way_type) for passage in passages], np.uint8)
    modes = np.array([TRAVEL_MODES.index(passage.travel_mode) for passage in passages], np.uint8)
    speeds_mps = np.array([passage.speed_kmh / 3.6 for passage in passages], np.float32)
    costs_per_m = np.array([passage.cost_per_m for passage in passages], np.float32)

    lengths_m = topology.shapes.lengths_m.repeat(2)
    is_cycle_route = np.isin(network.way_ids, list(network.cycle_route_way_ids))[topology.edge_ways]
    costs = lengths_m * costs_per_m[arc_passages]
    costs[is_cycle_route.repeat(2)] *= CYCLE_ROUTE_COST_FACTOR
    durations_s = lengths_m / speeds_mps[arc_passages]

    timetable_durations_s = _get_timetable_durations(network, topology).repeat(2)
    durations_s = np.where(timetable_durations_s > 0, timetable_durations_s, durations_s)
    costs = np.where(modes[arc_passages] == FERRY_MODE, durations_s * CRUISING_SPEED_KMH / 3.6, costs)
    costs = np.clip(np.rint(costs + topology.edge_obstacle_costs.repeat(2)), 1, 10_000_000)
    return Arcs(
        costs=np.where(is_open[arc_passages], costs, CLOSED_COST).astype(np.int32),
        match_costs=np.ceil(
            np.clip(lengths_m + MATCH_COST_WEIGHT * (costs - lengths_m), lengths_m, 2 * lengths_m)
        ).astype(np.int32),
        durations_s=(durations_s + topology.edge_delays_s.repeat(2)).astype(np.float32),
        way_types=way_types[arc_passages],
        travel_modes=modes[arc_passages],
    )


def _get_timetable_durations(network: OsmNetwork, topology: Topology) -> Float32Array:
    """Return each edge's share of its way's `duration` tag, or 0."""
    way_durations_s = np.zeros(len(network.way_ids))
    way_durations_s[list(network.ferry_durations_s)] = list(network.ferry_durations_s.values())
    lengths_m, ways = topology.shapes.lengths_m, topology.edge_ways
    return np.asarray(way_durations_s[ways] * lengths_m / np.bincount(ways, lengths_m)[ways], np.float32)


def cut_private_through_routes(topology: Topology, attributes: EdgeAttributes, arcs: Arcs) -> None:
    """Leave each private way connected to its nearest public node only, so that no route passes through."""
    is_open = (arcs.costs != CLOSED_COST).reshape(-1, 2).any(axis=1)
    private_edges = np.flatnonzero(is_open & attributes.is_private)
    public_nodes = topology.edge_nodes[is_open & ~attributes.is_private]
    entrances = np.intersect1d(public_nodes, topology.edge_nodes[private_edges])
    if len(entrances) == 0:
        return
    matrix = topology.build_matrix(private_edges, topology.shapes.lengths_m[private_edges].astype(np.float64))
    distances_m, _, nearest_entrances = dijkstra(
        matrix, directed=False, indices=entrances, min_only=True, return_predecessors=True
    )
    starts, ends = topology.edge_nodes[private_edges].T
    farther_arcs = 2 * private_edges + (distances_m[ends] >= distances_m[starts])
    topology.detach_arcs(farther_arcs[nearest_entrances[starts] != nearest_entrances[ends]])
