"""Renders one tile."""

import numpy as np
import skia
from PIL import Image

from chimeway.database import create_session
from chimeway.tiles.feature_painter import FeaturePainter
from chimeway.tiles.grid import TILE_SIZE_PT, TILE_SIZE_PX, Tile
from chimeway.tiles.job import TileJob, TileLayer
from chimeway.tiles.labels.painter import paint_label
from chimeway.tiles.paints import OPAQUE
from chimeway.tiles.png import encode_png
from chimeway.tiles.queries import load_features, load_labels
from chimeway.tiles.themes import THEME_COLORS, Theme

PIXEL_RATIO = TILE_SIZE_PX / TILE_SIZE_PT


def render_tile(job: TileJob) -> bytes:
    """Return the PNG. It is transparent outside the regions, where the app's default map shows through."""
    has_base, has_labels = job.layer != TileLayer.LABELS, job.layer != TileLayer.BASE
    with create_session() as session:
        features = load_features(session, job.tile, list(job.coverages)) if has_base else {}
        labels = load_labels(session, job.tile, list(job.coverages)) if has_labels else []

    colors = THEME_COLORS[job.theme]
    pixels = np.zeros((TILE_SIZE_PX, TILE_SIZE_PX, 4), dtype=np.uint8)
    canvas = skia.Canvas(pixels, colorType=skia.kRGBA_8888_ColorType, alphaType=skia.kPremul_AlphaType)
    canvas.scale(PIXEL_RATIO, PIXEL_RATIO)
    if has_base:
        with skia.AutoCanvasRestore(canvas):
            canvas.clipPath(_build_coverage_path(job))
            canvas.drawColor(OPAQUE | colors["land"])
            FeaturePainter(canvas, job.tile, colors, features).paint()
    for label in labels:
        paint_label(canvas, job.tile, colors, label)
    # Skia's pixels are premultiplied ("RGBa"). Read as RGBA, a halo's edge over transparency would be dark.
    image = Image.frombytes("RGBa", (TILE_SIZE_PX, TILE_SIZE_PX), pixels.tobytes()).convert("RGBA")
    return encode_png(image, job.theme)


def warm_up_renderer() -> None:
    """Connect to the database, and build the queries and palettes, by rendering a tile of no region."""
    for theme in Theme:
        render_tile(TileJob(Tile(0, 0, 0), theme, TileLayer.ALL, coverages={}, content_key=""))


def _build_coverage_path(job: TileJob) -> skia.Path:
    path = skia.Path()
    for coverage in job.coverages.values():
        corners = job.tile.to_points(np.reshape(coverage, (2, 2)))
        left, bottom, right, top = np.clip(corners, 0, TILE_SIZE_PT).ravel().tolist()
        path.addRect(left, top, right, bottom)
    return path
