"""The uvicorn options that the server's privacy and limits depend on."""

from typing import Any

from chimeway.log_format import LOG_CONFIG
from chimeway.settings import get_settings
from chimeway.uvicorn_protocols import JsonErrorHttpProtocol, JsonErrorWebSocketProtocol

MAX_STREAM_MESSAGE_BYTES = 4096
# Longer than the idle timeout of common proxies, so that the proxy is the side that closes.
KEEP_ALIVE_TIMEOUT_S = 130


def get_uvicorn_options() -> dict[str, Any]:
    trusted_proxies = [str(network) for network in get_settings().trusted_proxies]
    return {
        # uvicorn's access log holds paths and queries, which are positions and search text.
        "access_log": False,
        "log_config": LOG_CONFIG,
        "proxy_headers": bool(trusted_proxies),
        "forwarded_allow_ips": trusted_proxies,
        "server_header": False,
        "timeout_keep_alive": KEEP_ALIVE_TIMEOUT_S,
        # uvloop accepts one connection per iteration, so a busy worker leaves new clients without an answer.
        "loop": "asyncio",
        "http": JsonErrorHttpProtocol,
        "ws": JsonErrorWebSocketProtocol,
        "ws_max_size": MAX_STREAM_MESSAGE_BYTES,
    }
