"""Builds one feature per named place."""

import math
from collections.abc import Sequence

import numpy as np
import shapely

from chimeway.geocoding.address_format import format_street_line
from chimeway.geocoding.categories import CATEGORIES
from chimeway.geocoding.clustering import assign_group_ids, cluster_points, find_nearest_values
from chimeway.geocoding.extract import Address, Extract, NamedObject
from chimeway.geocoding.features.feature import (
    Feature,
    collect_context,
    list_members,
    sample_geometries,
)
from chimeway.geocoding.localities import MUNICIPALITY_ADMIN_LEVEL, find_boundary_names, get_lon_lats
from chimeway.geocoding.text import join_address, split_words
from chimeway.sphere import METRES_PER_DEGREE

MAX_PLACE_GAP_M = 60
MAX_LARGE_PLACE_GAP_M = 500
LARGE_FEATURE_TYPES = frozenset({"town", "neighbourhood", "station", "park", "water", "street"})
MAX_STREET_DISTANCE_M = 80
# Parks and lakes gain or lose this much importance per factor of 10 from one hectare.
AREA_WEIGHT = 0.35
MAX_AREA_BONUS = 0.7
# Such places are commonly known by their initials, which the map seldom records.
INITIALISM_CATEGORY_KEYS = frozenset({"hospital", "university"})
MIN_INITIALISM_WORD_COUNT = 3


def build_place_features(extract: Extract) -> list[Feature]:
    """Merge nearby objects of one name and feature type, such as a station's platforms."""
    _assign_nearest_streets(extract)
    is_large = [
        CATEGORIES[place.category_key].feature_type in LARGE_FEATURE_TYPES for place in extract.places
    ]
    large_places = [place for place, large in zip(extract.places, is_large, strict=True) if large]
    small_places = [place for place, large in zip(extract.places, is_large, strict=True) if not large]
    return [
        _merge_places(extract, group)
        for places, max_gap_m in ((large_places, MAX_LARGE_PLACE_GAP_M), (small_places, MAX_PLACE_GAP_M))
        for group in _group_places(places, max_gap_m)
    ]


def _group_places(places: Sequence[NamedObject], max_gap_m: float) -> list[list[NamedObject]]:
    outline_lon_lats, outline_indexes = sample_geometries(places)
    lon_lats = np.concatenate([get_lon_lats([place.address for place in places]), outline_lon_lats])
    place_indexes = np.concatenate([np.arange(len(places)), outline_indexes])
    group_ids = assign_group_ids(
        (split_words(place.names[0]), CATEGORIES[place.category_key].feature_type) for place in places
    )
    labels = cluster_points(lon_lats, group_ids[place_indexes], max_gap_m)[: len(places)]
    return [[places[index] for index in members] for members in list_members(labels, np.arange(len(places)))]


def _merge_places(extract: Extract, places: list[NamedObject]) -> Feature:
    main_place = max(places, key=lambda place: place.importance + _compute_area_bonus(place))
    name, address = main_place.names[0], main_place.address
    feature_type = CATEGORIES[main_place.category_key].feature_type
    if feature_type == "town" or (feature_type == "neighbourhood" and address.town in ("", name)):
        description = describe_town(extract, name, main_place.category_key, address)
    elif feature_type == "neighbourhood":
        description = address.town
    else:
        description = join_address(
            *(part for part in (format_street_line(address), address.district) if part != name), address.town
        )
    names = [other_name for place in (main_place, *places) for other_name in place.names]
    if main_place.category_key in INITIALISM_CATEGORY_KEYS:
        names += _list_initialisms(name)
    geometries = [place.geometry for place in places]
    return Feature(
        names=names,
        category_key=main_place.category_key,
        importance=main_place.importance + _compute_area_bonus(main_place),
        lon=address.lon,
        lat=address.lat,
        address=description,
        context={description, address.street, address.house_number, *collect_context([address])},
        geometry=geometries[0] if len(geometries) == 1 else shapely.GeometryCollection(geometries),
    )


def _list_initialisms(name: str) -> list[str]:
    """`Universitair Medisch Centrum Utrecht` gives `UMC Utrecht` and `UMCU`."""
    words = [word for word in name.replace("-", " ").split() if word[0].isupper()]
    if len(words) < MIN_INITIALISM_WORD_COUNT:
        return []
    initials = "".join(word[0] for word in words)
    return [f"{initials[:-1]} {words[-1]}", initials]


def _compute_area_bonus(place: NamedObject) -> float:
    if place.category_key not in ("park", "green", "lake"):
        return 0.0
    area_ha = place.geometry.area * METRES_PER_DEGREE**2 * math.cos(math.radians(place.address.lat)) / 10_000
    return max(-MAX_AREA_BONUS, min(MAX_AREA_BONUS, AREA_WEIGHT * math.log10(area_ha or 1)))


def _assign_nearest_streets(extract: Extract) -> None:
    """Give each small place without a street the nearest one, which tells a chain's branches apart."""
    addresses = [
        place.address
        for place in extract.places
        if not place.address.street and CATEGORIES[place.category_key].feature_type not in LARGE_FEATURE_TYPES
    ]
    ways = [way for way in extract.streets if way.category_key == "street"]
    lon_lats, way_indexes = sample_geometries(ways)
    names = [ways[index].names[0] for index in way_indexes.tolist()]
    streets = find_nearest_values(lon_lats, names, get_lon_lats(addresses), MAX_STREET_DISTANCE_M)
    for address, street in zip(addresses, streets, strict=True):
        address.street, address.house_number = street, ""


def describe_town(extract: Extract, name: str, category_key: str, center: Address) -> str:
    """Return the enclosing administrative area or, if the extract has none, the kind of settlement."""
    boundaries = [
        boundary
        for boundary in extract.boundaries
        if boundary.name != name and boundary.admin_level <= MUNICIPALITY_ADMIN_LEVEL
    ]
    return find_boundary_names(boundaries, get_lon_lats([center]))[0] or category_key.capitalize()
