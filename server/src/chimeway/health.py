"""Readiness check for proxies and process managers."""

from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from chimeway.database import fetch_rows
from chimeway.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health() -> Health:
    """Check PostgreSQL. Redis is not checked, because the server works without it."""
    fetch_rows(select(1))
    return Health(status="ok")
