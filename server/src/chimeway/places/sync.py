"""The sync rules for places. Each function runs inside `open_account_transaction`."""

import unicodedata
from datetime import UTC, datetime
from uuid import UUID

from sqlmodel import Session, col, delete, select

from chimeway.errors import ApiError
from chimeway.places.models import PlaceRecord, PlaceTombstone
from chimeway.places.schemas import Place, PlaceFields, PlaceList

MAX_PLACE_COUNT = 100
MAX_TOMBSTONE_COUNT = 5000


def list_places(session: Session, account_id: UUID) -> PlaceList:
    records = session.exec(
        select(PlaceRecord)
        .where(PlaceRecord.account_id == account_id)
        .order_by(col(PlaceRecord.sort_order), col(PlaceRecord.created_at), col(PlaceRecord.id))
    )
    deleted_ids = session.exec(select(PlaceTombstone.id).where(PlaceTombstone.account_id == account_id))
    return PlaceList(places=list(map(_convert_to_place, records)), deleted_place_ids=list(deleted_ids))


def save_place(session: Session, account_id: UUID, place_id: UUID, fields: PlaceFields) -> Place:
    """Store `fields` unless the stored version has a later `updated_at`, and return the version that won."""
    if session.get(PlaceTombstone, (account_id, place_id)):
        raise ApiError(410, "place_deleted", "The place was deleted, and its id cannot be used again.")
    existing_record = session.get(PlaceRecord, (account_id, place_id))
    if existing_record and existing_record.updated_at > fields.updated_at:
        return _convert_to_place(existing_record)

    other_names = session.exec(
        select(PlaceRecord.name).where(PlaceRecord.account_id == account_id, PlaceRecord.id != place_id)
    ).all()
    if len(other_names) >= MAX_PLACE_COUNT:
        raise ApiError(409, "place_limit_exceeded", f"An account holds at most {MAX_PLACE_COUNT} places.")
    if _normalize_name(fields.name) in map(_normalize_name, other_names):
        raise ApiError(409, "duplicate_name", "Another place has the same name, ignoring case.")
    record = session.merge(PlaceRecord(account_id=account_id, id=place_id, **fields.model_dump()))
    session.flush()
    # Reloading returns the times in UTC, whatever offset the client sent.
    session.refresh(record)
    return _convert_to_place(record)


def remove_place(session: Session, account_id: UUID, place_id: UUID) -> None:
    """Replace the place with a tombstone. An unknown id gets one too, because its PUT may still arrive."""
    if record := session.get(PlaceRecord, (account_id, place_id)):
        session.delete(record)
    session.merge(PlaceTombstone(account_id=account_id, id=place_id, deleted_at=datetime.now(UTC)))

    is_own = col(PlaceTombstone.account_id) == account_id
    newest_first = select(PlaceTombstone.id).where(is_own).order_by(col(PlaceTombstone.deleted_at).desc())
    is_excess = col(PlaceTombstone.id).in_(newest_first.offset(MAX_TOMBSTONE_COUNT))
    session.exec(delete(PlaceTombstone).where(is_own, is_excess))


def _normalize_name(name: str) -> str:
    return unicodedata.normalize("NFC", name).lower()


def _convert_to_place(record: PlaceRecord) -> Place:
    return Place.model_validate(record, from_attributes=True)
