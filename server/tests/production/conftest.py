"""These tests call `uvicorn pitchfinch.main:app`, running as a process."""

import pytest

from tests.support.clients import set_session_token


@pytest.fixture
def server(shared_server, app, ai_base_url):
    shared_server.client.headers.pop("Authorization", None)
    shared_server.client.cookies.clear()
    return shared_server


@pytest.fixture
def production_client(server, user):
    return set_session_token(server.client, user)
