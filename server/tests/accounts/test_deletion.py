import asyncio

from sqlalchemy import func, select

from pitchfinch.models import metadata
from tests.support.api import delete_entry, generate_pitch, get_error, list_items, put_entry
from tests.support.factories import create_brand


async def count_rows_by_table(session):
    counts = {
        table.name: await session.scalar(select(func.count()).select_from(table))
        for table in metadata.sorted_tables
    }
    return {name: count for name, count in counts.items() if count}


async def test_deletion_leaves_no_row_of_the_user(session, client, user, brand):
    custom_brand = await create_brand(session, owner_id=user.id)
    pitch = (await generate_pitch(client, brand)).json()
    await put_entry(client, brand, stage="pitched", sentPitchId=pitch["id"], mutationId="first")
    await delete_entry(client, custom_brand)
    assert len(await count_rows_by_table(session)) == 10

    response = await client.delete("/account")

    assert response.status_code == 204
    assert await count_rows_by_table(session) == {"brands": 1}


async def test_token_of_a_deleted_user_is_unauthorized(client):
    await client.delete("/account")

    assert get_error(await client.get("/profile")) == (401, "invalid_token")


async def test_deletion_keeps_the_data_of_other_users(client, pro_client, brand):
    await put_entry(pro_client, brand)

    await client.delete("/account")

    assert len(await list_items(pro_client, "/pipeline")) == 1


async def test_deletion_during_a_generation_stores_no_pitch(session, client, brand, stub_ai):
    stub_ai.pause()
    generation = asyncio.create_task(generate_pitch(client, brand))
    await stub_ai.wait_for_requests()

    await client.delete("/account")
    stub_ai.resume()
    await generation

    assert await count_rows_by_table(session) == {"brands": 1}
