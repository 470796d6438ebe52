import asyncio
from collections import Counter
from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from pitchfinch.entitlements.attempts import HOURLY_ATTEMPT_LIMIT, open_attempt, refund_attempt
from pitchfinch.entitlements.models import GenerationAttempt, UsageCounter
from pitchfinch.scheduler import clean_up_attempts
from tests.support.api import generate_pitch, get_error, get_remaining_generations, list_items
from tests.support.clients import create_client
from tests.support.times import get_time_from_now


@pytest.fixture(params=["error", "stall", "unparseable"])
def expected_error(request, app, stub_ai):
    """Makes the next generation fail, and returns its status and code."""
    if request.param == "stall":
        app.state.ai_client = replace(app.state.ai_client, timeout_seconds=0.05)
        stub_ai.pause()
        return 504, "ai_timeout"
    if request.param == "error":
        stub_ai.queue_error()
    else:
        stub_ai.queued_replies += ["Sure!", "Here you go."]
    return 502, "ai_failed"


async def add_closed_attempts(session, user, *, attempt_count, minutes_ago):
    at = get_time_from_now(minutes=-minutes_ago)
    session.add_all(
        GenerationAttempt(user_id=user.id, started_at=at, closed_at=at)
        for _ in range(attempt_count)
    )
    await session.commit()


async def test_three_generations_succeed_and_the_fourth_is_refused(client, brand):
    responses = [await generate_pitch(client, brand) for _ in range(4)]

    assert [response.json()["remainingGenerations"] for response in responses[:3]] == [2, 1, 0]
    assert get_error(responses[3]) == (402, "quota_exceeded")


async def test_exactly_three_of_thirty_simultaneous_requests_succeed(client, brand, stub_ai):
    responses = await asyncio.gather(*(generate_pitch(client, brand) for _ in range(30)))

    assert Counter(response.status_code for response in responses) == {201: 3, 402: 27}
    assert len(stub_ai.requests) == 3


async def test_quota_resets_in_the_next_month(client, brand):
    for _ in range(3):
        await generate_pitch(client, brand)

    with time_machine.travel(get_time_from_now(days=31)):
        assert await get_remaining_generations(client) == 3


async def test_pro_generations_do_not_use_the_free_allowance(session, pro_user, pro_client, brand):
    for _ in range(4):
        (await generate_pitch(pro_client, brand)).raise_for_status()

    pro_user.is_pro = False
    await session.commit()

    assert await get_remaining_generations(pro_client) == 3


async def test_failed_generation_is_refunded(client, brand, expected_error):
    response = await generate_pitch(client, brand)

    assert get_error(response) == expected_error
    assert await get_remaining_generations(client) == 3


async def test_failure_after_a_month_boundary_refunds_the_charged_month(
    app, session, user, brand, stub_ai, expected_error
):
    session.add(UsageCounter(user_id=user.id, month="2030-02", generations=1))
    await session.commit()
    stub_ai.pause()
    with time_machine.travel(datetime(2030, 1, 31, 23, 59, 59, tzinfo=UTC), tick=False) as clock:
        generation = asyncio.create_task(generate_pitch(create_client(app, user), brand))
        await stub_ai.wait_for_requests()
        clock.shift(timedelta(seconds=2))
        if stub_ai.queued_replies:
            stub_ai.resume()
        response = await generation

    counters = await session.execute(select(UsageCounter.month, UsageCounter.generations))
    assert get_error(response) == expected_error
    assert dict(counters.all()) == {"2030-01": 0, "2030-02": 1}


async def test_attempt_is_refunded_only_once(session, client, user, brand):
    await generate_pitch(client, brand)
    attempt_id = await open_attempt(session, user=user)

    await refund_attempt(session, attempt_id=attempt_id)
    await refund_attempt(session, attempt_id=attempt_id)
    await session.commit()

    assert await get_remaining_generations(client) == 2


@pytest.mark.parametrize(("age_seconds", "expected_remaining"), [(50, 2), (61, 3)])
async def test_open_attempt_is_refunded_after_sixty_seconds(
    session, session_factory, client, user, age_seconds, expected_remaining
):
    await open_attempt(session, user=user)
    await session.commit()

    with time_machine.travel(get_time_from_now(seconds=age_seconds)):
        await asyncio.gather(clean_up_attempts(session_factory), clean_up_attempts(session_factory))
        assert await get_remaining_generations(client) == expected_remaining


async def test_reply_to_a_refunded_attempt_is_discarded(session_factory, client, brand, stub_ai):
    stub_ai.pause()
    generation = asyncio.create_task(generate_pitch(client, brand))
    await stub_ai.wait_for_requests()
    with time_machine.travel(get_time_from_now(seconds=61)):
        await clean_up_attempts(session_factory)

    stub_ai.resume()

    assert get_error(await generation) == (502, "ai_failed")
    assert await get_remaining_generations(client) == 3
    assert await list_items(client, "/pitches") == []


async def test_hourly_limit_holds_for_simultaneous_pro_requests(
    session, pro_user, pro_client, brand
):
    attempt_count = HOURLY_ATTEMPT_LIMIT - 2
    await add_closed_attempts(session, pro_user, attempt_count=attempt_count, minutes_ago=59)

    responses = await asyncio.gather(*(generate_pitch(pro_client, brand) for _ in range(6)))

    assert Counter(response.status_code for response in responses) == {201: 2, 429: 4}


async def test_attempts_older_than_an_hour_do_not_count(session, user, client, brand):
    await add_closed_attempts(session, user, attempt_count=HOURLY_ATTEMPT_LIMIT, minutes_ago=61)

    assert (await generate_pitch(client, brand)).status_code == 201


async def test_clean_up_keeps_the_attempts_of_the_last_hour(session, session_factory, user):
    await add_closed_attempts(session, user, attempt_count=2, minutes_ago=59)
    await add_closed_attempts(session, user, attempt_count=3, minutes_ago=61)

    await clean_up_attempts(session_factory)

    assert await session.scalar(select(func.count(GenerationAttempt.id))) == 2
