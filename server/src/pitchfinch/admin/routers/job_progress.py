"""Streams a run's progress from PostgreSQL, whichever worker executes the run."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status

from pitchfinch.admin.dependencies import SessionFactoryDependency
from pitchfinch.admin.security import authenticate_curator
from pitchfinch.database import SessionFactory
from pitchfinch.errors import DomainError
from pitchfinch.jobs.models import JobRun, JobStatus
from pitchfinch.jobs.service import get_job_run

POLL_INTERVAL_SECONDS = 0.25

router = APIRouter()


@router.websocket("/runs/{run_id}/progress")
async def stream_progress(
    websocket: WebSocket, session_factory: SessionFactoryDependency, run_id: UUID
) -> None:
    run = await load_run(websocket, session_factory, run_id)
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        await send_progress(websocket, run)
        while run.status is JobStatus.RUNNING:
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
            run = await load_run(websocket, session_factory, run_id)
            await send_progress(websocket, run)
        await websocket.close()


async def load_run(websocket: WebSocket, session_factory: SessionFactory, run_id: UUID) -> JobRun:
    """Each poll has its own session, so an open socket holds no connection and obeys a sign-out."""
    try:
        async with session_factory.begin() as session:
            await authenticate_curator(session, websocket)
            return await get_job_run(session, run_id=run_id)
    except DomainError as error:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, error.code) from None


async def send_progress(websocket: WebSocket, run: JobRun) -> None:
    await websocket.send_json(
        {"status": run.status, "doneCount": run.done_count, "totalCount": run.total_count}
    )
