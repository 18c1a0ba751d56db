"""Sign-in request and response bodies."""

import unicodedata
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from chimeway.schemas import ApiModel


def normalize_email(email: str) -> str:
    # A mail header would decode "=?...?=" (RFC 2047) into arbitrary characters.
    if "=?" in email:
        raise ValueError('an email address must not contain "=?"')
    return email.lower()


def normalize_code(code: str) -> str:
    """Remove the spaces, hyphens and invisible characters of a pasted code; convert any digits to ASCII."""
    return "".join(str(unicodedata.digit(character, character)) for character in code if character.isalnum())


class CodeRequest(ApiModel):
    email: Annotated[EmailStr, AfterValidator(normalize_email)]


class CodeRequestReceipt(ApiModel):
    expires_in_s: int


class CodeVerification(CodeRequest):
    code: Annotated[str, Field(max_length=32), AfterValidator(normalize_code)]


class User(ApiModel):
    id: UUID
    email: str


class SignInResult(ApiModel):
    token: str
    user: User
