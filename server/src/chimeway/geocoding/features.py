"""Merges OSM objects into features: one per street, place and postcode."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from chimeway.geocoding.categories import CATEGORIES
from chimeway.geocoding.extract import Address, Extract, NamedObject
from chimeway.geocoding.geometry import (
    METRES_PER_DEGREE,
    FloatArray,
    IndexArray,
    assign_group_ids,
    cluster_points,
    find_central_indexes,
    find_nearest_values,
)
from chimeway.geocoding.localities import find_boundary_names, get_lon_lats
from chimeway.geocoding.text import join_address, split_words

MAX_STREET_GAP_M = 600
MAX_PLACE_GAP_M = 60
MAX_LARGE_PLACE_GAP_M = 500
LARGE_FEATURE_TYPES = frozenset({"town", "neighbourhood", "station", "park", "water", "street"})
MAX_POSTCODE_GAP_M = 5_000
SAMPLE_SPACING_DEG = 50 / METRES_PER_DEGREE
MAX_PLACE_STREET_DISTANCE_M = 80


@dataclass(slots=True)
class Feature:
    names: list[str]
    category_key: str
    importance: float
    lon: float
    lat: float
    address: str
    context: set[str]
    geometry: BaseGeometry | None = None
    street_id: int | None = None
    address_indexes: list[int] = field(default_factory=list)


def build_street_features(extract: Extract) -> list[Feature]:
    """Merge the nearby ways and addresses of one street name. A street's `street_id` is its list index."""
    way_lon_lats, way_indexes = _sample_geometries(extract.streets)
    group_ids = assign_group_ids(
        "".join(split_words(name))
        for name in [way.names[0] for way in extract.streets]
        + [address.street for address in extract.addresses]
    )
    way_count = len(extract.streets)
    member_indexes = np.concatenate([way_indexes, way_count + np.arange(len(extract.addresses))])
    lon_lats = np.concatenate([way_lon_lats, get_lon_lats(extract.addresses)])
    labels = cluster_points(lon_lats, group_ids[member_indexes], MAX_STREET_GAP_M)
    # The street's point lies on one of its ways, if it has any.
    is_eligible = (member_indexes < way_count) | ~np.isin(labels, labels[: len(way_indexes)])
    centers = lon_lats[is_eligible][find_central_indexes(lon_lats[is_eligible], labels[is_eligible])]

    features = []
    for (lon, lat), members in zip(centers.tolist(), _list_members(labels, member_indexes), strict=True):
        ways = [extract.streets[index] for index in members if index < way_count]
        address_indexes = [index - way_count for index in members if index >= way_count]
        addresses = [extract.addresses[index] for index in address_indexes]
        located = [way.address for way in ways] + addresses
        name = _find_most_common([way.names[0] for way in ways] or [address.street for address in addresses])
        features.append(
            Feature(
                names=[name, *(other_name for way in ways for other_name in way.names)],
                category_key="street",
                importance=max((way.importance for way in ways), default=CATEGORIES["street"].importance),
                lon=lon,
                lat=lat,
                address=_describe_area(located, name),
                context=_collect_context(located),
                geometry=shapely.GeometryCollection([way.geometry for way in ways]) if ways else None,
                street_id=len(features) if addresses else None,
                address_indexes=address_indexes,
            )
        )
    return features


def build_postcode_features(extract: Extract, streets: Sequence[Feature]) -> list[Feature]:
    """Return a feature for each postcode, and for the area part of one like `3511 AB`."""
    entries = [
        (postcode, address, street)
        for street in streets
        for address in (extract.addresses[index] for index in street.address_indexes)
        if len(words := split_words(address.postcode)) > 0
        for postcode in (
            [address.postcode, words[0]] if len(words) > 1 and len(words[0]) >= 4 else [address.postcode]
        )
    ]
    lon_lats = get_lon_lats([address for _, address, _ in entries])
    group_ids = assign_group_ids(split_words(postcode) for postcode, _, _ in entries)
    labels = cluster_points(lon_lats, group_ids, MAX_POSTCODE_GAP_M)
    features = []
    for central_index, members in zip(
        find_central_indexes(lon_lats, labels), _list_members(labels, np.arange(len(entries))), strict=True
    ):
        postcode, center, street = entries[central_index]
        is_one_street = all(entries[index][2] is street for index in members)
        features.append(
            Feature(
                names=[postcode],
                category_key="postcode",
                importance=CATEGORIES["postcode"].importance + (0 if is_one_street else 1),
                lon=center.lon,
                lat=center.lat,
                address=join_address(center.street if is_one_street else center.district, center.town),
                context={center.town, center.district},
                street_id=street.street_id if is_one_street else None,
            )
        )
    return features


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
    outline_lon_lats, outline_indexes = _sample_geometries(places)
    lon_lats = np.concatenate([get_lon_lats([place.address for place in places]), outline_lon_lats])
    place_indexes = np.concatenate([np.arange(len(places)), outline_indexes])
    group_ids = assign_group_ids(
        (split_words(place.names[0]), CATEGORIES[place.category_key].feature_type) for place in places
    )
    labels = cluster_points(lon_lats, group_ids[place_indexes], max_gap_m)[: len(places)]
    return [[places[index] for index in members] for members in _list_members(labels, np.arange(len(places)))]


def _merge_places(extract: Extract, places: list[NamedObject]) -> Feature:
    main_place = max(places, key=lambda place: (place.importance, place.geometry.length))
    name, address = main_place.names[0], main_place.address
    feature_type = CATEGORIES[main_place.category_key].feature_type
    if feature_type == "town":
        description = _describe_town(extract, main_place)
    elif feature_type == "neighbourhood":
        description = join_address(address.town, excluded_name=name) or _describe_town(extract, main_place)
    else:
        street_line = f"{address.street} {address.house_number}".strip() if address.street else ""
        description = join_address(street_line, address.district, address.town, excluded_name=name)
    return Feature(
        names=[other_name for place in (main_place, *places) for other_name in place.names],
        category_key=main_place.category_key,
        importance=main_place.importance,
        lon=address.lon,
        lat=address.lat,
        address=description,
        context={description, address.street, address.house_number, *_collect_context([address])},
        geometry=shapely.GeometryCollection([place.geometry for place in places]),
    )


def _assign_nearest_streets(extract: Extract) -> None:
    """Give each small place without a street the nearest one, which tells a chain's branches apart."""
    addresses = [
        place.address
        for place in extract.places
        if not place.address.street and CATEGORIES[place.category_key].feature_type not in LARGE_FEATURE_TYPES
    ]
    lon_lats, way_indexes = _sample_geometries(extract.streets)
    names = [extract.streets[index].names[0] for index in way_indexes.tolist()]
    streets = find_nearest_values(lon_lats, names, get_lon_lats(addresses), MAX_PLACE_STREET_DISTANCE_M)
    for address, street in zip(addresses, streets, strict=True):
        address.street, address.house_number = street, ""


def _describe_town(extract: Extract, town: NamedObject) -> str:
    """Return the enclosing administrative area or, if the extract has none, the kind of settlement."""
    boundaries = [
        boundary
        for boundary in extract.boundaries
        if boundary.name != town.names[0] and boundary.admin_level <= 8
    ]
    return find_boundary_names(boundaries, get_lon_lats([town.address]))[0] or town.category_key.capitalize()


def _describe_area(addresses: Sequence[Address], name: str) -> str:
    town = _find_most_common(address.town for address in addresses)
    district = _find_most_common(address.district for address in addresses if address.town == town)
    return join_address(district, town, excluded_name=name)


def _collect_context(addresses: Iterable[Address]) -> set[str]:
    return {value for address in addresses for value in (address.postcode, address.district, address.town)}


def _find_most_common(values: Iterable[str]) -> str:
    return Counter(values).most_common(1)[0][0]


def _sample_geometries(objects: Sequence[NamedObject]) -> tuple[FloatArray, IndexArray]:
    """Return closely spaced points along the objects, and the index of each point's object."""
    geometries = np.array([named_object.geometry for named_object in objects], dtype=object)
    return shapely.get_coordinates(shapely.segmentize(geometries, SAMPLE_SPACING_DEG), return_index=True)


def _list_members(labels: IndexArray, member_indexes: IndexArray) -> list[list[int]]:
    """Return the distinct member indexes of each label, in ascending order of label."""
    members: defaultdict[int, dict[int, None]] = defaultdict(dict)
    for label, member_index in zip(labels.tolist(), member_indexes.tolist(), strict=True):
        members[label][member_index] = None
    return [list(members[label]) for label in sorted(members)]
