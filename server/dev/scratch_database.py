"""Deletes the database and the Redis keys that tests or benchmarks created."""

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

from chimeway.redis_client import get_prefixed_key, get_redis


def drop_database(database_url: str) -> None:
    name = sql.Identifier(str(conninfo_to_dict(database_url)["dbname"]))
    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def delete_redis_keys() -> None:
    """Delete every key with the configured REDIS_KEY_PREFIX."""
    for key in get_redis().scan_iter(get_prefixed_key("*")):
        get_redis().delete(key)
