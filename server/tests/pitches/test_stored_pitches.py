import pytest

from tests.support.api import get_error, list_all_pages, list_items
from tests.support.factories import create_brand, create_pitch


async def test_pages_list_every_pitch_newest_first(session, client, user, brand):
    pitches = [await create_pitch(session, user, brand) for _ in range(31)]

    pages = await list_all_pages(client, "/pitches")

    assert [len(page) for page in pages] == [30, 1]
    assert [item["id"] for page in pages for item in page] == [str(p.id) for p in pitches[::-1]]


async def test_brand_filter_lists_only_that_brands_pitches(session, client, user, brand):
    pitch = await create_pitch(session, user, brand)
    await create_pitch(session, user, await create_brand(session))

    items = await list_items(client, "/pitches", brandId=str(brand.id), cursor="")

    assert [item["id"] for item in items] == [str(pitch.id)]


async def test_another_users_pitch_is_not_listed(session, client, pro_user, brand):
    await create_pitch(session, pro_user, brand)

    assert await list_items(client, "/pitches") == []


@pytest.mark.parametrize(
    "edit", [{"subject": "", "body": ""}, {"subject": " Hi ", "body": "😀" * 2999 + "\n"}]
)
async def test_edit_is_stored_exactly(session, client, user, brand, edit):
    pitch = await create_pitch(session, user, brand)

    await client.put(f"/pitches/{pitch.id}", json=edit)

    assert edit.items() <= (await list_items(client, "/pitches"))[0].items()


async def test_overlong_edit_is_refused(session, client, user, brand):
    pitch = await create_pitch(session, user, brand)

    edit = {"subject": "x" * 121, "body": "x" * 3001}
    response = await client.put(f"/pitches/{pitch.id}", json=edit)

    assert list(response.json()["fieldErrors"]) == ["subject", "body"]


async def test_another_users_pitch_cannot_be_edited(session, client, pro_user, brand):
    pitch = await create_pitch(session, pro_user, brand)

    response = await client.put(f"/pitches/{pitch.id}", json={"subject": "", "body": ""})

    assert get_error(response) == (404, "not_found")
