"""Creates and migrates the database."""

from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

from chimeway.database import Connection, get_engine, open_connection
from chimeway.settings import get_settings

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "alembic.ini"
MIGRATION_LOCK_KEY = 1


class DatabaseSetupError(Exception):
    """PostgreSQL lacks a prerequisite. The message is one line that says what to do."""


def prepare_database() -> None:
    create_database_if_missing()
    migrate_database()


def create_database_if_missing() -> None:
    # A production role may have no access to the maintenance database.
    if can_connect():
        return
    settings = get_settings()
    database_name = str(conninfo_to_dict(settings.database_url)["dbname"])
    try:
        with psycopg.connect(
            settings.database_url,
            dbname="postgres",
            autocommit=True,
            connect_timeout=settings.database_timeout_s,
        ) as connection:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))
    except (psycopg.errors.DuplicateDatabase, psycopg.errors.UniqueViolation):
        return
    except psycopg.errors.InsufficientPrivilege as error:
        raise DatabaseSetupError(
            f"The PostgreSQL role may not create the database {database_name}. Make the role a superuser."
        ) from error
    except psycopg.OperationalError as error:
        raise DatabaseSetupError(describe_connection_error(error)) from error


def can_connect() -> bool:
    try:
        open_connection().close()
    except psycopg.OperationalError:
        return False
    except psycopg.ProgrammingError as error:
        raise DatabaseSetupError(
            "DATABASE_URL must have the form postgresql://USER:PASSWORD@HOST/NAME"
        ) from error
    return True


def describe_connection_error(error: psycopg.OperationalError) -> str:
    cause = str(error).splitlines()[0].rpartition("failed: ")[2]
    # libpq gives no SQLSTATE for a failed connection.
    if "role" in cause:
        advice = "Create it with `sudo -u postgres createuser --superuser $USER`"
    else:
        advice = "Start PostgreSQL"
    return f"Cannot connect to PostgreSQL ({cause}). {advice}, or set DATABASE_URL."


def migrate_database() -> None:
    with open_connection() as connection:
        connection.autocommit = True
        connection.execute("SELECT pg_advisory_lock(%s)", [MIGRATION_LOCK_KEY])
        create_postgis_extension(connection)
        command.upgrade(Config(ALEMBIC_CONFIG_PATH), "head")


def check_migrations() -> None:
    """Raise if a migration is pending. An unreachable database passes, since the API recovers from that."""
    if not can_connect():
        return
    with get_engine().connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    _, *earlier_scripts = ScriptDirectory.from_config(Config(ALEMBIC_CONFIG_PATH)).walk_revisions()
    if revision is None or revision in (script.revision for script in earlier_scripts):
        raise DatabaseSetupError("The database has pending migrations. Run `chimeway migrate`.")


def create_postgis_extension(connection: Connection) -> None:
    try:
        connection.execute("CREATE EXTENSION IF NOT EXISTS postgis")
    except (psycopg.errors.FeatureNotSupported, psycopg.errors.UndefinedFile) as error:
        raise DatabaseSetupError(
            "The PostgreSQL server lacks PostGIS. On Debian 12, install postgresql-15-postgis-3."
        ) from error
    except psycopg.errors.InsufficientPrivilege as error:
        raise DatabaseSetupError(
            "The PostgreSQL role may not create extensions. Run `CREATE EXTENSION postgis` as a superuser."
        ) from error
