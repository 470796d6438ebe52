import asyncio
from contextlib import asynccontextmanager

import pytest

from dev.polling import wait_until
from fault_tests.support import count_rows, move_to_past
from pitchfinch.database import CONNECT_TIMEOUT_SECONDS
from pitchfinch.entitlements.attempts import STALE_ATTEMPT_AGE
from pitchfinch.entitlements.models import GenerationAttempt
from tests.support.api import (
    generate_pitch,
    get_error,
    get_remaining_generations,
    list_items,
    put_entry,
)
from tests.support.clients import set_session_token
from tests.support.factories import create_brand

WRITER_COUNT = 12
RESPONSES_PER_PHASE = 100


@pytest.fixture
def stop_database(cluster, app, session):
    @asynccontextmanager
    async def stop(mode):
        await session.close()
        await app.state.engine.dispose()
        await cluster.stop(mode)
        try:
            yield
        finally:
            await cluster.start()

    return stop


async def write_entries(client, brand, responses, finished):
    """Alternate the stage, so that each edit leaves a stage change. Retry as the app does."""
    edit_count = 0
    while not finished.is_set():
        stage = ("pitched", "responded")[edit_count % 2]
        response = await put_entry(client, brand, stage=stage, mutationId=f"{brand.id}{edit_count}")
        responses.append(response)
        edit_count += response.is_success
    return edit_count


async def wait_for_responses(responses, status_code):
    async def has_enough_responses():
        statuses = [response.status_code for response in responses[start_index:]]
        return statuses.count(status_code) >= RESPONSES_PER_PHASE

    start_index = len(responses)
    await wait_until(has_enough_responses)


# "immediate" is a crash, from which PostgreSQL recovers through its write-ahead log.
@pytest.mark.parametrize("mode", ["fast", "immediate"])
async def test_restart_under_load_loses_no_acknowledged_edit(
    start_server, stop_database, session, user, mode
):
    brands = [await create_brand(session) for _ in range(WRITER_COUNT)]
    client = set_session_token((await start_server()).client, user)
    responses, finished = [], asyncio.Event()
    writers = asyncio.gather(*(write_entries(client, item, responses, finished) for item in brands))
    await wait_for_responses(responses, 200)

    async with stop_database(mode):
        await wait_for_responses(responses, 503)
    await wait_for_responses(responses, 200)
    finished.set()

    edit_counts = dict(zip((str(brand.id) for brand in brands), await writers, strict=True))
    entries = await list_items(client, "/pipeline")
    assert {entry["brand"]["id"]: len(entry["stageChanges"]) for entry in entries} == edit_counts
    failures = [response for response in responses if response.is_error]
    assert {get_error(response) for response in failures} == {(503, "database_unavailable")}
    assert max(response.elapsed.total_seconds() for response in failures) < CONNECT_TIMEOUT_SECONDS


async def test_generation_that_cannot_be_stored_is_refunded(
    start_server, stop_database, stub_ai, session, user, brand
):
    client = set_session_token((await start_server()).client, user)
    stub_ai.pause()
    generation = asyncio.create_task(generate_pitch(client, brand))
    await stub_ai.wait_for_requests()

    async with stop_database("fast"):
        stub_ai.resume()
        assert get_error(await generation) == (503, "database_unavailable")

    await move_to_past(session, GenerationAttempt.started_at, STALE_ATTEMPT_AGE)
    await wait_until(
        lambda: count_rows(session, GenerationAttempt, GenerationAttempt.closed_at.is_not(None))
    )
    assert await get_remaining_generations(client) == 3


async def test_server_that_starts_without_the_database_recovers(start_server, stop_database):
    async with stop_database("fast"):
        client = (await start_server()).client
        assert (await client.get("/health")).status_code == 503

    assert (await client.get("/health")).status_code == 200


async def test_curator_page_is_a_503_without_the_database(
    start_server, stop_database, open_browser
):
    browser = await open_browser(await start_server())

    async with stop_database("fast"):
        pages = [await browser.open_page("/admin/brands") for _ in range(2)]

    assert [page.status_code for page in pages] == [503, 503]
