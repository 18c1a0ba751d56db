"""Accounts and request bodies for tests."""

import uuid

from chimeway.auth.accounts import get_or_create_account
from chimeway.auth.tokens import create_token
from chimeway.database import create_session


def generate_email():
    return f"rider-{uuid.uuid4().hex[:12]}@example.com"


def create_auth_headers(email=None):
    with create_session() as session, session.begin():
        account = get_or_create_account(session, email or generate_email())
    return {"Authorization": f"Bearer {create_token(account.id)}"}


def build_report(**overrides):
    return {"id": str(uuid.uuid4()), "lat": 52.09, "lon": 5.12, "category": "pothole", **overrides}


def build_place(**overrides):
    return {
        "name": "Home",
        "lat": 52.09,
        "lon": 5.12,
        "address": "Oudegracht 1",
        "sortOrder": 0,
        "createdAt": "2026-05-01T08:00:00Z",
        "updatedAt": "2026-05-01T08:00:00Z",
        **overrides,
    }
