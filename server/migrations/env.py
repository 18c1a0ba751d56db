"""Runs the migrations against DATABASE_URL."""

from alembic import context
from sqlmodel import SQLModel

import chimeway.main  # noqa: F401  (registers every table model)
from chimeway.database import get_engine

with get_engine().connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        # Building an index can take longer than the timeout for requests.
        context.execute("SET LOCAL statement_timeout = 0")
        context.run_migrations()
