from sqlalchemy import func, select, update

from dev.polling import wait_until
from pitchfinch.jobs.models import JobRun


async def count_rows(session, model, *conditions):
    return await session.scalar(select(func.count()).select_from(model).where(*conditions))


async def wait_for_job_run(session, *conditions):
    await wait_until(lambda: count_rows(session, JobRun, *conditions))


async def move_to_past(session, column, duration):
    """Make every row older than `duration`, so that the test need not wait that long."""
    await session.execute(update(column.class_).values({column: column - duration}))
    await session.commit()


async def kill_process(process):
    process.kill()
    await process.wait()
