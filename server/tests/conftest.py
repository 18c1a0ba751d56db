import os
import uuid

import psycopg
import pytest
from fastapi.testclient import TestClient
from hypothesis import settings
from sqlalchemy import make_url

from chimeway.database import get_engine
from chimeway.main import create_app
from chimeway.schema_setup import create_database_if_missing, migrate_database
from chimeway.settings import get_settings

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")


@pytest.fixture(scope="session", autouse=True)
def test_database(tmp_path_factory):
    """Point the settings at a new database and data directory, and drop the database afterwards."""
    server_url = get_settings().database_url
    database_name = f"chimeway_test_{uuid.uuid4().hex[:8]}"
    os.environ["ENVIRONMENT"] = "development"
    os.environ["DATABASE_URL"] = make_url(server_url).set(database=database_name).render_as_string(False)
    os.environ["DATA_DIRECTORY"] = str(tmp_path_factory.mktemp("data"))
    get_settings.cache_clear()
    create_database_if_missing()
    migrate_database()
    yield
    get_engine().dispose()
    with psycopg.connect(server_url, dbname="postgres", autocommit=True) as connection:
        connection.execute(f"DROP DATABASE {database_name} WITH (FORCE)")


@pytest.fixture(scope="session")
def client(test_database):
    with TestClient(create_app()) as test_client:
        yield test_client
