from fastapi import APIRouter

from chimeway.geocoding.schemas import NamedLocation, SearchResultList
from chimeway.schemas import Latitude, Longitude

router = APIRouter(tags=["geocoding"])


@router.get("/search")
def search_locations(q: str, lat: Latitude | None = None, lon: Longitude | None = None) -> SearchResultList:
    raise NotImplementedError


@router.get("/reverse")
def reverse_geocode(lat: Latitude, lon: Longitude) -> NamedLocation:
    raise NotImplementedError
