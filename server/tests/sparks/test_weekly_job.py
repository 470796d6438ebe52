import asyncio
from datetime import UTC, datetime, timedelta
from functools import partial

import pytest
import time_machine
from sqlalchemy import select

from pitchfinch.jobs.models import JobKind
from pitchfinch.jobs.runner import JobProgress
from pitchfinch.jobs.service import create_job_run
from pitchfinch.scheduler import create_scheduler, run_weekly_job_if_due
from pitchfinch.sparks.job import generate_sparks, run_weekly_job
from pitchfinch.sparks.models import Spark
from tests.support.ai import STUB_WHY_NOW
from tests.support.api import list_items
from tests.support.factories import create_brand, create_event

MONDAY_0600 = datetime(2030, 1, 7, 6, tzinfo=UTC)


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(MONDAY_0600) as traveller:
        yield traveller


@pytest.fixture
def run_job(session_factory, ai_client):
    return partial(run_weekly_job, session_factory, ai_client=ai_client)


@pytest.fixture
def run_job_if_due(session_factory, ai_client):
    return partial(run_weekly_job_if_due, session_factory, ai_client)


async def create_events(session, event_count):
    return [await create_event(session, await create_brand(session)) for _ in range(event_count)]


async def list_spark_brand_ids(session):
    return (await session.scalars(select(Spark.brand_id))).all()


async def test_run_publishes_ten_sparks_for_the_current_week(session, client, run_job):
    await create_events(session, 12)

    run = await run_job()

    assert [item["whyNow"] for item in await list_items(client, "/sparks")] == [STUB_WHY_NOW] * 10
    assert (run.status, run.done_count, run.total_count) == ("succeeded", 10, 10)


async def test_prompt_gives_no_basis_for_relative_dates(session, run_job, stub_ai):
    await create_events(session, 1)

    await run_job()

    assert stub_ai.get_last_facts().keys() == {"brand", "event"}
    assert "Never use relative time" in stub_ai.get_last_instructions()


async def test_rerun_tops_up_the_week(session, run_job):
    await create_events(session, 4)
    await run_job()
    await create_events(session, 8)

    run = await run_job()

    assert run.result == {"week_start": "2030-01-07", "created_count": 6}


async def test_failed_ai_call_does_not_stop_the_others(session, run_job, stub_ai):
    await create_events(session, 3)
    stub_ai.queue_error()

    run = await run_job()

    assert (run.status, run.result["created_count"]) == ("failed", 2)
    assert run.errors == ["Dewleaf Skin: The AI provider responded with status 500."]


async def test_overlapping_runs_with_different_choices_store_ten_distinct_sparks(
    session, session_factory, ai_client, stub_ai
):
    stub_ai.pause()
    runs = []
    for run_count in (1, 2):
        await create_events(session, 12)
        runs.append(asyncio.create_task(generate_sparks(session_factory, ai_client, JobProgress())))
        await stub_ai.wait_for_requests(run_count)

    stub_ai.resume()
    await asyncio.gather(*runs)

    brand_ids = await list_spark_brand_ids(session)
    assert len(brand_ids) == len(set(brand_ids)) == 10


async def test_two_workers_share_one_scheduled_run(session, run_job_if_due, stub_ai):
    await create_events(session, 12)

    await asyncio.gather(run_job_if_due(), run_job_if_due())

    assert len(await list_spark_brand_ids(session)) == len(stub_ai.requests) == 10


async def test_event_deleted_during_the_model_call_is_skipped(session, run_job, stub_ai):
    [event] = await create_events(session, 1)
    stub_ai.pause()
    job = asyncio.create_task(run_job())
    await stub_ai.wait_for_requests()

    await session.delete(event)
    await session.commit()
    stub_ai.resume()

    run = await job
    assert (run.status, run.result["created_count"]) == ("succeeded", 0)


@pytest.mark.parametrize(
    ("offset", "expected_count"),
    [(timedelta(minutes=-1), 0), (timedelta(0), 1), (timedelta(days=6), 1)],
)
async def test_job_is_due_from_monday_0600(session, run_job_if_due, clock, offset, expected_count):
    await create_events(session, 1)
    clock.shift(offset)

    await run_job_if_due()

    assert len(await list_spark_brand_ids(session)) == expected_count


async def test_automatic_runs_stop_after_a_success(session, run_job_if_due):
    await run_job_if_due()
    await create_events(session, 1)

    await run_job_if_due()

    assert await list_spark_brand_ids(session) == []


async def test_job_is_due_again_the_next_monday(session, run_job_if_due, clock):
    await run_job_if_due()
    clock.shift(timedelta(weeks=1))
    await create_events(session, 1)

    await run_job_if_due()

    assert len(await list_spark_brand_ids(session)) == 1


async def test_automatic_run_repeats_after_a_failure(session, run_job_if_due, stub_ai):
    await create_events(session, 2)
    stub_ai.queue_error()
    await run_job_if_due()

    await run_job_if_due()

    assert len(await list_spark_brand_ids(session)) == 2


async def test_automatic_run_replaces_an_interrupted_one(session, run_job_if_due, clock):
    await create_job_run(session, kind=JobKind.SPARKS)
    await create_events(session, 1)
    clock.shift(timedelta(minutes=5))

    await run_job_if_due()

    assert len(await list_spark_brand_ids(session)) == 1


def get_weekly_scheduler_job(session_factory, ai_client):
    jobs = create_scheduler(session_factory, ai_client).get_jobs()
    return next(job for job in jobs if job.func is run_weekly_job_if_due)


def test_scheduler_fires_on_monday_at_0600(session_factory, ai_client):
    trigger = get_weekly_scheduler_job(session_factory, ai_client).trigger

    assert trigger.get_next_fire_time(None, MONDAY_0600 - timedelta(minutes=1)) == MONDAY_0600


def test_scheduler_catches_up_at_start(session_factory, ai_client):
    wednesday = MONDAY_0600 + timedelta(days=2, minutes=1)

    with time_machine.travel(wednesday, tick=False):
        assert get_weekly_scheduler_job(session_factory, ai_client).next_run_time == wednesday
