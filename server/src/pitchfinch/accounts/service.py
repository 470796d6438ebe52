from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.accounts.models import CreatorProfile, User
from pitchfinch.accounts.schemas import PreferencesUpdate, Profile, ProfileUpdate

# Built once, because nearly every request executes them.
USER_BY_ID = select(User).where(User.id == bindparam("user_id"))
LOCK_USER = USER_BY_ID.with_only_columns(User.id).with_for_update(key_share=True)
PROFILE_BY_USER_ID = (
    select(CreatorProfile)
    .where(CreatorProfile.user_id == bindparam("user_id"))
    .execution_options(populate_existing=True)
)


async def find_user(session: AsyncSession, *, user_id: UUID) -> User | None:
    return await session.scalar(USER_BY_ID, {"user_id": user_id})


async def get_or_create_user(session: AsyncSession, *, google_sub: str) -> User:
    # The no-op update makes RETURNING yield the existing row, also under concurrent sign-ins.
    statement = (
        insert(User)
        .values(google_sub=google_sub)
        .on_conflict_do_update(index_elements=[User.google_sub], set_={"google_sub": google_sub})
        .returning(User)
    )
    return (await session.scalars(statement)).one()


async def lock_user(session: AsyncSession, *, user: User) -> None:
    """Serialize the transactions of `user` that check a limit or an ordering before they write."""
    await session.execute(LOCK_USER, {"user_id": user.id})


async def get_profile(session: AsyncSession, *, user: User) -> Profile:
    stored = await session.scalar(PROFILE_BY_USER_ID, {"user_id": user.id})
    fields = stored or CreatorProfile(niches=[], niche_text="", platforms=[], bio="")
    return Profile(
        user_id=user.id,
        is_onboarded=stored is not None,
        notifications_on=user.notifications_on,
        theme=user.theme,
        display_name=user.display_name,
        niches=fields.niches,
        niche_text=fields.niche_text,
        platforms=fields.platforms,
        engagement_rate=fields.engagement_rate,
        bio=fields.bio,
        portfolio_url=fields.portfolio_url,
    )


async def update_profile(session: AsyncSession, *, user: User, update: ProfileUpdate) -> Profile:
    user.display_name = update.display_name
    values = update.model_dump(exclude={"display_name"})
    await session.execute(
        insert(CreatorProfile)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=[CreatorProfile.user_id], set_=values)
    )
    return await get_profile(session, user=user)


async def update_preferences(
    session: AsyncSession, *, user: User, update: PreferencesUpdate
) -> Profile:
    user.notifications_on = update.notifications_on
    user.theme = update.theme
    return await get_profile(session, user=user)


async def delete_user(session: AsyncSession, *, user: User) -> None:
    """Delete `user` and, through `ON DELETE CASCADE`, every row that references them."""
    await session.execute(delete(User).where(User.id == user.id))
