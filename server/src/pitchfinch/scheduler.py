"""Recurring jobs. Every worker runs them, so each one tolerates concurrent runs."""

import logging
from contextlib import suppress

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from pitchfinch.ai.client import AiClient
from pitchfinch.clock import get_current_time
from pitchfinch.database import SessionFactory
from pitchfinch.entitlements.attempts import delete_expired_attempts, refund_stale_attempts
from pitchfinch.jobs.errors import JobAlreadyRunningError
from pitchfinch.sparks.job import is_weekly_job_due, run_weekly_job

logger = logging.getLogger(__name__)


async def run_weekly_job_if_due(session_factory: SessionFactory, ai_client: AiClient) -> None:
    async with session_factory() as session:
        if not await is_weekly_job_due(session):
            return
    with suppress(JobAlreadyRunningError):
        run = await run_weekly_job(session_factory, ai_client=ai_client)
        logger.info("Weekly job %s: result=%s errors=%s", run.status, run.result, run.errors)


async def clean_up_attempts(session_factory: SessionFactory) -> None:
    async with session_factory.begin() as session:
        await refund_stale_attempts(session)
    async with session_factory.begin() as session:
        await delete_expired_attempts(session)


def create_scheduler(session_factory: SessionFactory, ai_client: AiClient) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    # APScheduler loses a weekly trigger that falls into downtime. This one fires at start-up and
    # on every fifth minute, Monday 06:00 included, and the database says whether a run is due.
    scheduler.add_job(
        run_weekly_job_if_due,
        "cron",
        minute="*/5",
        args=(session_factory, ai_client),
        next_run_time=get_current_time(),
    )
    scheduler.add_job(
        clean_up_attempts,
        "interval",
        seconds=15,
        args=(session_factory,),
        next_run_time=get_current_time(),
    )
    return scheduler
