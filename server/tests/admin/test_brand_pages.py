from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from pitchfinch.brands.models import Brand
from pitchfinch.clock import get_current_date, get_current_time
from tests.admin.browser import get_field_error, get_row_titles, get_text
from tests.support.factories import create_brand

BRAND_VALUES = {
    "name": " Café Solène ",
    "category": "food",
    "website": "solene.example",
    "description": "Small-batch coffee.",
    "open_since": "2026-05-01",
    "pro_only_until": "",
}


async def test_new_brand_is_found_by_creators(browser, client):
    await browser.submit_form("/admin/brands/new", BRAND_VALUES)

    response = await client.get("/brands", params={"q": "cafe sol"})
    assert [item["name"] for item in response.json()["items"]] == ["Café Solène"]


async def test_new_brand_form_proposes_seven_days_of_pro_only_access(browser):
    page = await browser.open_page("/admin/brands/new")

    assert f'value="{get_current_date() + timedelta(days=7)}" id="pro_only_until"' in page.text


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("name", "  ", "This field is required."),
        ("name", "a" * 101, "Use at most 100 characters."),
        ("name", "a\x00", "This text must not contain NUL."),
        ("category", "pets", "Choose one of the options."),
        ("website", "javascript:alert(1)", "This must be a web address, such as brand.example."),
        ("open_since", "2026-13-01", "Enter a complete date."),
        ("open_since", "0026-01-01", "Enter a date from 1900-01-01 on."),
        ("pro_only_until", "9999-12-31", "Enter a date up to 2100-12-31."),
    ],
)
async def test_invalid_field_is_reported_beside_it(browser, name, value, expected_message):
    page = await browser.submit_form("/admin/brands/new", BRAND_VALUES | {name: value})

    assert page.status_code == 422
    assert get_field_error(page, name) == expected_message


async def test_invalid_form_keeps_what_was_typed(browser):
    page = await browser.submit_form("/admin/brands/new", BRAND_VALUES | {"website": "solene"})

    assert 'value=" Café Solène "' in page.text
    assert 'value="solene"' in page.text
    assert 'value="food" selected' in page.text
    assert ">Small-batch coffee.</textarea>" in page.text


@pytest.mark.usefixtures("brand")
async def test_new_brand_cannot_reuse_a_website(browser):
    values = BRAND_VALUES | {"website": "http://WWW.dewleaf.example/"}

    page = await browser.submit_form("/admin/brands/new", values)

    assert get_field_error(page, "website") == "“Dewleaf Skin” already has this website."


async def test_edit_to_a_used_website_changes_nothing(browser, session, brand):
    await create_brand(session, name="Alder Run", website="https://solene.example")

    page = await browser.submit_form(f"/admin/brands/{brand.id}/edit", BRAND_VALUES)

    assert get_field_error(page, "website") == "“Alder Run” already has this website."
    assert await session.scalar(select(Brand.name).where(Brand.id == brand.id)) == "Dewleaf Skin"


@pytest.mark.parametrize(
    ("typed_date", "expected_time"),
    [
        ("2030-01-19", datetime(2030, 1, 19, 15, 30, tzinfo=UTC)),
        ("2030-01-20", datetime(2030, 1, 20, tzinfo=UTC)),
        ("", None),
    ],
)
async def test_edit_sets_the_end_of_pro_only_access(browser, session, typed_date, expected_time):
    brand = await create_brand(session, pro_only_until=datetime(2030, 1, 19, 15, 30, tzinfo=UTC))

    await browser.submit_form(
        f"/admin/brands/{brand.id}/edit", BRAND_VALUES | {"pro_only_until": typed_date}
    )

    assert await session.scalar(select(Brand.pro_only_until)) == expected_time


async def test_deactivated_brand_is_hidden_from_creators(browser, client, brand):
    await browser.submit_form(f"/admin/brands/{brand.id}/deactivate")

    assert (await client.get(f"/brands/{brand.id}")).status_code == 404


async def test_activated_brand_is_visible_again(browser, client, session):
    brand = await create_brand(session, is_active=False)

    await browser.submit_form(f"/admin/brands/{brand.id}/activate")

    assert (await client.get(f"/brands/{brand.id}")).status_code == 200


@pytest.mark.parametrize(
    ("parameters", "expected_names"),
    [
        ({"q": "", "category": "", "status": ""}, ["100% Oats", "Alder Run", "Éclat"]),
        ({"q": "ECL"}, ["Éclat"]),
        ({"q": "%"}, ["100% Oats"]),
        ({"category": "food"}, ["100% Oats"]),
        ({"status": "active"}, ["100% Oats", "Éclat"]),
        ({"status": "inactive"}, ["Alder Run"]),
        ({"status": "pro only"}, ["Éclat"]),
    ],
)
async def test_list_applies_search_and_filters(browser, session, parameters, expected_names):
    await create_brand(session, name="Éclat", pro_only_until=get_current_time() + timedelta(days=1))
    await create_brand(session, name="Alder Run", is_active=False)
    await create_brand(session, name="100% Oats", category="food")

    page = await browser.open_page("/admin/brands", **parameters)

    assert get_row_titles(page) == expected_names


async def test_next_page_keeps_the_filters(browser, session):
    for number in range(26):
        await create_brand(session, name=f"Brand {number:02}", category="food")
    await create_brand(session, name="Zest", category="tech")
    first_page = await browser.open_page("/admin/brands", category="food")

    page = await browser.follow_link(first_page, "next")

    assert get_row_titles(page) == ["Brand 25"]


async def test_custom_brand_is_not_listed(browser, session, user):
    await create_brand(session, owner_id=user.id)

    page = await browser.open_page("/admin/brands")

    assert "No brands yet" in get_text(page)


@pytest.mark.parametrize("action", ["edit", "deactivate", "contacts/new", "events/new"])
async def test_custom_brand_cannot_be_changed(browser, session, user, action):
    custom_brand = await create_brand(session, owner_id=user.id)

    page = await browser.submit_form(f"/admin/brands/{custom_brand.id}/{action}", BRAND_VALUES)

    assert page.status_code == 404
