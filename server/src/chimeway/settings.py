"""Server configuration, read from the environment."""

from functools import cache
from pathlib import Path
from typing import Literal

from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    environment: Literal["development", "production"] = "production"
    database_url: str = "postgresql:///chimeway"
    redis_url: str = "redis://localhost:6379"
    data_directory: Path = Path("data")


@cache
def get_settings() -> Settings:
    return Settings()
