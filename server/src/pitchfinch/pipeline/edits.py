"""Writes to a pipeline. The caller holds the user's lock."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.accounts.models import User
from pitchfinch.brands.models import Brand
from pitchfinch.brands.service import get_visible_brand
from pitchfinch.clock import get_current_time
from pitchfinch.errors import LimitExceededError
from pitchfinch.pipeline.errors import EntryChangedError, EntryDeletedError
from pitchfinch.pipeline.merge import merge_update
from pitchfinch.pipeline.models import PipelineDeletion, PipelineEntry, Stage, StageChange
from pitchfinch.pipeline.schemas import PipelineEntryUpdate
from pitchfinch.pitches.service import get_brand_pitch

PIPELINE_ENTRY_LIMIT = 10_000


def clamp_edit_time(updated_at: datetime) -> datetime:
    """Without the clamp, a phone with a fast clock would win against every later edit."""
    return min(updated_at, get_current_time()).astimezone(UTC)


async def find_entry(session: AsyncSession, *, user: User, brand_id: UUID) -> PipelineEntry | None:
    return await session.scalar(select(PipelineEntry).filter_by(user_id=user.id, brand_id=brand_id))


async def apply_update(
    session: AsyncSession, *, user: User, brand_id: UUID, update: PipelineEntryUpdate
) -> None:
    edited_at = clamp_edit_time(update.updated_at)
    deletion = await session.get(PipelineDeletion, (user.id, brand_id))
    if deletion and edited_at <= deletion.deleted_at:
        raise EntryDeletedError("The entry was deleted at or after updatedAt.")
    if update.sent_pitch_id:
        await get_brand_pitch(session, user=user, brand_id=brand_id, pitch_id=update.sent_pitch_id)
    entry = await find_entry(session, user=user, brand_id=brand_id)
    previous_stage = entry.stage if entry else None
    if entry is None:
        entry = await create_entry(session, user=user, brand_id=brand_id, created_at=edited_at)
    merge_update(entry, update, edited_at=edited_at)
    await session.flush()
    if entry.stage != previous_stage:
        await record_stage_change(
            session, entry=entry, from_stage=previous_stage, edited_at=edited_at
        )


async def create_entry(
    session: AsyncSession, *, user: User, brand_id: UUID, created_at: datetime
) -> PipelineEntry:
    await get_visible_brand(session, user=user, brand_id=brand_id)
    entry_count = await session.scalars(
        select(func.count()).where(PipelineEntry.user_id == user.id)
    )
    if entry_count.one() >= PIPELINE_ENTRY_LIMIT:
        raise LimitExceededError(f"The limit is {PIPELINE_ENTRY_LIMIT:,} pipeline entries.")
    entry = PipelineEntry(
        user_id=user.id,
        brand_id=brand_id,
        stage=Stage.SAVED,
        follow_up_count=0,
        created_at=created_at,
        updated_at=created_at,
    )
    session.add(entry)
    return entry


async def record_stage_change(
    session: AsyncSession, *, entry: PipelineEntry, from_stage: Stage | None, edited_at: datetime
) -> None:
    history = await session.execute(
        select(func.count(), func.max(StageChange.at)).where(StageChange.entry_id == entry.id)
    )
    change_count, last_changed_at = history.one()
    session.add(
        StageChange(
            entry_id=entry.id,
            sequence_number=change_count,
            from_stage=from_stage,
            to_stage=entry.stage,
            at=max(edited_at, last_changed_at or edited_at),
        )
    )


async def apply_deletion(
    session: AsyncSession, *, user: User, brand_id: UUID, updated_at: datetime
) -> None:
    deleted_at = clamp_edit_time(updated_at)
    if entry := await find_entry(session, user=user, brand_id=brand_id):
        if entry.updated_at > deleted_at:
            raise EntryChangedError("The entry has an edit later than updatedAt.")
        await session.delete(entry)
    # Recorded without an entry too, since the edit that creates it may arrive later.
    # Selecting from `brands` inserts nothing for an unknown `brand_id`.
    tombstone = select(literal(user.id), Brand.id, literal(deleted_at)).where(Brand.id == brand_id)
    await session.execute(
        insert(PipelineDeletion)
        .from_select(["user_id", "brand_id", "deleted_at"], tombstone)
        .on_conflict_do_update(
            index_elements=[PipelineDeletion.user_id, PipelineDeletion.brand_id],
            set_={"deleted_at": deleted_at},
            where=PipelineDeletion.deleted_at < deleted_at,
        )
    )
