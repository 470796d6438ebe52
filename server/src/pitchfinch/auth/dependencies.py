from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pitchfinch.accounts.models import User
from pitchfinch.accounts.service import find_user
from pitchfinch.auth.errors import InvalidTokenError
from pitchfinch.auth.identity import IdentityVerifier
from pitchfinch.auth.tokens import decode_session_token
from pitchfinch.dependencies import SessionDependency, get_settings

bearer_scheme = HTTPBearer(auto_error=False)


async def get_identity_verifier(request: Request) -> IdentityVerifier:
    identity_verifier: IdentityVerifier = request.app.state.identity_verifier
    return identity_verifier


async def get_current_user(
    request: Request,
    session: SessionDependency,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> User:
    """Load the user on every request, so that deletion and Pro changes apply immediately."""
    if credentials is None:
        raise InvalidTokenError("The Authorization header has no bearer token.")
    settings = await get_settings(request)
    user_id = decode_session_token(token=credentials.credentials, secret=settings.session_secret)
    user = await find_user(session, user_id=user_id)
    if user is None:
        raise InvalidTokenError("The session token's user does not exist.")
    return user


IdentityVerifierDependency = Annotated[IdentityVerifier, Depends(get_identity_verifier)]
CurrentUser = Annotated[User, Depends(get_current_user)]
