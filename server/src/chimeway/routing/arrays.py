"""Helpers that allocate arrays and compute indexes."""

import numpy as np
from numba import njit
from numpy.typing import NDArray

from chimeway.array_types import Int64Array, IntegerArray, Scalar


def create_resident_zeros(length: int, dtype: type[Scalar]) -> NDArray[Scalar]:
    """Write every page now. `np.zeros` leaves the operating system to allocate each on first use."""
    return np.full(length, 0, dtype)


def build_offsets(counts: IntegerArray) -> Int64Array:
    """Return the offsets of rows with these element counts; row i is offsets[i]:offsets[i + 1]."""
    return np.concatenate(([0], np.cumsum(counts, dtype=np.int64)))


def expand_ranges(starts: IntegerArray, counts: IntegerArray) -> Int64Array:
    """Return the concatenation of range(start, start + count) for each pair."""
    offsets = build_offsets(counts)
    return np.repeat(starts - offsets[:-1], counts) + np.arange(offsets[-1], dtype=np.int64)


@njit(cache=True, nogil=True)
def find_key_indexes(sorted_keys: IntegerArray, query_keys: IntegerArray) -> Int64Array:
    """Return the index of every element of `sorted_keys` that equals one of `query_keys`."""
    indexes = []
    for key in query_keys:
        index = np.searchsorted(sorted_keys, key)
        while index < len(sorted_keys) and sorted_keys[index] == key:
            indexes.append(index)
            index += 1
    return np.array(indexes, np.int64)
