import asyncio

import pytest
import time_machine

from pitchfinch.errors import LimitExceededError
from pitchfinch.jobs import runner
from pitchfinch.jobs.errors import JobAlreadyRunningError
from pitchfinch.jobs.models import JobKind
from pitchfinch.jobs.runner import UNEXPECTED_ERROR_MESSAGE, execute_job_run
from pitchfinch.jobs.service import INTERRUPTED_MESSAGE, create_job_run, get_job_run, list_job_runs
from tests.support.times import get_time_from_now


@pytest.fixture
async def run_id(session_factory):
    async with session_factory.begin() as session:
        return await create_job_run(session, kind=JobKind.IMPORT)


async def test_second_run_of_the_same_kind_is_refused(session, run_id):
    with pytest.raises(JobAlreadyRunningError):
        await create_job_run(session, kind=JobKind.IMPORT)


async def test_run_of_another_kind_may_start(session, run_id):
    assert await create_job_run(session, kind=JobKind.SPARKS) != run_id


async def test_run_without_heartbeats_is_reported_as_interrupted(session, run_id):
    with time_machine.travel(get_time_from_now(seconds=21)):
        run = await get_job_run(session, run_id=run_id)

    assert (run.status, run.errors) == ("failed", [INTERRUPTED_MESSAGE])


async def test_run_without_heartbeats_does_not_block_the_next(session, run_id):
    with time_machine.travel(get_time_from_now(seconds=21)):
        await create_job_run(session, kind=JobKind.IMPORT)
        runs = await list_job_runs(session, kind=JobKind.IMPORT, limit=5)

    assert [run.status for run in runs] == ["running", "failed"]


async def test_progress_is_visible_to_another_session_during_the_run(
    session, session_factory, run_id, monkeypatch
):
    monkeypatch.setattr(runner, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    async def observe_own_progress(progress):
        progress.done_count, progress.total_count = 1, 4
        async with asyncio.timeout(30):
            while True:
                run = await get_job_run(session, run_id=run_id)
                if run.done_count:
                    return {"observed": [run.status, run.done_count, run.total_count]}

    run = await execute_job_run(session_factory, run_id=run_id, job=observe_own_progress)

    assert (run.status, run.result) == ("succeeded", {"observed": ["running", 1, 4]})


@pytest.mark.parametrize(
    ("error", "expected_message"),
    [
        (LimitExceededError("Too many rows."), "Too many rows."),
        (KeyError("lena@dewleaf.example"), UNEXPECTED_ERROR_MESSAGE),
    ],
)
async def test_exception_fails_the_run(session_factory, run_id, error, expected_message):
    async def raise_error(progress):
        raise error

    run = await execute_job_run(session_factory, run_id=run_id, job=raise_error)

    assert (run.status, run.errors) == ("failed", [expected_message])
