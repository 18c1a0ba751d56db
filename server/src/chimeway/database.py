"""PostgreSQL connections: a pooled engine for requests, and plain connections for bulk loads."""

import math
from collections.abc import Mapping, Sequence
from functools import cache
from typing import Any

import psycopg
import sqlalchemy.exc
from psycopg.rows import TupleRow
from sqlalchemy import Engine, Executable, Row, make_url
from sqlmodel import Session, create_engine

from chimeway.settings import get_settings

Connection = psycopg.Connection[TupleRow]

# A lost or refused connection, a statement timeout, or an exhausted pool.
DATABASE_OUTAGE_ERRORS = (
    psycopg.OperationalError,
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
)


@cache
def get_engine() -> Engine:
    """Return the pooled engine. Connecting, waiting for the pool and each statement have a timeout."""
    settings = get_settings()
    timeout_ms = settings.database_timeout_s * 1000
    server_options = {
        "statement_timeout": timeout_ms,
        "idle_in_transaction_session_timeout": 6 * timeout_ms,
        "timezone": "UTC",
        # JIT compilation takes longer than any query of a request.
        "jit": "off",
    }
    return create_engine(
        make_url(settings.database_url).set(drivername="postgresql+psycopg"),
        pool_pre_ping=True,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=settings.database_timeout_s / 2,
        hide_parameters=True,
        connect_args={
            "connect_timeout": math.ceil(settings.database_timeout_s / 2),
            "tcp_user_timeout": timeout_ms,
            "options": " ".join(f"-c {name}={value}" for name, value in server_options.items()),
        },
    )


def fetch_rows(
    statement: Executable | str, parameters: Mapping[str, object] | None = None
) -> Sequence[Row[*tuple[Any, ...]]]:
    """Run one query without the round trips of BEGIN and ROLLBACK. Raw SQL has `%(name)s` placeholders."""
    with get_engine().connect() as connection:
        connection.execution_options(isolation_level="AUTOCOMMIT")
        if isinstance(statement, str):
            return connection.exec_driver_sql(statement, parameters).all()
        return connection.execute(statement, parameters).all()


def open_connection() -> Connection:
    """Open an unpooled connection without a statement timeout, for COPY and DDL."""
    settings = get_settings()
    return psycopg.connect(settings.database_url, connect_timeout=settings.database_timeout_s)


def create_session() -> Session:
    return Session(get_engine(), expire_on_commit=False)
