"""Runs the server's commands as child processes, for tests and benchmarks."""

import os
import signal
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from pathlib import Path

import httpx

CLI_PATH = Path(sys.executable).with_name("chimeway")
WAIT_TIMEOUT_S = 180


def wait_until(is_done: Callable[[], object], description: str) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_S
    while not is_done():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {WAIT_TIMEOUT_S} s until {description}")
        time.sleep(0.05)


@contextmanager
def run_process(
    command: Sequence[str | Path], environment: Mapping[str, str]
) -> Iterator[subprocess.Popen[bytes]]:
    """Start `command` in its own process group, and kill the group on exit."""
    with subprocess.Popen(command, env=environment, start_new_session=True) as process:
        try:
            yield process
        finally:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)


@contextmanager
def run_server(
    port: int, worker_count: int, environment: Mapping[str, str]
) -> Iterator[subprocess.Popen[bytes]]:
    """Start `chimeway serve` on loopback, and wait until it is healthy."""
    command: list[str | Path] = [CLI_PATH, "serve", "--port", str(port), "--workers", str(worker_count)]
    with run_process(command, environment) as process:
        wait_until(lambda: process.poll() is not None or is_healthy(port), "the server is healthy")
        if process.returncode is not None:
            raise RuntimeError(f"The server exited with code {process.returncode}")
        yield process


def is_healthy(port: int) -> bool:
    try:
        return httpx.get(f"http://127.0.0.1:{port}/health", trust_env=False).is_success
    except httpx.TransportError:
        return False
