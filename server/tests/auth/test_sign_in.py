from datetime import timedelta

import time_machine

from pitchfinch.clock import get_current_time


async def sign_in(client, id_token):
    return (await client.post("/auth/google", json={"idToken": id_token})).json()


async def test_new_user_is_not_onboarded(anonymous_client):
    result = await sign_in(anonymous_client, "noor")

    assert result["isOnboarded"] is False


async def test_returning_user_is_onboarded_after_saving_a_profile(anonymous_client):
    token = (await sign_in(anonymous_client, "noor"))["token"]
    await anonymous_client.put(
        "/profile", json={"displayName": "Noor"}, headers={"Authorization": f"Bearer {token}"}
    )

    result = await sign_in(anonymous_client, "noor")

    assert result["isOnboarded"] is True


async def test_request_without_a_token_is_unauthorized(anonymous_client):
    response = await anonymous_client.get("/profile")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


async def test_session_is_valid_after_89_days(client):
    with time_machine.travel(get_current_time() + timedelta(days=89)):
        response = await client.get("/profile")

    assert response.status_code == 200


async def test_session_in_use_expires_after_90_days(client):
    (await client.get("/profile")).raise_for_status()

    with time_machine.travel(get_current_time() + timedelta(days=90, seconds=1)):
        response = await client.get("/profile")

    assert response.status_code == 401
