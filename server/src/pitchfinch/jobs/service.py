"""Starts and reads job runs. `runner.py` executes them."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.clock import get_current_time
from pitchfinch.errors import NotFoundError
from pitchfinch.jobs.errors import JobAlreadyRunningError
from pitchfinch.jobs.models import JobKind, JobRun, JobStatus

HEARTBEAT_TIMEOUT = timedelta(seconds=20)
INTERRUPTED_MESSAGE = "The run was interrupted before it finished."


async def fail_interrupted_runs(session: AsyncSession) -> None:
    """Mark the runs whose process has stopped sending heartbeats as failed."""
    await session.execute(
        update(JobRun)
        .where(
            JobRun.status == JobStatus.RUNNING,
            JobRun.heartbeat_at < get_current_time() - HEARTBEAT_TIMEOUT,
        )
        .values(
            status=JobStatus.FAILED, errors=[INTERRUPTED_MESSAGE], finished_at=JobRun.heartbeat_at
        )
    )


async def create_job_run(session: AsyncSession, *, kind: JobKind) -> UUID:
    """Register a run, to be passed to `execute_job_run` once `session` has committed.

    Raises `JobAlreadyRunningError` while any worker executes a run of the same `kind`.
    """
    await fail_interrupted_runs(session)
    run_id: UUID | None = await session.scalar(
        insert(JobRun).values(kind=kind).on_conflict_do_nothing().returning(JobRun.id)
    )
    if run_id is None:
        raise JobAlreadyRunningError(f"Another {kind} job is already running.")
    return run_id


async def get_job_run(session: AsyncSession, *, run_id: UUID) -> JobRun:
    await fail_interrupted_runs(session)
    run = await session.get(JobRun, run_id, populate_existing=True)
    if run is None:
        raise NotFoundError("The job run does not exist.")
    return run


async def list_job_runs(session: AsyncSession, *, kind: JobKind, limit: int) -> Sequence[JobRun]:
    """Return the newest runs first."""
    await fail_interrupted_runs(session)
    runs = await session.scalars(
        select(JobRun).where(JobRun.kind == kind).order_by(JobRun.started_at.desc()).limit(limit)
    )
    return runs.all()


async def has_successful_run(session: AsyncSession, *, kind: JobKind, since: datetime) -> bool:
    condition = exists().where(
        JobRun.kind == kind, JobRun.status == JobStatus.SUCCEEDED, JobRun.started_at >= since
    )
    return (await session.scalars(select(condition))).one()
