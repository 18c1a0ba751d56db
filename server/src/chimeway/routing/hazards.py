"""Finds the hazard reports near a line, and prices them for the search."""

import math
from collections import Counter
from collections.abc import Callable, Collection

import numpy as np
from numba import njit

from chimeway.hazards.nearby import NearbyHazards
from chimeway.routing.arrays import Float64Array, Int64Array
from chimeway.routing.coverage import Box, measure_box
from chimeway.routing.geometry import UNITS_PER_DEGREE, measure_distance, project_origin, wrap_angle
from chimeway.routing.graph import Graph, Grid, Shapes
from chimeway.routing.grid import project_onto_nearby_edges
from chimeway.routing.trip import Penalties
from chimeway.sphere import METRES_PER_DEGREE

# The app counts a hazard within 25 m; the margin covers its different distance formula.
HAZARD_RADIUS_M = 26.0
REPORT_COST = 400
MAX_COST_PER_REPORTER = 800
# Side of the raster that preselects the reports near a line.
RASTER_SIZE = 128
# Covers the detours and alternatives around a first path, so that most requests need one lookup.
LOOKUP_MARGIN_M = 2000


class HazardSource:
    """The reports for one request."""

    def __init__(self, find_hazards: Callable[[float, float, float, float], NearbyHazards]) -> None:
        self._find_hazards = find_hazards
        self._last_lookup: tuple[Box, NearbyHazards] | None = None

    def find_around(self, coordinates: Float64Array) -> NearbyHazards:
        """Return at least the reports within HAZARD_RADIUS_M of the box around `coordinates`."""
        box = measure_box(coordinates)
        if not self._last_lookup or not self._last_lookup[0].contains_box(box.add_margin(HAZARD_RADIUS_M)):
            box = box.add_margin(LOOKUP_MARGIN_M)
            self._last_lookup = box, self._find_hazards(*box)
        return self._last_lookup[1]


@njit(cache=True, nogil=True)
def find_points_near_line(coordinates: Float64Array, lons: Float64Array, lats: Float64Array) -> Int64Array:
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


def get_report_costs(hazards: NearbyHazards, indexes: Collection[int]) -> dict[int, int]:
    """Price each report. The reports of one account share MAX_COST_PER_REPORTER."""
    reporter_keys = hazards.reporter_keys[list(indexes)].tolist()
    report_counts = Counter(reporter_keys)
    return {
        index: min(REPORT_COST, MAX_COST_PER_REPORTER // report_counts[key])
        for index, key in zip(indexes, reporter_keys, strict=True)
    }


def build_penalties(graph: Graph, hazards: NearbyHazards, report_costs: dict[int, int]) -> Penalties:
    indexes = list(report_costs)
    reports, arcs, fractions = _list_entering_arcs(
        graph.grid, graph.shapes, hazards.lons[indexes], hazards.lats[indexes]
    ).T
    costs = np.array(list(report_costs.values()), np.int32)[reports.astype(np.int64)]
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
