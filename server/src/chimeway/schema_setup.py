"""Creates and migrates the database."""

from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

from chimeway.settings import get_settings

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "alembic.ini"


def create_database_if_missing() -> None:
    database_url = get_settings().database_url
    database_name = str(conninfo_to_dict(database_url)["dbname"])
    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))


def migrate_database() -> None:
    command.upgrade(Config(ALEMBIC_CONFIG_PATH), "head")
