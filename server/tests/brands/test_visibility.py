import pytest
import time_machine

from tests.support.api import delete_entry, generate_pitch, get_error, list_items, put_entry
from tests.support.factories import (
    create_brand,
    create_contact,
    create_event,
    create_pitch,
    create_spark,
)
from tests.support.times import get_time_from_now


@pytest.fixture
async def pro_only_brand(session):
    return await create_brand(session, name="Kestrel", pro_only_until=get_time_from_now(days=1))


@pytest.fixture(params=["pro_only", "inactive", "custom_of_another_user"])
async def hidden_brand(request, session, pro_user):
    overrides = {
        "pro_only": {"pro_only_until": get_time_from_now(days=1)},
        "inactive": {"is_active": False},
        "custom_of_another_user": {"owner_id": pro_user.id},
    }
    return await create_brand(session, **overrides[request.param])


async def call_brand_routes(client, brand):
    return [
        await client.get(f"/brands/{brand.id}"),
        await client.get(f"/brands/{brand.id}/contacts"),
        await generate_pitch(client, brand),
        await put_entry(client, brand),
    ]


async def test_hidden_brand_is_not_listed(client, hidden_brand):
    assert await list_items(client, "/brands") == []


async def test_hidden_brand_is_not_found_on_any_route(client, hidden_brand):
    responses = await call_brand_routes(client, hidden_brand)

    assert {get_error(response) for response in responses} == {(404, "not_found")}


async def test_pro_user_can_use_a_pro_only_brand(pro_client, pro_only_brand):
    responses = await call_brand_routes(pro_client, pro_only_brand)

    assert [response.status_code for response in responses] == [200, 200, 201, 200]


async def test_pro_only_brand_opens_to_everyone_after_its_date(client, pro_only_brand):
    with time_machine.travel(get_time_from_now(days=1, seconds=1)):
        assert len(await list_items(client, "/brands")) == 1


async def test_entry_stays_editable_after_its_brand_is_hidden(session, client, brand):
    await put_entry(client, brand)
    brand.is_active = False
    await session.commit()

    await put_entry(client, brand, stage="won")

    assert (await list_items(client, "/pipeline"))[0]["stage"] == "won"


async def test_pitch_stays_editable_after_its_brand_is_hidden(
    session, client, user, pro_only_brand
):
    pitch = await create_pitch(session, user, pro_only_brand)

    await client.put(f"/pitches/{pitch.id}", json={"subject": "Edited", "body": ""})

    assert (await list_items(client, "/pitches"))[0]["subject"] == "Edited"


async def test_no_response_to_a_free_user_reveals_pro_data(session, client, brand, pro_only_brand):
    contact = await create_contact(session, brand)
    event = await create_event(session, pro_only_brand, headline="Folding bike launches")
    spark = await create_spark(session, event, why_now="First riders are needed.")
    paths = ["/sparks", "/brands", "/brands?q=kestrel", "/brands?new=true", "/pipeline", "/pitches"]

    responses = [
        *await call_brand_routes(client, brand),
        *await call_brand_routes(client, pro_only_brand),
        await generate_pitch(client, brand, sparkId=spark.id),
        await delete_entry(client, pro_only_brand),
        *[await client.get(path) for path in paths],
    ]

    all_text = "".join(response.text for response in responses)
    secrets = [contact.name, contact.email, event.headline, spark.why_now, pro_only_brand.name]
    assert [secret for secret in [*secrets, str(pro_only_brand.id)] if secret in all_text] == []
