"""The region table."""

from datetime import datetime
from pathlib import Path

from sqlalchemy import DateTime
from sqlmodel import Field, SQLModel

from chimeway.settings import get_settings


class Region(SQLModel, table=True):
    """A served region. `version_id` selects its files and its partition of each per-version table."""

    name: str = Field(primary_key=True)
    version_id: int = Field(unique=True)
    west: float
    south: float
    east: float
    north: float
    center_lat: float
    center_lon: float
    imported_at: datetime = Field(sa_type=DateTime(timezone=True))

    def contains_point(self, lat: float, lon: float) -> bool:
        return self.south <= lat <= self.north and self.west <= lon <= self.east


def get_version_directory(version_id: int) -> Path:
    return get_settings().data_directory / "regions" / str(version_id)
