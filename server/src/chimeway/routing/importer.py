"""The import stage that builds a region's routing graph."""

import numpy as np

from chimeway.array_types import Int32Array, Int64Array
from chimeway.regions.build import RegionBuild
from chimeway.routing.arrays import build_offsets
from chimeway.routing.build.attributes import apply_profiles, cut_private_through_routes
from chimeway.routing.build.connectivity import compute_landmark_costs, label_edge_components
from chimeway.routing.build.driving_side import infer_left_hand_traffic
from chimeway.routing.build.reaches import compute_reaches
from chimeway.routing.build.reader import OsmNetwork, read_network
from chimeway.routing.build.restrictions import apply_restrictions
from chimeway.routing.build.roundabouts import build_roundabouts, find_rings
from chimeway.routing.build.sidepaths import name_sidepaths
from chimeway.routing.build.topology import build_topology
from chimeway.routing.build.turns import compute_match_costs, list_turns
from chimeway.routing.graph import (
    CLOSED_COST,
    FERRY_MODE,
    Bounds,
    Edges,
    Graph,
    Names,
    Turns,
    TurnTable,
    save_graph,
)
from chimeway.routing.grid import build_grid


def build_routing_graph(build: RegionBuild) -> None:
    build.report_progress("Routing: reading ways")
    network = read_network(build.extract_path)
    build.report_progress(f"Routing: building the graph of {len(network.way_ids):,} ways")
    save_graph(build_graph(network), build.output_directory)


def build_graph(network: OsmNetwork) -> Graph:
    topology = build_topology(network)
    rings = find_rings(network, topology)
    attributes, arcs = apply_profiles(network, topology, infer_left_hand_traffic(topology, rings))
    cut_private_through_routes(topology, attributes, arcs)
    roundabouts, edge_roundabouts = build_roundabouts(topology, attributes, rings)
    is_snappable = (
        ((arcs.costs != CLOSED_COST) & (arcs.travel_modes != FERRY_MODE)).reshape(-1, 2).any(axis=1)
    )
    grid = build_grid(topology.shapes, np.flatnonzero(is_snappable))
    landmark_costs = compute_landmark_costs(topology, arcs)

    turns, base_arcs = apply_restrictions(network, topology, list_turns(topology, attributes, arcs))
    forward, forward_order = _build_turn_table(turns.from_arcs, turns.to_arcs, turns.costs, len(base_arcs))
    backward, _ = _build_turn_table(turns.to_arcs, turns.from_arcs, turns.costs, len(base_arcs))
    return Graph(
        shapes=topology.shapes,
        grid=grid,
        edges=Edges(
            name_indexes=name_sidepaths(topology.shapes, attributes),
            components=label_edge_components(forward, len(topology.edge_ways)),
            roundabouts=edge_roundabouts,
            is_private=attributes.is_private,
            is_off_ground=attributes.is_off_ground,
        ),
        arcs=arcs,
        forward=forward,
        backward=backward,
        turns=Turns(
            decisions=turns.decisions[forward_order],
            match_costs=compute_match_costs(turns, arcs, base_arcs)[forward_order],
            base_arcs=base_arcs,
        ),
        bounds=Bounds(
            head_nodes=topology.head_nodes[base_arcs],
            landmark_costs=landmark_costs,
            reaches=compute_reaches(topology, arcs, forward, base_arcs),
        ),
        roundabouts=roundabouts,
        names=_build_names(network),
    )


def _build_turn_table(
    arcs: Int32Array, adjacent_arcs: Int32Array, costs: Int32Array, arc_count: int
) -> tuple[TurnTable, Int64Array]:
    """Return the table, and the index of the turn at each of its entries."""
    order = np.argsort(arcs, kind="stable")
    offsets = build_offsets(np.bincount(arcs, minlength=arc_count))
    return TurnTable(offsets, adjacent_arcs[order], costs[order]), order


def _build_names(network: OsmNetwork) -> Names:
    encoded_names = [name.encode() for name in network.name_indexes]
    offsets = build_offsets(np.array([len(name) for name in encoded_names]))
    return Names(offsets, np.frombuffer(b"".join(encoded_names), np.uint8))
