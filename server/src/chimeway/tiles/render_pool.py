"""Renders tiles in low-priority child processes, so that no other request waits for the GIL or a core."""

import asyncio
import multiprocessing
import os
from collections.abc import Awaitable, Callable
from concurrent.futures import ProcessPoolExecutor
from concurrent.futures.process import BrokenProcessPool

from chimeway.errors import RetryLaterError
from chimeway.settings import get_settings
from chimeway.tiles import cache
from chimeway.tiles.job import TileJob
from chimeway.tiles.render_process import initialize_render_process


class TileUnavailableError(RetryLaterError):
    def __init__(self, message: str) -> None:
        super().__init__(503, "tile_unavailable", message, retry_after_s=1)


class RenderPool:
    def __init__(self, process_count: int) -> None:
        self._process_count = process_count
        self._start_processes()
        self._slots = asyncio.Semaphore(process_count)
        self._pending_count = 0
        self._prune_schedule = cache.PruneSchedule()

    async def wait_until_ready(self) -> None:
        """Return when every process has imported and warmed up the renderer."""
        await asyncio.gather(*map(asyncio.wrap_future, self._start_futures))

    async def render_tile(self, job: TileJob, is_cancelled: Callable[[], Awaitable[bool]]) -> bytes:
        """Render and cache `job` when a process is free, unless its client has left by then."""
        # Waiting tiles count toward the concurrency limit, and must leave room for routes and search.
        if self._pending_count >= get_settings().max_concurrent_requests // 2:
            raise TileUnavailableError(f"{self._pending_count} tiles are waiting to be rendered.")
        self._pending_count += 1
        try:
            async with self._slots:
                if await is_cancelled():
                    raise TileUnavailableError("The client disconnected before the tile was rendered.")
                return await cache.read_cached_tile(job) or await self._render_in_process(job)
        finally:
            self._pending_count -= 1

    def close(self) -> None:
        self._executor.shutdown()
        # Releases the barrier's semaphores. uvicorn exits by a signal, which runs no finalizer.
        del self._executor

    async def _render_in_process(self, job: TileJob) -> bytes:
        executor = self._executor
        try:
            content = await asyncio.wrap_future(executor.submit(cache.render_into_cache, job))
        except BrokenProcessPool as error:
            if executor is self._executor:
                self._start_processes()
            raise TileUnavailableError("A tile render process exited unexpectedly.") from error
        if self._prune_schedule.record_write(len(content)):
            self._executor.submit(cache.prune_cache)
        return content

    def _start_processes(self) -> None:
        context = multiprocessing.get_context("spawn")
        self._executor = ProcessPoolExecutor(
            self._process_count, context, initialize_render_process, (context.Barrier(self._process_count),)
        )
        # The executor starts one process per submission, and the barrier holds each until all have started.
        self._start_futures = [self._executor.submit(os.getpid) for _ in range(self._process_count)]
