"""Current reports along a line, for the router.

Each process caches reports by grid block. A request first asks PostgreSQL for the reports that were stored
since the previous one, so a report affects the very next route on every worker.
"""

import time
from collections import OrderedDict
from collections.abc import Collection
from functools import cache
from threading import Lock
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray
from pydantic import TypeAdapter

from chimeway.array_types import Float64Array, Int64Array
from chimeway.database import fetch_rows
from chimeway.hazards.cells import CELLS_PER_BLOCK, compute_cell_keys, get_block_box, list_cells_along
from chimeway.hazards.models import MAX_REPORT_AGE
from chimeway.hazards.schemas import Hazard, HazardCategory
from chimeway.routing.arrays import find_key_indexes

MAX_CACHED_BLOCK_COUNT = 50_000
# A cache that is more reports behind than this starts empty, which is cheaper than reading them all.
MAX_CATCH_UP_COUNT = 20_000

CATEGORIES = list(HazardCategory)
# Notes are not cached, because deleting an account deletes them.
REPORT_DTYPE = np.dtype(
    [
        ("sequence_number", "i8"),
        ("lat", "f8"),
        ("lon", "f8"),
        ("created_at_s", "f8"),
        ("id", "V16"),
        ("reporter_key", "i4"),
        ("category_index", "i2"),
        ("has_note", "?"),
    ]
)
# The reports arrive as one big-endian buffer of REPORT_DTYPE, so that no Python object is created for each.
REPORTS_QUERY = """
    SELECT coalesce(string_agg(
        int8send(sequence_number) || float8send(lat) || float8send(lon)
        || float8send(date_part('epoch', created_at)) || uuid_send(id)
        || int4send(coalesce(uuid_hash(account_id), 0))
        || int2send(array_position(%(categories)s::varchar[], category)::int2 - 1::int2)
        || boolsend(note IS NOT NULL), ''
    ), '')
    FROM hazard_report WHERE sequence_number <= %(last)s AND {condition}
"""
BOX_CONDITION = "point(lon, lat) <@ box(point(%(west)s, %(south)s), point(%(east)s, %(north)s))"
# An empty table gives the empty range after the previous last number.
NUMBER_RANGE_QUERY = """
    SELECT coalesce(min(sequence_number), %(previous)s + 1), coalesce(max(sequence_number), %(previous)s)
    FROM hazard_report
"""
NOTES_QUERY = (
    "SELECT sequence_number, note FROM hazard_report WHERE sequence_number = ANY(%(numbers)s::int8[])"
)
HAZARD_LIST_ADAPTER = TypeAdapter(list[Hazard])

# Has the dtype REPORT_DTYPE.
ReportArray = NDArray[np.void]


class Report(NamedTuple):
    """An element of a `ReportArray`."""

    sequence_number: int
    lat: float
    lon: float
    created_at_s: float
    id: bytes
    reporter_key: int
    """Equal for the reports of one account."""
    category_index: int
    has_note: bool


class Block(NamedTuple):
    """Parallel arrays, by ascending cell key."""

    cell_keys: Int64Array
    reports: ReportArray

    def select_cells(self, cell_keys: Int64Array) -> ReportArray:
        return self.reports.take(find_key_indexes(self.cell_keys, cell_keys))

    def add_reports(self, reports: ReportArray, cell_keys: Int64Array) -> "Block":
        all_keys = np.concatenate((self.cell_keys, cell_keys))
        order = all_keys.argsort(kind="stable")
        return Block(all_keys[order], np.concatenate((self.reports, reports)).take(order))

    def remove_reports_before(self, sequence_number: int) -> "Block":
        is_kept = self.reports["sequence_number"] >= sequence_number
        return self if is_kept.all() else Block(self.cell_keys[is_kept], self.reports.compress(is_kept))


EMPTY_BLOCK = Block(np.empty(0, np.int64), np.empty(0, REPORT_DTYPE))


class ReportCache:
    """For each cached block, every report whose sequence number is at most `_last_number`."""

    def __init__(self) -> None:
        self._blocks: OrderedDict[int, Block] = OrderedDict()
        self._first_number = 0
        self._last_number = 0
        self._lock = Lock()

    def refresh_blocks(self) -> None:
        """Add the reports that were stored since the previous call, and remove those that were pruned."""
        [(first_number, last_number)] = fetch_rows(NUMBER_RANGE_QUERY, {"previous": self._last_number})
        with self._lock:
            if last_number > self._last_number + MAX_CATCH_UP_COUNT:
                self._blocks.clear()
            if first_number > self._first_number:
                for key, block in self._blocks.items():
                    self._blocks[key] = block.remove_reports_before(first_number)
                self._first_number = first_number
            if last_number > self._last_number:
                if self._blocks:
                    self._add_new_reports(last_number)
                self._last_number = last_number

    def find_reports_along(self, coordinates: Float64Array, margin_m: float) -> ReportArray:
        """Return at least the reports within `margin_m` of a (lon, lat) line, except the expired ones."""
        cell_keys = list_cells_along(coordinates, margin_m)
        blocks = [self._get_block(key) for key in set((cell_keys // CELLS_PER_BLOCK).tolist())]
        # Joining the buffers is several times faster than `np.concatenate`, which compares the fields.
        reports = np.frombuffer(
            b"".join(block.select_cells(cell_keys).tobytes() for block in blocks), REPORT_DTYPE
        )
        return reports.compress(reports["created_at_s"] > time.time() - MAX_REPORT_AGE.total_seconds())

    def _get_block(self, block_key: int) -> Block:
        with self._lock:
            if block_key not in self._blocks:
                self._blocks[block_key] = self._load_block(block_key)
                if len(self._blocks) > MAX_CACHED_BLOCK_COUNT:
                    self._blocks.popitem(last=False)
            self._blocks.move_to_end(block_key)
            return self._blocks[block_key]

    def _load_block(self, block_key: int) -> Block:
        block = EMPTY_BLOCK
        for box in get_block_box(block_key).split_at_antimeridian():
            reports, cell_keys = _fetch_reports(BOX_CONDITION, last=self._last_number, **box._asdict())
            is_inside = cell_keys // CELLS_PER_BLOCK == block_key
            block = block.add_reports(reports.compress(is_inside), cell_keys[is_inside])
        return block

    def _add_new_reports(self, last_number: int) -> None:
        reports, cell_keys = _fetch_reports(
            "sequence_number > %(previous)s", previous=self._last_number, last=last_number
        )
        block_keys = cell_keys // CELLS_PER_BLOCK
        for key in set(block_keys.tolist()) & self._blocks.keys():
            is_inside = block_keys == key
            self._blocks[key] = self._blocks[key].add_reports(reports[is_inside], cell_keys[is_inside])


@cache
def get_report_cache() -> ReportCache:
    return ReportCache()


def load_hazards(reports: Collection[Report]) -> list[Hazard]:
    """Return the public form of each report, with one query if any of them has a note."""
    numbers = [report.sequence_number for report in reports if report.has_note]
    rows = fetch_rows(NOTES_QUERY, {"numbers": numbers}) if numbers else []
    notes_by_number = {row.sequence_number: row.note for row in rows}
    return HAZARD_LIST_ADAPTER.validate_python(
        [
            {
                "id": report.id,
                "lat": report.lat,
                "lon": report.lon,
                "category": CATEGORIES[report.category_index],
                "note": notes_by_number.get(report.sequence_number),
                "createdAt": report.created_at_s,
            }
            for report in reports
        ]
    )


def _fetch_reports(condition: str, **parameters: float) -> tuple[ReportArray, Int64Array]:
    """Return the reports that meet `condition`, and their cell keys."""
    categories = [category.value for category in CATEGORIES]
    [(buffer,)] = fetch_rows(
        REPORTS_QUERY.format(condition=condition), {**parameters, "categories": categories}
    )
    reports = np.frombuffer(buffer, REPORT_DTYPE.newbyteorder(">")).astype(REPORT_DTYPE)
    return reports, compute_cell_keys(reports["lon"].copy(), reports["lat"].copy())
