"""GET /search and GET /reverse."""

from typing import Annotated

from fastapi import APIRouter, Query

from chimeway.errors import ApiError
from chimeway.geocoding.index import open_search_index
from chimeway.geocoding.reverse import find_nearest_location
from chimeway.geocoding.schemas import NamedLocation, SearchResultList
from chimeway.geocoding.search import find_locations
from chimeway.schemas import Coordinate, Latitude, Longitude

MAX_QUERY_LENGTH = 200

router = APIRouter(tags=["geocoding"])


@router.get("/search")
def search_locations(
    q: Annotated[str, Query(max_length=MAX_QUERY_LENGTH)],
    lat: Latitude | None = None,
    lon: Longitude | None = None,
) -> SearchResultList:
    """Find addresses, streets and places, best first. `lat` and `lon` favour nearby results."""
    if (lat is None) != (lon is None):
        raise ApiError(422, "invalid_request", "query.lat and query.lon must be given together")
    bias = None if lat is None or lon is None else _round_point(lat, lon)
    with open_search_index() as search_index:
        return SearchResultList(results=find_locations(search_index, q, bias))


@router.get("/reverse")
def reverse_geocode(lat: Latitude, lon: Longitude) -> NamedLocation:
    """Return the nearest address, else the nearest street or place, else 404 `not_found`."""
    with open_search_index() as search_index:
        location = find_nearest_location(search_index, _round_point(lat, lon))
    if location is None:
        raise ApiError(404, "not_found", f"No address, street or place is near lat={lat}, lon={lon}")
    return location


def _round_point(lat: float, lon: float) -> Coordinate:
    """Round to OSM's precision. PostgreSQL raises an underflow error on products of values like 1e-320."""
    return Coordinate(lat=round(lat, 7), lon=round(lon, 7))
