"""Places a region's labels once per zoom at import, so that adjacent tiles draw the same ones."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from typing import NamedTuple

import numpy as np
import shapely

from chimeway.tiles.extract import NamedObject
from chimeway.tiles.grid import Bounds, find_tile, get_metres_per_point
from chimeway.tiles.labels.classes import LABEL_CLASSES, MAX_LABEL_ZOOM
from chimeway.tiles.labels.collisions import CollisionIndex, create_obstacle
from chimeway.tiles.labels.label import MAX_WIDTH_PT, Label
from chimeway.tiles.labels.line_candidates import find_stretches
from chimeway.tiles.labels.text import shape_text
from chimeway.tiles.polygons import load_geometries

MIN_AREA_RADIUS_PT = 13
MAX_WIDTH_PER_RADIUS = 4
"""An area is labelled once the largest circle inside it is large enough, absolutely and for its text."""
LINE_STEP_PT = 20
MIN_LINE_STEP_M = 60
LINE_BATCH_SIZE = 2000


class NamedPoint(NamedTuple):
    text: str
    anchor: shapely.Point
    population: int
    radius_m: float


class NamedLine(NamedTuple):
    text: str
    line: shapely.LineString
    width_em: float


@dataclass
class LabelSources:
    """The points and lines of one label class, the most important first."""

    points: list[NamedPoint] = field(default_factory=list)
    lines: list[NamedLine] = field(default_factory=list)


def place_labels(names: Sequence[NamedObject], coverage: Bounds) -> Iterator[Label]:
    sources = _collect_sources(names, coverage)
    for zoom in range(MAX_LABEL_ZOOM + 1):
        index = CollisionIndex(zoom)
        # A label that reached past the served tiles would be cut there.
        west, south, _, _ = find_tile(coverage.west, coverage.south, zoom).bounds
        _, _, east, north = find_tile(coverage.east, coverage.north, zoom).bounds
        served_bounds = Bounds(west, south, east, north)
        for label in _iterate_candidates(sources, zoom, index):
            obstacle = create_obstacle(label)
            if served_bounds.contains(obstacle.bounds) and not index.has_conflict(obstacle):
                index.add_obstacle(obstacle)
                yield label


def _collect_sources(names: Sequence[NamedObject], coverage: Bounds) -> dict[str, LabelSources]:
    sources = {label_class: LabelSources() for label_class in LABEL_CLASSES}
    geometries = load_geometries([name.wkb for name in names], [name.is_area for name in names])
    is_covered = shapely.intersects(geometries, shapely.box(*coverage))
    line_groups = defaultdict(list)
    for name, geometry, is_in_region in zip(names, geometries, is_covered, strict=True):
        if not is_in_region:
            continue
        if isinstance(geometry, shapely.Point):
            sources[name.label_class].points.append(NamedPoint(name.text, geometry, name.population, np.inf))
        elif not name.is_area:
            line_groups[name.label_class, name.text].append(geometry)
        elif geometry.area > 0:
            radius = shapely.maximum_inscribed_circle(geometry, np.sqrt(geometry.area) / 50)
            anchor = shapely.Point(radius.coords[0])
            sources[name.label_class].points.append(NamedPoint(name.text, anchor, 0, radius.length))
    for (label_class, text), lines in line_groups.items():
        if width_em := shape_text(text, LABEL_CLASSES[label_class].weight).width:
            merged_lines = shapely.get_parts(shapely.line_merge(shapely.multilinestrings(lines)))
            sources[label_class].lines.extend(NamedLine(text, line, width_em) for line in merged_lines)
    for class_sources in sources.values():
        class_sources.points.sort(key=lambda point: (-point.population, -point.radius_m))
        class_sources.lines.sort(key=lambda named_line: -named_line.line.length)
    return sources


def _iterate_candidates(
    sources: dict[str, LabelSources], zoom: int, index: CollisionIndex
) -> Iterator[Label]:
    for label_class, style in LABEL_CLASSES.items():
        if style.min_zoom <= zoom <= style.max_zoom:
            yield from _iterate_point_candidates(sources[label_class].points, label_class, zoom)
            lines = sources[label_class].lines
            for start in range(0, len(lines), LINE_BATCH_SIZE):
                batch = lines[start : start + LINE_BATCH_SIZE]
                yield from _iterate_line_candidates(batch, label_class, zoom, index)


def _iterate_point_candidates(points: list[NamedPoint], label_class: str, zoom: int) -> Iterator[Label]:
    for point in points:
        radius_pt = point.radius_m / get_metres_per_point(zoom)
        if radius_pt >= MIN_AREA_RADIUS_PT:
            label = Label(zoom, label_class, point.text, point.anchor)
            max_width_pt = min(MAX_WIDTH_PT, MAX_WIDTH_PER_RADIUS * radius_pt)
            if all(0 < row.text.width * label.size_pt <= max_width_pt for row in label.lay_out_rows()):
                yield label


def _iterate_line_candidates(
    lines: list[NamedLine], label_class: str, zoom: int, index: CollisionIndex
) -> Iterator[Label]:
    metres_per_point = get_metres_per_point(zoom)
    widths_pt = np.array([line.width_em for line in lines]) * LABEL_CLASSES[label_class].get_size_pt(zoom)
    line_indices, stretches = find_stretches(
        np.array([line.line for line in lines], dtype=object),
        widths_pt * metres_per_point,
        max(LINE_STEP_PT * metres_per_point, MIN_LINE_STEP_M),
    )
    centers = ((stretches.min(axis=1) + stretches.max(axis=1)) / 2).tolist()
    for line_index, stretch, center in zip(line_indices.tolist(), stretches, centers, strict=True):
        text = lines[line_index].text
        # Most stretches are repeats, and this test is far cheaper than building their geometry.
        if widths_pt[line_index] <= MAX_WIDTH_PT and not index.is_repeat(text, center):
            yield Label(zoom, label_class, text, shapely.LineString(stretch))
