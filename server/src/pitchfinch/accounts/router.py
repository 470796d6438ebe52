from fastapi import APIRouter, status

from pitchfinch.accounts import service
from pitchfinch.accounts.schemas import PreferencesUpdate, Profile, ProfileUpdate
from pitchfinch.auth.dependencies import CurrentUser
from pitchfinch.dependencies import SessionDependency

router = APIRouter(tags=["accounts"])


@router.get("/profile")
async def get_profile(session: SessionDependency, user: CurrentUser) -> Profile:
    return await service.get_profile(session, user=user)


@router.put("/profile")
async def update_profile(
    session: SessionDependency, user: CurrentUser, update: ProfileUpdate
) -> Profile:
    return await service.update_profile(session, user=user, update=update)


@router.put("/profile/preferences")
async def update_preferences(
    session: SessionDependency, user: CurrentUser, update: PreferencesUpdate
) -> Profile:
    return await service.update_preferences(session, user=user, update=update)


@router.delete("/account", status_code=status.HTTP_204_NO_CONTENT)
async def delete_account(session: SessionDependency, user: CurrentUser) -> None:
    await service.delete_user(session, user=user)
