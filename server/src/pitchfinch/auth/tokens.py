"""Session tokens, which the app sends as a bearer header."""

from datetime import timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr

from pitchfinch.auth.errors import InvalidTokenError
from pitchfinch.clock import get_current_time

SESSION_LIFETIME = timedelta(days=90)
ALGORITHM = "HS256"


def create_session_token(*, user_id: UUID, secret: SecretStr) -> str:
    claims = {"sub": str(user_id), "exp": get_current_time() + SESSION_LIFETIME}
    return jwt.encode(claims, secret.get_secret_value(), ALGORITHM)


def decode_session_token(*, token: str, secret: SecretStr) -> UUID:
    """Return the user id in `token`."""
    try:
        claims = jwt.decode(
            token, secret.get_secret_value(), [ALGORITHM], options={"require": ["sub", "exp"]}
        )
    except jwt.InvalidTokenError:
        raise InvalidTokenError("The session token is invalid or expired.") from None
    return UUID(claims["sub"])
