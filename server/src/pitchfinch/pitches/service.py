from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.accounts.models import User
from pitchfinch.brands.models import Brand
from pitchfinch.brands.service import BRAND_REFERENCE
from pitchfinch.cursors import PAGE_SIZE
from pitchfinch.database import convert_to_dicts
from pitchfinch.errors import NotFoundError
from pitchfinch.pitches import schemas
from pitchfinch.pitches.models import Pitch

USER_PITCHES = (
    select(Pitch)
    .where(Pitch.user_id == bindparam("author_id"))
    .order_by(Pitch.created_at.desc(), Pitch.id.desc())
)
LATEST_VERSION = USER_PITCHES.where(
    Pitch.brand_id == bindparam("brand_id"),
    Pitch.follow_up_to_pitch_id.is_not_distinct_from(bindparam("follow_up_to_pitch_id")),
).limit(1)


def select_user_pitches(user: User) -> Select[Pitch]:
    """Select the pitches of `user`, newest first, also of brands that are now hidden."""
    return USER_PITCHES.params(author_id=user.id)


def select_pitch_responses(user: User) -> Select[*tuple[Any, ...]]:
    return (
        select_user_pitches(user)
        .join(Brand, Brand.id == Pitch.brand_id)
        .with_only_columns(
            Pitch.id,
            BRAND_REFERENCE,
            Pitch.angle,
            Pitch.tone,
            Pitch.subject,
            Pitch.body,
            Pitch.created_at,
            Pitch.follow_up_to_pitch_id,
        )
    )


async def list_pitches(
    session: AsyncSession, *, user: User, filters: schemas.PitchFilter
) -> schemas.PitchPage:
    statement = select_pitch_responses(user).limit(PAGE_SIZE + 1)
    if filters.brand_id:
        statement = statement.where(Pitch.brand_id == filters.brand_id)
    if filters.cursor:
        cursor = schemas.PitchCursor.decode(filters.cursor)
        statement = statement.where(
            tuple_(Pitch.created_at, Pitch.id) < (cursor.created_at, cursor.id)
        )
    rows = convert_to_dicts(await session.execute(statement))
    next_cursor = schemas.PitchCursor.encode_next_page(rows)
    return schemas.PitchPage(items=rows[:PAGE_SIZE], next_cursor=next_cursor)


async def get_brand_pitch(
    session: AsyncSession, *, user: User, brand_id: UUID, pitch_id: UUID
) -> Pitch:
    pitch = await session.scalar(
        select_user_pitches(user).where(Pitch.id == pitch_id, Pitch.brand_id == brand_id)
    )
    if pitch is None:
        raise NotFoundError("The pitch does not exist or belongs to another brand.")
    return pitch


async def find_latest_version(
    session: AsyncSession, *, user: User, request: schemas.GenerationRequest
) -> Pitch | None:
    """Return the newest pitch that `request` would regenerate."""
    parameters = request.model_dump(include={"brand_id", "follow_up_to_pitch_id"})
    return await session.scalar(LATEST_VERSION, parameters | {"author_id": user.id})


async def update_pitch(
    session: AsyncSession, *, user: User, pitch_id: UUID, update: schemas.PitchUpdate
) -> schemas.Pitch:
    pitch = await session.scalar(
        select_user_pitches(user).where(Pitch.id == pitch_id).with_for_update(key_share=True)
    )
    if pitch is None:
        raise NotFoundError("The pitch does not exist.")
    pitch.subject = update.subject
    pitch.body = update.body
    result = await session.execute(select_pitch_responses(user).where(Pitch.id == pitch_id))
    return schemas.Pitch.model_validate(result.one())
