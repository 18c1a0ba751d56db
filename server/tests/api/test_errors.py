import asyncio
import threading
from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest
from fastapi.testclient import TestClient

from chimeway.database import fetch_rows, get_engine
from chimeway.main import create_app
from dev.server_process import WAIT_TIMEOUT_S
from tests.api.responses import get_error
from tests.api.server import run_api_server
from tests.support.sockets import find_free_port


class BlockingHandler:
    def __init__(self):
        self.started = threading.Event()
        self.released = threading.Event()

    def handle_request(self):
        self.started.set()
        self.released.wait(WAIT_TIMEOUT_S)


def create_app_with_handler(handler):
    app = create_app()
    app.add_api_route("/test", handler)
    return app


def test_unknown_path_has_a_code(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_unknown_method_has_a_code(client):
    assert get_error(client.patch("/health")) == (405, "method_not_allowed")


def test_unexpected_exception_is_a_500_without_details():
    def raise_error():
        raise RuntimeError("private detail")

    response = TestClient(create_app_with_handler(raise_error)).get("/test")

    assert get_error(response) == (500, "internal_error")
    assert "private detail" not in response.text


def test_unreachable_database_is_a_503(client, override_settings):
    override_settings(database_url=f"postgresql://127.0.0.1:{find_free_port()}/chimeway")

    response = client.get("/health")

    assert get_error(response) == (503, "service_unavailable")
    assert "Retry-After" in response.headers


def test_slow_statement_is_a_503(override_settings):
    override_settings(database_timeout_s=1)
    app = create_app_with_handler(lambda: len(fetch_rows("SELECT pg_sleep(60)")))

    assert get_error(TestClient(app).get("/test")) == (503, "service_unavailable")


def test_exhausted_connection_pool_is_a_503(client, override_settings):
    override_settings(database_timeout_s=1, database_pool_size=1)

    with get_engine().connect():
        assert get_error(client.get("/health")) == (503, "service_unavailable")


def test_request_past_the_concurrency_limit_is_shed_until_a_slot_is_free(override_settings):
    override_settings(max_concurrent_requests=1)
    handler = BlockingHandler()
    with TestClient(create_app_with_handler(handler.handle_request)) as client, ThreadPoolExecutor() as pool:
        first_request = pool.submit(client.get, "/test")
        handler.started.wait(WAIT_TIMEOUT_S)
        refusal = client.get("/health")
        handler.released.set()
        first_request.result()

        assert get_error(refusal) == (503, "server_overloaded")
        assert refusal.headers["Retry-After"] == "1"
        assert client.get("/health").status_code == 200


def test_blocked_handler_is_answered_at_the_deadline(override_settings):
    override_settings(request_timeout_s=0.05)
    handler = BlockingHandler()
    app = create_app_with_handler(handler.handle_request)

    async def release_handler_on_response(scope, receive, send):
        async def send_and_release(message):
            await send(message)
            handler.released.set()

        await app(scope, receive, send_and_release)

    assert get_error(TestClient(release_handler_on_response).get("/test")) == (503, "service_unavailable")


def test_stalled_upload_times_out(override_settings):
    override_settings(request_timeout_s=0.05)

    async def generate_stalled_body():
        yield b"{"
        await asyncio.Event().wait()

    client = httpx.AsyncClient(transport=httpx.ASGITransport(create_app()), base_url="http://test")
    response = asyncio.run(client.post("/auth/verify", content=generate_stalled_body()))

    assert get_error(response) == (408, "request_timeout")


def test_server_starts_and_serves_riders_without_redis(public_requests):
    with run_api_server(redis_url=f"redis://127.0.0.1:{find_free_port()}") as client:
        statuses = {
            url: client.request(method, url, json=body).status_code for method, url, body in public_requests
        }

    assert statuses == dict.fromkeys(statuses, 200)


@pytest.mark.parametrize(("origins", "expected"), [("[]", None), ('["http://preview"]', "http://preview")])
def test_refusal_is_readable_only_by_a_configured_origin(origins, expected, override_settings):
    override_settings(cors_origins=origins)

    response = TestClient(create_app()).get("/" + "x" * 5000, headers={"Origin": "http://preview"})

    assert response.headers.get("Access-Control-Allow-Origin") == expected
