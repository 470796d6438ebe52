from datetime import timedelta

import pytest

from pitchfinch.curators.sparks import get_next_run_date
from pitchfinch.jobs.models import JobKind
from pitchfinch.jobs.service import create_job_run
from tests.admin.browser import get_field_error, get_row_titles, get_text
from tests.support.ai import STUB_WHY_NOW
from tests.support.factories import create_brand, create_event, create_spark


@pytest.fixture
async def event(session, brand):
    return await create_event(session, brand)


@pytest.fixture
async def spark(session, event):
    return await create_spark(session, event)


@pytest.mark.usefixtures("event")
async def test_manual_run_adds_sparks(browser):
    page = await browser.submit_form("/admin/sparks/run")

    assert "Added 1 spark." in get_text(page)
    assert STUB_WHY_NOW in get_text(page)


async def test_second_run_follows_the_one_under_way(browser, session):
    run_id = await create_job_run(session, kind=JobKind.SPARKS)
    await session.commit()

    page = await browser.submit_form("/admin/sparks/run")

    assert f"/admin/runs/{run_id}/progress" in page.text


async def test_corrected_text_is_served_to_creators(browser, client, spark):
    await browser.submit_form(f"/admin/sparks/{spark.id}", {"why_now": "Pitch it.\r\nEarly. "})

    assert (await client.get("/sparks")).json()["items"][0]["whyNow"] == "Pitch it.\nEarly."


async def test_overlong_text_is_refused(browser, spark):
    page = await browser.submit_form(f"/admin/sparks/{spark.id}", {"why_now": "a" * 401})

    assert get_field_error(page, "why_now") == "Use at most 400 characters."


async def test_removed_spark_is_hidden_from_creators(browser, client, spark):
    await browser.submit_form(f"/admin/sparks/{spark.id}/remove")

    assert (await client.get("/sparks")).json()["items"] == []


async def test_earlier_week_shows_its_own_sparks(browser, session, event, spark):
    week_start = spark.week_start - timedelta(weeks=1)
    await create_spark(session, event, week_start=week_start, why_now="An earlier idea.")

    page = await browser.open_page("/admin/sparks", weekStart=str(week_start))

    assert "An earlier idea." in get_text(page)
    assert spark.why_now not in get_text(page)


@pytest.mark.usefixtures("event")
async def test_overview_shows_the_errors_of_the_last_run(browser, stub_ai):
    stub_ai.queue_error()
    await browser.submit_form("/admin/sparks/run")

    page = await browser.open_page("/admin/")

    assert "Finished with errors" in get_text(page)
    assert "<li>Dewleaf Skin: " in page.text


async def test_overview_counts_active_directory_brands_by_category(browser, session, user):
    await create_brand(session, category="food")
    await create_brand(session, category="food", is_active=False)
    await create_brand(session, category="tech", owner_id=user.id)

    page = await browser.open_page("/admin/")

    assert "Fitness 0 Food 1 Tech 0" in get_text(page)


async def test_overview_lists_the_events_that_qualify_for_next_monday(browser, session, brand):
    for day_offset in (-8, -7, 21, 22):
        event_date = get_next_run_date() + timedelta(days=day_offset)
        await create_event(session, brand, headline=f"Day {day_offset}", event_date=event_date)

    page = await browser.open_page("/admin/")

    assert get_row_titles(page) == ["Day -7", "Day 21"]
