"""Reduces a track to the points that a matched path has to pass."""

import math
from itertools import pairwise
from typing import NamedTuple

from chimeway.array_types import Float64Array
from chimeway.routing.geometry import measure_bearing, measure_distance, wrap_angle
from chimeway.routing.graph import Graph
from chimeway.routing.grid import find_nearby_edges

# A point nearer than this to a recent sample adds only noise, such as the scatter of a stop.
MIN_SPACING_M = 30
RECENT_SAMPLE_COUNT = 4
MAX_SPACING_M = 150
# A long segment follows a way if, all along it, one is this near and this parallel.
MAX_WAY_DISTANCE_M = 15
MAX_WAY_DEVIATION_DEG = 30


class Sample(NamedTuple):
    lon: float
    lat: float
    follows_gap: bool = False
    """Whether the track leaves open which way leads here from the previous sample."""

    def measure_distance_m(self, other: "Sample") -> float:
        return measure_distance(self.lon, self.lat, other.lon, other.lat)


def list_samples(graph: Graph, coordinates: Float64Array) -> list[Sample]:
    points = [Sample(lon, lat) for lon, lat in coordinates.tolist()]
    samples = points[:1]
    for previous, point in pairwise(points):
        if previous.measure_distance_m(point) > MAX_SPACING_M:
            if samples[-1][:2] != previous[:2]:
                samples.append(previous)
            inner_samples = _sample_straight_way(graph, previous, point)
            samples += [*inner_samples, point._replace(follows_gap=not inner_samples)]
        elif point is points[-1] or all(
            sample.measure_distance_m(point) >= MIN_SPACING_M for sample in samples[-RECENT_SAMPLE_COUNT:]
        ):
            samples.append(point)
    return samples


def _sample_straight_way(graph: Graph, start: Sample, end: Sample) -> list[Sample]:
    """Return evenly spaced points between the two, or nothing if the segment does not follow a way."""
    bearing_deg = measure_bearing(start.lon, start.lat, end.lon, end.lat)
    part_count = math.ceil(start.measure_distance_m(end) / MAX_SPACING_M)
    samples = []
    for part in range(1, part_count):
        lon = start.lon + wrap_angle(end.lon - start.lon) * part / part_count
        lat = start.lat + (end.lat - start.lat) * part / part_count
        deviations_deg = (
            abs(wrap_angle(projection.bearing_deg - bearing_deg))
            for projection in find_nearby_edges(graph.grid, graph.shapes, lon, lat, MAX_WAY_DISTANCE_M)
        )
        if all(min(deviation, 180 - deviation) > MAX_WAY_DEVIATION_DEG for deviation in deviations_deg):
            return []
        samples.append(Sample(lon, lat))
    return samples
