"""Bulk-creates pipeline entries, to try the app with a large pipeline."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.brands.models import Brand
from pitchfinch.brands.normalization import normalize_search_text
from pitchfinch.categories import Category
from pitchfinch.clock import get_current_time
from pitchfinch.pipeline.models import PipelineEntry, Stage, StageChange

Values = dict[str, Any]


def build_brand_values(index: int, created_at: datetime) -> Values:
    name = f"Sample Brand {index + 1:05}"
    return {
        "id": uuid4(),
        "name": name,
        "search_name": normalize_search_text(name),
        "category": list(Category)[index % len(Category)],
        "open_since": created_at.date(),
        # An inactive brand stays out of the directory, and its entry stays editable.
        "is_active": False,
    }


def build_entry_values(index: int, created_at: datetime) -> Values:
    return {
        "id": uuid4(),
        "stage": list(Stage)[index % len(Stage)],
        "note": f"Ask about the spring campaign and usage rights ({index + 1}).",
        "created_at": created_at,
        "updated_at": created_at,
    }


def build_stage_change_values(entry: Values) -> Values:
    return {
        "entry_id": entry["id"],
        "sequence_number": 0,
        "to_stage": entry["stage"],
        "at": entry["created_at"],
    }


async def create_sample_entries(session: AsyncSession, *, user_id: UUID, entry_count: int) -> None:
    now = get_current_time()
    brands, entries = [], []
    for index in range(entry_count):
        created_at = now - timedelta(seconds=index + 1)
        brand = build_brand_values(index, created_at)
        brands.append(brand)
        entries.append(
            build_entry_values(index, created_at) | {"user_id": user_id, "brand_id": brand["id"]}
        )
    await session.execute(insert(Brand), brands)
    await session.execute(insert(PipelineEntry), entries)
    await session.execute(insert(StageChange), [build_stage_change_values(e) for e in entries])
