from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import Result, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.accounts.models import User
from pitchfinch.brands.models import Brand
from pitchfinch.brands.service import REFERENCE_COLUMNS
from pitchfinch.database import convert_to_dicts
from pitchfinch.pipeline import schemas
from pitchfinch.pipeline.edits import apply_deletion, apply_update
from pitchfinch.pipeline.errors import EntryDeletedError
from pitchfinch.pipeline.models import PipelineEntry, StageChange
from pitchfinch.pipeline.mutations import apply_mutation_once


def select_entries_with_history(user: User) -> Select[*tuple[Any, ...]]:
    """Select one row per stage change, so that an entry and its history share a snapshot."""
    return (
        select(
            *REFERENCE_COLUMNS,
            PipelineEntry.stage,
            PipelineEntry.note,
            PipelineEntry.deal_value,
            PipelineEntry.currency,
            PipelineEntry.sent_pitch_id,
            PipelineEntry.sent_pitch_updated_at,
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


def group_rows_by_entry(result: Result[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    """A row has the fields of a brand, an entry and a stage change. Each schema takes its own."""
    entries_by_brand_id: dict[UUID, dict[str, Any]] = {}
    for row in convert_to_dicts(result):
        if row["id"] not in entries_by_brand_id:
            entries_by_brand_id[row["id"]] = row | {"brand": row, "stage_changes": []}
        entries_by_brand_id[row["id"]]["stage_changes"].append(row)
    return list(entries_by_brand_id.values())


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
    return schemas.PipelineEntry.model_validate(entries[0])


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
