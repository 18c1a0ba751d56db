"""The account and sign-in code tables."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime
from sqlmodel import Field, SQLModel


class Account(SQLModel, table=True):
    id: UUID = Field(primary_key=True)
    email: str = Field(unique=True)
    created_at: datetime = Field(sa_type=DateTime(timezone=True))


class SignInCode(SQLModel, table=True):
    """The current code of an address. Both are stored as keyed hashes."""

    __tablename__ = "sign_in_code"

    email_hash: str = Field(primary_key=True)
    code_hash: str
    attempt_count: int = 0
    expires_at: datetime = Field(sa_type=DateTime(timezone=True))
