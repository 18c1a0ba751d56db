"""Inspects what a region version has stored."""

from chimeway.database import open_connection
from chimeway.regions.models import get_version_directory


def list_stored_data(version_id):
    """Return the names of the version's partitions and of its directory."""
    with open_connection() as connection:
        cursor = connection.execute(
            "SELECT tablename FROM pg_tables WHERE tablename LIKE %s", [f"%{version_id}"]
        )
        table_names = [name for (name,) in cursor]
    directory = get_version_directory(version_id)
    return table_names + ([directory.name] if directory.exists() else [])
