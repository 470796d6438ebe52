import asyncio
from uuid import uuid4

import pytest
from typer.testing import CliRunner

from dev.processes import SETTING_NAMES, find_free_port
from pitchfinch import cli
from tests.support.api import list_items
from tests.support.factories import create_event


@pytest.fixture
def run_command(app, database_url, monkeypatch):
    # The real function would attach a handler to the runner's temporary stream.
    monkeypatch.setattr(cli, "configure_logging", lambda: None)

    async def invoke(*arguments, **settings):
        environment = dict.fromkeys(SETTING_NAMES) | {"DATABASE_URL": database_url} | settings
        return await asyncio.to_thread(
            CliRunner().invoke, cli.app, arguments, env=environment, catch_exceptions=False
        )

    return invoke


async def test_migrate_needs_only_the_database_url(run_command):
    assert (await run_command("migrate")).exit_code == 0


async def test_grant_pro_lasts_through_the_given_day(run_command, client, user):
    await run_command("grant-pro", str(user.id), "--until", "2099-01-31")

    entitlement = (await client.get("/entitlement")).json()
    assert (entitlement["pro"], entitlement["expiresAt"]) == (True, "2099-01-31T23:59:59Z")


async def test_grant_pro_reports_an_unknown_user(run_command):
    user_id = str(uuid4())

    result = await run_command("grant-pro", user_id, "--until", "2099-01-31")

    assert (result.exit_code, result.stderr) == (1, f"No user has the id {user_id}.\n")


async def test_generate_sparks_publishes_the_models_text(
    run_command, stub_ai, ai_base_url, session, client, brand
):
    await create_event(session, brand)
    stub_ai.queued_replies.append("Offer a diary.")

    result = await run_command("generate-sparks", AI_BASE_URL=ai_base_url, AI_MODEL="small")

    assert result.exit_code == 0
    assert [item["whyNow"] for item in await list_items(client, "/sparks")] == ["Offer a diary."]


async def test_generate_sparks_reports_a_failed_ai_call(
    run_command, stub_ai, ai_base_url, session, brand
):
    await create_event(session, brand)
    stub_ai.queued_replies += [""] * 2

    result = await run_command("generate-sparks", AI_BASE_URL=ai_base_url, AI_MODEL="small")

    assert result.exit_code == 1
    assert result.stderr.startswith(brand.name)


async def test_missing_settings_are_named(run_command):
    result = await run_command("generate-sparks")

    assert result.exit_code == 1
    assert [name for name in sorted(SETTING_NAMES) if name in result.stderr] == [
        "AI_BASE_URL",
        "AI_MODEL",
    ]


@pytest.mark.parametrize("arguments", [["migrate"], ["grant-pro", "0" * 32, "--until=2099-01-31"]])
async def test_unreachable_database_is_reported(run_command, arguments):
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/pitchfinch_test"

    result = await run_command(*arguments, DATABASE_URL=database_url)

    assert result.exit_code == 1
    assert result.stderr.startswith("Cannot connect to PostgreSQL at DATABASE_URL")
