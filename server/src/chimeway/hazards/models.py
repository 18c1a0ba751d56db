"""The hazard report table."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import BigInteger, Column, DateTime, Identity, String
from sqlmodel import Field, SQLModel

from chimeway.hazards.schemas import HazardCategory

MAX_REPORT_AGE = timedelta(days=90)


class HazardReport(SQLModel, table=True):
    """A stored report. `account_id` is null once the reporter has deleted their account."""

    __tablename__ = "hazard_report"

    id: UUID = Field(primary_key=True)
    sequence_number: int | None = Field(
        default=None, sa_column=Column(BigInteger, Identity(), nullable=False, unique=True)
    )
    account_id: UUID | None = Field(default=None, foreign_key="account.id")
    lat: float
    lon: float
    category: HazardCategory = Field(sa_type=String)
    note: str | None = None
    created_at: datetime = Field(sa_type=DateTime(timezone=True))
