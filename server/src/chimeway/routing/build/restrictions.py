"""Removes restricted turns. A restriction over several ways gets its own copies of the arcs in between."""

from collections import defaultdict
from collections.abc import Iterator
from typing import NamedTuple

import numpy as np

from chimeway.array_types import Int32Array
from chimeway.routing.build.reader import OsmNetwork
from chimeway.routing.build.topology import Topology
from chimeway.routing.build.turns import TurnList
from chimeway.routing.tags.restrictions import Restriction

MAX_VIA_ARC_COUNT = 50
ArcSequence = tuple[int, ...]


class _Arc(NamedTuple):
    number: int
    tail_osm_id: int
    head_osm_id: int


def apply_restrictions(
    network: OsmNetwork, topology: Topology, turns: TurnList
) -> tuple[TurnList, Int32Array]:
    """Return the permitted turns, and the base arc of every arc including the new copies."""
    arc_count = topology.edge_nodes.size
    forbidden, mandatory = _collect_rules(network, topology)
    # Each prefix of a rule's approach is a search state: its first arc, or a copy of its last one.
    prefixes = {
        approach[:length] for approach in (*forbidden, *mandatory) for length in range(1, len(approach) + 1)
    }
    copies = sorted(
        (prefix for prefix in prefixes if len(prefix) > 1), key=lambda prefix: (prefix[-1], prefix)
    )
    arcs_by_prefix = {prefix: arc_count + index for index, prefix in enumerate(copies)}

    turns_by_arc: dict[int, list[int]] = defaultdict(list)
    affected_turns = np.flatnonzero(np.isin(turns.from_arcs, [prefix[-1] for prefix in prefixes]))
    for turn in affected_turns.tolist():
        turns_by_arc[int(turns.from_arcs[turn])].append(turn)
    rows = []
    for prefix in sorted(prefixes):
        suffixes = [prefix[start:] for start in range(len(prefix))]
        for turn in turns_by_arc[prefix[-1]]:
            to_arc = int(turns.to_arcs[turn])
            if any(
                to_arc in forbidden.get(suffix, ()) or to_arc not in mandatory.get(suffix, (to_arc,))
                for suffix in suffixes
            ):
                continue
            sequences = ((*suffix, to_arc) for suffix in suffixes)
            next_arc = next((arcs_by_prefix[key] for key in sequences if key in arcs_by_prefix), to_arc)
            rows.append((arcs_by_prefix.get(prefix, prefix[0]), next_arc, turn))
    from_arcs, to_arcs, source_turns = np.array(rows, np.int32).reshape(-1, 3).T

    is_kept = ~np.isin(turns.from_arcs, [prefix[0] for prefix in prefixes])
    permitted_turns = TurnList(
        from_arcs=np.concatenate((turns.from_arcs[is_kept], from_arcs)),
        to_arcs=np.concatenate((turns.to_arcs[is_kept], to_arcs)),
        costs=np.concatenate((turns.costs[is_kept], turns.costs[source_turns])),
        decisions=np.concatenate((turns.decisions[is_kept], turns.decisions[source_turns])),
    )
    copied_arcs = np.array([prefix[-1] for prefix in copies], np.int32)
    return permitted_turns, np.concatenate((np.arange(arc_count, dtype=np.int32), copied_arcs))


def _collect_rules(
    network: OsmNetwork, topology: Topology
) -> tuple[dict[ArcSequence, set[int]], dict[ArcSequence, set[int]]]:
    """Return the arcs that are forbidden after an approach, and the only arcs permitted after one."""
    arcs_by_way = _index_member_arcs(network, topology)
    forbidden: dict[ArcSequence, set[int]] = defaultdict(set)
    mandatory: dict[ArcSequence, set[int]] = defaultdict(set)
    for restriction in network.restrictions:
        sequences = list(_trace_restriction(restriction, arcs_by_way))
        # With one way in both roles, only the U-turn is meant, and not passing straight through.
        if restriction.from_way_ids == restriction.to_way_ids and not restriction.via_way_ids:
            sequences = [arcs for arcs in sequences if (arcs[0] == arcs[-1] ^ 1) != restriction.is_mandatory]
        for arcs in sequences:
            if restriction.is_mandatory:
                for length in range(1, len(arcs)):
                    mandatory[arcs[:length]].add(arcs[length])
            else:
                forbidden[arcs[:-1]].add(arcs[-1])
    return forbidden, mandatory


def _index_member_arcs(network: OsmNetwork, topology: Topology) -> dict[int, list[_Arc]]:
    member_ids = [
        way_id
        for restriction in network.restrictions
        for way_id in (*restriction.from_way_ids, *restriction.via_way_ids, *restriction.to_way_ids)
    ]
    edge_way_ids = np.asarray(network.way_ids)[topology.edge_ways]
    arcs_by_way: dict[int, list[_Arc]] = defaultdict(list)
    for edge in np.flatnonzero(np.isin(edge_way_ids, member_ids)).tolist():
        start, end = topology.node_osm_ids[topology.edge_nodes[edge]].tolist()
        arcs_by_way[int(edge_way_ids[edge])] += [_Arc(2 * edge, start, end), _Arc(2 * edge + 1, end, start)]
    return arcs_by_way


def _trace_restriction(restriction: Restriction, arcs_by_way: dict[int, list[_Arc]]) -> Iterator[ArcSequence]:
    """Yield each arc sequence from a `from` way over the `via` members to a `to` way."""
    from_arcs, via_arcs, to_arcs = (
        [arc for way_id in way_ids for arc in arcs_by_way[way_id]]
        for way_ids in (restriction.from_way_ids, restriction.via_way_ids, restriction.to_way_ids)
    )
    for from_arc in from_arcs:
        if not via_arcs and from_arc.head_osm_id != restriction.via_node_id:
            continue
        path = [from_arc]
        while len(path) <= MAX_VIA_ARC_COUNT:
            last_arc = path[-1]
            exits = [arc for arc in to_arcs if arc.tail_osm_id == last_arc.head_osm_id]
            if exits and (len(path) > 1 or not via_arcs):
                yield from (tuple(arc.number for arc in (*path, exit_arc)) for exit_arc in exits)
                break
            next_arcs = [
                arc
                for arc in via_arcs
                if arc.tail_osm_id == last_arc.head_osm_id and arc.number != last_arc.number ^ 1
            ]
            if not next_arcs:
                break
            path.append(next_arcs[0])
