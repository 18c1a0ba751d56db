"""Lists the turns at every node, with their costs and whether a rider must be told about them."""

from typing import NamedTuple

import numpy as np
from numba import njit

from chimeway.array_types import BoolArray, ByteArray, Float32Array, Int32Array, Int64Array
from chimeway.routing.arrays import build_offsets
from chimeway.routing.build.attributes import EdgeAttributes
from chimeway.routing.build.topology import Topology
from chimeway.routing.geometry import UNITS_PER_DEGREE, measure_bearing, measure_distance, wrap_angle
from chimeway.routing.graph import CLOSED_COST, FERRY_MODE, RIDE_MODE, STAIRS_MODE, Arcs, Decision, Shapes
from chimeway.routing.tags.profile import RoadClass

BEARING_DISTANCE_M = 15.0
MIN_TURN_ANGLE_DEG = 50
MAX_STRAIGHT_ANGLE_DEG = 20
# An exit is mistakable for the route unless it deviates from straight by this much more.
MIN_FORK_SEPARATION_DEG = 25

DECISION_COST = 45
RIGHT_ANGLE_COST = 10
U_TURN_COST = 1000
DISMOUNT_COST = 80
STAIRS_COST = 200
FERRY_BOARDING_COST = 1500
DESTINATION_ONLY_COST = 300
# Per road class above STREET, at a junction without signals.
CROSSING_COST = 12
TURN_ACROSS_TRAFFIC_COST = 15
MATCH_DECISION_COST = 8
MATCH_MODE_CHANGE_COST = 30


class TurnList(NamedTuple):
    """A cost covers the turn and the whole of its `to_arc`."""

    from_arcs: Int32Array
    to_arcs: Int32Array
    costs: Int32Array
    decisions: ByteArray


class _Junctions(NamedTuple):
    arc_offsets: Int64Array
    outgoing_arcs: Int32Array
    """Includes closed arcs."""
    is_signal_node: BoolArray
    bearings: Float32Array


def list_turns(topology: Topology, attributes: EdgeAttributes, arcs: Arcs) -> TurnList:
    tail_nodes = topology.edge_nodes.ravel()
    degrees = np.bincount(tail_nodes, minlength=topology.node_count)
    junctions = _Junctions(
        arc_offsets=build_offsets(degrees),
        outgoing_arcs=np.argsort(tail_nodes, kind="stable").astype(np.int32),
        is_signal_node=topology.is_signal_node,
        bearings=_measure_start_bearings(topology.shapes),
    )
    capacity = int(np.sum(degrees * np.maximum(degrees - 1, 1)))
    turns = TurnList(
        np.empty(capacity, np.int32),
        np.empty(capacity, np.int32),
        np.empty(capacity, np.int32),
        np.empty(capacity, np.uint8),
    )
    count = _fill_turns(turns, junctions, attributes, arcs)
    return TurnList(
        turns.from_arcs[:count], turns.to_arcs[:count], turns.costs[:count], turns.decisions[:count]
    )


def compute_match_costs(turns: TurnList, arcs: Arcs, base_arcs: Int32Array) -> Int32Array:
    """Return the turns' costs for following a track. They keep noise from adding turns and walks."""
    from_arcs, to_arcs = base_arcs[turns.from_arcs], base_arcs[turns.to_arcs]
    costs = arcs.match_costs[to_arcs]
    costs[(turns.decisions != Decision.NONE) & (turns.decisions != Decision.JUNCTION)] += MATCH_DECISION_COST
    costs[arcs.travel_modes[from_arcs] != arcs.travel_modes[to_arcs]] += MATCH_MODE_CHANGE_COST
    return costs


@njit(cache=True, nogil=True)
def _measure_start_bearings(shapes: Shapes) -> Float32Array:
    """Return each arc's bearing from its tail to its first point at least BEARING_DISTANCE_M away."""
    points = shapes.points
    bearings = np.empty(2 * len(shapes.lengths_m), np.float32)
    for arc in range(len(bearings)):
        first, last = shapes.point_offsets[arc // 2], shapes.point_offsets[arc // 2 + 1] - 1
        start, stop, increment = (last, first, -1) if arc % 2 else (first, last, 1)
        lon, lat = points[start, 0] / UNITS_PER_DEGREE, points[start, 1] / UNITS_PER_DEGREE
        for index in range(start + increment, stop + increment, increment):
            next_lon, next_lat = points[index, 0] / UNITS_PER_DEGREE, points[index, 1] / UNITS_PER_DEGREE
            if index == stop or measure_distance(lon, lat, next_lon, next_lat) >= BEARING_DISTANCE_M:
                bearings[arc] = measure_bearing(lon, lat, next_lon, next_lat)
                break
    return bearings


@njit(cache=True, nogil=True)
def _fill_turns(turns: TurnList, junctions: _Junctions, attributes: EdgeAttributes, arcs: Arcs) -> int:
    count = 0
    for node in range(len(junctions.is_signal_node)):
        exits = junctions.outgoing_arcs[junctions.arc_offsets[node] : junctions.arc_offsets[node + 1]]
        crossed_class_count = 0
        open_exit_count = 0
        for arc in exits:
            open_exit_count += arcs.costs[arc] != CLOSED_COST
            if not junctions.is_signal_node[node]:
                class_count = int(attributes.road_classes[arc // 2]) - RoadClass.STREET.value
                crossed_class_count = max(crossed_class_count, class_count)
        for reverse_arc in exits:
            from_arc = reverse_arc ^ 1
            for to_arc in exits:
                if arcs.costs[from_arc] == CLOSED_COST or arcs.costs[to_arc] == CLOSED_COST:
                    continue
                if to_arc != reverse_arc:
                    decision = _classify_turn(from_arc, to_arc, exits, junctions.bearings, attributes, arcs)
                    angle = _measure_turn_angle(junctions.bearings, from_arc, to_arc)
                    cost = _get_transition_cost(from_arc, to_arc, attributes, arcs)
                    cost += _get_traffic_cost(from_arc, to_arc, angle, crossed_class_count, attributes)
                    if decision not in (Decision.NONE, Decision.JUNCTION):
                        cost += DECISION_COST + round(RIGHT_ANGLE_COST * abs(angle) / 90)
                elif open_exit_count == 1:
                    decision, cost = Decision.TURN, U_TURN_COST
                else:
                    continue
                turns.from_arcs[count], turns.to_arcs[count] = from_arc, to_arc
                turns.costs[count], turns.decisions[count] = cost + arcs.costs[to_arc], decision.value
                count += 1
    return count


@njit(cache=True, nogil=True)
def _measure_turn_angle(bearings: Float32Array, from_arc: int, to_arc: int) -> float:
    """Return the change of direction; positive is to the right."""
    return wrap_angle(bearings[to_arc] - bearings[from_arc ^ 1] - 180.0)


@njit(cache=True, nogil=True)
def _get_transition_cost(from_arc: int, to_arc: int, attributes: EdgeAttributes, arcs: Arcs) -> int:
    from_mode, to_mode = arcs.travel_modes[from_arc], arcs.travel_modes[to_arc]
    cost = 0
    if attributes.is_destination_only[to_arc // 2] and not attributes.is_destination_only[from_arc // 2]:
        cost += DESTINATION_ONLY_COST
    if to_mode == from_mode:
        return cost
    if to_mode == FERRY_MODE:
        return cost + FERRY_BOARDING_COST
    if to_mode == STAIRS_MODE:
        return cost + STAIRS_COST
    return cost if to_mode == RIDE_MODE else cost + DISMOUNT_COST


@njit(cache=True, nogil=True)
def _get_traffic_cost(
    from_arc: int, to_arc: int, angle: float, crossed_class_count: int, attributes: EdgeAttributes
) -> int:
    """Return the cost of crossing a main road, or of turning across its traffic."""
    road_class = max(attributes.road_classes[from_arc // 2], attributes.road_classes[to_arc // 2])
    if road_class <= RoadClass.STREET.value:
        return CROSSING_COST * crossed_class_count
    angle_across_traffic = angle if attributes.is_left_hand_traffic[from_arc // 2] else -angle
    return TURN_ACROSS_TRAFFIC_COST * crossed_class_count if angle_across_traffic >= MIN_TURN_ANGLE_DEG else 0


@njit(cache=True, nogil=True)
def _is_same_street(name_indexes: Int32Array, road_classes: ByteArray, arc: int, other_arc: int) -> bool:
    edge, other_edge = arc // 2, other_arc // 2
    street_class = RoadClass.STREET.value
    is_same_kind = min(road_classes[edge], street_class) == min(road_classes[other_edge], street_class)
    return bool(is_same_kind and name_indexes[edge] == name_indexes[other_edge])


@njit(cache=True, nogil=True)
def _classify_turn(
    from_arc: int,
    to_arc: int,
    exits: Int32Array,
    bearings: Float32Array,
    attributes: EdgeAttributes,
    arcs: Arcs,
) -> Decision:
    """Compare the turn with each other exit that a rider without instructions could take instead."""
    names, classes = attributes.name_indexes, attributes.road_classes
    angle = _measure_turn_angle(bearings, from_arc, to_arc)
    is_continuation = _is_same_street(names, classes, from_arc, to_arc)
    is_named = names[from_arc // 2] != 0
    route_class = min(classes[from_arc // 2], classes[to_arc // 2], RoadClass.CYCLEWAY.value)
    decision = Decision.NONE
    for other_arc in exits:
        if other_arc == to_arc or other_arc ^ 1 == from_arc:
            continue
        other_angle = _measure_turn_angle(bearings, from_arc, other_arc)
        other_class = classes[other_arc // 2]
        is_open = arcs.costs[other_arc] != CLOSED_COST
        is_comparable = is_open and other_class >= route_class
        is_visible = other_class >= min(route_class, RoadClass.PATH.value)
        if abs(angle) >= MIN_TURN_ANGLE_DEG:
            is_mistakable = is_open and is_visible and abs(other_angle) < abs(angle) + MIN_FORK_SEPARATION_DEG
            if is_mistakable or not is_continuation or (is_visible and not is_named):
                return Decision.TURN
            continue
        if is_visible and decision == Decision.NONE and not (is_continuation and is_named):
            decision = Decision.JUNCTION
        if not is_comparable:
            continue
        is_other_continuation = _is_same_street(names, classes, from_arc, other_arc)
        is_obvious = (
            is_continuation
            and not is_other_continuation
            and abs(angle) <= min(MAX_STRAIGHT_ANGLE_DEG, abs(other_angle))
        )
        if abs(other_angle) < abs(angle) + MIN_FORK_SEPARATION_DEG and not is_obvious:
            return Decision.KEEP_LEFT if angle < other_angle else Decision.KEEP_RIGHT
        if is_other_continuation and not is_continuation and is_named:
            decision = Decision.STRAIGHT
    return decision
