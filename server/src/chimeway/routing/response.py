"""Describes a line as the API's `Route`."""

from collections.abc import Sequence
from itertools import pairwise

import numpy as np

from chimeway.hazards.schemas import Hazard
from chimeway.routing.graph import FERRY_MODE, TRAVEL_MODES, WAY_TYPES, Graph
from chimeway.routing.hazards import HazardSource, find_points_near_line
from chimeway.routing.maneuvers import Action, ManeuverFinder
from chimeway.routing.path import Line, Path, trace_line
from chimeway.routing.schemas import LineString, Route, RouteList, Section, Step

IS_CYCLE_FRIENDLY = np.array([way_type in ("cycleway", "quietStreet") for way_type in WAY_TYPES])
MANEUVER_DELAY_S = 4
FERRY_WAIT_S = 300
# A step is named after the way that covers most of this distance, so that a short connector has no say.
NAMING_DISTANCE_M = 60


def describe_paths(graph: Graph, paths: Sequence[Path], hazard_source: HazardSource) -> RouteList:
    lines = [trace_line(graph, path) for path in paths]
    hazards = hazard_source.find_around(np.concatenate([line.coordinates for line in lines]))
    hazard_indexes: list[list[int]] = [
        find_points_near_line(line.coordinates, hazards.lons, hazards.lats).tolist() if hazards else []
        for line in lines
    ]
    reports = hazards.load_hazards({index for indexes in hazard_indexes for index in indexes})
    return RouteList(
        routes=[
            _describe_line(graph, line, [reports[index] for index in indexes if index in reports])
            for line, indexes in zip(lines, hazard_indexes, strict=True)
        ]
    )


def _describe_line(graph: Graph, line: Line, hazards: list[Hazard]) -> Route:
    path = line.path
    steps = _list_steps(graph, line)
    lengths_m = path.measure_lengths_m(graph)
    way_types = graph.arcs.way_types[path.arcs]
    moving_time_s = float(graph.arcs.durations_s[path.arcs] @ (path.end_fractions - path.start_fractions))
    ferry_count = sum(step.travel_mode == TRAVEL_MODES[FERRY_MODE] for step in steps[:-1])
    boundaries = [0, *(np.flatnonzero(way_types[1:] != way_types[:-1]) + 1).tolist(), len(way_types)]
    indexes = line.arc_indexes.tolist()
    return Route(
        distance_m=round(line.distances_m.item(-1)),
        duration_s=round(moving_time_s + MANEUVER_DELAY_S * (len(steps) - 2) + FERRY_WAIT_S * ferry_count),
        cycle_share_pct=round(100 * (lengths_m @ IS_CYCLE_FRIENDLY[way_types]) / max(lengths_m.sum(), 1e-9)),
        geometry=LineString(type="LineString", coordinates=line.coordinates.tolist()),
        steps=steps,
        sections=[
            Section(
                start_index=indexes[start], end_index=indexes[end], way_type=WAY_TYPES[way_types.item(start)]
            )
            for start, end in pairwise(boundaries)
        ],
        hazards=hazards,
    )


def _list_steps(graph: Graph, line: Line) -> list[Step]:
    arcs = line.path.arcs
    actions = [
        Action(0, 0, "depart"),
        *([Action(0, 0, "uTurn")] if line.path.is_against_heading else []),
        *ManeuverFinder(graph, line).list_actions(),
        Action(len(arcs), len(arcs) - 1, "arrive"),
    ]
    indexes = line.arc_indexes.tolist()
    distances_m = line.distances_m[line.arc_indexes].tolist()
    ways = list(
        zip(graph.edges.name_indexes[arcs // 2].tolist(), graph.arcs.way_types[arcs].tolist(), strict=True)
    )
    steps = []
    for action, next_action in pairwise([*actions, actions[-1]]):
        first, end = action.first_position, next_action.first_position
        name_index, way_type = _find_main_way(ways, distances_m, action.last_position, end)
        lon, lat = line.coordinates[indexes[first]].tolist()
        steps.append(
            Step(
                lat=lat,
                lon=lon,
                maneuver=action.maneuver,
                roundabout_exit=action.roundabout_exit,
                # Rounding the running totals makes the steps add up to the route's length.
                distance_m=round(distances_m[end]) - round(distances_m[first]),
                street_name=graph.names.get_name(name_index),
                way_type=WAY_TYPES[way_type],
                travel_mode=TRAVEL_MODES[graph.arcs.travel_modes.item(arcs.item(action.last_position))],
                geometry_index=indexes[first],
            )
        )
    return steps


def _find_main_way(
    ways: list[tuple[int, int]], distances_m: list[float], start: int, end: int
) -> tuple[int, int]:
    lengths_m: dict[tuple[int, int], float] = {ways[start]: 0}
    max_distance_m = distances_m[start] + NAMING_DISTANCE_M
    for position in range(start, end):
        if distances_m[position] >= max_distance_m:
            break
        length_m = min(distances_m[position + 1], max_distance_m) - distances_m[position]
        lengths_m[ways[position]] = lengths_m.get(ways[position], 0) + length_m
    return max(lengths_m, key=lengths_m.__getitem__)
