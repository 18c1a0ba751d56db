"""Converts exceptions to `{code, message}` responses."""

import math
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException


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

    def to_response(self) -> JSONResponse:
        return JSONResponse({"code": self.code, "message": self.message}, self.status_code, self.headers)


class RetryLaterError(ApiError):
    """A refusal whose `Retry-After` header says when the same request can succeed."""

    def __init__(self, status_code: int, code: str, message: str, retry_after_s: float) -> None:
        super().__init__(status_code, code, message, {"Retry-After": str(max(1, math.ceil(retry_after_s)))})


class RateLimitError(RetryLaterError):
    def __init__(self, retry_after_s: float) -> None:
        super().__init__(429, "rate_limit_exceeded", "The request rate exceeds the limit.", retry_after_s)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return error.to_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        first_error = error.errors()[0]
        location = ".".join(str(part) for part in first_error["loc"])
        return ApiError(422, "invalid_request", f"{location}: {first_error['msg']}").to_response()

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return ApiError(error.status_code, code, error.detail, error.headers).to_response()
