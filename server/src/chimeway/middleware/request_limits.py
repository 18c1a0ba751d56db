"""Refuses requests past the limits of rate, size and nesting, before they are parsed."""

import asyncio
import re

import numpy as np
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from chimeway.client_address import get_client_key
from chimeway.errors import ApiError
from chimeway.window_counter import WindowCounter

MAX_URI_BYTES = 4096
MAX_HEADER_BYTES = 16 * 1024
MAX_BODY_BYTES = 16 * 1024
MAX_BODY_BYTES_BY_PATH = {"/route/match": 2 * 1024 * 1024}
MAX_NESTING_DEPTH = 16
METHODS_WITH_BODY = {"POST", "PUT"}
# The closing quote is optional, so that an unterminated string is scanned once.
JSON_STRING = re.compile(rb'"(?:[^"\\]++|\\.)*+"?', re.DOTALL)
NON_BRACKET_BYTES = bytes(set(range(256)) - set(b"[]{}"))


class RequestLimitsMiddleware:
    def __init__(self, app: ASGIApp, max_requests_per_minute: int, body_timeout_s: float) -> None:
        self._app = app
        self._request_counter = WindowCounter(max_requests_per_minute)
        self._body_timeout_s = body_timeout_s

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self._app(scope, receive, send)

        self._request_counter.count_event(get_client_key(scope))
        if len(scope["path"]) + len(scope["query_string"]) > MAX_URI_BYTES:
            raise ApiError(414, "uri_too_long", f"The path and query exceed {MAX_URI_BYTES} bytes.")
        if sum(len(name) + len(value) for name, value in scope["headers"]) > MAX_HEADER_BYTES:
            raise ApiError(431, "headers_too_large", f"The headers exceed {MAX_HEADER_BYTES} bytes.")
        if scope["method"] not in METHODS_WITH_BODY:
            return await self._app(scope, receive, send)

        body = await self._read_body(Request(scope, receive))
        if is_nested_too_deeply(body):
            raise ApiError(422, "invalid_request", f"body: nesting exceeds {MAX_NESTING_DEPTH} levels")
        unread_messages: list[Message] = [{"type": "http.request", "body": body}]

        async def replay_body() -> Message:
            return unread_messages.pop() if unread_messages else await receive()

        return await self._app(scope, replay_body, send)

    async def _read_body(self, request: Request) -> bytes:
        max_size = MAX_BODY_BYTES_BY_PATH.get(request.scope["path"], MAX_BODY_BYTES)
        _check_body_size(int(request.headers.get("content-length", 0)), max_size)
        body = bytearray()
        try:
            async with asyncio.timeout(self._body_timeout_s):
                async for chunk in request.stream():
                    body += chunk
                    _check_body_size(len(body), max_size)
        except TimeoutError as error:
            message = f"The body did not arrive within {self._body_timeout_s} s."
            raise ApiError(408, "request_timeout", message, {"Connection": "close"}) from error
        return bytes(body)


def _check_body_size(size: int, max_size: int) -> None:
    if size > max_size:
        raise ApiError(413, "body_too_large", f"The body exceeds {max_size} bytes.")


def is_nested_too_deeply(body: bytes) -> bool:
    if body.count(b"[") + body.count(b"{") <= MAX_NESTING_DEPTH:
        return False
    brackets = np.frombuffer(JSON_STRING.sub(b"", body).translate(None, NON_BRACKET_BYTES), np.uint8)
    depths = np.where(np.isin(brackets, list(b"[{")), 1, -1).cumsum()
    return bool(depths.max(initial=0) > MAX_NESTING_DEPTH)
