"""The map tables, each partitioned by region version."""

from geoalchemy2 import Geometry
from sqlmodel import Field, SQLModel

from chimeway.tiles.grid import MAX_ZOOM, SRID

DETAIL_ZOOMS = (7, 9, 11, 13, MAX_ZOOM)
"""Features are stored once for each of these zooms, generalized for it and the zooms just below it."""


class MapFeature(SQLModel, table=True):
    """The features of one layer in one grid cell, as a multi-geometry."""

    __tablename__ = "map_feature"

    version_id: int = Field(primary_key=True)
    id: int = Field(primary_key=True)
    detail_zoom: int
    min_zoom: int
    layer: str
    level: int
    """Negative in a tunnel, positive on a bridge."""
    geometry: bytes = Field(sa_type=Geometry(srid=SRID))


class MapLabel(SQLModel, table=True):
    """A label placed at one zoom. `geometry` is its anchor point, or the line that its text follows."""

    __tablename__ = "map_label"

    version_id: int = Field(primary_key=True)
    id: int = Field(primary_key=True)
    zoom: int
    label_class: str
    text: str
    geometry: bytes = Field(sa_type=Geometry(srid=SRID))
