"""The place tables. The account id is part of each key, so equal ids in two accounts never collide."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime
from sqlmodel import Field, SQLModel


class PlaceRecord(SQLModel, table=True):
    __tablename__ = "place"

    account_id: UUID = Field(primary_key=True, foreign_key="account.id", ondelete="CASCADE")
    id: UUID = Field(primary_key=True)
    name: str
    lat: float
    lon: float
    address: str
    sort_order: int
    created_at: datetime = Field(sa_type=DateTime(timezone=True))
    updated_at: datetime = Field(sa_type=DateTime(timezone=True))


class PlaceTombstone(SQLModel, table=True):
    """The id of a deleted place, without its name or position."""

    __tablename__ = "place_tombstone"

    account_id: UUID = Field(primary_key=True, foreign_key="account.id", ondelete="CASCADE")
    id: UUID = Field(primary_key=True)
    deleted_at: datetime = Field(sa_type=DateTime(timezone=True))
