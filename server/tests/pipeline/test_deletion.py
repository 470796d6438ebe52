from uuid import uuid4

import pytest

from pitchfinch.brands.models import Brand
from tests.pipeline.timeline import get_minute, list_transitions
from tests.support.api import delete_entry, get_error, list_items, put_entry


@pytest.fixture
async def deleted_brand(client, brand):
    """A brand whose entry was edited at minute 1 and deleted at minute 5."""
    await put_entry(client, brand, get_minute(1), stage="won", note="Signed")
    await delete_entry(client, brand, get_minute(5))
    return brand


async def test_deleted_entry_is_not_listed(client, deleted_brand):
    assert await list_items(client, "/pipeline") == []


async def test_repeated_deletion_succeeds(client, deleted_brand):
    assert (await delete_entry(client, deleted_brand, get_minute(5))).status_code == 204


async def test_deletion_for_an_unknown_brand_succeeds(client):
    assert (await delete_entry(client, Brand(id=uuid4()))).status_code == 204


async def test_deletion_is_refused_when_a_later_edit_exists(client, brand):
    await put_entry(client, brand, get_minute(2), note="Keep")

    assert get_error(await delete_entry(client, brand, get_minute(1))) == (409, "entry_changed")
    assert len(await list_items(client, "/pipeline")) == 1


@pytest.mark.parametrize("minute", [4, 5])
async def test_edit_at_or_before_the_deletion_is_gone(client, deleted_brand, minute):
    response = await put_entry(client, deleted_brand, get_minute(minute), note="Late")

    assert get_error(response) == (410, "entry_deleted")


async def test_edit_after_the_deletion_starts_a_fresh_entry(client, deleted_brand):
    entry = (await put_entry(client, deleted_brand, get_minute(6))).json()

    assert (entry["note"], list_transitions(entry)) == ("", [(None, "saved")])


async def test_deletion_time_is_kept_after_the_brand_is_saved_again(client, deleted_brand):
    await put_entry(client, deleted_brand, get_minute(6))

    assert (await put_entry(client, deleted_brand, get_minute(4), note="Late")).status_code == 410


async def test_earlier_deletion_does_not_move_the_deletion_time_back(client, deleted_brand):
    await delete_entry(client, deleted_brand, get_minute(2))

    assert (await put_entry(client, deleted_brand, get_minute(4))).status_code == 410


async def test_deletion_that_arrives_before_the_save_still_applies(client, brand):
    await delete_entry(client, brand, get_minute(2))

    assert (await put_entry(client, brand, get_minute(1))).status_code == 410


async def test_deletion_leaves_another_users_entry(client, pro_client, brand):
    await put_entry(pro_client, brand)

    await delete_entry(client, brand)

    assert len(await list_items(pro_client, "/pipeline")) == 1
