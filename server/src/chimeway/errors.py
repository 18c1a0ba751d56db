"""Converts exceptions to `{code, message}` responses."""

import json
import math
from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request, Response, WebSocket
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

# The statuses whose code differs from their `HTTPStatus` name.
CODES_BY_STATUS = {414: "uri_too_long", 431: "headers_too_large", 500: "internal_error"}


class ApiError(Exception):
    """A refusal with a stable `code` that clients map to their own text."""

    def __init__(
        self, status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.headers = headers

    def to_json(self) -> str:
        return json.dumps({"code": self.code, "message": self.message})

    def to_response(self) -> Response:
        return Response(self.to_json(), self.status_code, self.headers, media_type="application/json")


class RetryLaterError(ApiError):
    """A refusal whose `Retry-After` header says when the same request can succeed."""

    def __init__(self, status_code: int, code: str, message: str, retry_after_s: float) -> None:
        super().__init__(status_code, code, message, {"Retry-After": str(max(1, math.ceil(retry_after_s)))})


class RateLimitError(RetryLaterError):
    def __init__(self, retry_after_s: float) -> None:
        super().__init__(429, "rate_limit_exceeded", "The request rate exceeds the limit.", retry_after_s)


class OverloadError(RetryLaterError):
    def __init__(self) -> None:
        super().__init__(503, "server_overloaded", "The server is at its concurrency limit.", retry_after_s=1)


class ServiceUnavailableError(RetryLaterError):
    def __init__(self, message: str) -> None:
        super().__init__(503, "service_unavailable", message, retry_after_s=5)


def create_status_error(status_code: int, message: str, headers: Mapping[str, str] | None = None) -> ApiError:
    """Convert a library's refusal, whose only identifier is its status."""
    code = CODES_BY_STATUS.get(status_code) or HTTPStatus(status_code).name.lower()
    return ApiError(status_code, code, message, headers)


def create_validation_error(errors: Sequence[Mapping[str, Any]]) -> ApiError:
    """Describe the first of pydantic's `errors` by its location."""
    location = ".".join(str(part) for part in errors[0]["loc"]) or "message"
    return ApiError(422, "invalid_request", f"{location}: {errors[0]['msg']}")


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> Response:
        return error.to_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        return create_validation_error(error.errors()).to_response()

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> Response:
        return create_status_error(error.status_code, error.detail, error.headers).to_response()


async def refuse_unknown_websocket(websocket: WebSocket) -> None:
    """Answer 404, where the router would answer an empty 403."""
    await websocket.send_denial_response(create_status_error(404, "Not Found").to_response())
