"""Stores and checks sign-in codes."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy.dialects.postgresql import insert

from chimeway.auth.accounts import get_or_create_account
from chimeway.auth.models import Account, SignInCode
from chimeway.auth.tokens import compute_keyed_hash
from chimeway.database import create_session

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def store_code(email: str, code: str) -> None:
    """Make `code` the only valid code of `email`."""
    values = {
        "code_hash": _compute_code_hash(email, code),
        "attempt_count": 0,
        "expires_at": datetime.now(UTC) + CODE_LIFETIME,
    }
    with create_session() as session, session.begin():
        session.exec(
            insert(SignInCode)
            .values(email_hash=compute_keyed_hash(email), **values)
            .on_conflict_do_update(index_elements=["email_hash"], set_=values)
        )


def redeem_code(email: str, code: str) -> Account | None:
    """Consume a valid code and return the account, created on first use. Otherwise count an attempt."""
    with create_session() as session, session.begin():
        stored = session.get(SignInCode, compute_keyed_hash(email), with_for_update=True)
        if not stored or stored.expires_at <= datetime.now(UTC) or stored.attempt_count >= MAX_ATTEMPT_COUNT:
            return None
        if not hmac.compare_digest(stored.code_hash, _compute_code_hash(email, code)):
            stored.attempt_count += 1
            return None
        session.delete(stored)
        return get_or_create_account(session, email)


def _compute_code_hash(email: str, code: str) -> str:
    return compute_keyed_hash(f"{email} {code}")
