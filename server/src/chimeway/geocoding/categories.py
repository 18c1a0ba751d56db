"""Maps OSM tags to the categories of `categories.toml`."""

import tomllib
from collections.abc import Mapping
from functools import cached_property
from importlib.resources import files

from pydantic import BaseModel, TypeAdapter

from chimeway.geocoding.schemas import FeatureType
from chimeway.geocoding.text import split_words


class Category(BaseModel, extra="forbid"):
    feature_type: FeatureType
    importance: float
    tags: tuple[str, ...] = ()
    keywords: tuple[str, ...] = ()
    default_name: str = ""

    @cached_property
    def keyword_terms(self) -> frozenset[str]:
        return frozenset("".join(split_words(keyword)) for keyword in self.keywords)


CATEGORIES = TypeAdapter(dict[str, Category]).validate_python(
    tomllib.loads(files("chimeway.geocoding").joinpath("categories.toml").read_text(encoding="utf-8"))
)
UNNAMED_AMENITIES = frozenset(
    tag.removeprefix("amenity=")
    for category in CATEGORIES.values()
    if category.default_name
    for tag in category.tags
)

_CATEGORY_KEYS = list(CATEGORIES)
_CATEGORY_INDEX_BY_TAG = {
    tag: index for index, category in enumerate(CATEGORIES.values()) for tag in category.tags
}
_TAG_KEYS = frozenset(tag.partition("=")[0] for tag in _CATEGORY_INDEX_BY_TAG)


def find_category_key(tags: Mapping[str, str]) -> str | None:
    indexes = [
        _CATEGORY_INDEX_BY_TAG[tag]
        for key in _TAG_KEYS & tags.keys()
        for tag in (f"{key}={tags[key]}", f"{key}=*")
        if tag in _CATEGORY_INDEX_BY_TAG
    ]
    return _CATEGORY_KEYS[min(indexes)] if indexes else None
