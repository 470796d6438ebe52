from fastapi import APIRouter

from pitchfinch.auth.dependencies import CurrentUser
from pitchfinch.dependencies import SessionDependency
from pitchfinch.entitlements import service
from pitchfinch.entitlements.schemas import Entitlement

router = APIRouter(tags=["entitlements"])


@router.get("/entitlement")
async def get_entitlement(session: SessionDependency, user: CurrentUser) -> Entitlement:
    return await service.get_entitlement(session, user=user)
