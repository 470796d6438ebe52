from pitchfinch.clock import get_current_date
from tests.support.ai import STUB_SUBJECT
from tests.support.api import generate_pitch
from tests.support.factories import (
    create_brand,
    create_contact,
    create_event,
    create_pitch,
    create_spark,
)
from tests.support.times import get_date_from_today


async def test_prompt_has_the_profile_brand_latest_event_and_request(
    session, client, brand, stub_ai
):
    await create_event(session, brand, headline="Older", event_date=get_date_from_today(-9))
    await create_event(session, brand)

    await generate_pitch(client, brand, tone="bold", angle="A diary")

    today = get_current_date().isoformat()
    assert stub_ai.get_last_facts() == {
        "today": today,
        "tone": "bold",
        "angle": "A diary",
        "creator": {
            "name": "Maya Ortiz",
            "niches": ["beauty"],
            "nicheText": "sensitive skin",
            "followers": {"tiktok": 21000},
            "engagementRatePercent": 5.4,
            "bio": "Honest routines for reactive skin.",
        },
        "brand": {"name": brand.name, "category": "beauty", "description": brand.description},
        "event": {"headline": "Barrier serum launches", "date": today},
    }


async def test_prompt_omits_a_contact_address_even_if_an_earlier_pitch_has_it(
    session, pro_client, pro_user, brand, stub_ai
):
    contact = await create_contact(session, brand)
    await create_pitch(session, pro_user, brand, body=f"To:\n{contact.email}, hello")

    await generate_pitch(pro_client, brand)

    assert contact.email.encode() not in stub_ai.requests[0].content


async def test_spark_event_replaces_the_latest_event(session, client, brand, stub_ai):
    spark = await create_spark(session, await create_event(session, brand, headline="Chosen"))
    await create_event(session, brand, event_date=get_date_from_today(9))

    await generate_pitch(client, brand, sparkId=spark.id)

    assert stub_ai.get_last_facts()["event"]["headline"] == "Chosen"


async def test_regeneration_is_told_to_differ_from_the_previous_pitch(client, brand, stub_ai):
    await generate_pitch(client, brand)

    await generate_pitch(client, brand)

    assert stub_ai.get_last_facts()["previousVersion"]["subject"] == STUB_SUBJECT
    assert "Differ from `previousVersion`" in stub_ai.get_last_instructions()


async def test_another_users_pitch_is_not_a_previous_version(client, pro_client, brand, stub_ai):
    await generate_pitch(pro_client, brand)

    await generate_pitch(client, brand)

    assert "previousVersion" not in stub_ai.get_last_facts()


async def test_custom_brand_news_is_in_the_prompt(session, client, user, stub_ai):
    custom_brand = await create_brand(session, owner_id=user.id, recent_news="A second shop")

    await generate_pitch(client, custom_brand)

    assert stub_ai.get_last_facts()["recentNews"] == "A second shop"


async def test_follow_up_prompt_has_the_edited_pitch(session, client, user, brand, stub_ai):
    pitch = await create_pitch(session, user, brand)
    await client.put(f"/pitches/{pitch.id}", json={"subject": "Edited", "body": "My own words"})

    await generate_pitch(client, brand, followUpToPitchId=pitch.id)

    assert stub_ai.get_last_facts()["sentEmail"]["body"] == "My own words"
    assert "follow-up" in stub_ai.get_last_instructions()


async def test_follow_up_prompt_has_a_newer_event(session, client, user, brand, stub_ai):
    pitch = await create_pitch(session, user, brand)
    await create_event(session, brand, headline="Newer", event_date=get_date_from_today(2))

    await generate_pitch(client, brand, followUpToPitchId=pitch.id)

    assert stub_ai.get_last_facts()["event"]["headline"] == "Newer"


async def test_follow_up_prompt_omits_older_and_already_pitched_events(
    session, client, brand, stub_ai
):
    await create_event(session, brand, event_date=get_date_from_today(-2))
    await create_event(session, brand, event_date=get_date_from_today(9))
    pitch = (await generate_pitch(client, brand)).json()

    await generate_pitch(client, brand, followUpToPitchId=pitch["id"])

    assert "event" not in stub_ai.get_last_facts()
