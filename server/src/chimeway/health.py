"""Readiness check for proxies and process managers."""

from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from chimeway.database import SessionDependency
from chimeway.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(session: SessionDependency) -> Health:
    session.exec(select(1))
    return Health(status="ok")
