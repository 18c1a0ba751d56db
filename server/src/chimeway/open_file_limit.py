"""Raises the limit of open files. Its usual default of 1,024 is far below MAX_STREAMS."""

import resource
from contextlib import suppress

from chimeway.settings import get_settings

# HTTP connections, most of them idle, and the database's and the tile cache's files.
OTHER_FILE_COUNT = 8192


def raise_open_file_limit() -> None:
    """Make room for MAX_STREAMS, up to the hard limit. Child processes inherit the result."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    file_count = get_settings().max_streams + OTHER_FILE_COUNT
    if hard_limit != resource.RLIM_INFINITY:
        file_count = min(file_count, hard_limit)
    if soft_limit != resource.RLIM_INFINITY and file_count > soft_limit:
        # macOS can refuse a value below the hard limit.
        with suppress(ValueError):
            resource.setrlimit(resource.RLIMIT_NOFILE, (file_count, hard_limit))
