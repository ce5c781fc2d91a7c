from collections.abc import AsyncIterator

from fastapi import APIRouter, Depends, Request

from haulbook.api.dependencies import CurrentSignIn, RequestTransaction
from haulbook.auth import resets, schemas, service
from haulbook.auth.passwords import MAX_CONCURRENT_HASHES
from haulbook.core.context import Transaction
from haulbook.core.errors import InvalidInputError
from haulbook.users.models import User

router = APIRouter(tags=["auth"])


async def hold_hashing_slot() -> AsyncIterator[None]:
    yield


# Taken before the database session, so that a burst of sign-ins cannot occupy the whole pool.
HASHING_SLOT = Depends(hold_hashing_slot, scope="function", max_concurrency=MAX_CONCURRENT_HASHES)


@router.post("/auth/login", dependencies=[HASHING_SLOT])
def log_in(
    transaction: RequestTransaction, request: Request, body: schemas.LoginRequest
) -> schemas.LoginResponse:
    user = service.verify_credentials(transaction, body, client_address=_get_address(request))
    return _sign_in_user(transaction, user)


@router.post("/auth/password-reset", status_code=204)
def request_password_reset(
    transaction: RequestTransaction, request: Request, body: schemas.PasswordResetRequest
) -> None:
    """Answers alike whether or not the address has an account."""
    resets.request_reset(transaction, body.email, client_address=_get_address(request))


@router.post("/auth/password-reset/confirmation", dependencies=[HASHING_SLOT])
def confirm_password_reset(
    transaction: RequestTransaction, request: Request, body: schemas.PasswordResetConfirmation
) -> schemas.LoginResponse:
    user = resets.redeem_reset_code(transaction, body, client_address=_get_address(request))
    if user is None:
        # The refusal would otherwise roll back the count of failed attempts.
        transaction.session.commit()
        raise InvalidInputError("reset_code_invalid", "code is wrong, expired or used")
    return _sign_in_user(transaction, user)


@router.post("/auth/refresh")
def refresh_access_token(
    transaction: RequestTransaction, body: schemas.RefreshRequest
) -> schemas.RefreshResponse:
    sign_in = service.extend_sign_in(transaction, body.refresh_token)
    return schemas.RefreshResponse(
        token=service.issue_access_token(transaction, sign_in),
        user=schemas.CurrentUser.model_validate(sign_in.user),
    )


@router.post("/auth/logout", status_code=204)
def log_out(transaction: RequestTransaction, body: schemas.RefreshRequest) -> None:
    service.revoke_sign_in(transaction, body.refresh_token)


@router.get("/me")
def get_current_user(sign_in: CurrentSignIn) -> schemas.CurrentUser:
    return schemas.CurrentUser.model_validate(sign_in.user)


@router.post("/me/password", dependencies=[HASHING_SLOT])
def change_password(
    transaction: RequestTransaction, sign_in: CurrentSignIn, body: schemas.PasswordChange
) -> schemas.CurrentUser:
    service.change_password(transaction, sign_in, body)
    return schemas.CurrentUser.model_validate(sign_in.user)


def _get_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


def _sign_in_user(transaction: Transaction, user: User) -> schemas.LoginResponse:
    sign_in, refresh_token = service.create_sign_in(transaction, user)
    return schemas.LoginResponse(
        token=service.issue_access_token(transaction, sign_in),
        refresh_token=refresh_token,
        user=schemas.CurrentUser.model_validate(user),
    )
