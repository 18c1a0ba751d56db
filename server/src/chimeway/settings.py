"""Server configuration, read from the environment."""

from functools import cache
from pathlib import Path
from typing import Annotated, Literal

from pydantic import (
    Field,
    IPvAnyNetwork,
    NonNegativeInt,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    ValidationError,
)
from pydantic_settings import BaseSettings, SettingsError


class InvalidSettingError(Exception):
    """The message is one line that names the variable. It omits the value, which can be a secret."""


class Settings(BaseSettings):
    environment: Literal["development", "production"] = "production"
    database_url: str = "postgresql:///chimeway"
    redis_url: str = "redis://localhost:6379"
    data_directory: Path = Path(__file__).parents[2] / "data"
    # In a straight line.
    max_route_distance_km: PositiveFloat = 200
    tile_cache_size_mb: NonNegativeInt = 2048
    tile_render_process_count: PositiveInt = 3

    # Prefix of every Redis key, channel and queue, so that deployments can share a Redis server.
    redis_key_prefix: str = "chimeway"
    redis_timeout_s: PositiveFloat = 1
    database_timeout_s: PositiveInt = 5
    database_pool_size: PositiveInt = 10

    # Signs tokens and keys the hashes of sign-in codes. Required outside development.
    token_secret: SecretStr | None = None
    token_lifetime_days: PositiveInt = 180
    smtp_host: str = "127.0.0.1"
    smtp_port: Annotated[int, Field(ge=1, le=65535)] = 1025
    # Default: "none" for a loopback host, "tls" for port 465, otherwise "starttls".
    smtp_security: Literal["none", "starttls", "tls"] | None = None
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_timeout_s: PositiveFloat = 6
    mail_from: str = "Chimeway <no-reply@localhost>"

    # Addresses or networks of the proxies whose X-Forwarded-For header is trusted.
    trusted_proxies: list[IPvAnyNetwork] = []
    cors_origins: list[str] = []
    # Logs each request by its route template, status and duration.
    access_log: bool = False
    request_timeout_s: PositiveFloat = 9
    # Per worker process.
    max_concurrent_requests: PositiveInt = 128
    max_requests_per_client_per_minute: PositiveInt = 30_000
    max_streams: PositiveInt = 10_000
    max_streams_per_client: PositiveInt = 1000
    # Shared by all workers.
    max_code_requests_per_email_per_hour: PositiveInt = 8
    max_code_requests_per_email_per_day: PositiveInt = 20
    max_code_requests_per_client_per_hour: PositiveInt = 300
    max_code_checks_per_client_per_hour: PositiveInt = 1000
    max_reports_per_day: PositiveInt = 30


@cache
def get_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = (f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors())
        raise InvalidSettingError(f"Invalid setting {'; '.join(problems)}") from None
    except SettingsError as error:
        raise InvalidSettingError(f"Invalid setting, expected a JSON list: {error}") from None
