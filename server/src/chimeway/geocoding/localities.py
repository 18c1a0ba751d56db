"""Fills in the town, the district and the country of addresses."""

from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence

import numpy as np
import shapely
from scipy.spatial import KDTree

from chimeway.array_types import Float64Array
from chimeway.geocoding.clustering import find_nearest_values
from chimeway.geocoding.extract import Address, Boundary, Extract, NamedObject
from chimeway.sphere import to_cartesian

# The distance up to which a place node of each category lends its name.
TOWN_RADII_M = {"city": 10_000, "town": 4_000, "village": 2_500, "hamlet": 500}
DISTRICT_RADII_M = {"suburb": 1_000, "neighbourhood": 300}
NEIGHBOUR_RADIUS_M = 250
MAX_TOWN_DISTANCE_M = 20_000
MUNICIPALITY_ADMIN_LEVEL = 8
# A rarer addr:city that no place confirms is probably a mistake, and is not copied to its neighbours.
MIN_TOWN_USE_COUNT = 20


def get_lon_lats(addresses: Sequence[Address]) -> Float64Array:
    return np.array([(address.lon, address.lat) for address in addresses]).reshape(-1, 2)


def assign_localities(extract: Extract, addresses: Sequence[Address]) -> None:
    """Set each empty `town` and `district` from the first source that knows it."""
    town_names = {
        name for place in extract.places if place.category_key in TOWN_RADII_M for name in place.names
    }
    local_boundaries = [
        boundary for boundary in extract.boundaries if boundary.admin_level >= MUNICIPALITY_ADMIN_LEVEL
    ]
    town_boundaries = [boundary for boundary in local_boundaries if boundary.name in town_names]
    tagged = [address for address in addresses if address.town]
    counts = Counter(address.town for address in tagged)
    trusted = [
        address
        for address in tagged
        if address.town in town_names or counts[address.town] >= MIN_TOWN_USE_COUNT
    ]

    untagged = [address for address in addresses if not address.town]
    lon_lats = get_lon_lats(untagged)
    for address, *towns in zip(
        untagged,
        _find_nearest_towns(trusted, lon_lats, NEIGHBOUR_RADIUS_M),
        find_boundary_names(town_boundaries, lon_lats),
        _find_place_names(extract.places, TOWN_RADII_M, lon_lats),
        _find_nearest_towns(trusted or tagged, lon_lats, MAX_TOWN_DISTANCE_M),
        find_boundary_names(local_boundaries, lon_lats),
        strict=True,
    ):
        address.town = next(filter(None, towns), "")

    district_boundaries = [boundary for boundary in local_boundaries if boundary.name not in town_names]
    untagged = [address for address in addresses if not address.district]
    lon_lats = get_lon_lats(untagged)
    for address, boundary_name, place_name in zip(
        untagged,
        find_boundary_names(district_boundaries, lon_lats),
        _find_place_names(extract.places, DISTRICT_RADII_M, lon_lats),
        strict=True,
    ):
        address.district = boundary_name if boundary_name and boundary_name != address.town else place_name


def assign_countries(addresses: Sequence[Address]) -> None:
    """Set each `country` to the most common addr:country of its town, else of all `addresses`.

    A city extract lacks its country's boundary, and only some addresses have the tag.
    """
    counts_by_town: defaultdict[str, Counter[str]] = defaultdict(Counter)
    for address in addresses:
        if address.country:
            counts_by_town[address.town][address.country] += 1
    countries_by_town = {town: counts.most_common(1)[0][0] for town, counts in counts_by_town.items()}
    total_counts = Counter(address.country for address in addresses if address.country)
    default_country = total_counts.most_common(1)[0][0] if total_counts else ""
    for address in addresses:
        address.country = countries_by_town.get(address.town, default_country)


def _find_nearest_towns(
    sources: Sequence[Address], lon_lats: Float64Array, max_distance_m: float
) -> list[str]:
    return find_nearest_values(
        get_lon_lats(sources), [source.town for source in sources], lon_lats, max_distance_m
    )


def find_boundary_names(boundaries: Sequence[Boundary], lon_lats: Float64Array) -> list[str]:
    """Return the name of the smallest boundary around each point, or ""."""
    names = np.full(len(lon_lats), "", dtype=object)
    lons, lats = lon_lats.T
    for boundary in sorted(boundaries, key=lambda boundary: -boundary.area.area):
        west, south, east, north = boundary.area.bounds
        indexes = np.flatnonzero((lons >= west) & (lons <= east) & (lats >= south) & (lats <= north))
        shapely.prepare(boundary.area)
        names[indexes[shapely.contains_xy(boundary.area, lons[indexes], lats[indexes])]] = boundary.name
    return list(names)


def _find_place_names(
    places: Sequence[NamedObject], radii_m: Mapping[str, int], lon_lats: Float64Array
) -> list[str]:
    """Return the name of the place that is nearest to each point relative to its radius, or ""."""
    names = np.full(len(lon_lats), "", dtype=object)
    best_ratios = np.ones(len(lon_lats))
    points = to_cartesian(lon_lats)
    for category_key, radius_m in radii_m.items():
        sources = [place for place in places if place.category_key == category_key]
        tree = KDTree(to_cartesian(get_lon_lats([place.address for place in sources])))
        distances_m, indexes = np.atleast_1d(*tree.query(points, distance_upper_bound=radius_m))
        is_nearer = distances_m / radius_m < best_ratios
        best_ratios[is_nearer] = distances_m[is_nearer] / radius_m
        names[is_nearer] = np.array([place.names[0] for place in sources], dtype=object)[indexes[is_nearer]]
    return list(names)
