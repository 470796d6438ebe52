from datetime import date, timedelta

import pytest

from pitchfinch.brands.models import BrandEvent
from pitchfinch.spreadsheets.schemas import ImportKind
from tests.spreadsheets.support import encode_lines, get_outcomes, import_data, load_all
from tests.support.factories import create_brand, create_event

EVENT_DATE = date(2027, 1, 19)


@pytest.fixture(autouse=True)
async def brand(session):
    return await create_brand(session, website="https://dewleaf.example")


def format_row(brand="Dewleaf Skin", event_type="Launch", day_offset=0, source_url=""):
    event_date = EVENT_DATE + timedelta(days=day_offset)
    return f"{brand},{event_type},Barrier serum launches,{event_date},{source_url}"


async def import_rows(session, *rows):
    data = encode_lines("Brand,Type,Headline,Date,Source URL", *rows)
    return await import_data(session, data, ImportKind.EVENTS)


async def load_event_dates(session):
    return [item.event_date for item in await load_all(session, BrandEvent, BrandEvent.event_date)]


@pytest.mark.parametrize("reference", ["DEWLEAF  skin", "http://www.dewleaf.example/"])
async def test_an_event_finds_its_brand_by_name_or_website(session, brand, reference):
    await import_rows(session, format_row(reference, source_url="news.example/a"))

    [event] = await load_all(session, BrandEvent)
    assert (event.brand_id, event.type, event.event_date) == (brand.id, "launch", EVENT_DATE)
    assert event.source_url == "https://news.example/a"


async def test_a_name_that_matches_several_brands_is_invalid(session):
    await create_brand(session, name="Dewleaf Skin")

    result = await import_rows(session, format_row())

    expected_detail = "2 brands are named “Dewleaf Skin”; give the website instead"
    assert get_outcomes(result) == {2: ("invalid", expected_detail)}


async def test_a_custom_brand_is_not_matched(session, user):
    await create_brand(session, name="Mine", owner_id=user.id)

    result = await import_rows(session, format_row("Mine"))

    assert get_outcomes(result) == {2: ("invalid", "No brand has the name or website “Mine”")}


@pytest.mark.parametrize(
    ("row", "expected_detail"),
    [
        (format_row(event_type="Sale"), "Type “Sale” is not launch, campaign or news"),
        (format_row(source_url="javascript:x"), "Source URL “javascript:x” is not a web address"),
        ("Dewleaf Skin,News,,", "Headline is empty; Date is empty"),
    ],
)
async def test_an_invalid_cell_is_described(session, row, expected_detail):
    assert get_outcomes(await import_rows(session, row)) == {2: ("invalid", expected_detail)}


async def test_an_event_within_90_days_is_rescheduled(session, brand):
    await create_event(session, brand, event_date=EVENT_DATE)

    result = await import_rows(session, format_row(day_offset=90))

    assert get_outcomes(result) == {2: ("updated", "Date changes from “2027-01-19”")}
    assert await load_event_dates(session) == [date(2027, 4, 19)]


async def test_an_event_beyond_90_days_is_new(session, brand):
    await create_event(session, brand, event_date=EVENT_DATE)

    await import_rows(session, format_row(day_offset=91))

    assert await load_event_dates(session) == [EVENT_DATE, date(2027, 4, 20)]


async def test_the_nearest_stored_event_is_rescheduled(session, brand):
    await create_event(session, brand, event_date=EVENT_DATE)
    await create_event(session, brand, event_date=date(2027, 5, 1))

    await import_rows(session, format_row(day_offset=80))

    assert await load_event_dates(session) == [EVENT_DATE, date(2027, 4, 9)]


async def test_an_empty_source_url_keeps_the_stored_one(session, brand):
    await create_event(session, brand, event_date=EVENT_DATE)

    await import_rows(session, format_row(event_type="news"))

    [event] = await load_all(session, BrandEvent)
    assert (event.type, event.source_url) == ("news", "https://dewleaf.example/news")


async def test_a_repeated_row_is_stored_once(session):
    result = await import_rows(session, format_row(), format_row("dewleaf.example"))

    assert get_outcomes(result)[3] == ("unchanged", "Repeats row 2")
    assert await load_event_dates(session) == [EVENT_DATE]


async def test_a_second_date_for_one_event_is_invalid(session):
    result = await import_rows(session, format_row(), format_row(day_offset=3))

    assert get_outcomes(result)[3] == ("invalid", "Same event as row 2, but another date")


async def test_importing_a_file_again_changes_nothing(session, brand):
    await create_event(session, brand, event_date=EVENT_DATE)
    rows = [format_row(day_offset=offset) for offset in (-60, 60, 365)]
    await import_rows(session, *rows)

    result = await import_rows(session, *rows)

    assert result.counts == {"unchanged": 3}
