"""Slow tests that kill, restart and install real processes: `pytest fault_tests`."""

import asyncio
from contextlib import AsyncExitStack
from uuid import uuid4

import pytest

from dev.databases import create_database
from dev.processes import CHECKOUT, run_server
from fault_tests.cluster import run_cluster
from pitchfinch.migrations import migrate_database
from tests.admin.browser import Browser
from tests.curators.factories import create_curator
from tests.support.factories import create_brand, create_event
from tests.support.servers import UVICORN_ARGUMENTS, build_production_settings


@pytest.fixture(scope="session")
async def cluster():
    async with run_cluster() as cluster:
        yield cluster


@pytest.fixture(scope="session")
async def database_url(cluster):
    url = cluster.get_url("pitchfinch_test")
    await create_database(url)
    await asyncio.to_thread(migrate_database, url)
    return url


@pytest.fixture
def settings(app, database_url, ai_base_url):
    return build_production_settings(database_url, ai_base_url)


@pytest.fixture
async def start_server(settings, stub_ai, tmp_path):
    """A function that starts one more production server, which runs until the test ends."""
    async with AsyncExitStack() as stack:

        async def start(*options, environment=CHECKOUT):
            arguments, log_path = [*UVICORN_ARGUMENTS, *options], tmp_path / f"{uuid4()}.log"
            return await stack.enter_async_context(
                run_server(arguments, settings, log_path=log_path, environment=environment)
            )

        yield start
        # A server waits for its requests in progress before it exits.
        stub_ai.resume()


@pytest.fixture
async def open_browser(session):
    """A function that signs a curator in to a server."""
    await create_curator(session)

    async def sign_in(server):
        browser = Browser(server.client)
        await browser.sign_in()
        return browser

    return sign_in


@pytest.fixture
async def events(session):
    """Four events that qualify for this week's sparks."""
    return [await create_event(session, await create_brand(session)) for _ in range(4)]
