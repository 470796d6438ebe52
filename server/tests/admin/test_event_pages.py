from datetime import timedelta

import pytest

from pitchfinch.clock import get_current_date, get_current_time
from tests.admin.browser import get_field_error, get_row_titles, get_text
from tests.support.factories import create_brand, create_contact, create_event, create_spark

EVENT_VALUES = {
    "headline": "Night balm arrives",
    "type": "launch",
    "event_date": "2027-01-19",
    "source_url": "dewleaf.example/news",
}


async def test_new_event_is_served_to_creators(browser, client, brand):
    await browser.submit_form(f"/admin/brands/{brand.id}/events/new", EVENT_VALUES)

    [event] = (await client.get(f"/brands/{brand.id}")).json()["events"]
    assert (event["headline"], event["eventDate"]) == ("Night balm arrives", "2027-01-19")


async def test_javascript_source_link_is_refused(browser, session, brand):
    event = await create_event(session, brand)

    page = await browser.submit_form(
        f"/admin/events/{event.id}", EVENT_VALUES | {"source_url": "javascript:alert(1)"}
    )

    assert "web address" in get_field_error(page, "source_url")


async def test_edit_shows_on_the_brand_page(browser, session, brand):
    event = await create_event(session, brand)

    page = await browser.submit_form(f"/admin/events/{event.id}", EVENT_VALUES)

    assert "Night balm arrives Launch Jan 19, 2027 dewleaf.example/news" in get_text(page)


async def test_deletion_removes_the_sparks_of_the_event(browser, client, session, brand):
    event = await create_event(session, brand)
    await create_spark(session, event)

    await browser.submit_form(f"/admin/events/{event.id}/delete")

    assert (await client.get("/sparks")).json()["items"] == []


async def test_no_curator_action_deletes_entries_or_pitches(browser, client, session, brand):
    contact = await create_contact(session, brand)
    event = await create_event(session, brand)
    spark = await create_spark(session, event)
    await client.put(f"/pipeline/{brand.id}", json={"updatedAt": get_current_time().isoformat()})
    pitch_request = {"brandId": str(brand.id), "sparkId": str(spark.id), "tone": "bold"}
    await client.post("/pitches/generate", json=pitch_request)

    await browser.submit_form(f"/admin/sparks/{spark.id}/remove")
    await browser.submit_form(f"/admin/events/{event.id}/delete")
    await browser.submit_form(f"/admin/contacts/{contact.id}/delete")
    await browser.submit_form(f"/admin/brands/{brand.id}/deactivate")

    assert len((await client.get("/pipeline")).json()["items"]) == 1
    assert len((await client.get("/pitches")).json()["items"]) == 1


@pytest.mark.parametrize(
    ("parameters", "expected_headlines"),
    [
        ({}, ["Trail series", "New serum", "Funding round"]),
        ({"period": "upcoming"}, ["New serum", "Trail series"]),
        ({"period": "past"}, ["Funding round"]),
        ({"type": "news"}, ["Funding round"]),
        ({"q": "SERUM"}, ["New serum"]),
        ({"q": "alder"}, ["Trail series"]),
    ],
)
async def test_list_applies_search_and_filters(
    browser, session, brand, parameters, expected_headlines
):
    today, day = get_current_date(), timedelta(days=1)
    other_brand = await create_brand(session, name="Alder Run")
    await create_event(session, other_brand, headline="Trail series", event_date=today + day)
    await create_event(session, brand, headline="New serum", event_date=today)
    await create_event(
        session, brand, headline="Funding round", event_date=today - day, type="news"
    )

    page = await browser.open_page("/admin/events", **parameters)

    assert get_row_titles(page) == expected_headlines


async def test_brand_picker_links_to_the_event_form(browser, brand):
    page = await browser.open_page("/admin/events/new", q="dewleaf")

    assert f'href="/admin/brands/{brand.id}/events/new"' in page.text
