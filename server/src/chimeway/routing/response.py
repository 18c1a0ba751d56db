"""Describes a line as the API's `Route`."""

from collections.abc import Sequence
from itertools import pairwise

import numpy as np
from numba import njit

from chimeway.array_types import ByteArray, Float64Array, Int32Array, Int64Array
from chimeway.hazards.nearby import load_hazards
from chimeway.hazards.schemas import Hazard
from chimeway.routing.graph import TRAVEL_MODES, WAY_TYPES, Graph
from chimeway.routing.hazards import ReportSource, find_reports_near_line
from chimeway.routing.maneuvers import Action, ManeuverFinder
from chimeway.routing.path import Line, Path, trace_line
from chimeway.routing.schemas import Route, RouteList

IS_CYCLE_FRIENDLY = np.array([way_type in ("cycleway", "quietStreet") for way_type in WAY_TYPES])
MANEUVER_DELAY_S = 4
FERRY_WAIT_S = 300
# A step is named after the way that covers most of this distance, so that a short connector has no say.
NAMING_DISTANCE_M = 60


def describe_paths(graph: Graph, paths: Sequence[Path], report_source: ReportSource) -> RouteList:
    lines = [trace_line(graph, path) for path in paths]
    report_lists = [find_reports_near_line(report_source, line.coordinates) for line in lines]
    distinct_reports = {report for reports in report_lists for report in reports}
    hazards = dict(zip(distinct_reports, load_hazards(distinct_reports), strict=True))
    return RouteList(
        routes=[
            _describe_line(graph, line, [hazards[report] for report in reports])
            for line, reports in zip(lines, report_lists, strict=True)
        ]
    )


def _describe_line(graph: Graph, line: Line, hazards: list[Hazard]) -> Route:
    """Validating the nested fields in one call is several times faster than building each model."""
    path = line.path
    steps = _list_steps(graph, line)
    lengths_m = path.measure_lengths_m(graph)
    way_types = graph.arcs.way_types[path.arcs]
    moving_time_s = float(graph.arcs.durations_s[path.arcs] @ (path.end_fractions - path.start_fractions))
    boundaries = [0, *((way_types[1:] != way_types[:-1]).nonzero()[0] + 1).tolist(), len(way_types)]
    indexes = line.arc_indexes.tolist()
    sections = [
        {"startIndex": indexes[start], "endIndex": indexes[end], "wayType": WAY_TYPES[way_types.item(start)]}
        for start, end in pairwise(boundaries)
    ]
    ferry_count = sum(section["wayType"] == "ferry" for section in sections)
    return Route.model_validate(
        {
            "distanceM": round(line.distances_m.item(-1)),
            "durationS": round(
                moving_time_s + MANEUVER_DELAY_S * (len(steps) - 2) + FERRY_WAIT_S * ferry_count
            ),
            "cycleSharePct": round(
                100 * float(lengths_m @ IS_CYCLE_FRIENDLY[way_types]) / max(float(lengths_m.sum()), 1e-9)
            ),
            "geometry": {
                "type": "LineString",
                "coordinates": list(zip(*line.coordinates.T.tolist(), strict=True)),
            },
            "steps": steps,
            "sections": sections,
            "hazards": hazards,
        }
    )


def _list_steps(graph: Graph, line: Line) -> list[dict[str, object]]:
    arcs = line.path.arcs
    actions = [
        Action(0, 0, "depart"),
        *([Action(0, 0, "uTurn")] if line.path.is_against_heading else []),
        *ManeuverFinder(graph, line).list_actions(),
        Action(len(arcs), len(arcs) - 1, "arrive"),
    ]
    first_positions = np.array([*(action.first_position for action in actions), len(arcs)])
    last_positions = np.array([action.last_position for action in actions])
    arc_distances_m = line.distances_m[line.arc_indexes]
    name_indexes, way_types = graph.edges.name_indexes[arcs // 2], graph.arcs.way_types[arcs]
    main_positions = _find_main_ways(
        name_indexes, way_types, arc_distances_m, last_positions, first_positions[1:]
    )
    indexes = line.arc_indexes[first_positions[:-1]]
    # Rounding the running totals makes the steps add up to the route's length.
    totals_m = arc_distances_m[first_positions].round().astype(np.int64)
    return [
        {
            "lat": lat,
            "lon": lon,
            "maneuver": action.maneuver,
            "roundaboutExit": action.roundabout_exit,
            "distanceM": distance_m,
            "streetName": graph.names.get_name(name_index),
            "wayType": WAY_TYPES[way_type],
            "travelMode": TRAVEL_MODES[travel_mode],
            "geometryIndex": index,
        }
        for action, index, (lon, lat), distance_m, name_index, way_type, travel_mode in zip(
            actions,
            indexes.tolist(),
            line.coordinates[indexes].tolist(),
            (totals_m[1:] - totals_m[:-1]).tolist(),
            name_indexes[main_positions].tolist(),
            way_types[main_positions].tolist(),
            graph.arcs.travel_modes[arcs[last_positions]].tolist(),
            strict=True,
        )
    ]


@njit(cache=True, nogil=True)
def _find_main_ways(
    name_indexes: Int32Array,
    way_types: ByteArray,
    distances_m: Float64Array,
    starts: Int64Array,
    ends: Int64Array,
) -> Int64Array:
    """For each range of arcs, return an arc of the way that covers most of its first NAMING_DISTANCE_M."""
    main_positions = starts.copy()
    for index, start in enumerate(starts):
        max_distance_m = distances_m[start] + NAMING_DISTANCE_M
        end = min(ends[index], np.searchsorted(distances_m, max_distance_m))
        best_length_m = 0.0
        for position in range(start, end):
            length_m = 0.0
            for other in range(position, end):
                if name_indexes[other] == name_indexes[position] and way_types[other] == way_types[position]:
                    length_m += min(distances_m[other + 1], max_distance_m) - distances_m[other]
            if length_m > best_length_m:
                best_length_m, main_positions[index] = length_m, position
    return main_positions
