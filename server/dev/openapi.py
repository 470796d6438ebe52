"""Prints the production OpenAPI document: `python -m dev.openapi > openapi.json`."""

import json

import httpx
from pydantic import SecretStr

from dev.databases import DEFAULT_DATABASE_URL
from dev.identity import FakeIdentityVerifier
from pitchfinch.ai.client import AiClient
from pitchfinch.app import Services, create_app
from pitchfinch.settings import AppSettings


def render_openapi_document() -> str:
    # The application is never started, so it uses neither the settings nor the services.
    settings = AppSettings(database_url=DEFAULT_DATABASE_URL, session_secret=SecretStr("-" * 32))
    services = Services(FakeIdentityVerifier(), AiClient(httpx.AsyncClient(), model="unused"))
    return json.dumps(create_app(settings, services).openapi(), indent=2)


if __name__ == "__main__":
    print(render_openapi_document())
