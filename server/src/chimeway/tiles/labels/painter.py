"""Paints labels as glyph outlines, which rasterize identically on both sides of a tile edge."""

import math
import unicodedata
from functools import lru_cache

import numpy as np
import shapely
import skia

from chimeway.array_types import Float64Array
from chimeway.tiles.grid import Tile
from chimeway.tiles.labels.label import Label
from chimeway.tiles.labels.symbols import SYMBOL_PAINTERS
from chimeway.tiles.labels.text import Face, Glyph, shape_text
from chimeway.tiles.paints import create_fill_paint, create_stroke_paint

HALO_WIDTH_PT = 1.3
BASELINE_OFFSET_EM = 0.35
"""From the middle of a row down to its baseline."""
OUTLINE_EM_SIZE = 256


def paint_label(canvas: skia.Canvas, tile: Tile, colors: dict[str, int], label: Label) -> None:
    points = tile.to_points(shapely.get_coordinates(label.geometry))
    if len(points) == 1:
        path = _outline_rows(label, *points[0].tolist())
    else:
        path = _outline_along_line(label, points)
    color = colors[label.style.color]
    halo_color = colors["water_halo" if label.style.color == "water_text" else "halo"]
    canvas.drawPath(path, create_stroke_paint(halo_color, 2 * HALO_WIDTH_PT))
    canvas.drawPath(path, create_fill_paint(color))
    if label.style.symbol:
        with skia.AutoCanvasRestore(canvas):
            canvas.translate(*points[0].round().tolist())
            SYMBOL_PAINTERS[label.style.symbol](canvas, color, halo_color)


def _outline_rows(label: Label, anchor_x: float, anchor_y: float) -> skia.Path:
    path = skia.Path()
    size_pt = label.size_pt
    for text, center_y_pt in label.lay_out_rows():
        # A baseline on a pixel edge keeps horizontal text crisp.
        baseline_y = round(anchor_y + center_y_pt + BASELINE_OFFSET_EM * size_pt)
        for glyph in text.glyphs:
            x = anchor_x + (glyph.x + glyph.advance / 2 - text.width / 2) * size_pt
            _add_glyph(path, glyph, size_pt, (x, baseline_y - BASELINE_OFFSET_EM * size_pt), 0)
    return path


def _outline_along_line(label: Label, points: Float64Array) -> skia.Path:
    text = shape_text(label.text, label.style.weight)
    size_pt = label.size_pt
    line = points[:, 0] + 1j * points[:, 1]
    chord = line[-1] - line[0]
    is_column = abs(chord.imag) > 1.5 * abs(chord.real) and _is_ideographic(label.text)
    if is_column and chord.imag < 0:
        line = line[::-1]

    distances = np.concatenate([[0], np.cumsum(np.abs(np.diff(line)))])
    offsets_em = np.array([glyph.x + glyph.advance / 2 - text.width / 2 for glyph in text.glyphs])
    glyph_distances = distances[-1] / 2 + offsets_em * size_pt
    centers = np.interp(glyph_distances, distances, line)
    # Directions are interpolated between segment middles, so that text bends evenly around a vertex.
    directions = np.interp(glyph_distances, (distances[:-1] + distances[1:]) / 2, np.diff(line))
    angles = np.zeros(len(centers)) if is_column else np.angle(directions)

    path = skia.Path()
    for glyph, center, angle in zip(text.glyphs, centers.tolist(), angles.tolist(), strict=True):
        _add_glyph(path, glyph, size_pt, (center.real, center.imag), angle)
    return path


def _is_ideographic(text: str) -> bool:
    return all(unicodedata.east_asian_width(character) == "W" for character in text)


def _add_glyph(
    path: skia.Path, glyph: Glyph, size_pt: float, center: tuple[float, float], angle_rad: float
) -> None:
    matrix = skia.Matrix.Translate(*center)
    matrix.preRotate(math.degrees(angle_rad))
    matrix.preTranslate(-glyph.advance / 2 * size_pt, (glyph.y + BASELINE_OFFSET_EM) * size_pt)
    matrix.preScale(size_pt / OUTLINE_EM_SIZE, size_pt / OUTLINE_EM_SIZE)
    path.addPath(_load_outline(glyph.face, glyph.glyph_id), matrix)


@lru_cache(maxsize=8192)
def _load_outline(face: Face, glyph_id: int) -> skia.Path:
    font = skia.Font(face.typeface, OUTLINE_EM_SIZE)
    font.setHinting(skia.FontHinting.kNone)
    font.setEmbolden(face.typeface.fontStyle().weight() < skia.FontStyle.kMedium_Weight)
    return font.getPath(glyph_id) or skia.Path()
