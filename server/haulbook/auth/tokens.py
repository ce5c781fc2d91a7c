import hashlib
from datetime import datetime, timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from haulbook.core.errors import UnauthorizedError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"


def encode_access_token(sign_in_id: UUID, *, now: datetime, secret_key: SecretStr) -> str:
    claims = {"sub": str(sign_in_id), "exp": now + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(claims, _load_key(secret_key), ALGORITHM)


def decode_access_token(token: str, *, now: datetime, secret_key: SecretStr) -> UUID:
    """Return the id of the sign-in that `token` was issued to."""
    try:
        # PyJWT would compare exp with the system clock instead of `now`.
        claims = jwt.decode(
            token,
            _load_key(secret_key),
            [ALGORITHM],
            options={"require": ["sub", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("token_invalid", "Access token is missing or invalid") from error
    if claims["exp"] <= now.timestamp():
        raise UnauthorizedError("token_invalid", "Access token has expired")
    return UUID(claims["sub"])


def hash_refresh_token(refresh_token: str) -> str:
    return hashlib.sha256(refresh_token.encode()).hexdigest()


@cache
def _load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)
