import pytest

from tests.admin.browser import Browser
from tests.curators.factories import create_curator
from tests.support.clients import create_client
from tests.support.factories import create_brand


@pytest.fixture
async def curator(session):
    return await create_curator(session)


@pytest.fixture
def anonymous_browser(app):
    return Browser(create_client(app))


@pytest.fixture
async def browser(app, curator):
    browser = Browser(create_client(app))
    await browser.sign_in()
    return browser


@pytest.fixture
async def brand(session):
    return await create_brand(session, website="https://dewleaf.example")
