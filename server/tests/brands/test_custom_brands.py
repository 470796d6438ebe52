import asyncio

import pytest

from pitchfinch.brands import custom_brands
from pitchfinch.brands.service import select_directory_brands
from tests.support.api import (
    generate_pitch,
    get_error,
    get_remaining_generations,
    list_items,
    put_entry,
)
from tests.support.factories import create_brand

FIELDS = {
    "name": "Corner Bakery",
    "category": "food",
    "website": "https://corner.example",
    "description": "Sourdough on my street.",
    "recentNews": "A second shop opens in May.",
}


@pytest.fixture
async def custom_brand(session, user):
    return await create_brand(session, owner_id=user.id)


async def test_created_brand_is_returned_with_its_fields(client):
    response = await client.post("/brands", json=FIELDS)

    assert response.status_code == 201
    assert (FIELDS | {"isCustom": True}).items() <= response.json().items()


async def test_blank_optional_fields_are_stored_as_absent(client):
    response = await client.post("/brands", json=FIELDS | {"website": " ", "recentNews": ""})

    assert (response.json()["website"], response.json()["recentNews"]) == (None, None)


async def test_website_may_equal_that_of_a_directory_brand(client, brand):
    response = await client.post("/brands", json=FIELDS | {"website": brand.website})

    assert response.status_code == 201


@pytest.mark.parametrize(
    "override", [{"name": " "}, {"category": "cars"}, {"website": "javascript:alert(1)"}]
)
async def test_invalid_field_is_named_in_the_error(client, override):
    response = await client.post("/brands", json=FIELDS | override)

    assert response.json()["fieldErrors"].keys() == override.keys()


async def test_edited_name_is_searchable(client, custom_brand):
    await client.put(f"/brands/{custom_brand.id}", json=FIELDS | {"name": "Crème"})

    assert [item["name"] for item in await list_items(client, "/brands", q="creme")] == ["Crème"]


async def test_custom_brand_is_hidden_from_a_pro_user(pro_client, custom_brand):
    assert await list_items(pro_client, "/brands") == []


async def test_custom_brand_is_not_in_the_directory(session, custom_brand):
    assert (await session.scalars(select_directory_brands())).all() == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_only_the_owner_can_change_a_brand(pro_client, brand, custom_brand, method):
    responses = [
        await pro_client.request(method, f"/brands/{target.id}", json=FIELDS)
        for target in (brand, custom_brand)
    ]

    assert {get_error(response) for response in responses} == {(404, "not_found")}


async def test_deletion_removes_the_entry_and_pitches(client, custom_brand):
    pitch = (await generate_pitch(client, custom_brand)).json()
    (await put_entry(client, custom_brand, sentPitchId=pitch["id"])).raise_for_status()

    await client.delete(f"/brands/{custom_brand.id}")

    for path in ("/brands", "/pipeline", "/pitches"):
        assert await list_items(client, path) == []


async def test_deletion_during_a_generation_refunds_it(client, custom_brand, stub_ai):
    stub_ai.pause()
    generation = asyncio.create_task(generate_pitch(client, custom_brand))
    await stub_ai.wait_for_requests()

    await client.delete(f"/brands/{custom_brand.id}")
    stub_ai.resume()

    assert get_error(await generation) == (404, "not_found")
    assert await get_remaining_generations(client) == 3


async def test_limit_holds_for_simultaneous_requests(client, monkeypatch):
    monkeypatch.setattr(custom_brands, "CUSTOM_BRAND_LIMIT", 2)

    responses = await asyncio.gather(*(client.post("/brands", json=FIELDS) for _ in range(4)))

    messages = [response.json()["message"] for response in responses if response.status_code == 422]
    assert messages == ["The limit is 2 custom brands per user."] * 2
