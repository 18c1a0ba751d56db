"""Renders tiles in low-priority child processes, so that no other request waits for the GIL or a core."""

import asyncio
import gc
import multiprocessing
import os
import signal
import threading
from collections.abc import Awaitable, Callable
from concurrent.futures import ProcessPoolExecutor
from concurrent.futures.process import BrokenProcessPool

from chimeway.errors import ApiError
from chimeway.tiles import cache
from chimeway.tiles.job import TileJob
from chimeway.tiles.renderer import warm_up_renderer

MAX_PENDING_COUNT = 512
PROCESS_NICENESS = 5


class RenderPool:
    def __init__(self, process_count: int) -> None:
        self._process_count = process_count
        self._executor = self._create_executor()
        self._slots = asyncio.Semaphore(process_count)
        self._pending_count = 0
        self._prune_schedule = cache.PruneSchedule()

    async def render_tile(self, job: TileJob, is_cancelled: Callable[[], Awaitable[bool]]) -> bytes:
        """Render and cache `job` when a process is free, unless its client has left by then."""
        if self._pending_count >= MAX_PENDING_COUNT:
            raise _create_unavailable_error(f"{MAX_PENDING_COUNT} tiles are already waiting to be rendered.")
        self._pending_count += 1
        try:
            async with self._slots:
                if await is_cancelled():
                    raise _create_unavailable_error("The client disconnected before the tile was rendered.")
                return await cache.read_cached_tile(job) or await self._render_in_process(job)
        finally:
            self._pending_count -= 1

    def close(self) -> None:
        self._executor.shutdown()

    async def _render_in_process(self, job: TileJob) -> bytes:
        executor = self._executor
        try:
            content = await asyncio.wrap_future(executor.submit(cache.render_into_cache, job))
        except BrokenProcessPool as error:
            if executor is self._executor:
                self._executor = self._create_executor()
            raise _create_unavailable_error("A tile render process exited unexpectedly.") from error
        if self._prune_schedule.record_write(len(content)):
            self._executor.submit(cache.prune_cache)
        return content

    def _create_executor(self) -> ProcessPoolExecutor:
        context = multiprocessing.get_context("spawn")
        executor = ProcessPoolExecutor(self._process_count, context, initializer=_initialize_process)
        # The executor starts a process per submission. Starting them now spares the first tiles that delay.
        for _ in range(self._process_count):
            executor.submit(warm_up_renderer)
        return executor


def _create_unavailable_error(message: str) -> ApiError:
    return ApiError(503, "tile_unavailable", message, {"Retry-After": "1"})


def _initialize_process() -> None:
    os.nice(PROCESS_NICENESS)
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    # Without this, each full collection scans every imported module and delays one tile.
    gc.freeze()
    threading.Thread(target=_exit_with_parent, daemon=True).start()


def _exit_with_parent() -> None:
    """ProcessPoolExecutor leaves its processes running if the parent is killed."""
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(0)
