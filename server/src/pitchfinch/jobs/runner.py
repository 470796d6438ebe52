"""Executes a job run and publishes its progress to every worker through PostgreSQL."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from contextlib import suppress
from dataclasses import asdict, dataclass, field
from uuid import UUID

from sqlalchemy import Update, update
from sqlalchemy.exc import SQLAlchemyError

from pitchfinch.clock import get_current_time
from pitchfinch.database import SessionFactory
from pitchfinch.errors import DatabaseUnavailableError, DomainError
from pitchfinch.jobs.models import JobResult, JobRun, JobStatus

HEARTBEAT_INTERVAL_SECONDS = 0.5
UNEXPECTED_ERROR_MESSAGE = "The run stopped on an unexpected error. See the server log."

logger = logging.getLogger(__name__)


@dataclass
class JobProgress:
    """A job assigns these fields as it works. Each heartbeat stores them."""

    done_count: int = 0
    total_count: int = 0
    errors: list[str] = field(default_factory=list)


Job = Callable[[JobProgress], Awaitable[JobResult]]


async def execute_job_run(session_factory: SessionFactory, *, run_id: UUID, job: Job) -> JobRun:
    """Run `job` and return the finished run, which records any exception as an error.

    `job` must not block the event loop: without heartbeats the run counts as interrupted.
    """
    progress = JobProgress()
    finished = asyncio.Event()
    heartbeats = asyncio.create_task(send_heartbeats(session_factory, run_id, progress, finished))
    try:
        result = await call_job(job, progress)
    finally:
        finished.set()
        await heartbeats
    statement = build_progress_update(run_id, progress).values(
        status=JobStatus.FAILED if progress.errors else JobStatus.SUCCEEDED,
        result=result,
        finished_at=get_current_time(),
    )
    async with session_factory.begin() as session:
        return (await session.scalars(statement.returning(JobRun))).one()


async def call_job(job: Job, progress: JobProgress) -> JobResult | None:
    try:
        return await job(progress)
    except DomainError as error:
        progress.errors.append(str(error))
    except Exception:
        logger.exception("The job raised an unexpected exception.")
        progress.errors.append(UNEXPECTED_ERROR_MESSAGE)
    return None


def build_progress_update(run_id: UUID, progress: JobProgress) -> Update:
    return (
        update(JobRun)
        .where(JobRun.id == run_id)
        .values(**asdict(progress), heartbeat_at=get_current_time())
    )


async def send_heartbeats(
    session_factory: SessionFactory, run_id: UUID, progress: JobProgress, finished: asyncio.Event
) -> None:
    while True:
        with suppress(TimeoutError):
            await asyncio.wait_for(finished.wait(), HEARTBEAT_INTERVAL_SECONDS)
            return
        # A heartbeat that is lost to a database restart must not end the later ones.
        with suppress(DatabaseUnavailableError, SQLAlchemyError):
            async with session_factory.begin() as session:
                await session.execute(build_progress_update(run_id, progress))
