"""Current reports in a bounding box, for the router.

Each process caches the positions of reports by grid cell. A lookup first asks PostgreSQL for the reports
that were stored since the previous lookup, so a report affects the very next route on every worker.
"""

import math
import time
from collections import OrderedDict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cache
from threading import Lock

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import ARRAY, BigInteger, any_, bindparam
from sqlmodel import func, select

from chimeway.database import fetch_rows
from chimeway.hazards.bounding_box import BoundingBox
from chimeway.hazards.models import MAX_REPORT_AGE, HazardReport
from chimeway.hazards.schemas import Hazard

CELLS_PER_DEGREE = 10
# Rounding can assign a point just below a cell's edge to that cell.
ROUNDING_MARGIN_DEG = 1e-9
MAX_CACHED_CELL_COUNT = 50_000
# A cache that is more reports behind than this starts empty, which is cheaper than reading them all.
MAX_CATCH_UP_COUNT = 20_000

# A table holds one report per column, with these rows.
FIELD_COUNT = 5
LAT, LON, CREATED_AT_S, REPORTER_KEY, SEQUENCE_NUMBER = range(FIELD_COUNT)
# Each cell arrives as one buffer of big-endian doubles, so that no Python object is created per report.
TABLE_QUERY = f"""
    SELECT floor(lon * {CELLS_PER_DEGREE})::int, floor(lat * {CELLS_PER_DEGREE})::int, string_agg(
        float8send(lat) || float8send(lon) || float8send(date_part('epoch', created_at))
        || float8send(coalesce(uuid_hash(account_id), 0)) || float8send(sequence_number), ''
    )
    FROM hazard_report WHERE {{condition}} GROUP BY 1, 2
"""
HAZARD_QUERY = select(HazardReport).where(
    HazardReport.sequence_number == any_(bindparam("numbers", type_=ARRAY(BigInteger)))
)
NUMBER_RANGE_QUERY = select(func.min(HazardReport.sequence_number), func.max(HazardReport.sequence_number))

Table = NDArray[np.float64]
Cell = tuple[int, int]
EMPTY_TABLE: Table = np.empty((FIELD_COUNT, 0))


@dataclass(frozen=True)
class NearbyHazards:
    """Parallel arrays with one element per report. Reports of one account have equal `reporter_keys`."""

    lats: NDArray[np.float64]
    lons: NDArray[np.float64]
    reporter_keys: NDArray[np.int64]
    sequence_numbers: NDArray[np.int64]

    def __len__(self) -> int:
        return len(self.lats)

    def load_hazards(self, indices: Iterable[int]) -> dict[int, Hazard]:
        """Return the public reports by index, with one query. A report that was pruned since is absent."""
        index_by_number = {int(self.sequence_numbers[index]): int(index) for index in indices}
        if not index_by_number:
            return {}
        rows = fetch_rows(HAZARD_QUERY, {"numbers": list(index_by_number)})
        return {index_by_number[row.sequence_number]: Hazard.model_validate(row._asdict()) for row in rows}


def find_nearby_hazards(west: float, south: float, east: float, north: float) -> NearbyHazards:
    """Return the reports younger than MAX_REPORT_AGE in a box. `west > east` crosses the antimeridian."""
    oldest_time_s = time.time() - MAX_REPORT_AGE.total_seconds()
    selections = [EMPTY_TABLE]
    for box in BoundingBox(west, south, east, north).split_at_antimeridian():
        for table in _get_cell_cache().get_tables(box):
            lats, lons = table[LAT], table[LON]
            is_inside = (lats >= box.south) & (lats <= box.north) & (lons >= box.west) & (lons <= box.east)
            selections.append(table.compress(is_inside & (table[CREATED_AT_S] > oldest_time_s), axis=1))
    table = np.concatenate(selections, axis=1)
    return NearbyHazards(
        table[LAT], table[LON], table[REPORTER_KEY].astype(np.int64), table[SEQUENCE_NUMBER].astype(np.int64)
    )


class CellCache:
    """For each cached cell, every report whose sequence number is at most `_last_number`."""

    def __init__(self) -> None:
        self._tables: OrderedDict[Cell, Table] = OrderedDict()
        self._first_number = 0
        self._last_number = 0
        self._lock = Lock()

    def get_tables(self, box: BoundingBox) -> list[Table]:
        """Return the up-to-date, non-empty tables of the cells that `box` touches."""
        min_x, min_y = _get_cell(box.south, box.west)
        max_x, max_y = _get_cell(box.north, box.east)
        cells = [(x, y) for x in range(min_x, max_x + 1) for y in range(min_y, max_y + 1)]
        [(first_number, last_number)] = fetch_rows(NUMBER_RANGE_QUERY)
        if last_number is None:
            return []
        with self._lock:
            was_pruned = first_number > self._first_number
            if was_pruned or last_number > self._last_number + MAX_CATCH_UP_COUNT:
                self._tables.clear()
                self._first_number = first_number
            if last_number > self._last_number:
                self._load_new_reports(last_number)
            if missing_cells := [cell for cell in cells if cell not in self._tables]:
                self._load_cells(missing_cells)
            for cell in cells:
                self._tables.move_to_end(cell)
            tables = [table for cell in cells if (table := self._tables[cell]).size]
            while len(self._tables) > MAX_CACHED_CELL_COUNT:
                self._tables.popitem(last=False)
        return tables

    def _load_new_reports(self, last_number: int) -> None:
        if self._tables:
            new_tables = _fetch_tables(
                "sequence_number > %(previous)s AND sequence_number <= %(last)s",
                {"previous": self._last_number, "last": last_number},
            )
            for cell in new_tables.keys() & self._tables.keys():
                self._tables[cell] = np.concatenate([self._tables[cell], new_tables[cell]], axis=1)
        self._last_number = last_number

    def _load_cells(self, cells: Sequence[Cell]) -> None:
        xs, ys = zip(*cells, strict=True)
        tables = _fetch_tables(
            "point(lon, lat) <@ box(point(%(west)s, %(south)s), point(%(east)s, %(north)s))"
            " AND sequence_number <= %(last)s",
            {
                "west": min(xs) / CELLS_PER_DEGREE - ROUNDING_MARGIN_DEG,
                "south": min(ys) / CELLS_PER_DEGREE - ROUNDING_MARGIN_DEG,
                "east": (max(xs) + 1) / CELLS_PER_DEGREE,
                "north": (max(ys) + 1) / CELLS_PER_DEGREE,
                "last": self._last_number,
            },
        )
        self._tables.update({cell: tables.get(cell, EMPTY_TABLE) for cell in cells})


@cache
def _get_cell_cache() -> CellCache:
    return CellCache()


def _get_cell(lat: float, lon: float) -> Cell:
    return math.floor(lon * CELLS_PER_DEGREE), math.floor(lat * CELLS_PER_DEGREE)


def _fetch_tables(condition: str, parameters: dict[str, float]) -> dict[Cell, Table]:
    return {
        (x, y): np.frombuffer(buffer, ">f8").reshape(-1, FIELD_COUNT).T.astype(np.float64, order="C")
        for x, y, buffer in fetch_rows(TABLE_QUERY.format(condition=condition), parameters)
    }
