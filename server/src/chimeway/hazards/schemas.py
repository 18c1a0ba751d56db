"""Hazard request and response bodies."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from chimeway.schemas import Coordinate


class HazardCategory(StrEnum):
    POTHOLE = "pothole"
    ROADWORKS = "roadworks"
    PEDESTRIANS = "pedestrians"
    DEBRIS = "debris"
    OTHER = "other"


class Hazard(Coordinate):
    """A public report. It never identifies the reporter."""

    id: UUID
    category: HazardCategory
    note: str | None
    created_at: datetime
