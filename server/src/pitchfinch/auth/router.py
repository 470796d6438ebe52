from fastapi import APIRouter

from pitchfinch.auth import service
from pitchfinch.auth.dependencies import IdentityVerifierDependency
from pitchfinch.auth.schemas import SignInRequest, SignInResponse
from pitchfinch.dependencies import SessionDependency, SettingsDependency

router = APIRouter(tags=["auth"])


@router.post("/auth/google")
async def sign_in_with_google(
    session: SessionDependency,
    settings: SettingsDependency,
    verifier: IdentityVerifierDependency,
    request: SignInRequest,
) -> SignInResponse:
    return await service.sign_in_user(
        session, verifier=verifier, id_token=request.id_token, secret=settings.session_secret
    )
