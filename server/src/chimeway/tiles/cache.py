"""The disk cache of rendered tiles, shared by the API's processes and the Celery workers."""

import os
import uuid
from contextlib import suppress
from pathlib import Path

import aiofiles

from chimeway.regions.models import get_version_directory
from chimeway.settings import get_settings
from chimeway.tiles.job import TileJob
from chimeway.tiles.renderer import render_tile

PRUNED_SIZE_RATIO = 0.8
"""Pruning leaves this share of the limit, so that the tiles written before the next pruning still fit."""
PRUNE_INTERVAL_RATIO = 0.02
"""A process prunes each time that it has written this share of the limit."""


async def read_cached_tile(job: TileJob) -> bytes | None:
    try:
        async with aiofiles.open(job.cache_path, "rb") as file:
            return await file.read()
    except FileNotFoundError:
        return None


def render_into_cache(job: TileJob) -> bytes:
    content = render_tile(job)
    write_atomically(job.cache_path, content)
    return content


def write_atomically(path: Path, content: bytes) -> None:
    temporary_path = path.with_suffix(f".{uuid.uuid4().hex}.tmp")
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path.write_bytes(content)
    temporary_path.replace(path)


def get_size_limit() -> int:
    return get_settings().tile_cache_size_mb * 1024**2


def prune_cache() -> None:
    """Delete the least recently used tiles, down to PRUNED_SIZE_RATIO of the size limit."""
    files: list[tuple[os.stat_result, Path]] = []
    # Another process may delete a file or a whole version during the scan.
    with suppress(FileNotFoundError):
        for path in get_version_directory(0).parent.glob("*/tiles/*/*/*/*"):
            with suppress(FileNotFoundError):
                files.append((path.stat(), path))
    excess_size = sum(status.st_size for status, _ in files) - PRUNED_SIZE_RATIO * get_size_limit()
    for status, path in sorted(files, key=lambda file: max(file[0].st_atime, file[0].st_mtime)):
        if excess_size <= 0:
            break
        path.unlink(missing_ok=True)
        excess_size -= status.st_size
