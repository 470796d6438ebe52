"""Decides which brand events become a week's sparks."""

from collections import Counter
from datetime import date, timedelta
from typing import Any

from sqlalchemy import Row, Select, exists
from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.brands.models import Brand, BrandEvent
from pitchfinch.brands.service import select_directory_brands
from pitchfinch.sparks.models import Spark
from pitchfinch.sparks.service import select_published_sparks
from pitchfinch.sparks.weeks import get_week_start

WEEKLY_SPARK_LIMIT = 10
WINDOW_BEFORE_RUN = timedelta(days=7)
WINDOW_AFTER_RUN = timedelta(days=21)

# A row with the columns that `list_candidates` selects.
Candidate = Row[*tuple[Any, ...]]


def select_qualifying_events(run_date: date) -> Select[BrandEvent]:
    """Select the events, joined to `Brand`, that a run on `run_date` may choose from."""
    return (
        select_directory_brands()
        .join(BrandEvent, BrandEvent.brand_id == Brand.id)
        .where(
            Brand.is_active,
            BrandEvent.event_date.between(
                run_date - WINDOW_BEFORE_RUN, run_date + WINDOW_AFTER_RUN
            ),
            ~exists().where(Spark.event_id == BrandEvent.id, Spark.is_hidden),
        )
        .with_only_columns(BrandEvent)
    )


async def list_candidates(session: AsyncSession, *, run_date: date) -> list[Candidate]:
    """Return the qualifying events of the brands that have no spark in the week yet."""
    brand_has_spark = exists().where(
        Spark.brand_id == Brand.id, Spark.week_start == get_week_start(run_date), ~Spark.is_hidden
    )
    rows = await session.execute(
        select_qualifying_events(run_date)
        .where(~brand_has_spark)
        .with_only_columns(
            BrandEvent.id.label("event_id"),
            BrandEvent.brand_id,
            BrandEvent.type.label("event_type"),
            BrandEvent.headline,
            BrandEvent.event_date,
            Brand.name.label("brand_name"),
            Brand.category,
            Brand.description,
            exists().where(Spark.event_id == BrandEvent.id).label("has_earlier_spark"),
        )
    )
    return list(rows)


async def choose_events(session: AsyncSession, *, run_date: date) -> list[Candidate]:
    """Return the events that top up the week of `run_date`, at most one per brand."""
    categories = await session.scalars(
        select_published_sparks()
        .with_only_columns(Brand.category)
        .where(Spark.week_start == get_week_start(run_date))
    )
    category_counts = Counter(categories)

    def get_sort_key(candidate: Candidate) -> tuple[Any, ...]:
        return (
            candidate.has_earlier_spark,
            category_counts[candidate.category],
            abs(candidate.event_date - run_date),
            candidate.event_id,
        )

    candidates = await list_candidates(session, run_date=run_date)
    chosen = []
    while candidates and category_counts.total() < WEEKLY_SPARK_LIMIT:
        best = min(candidates, key=get_sort_key)
        chosen.append(best)
        category_counts[best.category] += 1
        candidates = [other for other in candidates if other.brand_id != best.brand_id]
    return chosen
