"""GET /regions."""

from fastapi import APIRouter

from chimeway.regions.catalog import list_regions
from chimeway.schemas import ApiModel, Coordinate

router = APIRouter(tags=["regions"])


class RegionSummary(ApiModel):
    name: str
    bbox: tuple[float, float, float, float]
    center: Coordinate


class RegionList(ApiModel):
    regions: list[RegionSummary]


@router.get("/regions")
def get_regions() -> RegionList:
    return RegionList(
        regions=[
            RegionSummary(
                name=region.name,
                bbox=(region.west, region.south, region.east, region.north),
                center=Coordinate(lat=region.center_lat, lon=region.center_lon),
            )
            for region in list_regions()
        ]
    )
