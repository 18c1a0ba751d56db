"""Search and reverse lookup response bodies."""

from typing import Literal

from chimeway.schemas import ApiModel, Coordinate

FeatureType = Literal[
    "address",
    "street",
    "neighbourhood",
    "town",
    "station",
    "park",
    "water",
    "food",
    "shop",
    "bicycle",
    "education",
    "health",
    "lodging",
    "sport",
    "attraction",
    "place",
    "coordinates",
]


class NamedLocation(Coordinate):
    name: str
    address: str


class SearchResult(NamedLocation):
    feature_type: FeatureType


class SearchResultList(ApiModel):
    results: list[SearchResult]
