"""Paints a tile's areas and lines."""

import numpy as np
import shapely
import skia

from chimeway.tiles import style
from chimeway.tiles.grid import GeometryArray, Tile
from chimeway.tiles.paints import create_fill_paint, create_stroke_paint
from chimeway.tiles.queries import LayerGeometries
from chimeway.tiles.style import Fill, Stroke, interpolate_width

DECK_OVERSHOOT_PT = 0.5


class FeaturePainter:
    def __init__(
        self, canvas: skia.Canvas, tile: Tile, colors: dict[str, int], features: LayerGeometries
    ) -> None:
        self._canvas = canvas
        self._zoom = tile.zoom
        self._colors = colors
        self._paths = {key: _build_paths(geometries, tile) for key, geometries in features.items()}

    def paint(self) -> None:
        levels = sorted({level for _, level in self._paths})
        for rule in style.GROUND:
            if isinstance(rule, Fill):
                self._paint_area(rule)
            else:
                for level in levels:
                    self._paint_line(rule, level)
        if self._zoom >= style.BUILDING_OUTLINE_MIN_ZOOM:
            self._draw("building", 0, create_stroke_paint(self._colors["building_outline"], 0.5))
        for level in levels:
            if level < 0:
                self._paint_tunnels(level)
            elif level == 0:
                self._paint_roads(level)
            else:
                self._paint_bridges(level)

    def _paint_tunnels(self, level: int) -> None:
        self._canvas.saveLayerAlpha(None, round(255 * style.TUNNEL_OPACITY))
        self._paint_roads(level)
        self._canvas.restore()

    def _paint_roads(self, level: int) -> None:
        strokes = self._list_strokes(level)
        for stroke in strokes:
            if stroke.casing_color:
                paint = self._create_casing_paint(stroke, stroke.casing_color, style.CASING_WIDTHS)
                self._draw(stroke.layer, level, paint)
        for stroke in strokes:
            self._paint_line(stroke, level)

    def _paint_bridges(self, level: int) -> None:
        """Paint parapets, decks and lines. Flat ends keep them off the roads that cross at the abutments."""
        strokes = self._list_strokes(level)
        for stroke in strokes:
            paint = self._create_casing_paint(stroke, "bridge_casing", style.BRIDGE_CASING_WIDTHS)
            paint.setStrokeCap(skia.Paint.kButt_Cap)
            self._draw(stroke.layer, level, paint)
        for stroke in strokes:
            if not stroke.casing_color and not stroke.is_road_marking:
                self._paint_deck(
                    stroke, level, "plaza", 2 * interpolate_width(style.CASING_WIDTHS, self._zoom)
                )
        for stroke in strokes:
            if stroke.casing_color:
                self._paint_deck(stroke, level, stroke.color, 0)
            else:
                self._paint_line(stroke, level)

    def _paint_deck(self, stroke: Stroke, level: int, color: str, extra_width_pt: float) -> None:
        """Paint a flat-ended line that overshoots slightly, to cover the parapet's anti-aliased end."""
        width_pt = interpolate_width(stroke.widths, self._zoom) + extra_width_pt
        core_paint = create_stroke_paint(self._colors[color], width_pt - 2 * DECK_OVERSHOOT_PT)
        core_paint.setStrokeCap(skia.Paint.kButt_Cap)
        paint = create_stroke_paint(self._colors[color], 2 * DECK_OVERSHOOT_PT)
        for path in self._paths[stroke.layer, level]:
            outline = skia.Path()
            core_paint.getFillPath(path, outline)
            self._canvas.drawPath(path, core_paint)
            self._canvas.drawPath(outline, paint)

    def _list_strokes(self, level: int) -> list[Stroke]:
        return [
            stroke
            for stroke in style.NETWORK
            if stroke.min_zoom <= self._zoom <= stroke.max_zoom and (stroke.layer, level) in self._paths
        ]

    def _paint_area(self, fill: Fill) -> None:
        if self._zoom <= fill.max_zoom:
            self._draw(fill.layer, 0, create_fill_paint(self._colors[fill.color]))

    def _paint_line(self, stroke: Stroke, level: int) -> None:
        paint = create_stroke_paint(self._colors[stroke.color], interpolate_width(stroke.widths, self._zoom))
        if stroke.dashes_pt:
            paint.setPathEffect(skia.DashPathEffect.Make(stroke.dashes_pt, 0))
        if stroke.dashes_pt or stroke.is_road_marking:
            paint.setStrokeCap(skia.Paint.kButt_Cap)
        self._draw(stroke.layer, level, paint)

    def _create_casing_paint(self, stroke: Stroke, color: str, casing_widths: style.Widths) -> skia.Paint:
        casing_pt = interpolate_width(casing_widths, self._zoom)
        width_pt = interpolate_width(stroke.widths, self._zoom) + 2 * casing_pt
        return create_stroke_paint(self._colors[color], width_pt)

    def _draw(self, layer: str, level: int, paint: skia.Paint) -> None:
        for path in self._paths.get((layer, level), ()):
            self._canvas.drawPath(path, paint)


def _build_paths(geometries: GeometryArray, tile: Tile) -> list[skia.Path]:
    """Return one path per line, or a single path for all polygons, so that shared edges leave no hairline."""
    if len(geometries) == 0:
        return []
    is_area = isinstance(geometries[0], shapely.Polygon)
    lines = shapely.get_rings(geometries) if is_area else geometries
    coordinates, line_indices = shapely.get_coordinates(lines, return_index=True)
    is_start = np.diff(line_indices, prepend=-1) > 0
    xs, ys = tile.to_points(coordinates).T.tolist()
    paths: list[skia.Path] = []
    for x, y, starts_line in zip(xs, ys, is_start.tolist(), strict=True):
        if starts_line:
            if not (is_area and paths):
                paths.append(skia.Path())
            paths[-1].moveTo(x, y)
        else:
            paths[-1].lineTo(x, y)
    return paths
