import asyncio

import httpx
import pytest
from sqlalchemy import text

from dev.polling import wait_until
from fault_tests.support import count_rows, kill_process, move_to_past, wait_for_job_run
from pitchfinch.brands.models import Brand, BrandContact
from pitchfinch.entitlements.attempts import STALE_ATTEMPT_AGE
from pitchfinch.entitlements.models import GenerationAttempt
from pitchfinch.jobs.models import JobKind, JobRun, JobStatus
from pitchfinch.jobs.service import HEARTBEAT_TIMEOUT, INTERRUPTED_MESSAGE
from pitchfinch.sparks.job import is_weekly_job_due
from tests.support.ai import STUB_WHY_NOW
from tests.support.api import generate_pitch, get_remaining_generations, list_items
from tests.support.clients import set_session_token

IMPORT_ROW_COUNT = 1500
BRANDS_CSV = "Name,Category,Website,Contact email\n" + "".join(
    f"Brand {index},Tech,brand{index}.example,pr@brand{index}.example\n"
    for index in range(IMPORT_ROW_COUNT)
)


async def start_generation(server, stub_ai, user, brand):
    stub_ai.pause()
    generation = asyncio.create_task(generate_pitch(set_session_token(server.client, user), brand))
    await stub_ai.wait_for_requests()
    return generation


async def test_killed_generation_is_refunded(start_server, stub_ai, session, client, user, brand):
    server = await start_server()
    generation = await start_generation(server, stub_ai, user, brand)

    await kill_process(server.process)

    with pytest.raises(httpx.TransportError):
        await generation
    assert await get_remaining_generations(client) == 2
    await move_to_past(session, GenerationAttempt.started_at, STALE_ATTEMPT_AGE)
    await start_server()
    await wait_until(
        lambda: count_rows(session, GenerationAttempt, GenerationAttempt.closed_at.is_not(None))
    )
    assert await get_remaining_generations(client) == 3


async def test_generation_finishes_after_sigterm(start_server, stub_ai, user, brand):
    async def is_shutting_down():
        return "Waiting for connections to close" in server.log_path.read_text()

    server = await start_server()
    generation = await start_generation(server, stub_ai, user, brand)

    server.process.terminate()
    await wait_until(is_shutting_down)
    stub_ai.resume()

    assert (await generation).status_code == 201


@pytest.fixture
async def killed_weekly_job(start_server, open_browser, stub_ai, session, events):
    """The server was killed while it waited for the third of four sparks."""
    stub_ai.pause(after_request_count=2)
    server = await start_server()
    await (await open_browser(server)).submit_form("/admin/sparks/run")
    await stub_ai.wait_for_requests(3)
    await kill_process(server.process)
    stub_ai.resume()
    await move_to_past(session, JobRun.heartbeat_at, HEARTBEAT_TIMEOUT)


@pytest.mark.usefixtures("killed_weekly_job")
async def test_killed_weekly_job_leaves_only_complete_sparks(client):
    sparks = await list_items(client, "/sparks")

    assert [spark["whyNow"] for spark in sparks] == [STUB_WHY_NOW] * 2


@pytest.mark.usefixtures("killed_weekly_job")
async def test_killed_weekly_job_completes_after_a_restart(
    start_server, open_browser, session, client, events
):
    is_due = await is_weekly_job_due(session)

    server = await start_server()
    # No run is automatic on Monday before 06:00 UTC.
    if not is_due:
        await (await open_browser(server)).submit_form("/admin/sparks/run")

    await wait_for_job_run(session, JobRun.status == JobStatus.SUCCEEDED)
    brand_ids = sorted(spark["brand"]["id"] for spark in await list_items(client, "/sparks"))
    assert brand_ids == sorted(str(event.brand_id) for event in events)


@pytest.fixture
async def killed_import(start_server, open_browser, session):
    """The run's page of an import that had written its brands, and not yet their contacts."""
    server = await start_server()
    browser = await open_browser(server)
    preview = await browser.upload_file(BRANDS_CSV.encode())
    await session.execute(text("LOCK TABLE brand_contacts IN SHARE MODE"))
    run_page = await browser.submit_form(f"{preview.url.path}/apply")
    await wait_for_job_run(session, JobRun.done_count == IMPORT_ROW_COUNT)
    await kill_process(server.process)
    await move_to_past(session, JobRun.heartbeat_at, HEARTBEAT_TIMEOUT)
    return run_page


@pytest.mark.usefixtures("killed_import")
async def test_killed_import_writes_nothing(session):
    assert [await count_rows(session, model) for model in (Brand, BrandContact)] == [0, 0]


async def test_killed_import_is_reported_and_can_be_repeated(
    start_server, open_browser, session, killed_import
):
    browser = await open_browser(await start_server())
    run_page = await browser.open_page(killed_import.url.path)

    preview = await browser.upload_file(BRANDS_CSV.encode())
    await browser.submit_form(f"{preview.url.path}/apply")

    assert INTERRUPTED_MESSAGE in run_page.text
    await wait_for_job_run(
        session, JobRun.kind == JobKind.IMPORT, JobRun.status == JobStatus.SUCCEEDED
    )
    assert await count_rows(session, BrandContact) == IMPORT_ROW_COUNT
