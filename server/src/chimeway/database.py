"""PostgreSQL connections: a pooled engine for requests, and plain connections for bulk loads."""

from collections.abc import Iterator
from functools import cache
from typing import Annotated

import psycopg
from fastapi import Depends
from psycopg.rows import TupleRow
from sqlalchemy import Engine, make_url
from sqlmodel import Session, create_engine

from chimeway.settings import get_settings

Connection = psycopg.Connection[TupleRow]


@cache
def get_engine() -> Engine:
    url = make_url(get_settings().database_url).set(drivername="postgresql+psycopg")
    return create_engine(url, pool_pre_ping=True)


def open_connection() -> Connection:
    """Open an unpooled connection, for COPY and DDL."""
    return psycopg.connect(get_settings().database_url)


def open_session() -> Iterator[Session]:
    with Session(get_engine()) as session:
        yield session


SessionDependency = Annotated[Session, Depends(open_session)]
