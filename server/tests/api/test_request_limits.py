import json

import pytest
from fastapi.testclient import TestClient
from hypothesis import given
from hypothesis import strategies as st

from chimeway import window_counter
from chimeway.main import create_app
from chimeway.middleware.request_limits import MAX_NESTING_DEPTH, is_nested_too_deeply
from tests.api.responses import JSON_HEADERS, get_error


@pytest.mark.parametrize(("path", "size"), [("/auth/verify", 16 * 1024), ("/route/match", 2 * 1024 * 1024)])
def test_body_is_refused_one_byte_past_its_limit(path, size, client):
    assert client.post(path, content=b" " * size, headers=JSON_HEADERS).status_code == 422
    assert get_error(client.post(path, content=b" " * (size + 1))) == (413, "body_too_large")


def test_chunked_body_past_the_limit_is_refused(client):
    response = client.post("/auth/verify", content=iter([b" " * 10_000] * 2))

    assert get_error(response) == (413, "body_too_large")


def test_track_of_20000_full_precision_points_passes_the_limits(client):
    coordinates = [[-120.12345678901234 + index / 3e6, -60.123456789012345] for index in range(20_000)]

    response = client.post(
        "/route/match", json={"geometry": {"type": "LineString", "coordinates": coordinates}}
    )

    assert get_error(response) == (422, "outside_coverage")


def test_long_query_is_refused(client):
    assert get_error(client.get("/search", params={"q": "x" * 5000})) == (414, "uri_too_long")


@pytest.mark.parametrize("opening", [b"[", b'{"a":'])
def test_deep_nesting_is_refused(opening, client):
    response = client.post("/route/match", content=opening * 100_000, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")
    assert "nesting" in response.json()["message"]


@given(depth=st.integers(0, 2 * MAX_NESTING_DEPTH), text=st.text('[]{}"\\é', max_size=80))
def test_nesting_depth_ignores_brackets_in_strings(depth, text):
    value = text
    for level in range(depth):
        value = [text, value] if level % 2 else {text: value}

    assert is_nested_too_deeply(json.dumps(value).encode()) == (depth > MAX_NESTING_DEPTH)


class TestRequestRate:
    @pytest.fixture
    def app(self, override_settings):
        """An application whose default client has used up its limit."""
        override_settings(max_requests_per_client_per_minute=1)
        app = create_app()
        assert TestClient(app).get("/health").status_code == 200
        return app

    def test_request_past_the_limit_is_refused(self, app):
        response = TestClient(app).get("/health")

        assert get_error(response) == (429, "rate_limit_exceeded")
        assert 0 < int(response.headers["Retry-After"]) <= 60

    def test_another_client_is_unaffected(self, app):
        assert TestClient(app, client=("192.0.2.1", 1)).get("/health").status_code == 200


def test_rate_limit_resets_with_the_window(monkeypatch, override_settings):
    monkeypatch.setattr(window_counter, "WINDOW_S", 0)
    override_settings(max_requests_per_client_per_minute=1)
    client = TestClient(create_app())

    assert [client.get("/health").status_code for _ in range(2)] == [200, 200]
