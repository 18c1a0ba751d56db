"""The refusals of deploy/Caddyfile, with no API behind it."""

import os
import shutil
from contextlib import suppress
from pathlib import Path

import httpx
import pytest

from dev.server_process import WAIT_TIMEOUT_S, run_process, wait_until
from tests.api.responses import get_error
from tests.support.sockets import find_free_port

CADDYFILE_PATH = Path(__file__).parents[3] / "deploy" / "Caddyfile"

pytestmark = pytest.mark.skipif(not shutil.which("caddy"), reason="caddy is not on the PATH")


def write_loopback_caddyfile(path, https_port):
    """Add global options that keep Caddy off ports 80 and 443, and out of the system's trust store."""
    options = (
        f"default_bind 127.0.0.1\nhttp_port {find_free_port()}\nhttps_port {https_port}\nskip_install_trust"
    )
    path.write_text(CADDYFILE_PATH.read_text().replace("{", "{\n" + options, 1))


def is_serving(client):
    with suppress(httpx.TransportError):
        return client.get("/health", headers={"Host": "other.invalid"})


@pytest.fixture(scope="module")
def proxy(tmp_path_factory):
    directory = tmp_path_factory.mktemp("caddy")
    port = find_free_port()
    write_loopback_caddyfile(directory / "Caddyfile", port)
    environment = os.environ | {
        "API_DOMAIN": "localhost",
        "API_UPSTREAM": f"127.0.0.1:{find_free_port()}",
        "XDG_CONFIG_HOME": str(directory),
        "XDG_DATA_HOME": str(directory),
    }
    with (
        run_process(["caddy", "run", "--config", directory / "Caddyfile"], environment),
        httpx.Client(
            base_url=f"https://localhost:{port}", verify=False, timeout=WAIT_TIMEOUT_S, trust_env=False
        ) as client,
    ):
        wait_until(lambda: is_serving(client), "Caddy has issued its local certificate")
        yield client


def test_unreachable_api_has_a_code(proxy):
    response = proxy.get("/health")

    assert get_error(response) == (503, "service_unavailable")
    assert response.headers["Retry-After"] == "5"


def test_request_for_another_host_has_a_code(proxy):
    assert get_error(proxy.get("/health", headers={"Host": "other.invalid"})) == (421, "misdirected_request")
