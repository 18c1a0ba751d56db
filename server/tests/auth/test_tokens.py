import uuid
from datetime import UTC, datetime, timedelta

import jwt
import pytest
from fastapi.testclient import TestClient

from chimeway.auth.tokens import DEVELOPMENT_SECRET, InvalidSecretError, load_signing_key
from chimeway.main import create_app
from tests.support.accounts import build_place, build_report

PROTECTED_REQUESTS = [
    ("GET", "/places", None),
    ("PUT", f"/places/{uuid.UUID(int=1)}", build_place()),
    ("DELETE", f"/places/{uuid.UUID(int=1)}", None),
    ("POST", "/hazards", build_report()),
    ("GET", "/account/hazards", None),
    ("DELETE", "/account", None),
]


@pytest.fixture
def claims(sign_in):
    return jwt.decode(sign_in()["Authorization"].split()[1], load_signing_key(), ["HS256"])


def get_status(client, token):
    return client.get("/places", headers={"Authorization": f"Bearer {token}"}).status_code


@pytest.mark.parametrize(("method", "path", "body"), PROTECTED_REQUESTS)
def test_request_without_a_token_is_unauthorized(method, path, body, client):
    response = client.request(method, path, json=body)

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


@pytest.mark.parametrize(("method", "path", "body"), PROTECTED_REQUESTS)
def test_token_of_a_deleted_account_is_unauthorized(method, path, body, client, sign_in):
    headers = sign_in()
    client.delete("/account", headers=headers)

    assert client.request(method, path, json=body, headers=headers).status_code == 401


def test_expired_token_is_unauthorized(client, claims):
    claims["exp"] = datetime.now(UTC) - timedelta(seconds=1)

    assert get_status(client, jwt.encode(claims, load_signing_key())) == 401


def test_token_signed_with_another_secret_is_unauthorized(client, claims):
    assert get_status(client, jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"))) == 401


def test_unsigned_token_is_unauthorized(client, claims):
    assert get_status(client, jwt.encode(claims, None, "none")) == 401


@pytest.mark.parametrize("secret", ["", "changeme", DEVELOPMENT_SECRET])
def test_production_refuses_to_start_with_a_weak_secret(secret, override_settings):
    override_settings(environment="production", token_secret=secret)

    with pytest.raises(InvalidSecretError, match="TOKEN_SECRET"), TestClient(create_app()):
        pass


def test_openapi_document_needs_no_secret(override_settings):
    override_settings(environment="production", token_secret="")

    assert "/auth/verify" in create_app().openapi()["paths"]
