from uuid import uuid4

import jwt
import pytest

from tests.support.api import get_error
from tests.support.clients import SESSION_SECRET, set_session_token
from tests.support.factories import create_user
from tests.support.operations import OPERATIONS, PRIVATE_TEXT, send_request
from tests.support.times import get_time_from_now

PROTECTED_OPERATION_IDS = [
    name for name in OPERATIONS if name not in ("get_health", "sign_in_with_google")
]
SECRET = SESSION_SECRET.get_secret_value()


def encode_token(user_id, *, secret=SECRET, algorithm="HS256", lifetime_days=1):
    claims = {"sub": str(user_id), "exp": get_time_from_now(days=lifetime_days)}
    return jwt.encode(claims, secret, algorithm)


INVALID_TOKEN_FACTORIES = {
    "absent": lambda user_id: None,
    "malformed": lambda user_id: "a.b.c",
    "other secret": lambda user_id: encode_token(user_id, secret=SECRET[::-1]),
    "unsigned": lambda user_id: encode_token(user_id, secret=None, algorithm="none"),
    "expired": lambda user_id: encode_token(user_id, lifetime_days=-1),
    "no expiry": lambda user_id: jwt.encode({"sub": str(user_id)}, SECRET),
    "unknown user": lambda user_id: encode_token(uuid4()),
}


async def send_protected_requests(client, requests):
    """Delete the account last, so that the other requests have a user."""
    names = sorted(PROTECTED_OPERATION_IDS, key=lambda name: name == "delete_account")
    return {name: await send_request(client, name, requests[name]) for name in names}


async def read_account(client):
    paths = ("/profile", "/brands", "/pitches", "/pipeline")
    return [(await client.get(path)).raise_for_status().json() for path in paths]


@pytest.fixture
async def other_user_client(server, session):
    return set_session_token(server.client, await create_user(session, is_pro=True))


@pytest.mark.parametrize("token_kind", INVALID_TOKEN_FACTORIES)
async def test_invalid_token_is_refused_on_every_route(
    server, pro_user, valid_requests, token_kind
):
    if token := INVALID_TOKEN_FACTORIES[token_kind](pro_user.id):
        server.client.headers["Authorization"] = f"Bearer {token}"

    responses = await send_protected_requests(server.client, valid_requests)

    assert {get_error(response) for response in responses.values()} == {(401, "invalid_token")}


async def test_another_users_ids_are_not_found(other_user_client, valid_requests):
    responses = await send_protected_requests(other_user_client, valid_requests)

    assert {name for name, response in responses.items() if response.status_code == 404} == {
        "get_brand",
        "update_custom_brand",
        "delete_custom_brand",
        "list_contacts",
        "generate_pitch",
        "update_pitch",
        "update_pipeline_entry",
    }


async def test_no_response_has_another_users_text(other_user_client, valid_requests):
    responses = await send_protected_requests(other_user_client, valid_requests)

    assert [name for name, response in responses.items() if PRIVATE_TEXT in response.text] == []


async def test_no_request_changes_another_users_data(other_user_client, pro_client, valid_requests):
    expected_account = await read_account(pro_client)

    await send_protected_requests(other_user_client, valid_requests)

    assert await read_account(pro_client) == expected_account
