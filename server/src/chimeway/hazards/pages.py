"""Keyset-paged report queries, newest first. A cursor is the sequence number of a page's last report."""

from collections.abc import Iterable
from datetime import UTC, datetime
from operator import itemgetter
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import BigInteger, Float, Row, Text, bindparam, select
from sqlmodel import Session, cast, col, func

from chimeway.hazards.bounding_box import BoundingBox
from chimeway.hazards.models import MAX_REPORT_AGE, HazardReport

MAX_PAGE_SIZE = 500
CURSOR_PATTERN = r"^[0-9]{1,15}$"
FIRST_PAGE_CURSOR = 10**15

SEQUENCE_NUMBER = col(HazardReport.sequence_number)
CURSOR = bindparam("cursor", type_=BigInteger)
WEST, SOUTH, EAST, NORTH = (bindparam(name, type_=Float) for name in BoundingBox._fields)

PAGE_QUERY = (
    select(
        SEQUENCE_NUMBER,
        cast(HazardReport.id, Text),
        col(HazardReport.lat),
        col(HazardReport.lon),
        col(HazardReport.category),
        col(HazardReport.note),
        col(HazardReport.created_at),
    )
    .where(SEQUENCE_NUMBER < CURSOR)
    .limit(bindparam("row_count"))
)
ACCOUNT_QUERY = PAGE_QUERY.where(col(HazardReport.account_id) == bindparam("account_id")).order_by(
    SEQUENCE_NUMBER.desc()
)
# Ordering by distance (<->) makes the spatial index yield the newest reports first, so the cost follows
# the page size and not the number of reports in the box.
BOX_QUERY = PAGE_QUERY.where(
    func.point(HazardReport.lon, HazardReport.lat).bool_op("<@")(
        func.box(func.point(WEST, SOUTH), func.point(EAST, NORTH))
    ),
    col(HazardReport.created_at) >= bindparam("oldest_time"),
).order_by(SEQUENCE_NUMBER.op("<->")(CURSOR))
# PostgreSQL has no statistics on points, so it would read and sort every report in a dense box.
DISABLE_SORT = select(func.set_config("enable_sort", "off", True))


def load_box_page(
    session: Session, box: BoundingBox, since: datetime | None, cursor: str | None, page_size: int
) -> bytes:
    """Return the JSON of a `HazardPage`."""
    connection = session.connection()
    connection.execute(DISABLE_SORT)
    expiry_time = datetime.now(UTC) - MAX_REPORT_AGE
    parameters = {
        "oldest_time": max(since or expiry_time, expiry_time),
        **_get_page_bounds(cursor, page_size),
    }
    rows = (
        row
        for part in box.split_at_antimeridian()
        for row in connection.execute(BOX_QUERY, parameters | part._asdict()).all()
    )
    return _serialize_page(rows, page_size)


def load_account_page(session: Session, account_id: UUID, cursor: str | None, page_size: int) -> bytes:
    """Return the JSON of a `HazardPage`."""
    parameters = {"account_id": account_id, **_get_page_bounds(cursor, page_size)}
    return _serialize_page(session.connection().execute(ACCOUNT_QUERY, parameters).all(), page_size)


def _get_page_bounds(cursor: str | None, page_size: int) -> dict[str, int]:
    # One row more than the page shows whether another page follows.
    return {"cursor": int(cursor or FIRST_PAGE_CURSOR), "row_count": page_size + 1}


def _serialize_page(rows: Iterable[Row[*tuple[Any, ...]]], page_size: int) -> bytes:
    """Serialize without `Hazard` models, which would take longer to build than the query takes."""
    sorted_rows = sorted(rows, key=itemgetter(0), reverse=True)
    hazards = [
        {"id": hazard_id, "lat": lat, "lon": lon, "category": category, "note": note, "createdAt": created_at}
        for _, hazard_id, lat, lon, category, note, created_at in sorted_rows[:page_size]
    ]
    next_cursor = str(sorted_rows[page_size - 1][0]) if len(sorted_rows) > page_size else None
    return to_json({"hazards": hazards, "nextCursor": next_cursor})
