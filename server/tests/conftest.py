import asyncio

import pytest
from hypothesis import settings as hypothesis_settings

from dev.ai import create_in_process_ai_client
from dev.databases import create_database, drop_database, generate_test_database_url
from dev.identity import FakeIdentityVerifier
from pitchfinch.app import Services, create_app
from pitchfinch.migrations import migrate_database
from pitchfinch.settings import AppSettings
from tests.support.ai import StubAiTransport
from tests.support.clients import SESSION_SECRET, create_client
from tests.support.databases import delete_all_rows
from tests.support.factories import create_brand, create_user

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
    settings = AppSettings(database_url=database_url, session_secret=SESSION_SECRET)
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
