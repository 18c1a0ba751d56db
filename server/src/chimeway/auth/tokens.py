"""Bearer tokens, and the secret that signs them."""

import hmac
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from chimeway.errors import ApiError
from chimeway.settings import get_settings

ALGORITHM = "HS256"
DEVELOPMENT_SECRET = "development-only-secret-that-production-refuses"
MIN_SECRET_LENGTH = 32


class InvalidSecretError(ValueError):
    pass


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            401,
            "unauthorized",
            "The bearer token is missing, invalid or expired.",
            {"WWW-Authenticate": "Bearer"},
        )


def get_token_secret() -> str:
    """Return TOKEN_SECRET. Outside development, raise InvalidSecretError if it is unset, default or short."""
    settings = get_settings()
    secret = settings.token_secret.get_secret_value() if settings.token_secret else DEVELOPMENT_SECRET
    is_weak = secret == DEVELOPMENT_SECRET or len(secret) < MIN_SECRET_LENGTH
    if is_weak and settings.environment != "development":
        raise InvalidSecretError(
            f"TOKEN_SECRET must be a random value of at least {MIN_SECRET_LENGTH} characters. "
            "Generate one with `openssl rand -hex 32`."
        )
    return secret


def compute_keyed_hash(value: str) -> str:
    """Hash `value` with the secret, so that a copy of the stored hashes cannot be reversed by enumeration."""
    # The prefix keeps a hash from ever being a valid token signature.
    return hmac.digest(get_token_secret().encode(), f"hash:{value}".encode(), "sha256").hex()


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_token_secret(), ALGORITHM)


def create_token(account_id: UUID) -> str:
    expires_at = datetime.now(UTC) + timedelta(days=get_settings().token_lifetime_days)
    return jwt.encode({"sub": str(account_id), "exp": expires_at}, load_signing_key(), ALGORITHM)


def decode_token(token: str) -> UUID:
    """Return the account id in `token`."""
    try:
        claims = jwt.decode(token, load_signing_key(), [ALGORITHM], options={"require": ["exp", "sub"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return UUID(claims["sub"])
