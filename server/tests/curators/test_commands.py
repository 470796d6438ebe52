import asyncio

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from pitchfinch.cli import app as cli_app
from pitchfinch.curators.models import Curator
from tests.curators.factories import CURATOR_EMAIL, CURATOR_PASSWORD, create_curator


@pytest.fixture
def run_create_curator(app, database_url):
    def run_command(email, password):
        return asyncio.to_thread(
            CliRunner(env={"DATABASE_URL": database_url}).invoke,
            cli_app,
            ["create-curator", email],
            input=f"{password}\n{password}\n",
        )

    return run_command


async def test_new_curator_is_stored_with_an_argon2_hash(run_create_curator, session):
    result = await run_create_curator(CURATOR_EMAIL, CURATOR_PASSWORD)

    assert f"Created the curator {CURATOR_EMAIL}." in result.output
    assert (await session.scalar(select(Curator.password_hash))).startswith("$argon2id$")


async def test_existing_curator_gets_a_password_reset(run_create_curator, session):
    await create_curator(session)

    result = await run_create_curator(CURATOR_EMAIL.upper(), "another long password")

    assert f"Reset the password of {CURATOR_EMAIL}." in result.output


@pytest.mark.parametrize(
    ("email", "password", "expected_message"),
    [
        (CURATOR_EMAIL, "short", "at least 12 characters"),
        ("ada", CURATOR_PASSWORD, "Invalid email"),
    ],
)
async def test_invalid_credentials_are_refused(
    run_create_curator, email, password, expected_message
):
    result = await run_create_curator(email, password)

    assert result.exit_code == 1
    assert expected_message in result.stderr
