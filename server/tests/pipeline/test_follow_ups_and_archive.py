from tests.pipeline.timeline import format_minute, get_minute, list_transitions
from tests.support.api import list_items, put_entry


async def test_archived_entry_keeps_its_stage_and_history(client, brand):
    await put_entry(client, brand, stage="pitched")

    await put_entry(client, brand, archiveReason="declined")

    [entry] = await list_items(client, "/pipeline")
    assert (entry["archiveReason"], list_transitions(entry)) == ("declined", [(None, "pitched")])


async def test_null_archive_reason_restores_the_entry(client, brand):
    await put_entry(client, brand, archiveReason="no_reply")

    assert (await put_entry(client, brand, archiveReason=None)).json()["archiveReason"] is None


async def test_earlier_archiving_loses_to_a_later_restore(client, brand):
    await put_entry(client, brand, get_minute(2), archiveReason=None)

    entry = (await put_entry(client, brand, get_minute(1), archiveReason="declined")).json()

    assert entry["archiveReason"] is None


async def test_follow_up_marked_on_two_phones_counts_once(client, brand):
    await put_entry(client, brand, get_minute(1), followUpCount=1)

    entry = (await put_entry(client, brand, get_minute(2), followUpCount=1)).json()

    assert (entry["followUpCount"], entry["lastFollowUpAt"]) == (1, format_minute(2))


async def test_other_edits_keep_the_follow_up_time(client, brand):
    await put_entry(client, brand, get_minute(1), followUpCount=1)

    entry = (await put_entry(client, brand, get_minute(2), note="Waiting")).json()

    assert entry["lastFollowUpAt"] == format_minute(1)


async def test_zero_follow_ups_clears_the_follow_up_time(client, brand):
    await put_entry(client, brand, followUpCount=2)

    assert (await put_entry(client, brand, followUpCount=0)).json()["lastFollowUpAt"] is None
