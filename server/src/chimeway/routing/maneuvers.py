"""Turns the decisions along a line into manoeuvres, merging those that a rider makes as one."""

import math
from dataclasses import dataclass
from itertools import groupby, pairwise

import numpy as np
from numba import njit

from chimeway.array_types import ByteArray, Float64Array, Int64Array
from chimeway.routing.geometry import interpolate_point, measure_bearing, measure_offset, wrap_angle
from chimeway.routing.graph import NO_ROUNDABOUT, Decision, Graph
from chimeway.routing.path import Line, look_up_decisions
from chimeway.routing.schemas import Maneuver

FORK_DECISIONS = (Decision.KEEP_LEFT, Decision.KEEP_RIGHT)
BEARING_DISTANCE_M = 20
# Decisions closer than this are made as one.
MAX_MERGE_DISTANCE_M = 14
# A fork this close before a turn is a slip lane of that turn.
MAX_SLIP_LENGTH_M = 35
MAX_CLUSTER_LENGTH_M = 60
MAX_JUNCTION_SIZE_M = 30
# A cluster that ends in the same direction, shifted sideways by less than this, is a straight crossing.
MAX_CROSSING_OFFSET_M = 13
MAX_STRAIGHT_ANGLE_DEG = 25
MAX_SLIGHT_ANGLE_DEG = 50
MIN_U_TURN_ANGLE_DEG = 155
# Seen from a roundabout's centre, a cycleway joins and leaves this far from the road arm beside it.
OUTER_EXIT_TOLERANCE_DEG = 30
RING_EXIT_TOLERANCE_DEG = 0.5
MIN_OUTER_SWEEP_DEG = 100


@dataclass
class Action:
    """A manoeuvre that starts on entering one of a path's arcs, and is complete on entering another."""

    first_position: int
    last_position: int
    maneuver: Maneuver
    roundabout_exit: int | None = None


class ManeuverFinder:
    def __init__(self, graph: Graph, line: Line) -> None:
        self._graph = graph
        self._line = line
        self._arcs = line.path.arcs
        decisions = look_up_decisions(graph.forward, graph.turns, self._arcs)
        _resolve_junctions(decisions, line.coordinates, line.distances_m, line.arc_indexes)
        self._decisions: list[int] = decisions.tolist()
        self._arc_distances_m: list[float] = line.distances_m[line.arc_indexes].tolist()

    def list_actions(self) -> list[Action]:
        """Return the manoeuvres between departure and arrival, in order."""
        modes = self._graph.arcs.travel_modes[self._arcs]
        mode_changes = set((np.flatnonzero(modes[1:] != modes[:-1]) + 1).tolist())
        actions = [
            action
            for action in self._find_roundabouts()
            if mode_changes.isdisjoint(range(action.first_position + 1, action.last_position + 1))
        ]
        positions = {position for position, decision in enumerate(self._decisions) if decision} | mode_changes
        for action in actions:
            positions.difference_update(range(action.first_position, action.last_position + 1))
        for cluster in self._cluster_positions(sorted(positions), mode_changes):
            maneuver = self._describe_cluster(cluster)
            if maneuver or cluster[0] in mode_changes:
                actions.append(Action(cluster[0], cluster[-1], maneuver or "straight"))
        return sorted(actions, key=lambda action: action.first_position)

    def _cluster_positions(self, positions: list[int], mode_changes: set[int]) -> list[list[int]]:
        distances_m = self._arc_distances_m
        clusters: list[list[int]] = []
        for position in positions:
            if clusters and position not in mode_changes:
                cluster = clusters[-1]
                is_slip = self._decisions[position] == Decision.TURN and all(
                    self._decisions[member] in FORK_DECISIONS for member in cluster
                )
                max_gap_m = MAX_SLIP_LENGTH_M if is_slip else MAX_MERGE_DISTANCE_M
                if (
                    distances_m[position] - distances_m[cluster[-1]] <= max_gap_m
                    and distances_m[position] - distances_m[cluster[0]] <= MAX_CLUSTER_LENGTH_M
                ):
                    cluster.append(position)
                    continue
            clusters.append([position])
        return clusters

    def _describe_cluster(self, cluster: list[int]) -> Maneuver | None:
        start_m, end_m = self._arc_distances_m[cluster[0]], self._arc_distances_m[cluster[-1]]
        angle, offset_m = _measure_turn(self._line.coordinates, self._line.distances_m, start_m, end_m)
        if abs(angle) >= MIN_U_TURN_ANGLE_DEG:
            return "uTurn"
        if abs(angle) >= MAX_SLIGHT_ANGLE_DEG:
            return "turnRight" if angle > 0 else "turnLeft"
        decision = self._decisions[cluster[0]]
        if decision in FORK_DECISIONS:
            return "slightRight" if decision == Decision.KEEP_RIGHT else "slightLeft"
        if abs(angle) >= MAX_STRAIGHT_ANGLE_DEG:
            return "slightRight" if angle > 0 else "slightLeft"
        if decision == Decision.STRAIGHT:
            return "straight"
        if abs(offset_m) < MAX_CROSSING_OFFSET_M:
            return None
        return "slightRight" if offset_m > 0 else "slightLeft"

    def _find_roundabouts(self) -> list[Action]:
        edges = self._arcs // 2
        roundabouts = self._graph.edges.roundabouts[edges]
        if roundabouts.max() == NO_ROUNDABOUT:
            return []
        actions = []
        end = 0
        for roundabout, run in groupby(roundabouts.tolist()):
            start, end = end, end + len(list(run))
            if roundabout == NO_ROUNDABOUT or end == len(edges):
                continue
            ring_positions = start + np.flatnonzero(self._graph.roundabouts.is_ring_edge[edges[start:end]])
            is_on_ring = len(ring_positions) > 0
            first, last = (
                (ring_positions.item(0), ring_positions.item(-1) + 1) if is_on_ring else (start, end)
            )
            if exit_number := self._count_exits(roundabout, first, last, is_on_ring):
                actions.append(Action(start, end, "roundabout", exit_number))
        return actions

    def _count_exits(self, roundabout: int, first: int, last: int, is_on_ring: bool) -> int | None:
        """Return the number of the exit taken, or None if the line only touches the cycleways around it."""
        centers, exit_offsets, exit_bearings, _ = self._graph.roundabouts
        indexes = self._line.arc_indexes
        center_lon, center_lat = centers[roundabout].tolist()
        points = self._line.coordinates[indexes[first] : indexes[last] + 1].tolist()
        bearings = [measure_bearing(center_lon, center_lat, lon, lat) for lon, lat in points]
        sweep_deg = sum(wrap_angle(next_bearing - bearing) for bearing, next_bearing in pairwise(bearings))
        if not is_on_ring and abs(sweep_deg) < MIN_OUTER_SWEEP_DEG:
            return None
        tolerance_deg = RING_EXIT_TOLERANCE_DEG if is_on_ring else OUTER_EXIT_TOLERANCE_DEG
        rotation = 1 if sweep_deg > 0 else -1
        exits = exit_bearings[exit_offsets[roundabout] : exit_offsets[roundabout + 1]].tolist()
        return 1 + sum(
            tolerance_deg < (rotation * (bearing - bearings[0])) % 360 < abs(sweep_deg) - tolerance_deg
            for bearing in exits
        )


@njit(cache=True, nogil=True)
def _resolve_junctions(
    decisions: ByteArray, coordinates: Float64Array, distances_m: Float64Array, arc_indexes: Int64Array
) -> None:
    """Change each JUNCTION to a TURN where the line turns with no other decision near, and else to NONE."""
    junctions = np.flatnonzero(decisions == Decision.JUNCTION.value)
    decisions[junctions] = Decision.NONE.value
    arc_distances_m = distances_m[arc_indexes[:-1]]
    for position in junctions:
        distance_m = arc_distances_m[position]
        angle, _ = _measure_turn(coordinates, distances_m, distance_m, distance_m)
        if abs(angle) >= MAX_SLIGHT_ANGLE_DEG:
            is_near = np.abs(arc_distances_m - distance_m) <= MAX_JUNCTION_SIZE_M
            if not decisions[is_near].any():
                decisions[position] = Decision.TURN.value


@njit(cache=True, nogil=True)
def _measure_turn(
    coordinates: Float64Array, distances_m: Float64Array, start_m: float, end_m: float
) -> tuple[float, float]:
    """Return the change of direction across part of a line, and its sideways shift. Right is positive."""
    before = interpolate_point(coordinates, distances_m, start_m - BEARING_DISTANCE_M)
    start = interpolate_point(coordinates, distances_m, start_m)
    end = interpolate_point(coordinates, distances_m, end_m)
    after = interpolate_point(coordinates, distances_m, end_m + BEARING_DISTANCE_M)
    bearing_deg = measure_bearing(*before, *start)
    east_m, north_m = measure_offset(*start, *after)
    offset_m = east_m * math.cos(math.radians(bearing_deg)) - north_m * math.sin(math.radians(bearing_deg))
    return wrap_angle(measure_bearing(*end, *after) - bearing_deg), offset_m
