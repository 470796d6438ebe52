import pytest
from sqlalchemy import text

from tests.admin.browser import Browser
from tests.curators.factories import CURATOR_PASSWORD, create_curator
from tests.support.ai import STUB_SUBJECT
from tests.support.api import generate_pitch
from tests.support.clients import set_session_token
from tests.support.factories import create_contact
from tests.support.servers import AI_API_KEY


@pytest.fixture
async def failing_pitch_inserts(session):
    """PostgreSQL quotes the whole row in its message about a violated constraint."""
    await session.execute(text("ALTER TABLE pitches ADD CONSTRAINT always_fails CHECK (false)"))
    await session.commit()
    yield
    await session.execute(text("ALTER TABLE pitches DROP CONSTRAINT always_fails"))
    await session.commit()


async def test_log_has_the_request_id(server, production_client):
    response = await production_client.get("/profile")

    assert response.headers["X-Request-Id"] in server.log_path.read_text()


async def test_log_has_no_token_key_contact_or_pitch_text(server, session, pro_user, brand):
    contact = await create_contact(session, brand)
    client = set_session_token(server.client, pro_user)

    await generate_pitch(client, brand)
    await client.get(f"/brands/{brand.id}/contacts")
    await client.post("/auth/google", json={"idToken": "google-id-token"})

    session_token = client.headers["Authorization"].removeprefix("Bearer ")
    secrets = (session_token, "google-id-token", AI_API_KEY, contact.email, STUB_SUBJECT)
    assert [secret for secret in secrets if secret in server.log_path.read_text()] == []


@pytest.mark.usefixtures("failing_pitch_inserts")
async def test_database_error_is_logged_without_pitch_text(server, production_client, brand):
    await generate_pitch(production_client, brand)

    assert "IntegrityError" in server.log_path.read_text()
    assert STUB_SUBJECT not in server.log_path.read_text()


async def test_log_has_no_password_or_contact_that_a_curator_types(server, session):
    await create_curator(session)
    browser = Browser(server.client)

    await browser.sign_in()
    await browser.open_page("/admin/contacts", q="lena@dewleaf.example")

    log_text = server.log_path.read_text()
    assert "/admin/contacts" in log_text
    assert [secret for secret in (CURATOR_PASSWORD, "dewleaf") if secret in log_text] == []
