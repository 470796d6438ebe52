from collections import Counter
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from dev.app import create_dev_app
from dev.seed import seed_database
from pitchfinch.sparks.job import is_weekly_job_due
from tests.support.api import generate_pitch, get_error, list_all_pages, list_items
from tests.support.clients import create_client

MONDAY_MIDNIGHT = datetime(2030, 1, 7, tzinfo=UTC)


@pytest.fixture
async def dev_client(app, database_url, monkeypatch):
    monkeypatch.delenv("AI_BASE_URL", raising=False)
    dev_app = create_dev_app(database_url)
    client = create_client(dev_app)
    token = (await client.post("/auth/google", json={"idToken": "maya"})).json()["token"]
    client.headers["Authorization"] = f"Bearer {token}"
    await client.put("/profile", json={"displayName": "Maya", "niches": ["beauty"]})
    yield client
    await dev_app.state.engine.dispose()


async def load_sample_data(session):
    await seed_database(session)
    await session.commit()


@pytest.mark.parametrize("offset", [timedelta(0), timedelta(days=6, hours=23)])
async def test_sample_week_has_dewleaf_and_one_locked_spark(app, session, user, offset):
    with time_machine.travel(MONDAY_MIDNIGHT + offset):
        await load_sample_data(session)
        sparks = await list_items(create_client(app, user), "/sparks")
        is_job_due = await is_weekly_job_due(session)

    assert sparks[0]["brand"]["name"] == "Dewleaf Skin"
    assert sum(spark["isLocked"] for spark in sparks) == 1
    assert not is_job_due


async def test_sample_data_loads_only_once(session, pro_client):
    await load_sample_data(session)
    await load_sample_data(session)

    assert sum(map(len, await list_all_pages(pro_client, "/brands"))) == 60


async def test_entitlement_route_grants_pro(dev_client):
    await dev_client.post("/dev/entitlement", json={"pro": True, "expiresAt": None})

    assert (await dev_client.get("/entitlement")).json()["pro"] is True


async def test_fake_model_writes_a_different_pitch_on_regeneration(dev_client, brand):
    bodies = {(await generate_pitch(dev_client, brand)).json()["body"] for _ in range(3)}

    assert len(bodies) == 3


async def test_fake_model_writes_a_follow_up(dev_client, brand):
    pitch = (await generate_pitch(dev_client, brand)).json()

    follow_up = (await generate_pitch(dev_client, brand, followUpToPitchId=pitch["id"])).json()

    assert follow_up["subject"] == f"Re: {pitch['subject']}"


@pytest.mark.parametrize("mode", ["error", "unparseable"])
async def test_fake_model_fails_on_demand(dev_client, brand, mode):
    await dev_client.post("/dev/ai", json={"mode": mode})

    assert get_error(await generate_pitch(dev_client, brand)) == (502, "ai_failed")


async def test_cleared_week_is_refilled_by_the_job(session, dev_client):
    await load_sample_data(session)
    await dev_client.post("/dev/sparks/clear")
    assert await list_items(dev_client, "/sparks") == []

    await dev_client.post("/dev/sparks/generate")

    assert len(await list_items(dev_client, "/sparks")) == 10


async def test_sample_pipeline_fills_every_stage_and_not_the_directory(dev_client):
    await dev_client.post("/dev/pipeline", json={"entryCount": 8})

    stage_counts = Counter(entry["stage"] for entry in await list_items(dev_client, "/pipeline"))
    assert stage_counts == {"saved": 2, "pitched": 2, "responded": 2, "won": 2}
    assert await list_items(dev_client, "/brands") == []


async def test_browser_may_read_the_server_time(dev_client):
    response = await dev_client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert "X-Server-Time" in response.headers["Access-Control-Expose-Headers"]
