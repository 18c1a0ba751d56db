"""Request and response types that several features share."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]


class ApiModel(BaseModel):
    """Base of every JSON body: snake_case in Python, camelCase on the wire."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class Coordinate(ApiModel):
    lat: Latitude
    lon: Longitude


class ErrorBody(ApiModel):
    code: str
    message: str
