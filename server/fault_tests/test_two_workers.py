"""Each worker has its own port here, so that every test is certain to reach both."""

import asyncio
import json
from collections import Counter

import pytest
from sqlalchemy import select
from websockets.asyncio.client import connect

from fault_tests.support import count_rows, wait_for_job_run
from pitchfinch.brands.custom_brands import CUSTOM_BRAND_LIMIT
from pitchfinch.brands.models import Brand
from pitchfinch.clock import get_current_date
from pitchfinch.curators.accounts import MAX_FAILED_LOGIN_COUNT
from pitchfinch.entitlements.attempts import HOURLY_ATTEMPT_LIMIT
from pitchfinch.entitlements.models import GenerationAttempt
from pitchfinch.jobs.models import JobRun, JobStatus
from pitchfinch.sparks.models import Spark
from tests.admin.browser import COOKIE_NAME, Browser
from tests.curators.factories import create_curator
from tests.support.api import generate_pitch, list_items, put_entry
from tests.support.clients import set_session_token


@pytest.fixture
async def workers(start_server):
    return await asyncio.gather(start_server(), start_server())


async def count_statuses(requests):
    return Counter(response.status_code for response in await asyncio.gather(*requests))


def list_clients(workers, user):
    """Return ten clients, five for each worker."""
    return [set_session_token(worker.client, user) for worker in workers] * 5


async def test_quota_is_shared(workers, user, brand):
    requests = [generate_pitch(client, brand) for client in list_clients(workers, user)]

    assert await count_statuses(requests) == {201: 3, 402: 7}


async def test_hourly_limit_is_shared(workers, session, pro_user, brand):
    session.add_all(GenerationAttempt(user_id=pro_user.id) for _ in range(HOURLY_ATTEMPT_LIMIT - 2))
    await session.commit()

    requests = [generate_pitch(client, brand) for client in list_clients(workers, pro_user)]

    assert await count_statuses(requests) == {201: 2, 429: 8}


async def test_custom_brand_limit_is_shared(workers, session, user):
    values = {"name": "", "search_name": "", "category": "food", "open_since": get_current_date()}
    session.add_all(Brand(owner_id=user.id, **values) for _ in range(CUSTOM_BRAND_LIMIT - 1))
    await session.commit()
    fields = {"name": "Corner Bakery", "category": "food"}

    requests = [client.post("/brands", json=fields) for client in list_clients(workers, user)]

    assert await count_statuses(requests) == {201: 1, 422: 9}


async def test_login_limit_is_shared(workers, session):
    await create_curator(session)
    browsers = [Browser(worker.client) for worker in workers]
    await asyncio.gather(*(browser.get_csrf_token() for browser in browsers))

    requests = [browser.sign_in(password="incorrect") for browser in browsers * 7]

    assert await count_statuses(requests) == {401: MAX_FAILED_LOGIN_COUNT, 429: 4}


async def test_repeated_edit_is_applied_once(workers, client, user, brand):
    requests = [
        put_entry(worker_client, brand, note=str(index), mutationId="first")
        for index, worker_client in enumerate(list_clients(workers, user))
    ]

    notes = {response.json()["note"] for response in await asyncio.gather(*requests)}

    assert notes == {entry["note"] for entry in await list_items(client, "/pipeline")}


@pytest.fixture
def paused_model(stub_ai, events):
    """Requested before `workers`, it holds a run that their schedulers start."""
    stub_ai.pause()


@pytest.mark.usefixtures("paused_model")
async def test_weekly_job_runs_once(workers, open_browser, stub_ai, session, events):
    browsers = [await open_browser(worker) for worker in workers]

    await asyncio.gather(*(browser.submit_form("/admin/sparks/run") for browser in browsers))
    stub_ai.resume()

    await wait_for_job_run(session, JobRun.status == JobStatus.SUCCEEDED)
    assert await count_rows(session, JobRun) == 1
    assert await count_rows(session, Spark) == len(stub_ai.requests) == len(events)


def open_progress_socket(worker, browser, run_id):
    url = worker.client.base_url.join(f"/admin/runs/{run_id}/progress").copy_with(scheme="ws")
    headers = {"Cookie": f"{COOKIE_NAME}={browser.client.cookies[COOKIE_NAME]}"}
    return connect(str(url), additional_headers=headers, proxy=None)


@pytest.mark.usefixtures("paused_model")
async def test_both_workers_stream_the_progress_of_a_run(workers, open_browser, stub_ai, session):
    browser = await open_browser(workers[0])
    await browser.submit_form("/admin/sparks/run")
    run_id = await session.scalar(select(JobRun.id))

    async with (
        open_progress_socket(workers[0], browser, run_id) as first_socket,
        open_progress_socket(workers[1], browser, run_id) as second_socket,
    ):
        stub_ai.resume()
        streams = [
            [json.loads(text) async for text in item] for item in (first_socket, second_socket)
        ]

    expected_message = {"status": "succeeded", "doneCount": 4, "totalCount": 4}
    assert [messages[0]["status"] for messages in streams] == ["running"] * 2
    assert [messages[-1] for messages in streams] == [expected_message] * 2
