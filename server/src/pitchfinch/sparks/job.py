"""The weekly job, which tops up the current week's sparks."""

from datetime import date
from functools import partial
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.ai.client import AiClient, generate_reply
from pitchfinch.ai.errors import AiError
from pitchfinch.brands.models import BrandEvent
from pitchfinch.clock import get_current_date, get_current_time
from pitchfinch.database import SessionFactory
from pitchfinch.jobs.models import JobKind, JobResult, JobRun
from pitchfinch.jobs.runner import JobProgress, execute_job_run
from pitchfinch.jobs.service import create_job_run, has_successful_run
from pitchfinch.sparks.models import Spark
from pitchfinch.sparks.prompts import build_why_now_prompt, parse_why_now
from pitchfinch.sparks.selection import (
    WEEKLY_SPARK_LIMIT,
    Candidate,
    choose_events,
    select_qualifying_events,
)
from pitchfinch.sparks.service import select_published_sparks
from pitchfinch.sparks.weeks import get_scheduled_run_time, get_week_start

SPARK_INSERT_LOCK_KEY = 1


async def is_weekly_job_due(session: AsyncSession) -> bool:
    """The job is due from Monday 06:00 UTC until one run succeeds."""
    scheduled_time = get_scheduled_run_time(get_current_date())
    if get_current_time() < scheduled_time:
        return False
    return not await has_successful_run(session, kind=JobKind.SPARKS, since=scheduled_time)


async def run_weekly_job(session_factory: SessionFactory, *, ai_client: AiClient) -> JobRun:
    """Create a run and execute it. Raises `JobAlreadyRunningError` during another run."""
    async with session_factory.begin() as session:
        run_id = await create_job_run(session, kind=JobKind.SPARKS)
    return await execute_weekly_job(session_factory, ai_client=ai_client, run_id=run_id)


async def execute_weekly_job(
    session_factory: SessionFactory, *, ai_client: AiClient, run_id: UUID
) -> JobRun:
    """Execute the committed run `run_id`. Its result has `week_start` and `created_count`."""
    job = partial(generate_sparks, session_factory, ai_client)
    return await execute_job_run(session_factory, run_id=run_id, job=job)


async def generate_sparks(
    session_factory: SessionFactory, ai_client: AiClient, progress: JobProgress
) -> JobResult:
    run_date = get_current_date()
    async with session_factory() as session:
        candidates = await choose_events(session, run_date=run_date)
    progress.total_count = len(candidates)
    created_count = 0
    for candidate in candidates:
        prompt = build_why_now_prompt(candidate)
        try:
            why_now = await generate_reply(ai_client, prompt=prompt, parse_reply=parse_why_now)
        except AiError as error:
            progress.errors.append(f"{candidate.brand_name}: {error}")
        else:
            async with session_factory.begin() as session:
                created_count += await store_spark(
                    session, run_date=run_date, candidate=candidate, why_now=why_now
                )
        progress.done_count += 1
    return {"week_start": get_week_start(run_date).isoformat(), "created_count": created_count}


async def store_spark(
    session: AsyncSession, *, run_date: date, candidate: Candidate, why_now: str
) -> bool:
    """Return False if the week filled up, or the event changed, during the model call."""
    # A run that missed its heartbeats can overlap the next one, so the limit needs its own lock.
    await session.execute(select(func.pg_advisory_xact_lock(SPARK_INSERT_LOCK_KEY)))
    week_start = get_week_start(run_date)
    spark_count = await session.scalars(
        select_published_sparks()
        .with_only_columns(func.count(Spark.id))
        .where(Spark.week_start == week_start)
    )
    event = await session.scalar(
        select_qualifying_events(run_date).where(BrandEvent.id == candidate.event_id)
    )
    if event is None or spark_count.one() >= WEEKLY_SPARK_LIMIT:
        return False
    spark_id = await session.scalar(
        insert(Spark)
        .values(week_start=week_start, brand_id=event.brand_id, event_id=event.id, why_now=why_now)
        .on_conflict_do_nothing()
        .returning(Spark.id)
    )
    return spark_id is not None
