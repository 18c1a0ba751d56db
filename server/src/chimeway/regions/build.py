"""The input of each import stage, and the table partitions that a stage fills."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from psycopg import sql

from chimeway.database import Connection

ProgressReporter = Callable[[str], None]


@dataclass(frozen=True)
class RegionBuild:
    version_id: int
    extract_path: Path
    """One validated, sorted `.osm.pbf` file."""
    bbox: tuple[float, float, float, float]
    """West, south, east and north limits of the road network, without stray objects."""
    output_directory: Path
    report_progress: ProgressReporter


Stage = Callable[[RegionBuild], None]


def get_partition_suffix(version_id: int) -> str:
    return f"_v{version_id}"


@contextmanager
def create_partition(connection: Connection, table_name: str, version_id: int) -> Iterator[sql.Identifier]:
    """Yield an empty, unindexed table to fill; on exit, index it and attach it to `table_name`.

    `table_name` is partitioned by LIST (version_id). Deleting a version drops its partitions.
    """
    table = sql.Identifier(table_name)
    partition = sql.Identifier(table_name + get_partition_suffix(version_id))
    connection.execute(sql.SQL("CREATE TABLE {} (LIKE {} INCLUDING DEFAULTS)").format(partition, table))
    yield partition
    connection.execute(
        sql.SQL("ALTER TABLE {} ATTACH PARTITION {} FOR VALUES IN ({})").format(table, partition, version_id)
    )
    connection.execute(sql.SQL("ANALYZE {}").format(partition))
