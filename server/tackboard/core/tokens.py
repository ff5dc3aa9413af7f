"""Bearer tokens: JWTs whose subject is the id of an `AuthSession`."""

from datetime import timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from tackboard.core.clock import get_current_instant
from tackboard.core.errors import ApiError

TOKEN_ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=365)
INVALID_TOKEN_MESSAGE = "the bearer token is malformed or expired"


def encode_token(auth_session_id: UUID, secret: SecretStr) -> str:
    claims = {"sub": str(auth_session_id), "exp": get_current_instant() + TOKEN_LIFETIME}
    return jwt.encode(claims, load_key(secret), TOKEN_ALGORITHM)


def decode_token(token: str, secret: SecretStr) -> UUID:
    auth_session_id, expiry_timestamp = verify_token(token, secret)
    # A cached token may have expired since it was verified.
    if expiry_timestamp <= get_current_instant().timestamp():
        raise ApiError("invalid_token", INVALID_TOKEN_MESSAGE)
    return auth_session_id


@lru_cache(maxsize=10_000)
def verify_token(token: str, secret: SecretStr) -> tuple[UUID, int]:
    try:
        claims = jwt.decode(token, load_key(secret), [TOKEN_ALGORITHM], {"require": ["sub", "exp"]})
    except jwt.InvalidTokenError as error:
        raise ApiError("invalid_token", INVALID_TOKEN_MESSAGE) from error
    return UUID(claims["sub"]), claims["exp"]


def load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), TOKEN_ALGORITHM)
