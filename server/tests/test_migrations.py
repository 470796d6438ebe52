import asyncio
from uuid import uuid4

import asyncpg
import pytest
from alembic import command
from sqlalchemy.exc import DBAPIError

from dev.databases import create_database, drop_database, generate_test_database_url
from pitchfinch.accounts.models import User
from pitchfinch.brands.models import Brand
from pitchfinch.migrations import create_alembic_config, migrate_database
from tests.support.api import list_items, put_entry
from tests.support.clients import create_client
from tests.support.databases import create_app_on_database

USER_ID, BRAND_ID, PITCH_ID, ENTRY_ID = (uuid4() for _ in range(4))

REVISION_0002_ROWS = f"""
INSERT INTO users (id, google_sub, display_name, created_at, is_pro, notifications_on, theme)
VALUES ('{USER_ID}', 'sub', 'Maya', now(), false, false, 'system');
INSERT INTO brands (id, name, search_name, category, description, open_since, added_at, is_active)
VALUES ('{BRAND_ID}', 'Dewleaf', 'dewleaf', 'beauty', '', now(), now(), true);
INSERT INTO pitches (id, user_id, brand_id, angle, tone, subject, body, created_at)
VALUES ('{PITCH_ID}', '{USER_ID}', '{BRAND_ID}', '', 'bold', 'Hello', 'Text', now());
INSERT INTO pipeline_entries
    (id, user_id, brand_id, stage, note, sent_pitch_id, created_at, updated_at)
VALUES ('{ENTRY_ID}', '{USER_ID}', '{BRAND_ID}', 'pitched', 'Sent', '{PITCH_ID}', now(), now());
INSERT INTO stage_changes (id, entry_id, sequence_number, to_stage, at)
VALUES (gen_random_uuid(), '{ENTRY_ID}', 0, 'pitched', now());
"""


async def list_table_names(database_url):
    connection = await asyncpg.connect(database_url)
    rows = await connection.fetch("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    await connection.close()
    return [row["tablename"] for row in rows]


@pytest.fixture
async def populated_database_url():
    """A database that received its rows at revision 0002, and was then upgraded."""
    url = generate_test_database_url()
    await create_database(url)
    await asyncio.to_thread(migrate_database, url, revision="0002")
    connection = await asyncpg.connect(url)
    await connection.execute(REVISION_0002_ROWS)
    await connection.close()
    await asyncio.to_thread(migrate_database, url)
    yield url
    await drop_database(url)


@pytest.fixture
async def upgraded_client(app, populated_database_url):
    upgraded_app = create_app_on_database(app, populated_database_url)
    yield create_client(upgraded_app, User(id=USER_ID))
    await upgraded_app.state.engine.dispose()


async def test_existing_entry_keeps_its_content_and_can_be_archived(upgraded_client):
    response = await put_entry(upgraded_client, Brand(id=BRAND_ID), archiveReason="no_reply")

    expected = {
        "stage": "pitched",
        "note": "Sent",
        "sentPitchId": str(PITCH_ID),
        "followUpCount": 0,
        "archiveReason": "no_reply",
    }
    assert expected.items() <= response.json().items()


async def test_existing_pitch_is_a_first_email_to_a_directory_brand(upgraded_client):
    [pitch] = await list_items(upgraded_client, "/pitches")

    assert pitch["subject"] == "Hello"
    assert (pitch["followUpToPitchId"], pitch["brand"]["isCustom"]) == (None, False)


async def test_full_downgrade_removes_every_table(populated_database_url):
    await asyncio.to_thread(
        command.downgrade, create_alembic_config(populated_database_url), "base"
    )

    assert await list_table_names(populated_database_url) == ["alembic_version"]


async def test_failed_upgrade_changes_nothing():
    url = generate_test_database_url()
    await create_database(url)
    connection = await asyncpg.connect(url)
    await connection.execute("CREATE TABLE curators ()")

    with pytest.raises(DBAPIError, match="curators"):
        await asyncio.to_thread(migrate_database, url)

    await connection.close()
    table_names = await list_table_names(url)
    await drop_database(url)
    assert table_names == ["curators"]
