from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.accounts.models import CreatorProfile, User
from pitchfinch.brands.models import Brand, BrandEvent
from pitchfinch.brands.service import (
    BRAND_REFERENCE,
    select_directory_brands,
    select_visible_brands,
)
from pitchfinch.errors import NotFoundError
from pitchfinch.sparks.models import Spark
from pitchfinch.sparks.schemas import LockedSpark, PreviousWeek, SparkWeek, UnlockedSpark
from pitchfinch.sparks.weeks import get_week_start


def select_published_sparks() -> Select[Spark]:
    """Select the sparks that creators see, joined to `Brand`."""
    return (
        select_directory_brands()
        .join(Spark, Spark.brand_id == Brand.id)
        .where(Brand.is_active, ~Spark.is_hidden)
        .with_only_columns(Spark)
    )


async def get_spark_week(session: AsyncSession, *, user: User, day: date) -> SparkWeek:
    """Return the week that contains `day`, with the sparks in the user's niches first."""
    week_start = get_week_start(day)
    niches = await session.scalar(
        select(CreatorProfile.niches).where(CreatorProfile.user_id == user.id)
    )
    rows = await session.execute(
        select_spark_cards(user)
        .where(Spark.week_start == week_start)
        .order_by(Brand.category.not_in(niches or []), BrandEvent.event_date, Spark.id)
    )
    return SparkWeek(
        week_start=week_start,
        items=[build_spark_card(row) for row in rows],
        previous_weeks=await list_previous_weeks(session, week_start=week_start),
    )


def select_spark_cards(user: User) -> Select[*tuple[Any, ...]]:
    is_visible = select_visible_brands(user).where(Brand.id == Spark.brand_id).correlate(Spark)
    return (
        select_published_sparks()
        .join(BrandEvent, BrandEvent.id == Spark.event_id)
        .with_only_columns(
            Spark.id,
            Spark.why_now,
            BRAND_REFERENCE,
            Brand.category,
            Brand.pro_only_until.label("unlocks_at"),
            BrandEvent.type.label("event_type"),
            BrandEvent.headline,
            BrandEvent.event_date,
            (~is_visible.exists()).label("is_locked"),
        )
    )


def build_spark_card(row: Row[*tuple[Any, ...]]) -> UnlockedSpark | LockedSpark:
    return LockedSpark.model_validate(row) if row.is_locked else UnlockedSpark.model_validate(row)


async def list_previous_weeks(session: AsyncSession, *, week_start: date) -> list[PreviousWeek]:
    rows = await session.execute(
        select_published_sparks()
        .with_only_columns(Spark.week_start, func.count().label("spark_count"))
        .where(Spark.week_start < week_start)
        .group_by(Spark.week_start)
        .order_by(Spark.week_start.desc())
    )
    return [PreviousWeek.model_validate(row) for row in rows]


async def get_spark_event(session: AsyncSession, *, spark_id: UUID, brand_id: UUID) -> BrandEvent:
    """Hidden sparks are included, because a stored draft may still refer to one."""
    event = await session.scalar(
        select(BrandEvent)
        .join(Spark, Spark.event_id == BrandEvent.id)
        .where(Spark.id == spark_id, Spark.brand_id == brand_id)
    )
    if event is None:
        raise NotFoundError("sparkId is not a spark of this brand.")
    return event


async def get_spark(session: AsyncSession, *, spark_id: UUID) -> Spark:
    spark = await session.get(Spark, spark_id)
    if spark is None or spark.is_hidden:
        raise NotFoundError("The spark does not exist.")
    return spark


async def update_why_now(session: AsyncSession, *, spark_id: UUID, why_now: str) -> Spark:
    """`why_now` must already be valid as `schemas.WhyNow`."""
    spark = await get_spark(session, spark_id=spark_id)
    spark.why_now = why_now
    return spark


async def hide_spark(session: AsyncSession, *, spark_id: UUID) -> Spark:
    spark = await get_spark(session, spark_id=spark_id)
    spark.is_hidden = True
    return spark
