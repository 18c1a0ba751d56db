"""The place endpoints."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from chimeway.auth.accounts import AccountId, open_account_transaction
from chimeway.places.schemas import Place, PlaceFields, PlaceList
from chimeway.places.sync import list_places, remove_place, save_place

router = APIRouter(tags=["places"])

PlaceId = Annotated[UUID, Path(alias="id")]


@router.get("/places")
def get_places(account_id: AccountId) -> PlaceList:
    with open_account_transaction(account_id) as session:
        return list_places(session, account_id)


@router.put("/places/{id}")
def put_place(place_id: PlaceId, fields: PlaceFields, account_id: AccountId) -> Place:
    """Create or update a place. The response is the stored version, which has the later `updatedAt`."""
    with open_account_transaction(account_id) as session:
        return save_place(session, account_id, place_id, fields)


@router.delete("/places/{id}", status_code=204)
def delete_place(place_id: PlaceId, account_id: AccountId) -> None:
    """Delete a place permanently."""
    with open_account_transaction(account_id) as session:
        remove_place(session, account_id, place_id)
