"""The feature type and the planar helpers that the generator's steps share."""

import itertools
import math
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import shapely
from scipy.interpolate import make_interp_spline
from shapely import LineString, Polygon
from shapely.geometry.base import BaseGeometry

Position = tuple[float, float]
Tags = dict[str, str]


@dataclass
class Feature:
    """A point, line or polygon with OSM tags."""

    geometry: BaseGeometry
    tags: Tags


@dataclass
class Way:
    line: LineString
    tags: Tags


@dataclass(frozen=True)
class OrientedBox:
    length_m: float
    width_m: float
    angle: float
    """Direction of the long side, in radians."""


def create_curve(positions: Sequence[Position], step_m: float = 30) -> LineString:
    """Return a spline with a vertex at each of `positions`. It is closed if the first equals the last."""
    points = np.array(positions, dtype=float)
    distances = np.cumsum([0, *np.linalg.norm(np.diff(points, axis=0), axis=1)])
    is_closed = positions[0] == positions[-1]
    spline = make_interp_spline(distances, points, k=3, bc_type="periodic" if is_closed else "natural")
    vertices = [points[0]]
    for (start_m, end_m), end_point in zip(itertools.pairwise(distances), points[1:], strict=True):
        span = np.linspace(start_m, end_m, math.ceil((end_m - start_m) / step_m) + 1)
        vertices += [*spline(span[1:-1]), end_point]
    return LineString(vertices)


def offset_line(line: LineString, left_m: float) -> LineString:
    [parallel_line] = list_lines(shapely.line_merge(line.offset_curve(left_m)))
    return parallel_line


def measure_box(polygon: Polygon) -> OrientedBox:
    corners = shapely.get_coordinates(shapely.oriented_envelope(polygon))
    short_side, long_side = sorted(np.diff(corners[:3], axis=0), key=lambda side: math.hypot(*side))
    return OrientedBox(
        math.hypot(*long_side), math.hypot(*short_side), math.atan2(long_side[1], long_side[0])
    )


def create_rectangle(center: Position, angle: float, length_m: float, width_m: float) -> Polygon:
    cos, sin = math.cos(angle) / 2, math.sin(angle) / 2
    offsets = ((length_m, width_m), (-length_m, width_m), (-length_m, -width_m), (length_m, -width_m))
    return shapely.polygons(
        [(center[0] + x * cos - y * sin, center[1] + x * sin + y * cos) for x, y in offsets]
    )


def list_lines(geometry: BaseGeometry) -> list[LineString]:
    return [part for part in shapely.get_parts(geometry) if isinstance(part, LineString) and part.length > 0]


def list_polygons(geometry: BaseGeometry) -> list[Polygon]:
    return [part for part in shapely.get_parts(geometry) if isinstance(part, Polygon) and part.area > 0]
