from datetime import date, timedelta

import pytest

from pitchfinch.sparks.selection import choose_events
from tests.support.factories import create_brand, create_event, create_spark

MONDAY = date(2030, 1, 7)
PREVIOUS_MONDAY = MONDAY - timedelta(weeks=1)


async def create_dated_event(session, days, brand=None, **brand_overrides):
    brand = brand or await create_brand(session, **brand_overrides)
    return await create_event(session, brand, event_date=MONDAY + timedelta(days=days))


async def list_chosen_offsets(session):
    chosen = await choose_events(session, run_date=MONDAY)
    return [(candidate.event_date - MONDAY).days for candidate in chosen]


async def test_window_is_7_days_back_to_21_days_ahead_inclusive(session):
    for days in (-8, -7, 21, 22):
        await create_dated_event(session, days)

    assert await list_chosen_offsets(session) == [-7, 21]


async def test_ten_nearest_events_are_chosen(session):
    for days in range(12):
        await create_dated_event(session, days)

    assert await list_chosen_offsets(session) == list(range(10))


async def test_one_event_is_chosen_per_brand(session, brand):
    await create_dated_event(session, -3, brand)
    await create_dated_event(session, 2, brand)

    assert await list_chosen_offsets(session) == [2]


async def test_inactive_and_custom_brands_are_excluded(session, user):
    await create_dated_event(session, 0, is_active=False)
    await create_dated_event(session, 1, owner_id=user.id)

    assert await list_chosen_offsets(session) == []


async def test_category_spread_outranks_the_date(session):
    await create_dated_event(session, 0, category="beauty")
    await create_dated_event(session, 1, category="beauty")
    await create_dated_event(session, 20, category="tech")

    assert await list_chosen_offsets(session) == [0, 20, 1]


async def test_event_without_an_earlier_spark_outranks_category_spread(session):
    repeated_event = await create_dated_event(session, 0, category="tech")
    await create_spark(session, repeated_event, week_start=PREVIOUS_MONDAY)
    await create_dated_event(session, 19)
    await create_dated_event(session, 20)

    assert await list_chosen_offsets(session) == [19, 20, 0]


@pytest.mark.parametrize("week_start", [MONDAY, PREVIOUS_MONDAY])
async def test_event_of_a_hidden_spark_is_never_chosen_again(session, week_start):
    event = await create_dated_event(session, 0)
    await create_spark(session, event, week_start=week_start, is_hidden=True)

    assert await list_chosen_offsets(session) == []


async def test_brand_with_a_spark_in_the_week_is_excluded(session, brand):
    await create_spark(session, await create_dated_event(session, 0, brand), week_start=MONDAY)
    await create_dated_event(session, 1, brand)

    assert await list_chosen_offsets(session) == []
