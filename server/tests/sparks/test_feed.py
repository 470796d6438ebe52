from datetime import UTC, datetime

import pytest

from pitchfinch.errors import NotFoundError
from pitchfinch.sparks.service import hide_spark, update_why_now
from pitchfinch.sparks.weeks import get_week_start
from tests.support.api import list_items
from tests.support.factories import create_brand, create_event, create_spark
from tests.support.times import get_date_from_today


def get_monday(*, weeks_ago):
    return get_week_start(get_date_from_today(-7 * weeks_ago))


async def create_brand_spark(session, *, weeks_ago=0, event_days=0, **brand_overrides):
    brand = await create_brand(session, **brand_overrides)
    event = await create_event(session, brand, event_date=get_date_from_today(event_days))
    return await create_spark(session, event, week_start=get_monday(weeks_ago=weeks_ago))


@pytest.fixture
async def pro_only_spark(session):
    return await create_brand_spark(session, pro_only_until=datetime(2099, 1, 1, tzinfo=UTC))


async def test_week_without_sparks_is_empty(client):
    assert (await client.get("/sparks?weekStart=")).json() == {
        "weekStart": get_monday(weeks_ago=0).isoformat(),
        "items": [],
        "previousWeeks": [],
    }


async def test_locked_spark_has_only_its_category_event_type_and_unlock_time(
    client, pro_only_spark
):
    assert await list_items(client, "/sparks") == [
        {
            "id": str(pro_only_spark.id),
            "isLocked": True,
            "category": "beauty",
            "eventType": "launch",
            "unlocksAt": "2099-01-01T00:00:00Z",
        }
    ]


async def test_pro_user_sees_a_pro_only_spark_unlocked(pro_client, pro_only_spark):
    [item] = await list_items(pro_client, "/sparks")

    assert (item["isLocked"], item["brand"]["name"]) == (False, "Dewleaf Skin")


async def test_each_spark_is_locked_by_its_own_brand(session, client, pro_only_spark):
    await create_brand_spark(session, event_days=1)

    assert [item["isLocked"] for item in await list_items(client, "/sparks")] == [True, False]


async def test_sparks_in_the_users_niches_come_first(session, client):
    await create_brand_spark(session, category="tech", event_days=1)
    await create_brand_spark(session, category="beauty", event_days=2)

    assert [item["category"] for item in await list_items(client, "/sparks")] == ["beauty", "tech"]


async def test_previous_weeks_count_published_sparks_newest_first(session, client):
    for weeks_ago in (0, 1, 3, 3):
        await create_brand_spark(session, weeks_ago=weeks_ago)
    await create_brand_spark(session, weeks_ago=2, is_active=False)

    assert (await client.get("/sparks")).json()["previousWeeks"] == [
        {"weekStart": get_monday(weeks_ago=1).isoformat(), "sparkCount": 1},
        {"weekStart": get_monday(weeks_ago=3).isoformat(), "sparkCount": 2},
    ]


async def test_week_start_selects_an_older_week(session, client):
    await create_brand_spark(session)
    older_spark = await create_brand_spark(session, weeks_ago=1)

    items = await list_items(client, "/sparks", weekStart=older_spark.week_start.isoformat())

    assert [item["id"] for item in items] == [str(older_spark.id)]


async def test_spark_of_an_inactive_brand_is_omitted(session, pro_client):
    await create_brand_spark(session, is_active=False)

    assert await list_items(pro_client, "/sparks") == []


async def test_hidden_spark_is_omitted(session, client):
    spark = await create_brand_spark(session)

    await hide_spark(session, spark_id=spark.id)
    await session.commit()

    assert await list_items(client, "/sparks") == []


async def test_corrected_why_now_is_served(session, client):
    spark = await create_brand_spark(session)

    await update_why_now(session, spark_id=spark.id, why_now="Corrected.")
    await session.commit()

    assert (await list_items(client, "/sparks"))[0]["whyNow"] == "Corrected."


async def test_hidden_spark_cannot_be_corrected(session, brand):
    spark = await create_spark(session, await create_event(session, brand), is_hidden=True)

    with pytest.raises(NotFoundError):
        await update_why_now(session, spark_id=spark.id, why_now="Corrected.")
