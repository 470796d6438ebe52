import asyncio
from datetime import UTC, datetime

import pytest

from pitchfinch.clock import get_current_time
from pitchfinch.pipeline import edits
from tests.pipeline.timeline import format_minute, get_minute, list_transitions
from tests.support.api import get_error, list_items, put_entry
from tests.support.factories import create_brand, create_pitch


async def test_update_without_fields_creates_a_saved_entry(client, brand):
    await put_entry(client, brand, get_minute(1))

    assert await list_items(client, "/pipeline") == [
        {
            "brand": {
                "id": str(brand.id),
                "name": brand.name,
                "category": "beauty",
                "isCustom": False,
            },
            "stage": "saved",
            "note": "",
            "dealValue": None,
            "currency": None,
            "sentPitchId": None,
            "sentPitchUpdatedAt": None,
            "archiveReason": None,
            "followUpCount": 0,
            "lastFollowUpAt": None,
            "createdAt": format_minute(1),
            "updatedAt": format_minute(1),
            "stageChanges": [{"from": None, "to": "saved", "at": format_minute(1)}],
        }
    ]


@pytest.mark.parametrize("fields", [{}, {"stage": None, "note": None, "followUpCount": None}])
async def test_update_without_fields_leaves_an_entry_unchanged(client, brand, fields):
    entry = (await put_entry(client, brand, get_minute(1), stage="won", note="Signed")).json()

    assert (await put_entry(client, brand, get_minute(2), **fields)).json() == entry


async def test_simultaneous_saves_create_one_entry(client, brand):
    responses = await asyncio.gather(*(put_entry(client, brand) for _ in range(5)))

    [entry] = await list_items(client, "/pipeline")
    assert {response.status_code for response in responses} == {200}
    assert list_transitions(entry) == [(None, "saved")]


async def test_each_change_of_stage_is_recorded_once(client, brand):
    for stage in ("pitched", "pitched", "won", "saved"):
        entry = (await put_entry(client, brand, stage=stage)).json()

    assert list_transitions(entry) == [(None, "pitched"), ("pitched", "won"), ("won", "saved")]


async def test_earlier_edit_of_the_same_field_loses(client, brand):
    entry = (await put_entry(client, brand, get_minute(2), stage="won")).json()

    assert (await put_entry(client, brand, get_minute(1), stage="pitched")).json() == entry


async def test_earlier_note_survives_a_later_stage_move(client, brand):
    await put_entry(client, brand, get_minute(2), stage="won")

    entry = (await put_entry(client, brand, get_minute(1), note="Offline")).json()

    assert (entry["stage"], entry["note"], entry["updatedAt"]) == (
        "won",
        "Offline",
        format_minute(2),
    )


async def test_default_stage_loses_to_an_earlier_edit_without_reordering_history(client, brand):
    await put_entry(client, brand, get_minute(2))

    entry = (await put_entry(client, brand, get_minute(1), stage="pitched")).json()

    assert entry["stageChanges"][1] == {"from": "saved", "to": "pitched", "at": format_minute(2)}


async def test_deal_value_and_currency_count_as_one_field(client, brand):
    await put_entry(client, brand, get_minute(2), dealValue=1200.5)

    entry = (await put_entry(client, brand, get_minute(1), dealValue="9", currency="EUR")).json()

    assert (entry["dealValue"], entry["currency"]) == ("1200.50", None)


async def test_deal_value_is_kept_when_the_entry_leaves_won(client, brand):
    await put_entry(client, brand, stage="won", dealValue="300", currency="usd")

    entry = (await put_entry(client, brand, stage="responded")).json()

    assert (entry["dealValue"], entry["currency"]) == ("300.00", "USD")


async def test_null_clears_the_deal_value(client, brand):
    await put_entry(client, brand, dealValue="300")

    assert (await put_entry(client, brand, dealValue=None)).json()["dealValue"] is None


async def test_future_edit_time_is_clamped_to_now(client, brand):
    await put_entry(client, brand, datetime(9999, 12, 31, tzinfo=UTC), note="Fast clock")

    entry = (await put_entry(client, brand, get_current_time(), note="Later")).json()

    assert entry["note"] == "Later"


async def test_sent_pitch_is_recorded(session, client, user, brand):
    pitch = await create_pitch(session, user, brand)

    entry = (await put_entry(client, brand, stage="pitched", sentPitchId=str(pitch.id))).json()

    assert entry["sentPitchId"] == str(pitch.id)


async def test_another_users_pitch_is_refused_and_writes_nothing(session, client, pro_user, brand):
    pitch = await create_pitch(session, pro_user, brand)

    response = await put_entry(client, brand, sentPitchId=str(pitch.id), mutationId="first")

    assert get_error(response) == (404, "not_found")
    assert await list_items(client, "/pipeline") == []


async def test_another_users_entry_is_not_listed(client, pro_client, brand):
    await put_entry(pro_client, brand)

    assert await list_items(client, "/pipeline") == []


@pytest.mark.parametrize(
    "fields",
    [
        {"updatedAt": "2025-01-01T00:00:00"},
        {"updatedAt": "0001-01-01T00:00:00+14:00"},
        {"stage": "lost"},
        {"note": "x" * 1001},
        {"dealValue": "-1"},
        {"dealValue": "NaN"},
        {"dealValue": "1e12"},
        {"currency": "EURO"},
        {"archiveReason": "bored"},
        {"followUpCount": 3},
    ],
)
async def test_invalid_field_is_named_in_the_error(client, brand, fields):
    response = await put_entry(client, brand, **fields)

    assert response.json()["fieldErrors"].keys() == fields.keys()


async def test_entry_limit_refuses_only_new_entries(session, client, brand, monkeypatch):
    monkeypatch.setattr(edits, "PIPELINE_ENTRY_LIMIT", 1)
    await put_entry(client, brand)

    new_entry_response = await put_entry(client, await create_brand(session))
    edit_response = await put_entry(client, brand, note="Still editable")

    assert get_error(new_entry_response) == (422, "limit_exceeded")
    assert edit_response.status_code == 200
