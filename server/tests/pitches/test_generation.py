import asyncio

import pytest

from tests.support.ai import STUB_BODY, STUB_SUBJECT
from tests.support.api import generate_pitch, get_error, get_remaining_generations, list_items
from tests.support.clients import create_client
from tests.support.factories import (
    create_brand,
    create_event,
    create_pitch,
    create_spark,
    create_user,
)


async def test_pitch_is_the_reply_followed_by_the_signature(app, session, brand):
    user = await create_user(session, profile={"portfolio_url": "https://maya.example"})

    pitch = (await generate_pitch(create_client(app, user), brand)).json()

    signature = "Maya Ortiz\nhttps://tiktok.com/@mayaglows\nhttps://maya.example"
    assert (pitch["subject"], pitch["body"]) == (STUB_SUBJECT, f"{STUB_BODY}\n\n{signature}")


async def test_generated_pitch_is_stored(client, brand):
    pitch = (await generate_pitch(client, brand, tone="bold", angle="A diary")).json()

    del pitch["remainingGenerations"]
    assert await list_items(client, "/pitches") == [pitch]


async def test_generation_requires_a_niche(app, session, brand):
    user = await create_user(session, profile={"niches": [], "niche_text": ""})

    response = await generate_pitch(create_client(app, user), brand)

    assert get_error(response) == (422, "niche_required")
    assert list(response.json()["fieldErrors"]) == ["niches"]


async def test_free_text_alone_counts_as_a_niche(app, session, brand):
    profile = {"niches": [], "platforms": [], "engagement_rate": None}
    user = await create_user(session, profile=profile)

    assert (await generate_pitch(create_client(app, user), brand)).status_code == 201


async def test_angle_over_200_characters_is_refused(client, brand):
    response = await generate_pitch(client, brand, angle="x" * 201)

    assert list(response.json()["fieldErrors"]) == ["angle"]


async def test_spark_of_another_brand_is_not_found_and_not_charged(session, client, brand):
    spark = await create_spark(session, await create_event(session, await create_brand(session)))

    response = await generate_pitch(client, brand, sparkId=spark.id)

    assert get_error(response) == (404, "not_found")
    assert await get_remaining_generations(client) == 3


@pytest.mark.parametrize("provider_status", [401, 429])
async def test_provider_status_is_not_forwarded(client, brand, stub_ai, provider_status):
    stub_ai.queue_error(provider_status)

    assert get_error(await generate_pitch(client, brand)) == (502, "ai_failed")


async def test_retry_after_a_parse_failure_costs_one_generation(client, brand, stub_ai):
    stub_ai.queued_replies.append("Sure!")

    assert (await generate_pitch(client, brand)).json()["remainingGenerations"] == 2


async def test_no_connection_is_held_during_the_model_call(app, pro_client, brand, stub_ai):
    request_count = app.state.settings.database_pool_size + 1
    stub_ai.pause()
    generations = asyncio.gather(*(generate_pitch(pro_client, brand) for _ in range(request_count)))
    await stub_ai.wait_for_requests(request_count)

    connection_count = app.state.engine.pool.checkedout()
    stub_ai.resume()
    await generations

    assert connection_count == 0


async def test_follow_up_refers_to_its_pitch_and_costs_one_generation(session, client, user, brand):
    sent_pitch = await create_pitch(session, user, brand)

    follow_up = (await generate_pitch(client, brand, followUpToPitchId=sent_pitch.id)).json()

    assert follow_up["followUpToPitchId"] == str(sent_pitch.id)
    assert follow_up["remainingGenerations"] == 2


async def test_follow_up_to_another_users_pitch_is_not_found(session, client, pro_user, brand):
    sent_pitch = await create_pitch(session, pro_user, brand)

    response = await generate_pitch(client, brand, followUpToPitchId=sent_pitch.id)

    assert get_error(response) == (404, "not_found")


async def test_follow_up_to_another_brands_pitch_is_not_found(session, client, user, brand):
    sent_pitch = await create_pitch(session, user, await create_brand(session))

    response = await generate_pitch(client, brand, followUpToPitchId=sent_pitch.id)

    assert get_error(response) == (404, "not_found")
