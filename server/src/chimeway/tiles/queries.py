"""Loads the contents of one tile from PostGIS."""

from collections import defaultdict
from collections.abc import Sequence

import numpy as np
import shapely
from sqlalchemy import ColumnElement, LargeBinary
from sqlmodel import Session, col, func, select

from chimeway.tiles.grid import SRID, Bounds, GeometryArray, Tile, get_metres_per_point
from chimeway.tiles.labels.classes import MAX_LABEL_ZOOM
from chimeway.tiles.labels.collisions import CONFLICT_RANGE_PT, create_obstacle, drop_conflicting_labels
from chimeway.tiles.labels.label import MAX_WIDTH_PT, Label
from chimeway.tiles.models import DETAIL_ZOOMS, MapFeature, MapLabel
from chimeway.tiles.style import BRIDGE_MIN_ZOOM

STROKE_MARGIN_PT = 48
"""At least half of the widest stroke."""

LayerGeometries = dict[tuple[str, int], GeometryArray]
"""Lines or polygons by layer name and level."""


def load_features(session: Session, tile: Tile, version_ids: Sequence[int]) -> LayerGeometries:
    bounds = tile.bounds.expand(STROKE_MARGIN_PT * get_metres_per_point(tile.zoom))
    rows = session.exec(
        select(MapFeature.layer, MapFeature.level, func.ST_AsBinary(MapFeature.geometry, type_=LargeBinary))
        .where(col(MapFeature.version_id).in_(version_ids))
        .where(MapFeature.detail_zoom == min(zoom for zoom in DETAIL_ZOOMS if zoom >= tile.zoom))
        .where(MapFeature.min_zoom <= tile.zoom)
        .where(col(MapFeature.geometry).bool_op("&&")(_make_envelope(bounds)))
    )
    wkbs = defaultdict(list)
    for layer, level, wkb in rows:
        wkbs[layer, level if tile.zoom >= BRIDGE_MIN_ZOOM else min(level, 0)].append(wkb)
    return {key: _select_parts(layer_wkbs, bounds) for key, layer_wkbs in wkbs.items()}


def load_labels(session: Session, tile: Tile, version_ids: Sequence[int]) -> list[Label]:
    """Return the labels that reach into `tile`."""
    zoom = min(tile.zoom, MAX_LABEL_ZOOM)
    margin_pt = MAX_WIDTH_PT if len(version_ids) == 1 else CONFLICT_RANGE_PT
    bounds = tile.bounds.expand(margin_pt * get_metres_per_point(zoom))
    wkb_column = func.ST_AsBinary(MapLabel.geometry, type_=LargeBinary)
    rows = session.exec(
        select(MapLabel.label_class, MapLabel.text, wkb_column)
        .where(col(MapLabel.version_id).in_(version_ids))
        .where(MapLabel.zoom == zoom)
        .where(col(MapLabel.geometry).bool_op("&&")(_make_envelope(bounds)))
        .order_by(col(MapLabel.version_id).desc(), col(MapLabel.id))
    )
    labels = [Label(zoom, label_class, text, shapely.from_wkb(wkb)) for label_class, text, wkb in rows]
    if len(version_ids) > 1:
        labels = drop_conflicting_labels(labels, zoom)
    return [label for label in labels if create_obstacle(label).bounds.intersects(tile.bounds)]


def _select_parts(wkbs: list[bytes], bounds: Bounds) -> GeometryArray:
    """Return the parts that may touch `bounds`, unclipped so that dashes line up across tiles."""
    parts = shapely.get_parts(shapely.from_wkb(np.array(wkbs, dtype=object)))
    west, south, east, north = shapely.bounds(parts).T
    is_near = (west < bounds.east) & (east > bounds.west) & (south < bounds.north) & (north > bounds.south)
    return np.compress(is_near, parts)


def _make_envelope(bounds: Bounds) -> ColumnElement[bytes]:
    return func.ST_MakeEnvelope(*bounds, SRID)
