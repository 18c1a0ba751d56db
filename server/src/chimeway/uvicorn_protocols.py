"""uvicorn's protocols, with `{code, message}` bodies for requests that never reach the application."""

from http import HTTPStatus
from typing import Any

from uvicorn.protocols.http.httptools_impl import HttpToolsProtocol
from uvicorn.protocols.websockets.websockets_sansio_impl import WebSocketsSansIOProtocol
from websockets.datastructures import Headers
from websockets.http11 import Response
from websockets.server import ServerProtocol

from chimeway.errors import create_status_error


class JsonErrorHttpProtocol(HttpToolsProtocol):
    def send_400_response(self, msg: str) -> None:
        # The client would read the refusal as part of an earlier response, or in place of a queued one.
        is_response_open = self.cycle and self.cycle.response_started and not self.cycle.response_complete
        if not is_response_open and not self.pipeline:
            message = "The request is not valid HTTP, or its request line and headers are too long."
            self.transport.write(_create_response(HTTPStatus.BAD_REQUEST, message).serialize())
        self.transport.close()


class JsonErrorWebSocketProtocol(WebSocketsSansIOProtocol):
    """Negotiates no extension. Compression would cost more memory per stream than its messages save."""

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.conn = _JsonErrorHandshake(max_size=self.config.ws_max_size, logger=self.logger)


class _JsonErrorHandshake(ServerProtocol):
    def reject(self, status: HTTPStatus | int, text: str) -> Response:
        return _create_response(HTTPStatus(status), text.strip())


def _create_response(status: HTTPStatus, message: str) -> Response:
    body = create_status_error(status, message).to_json().encode()
    headers = {"Content-Type": "application/json", "Content-Length": str(len(body)), "Connection": "close"}
    return Response(status, status.phrase, Headers(headers), body)
