import pytest


async def test_health_needs_no_token(anonymous_client):
    assert (await anonymous_client.get("/health")).json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/privacy", "/terms"])
async def test_page_explains_the_ai_provider_and_account_deletion(anonymous_client, path):
    response = await anonymous_client.get(path)

    assert response.headers["Content-Type"].startswith("text/html")
    assert "AI provider" in response.text
    assert "Delete account" in response.text
