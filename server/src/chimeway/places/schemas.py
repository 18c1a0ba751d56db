"""Place request and response bodies."""

from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from chimeway.schemas import STORABLE_TEXT_PATTERN, ApiModel, Coordinate, Timestamp


class PlaceFields(Coordinate):
    name: Annotated[
        str,
        StringConstraints(strip_whitespace=True, min_length=1, max_length=60, pattern=STORABLE_TEXT_PATTERN),
    ]
    address: Annotated[str, StringConstraints(max_length=1000, pattern=STORABLE_TEXT_PATTERN)]
    sort_order: Annotated[int, Field(ge=-(2**31), lt=2**31)]
    created_at: Timestamp
    updated_at: Timestamp


class Place(PlaceFields):
    id: UUID


class PlaceList(ApiModel):
    places: list[Place] = Field(description="Ordered by `sortOrder`.")
    deleted_place_ids: list[UUID]
