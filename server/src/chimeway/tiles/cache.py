"""The disk cache of rendered tiles, shared by the API's processes and the Celery workers."""

import logging
import math
import uuid
from contextlib import suppress
from pathlib import Path

import aiofiles

from chimeway.regions.models import get_version_directory
from chimeway.settings import get_settings
from chimeway.tiles.job import TileJob
from chimeway.tiles.renderer import render_tile

logger = logging.getLogger(__name__)

PRUNED_SIZE_RATIO = 0.8
"""Pruning leaves this share of the limit, so that the tiles written before the next pruning still fit."""
PRUNE_INTERVAL_RATIO = 0.02
DISK_BLOCK_BYTES = 4096


class PruneSchedule:
    """Makes pruning due at a writer's first tile, and then after each PRUNE_INTERVAL_RATIO of the limit."""

    def __init__(self) -> None:
        self._remaining_size = 0.0

    def record_write(self, size: int) -> bool:
        """Return whether pruning is due."""
        self._remaining_size -= _round_to_blocks(size)
        if self._remaining_size > 0:
            return False
        self._remaining_size = PRUNE_INTERVAL_RATIO * _get_size_limit()
        return True


async def read_cached_tile(job: TileJob) -> bytes | None:
    try:
        async with aiofiles.open(job.cache_path, "rb") as file:
            return await file.read()
    except FileNotFoundError:
        return None


def render_into_cache(job: TileJob) -> bytes:
    content = render_tile(job)
    try:
        _write_atomically(job.cache_path, content)
    except OSError as error:
        logger.warning("A tile was rendered but not cached: %s", error.strerror)
    return content


def _write_atomically(path: Path, content: bytes) -> None:
    temporary_path = path.with_suffix(f".{uuid.uuid4().hex}.tmp")
    path.parent.mkdir(parents=True, exist_ok=True)
    try:
        temporary_path.write_bytes(content)
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)


def _get_size_limit() -> int:
    return get_settings().tile_cache_size_mb * 1024**2


def _round_to_blocks(size: int) -> int:
    """Return the disk space of a file. A tile of plain sea or land is a fraction of one block."""
    return DISK_BLOCK_BYTES * math.ceil(size / DISK_BLOCK_BYTES)


def prune_cache() -> None:
    """Delete the least recently used tiles, down to PRUNED_SIZE_RATIO of the size limit."""
    # (last use, size, path). Plain values, because the cache can hold 500,000 files.
    files: list[tuple[float, int, str]] = []
    # Another process may delete a file or a whole version during the scan.
    with suppress(FileNotFoundError):
        for path in get_version_directory(0).parent.glob("*/tiles/*/*/*/*"):
            with suppress(FileNotFoundError):
                status = path.stat()
                used_at = max(status.st_atime, status.st_mtime)
                files.append((used_at, _round_to_blocks(status.st_size), str(path)))
    total_size = sum(size for _, size, _ in files)
    excess_size = total_size - PRUNED_SIZE_RATIO * _get_size_limit()
    for _, size, file_path in sorted(files):
        if excess_size <= 0:
            break
        Path(file_path).unlink(missing_ok=True)
        excess_size -= size
