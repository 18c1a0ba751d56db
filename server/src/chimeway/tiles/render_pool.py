"""Renders tiles in low-priority child processes, so that no other request waits for the GIL or a core."""

import asyncio
import gc
import multiprocessing
import os
from collections.abc import Awaitable, Callable
from concurrent.futures import ProcessPoolExecutor
from concurrent.futures.process import BrokenProcessPool

from chimeway.child_process import bind_to_parent
from chimeway.errors import ApiError
from chimeway.settings import get_settings
from chimeway.tiles import cache
from chimeway.tiles.job import TileJob
from chimeway.tiles.renderer import warm_up_renderer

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
        # Waiting tiles count toward the concurrency limit, and must leave room for routes and search.
        if self._pending_count >= get_settings().max_concurrent_requests // 2:
            raise _create_unavailable_error(f"{self._pending_count} tiles are waiting to be rendered.")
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
    bind_to_parent()
    # Without this, each full collection scans every imported module and delays one tile.
    gc.freeze()
