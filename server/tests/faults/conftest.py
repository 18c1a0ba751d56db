"""A production-mode deployment with two API workers and its own PostgreSQL, Redis and SMTP server."""

import os
import subprocess
import tempfile
from contextlib import ExitStack, contextmanager
from pathlib import Path

import httpx
import pytest

from dev.mail_catcher import Inbox, start_smtp_server
from dev.server_process import CLI_PATH, run_server, wait_until
from tests.faults.services import PostgresInstance, RedisInstance
from tests.support.accounts import generate_email
from tests.support.sockets import find_free_port
from tests.support.street_grid import build_trip, create_street_grid

# Far above the server's own timeouts: a request that reaches it hangs.
CLIENT_TIMEOUT_S = 90
TILE_PATH = "/tiles/15/16839/10823"


class Deployment:
    def __init__(self, directory, exit_stack):
        # Not below pytest's temporary directory, which only its owner may enter.
        self.postgres = PostgresInstance(Path(exit_stack.enter_context(tempfile.TemporaryDirectory())))
        self.redis = RedisInstance(directory)
        for service in (self.postgres, self.redis):
            service.start()
            exit_stack.callback(service.stop)
        self.inbox = Inbox()
        self.smtp = start_smtp_server(self.inbox, find_free_port())
        exit_stack.callback(lambda: self.smtp.stop())

        self.data_directory = directory / "data"
        self.environment = {
            name: value for name, value in os.environ.items() if not name.endswith("_TIMEOUT_S")
        }
        self.environment |= {
            "ENVIRONMENT": "production",
            "DATABASE_URL": self.postgres.url,
            "REDIS_URL": self.redis.url,
            "DATA_DIRECTORY": str(self.data_directory),
            "TOKEN_SECRET": os.urandom(32).hex(),
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(self.smtp.port),
            "MAX_REPORTS_PER_DAY": "1000000",
            "TILE_RENDER_PROCESS_COUNT": "1",
        }
        self.grid = create_street_grid()
        self.extract_path = self.grid.write(directory / "grid.osm.pbf")
        self.import_region("town")

        self.port = find_free_port()
        self.server = exit_stack.enter_context(run_server(self.port, 2, self.environment))
        # A connection for each request spreads the requests over the workers.
        self.client = exit_stack.enter_context(
            httpx.Client(
                base_url=f"http://127.0.0.1:{self.port}",
                headers={"Connection": "close"},
                timeout=CLIENT_TIMEOUT_S,
                trust_env=False,
            )
        )

    def build_import_command(self, name):
        return [CLI_PATH, "region", "import", name, self.extract_path]

    def import_region(self, name):
        command = self.build_import_command(name)
        return subprocess.run(command, env=self.environment, capture_output=True, text=True, check=True)

    def request_code(self, email):
        return self.client.post("/auth/request", json={"email": email})

    def sign_in(self):
        email = generate_email()
        wait_until(lambda: self.request_code(email).is_success, "a code is sent")
        response = self.client.post(
            "/auth/verify", json={"email": email, "code": self.inbox.find_latest_code(email)}
        )
        return {"Authorization": f"Bearer {response.json()['token']}"}

    def get_map_statuses(self):
        """Return the status codes of a route, a search and a tile."""
        return [
            self.client.post("/route", json=build_trip(self.grid)).status_code,
            self.client.get("/search", params={"q": "Mill Street"}).status_code,
            self.client.get(TILE_PATH).status_code,
        ]

    def wait_until_serving(self):
        wait_until(lambda: all(self.get_map_statuses() == [200] * 3 for _ in range(8)), "every worker serves")


@contextmanager
def stop_temporarily(service):
    service.stop()
    try:
        yield
    finally:
        service.start()


@pytest.fixture(scope="package")
def started_deployment(tmp_path_factory):
    with ExitStack() as exit_stack:
        yield Deployment(tmp_path_factory.mktemp("deployment"), exit_stack)


@pytest.fixture
def deployment(started_deployment):
    started_deployment.wait_until_serving()
    return started_deployment
