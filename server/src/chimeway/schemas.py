"""Request and response types that several features share."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, Strict
from pydantic.alias_generators import to_camel

Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
# The bounds keep a value representable after conversion to any time zone.
Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC))
]
# PostgreSQL cannot store a NUL character.
STORABLE_TEXT_PATTERN = r"^[^\x00]*$"


class ApiModel(BaseModel):
    """Base of every JSON body: snake_case in Python, camelCase on the wire."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class Coordinate(ApiModel):
    # Strict, because lax validation reads `true` as 1.0.
    lat: Annotated[Latitude, Strict()]
    lon: Annotated[Longitude, Strict()]


class ErrorBody(ApiModel):
    code: str
    message: str
