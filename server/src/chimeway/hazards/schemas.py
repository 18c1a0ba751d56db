"""Hazard request and response bodies."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from chimeway.hazards.bounding_box import ValidBoundingBox
from chimeway.schemas import STORABLE_TEXT_PATTERN, ApiModel, Coordinate

Note = Annotated[str, StringConstraints(strip_whitespace=True, max_length=140, pattern=STORABLE_TEXT_PATTERN)]


class HazardCategory(StrEnum):
    POTHOLE = "pothole"
    ROADWORKS = "roadworks"
    PEDESTRIANS = "pedestrians"
    DEBRIS = "debris"
    OTHER = "other"


class HazardSubmission(Coordinate):
    id: UUID = Field(description="Chosen by the client, so that a repeated request stores one report.")
    category: HazardCategory
    note: Note | None = None


class Hazard(Coordinate):
    """A public report. It never identifies the reporter."""

    id: UUID
    category: HazardCategory
    note: str | None
    created_at: datetime


class HazardPage(ApiModel):
    hazards: list[Hazard] = Field(description="Newest first.")
    next_cursor: str | None


class StreamSubscription(ApiModel):
    """A client's message on /hazards/stream."""

    bbox: ValidBoundingBox


class StreamEvent(ApiModel):
    """The server's message on /hazards/stream."""

    hazard: Hazard
