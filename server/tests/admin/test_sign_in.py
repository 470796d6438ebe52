import pytest

from pitchfinch.curators.accounts import save_curator
from pitchfinch.curators.schemas import NewCredentials
from tests.admin.browser import get_field_error, get_text
from tests.curators.factories import CURATOR_EMAIL

pytestmark = pytest.mark.usefixtures("curator")


async def test_sign_in_ignores_the_case_of_the_email(anonymous_browser):
    page = await anonymous_browser.sign_in(email=CURATOR_EMAIL.upper())

    assert page.url.path == "/admin/"


async def test_sign_in_returns_to_the_requested_page(anonymous_browser):
    sign_in_page = await anonymous_browser.open_page("/admin/brands", category="food")

    page = await anonymous_browser.sign_in(sign_in_page.url)

    assert page.url.raw_path == b"/admin/brands?category=food"


async def test_sign_in_never_redirects_to_another_site(anonymous_browser):
    page = await anonymous_browser.sign_in("/admin/login?next=//other.example/admin/")

    assert page.url == "https://testserver/admin/"


async def test_cookie_is_secure_and_limited_to_the_curator_pages(anonymous_browser):
    page = await anonymous_browser.open_page("/admin/login")

    attributes = set(page.headers["set-cookie"].split("; "))
    assert {"secure", "httponly", "samesite=lax", "path=/admin"} <= attributes


@pytest.mark.parametrize("email", [CURATOR_EMAIL, "unknown@pitchfinch.example"])
async def test_failed_sign_in_keeps_only_the_email(anonymous_browser, email):
    page = await anonymous_browser.sign_in(email=email, password="mistyped-secret")

    assert "The email or password is incorrect." in get_text(page)
    assert f'value="{email}"' in page.text
    assert "mistyped-secret" not in page.text


async def test_empty_password_is_reported_beside_its_field(anonymous_browser):
    page = await anonymous_browser.sign_in(password="")

    assert get_field_error(page, "password") == "This field is required."


async def test_login_limit_is_named_on_the_form(anonymous_browser):
    for _ in range(10):
        await anonymous_browser.sign_in(password="incorrect")

    page = await anonymous_browser.sign_in()

    assert page.status_code == 429
    assert "10 failed sign-ins in 15 minutes" in get_text(page)


async def test_sign_out_invalidates_a_copy_of_the_cookie(browser, anonymous_browser):
    anonymous_browser.client.cookies.update(browser.client.cookies)

    await browser.submit_form("/admin/logout")

    assert (await anonymous_browser.open_page("/admin/")).url.path == "/admin/login"


async def test_sign_out_leaves_other_browsers_signed_in(browser, anonymous_browser):
    await anonymous_browser.sign_in()

    await browser.submit_form("/admin/logout")

    assert (await anonymous_browser.open_page("/admin/")).url.path == "/admin/"


async def test_password_reset_signs_the_curator_out(browser, session):
    credentials = NewCredentials(email=CURATOR_EMAIL, password="another long password")

    await save_curator(session, credentials=credentials)
    await session.commit()

    assert (await browser.open_page("/admin/")).url.path == "/admin/login"
