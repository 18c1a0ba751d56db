"""Sign-in by emailed code, and account deletion."""

from fastapi import APIRouter, Request
from fastapi.concurrency import run_in_threadpool
from sqlmodel import col, delete

from chimeway.auth.accounts import AccountId, open_account_transaction
from chimeway.auth.codes import CODE_LIFETIME, generate_code, redeem_code, store_code
from chimeway.auth.mail import send_code_email
from chimeway.auth.models import Account
from chimeway.auth.rate_limits import limit_code_check, limit_code_request
from chimeway.auth.schemas import CodeRequest, CodeRequestReceipt, CodeVerification, SignInResult, User
from chimeway.auth.tokens import create_token
from chimeway.client_address import get_client_key
from chimeway.errors import ApiError
from chimeway.hazards.reports import anonymize_reports

router = APIRouter(tags=["auth"])


@router.post("/auth/request", status_code=202)
async def request_code(body: CodeRequest, request: Request) -> CodeRequestReceipt:
    """Email a sign-in code. The response does not depend on whether the address has an account."""
    await run_in_threadpool(limit_code_request, body.email, get_client_key(request.scope))
    code = generate_code()
    # Sent first, so that a failed delivery does not invalidate a code that the rider already has.
    await send_code_email(body.email, code)
    await run_in_threadpool(store_code, body.email, code)
    return CodeRequestReceipt(expires_in_s=CODE_LIFETIME.seconds)


@router.post("/auth/verify")
def verify_code(body: CodeVerification, request: Request) -> SignInResult:
    """Exchange a code for a bearer token. The first sign-in of an address creates its account."""
    limit_code_check(get_client_key(request.scope))
    account = redeem_code(body.email, body.code)
    if account is None:
        raise ApiError(400, "invalid_code", "The code is incorrect, expired, used or out of attempts.")
    return SignInResult(token=create_token(account.id), user=User(id=account.id, email=account.email))


@router.delete("/account", status_code=204)
def delete_account(account_id: AccountId) -> None:
    """Delete the account and its places, and anonymize its reports."""
    with open_account_transaction(account_id) as session:
        anonymize_reports(session, account_id)
        session.exec(delete(Account).where(col(Account.id) == account_id))
