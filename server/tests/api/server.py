"""Runs `chimeway serve` with the settings of the test run."""

import os
from contextlib import contextmanager

import httpx

from dev.server_process import WAIT_TIMEOUT_S, run_server
from tests.support.sockets import find_free_port


@contextmanager
def run_api_server(**variables):
    """Yield a client of a new server. `variables` override its settings."""
    port = find_free_port()
    environment = os.environ | {name.upper(): str(value) for name, value in variables.items()}
    with (
        run_server(port, 1, environment),
        httpx.Client(base_url=f"http://127.0.0.1:{port}", timeout=WAIT_TIMEOUT_S, trust_env=False) as client,
    ):
        yield client
