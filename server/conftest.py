"""Fixtures shared by `tests` and `fault_tests`."""

import asyncio

import pytest
from hypothesis import settings as hypothesis_settings

from dev.ai import create_in_process_ai_client
from dev.databases import create_database, drop_database, generate_test_database_url
from dev.identity import FakeIdentityVerifier
from dev.processes import run_server
from pitchfinch.app import Services, create_app
from pitchfinch.migrations import migrate_database
from pitchfinch.settings import AppSettings
from tests.support.ai import StubAiTransport
from tests.support.clients import SESSION_SECRET, create_client
from tests.support.databases import delete_all_rows
from tests.support.factories import create_brand, create_user
from tests.support.operations import create_valid_requests
from tests.support.servers import UVICORN_ARGUMENTS, build_production_settings, run_model_server

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
async def database_url():
    """A database built by the real migrations and dropped after the run."""
    url = generate_test_database_url()
    await create_database(url)
    await asyncio.to_thread(migrate_database, url)
    yield url
    await drop_database(url)


@pytest.fixture(scope="session")
async def shared_app(database_url):
    # Small enough for parallel test processes to fit PostgreSQL's default max_connections.
    settings = AppSettings(
        database_url=database_url, session_secret=SESSION_SECRET, database_pool_size=10
    )
    services = Services(FakeIdentityVerifier(), create_in_process_ai_client(StubAiTransport()))
    app = create_app(settings, services)
    yield app
    await app.state.engine.dispose()


@pytest.fixture
def stub_ai():
    return StubAiTransport()


@pytest.fixture
def ai_client(stub_ai):
    return create_in_process_ai_client(stub_ai)


@pytest.fixture(scope="session")
async def shared_model_server():
    with run_model_server() as server:
        yield server


@pytest.fixture
def ai_base_url(shared_model_server, stub_ai):
    """The address at which other processes reach `stub_ai`."""
    shared_model_server.transport = stub_ai
    return shared_model_server.base_url


@pytest.fixture(scope="module")
async def shared_server(shared_app, database_url, shared_model_server, tmp_path_factory):
    # The scheduler would otherwise generate sparks from the events of earlier tests.
    await delete_all_rows(shared_app.state.engine)
    settings = build_production_settings(database_url, shared_model_server.base_url)
    log_path = tmp_path_factory.mktemp("production") / "server.log"
    async with run_server(UVICORN_ARGUMENTS, settings, log_path=log_path) as server:
        yield server


@pytest.fixture
async def app(shared_app, ai_client):
    """The application on an empty database, with `stub_ai` as its model."""
    shared_app.state.ai_client = ai_client
    await delete_all_rows(shared_app.state.engine)
    return shared_app


@pytest.fixture
def session_factory(app):
    return app.state.session_factory


@pytest.fixture
async def session(session_factory):
    async with session_factory() as session:
        yield session


@pytest.fixture
async def user(session):
    """An onboarded user on the free plan."""
    return await create_user(session)


@pytest.fixture
async def pro_user(session):
    return await create_user(session, is_pro=True)


@pytest.fixture
async def brand(session):
    """A directory brand that every user may see."""
    return await create_brand(session)


@pytest.fixture
def anonymous_client(app):
    return create_client(app)


@pytest.fixture
def client(app, user):
    return create_client(app, user)


@pytest.fixture
def pro_client(app, pro_user):
    return create_client(app, pro_user)


@pytest.fixture
async def valid_requests(session, pro_client, pro_user):
    """Requests that address the rows of `pro_user`."""
    return await create_valid_requests(session, pro_client, pro_user)
