"""Creates accounts, and opens transactions on behalf of a token's account."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, select

from chimeway.auth.models import Account
from chimeway.auth.tokens import UnauthorizedError, decode_token
from chimeway.database import create_session

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_account_id(credentials: BearerCredentials) -> UUID:
    if credentials is None:
        raise UnauthorizedError
    return decode_token(credentials.credentials)


AccountId = Annotated[UUID, Depends(get_account_id)]


@contextmanager
def open_account_transaction(account_id: UUID) -> Iterator[Session]:
    """Lock the account's row, and commit on exit. Raise UnauthorizedError if the account was deleted.

    The lock serializes the requests of one account, so that its limits hold under concurrency.
    """
    with create_session() as session, session.begin():
        if not session.exec(select(Account.id).where(Account.id == account_id).with_for_update()).first():
            raise UnauthorizedError
        yield session


def get_or_create_account(session: Session, email: str) -> Account:
    session.exec(
        insert(Account).values(id=uuid4(), email=email, created_at=datetime.now(UTC)).on_conflict_do_nothing()
    )
    return session.exec(select(Account).where(Account.email == email)).one()
