"""Bounding boxes, including those that cross the antimeridian."""

from typing import Annotated, NamedTuple

from pydantic import AfterValidator, BeforeValidator

from chimeway.schemas import Latitude, Longitude


class BoundingBox(NamedTuple):
    """A box in degrees. It crosses the antimeridian when `west` is greater than `east`."""

    west: Longitude
    south: Latitude
    east: Longitude
    north: Latitude

    def contains_point(self, lat: float, lon: float) -> bool:
        return self.south <= lat <= self.north and any(
            box.west <= lon <= box.east for box in self.split_at_antimeridian()
        )

    def split_at_antimeridian(self) -> list["BoundingBox"]:
        if self.west <= self.east:
            return [self]
        return [self._replace(east=180.0), self._replace(west=-180.0)]


def check_latitude_order(box: BoundingBox) -> BoundingBox:
    if box.south > box.north:
        raise ValueError("south must not be greater than north")
    return box


def split_box_text(value: object) -> object:
    return value.split(",") if isinstance(value, str) else value


# Accepts an array of four numbers, or the text "west,south,east,north".
ValidBoundingBox = Annotated[
    BoundingBox, BeforeValidator(split_box_text), AfterValidator(check_latitude_order)
]
