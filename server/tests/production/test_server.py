import asyncio
import json

from dev.polling import wait_until
from dev.processes import SETTING_NAMES, run_program
from tests.support.ai import STUB_SUBJECT
from tests.support.api import generate_pitch, get_error, get_remaining_generations, list_items
from tests.support.servers import AI_API_KEY, UVICORN_ARGUMENTS


async def test_pitch_comes_from_the_configured_model(production_client, brand):
    response = await generate_pitch(production_client, brand)

    assert (response.status_code, response.json()["subject"]) == (201, STUB_SUBJECT)


async def test_model_request_has_the_configured_path_key_and_model(
    stub_ai, production_client, brand
):
    await generate_pitch(production_client, brand)

    [request] = stub_ai.requests
    assert request.url.path == "/v1/chat/completions"
    assert request.headers["Authorization"] == f"Bearer {AI_API_KEY}"
    assert json.loads(request.content)["model"] == "small"


async def test_pitch_is_stored_when_the_client_disconnects_first(stub_ai, production_client, brand):
    stub_ai.pause()
    generation = asyncio.create_task(generate_pitch(production_client, brand))
    await stub_ai.wait_for_requests()

    generation.cancel()
    await asyncio.wait([generation])
    stub_ai.resume()

    await wait_until(lambda: list_items(production_client, "/pitches"))
    assert await get_remaining_generations(production_client) == 2


async def test_dev_routes_do_not_exist(production_client):
    response = await production_client.post("/dev/entitlement", json={"pro": True})

    assert get_error(response) == (404, "not_found")


async def test_dev_token_is_rejected(production_client):
    response = await production_client.post("/auth/google", json={"idToken": "maya"})

    assert get_error(response) == (401, "invalid_token")


async def test_start_without_settings_names_each_required_one():
    exit_code, output = await run_program(UVICORN_ARGUMENTS, {})

    assert exit_code == 1
    omitted_names = {name for name in SETTING_NAMES if name not in output}
    assert omitted_names == {"AI_API_KEY", "DATABASE_POOL_SIZE"}
    assert "Traceback" not in output
