"""Runs `uvicorn pitchfinch.main:app` as a process against a loopback chat-completions server."""

import asyncio
import json
from types import SimpleNamespace

import pytest

from tests.support.api import generate_pitch, get_error, get_remaining_generations, list_items
from tests.support.clients import SESSION_SECRET
from tests.support.databases import delete_all_rows
from tests.support.processes import (
    SETTING_NAMES,
    run_chat_completions_server,
    run_python_module,
    run_server,
)

UVICORN_ARGUMENTS = ["uvicorn", "pitchfinch.main:app"]
PITCH = {"subject": "From the loopback model", "body": "A body that must stay out of the log."}


@pytest.fixture(scope="module")
async def server(shared_app, database_url, tmp_path_factory):
    # The scheduler would otherwise generate sparks from the events of earlier tests.
    await delete_all_rows(shared_app.state.engine)
    log_path = tmp_path_factory.mktemp("production") / "server.log"
    with run_chat_completions_server(json.dumps(PITCH)) as model:
        settings = {
            "DATABASE_URL": database_url,
            "SESSION_SECRET": SESSION_SECRET.get_secret_value(),
            "GOOGLE_CLIENT_IDS": "ios-client, android-client",
            "AI_BASE_URL": model.base_url,
            "AI_API_KEY": "secret-api-key",
            "AI_MODEL": "small",
        }
        async with run_server(UVICORN_ARGUMENTS, settings, log_path=log_path) as client:
            yield SimpleNamespace(client=client, model=model, log_path=log_path)


@pytest.fixture
def production_client(server, client):
    server.client.headers["Authorization"] = client.headers["Authorization"]
    return server.client


async def test_pitch_comes_from_the_configured_model(production_client, brand):
    response = await generate_pitch(production_client, brand)

    assert (response.status_code, response.json()["subject"]) == (201, PITCH["subject"])


async def test_model_request_has_the_configured_path_key_and_model(
    server, production_client, brand
):
    await generate_pitch(production_client, brand)

    request = server.model.requests[-1]
    assert request["path"] == "/v1/chat/completions"
    assert request["headers"]["Authorization"] == "Bearer secret-api-key"
    assert request["body"]["model"] == "small"


async def wait_until(is_satisfied):
    async with asyncio.timeout(30):
        while True:
            if await is_satisfied():
                return
            await asyncio.sleep(0.01)


async def test_pitch_is_stored_when_the_client_disconnects_first(server, production_client, brand):
    async def is_charged():
        return await get_remaining_generations(production_client) == 2

    server.model.is_running.clear()
    generation = asyncio.create_task(generate_pitch(production_client, brand))
    await wait_until(is_charged)

    generation.cancel()
    await asyncio.wait([generation])
    server.model.is_running.set()

    await wait_until(lambda: list_items(production_client, "/pitches"))
    assert await is_charged()


async def test_dev_routes_do_not_exist(production_client):
    response = await production_client.post("/dev/entitlement", json={"pro": True})

    assert get_error(response) == (404, "not_found")


async def test_dev_token_is_rejected(production_client):
    response = await production_client.post("/auth/google", json={"idToken": "maya"})

    assert get_error(response) == (401, "invalid_token")


async def test_log_has_the_request_id_and_no_secret(server, production_client, brand):
    response = await generate_pitch(production_client, brand)

    log_text = server.log_path.read_text()
    token = production_client.headers["Authorization"].removeprefix("Bearer ")
    assert response.headers["X-Request-Id"] in log_text
    assert [text for text in (token, "secret-api-key", *PITCH.values()) if text in log_text] == []


async def test_start_without_settings_names_each_required_one():
    exit_code, output = await run_python_module(UVICORN_ARGUMENTS, {})

    assert exit_code == 1
    assert {name for name in SETTING_NAMES if name in output} == SETTING_NAMES - {"AI_API_KEY"}
    assert "Traceback" not in output
