"""Collects the addresses, streets, places and boundaries of an OSM extract."""

import re
from collections.abc import Mapping
from dataclasses import dataclass, field, replace
from pathlib import Path

import shapely
from osmium.osm import TagList
from shapely.geometry.base import BaseGeometry

from chimeway.geocoding.categories import CATEGORIES, UNNAMED_AMENITIES, find_category_key
from chimeway.geocoding.osm_objects import LonLat, ObjectReader, copy_tags
from chimeway.geocoding.text import clean_label, split_words

NAME_KEY = re.compile(
    r"((alt|short|official|old|loc|int)_)?name(:[a-z]{2,3}([-_][A-Za-z]+)?)?|brand|cuisine|iata"
)
VALUE_SEPARATOR = re.compile("[;,]")
NON_STREET_HIGHWAYS = frozenset({"platform", "bus_stop", "proposed", "elevator", "corridor", "raceway"})
PATH_HIGHWAYS = frozenset({"footway", "path", "steps", "cycleway", "bridleway", "service", "busway"})
MAIN_HIGHWAYS = frozenset({"primary", "secondary", "tertiary", "pedestrian"})
# Objects further than this from the road network's bounding box are strays.
BOUNDS_MARGIN_DEG = 0.05

MAIN_STREET_BONUS = 0.2
WIKIDATA_BONUS = 0.3
TRANSLATION_BONUS = 0.05
MAX_TRANSLATION_BONUS = 0.6


@dataclass(slots=True)
class Address:
    lon: float
    lat: float
    street: str = ""
    house_number: str = ""
    postcode: str = ""
    town: str = ""
    district: str = ""
    country: str = ""


@dataclass(slots=True)
class NamedObject:
    names: list[str]
    """The displayed name first."""
    category_key: str
    importance: float
    geometry: BaseGeometry
    address: Address


@dataclass(slots=True)
class Boundary:
    name: str
    admin_level: int
    area: BaseGeometry


@dataclass
class Extract:
    bbox: tuple[float, float, float, float]
    addresses: list[Address] = field(default_factory=list)
    streets: list[NamedObject] = field(default_factory=list)
    places: list[NamedObject] = field(default_factory=list)
    boundaries: list[Boundary] = field(default_factory=list)

    def contains_point(self, lon: float, lat: float) -> bool:
        west, south, east, north = self.bbox
        margin = BOUNDS_MARGIN_DEG
        return west - margin <= lon <= east + margin and south - margin <= lat <= north + margin


def read_extract(path: Path, bbox: tuple[float, float, float, float]) -> Extract:
    extract = Extract(bbox)
    reader = ObjectReader(path, ("name", "addr:housenumber", "amenity"))
    for tags, points in reader.read_nodes_and_ways():
        if "addr:housenumber" in tags:
            _add_addresses(extract, tags, _compute_center(points))
        if "name" in tags or tags.get("amenity") in UNNAMED_AMENITIES:
            geometry = _build_geometry(points, is_line="highway" in tags)
            is_area = isinstance(geometry, shapely.Polygon)
            point = _find_label_point(geometry) if is_area else points[len(points) // 2]
            _add_named_object(extract, copy_tags(tags), geometry, point)
    for area_tags, geometry in reader.read_areas():
        point = _find_label_point(geometry)
        _add_addresses(extract, area_tags, point)
        if area_tags.get("boundary") == "administrative":
            _add_boundary(extract, area_tags, geometry)
        else:
            _add_named_object(extract, area_tags, geometry, point)
    return extract


def _compute_center(points: list[LonLat]) -> LonLat:
    if len(points) == 1:
        return points[0]
    lons, lats = zip(*set(points), strict=True)
    return sum(lons) / len(lons), sum(lats) / len(lats)


def _build_geometry(points: list[LonLat], is_line: bool) -> BaseGeometry:
    if len(set(points)) == 1:
        return shapely.points(points[0])
    if is_line or len(points) < 4 or points[0] != points[-1]:
        return shapely.linestrings(points)
    return shapely.polygons(points)


def _find_label_point(geometry: BaseGeometry) -> LonLat:
    lon, lat = shapely.get_coordinates(shapely.point_on_surface(geometry))[0].tolist()
    return lon, lat


def _read_address(tags: TagList | Mapping[str, str], point: LonLat) -> Address:
    return Address(
        *point,
        street=clean_label(tags.get("addr:street") or tags.get("addr:place") or ""),
        house_number=clean_label(tags.get("addr:housenumber") or ""),
        postcode=clean_label(tags.get("addr:postcode") or ""),
        town=clean_label(tags.get("addr:city") or ""),
        district=clean_label(tags.get("addr:suburb") or ""),
        country=clean_label(tags.get("addr:country") or "").upper(),
    )


def _add_addresses(extract: Extract, tags: TagList | Mapping[str, str], point: LonLat) -> None:
    address = _read_address(tags, point)
    if not extract.contains_point(*point) or not split_words(address.street):
        return
    extract.addresses.extend(
        replace(address, house_number=house_number.strip())
        for house_number in VALUE_SEPARATOR.split(address.house_number)
        if house_number.strip()
    )


def _add_boundary(extract: Extract, tags: Mapping[str, str], geometry: BaseGeometry) -> None:
    admin_level = tags.get("admin_level", "")
    if "name" in tags and admin_level.isdecimal() and geometry.area > 0:
        extract.boundaries.append(Boundary(clean_label(tags["name"]), int(admin_level), geometry))


def _add_named_object(
    extract: Extract, tags: Mapping[str, str], geometry: BaseGeometry, point: LonLat
) -> None:
    is_street = (
        "highway" in tags
        and tags["highway"] not in NON_STREET_HIGHWAYS
        and not isinstance(geometry, shapely.Point)
    )
    street_key = "path" if tags.get("highway") in PATH_HIGHWAYS else "street"
    category_key = street_key if is_street else find_category_key(tags)
    # An area with its own Wikidata item is worth finding, whatever its other tags.
    if category_key is None and "wikidata" in tags and "boundary" not in tags and geometry.area > 0:
        category_key = "sight"
    if category_key is None:
        return
    category = CATEGORIES[category_key]
    name = clean_label(tags.get("name", "")) or category.default_name
    if not split_words(name) or not extract.contains_point(*point):
        return
    other_names = [
        other_name
        for key, value in tags.items()
        if NAME_KEY.fullmatch(key)
        for other_name in value.split(";")
    ]
    (extract.streets if is_street else extract.places).append(
        NamedObject(
            names=list(dict.fromkeys([name, *other_names])),
            category_key=category_key,
            importance=category.importance + _compute_importance_bonus(tags, is_street),
            geometry=geometry,
            address=_read_address(tags, point),
        )
    )


def _compute_importance_bonus(tags: Mapping[str, str], is_street: bool) -> float:
    if is_street:
        return MAIN_STREET_BONUS * (tags["highway"] in MAIN_HIGHWAYS)
    translation_bonus = TRANSLATION_BONUS * sum(key.startswith("name:") for key in tags)
    is_documented = "wikidata" in tags or "wikipedia" in tags
    return WIKIDATA_BONUS * is_documented + min(translation_bonus, MAX_TRANSLATION_BONUS)
