"""The WebSocket is served by a second application, which shares only the database."""

import asyncio
import json
import socket

import pytest
import uvicorn
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosedError, InvalidStatus

from dev.identity import FakeIdentityVerifier
from pitchfinch.app import Services, create_app
from pitchfinch.jobs.models import JobKind
from pitchfinch.jobs.service import create_job_run
from pitchfinch.sparks.job import execute_weekly_job
from tests.admin.browser import COOKIE_NAME
from tests.support.factories import create_event


@pytest.fixture
async def run_id(session):
    run_id = await create_job_run(session, kind=JobKind.SPARKS)
    await session.commit()
    return run_id


@pytest.fixture
async def progress_url(app, ai_client, run_id):
    second_app = create_app(app.state.settings, Services(FakeIdentityVerifier(), ai_client))
    server = uvicorn.Server(uvicorn.Config(second_app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        serving = asyncio.create_task(server.serve([listener]))
        yield f"ws://127.0.0.1:{listener.getsockname()[1]}/admin/runs/{run_id}/progress"
        server.should_exit = True
        await serving
    await second_app.state.engine.dispose()


def open_socket(url, headers):
    return connect(url, additional_headers=headers, proxy=None)


def get_cookie_headers(browser):
    return {"Cookie": f"{COOKIE_NAME}={browser.client.cookies[COOKIE_NAME]}"}


async def test_progress_streams_until_the_run_finishes(
    browser, session, session_factory, ai_client, brand, run_id, progress_url
):
    await create_event(session, brand)

    async with open_socket(progress_url, get_cookie_headers(browser)) as websocket:
        await execute_weekly_job(session_factory, ai_client=ai_client, run_id=run_id)
        messages = [json.loads(message) async for message in websocket]

    assert messages[0] == {"status": "running", "doneCount": 0, "totalCount": 0}
    assert messages[-1] == {"status": "succeeded", "doneCount": 1, "totalCount": 1}


async def test_socket_requires_sign_in(progress_url):
    with pytest.raises(InvalidStatus, match="403"):
        await open_socket(progress_url, {})


async def test_creator_token_does_not_open_the_socket(client, progress_url):
    with pytest.raises(InvalidStatus, match="403"):
        await open_socket(progress_url, {"Authorization": client.headers["Authorization"]})


async def test_sign_out_closes_an_open_socket(browser, progress_url):
    async with open_socket(progress_url, get_cookie_headers(browser)) as websocket:
        await browser.submit_form("/admin/logout")

        with pytest.raises(ConnectionClosedError, match="sign_in_required"):
            _ = [message async for message in websocket]
