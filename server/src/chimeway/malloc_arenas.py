"""Keeps glibc from giving each request thread a heap of its own."""

import ctypes
import platform

# From glibc's malloc.h.
M_ARENA_MAX = -8


def limit_malloc_arenas() -> None:
    """Share one arena, as MALLOC_ARENA_MAX=1 does. Call it before the thread pools grow.

    Each arena retains its own peak, so memory would rise until every thread had served a large request.
    Nearly every allocation holds the GIL, so separate arenas avoid no contention.
    """
    if platform.libc_ver()[0] == "glibc":
        ctypes.CDLL(None).mallopt(M_ARENA_MAX, 1)
