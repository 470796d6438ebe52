"""Session tokens, which the app sends as a bearer header."""

from datetime import timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from pitchfinch.auth.errors import InvalidTokenError
from pitchfinch.clock import get_current_time

SESSION_LIFETIME = timedelta(days=90)
ALGORITHM = "HS256"
VERIFIED_TOKEN_CACHE_SIZE = 4096
INVALID_TOKEN_MESSAGE = "The session token is invalid or expired."


def create_session_token(*, user_id: UUID, secret: SecretStr) -> str:
    claims = {"sub": str(user_id), "exp": get_current_time() + SESSION_LIFETIME}
    return jwt.encode(claims, secret.get_secret_value(), ALGORITHM)


def decode_session_token(*, token: str, secret: SecretStr) -> UUID:
    """Return the user id in `token`."""
    user_id, expiry_timestamp = verify_token(token, secret.get_secret_value())
    if expiry_timestamp <= get_current_time().timestamp():
        raise InvalidTokenError(INVALID_TOKEN_MESSAGE)
    return user_id


@lru_cache(VERIFIED_TOKEN_CACHE_SIZE)
def verify_token(token: str, secret: str) -> tuple[UUID, int]:
    """Return `sub` and `exp`. A cached result may have expired, so the caller checks `exp`."""
    try:
        claims = jwt.decode(token, secret, [ALGORITHM], options={"require": ["sub", "exp"]})
    except jwt.InvalidTokenError:
        raise InvalidTokenError(INVALID_TOKEN_MESSAGE) from None
    return UUID(claims["sub"]), claims["exp"]
