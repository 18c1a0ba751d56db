"""Finds the hazard reports near a line, and prices them for the search."""

import math
from collections import Counter
from collections.abc import Callable, Collection

import numpy as np
from numba import njit

from chimeway.array_types import Float64Array, Int64Array
from chimeway.hazards.nearby import Report, ReportArray
from chimeway.routing.geometry import UNITS_PER_DEGREE, measure_distance, project_origin, wrap_angle
from chimeway.routing.graph import Graph, Grid, Shapes
from chimeway.routing.grid import project_onto_nearby_edges
from chimeway.routing.path import Path, trace_line
from chimeway.routing.trip import Penalties, Trip
from chimeway.sphere import METRES_PER_DEGREE

# The app counts a hazard within 25 m; the margin covers its different distance formula.
HAZARD_RADIUS_M = 26.0
REPORT_COST = 400
MAX_COST_PER_REPORTER = 800
# The second search runs only if the reports on the first detour cancel its gain.
MAX_SEARCH_COUNT = 2
# Past this many reports on the first two paths, every detour has its own, and a second search rarely gains.
MAX_SECOND_SEARCH_REPORT_COUNT = 100
# Side of the raster that preselects the segments near a report.
RASTER_SIZE = 128

# Takes a line and a margin in metres, and returns at least the reports within that margin.
ReportSource = Callable[[Float64Array, float], ReportArray]


def find_reports_near_line(source: ReportSource, coordinates: Float64Array) -> list[Report]:
    """Return the reports within HAZARD_RADIUS_M of the line, in the order of the line."""
    reports = source(coordinates, HAZARD_RADIUS_M)
    if not reports.size:
        return []
    indexes = _find_points_near_line(coordinates, reports["lon"].copy(), reports["lat"].copy())
    return list(map(Report._make, reports.take(indexes).tolist()))


def avoid_hazards(trip: Trip, path: Path, source: ReportSource) -> Path:
    """Return a path that is cheaper than `path` with reports priced in, or `path` itself.

    Only the reports on the paths found so far are priced, so the work does not grow with those elsewhere.
    """
    candidates: list[tuple[Path, list[Report]]] = []
    known_reports: set[Report] = set()
    while True:
        reports = find_reports_near_line(source, trace_line(trip.graph, path).coordinates)
        candidates.append((path, reports))
        is_fully_priced = known_reports.issuperset(reports)
        known_reports.update(reports)
        report_costs = _compute_report_costs(known_reports)
        totals = [path.cost + sum(report_costs[report] for report in reports) for path, reports in candidates]
        is_improved = totals[-1] < totals[0]
        is_dense = len(candidates) > 1 and len(known_reports) > MAX_SECOND_SEARCH_REPORT_COUNT
        if is_fully_priced or is_improved or is_dense or len(candidates) > MAX_SEARCH_COUNT:
            return candidates[totals.index(min(totals))][0]
        path = trip.search_with_penalties(_build_penalties(trip.graph, report_costs), min(totals)) or path


@njit(cache=True, nogil=True)
def _find_points_near_line(coordinates: Float64Array, lons: Float64Array, lats: Float64Array) -> Int64Array:
    """Return the indexes of the points within HAZARD_RADIUS_M of the line, in the order of the line."""
    origin_lon = coordinates[0, 0]
    xs, ys = np.array([wrap_angle(lon - origin_lon) for lon in coordinates[:, 0]]), coordinates[:, 1]
    y_margin = HAZARD_RADIUS_M / METRES_PER_DEGREE
    x_margin = y_margin / max(math.cos(math.radians(np.abs(ys).max())), 0.01)
    west, south = xs.min() - x_margin, ys.min() - y_margin
    x_scale = (RASTER_SIZE - 1) / (xs.max() + x_margin - west)
    y_scale = (RASTER_SIZE - 1) / (ys.max() + y_margin - south)

    # Each raster cell holds the range of segments whose padded boxes touch it.
    first_segments = np.zeros((RASTER_SIZE, RASTER_SIZE), np.int32)
    end_segments = np.zeros((RASTER_SIZE, RASTER_SIZE), np.int32)
    for segment in range(len(xs) - 1):
        min_x, max_x = min(xs[segment], xs[segment + 1]), max(xs[segment], xs[segment + 1])
        min_y, max_y = min(ys[segment], ys[segment + 1]), max(ys[segment], ys[segment + 1])
        for row in range(
            int((min_y - y_margin - south) * y_scale), int((max_y + y_margin - south) * y_scale) + 1
        ):
            for column in range(
                int((min_x - x_margin - west) * x_scale), int((max_x + x_margin - west) * x_scale) + 1
            ):
                if end_segments[row, column] == 0:
                    first_segments[row, column] = segment
                end_segments[row, column] = segment + 1

    matches = []
    for point in range(len(lons)):
        x, y = wrap_angle(lons[point] - origin_lon), lats[point]
        row, column = math.floor((y - south) * y_scale), math.floor((x - west) * x_scale)
        if not (0 <= row < RASTER_SIZE and 0 <= column < RASTER_SIZE):
            continue
        for segment in range(first_segments[row, column], end_segments[row, column]):
            lon_scale = METRES_PER_DEGREE * math.cos(math.radians(y))
            distance_m, _ = project_origin(
                (xs[segment] - x) * lon_scale,
                (ys[segment] - y) * METRES_PER_DEGREE,
                (xs[segment + 1] - x) * lon_scale,
                (ys[segment + 1] - y) * METRES_PER_DEGREE,
            )
            if distance_m <= HAZARD_RADIUS_M:
                matches.append(segment * len(lons) + point)
                break
    return np.sort(np.array(matches, np.int64)) % max(len(lons), 1)


def _compute_report_costs(reports: Collection[Report]) -> dict[Report, int]:
    """The reports of one account share MAX_COST_PER_REPORTER."""
    report_counts = Counter(report.reporter_key for report in reports)
    return {
        report: min(REPORT_COST, MAX_COST_PER_REPORTER // report_counts[report.reporter_key])
        for report in reports
    }


def _build_penalties(graph: Graph, report_costs: dict[Report, int]) -> Penalties:
    lons = np.array([report.lon for report in report_costs])
    lats = np.array([report.lat for report in report_costs])
    report_indexes, arcs, fractions = _list_entering_arcs(graph.grid, graph.shapes, lons, lats).T
    costs = np.array(list(report_costs.values()), np.int32)[report_indexes.astype(np.int64)]
    return Penalties(
        arcs.astype(np.int32), costs, np.maximum(fractions - 1e-6, 0), np.minimum(fractions + 1e-6, 1)
    )


@njit(cache=True, nogil=True)
def _list_entering_arcs(grid: Grid, shapes: Shapes, lons: Float64Array, lats: Float64Array) -> Float64Array:
    """Return (report, arc, fraction) for each arc that enters a report's radius, so a path pays once."""
    rows = []
    for report in range(len(lons)):
        lon, lat = lons[report], lats[report]
        for projection in project_onto_nearby_edges(grid, shapes, lon, lat, HAZARD_RADIUS_M):
            edge, fraction = int(projection[0]), projection[2]
            for is_backward in range(2):
                tail = shapes.points[shapes.point_offsets[edge + is_backward] - is_backward]
                if (
                    measure_distance(lon, lat, tail[0] / UNITS_PER_DEGREE, tail[1] / UNITS_PER_DEGREE)
                    > HAZARD_RADIUS_M
                ):
                    rows.append((float(report), float(2 * edge + is_backward), abs(is_backward - fraction)))
    return np.array(rows) if rows else np.empty((0, 3))
