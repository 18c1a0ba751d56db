"""Log configuration that keeps request data out of the logs."""

import copy
import logging
import traceback
from typing import Any


def describe_exception(error: BaseException) -> str:
    """Return the type and any SQLSTATE. The message is omitted, because it can quote request data."""
    sqlstate = getattr(getattr(error, "orig", error), "sqlstate", None)
    name = f"{type(error).__module__}.{type(error).__qualname__}"
    return f"{name} (SQLSTATE {sqlstate})" if sqlstate else name


def format_exception(error: BaseException) -> str:
    """Return the stack of `error` and of its causes, with source lines but no values."""
    sections = []
    pending_errors = [error]
    for current in pending_errors:
        sections.append("".join(traceback.format_tb(current.__traceback__)) + describe_exception(current))
        members = current.exceptions if isinstance(current, BaseExceptionGroup) else ()
        for cause in (*members, current.__cause__ or current.__context__):
            if cause is not None and cause not in pending_errors:
                pending_errors.append(cause)
    return "\nCaused by:\n".join(sections)


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        error = record.exc_info[1] if record.exc_info else None
        if error is None:
            return super().format(record)
        redacted = copy.copy(record)
        redacted.exc_info = redacted.exc_text = None
        if not record.name.startswith("chimeway"):
            # Celery repeats the exception's message in the arguments, and asyncio on the following lines.
            redacted.msg, redacted.args = str(record.msg).partition("\n")[0], None
        return f"{super().format(redacted)}\n{format_exception(error)}"


class HandshakeFilter(logging.Filter):
    """Drops uvicorn's lines for each WebSocket. The handshake's holds the client's address and query."""

    def filter(self, record: logging.LogRecord) -> bool:
        template = str(record.msg)
        return '"WebSocket %s"' not in template and template not in ("connection open", "connection closed")


LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {"()": RedactingFormatter, "fmt": "%(asctime)s %(levelname)s %(name)s: %(message)s"}
    },
    "filters": {"handshake": {"()": HandshakeFilter}},
    "handlers": {
        "stderr": {"class": "logging.StreamHandler", "formatter": "redacting", "filters": ["handshake"]}
    },
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {name: {"level": "INFO"} for name in ("chimeway", "uvicorn.error", "celery.apps")},
}
