"""Turns any exception into a `{code, message}` response, and logs requests without their data."""

import logging
import time

from starlette.requests import ClientDisconnect
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from chimeway.database import DATABASE_OUTAGE_ERRORS
from chimeway.errors import ApiError, ServiceUnavailableError
from chimeway.log_format import describe_exception

logger = logging.getLogger(__name__)
access_logger = logging.getLogger("chimeway.access")


class ErrorBoundaryMiddleware:
    def __init__(self, app: ASGIApp, has_access_log: bool) -> None:
        self._app = app
        self._has_access_log = has_access_log

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            status_code = message.get("status", status_code)
            await send(message)

        try:
            await self._app(scope, receive, send_and_record_status)
        except ClientDisconnect:
            return
        except Exception as error:
            api_error = _log_and_convert_error(error, scope)
            if status_code is None:
                await api_error.to_response()(scope, receive, send_and_record_status)
        if self._has_access_log:
            duration_ms = (time.perf_counter() - start_time) * 1000
            access_logger.info("%s %s %.1f ms", _describe_request(scope), status_code, duration_ms)


def _log_and_convert_error(error: Exception, scope: Scope) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, DATABASE_OUTAGE_ERRORS):
        logger.warning("%s: database unavailable: %s", _describe_request(scope), describe_exception(error))
        return ServiceUnavailableError("The database is unavailable.")
    logger.error("%s failed", _describe_request(scope), exc_info=error)
    return ApiError(500, "internal_error", "The server failed to handle the request.")


def _describe_request(scope: Scope) -> str:
    """Return the method and the route's template. The actual path can hold a position."""
    route = scope.get("route")
    return f"{scope['method']} {route.path if route else '(no route)'}"
