"""A development SMTP server that keeps messages in memory, and serves their sign-in codes over HTTP."""

import email
import email.policy
import re
from collections import deque
from email.message import EmailMessage

import typer
import uvicorn
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from chimeway.errors import ApiError, register_error_handlers

HOST = "127.0.0.1"
MAX_MESSAGE_COUNT = 10_000
LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


class Inbox:
    """An aiosmtpd handler."""

    def __init__(self) -> None:
        self.messages: deque[EmailMessage] = deque(maxlen=MAX_MESSAGE_COUNT)

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        self.messages.append(
            email.message_from_bytes(envelope.original_content or b"", policy=email.policy.default)
        )
        return "250 OK"

    def find_latest_code(self, recipient: str | None = None) -> str | None:
        """Return the code in the body of the latest message to `recipient`, or to anyone."""
        for message in reversed(list(self.messages)):
            if not recipient or message["To"].lower() == recipient.strip().lower():
                match = re.search(r"\b\d{6}\b", message.get_content())
                return match.group() if match else None
        return None


def start_smtp_server(inbox: Inbox, port: int) -> Controller:
    controller = Controller(inbox, hostname=HOST, port=port, server_hostname="localhost", ready_timeout=30)
    controller.start()
    return controller


def create_inbox_app(inbox: Inbox) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.add_middleware(CORSMiddleware, allow_origin_regex=LOOPBACK_ORIGIN_PATTERN)
    register_error_handlers(app)

    @app.get("/latest-code")
    async def get_latest_code(email: str = "") -> dict[str, str]:
        # An unencoded "+" in the query arrives as a space.
        code = inbox.find_latest_code(email.strip().replace(" ", "+"))
        if code is None:
            raise ApiError(404, "not_found", "No message with a code has arrived for this address.")
        return {"code": code}

    return app


def run_mail_catcher(smtp_port: int = 1025, http_port: int = 8025, http_host: str = HOST) -> None:
    inbox = Inbox()
    controller = start_smtp_server(inbox, smtp_port)
    try:
        uvicorn.run(create_inbox_app(inbox), host=http_host, port=http_port, log_level="warning")
    finally:
        controller.stop()


if __name__ == "__main__":
    typer.run(run_mail_catcher)
