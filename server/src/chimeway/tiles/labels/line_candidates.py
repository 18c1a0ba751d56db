"""Finds the stretches of lines that are long and straight enough to carry text."""

import numpy as np
import shapely
from numpy.typing import NDArray

from chimeway.array_types import Float64Array
from chimeway.tiles.grid import GeometryArray

SAMPLE_COUNT = 7
MIN_LENGTH_RATIO = 0.8
"""A line of at least this share of its text's width is extended at both ends to carry it."""
MAX_TURN_RAD = np.radians(24)
MAX_TOTAL_TURN_RAD = np.radians(50)
STRAIGHT_TOTAL_TURN_RAD = np.radians(15)


def find_stretches(
    lines: GeometryArray, widths_m: Float64Array, step_m: float
) -> tuple[NDArray[np.int64], Float64Array]:
    """Return line indices and west-to-east polylines of shape (count, SAMPLE_COUNT, 2).

    A line's stretches are `step_m` apart and `widths_m[index]` long. Straight and central ones come first.
    """
    coordinates, coordinate_lines = shapely.get_coordinates(lines, return_index=True)
    # All lines are laid end to end on one distance axis, so that one interpolation serves them all.
    steps = np.linalg.norm(np.diff(coordinates, axis=0), axis=1)
    distances = np.concatenate([[0], np.cumsum(np.where(np.diff(coordinate_lines) == 0, steps, 1))])
    starts = distances[np.searchsorted(coordinate_lines, np.arange(len(lines)))]
    lengths = shapely.length(lines)

    spans = np.minimum(widths_m, lengths)
    side_counts = np.floor((lengths - spans) / 2 / step_m).astype(np.int64)
    counts = (2 * side_counts + 1) * (spans >= MIN_LENGTH_RATIO * widths_m)
    indices = np.repeat(np.arange(len(lines)), counts)
    offsets = np.arange(len(indices)) - (np.cumsum(counts) - counts + side_counts)[indices]
    centers = (starts + lengths / 2)[indices] + offsets * step_m
    samples = centers[:, None] + spans[indices, None] * np.linspace(-0.5, 0.5, SAMPLE_COUNT)
    points = np.interp(samples, distances, coordinates[:, 0] + 1j * coordinates[:, 1])

    segments = np.diff(points)
    turns = np.abs(np.angle(segments[:, 1:] * segments[:, :-1].conj()))
    total_turns = turns.sum(axis=1)
    is_readable = (turns.max(axis=1) < MAX_TURN_RAD) & (total_turns < MAX_TOTAL_TURN_RAD)
    order = np.lexsort((np.abs(offsets), total_turns > STRAIGHT_TOTAL_TURN_RAD, indices))
    order = order[is_readable[order]]

    indices, points, segments = indices[order], points[order], segments[order]
    overhangs = (widths_m[indices] - np.abs(segments).sum(axis=1)) / 2
    points[:, 0] -= overhangs * np.exp(1j * np.angle(segments[:, 0]))
    points[:, -1] += overhangs * np.exp(1j * np.angle(segments[:, -1]))
    points = np.where(points[:, :1].real > points[:, -1:].real, points[:, ::-1], points)
    return indices, np.stack([points.real, points.imag], axis=-1)
