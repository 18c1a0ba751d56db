"""The symbols of point labels. Each is drawn around the origin, within SYMBOL_RADIUS_PT."""

from collections.abc import Callable

import skia

from chimeway.tiles.paints import create_fill_paint, create_stroke_paint


def paint_dot(canvas: skia.Canvas, color: int, halo_color: int) -> None:
    canvas.drawCircle(0, 2, 3.6, create_fill_paint(halo_color))
    canvas.drawCircle(0, 2, 2.4, create_fill_paint(color))


def paint_train(canvas: skia.Canvas, color: int, halo_color: int) -> None:
    ink, background = create_fill_paint(halo_color), create_fill_paint(color)
    canvas.drawRoundRect(skia.Rect(-7, -7, 7, 7), 4, 4, ink)
    canvas.drawRoundRect(skia.Rect(-6, -6, 6, 6), 3, 3, background)
    canvas.drawRoundRect(skia.Rect(-3, -4, 3, 2.5), 1.5, 1.5, ink)
    canvas.drawRect(skia.Rect(-2, -2.5, 2, -0.5), background)
    for side in (-1, 1):
        canvas.drawCircle(1.5 * side, 1, 0.6, background)
        canvas.drawLine(1.4 * side, 2.5, 2.4 * side, 4, create_stroke_paint(halo_color, 0.8))


def paint_bicycle(canvas: skia.Canvas, color: int, halo_color: int) -> None:
    canvas.drawCircle(0, 0, 7, create_fill_paint(color))
    ink = create_stroke_paint(halo_color, 0.8)
    for wheel_x in (-2.9, 2.9):
        canvas.drawCircle(wheel_x, 1.2, 1.9, ink)
    frame = [(-2.9, 1.2), (-1.2, -1.6), (1.9, -1.6), (0, 1.2), (-1.6, -2.6), (-1.2, -1.6)]
    fork = [(2.9, 1.2), (1.5, -3), (0.6, -3)]
    for points in (frame, fork):
        canvas.drawPath(skia.Path.Polygon(points, False), ink)


SYMBOL_PAINTERS: dict[str, Callable[[skia.Canvas, int, int], None]] = {
    "dot": paint_dot,
    "station": paint_train,
    "bicycle": paint_bicycle,
}
