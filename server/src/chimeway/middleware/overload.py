"""Bounds how many requests run at once, and how long a client waits for one."""

import asyncio

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from chimeway.errors import OverloadError, ServiceUnavailableError


class ConcurrencyLimitMiddleware:
    def __init__(self, app: ASGIApp, max_request_count: int) -> None:
        self._app = app
        self._max_request_count = max_request_count
        self._request_count = 0

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self._app(scope, receive, send)
        if self._request_count >= self._max_request_count:
            raise OverloadError
        self._request_count += 1
        try:
            return await self._app(scope, receive, send)
        finally:
            self._request_count -= 1


class DeadlineMiddleware:
    """Answers 503 for a handler that has not started its response in time.

    The handler is not cancelled, because its thread cannot be. It runs to its end and counts toward the
    concurrency limit until then, and its response is discarded.
    """

    def __init__(self, app: ASGIApp, timeout_s: float) -> None:
        self._app = app
        self._timeout_s = timeout_s

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        timeout_task: asyncio.Task[None] | None = None

        def send_timeout_response() -> None:
            nonlocal timeout_task
            message = f"The request took longer than {self._timeout_s} s."
            # The connection stays occupied by the handler, so the client must not reuse it.
            response = ServiceUnavailableError(message).to_response()
            response.headers["Connection"] = "close"
            timeout_task = asyncio.create_task(response(scope, receive, send))

        async def send_before_deadline(message: Message) -> None:
            timer.cancel()
            if timeout_task is None:
                await send(message)

        timer = asyncio.get_running_loop().call_later(self._timeout_s, send_timeout_response)
        try:
            await self._app(scope, receive, send_before_deadline)
        finally:
            timer.cancel()
            if timeout_task:
                await timeout_task
