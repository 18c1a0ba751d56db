"""Requests that uvicorn refuses before they reach the application."""

import socket
from http.client import HTTPResponse

import httpx
import pytest

from dev.server_process import WAIT_TIMEOUT_S
from tests.api.responses import get_error
from tests.api.server import run_api_server

HANDSHAKE_HEADERS = {
    "Connection": "Upgrade",
    "Upgrade": "websocket",
    "Sec-WebSocket-Key": "MDEyMzQ1Njc4OWFiY2RlZg==",
    "Sec-WebSocket-Version": "13",
}
MALFORMED_REQUESTS = {
    "not HTTP": b"hello\r\n\r\n",
    "TLS record": b"\x16\x03\x01\x02\x00\x01\x00\x01\xfc\x03\x03",
    "no Host header": b"GET /health HTTP/1.1\r\n\r\n",
    "NUL in a header": b"GET /health HTTP/1.1\r\nHost: a\x00b\r\n\r\n",
    "invalid UTF-8 in the path": b"GET /\xff HTTP/1.1\r\nHost: a\r\n\r\n",
    "negative Content-Length": b"POST /route HTTP/1.1\r\nHost: a\r\nContent-Length: -1\r\n\r\n",
    "invalid chunk size": b"POST /route HTTP/1.1\r\nHost: a\r\nTransfer-Encoding: chunked\r\n\r\nxyz\r\n",
    "unterminated request line": b"GET /" + b"x" * 2**16,
    "unterminated header": b"GET /health HTTP/1.1\r\nPadding: " + b"x" * 2**16,
}


@pytest.fixture(scope="module")
def server():
    with run_api_server() as client:
        yield client


def send_bytes(server, request):
    with socket.create_connection((server.base_url.host, server.base_url.port), WAIT_TIMEOUT_S) as connection:
        connection.sendall(request)
        with HTTPResponse(connection) as response:
            response.begin()
            return httpx.Response(response.status, headers=response.getheaders(), content=response.read())


@pytest.mark.parametrize("name", MALFORMED_REQUESTS)
def test_malformed_request_has_a_code(name, server):
    assert get_error(send_bytes(server, MALFORMED_REQUESTS[name])) == (400, "bad_request")


def test_long_header_has_a_code(server):
    assert get_error(server.get("/health", headers={"Padding": "x" * 17_000})) == (431, "headers_too_large")


def test_valid_handshake_is_accepted(server):
    with server.stream("GET", "/hazards/stream", headers=HANDSHAKE_HEADERS) as response:
        assert response.status_code == 101


@pytest.mark.parametrize(
    ("method", "path", "headers", "expected"),
    [
        ("GET", "/hazards/stream", {"Sec-WebSocket-Key": "short"}, (400, "bad_request")),
        ("GET", "/hazards/stream", {"Sec-WebSocket-Version": "8"}, (400, "bad_request")),
        ("GET", "/hazards/stream", {"Padding": "x" * 10_000}, (431, "headers_too_large")),
        ("GET", "/hazards/stream?" + "x" * 10_000, {}, (414, "uri_too_long")),
        ("DELETE", "/hazards/stream", {}, (405, "method_not_allowed")),
        ("GET", "/health", {}, (404, "not_found")),
    ],
    ids=["key", "version", "long header", "long query", "method", "path"],
)
def test_invalid_handshake_has_a_code(method, path, headers, expected, server):
    assert get_error(server.request(method, path, headers=HANDSHAKE_HEADERS | headers)) == expected
