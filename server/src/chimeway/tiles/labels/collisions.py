"""A spatial hash of the labels of one zoom."""

import math
from collections import defaultdict
from itertools import product
from typing import NamedTuple

from shapely.geometry.base import BaseGeometry

from chimeway.tiles.grid import Bounds, get_metres_per_point
from chimeway.tiles.labels.classes import LABEL_CLASSES
from chimeway.tiles.labels.label import MAX_WIDTH_PT, Label

CELL_SIZE_PT = 128
REPEAT_DISTANCE_PT = 260
"""The least distance between two labels with equal text."""
CONFLICT_RANGE_PT = 2 * MAX_WIDTH_PT + REPEAT_DISTANCE_PT
"""A label further than this from a tile conflicts with none that reaches into the tile."""

Cell = tuple[int, int]
Position = tuple[float, float]


class Obstacle(NamedTuple):
    text: str
    geometry: BaseGeometry
    radius_m: float
    bounds: Bounds
    """Includes `radius_m`."""

    @property
    def center(self) -> Position:
        return (self.bounds.west + self.bounds.east) / 2, (self.bounds.south + self.bounds.north) / 2


def create_obstacle(label: Label) -> Obstacle:
    geometry, radius_m = label.build_footprint()
    radius_m += label.style.padding_pt * get_metres_per_point(label.zoom)
    return Obstacle(label.text, geometry, radius_m, Bounds(*geometry.bounds).expand(radius_m))


class CollisionIndex:
    def __init__(self, zoom: int) -> None:
        self._cell_size_m = CELL_SIZE_PT * get_metres_per_point(zoom)
        self._repeat_distance_m = REPEAT_DISTANCE_PT * get_metres_per_point(zoom)
        self._obstacles: dict[Cell, list[Obstacle]] = defaultdict(list)
        self._text_positions: dict[tuple[str, Cell], list[Position]] = defaultdict(list)

    def add_obstacle(self, obstacle: Obstacle) -> None:
        for cell in _list_cells(obstacle.bounds, self._cell_size_m):
            self._obstacles[cell].append(obstacle)
        center = obstacle.center
        vicinity = Bounds(*center, *center).expand(self._repeat_distance_m)
        for cell in _list_cells(vicinity, 4 * self._cell_size_m):
            self._text_positions[obstacle.text, cell].append(center)

    def is_repeat(self, text: str, position: Position) -> bool:
        cell = _find_cell(position, 4 * self._cell_size_m)
        others = self._text_positions.get((text, cell), ())
        return any(math.dist(position, other) < self._repeat_distance_m for other in others)

    def has_conflict(self, obstacle: Obstacle) -> bool:
        return self.is_repeat(obstacle.text, obstacle.center) or any(
            other.bounds.intersects(obstacle.bounds)
            and other.geometry.distance(obstacle.geometry) < other.radius_m + obstacle.radius_m
            for cell in _list_cells(obstacle.bounds, self._cell_size_m)
            for other in self._obstacles.get(cell, ())
        )


def drop_conflicting_labels(labels: list[Label], zoom: int) -> list[Label]:
    """Resolve the conflicts between labels of different regions, by label class and then by list order.

    A dropped label still blocks others. The result thus depends on a label's direct neighbours only, and is
    the same for each tile that it reaches into.
    """
    index = CollisionIndex(zoom)
    priorities = list(LABEL_CLASSES)
    kept_labels = []
    for label in sorted(labels, key=lambda label: priorities.index(label.label_class)):
        obstacle = create_obstacle(label)
        if not index.has_conflict(obstacle):
            kept_labels.append(label)
        index.add_obstacle(obstacle)
    return kept_labels


def _find_cell(position: Position, cell_size_m: float) -> Cell:
    return int(position[0] // cell_size_m), int(position[1] // cell_size_m)


def _list_cells(bounds: Bounds, cell_size_m: float) -> list[Cell]:
    first_x, first_y = _find_cell((bounds.west, bounds.south), cell_size_m)
    last_x, last_y = _find_cell((bounds.east, bounds.north), cell_size_m)
    return list(product(range(first_x, last_x + 1), range(first_y, last_y + 1)))
