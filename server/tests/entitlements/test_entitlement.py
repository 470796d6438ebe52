from datetime import UTC, datetime

import pytest
import time_machine

from tests.support.api import get_error
from tests.support.clients import create_client
from tests.support.factories import create_user
from tests.support.times import get_time_from_now


async def test_free_user_has_three_generations_until_the_next_month(app, user):
    with time_machine.travel(datetime(2030, 12, 31, 23, tzinfo=UTC)):
        response = await create_client(app, user).get("/entitlement")

    assert response.json() == {
        "pro": False,
        "expiresAt": None,
        "remainingGenerations": 3,
        "generationLimit": 3,
        "resetsAt": "2031-01-01T00:00:00Z",
    }


async def test_pro_user_has_no_quota(pro_client):
    response = await pro_client.get("/entitlement")

    assert response.json() == {
        "pro": True,
        "expiresAt": None,
        "remainingGenerations": None,
        "generationLimit": None,
        "resetsAt": None,
    }


@pytest.mark.parametrize(
    ("is_pro", "days_to_expiry", "expected"),
    [(True, 1, True), (True, -1, False), (False, 1, False)],
)
async def test_pro_needs_the_flag_and_a_future_expiry(
    app, session, is_pro, days_to_expiry, expected
):
    expires_at = get_time_from_now(days=days_to_expiry)
    user = await create_user(session, is_pro=is_pro, pro_expires_at=expires_at)

    response = await create_client(app, user).get("/entitlement")

    assert response.json()["pro"] is expected


async def test_expiry_locks_contacts_for_an_existing_session(session, pro_user, pro_client, brand):
    pro_user.pro_expires_at = get_time_from_now(seconds=-1)
    await session.commit()

    assert get_error(await pro_client.get(f"/brands/{brand.id}/contacts")) == (403, "pro_required")


async def test_profile_update_cannot_set_pro(client):
    await client.put("/profile", json={"displayName": "Maya", "isPro": True, "is_pro": True})

    assert (await client.get("/entitlement")).json()["pro"] is False
