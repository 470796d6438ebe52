"""The production entry point: `uvicorn pitchfinch.main:app`."""

import sys

import httpx
from fastapi import FastAPI

from pitchfinch.ai.client import create_ai_client
from pitchfinch.app import Services, create_app
from pitchfinch.auth.google import GoogleIdentityVerifier
from pitchfinch.garbage_collection import configure_garbage_collector
from pitchfinch.log_config import configure_logging
from pitchfinch.settings import ProductionSettings, SettingsError, load_settings


def create_production_app() -> FastAPI:
    try:
        settings = load_settings(ProductionSettings)
    except SettingsError as error:
        sys.exit(str(error))
    configure_logging()
    identity_verifier = GoogleIdentityVerifier(
        client_ids=settings.google_client_ids, http_client=httpx.AsyncClient()
    )
    return create_app(settings, Services(identity_verifier, create_ai_client(settings)))


app = create_production_app()
configure_garbage_collector()
