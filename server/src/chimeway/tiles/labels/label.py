"""A label, and the area that it occupies."""

import math
import textwrap
from functools import lru_cache
from typing import NamedTuple

import shapely
from shapely.geometry.base import BaseGeometry

from chimeway.tiles.grid import get_metres_per_point
from chimeway.tiles.labels.classes import LABEL_CLASSES, LabelClass
from chimeway.tiles.labels.text import ShapedText, shape_text

MAX_WIDTH_PT = 220
WRAP_LENGTH = 16
LINE_HEIGHT_EM = 1.15
SYMBOL_RADIUS_PT = 7


class TextRow(NamedTuple):
    text: ShapedText
    center_y_pt: float
    """Distance below the anchor."""


class Label(NamedTuple):
    zoom: int
    label_class: str
    text: str
    geometry: BaseGeometry
    """The anchor, or the line through the middle of the text, in reading direction."""

    @property
    def style(self) -> LabelClass:
        return LABEL_CLASSES[self.label_class]

    @property
    def size_pt(self) -> float:
        return self.style.get_size_pt(self.zoom)

    def lay_out_rows(self) -> list[TextRow]:
        """Wrap a point label into balanced rows, centred on the anchor or hanging below its symbol."""
        rows = _wrap_text(self.text)
        row_height_pt = LINE_HEIGHT_EM * self.size_pt
        top_pt = SYMBOL_RADIUS_PT if self.style.symbol else -row_height_pt * len(rows) / 2
        return [
            TextRow(shape_text(row, self.style.weight), top_pt + (index + 0.5) * row_height_pt)
            for index, row in enumerate(rows)
        ]

    def build_footprint(self) -> tuple[BaseGeometry, float]:
        """Return a geometry and a radius in metres. The label's ink lies within that radius of it."""
        metres_per_point = get_metres_per_point(self.zoom)
        half_row_pt = LINE_HEIGHT_EM * self.size_pt / 2
        if not isinstance(self.geometry, shapely.Point):
            return self.geometry, half_row_pt * metres_per_point
        rows = self.lay_out_rows()
        half_width_m = max(row.text.width for row in rows) * self.size_pt / 2 * metres_per_point
        top_pt = -SYMBOL_RADIUS_PT if self.style.symbol else rows[0].center_y_pt - half_row_pt
        bottom_pt = rows[-1].center_y_pt + half_row_pt
        x, y = self.geometry.x, self.geometry.y
        south, north = y - bottom_pt * metres_per_point, y - top_pt * metres_per_point
        return shapely.box(x - half_width_m, south, x + half_width_m, north), 0


@lru_cache(maxsize=4096)
def _wrap_text(text: str) -> list[str]:
    """Break `text` at spaces into one row per WRAP_LENGTH characters, keeping the longest row shortest."""
    row_count = math.ceil(len(text) / WRAP_LENGTH)
    attempts = (
        textwrap.wrap(text, row_length, break_long_words=False, break_on_hyphens=False)
        for row_length in range(len(text) // row_count, len(text) + 1)
    )
    return next(rows for rows in attempts if len(rows) <= row_count)
