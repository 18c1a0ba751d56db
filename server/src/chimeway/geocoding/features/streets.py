"""Builds one feature per street."""

from collections import Counter
from collections.abc import Sequence

import numpy as np
import shapely

from chimeway.geocoding.categories import CATEGORIES
from chimeway.geocoding.clustering import IndexArray, assign_group_ids, cluster_points, find_central_indexes
from chimeway.geocoding.extract import Address, Extract
from chimeway.geocoding.features.feature import (
    Feature,
    collect_context,
    find_most_common,
    list_members,
    sample_geometries,
)
from chimeway.geocoding.localities import get_lon_lats
from chimeway.geocoding.text import join_address, split_words

MAX_STREET_GAP_M = 600
# Fewer addresses of another town are more likely border houses, or a different spelling of the town.
MIN_TOWN_ADDRESS_COUNT = 5
SAINT_WORDS = frozenset({"saint", "sankt", "sint"})


def build_street_features(extract: Extract) -> list[Feature]:
    """Merge the nearby ways and addresses of one street name. A street's `street_id` is its list index."""
    way_lon_lats, way_indexes = sample_geometries(extract.streets)
    group_ids = assign_group_ids(
        _build_street_key(name)
        for name in [way.names[0] for way in extract.streets]
        + [address.street for address in extract.addresses]
    )
    way_count = len(extract.streets)
    member_indexes = np.concatenate([way_indexes, way_count + np.arange(len(extract.addresses))])
    lon_lats = np.concatenate([way_lon_lats, get_lon_lats(extract.addresses)])
    labels = cluster_points(lon_lats, group_ids[member_indexes], MAX_STREET_GAP_M)
    way_towns = [extract.streets[index].address.town for index in way_indexes.tolist()]
    labels = _split_by_town(labels, way_towns, [address.town for address in extract.addresses])
    # The street's point lies on one of its ways, if it has any.
    is_eligible = (member_indexes < way_count) | ~np.isin(labels, labels[: len(way_indexes)])
    centers = lon_lats[is_eligible][find_central_indexes(lon_lats[is_eligible], labels[is_eligible])]

    features: list[Feature] = []
    for (lon, lat), members in zip(centers.tolist(), list_members(labels, member_indexes), strict=True):
        ways = [extract.streets[index] for index in members if index < way_count]
        address_indexes = [index - way_count for index in members if index >= way_count]
        addresses = [extract.addresses[index] for index in address_indexes]
        located = [way.address for way in ways] + addresses
        name = find_most_common([way.names[0] for way in ways] or [address.street for address in addresses])
        base_importance = CATEGORIES["street" if addresses else "path"].importance
        features.append(
            Feature(
                names=[name, *(other_name for way in ways for other_name in way.names)],
                category_key="street",
                importance=max([base_importance, *(way.importance for way in ways)]),
                lon=lon,
                lat=lat,
                address=_describe_area(located, name),
                context=collect_context(located),
                geometry=shapely.GeometryCollection([way.geometry for way in ways]) if ways else None,
                street_id=len(features) if addresses else None,
                address_indexes=address_indexes,
            )
        )
    return features


def _build_street_key(name: str) -> str:
    """Ignore spacing, and the abbreviation in which a way and its addresses most often differ."""
    return "".join("st" if word in SAINT_WORDS else word for word in split_words(name))


def _split_by_town(labels: IndexArray, way_towns: list[str], address_towns: list[str]) -> IndexArray:
    """Give each town its own part of a street. `labels` has the points of ways, then those of addresses."""
    keys = list(zip(labels.tolist(), way_towns + address_towns, strict=True))
    address_counts = Counter(keys[len(way_towns) :])
    main_towns = dict(key for key, _ in reversed(address_counts.most_common()))
    return assign_group_ids(
        (label, town if address_counts[label, town] >= MIN_TOWN_ADDRESS_COUNT else main_towns.get(label))
        for label, town in keys
    )


def _describe_area(addresses: Sequence[Address], name: str) -> str:
    town = find_most_common(address.town for address in addresses)
    district = find_most_common(address.district for address in addresses if address.town == town)
    return join_address(district, town, excluded_name=name)
