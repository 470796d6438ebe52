"""Reads sparks, and the events that may become sparks, as curators see them."""

from collections.abc import Sequence
from datetime import date, timedelta

from sqlalchemy import Row, func
from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.brands.models import Brand, BrandEvent
from pitchfinch.clock import get_current_time
from pitchfinch.curators.pages import Page, fetch_page
from pitchfinch.curators.schemas import ListQuery
from pitchfinch.jobs.models import JobKind, JobRun
from pitchfinch.jobs.service import list_job_runs
from pitchfinch.sparks.models import Spark
from pitchfinch.sparks.selection import select_qualifying_events
from pitchfinch.sparks.service import select_published_sparks
from pitchfinch.sparks.weeks import get_scheduled_run_time


def get_next_run_date() -> date:
    now = get_current_time()
    run_time = get_scheduled_run_time(now.date())
    return (run_time if now < run_time else run_time + timedelta(weeks=1)).date()


async def list_sparks(
    session: AsyncSession, *, week_start: date
) -> Sequence[Row[Spark, Brand, BrandEvent]]:
    rows = await session.execute(
        select_published_sparks()
        .join(BrandEvent, BrandEvent.id == Spark.event_id)
        .with_only_columns(Spark, Brand, BrandEvent)
        .where(Spark.week_start == week_start)
        .order_by(BrandEvent.event_date, Spark.id)
    )
    return rows.all()


async def list_qualifying_events(
    session: AsyncSession, *, run_date: date, query: ListQuery
) -> Page:
    """Each row is an event and its brand."""
    return await fetch_page(
        session,
        statement=select_qualifying_events(run_date).add_columns(Brand),
        sort_columns=(BrandEvent.event_date, BrandEvent.id),
        query=query,
    )


async def count_qualifying_events(session: AsyncSession, *, run_date: date) -> int:
    statement = select_qualifying_events(run_date).with_only_columns(func.count(BrandEvent.id))
    return (await session.scalars(statement)).one()


async def find_last_run(session: AsyncSession) -> JobRun | None:
    runs = await list_job_runs(session, kind=JobKind.SPARKS, limit=1)
    return runs[0] if runs else None
