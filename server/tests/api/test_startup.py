import os
import resource
import subprocess

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url

from chimeway.main import create_app
from chimeway.open_file_limit import OTHER_FILE_COUNT, raise_open_file_limit
from chimeway.settings import get_settings
from dev.server_process import CLI_PATH
from tests.api.responses import get_error
from tests.support.sockets import find_free_port


@pytest.mark.parametrize(
    ("name", "value"),
    [("SMTP_PORT", "0"), ("TILE_RENDER_PROCESS_COUNT", "-1"), ("TRUSTED_PROXIES", "127.0.0.1")],
)
def test_invalid_setting_is_reported_in_one_line(name, value):
    result = subprocess.run(
        [CLI_PATH, "serve"], env=os.environ | {name: value}, capture_output=True, text=True
    )

    [line] = result.stderr.splitlines()
    assert name in line.upper()
    assert result.returncode == 1


def test_unmigrated_database_is_reported_in_one_line():
    database_url = make_url(get_settings().database_url).set(database="postgres").render_as_string(False)

    result = subprocess.run(
        [CLI_PATH, "serve"], env=os.environ | {"DATABASE_URL": database_url}, capture_output=True, text=True
    )

    assert result.stderr == "The database has pending migrations. Run `chimeway migrate`.\n"


def test_server_starts_without_postgres(override_settings):
    override_settings(database_url=f"postgresql://127.0.0.1:{find_free_port()}/chimeway")

    with TestClient(create_app()) as client:
        assert get_error(client.get("/health")) == (503, "service_unavailable")


def test_open_file_limit_makes_room_for_every_stream(override_settings):
    override_settings(max_streams=100)
    limits = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (1024, limits[1]))
    try:
        raise_open_file_limit()

        assert resource.getrlimit(resource.RLIMIT_NOFILE)[0] == 100 + OTHER_FILE_COUNT
    finally:
        resource.setrlimit(resource.RLIMIT_NOFILE, limits)
