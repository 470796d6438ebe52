from collections.abc import Iterable
from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.accounts.models import User
from pitchfinch.brands.models import Brand
from pitchfinch.brands.service import BRAND_REFERENCE
from pitchfinch.pipeline import schemas
from pitchfinch.pipeline.edits import apply_deletion, apply_update
from pitchfinch.pipeline.errors import EntryDeletedError
from pitchfinch.pipeline.models import PipelineEntry, StageChange
from pitchfinch.pipeline.mutations import apply_mutation_once


def select_entries_with_history(user: User) -> Select[*tuple[Any, ...]]:
    """Select one row per stage change, so that an entry and its history share a snapshot."""
    return (
        select(
            PipelineEntry.id,
            BRAND_REFERENCE,
            PipelineEntry.stage,
            PipelineEntry.note,
            PipelineEntry.deal_value,
            PipelineEntry.currency,
            PipelineEntry.sent_pitch_id,
            PipelineEntry.archive_reason,
            PipelineEntry.follow_up_count,
            PipelineEntry.last_follow_up_at,
            PipelineEntry.created_at,
            PipelineEntry.updated_at,
            StageChange.from_stage,
            StageChange.to_stage,
            StageChange.at,
        )
        .join(Brand, Brand.id == PipelineEntry.brand_id)
        .join(StageChange, StageChange.entry_id == PipelineEntry.id)
        .where(PipelineEntry.user_id == user.id)
        .order_by(PipelineEntry.updated_at.desc(), PipelineEntry.id, StageChange.sequence_number)
    )


def group_rows_by_entry(rows: Iterable[Row[*tuple[Any, ...]]]) -> list[schemas.PipelineEntry]:
    entries: dict[UUID, schemas.PipelineEntry] = {}
    for row in rows:
        if row.id not in entries:
            values = row._asdict() | {"brand": row.brand._asdict(), "stage_changes": []}
            entries[row.id] = schemas.PipelineEntry.model_validate(values)
        change = schemas.StageChange(from_stage=row.from_stage, to_stage=row.to_stage, at=row.at)
        entries[row.id].stage_changes.append(change)
    return list(entries.values())


async def get_pipeline(session: AsyncSession, *, user: User) -> schemas.Pipeline:
    """Return every entry, archived ones and those of hidden brands included."""
    rows = await session.execute(select_entries_with_history(user))
    return schemas.Pipeline(items=group_rows_by_entry(rows))


async def update_entry(
    session: AsyncSession, *, user: User, brand_id: UUID, update: schemas.PipelineEntryUpdate
) -> schemas.PipelineEntry:
    await apply_mutation_once(
        session,
        user=user,
        mutation_id=update.mutation_id,
        apply_edit=partial(apply_update, session, user=user, brand_id=brand_id, update=update),
    )
    rows = await session.execute(
        select_entries_with_history(user).where(PipelineEntry.brand_id == brand_id)
    )
    entries = group_rows_by_entry(rows)
    if not entries:
        raise EntryDeletedError("The entry was deleted after this mutationId was applied.")
    return entries[0]


async def delete_entry(
    session: AsyncSession, *, user: User, brand_id: UUID, deletion: schemas.PipelineEntryDeletion
) -> None:
    await apply_mutation_once(
        session,
        user=user,
        mutation_id=deletion.mutation_id,
        apply_edit=partial(
            apply_deletion, session, user=user, brand_id=brand_id, updated_at=deletion.updated_at
        ),
    )
