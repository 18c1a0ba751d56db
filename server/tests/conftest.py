import os
import uuid

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings
from sqlalchemy import make_url

from chimeway.database import get_engine, open_connection
from chimeway.main import create_app
from chimeway.redis_client import get_redis
from chimeway.schema_setup import create_database_if_missing, migrate_database
from chimeway.settings import get_settings
from dev.mail_catcher import Inbox, start_smtp_server
from dev.scratch_database import delete_redis_keys, drop_database
from tests.support.accounts import create_auth_headers
from tests.support.sockets import find_free_port

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")


def pytest_configure():
    # Set before collection, because the Celery application reads the prefix on import.
    os.environ["REDIS_KEY_PREFIX"] = f"chimeway_test_{uuid.uuid4().hex[:8]}"
    get_settings.cache_clear()


@pytest.fixture(scope="session", autouse=True)
def test_database(tmp_path_factory):
    """Point the settings at a new database and data directory, and remove this run's data afterwards."""
    database_name = f"chimeway_test_{uuid.uuid4().hex[:8]}"
    database_url = make_url(get_settings().database_url).set(database=database_name).render_as_string(False)
    os.environ["ENVIRONMENT"] = "development"
    os.environ["DATABASE_URL"] = database_url
    os.environ["DATA_DIRECTORY"] = str(tmp_path_factory.mktemp("data"))
    os.environ["TILE_RENDER_PROCESS_COUNT"] = "1"
    # A busy machine must not turn a slow test into a timeout.
    for name in ("REQUEST_TIMEOUT_S", "DATABASE_TIMEOUT_S", "SMTP_TIMEOUT_S", "REDIS_TIMEOUT_S"):
        os.environ[name] = "120"
    get_settings.cache_clear()
    create_database_if_missing()
    migrate_database()
    yield
    get_engine().dispose()
    drop_database(database_url)
    delete_redis_keys()


@pytest.fixture(scope="session")
def client(test_database):
    with TestClient(create_app()) as test_client:
        yield test_client


@pytest.fixture
def override_settings():
    """Return a function that sets environment variables for one test, and reloads what depends on them."""

    def reload_settings():
        get_engine().dispose()
        for cached_function in (get_settings, get_engine, get_redis):
            cached_function.cache_clear()

    def set_variables(**variables):
        for name, value in variables.items():
            patch.setenv(name.upper(), str(value))
        reload_settings()

    with pytest.MonkeyPatch.context() as patch:
        yield set_variables
    reload_settings()


@pytest.fixture
def inbox(override_settings):
    """Receive the server's email over real SMTP."""
    messages = Inbox()
    controller = start_smtp_server(messages, find_free_port())
    override_settings(smtp_host="127.0.0.1", smtp_port=controller.port)
    yield messages
    controller.stop()


@pytest.fixture
def sign_in():
    """Return a function that creates an account and returns its headers. Reports end with the test."""
    yield create_auth_headers
    with open_connection() as connection:
        connection.execute("DELETE FROM hazard_report")
