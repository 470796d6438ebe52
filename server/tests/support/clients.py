import httpx
from pydantic import SecretStr

from pitchfinch.auth.tokens import create_session_token

SESSION_SECRET = SecretStr("test-session-secret-with-32-characters")


def create_client(app, user=None):
    """Return an in-process client that is signed in as `user`, if given."""
    client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="https://testserver")
    return client if user is None else set_session_token(client, user)


def set_session_token(client, user):
    token = create_session_token(user_id=user.id, secret=SESSION_SECRET)
    client.headers["Authorization"] = f"Bearer {token}"
    return client
