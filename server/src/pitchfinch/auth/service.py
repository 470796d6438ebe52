from pydantic import SecretStr
from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.accounts.service import get_or_create_user, get_profile
from pitchfinch.auth.identity import IdentityVerifier
from pitchfinch.auth.schemas import SignInResponse
from pitchfinch.auth.tokens import create_session_token


async def sign_in_user(
    session: AsyncSession, *, verifier: IdentityVerifier, id_token: str, secret: SecretStr
) -> SignInResponse:
    google_sub = await verifier.verify_id_token(id_token)
    user = await get_or_create_user(session, google_sub=google_sub)
    profile = await get_profile(session, user=user)
    return SignInResponse(
        token=create_session_token(user_id=user.id, secret=secret),
        user_id=user.id,
        is_onboarded=profile.is_onboarded,
    )
