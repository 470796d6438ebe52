import re
from uuid import UUID, uuid4

import pytest

from pitchfinch.admin.app import create_admin_app
from pitchfinch.settings import AppSettings
from tests.admin.browser import get_text
from tests.support.clients import SESSION_SECRET
from tests.support.factories import create_brand, create_contact, create_event, create_spark

MARKUP = '"><script>alert(1)</script>'


def list_routes():
    settings = AppSettings(database_url="postgresql://unused", session_secret=SESSION_SECRET)
    paths = create_admin_app(settings).openapi()["paths"]
    return [(method, f"/admin{path}") for path, methods in paths.items() for method in methods]


def fill_path(path):
    return re.sub(r"\{\w+\}", str(uuid4()), path.replace("{kind}", "brands"))


PROTECTED_ROUTES = [(method, path) for method, path in list_routes() if path != "/admin/login"]
WRITE_PATHS = [path for method, path in list_routes() if method != "get"]


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
async def test_route_requires_sign_in(anonymous_browser, method, path):
    data = {"csrf_token": await anonymous_browser.get_csrf_token()}

    response = await anonymous_browser.client.request(method, fill_path(path), data=data)

    assert response.status_code == 303
    assert response.headers["location"].startswith("/admin/login")


async def test_creator_token_opens_no_route(client):
    responses = [await client.request(method, fill_path(path)) for method, path in PROTECTED_ROUTES]

    assert {response.next_request.url.path for response in responses} == {"/admin/login"}


@pytest.mark.parametrize("data", [{}, {"csrf_token": ""}, {"csrf_token": "incorrect-é"}])
async def test_every_write_requires_the_csrf_token(browser, data):
    responses = [await browser.client.post(fill_path(path), data=data) for path in WRITE_PATHS]

    assert {response.status_code for response in responses} == {403}


async def test_csrf_token_of_another_browser_is_refused(browser, anonymous_browser):
    data = {"csrf_token": await anonymous_browser.get_csrf_token()}

    response = await browser.client.post("/admin/sparks/run", data=data)

    assert response.status_code == 403


async def test_sign_in_without_a_cookie_names_the_cause(anonymous_client):
    page = await anonymous_client.post("/admin/login", data={"csrf_token": "any"})

    assert "need cookies and an https:// address" in get_text(page)


async def test_pages_allow_only_their_own_assets(browser):
    page = await browser.open_page("/admin/")

    assert "default-src 'self'" in page.headers["content-security-policy"]


async def test_pages_are_not_cached(browser):
    page = await browser.open_page("/admin/contacts")

    assert page.headers["cache-control"] == "no-store"


async def test_markup_in_any_field_is_shown_as_text(browser, session):
    brand = await create_brand(session, name=MARKUP, description=MARKUP)
    contact = await create_contact(session, brand, name=MARKUP, role=MARKUP)
    event = await create_event(session, brand, headline=MARKUP)
    spark = await create_spark(session, event, why_now=MARKUP)
    paths = ["brands", "contacts", "events", "events/new", "sparks", f"sparks/{spark.id}"]
    paths += [f"brands/{brand.id}", f"brands/{brand.id}/edit"]
    paths += [f"contacts/{contact.id}", f"events/{event.id}"]

    pages = [await browser.open_page(f"/admin/{path}", q=MARKUP) for path in paths]

    assert [page.url.path for page in pages if "<script>" in page.text] == []
    assert all(MARKUP in get_text(page) for page in pages)


async def test_markup_in_a_file_is_shown_as_text(browser):
    content = "Name,Category,Website,<b>x</b>\n<b>Alder</b>,<b>y</b>,alder.example,1"

    page = await browser.upload_file(content.encode(), filename="<b>z</b>.csv")

    assert "<b>" not in page.text
    assert "<b>Alder</b>" in get_text(page)


@pytest.mark.parametrize("path", ["missing", "brands/not-an-id", f"events/{UUID(int=0)}"])
async def test_unknown_address_shows_the_not_found_page(browser, path):
    page = await browser.open_page(f"/admin/{path}")

    assert page.status_code == 404
    assert "Page not found" in get_text(page)


@pytest.mark.parametrize(
    "query", ["q=%00", f"q={'a' * 101}", "category=pets", "after=1", "status=deleted"]
)
async def test_invalid_query_names_its_parameter(browser, query):
    page = await browser.open_page(f"/admin/brands?{query}")

    assert page.status_code == 422
    assert f"“{query.partition('=')[0]}” is invalid" in get_text(page)
