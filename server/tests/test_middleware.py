import json
import logging
import time

import pytest
from sqlalchemy import func, select

from dev.processes import find_free_port
from pitchfinch.log_config import LOG_FORMAT, RequestLogFormatter
from pitchfinch.middleware import MAX_BODY_BYTES
from tests.support.api import generate_pitch, get_error, get_remaining_generations
from tests.support.clients import create_client
from tests.support.databases import create_app_on_database


def build_profile_body(byte_count):
    return json.dumps({"displayName": "Maya"}).ljust(byte_count).encode()


async def put_profile(client, content):
    return await client.put(
        "/profile", content=content, headers={"Content-Type": "application/json"}
    )


@pytest.mark.parametrize("path", ["/health", "/profile", "/unknown"])
async def test_response_has_the_server_time_in_milliseconds(anonymous_client, path):
    earliest = int(time.time() * 1000)

    response = await anonymous_client.get(path)

    assert earliest <= int(response.headers["X-Server-Time"]) <= time.time() * 1000


async def test_unknown_route_has_the_error_body(anonymous_client):
    assert get_error(await anonymous_client.get("/unknown")) == (404, "not_found")


async def test_body_at_the_limit_is_accepted(client):
    assert (await put_profile(client, build_profile_body(MAX_BODY_BYTES))).status_code == 200


async def test_body_over_the_limit_is_refused_with_the_limit(client):
    response = await put_profile(client, build_profile_body(MAX_BODY_BYTES + 1))

    assert get_error(response) == (413, "body_too_large")
    assert "64 KB" in response.json()["message"]


async def test_chunked_body_over_the_limit_is_refused(client):
    async def stream_chunks():
        yield build_profile_body(MAX_BODY_BYTES)
        yield b" "

    assert get_error(await put_profile(client, stream_chunks())) == (413, "body_too_large")


async def test_body_limit_does_not_apply_to_the_curator_pages(anonymous_client):
    response = await anonymous_client.post("/admin/login", data={"email": "x" * MAX_BODY_BYTES})

    assert response.status_code == 403


async def test_unexpected_exception_is_a_json_500_and_refunds(client, brand, stub_ai):
    stub_ai.queued_replies.append(RuntimeError("internal detail"))

    response = await generate_pitch(client, brand)

    assert get_error(response) == (500, "internal_error")
    assert "X-Server-Time" in response.headers
    assert await get_remaining_generations(client) == 3


async def test_exception_is_logged_with_the_request_id_and_without_its_message(
    client, brand, stub_ai, caplog, monkeypatch
):
    monkeypatch.setattr(caplog.handler, "formatter", RequestLogFormatter(LOG_FORMAT))
    stub_ai.queued_replies.append(RuntimeError("lena@dewleaf.example"))

    with caplog.at_level(logging.ERROR):
        response = await generate_pitch(client, brand)

    assert response.headers["X-Request-Id"] in caplog.text
    assert "RuntimeError" in caplog.text
    assert "lena@" not in caplog.text


@pytest.mark.parametrize("path", ["/health", "/brands"])
async def test_unreachable_database_is_a_503(app, user, path):
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/pitchfinch_test"
    offline_app = create_app_on_database(app, database_url)

    response = await create_client(offline_app, user).get(path)

    assert get_error(response) == (503, "database_unavailable")


async def test_lost_connection_is_a_503_and_the_next_request_succeeds(app, session, database_url):
    second_app = create_app_on_database(app, database_url)
    async with second_app.state.engine.connect() as connection:
        backend_id = await connection.scalar(select(func.pg_backend_pid()))
    await session.execute(select(func.pg_terminate_backend(backend_id, 5000)))

    statuses = [(await create_client(second_app).get("/health")).status_code for _ in range(2)]

    await second_app.state.engine.dispose()
    assert statuses == [503, 200]


async def test_api_response_forbids_caching(client):
    response = await client.get("/profile")

    assert response.headers["Cache-Control"] == "no-store"
