"""Builds features for the areas that exist only as parts of addresses: postcodes, towns and districts."""

from collections import defaultdict
from collections.abc import Sequence

import numpy as np

from chimeway.geocoding.categories import CATEGORIES
from chimeway.geocoding.clustering import assign_group_ids, cluster_points, find_central_indexes
from chimeway.geocoding.extract import Address, Extract
from chimeway.geocoding.features.feature import Feature, list_members
from chimeway.geocoding.features.places import describe_town
from chimeway.geocoding.localities import get_lon_lats
from chimeway.geocoding.text import join_address, split_words

MAX_AREA_GAP_M = 5_000
# Fewer addresses are more likely a misspelling than a locality.
MIN_LOCALITY_ADDRESS_COUNT = 20
MIN_POSTCODE_AREA_LENGTH = 4
POSTCODE_AREA_BONUS = 1.0

Area = tuple[str, str]
"""A category key and a name."""


def build_area_features(extract: Extract, streets: Sequence[Feature]) -> list[Feature]:
    mapped_localities = {
        split_words(name)
        for place in extract.places
        if CATEGORIES[place.category_key].feature_type in ("town", "neighbourhood")
        for name in place.names
    }
    # One entry for the addresses that share a street, a postcode and a locality.
    groups: defaultdict[tuple[int, str, str, str], list[Address]] = defaultdict(list)
    for street_index, street in enumerate(streets):
        for address in (extract.addresses[index] for index in street.address_indexes):
            groups[street_index, address.postcode, address.district, address.town].append(address)
    entries = [
        (area, street_index, addresses)
        for (street_index, *_), addresses in groups.items()
        for area in _list_areas(addresses[0])
        if (words := split_words(area[1])) and words not in mapped_localities
    ]
    centers = [addresses[len(addresses) // 2] for _, _, addresses in entries]
    lon_lats = get_lon_lats(centers)
    group_ids = assign_group_ids((key, split_words(name)) for (key, name), _, _ in entries)
    labels = cluster_points(lon_lats, group_ids, MAX_AREA_GAP_M)

    features = []
    for central_index, members in zip(
        find_central_indexes(lon_lats, labels), list_members(labels, np.arange(len(entries))), strict=True
    ):
        area, street_index, _ = entries[central_index]
        if area[0] == "postcode":
            is_one_street = all(entries[index][1] == street_index for index in members)
            only_street = streets[street_index] if is_one_street else None
            features.append(_build_postcode_feature(area[1], centers[central_index], only_street))
        elif sum(len(entries[index][2]) for index in members) >= MIN_LOCALITY_ADDRESS_COUNT:
            features.append(_build_locality_feature(extract, area, centers[central_index]))
    return features


def _list_areas(address: Address) -> list[Area]:
    areas = [("postcode", address.postcode), ("town", address.town), ("suburb", address.district)]
    postcode_words = split_words(address.postcode)
    if len(postcode_words) > 1 and len(postcode_words[0]) >= MIN_POSTCODE_AREA_LENGTH:
        # The `3511` of `3511 AB`.
        areas.append(("postcode", postcode_words[0]))
    return areas


def _build_postcode_feature(postcode: str, center: Address, street: Feature | None) -> Feature:
    """A postcode that lies on one `street` finds an address together with a house number."""
    return Feature(
        names=[postcode],
        category_key="postcode",
        importance=CATEGORIES["postcode"].importance + (0 if street else POSTCODE_AREA_BONUS),
        lon=center.lon,
        lat=center.lat,
        address=join_address(center.street if street else center.district, center.town),
        context={center.town, center.district},
        street_id=street.street_id if street else None,
    )


def _build_locality_feature(extract: Extract, area: Area, center: Address) -> Feature:
    category_key, name = area
    is_district = category_key == "suburb" and center.town not in ("", name)
    return Feature(
        names=[name],
        category_key=category_key,
        importance=CATEGORIES[category_key].importance,
        lon=center.lon,
        lat=center.lat,
        address=center.town if is_district else describe_town(extract, name, "town", center),
        context={center.town},
    )
