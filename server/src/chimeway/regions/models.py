"""The region tables."""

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


class RegionVersion(SQLModel, table=True):
    """An import whose files or partitions may exist: in progress, served, retired or abandoned."""

    __tablename__ = "region_version"

    id: int = Field(primary_key=True)
    retired_at: datetime | None = Field(default=None, sa_type=DateTime(timezone=True))


def get_version_directory(version_id: int) -> Path:
    return get_settings().data_directory / "regions" / str(version_id)
