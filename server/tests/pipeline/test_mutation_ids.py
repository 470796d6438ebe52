import asyncio
import random

import pytest

from tests.pipeline.timeline import get_minute, list_transitions
from tests.support.api import delete_entry, get_error, list_items, put_entry
from tests.support.times import get_time_from_now

FIELD_VALUES = {
    "stage": ["saved", "pitched", "responded", "won"],
    "note": ["", "Call back", "Signed"],
    "dealValue": [None, "10.00", "25.50"],
    "archiveReason": [None, "declined", "no_reply"],
    "followUpCount": [0, 1, 2],
}


async def test_repeated_edit_with_a_fast_clock_returns_the_current_entry(client, brand):
    fast_time = get_time_from_now(hours=1)
    await put_entry(client, brand, fast_time, stage="pitched", mutationId="first")
    current_entry = (await put_entry(client, brand, stage="won")).json()

    response = await put_entry(client, brand, fast_time, stage="pitched", mutationId="first")

    assert response.json() == current_entry


async def test_repeated_deletion_with_a_fast_clock_keeps_a_newer_entry(client, brand):
    fast_time = get_time_from_now(hours=1)
    await delete_entry(client, brand, fast_time, mutationId="first")
    await put_entry(client, brand)

    response = await delete_entry(client, brand, fast_time, mutationId="first")

    assert response.status_code == 204
    assert len(await list_items(client, "/pipeline")) == 1


async def test_repeated_edit_does_not_restore_a_deleted_entry(client, brand):
    fast_time = get_time_from_now(hours=1)
    await put_entry(client, brand, fast_time, mutationId="first")
    await delete_entry(client, brand)

    response = await put_entry(client, brand, fast_time, mutationId="first")

    assert get_error(response) == (410, "entry_deleted")


async def test_repeated_refusal_has_the_first_status(client, brand):
    await put_entry(client, brand, get_minute(2))
    await delete_entry(client, brand, get_minute(1), mutationId="first")
    await delete_entry(client, brand, get_minute(3))

    response = await delete_entry(client, brand, get_minute(1), mutationId="first")

    assert get_error(response) == (409, "entry_changed")


async def test_simultaneous_repeats_all_succeed(client, brand):
    requests = (put_entry(client, brand, stage="won", mutationId="first") for _ in range(5))

    responses = await asyncio.gather(*requests)

    assert [list_transitions(response.json()) for response in responses] == [[(None, "won")]] * 5


async def test_mutation_ids_are_scoped_to_a_user(client, pro_client, brand):
    await put_entry(pro_client, brand, mutationId="first")

    assert (await put_entry(client, brand, mutationId="first")).status_code == 200


@pytest.mark.parametrize("seed", range(6))
async def test_shuffled_and_repeated_edits_converge_on_the_latest_values(client, brand, seed):
    generator = random.Random(seed)
    edits = [
        {
            name: generator.choice(FIELD_VALUES[name])
            for name in generator.sample([*FIELD_VALUES], 2)
        }
        for _ in range(10)
    ]

    for minute in generator.sample(range(len(edits)), k=20, counts=[2] * len(edits)):
        await put_entry(client, brand, get_minute(minute), mutationId=str(minute), **edits[minute])

    [entry] = await list_items(client, "/pipeline")
    latest_values = {name: value for edit in edits for name, value in edit.items()}
    from_stages, to_stages = zip(*list_transitions(entry), strict=True)
    change_times = [change["at"] for change in entry["stageChanges"]]
    assert latest_values.items() <= entry.items()
    assert (*from_stages, entry["stage"]) == (None, *to_stages)
    assert change_times == sorted(change_times)
