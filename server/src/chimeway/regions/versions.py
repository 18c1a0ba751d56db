"""The life cycle of a region version: reserved, published, retired, deleted.

An import holds a PostgreSQL advisory lock on its version. The lock ends with the connection, so an
unpublished version whose lock is free belongs to an import that failed or was killed.
"""

import logging
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

import psycopg
from psycopg import sql

from chimeway.database import Connection, open_connection
from chimeway.regions.build import get_partition_suffix
from chimeway.regions.catalog import CACHE_TTL_S, clear_region_cache
from chimeway.regions.errors import RegionError
from chimeway.regions.models import Region, get_version_directory

logger = logging.getLogger(__name__)

ADVISORY_LOCK_CLASS = 1
RETENTION_S = CACHE_TTL_S + 9
"""How long a retired version stays readable for stale region caches and for requests in progress."""
DROP_LOCK_TIMEOUT_MS = 500
"""A DROP TABLE that waits for its lock blocks the queries behind it, so it gives up early."""


@contextmanager
def reserve_version() -> Iterator[tuple[Connection, int]]:
    """Yield a new version id and the connection that holds its lock."""
    with open_connection() as connection:
        connection.autocommit = True
        version_id = allocate_version_id(connection)
        connection.execute(
            "INSERT INTO region_version (id) VALUES (%s) RETURNING pg_advisory_lock(%s, id)",
            [version_id, ADVISORY_LOCK_CLASS],
        )
        try:
            yield connection, version_id
        finally:
            if not connection.closed:
                connection.execute("SELECT pg_advisory_unlock_all()")


def allocate_version_id(connection: Connection) -> int:
    """Skip each id that has a directory, because a restored backup rewinds the sequence."""
    while True:
        [(version_id,)] = connection.execute("SELECT nextval('region_version_id')")
        if not get_version_directory(version_id).exists():
            return int(version_id)


def publish_region(connection: Connection, region: Region) -> None:
    """Serve `region` in place of any region with its name, in one transaction."""
    with connection.transaction():
        retire_region(connection, region.name)
        connection.execute(
            """
            INSERT INTO region (name, version_id, west, south, east, north, center_lat, center_lon,
                                imported_at)
            VALUES (%(name)s, %(version_id)s, %(west)s, %(south)s, %(east)s, %(north)s,
                    %(center_lat)s, %(center_lon)s, %(imported_at)s)
            """,
            region.model_dump(),
        )
    clear_region_cache()


def remove_region(name: str) -> None:
    with open_connection() as connection:
        if not retire_region(connection, name):
            raise RegionError(f"There is no region named {name!r}")
    clear_region_cache()


def retire_region(connection: Connection, name: str) -> bool:
    """Stop serving the region `name` when the current transaction commits. Return whether it existed."""
    # This mode serializes writers and does not block readers.
    connection.execute("LOCK TABLE region IN EXCLUSIVE MODE")
    cursor = connection.execute("DELETE FROM region WHERE name = %s RETURNING version_id", [name])
    version_ids = [version_id for (version_id,) in cursor]
    connection.execute("UPDATE region_version SET retired_at = now() WHERE id = ANY(%s)", [version_ids])
    return bool(version_ids)


def count_retired_versions() -> int:
    with open_connection() as connection:
        return connection.execute("SELECT FROM region_version WHERE retired_at IS NOT NULL").rowcount


def delete_unused_versions() -> None:
    """Delete the partitions and files of abandoned versions, and of those retired over RETENTION_S ago."""
    with open_connection() as connection:
        connection.autocommit = True
        connection.execute(sql.SQL("SET lock_timeout = {}").format(DROP_LOCK_TIMEOUT_MS))
        for version_id in list_unserved_versions(connection):
            [(is_locked,)] = connection.execute(
                "SELECT pg_try_advisory_lock(%s, %s)", [ADVISORY_LOCK_CLASS, version_id]
            )
            # An import can publish its version and release the lock after the first listing.
            if is_locked and version_id in list_unserved_versions(connection):
                delete_version(connection, version_id)


def list_unserved_versions(connection: Connection) -> list[int]:
    cursor = connection.execute(
        """
        SELECT id FROM region_version
        WHERE id NOT IN (SELECT version_id FROM region) AND (retired_at IS NULL OR retired_at <= now() - %s)
        """,
        [timedelta(seconds=RETENTION_S)],
    )
    return [version_id for (version_id,) in cursor]


def delete_version(connection: Connection, version_id: int) -> None:
    partitions = connection.execute(
        "SELECT tablename FROM pg_tables WHERE schemaname = current_schema() AND tablename ~ %s",
        [get_partition_suffix(version_id) + "$"],
    ).fetchall()
    directory = get_version_directory(version_id)
    try:
        for (partition,) in partitions:
            connection.execute(sql.SQL("DROP TABLE {}").format(sql.Identifier(partition)))
        if directory.exists():
            shutil.rmtree(directory)
    except (psycopg.errors.LockNotAvailable, OSError) as error:
        logger.warning("Version %d is left for the next import or removal to delete: %s", version_id, error)
    else:
        connection.execute("DELETE FROM region_version WHERE id = %s", [version_id])
