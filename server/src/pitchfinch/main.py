"""The production entry point: `uvicorn pitchfinch.main:app`."""

import gc
import sys

import httpx
from fastapi import FastAPI

from pitchfinch.ai.client import create_ai_client
from pitchfinch.app import Services, create_app
from pitchfinch.auth.google import GoogleIdentityVerifier
from pitchfinch.log_config import configure_logging
from pitchfinch.settings import ProductionSettings, SettingsError, load_settings

# The default of 700 makes the collector traverse the objects of every request in progress.
GC_ALLOCATION_THRESHOLD = 20_000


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
# Everything allocated so far lives as long as the process, so collections can skip it.
gc.freeze()
gc.set_threshold(GC_ALLOCATION_THRESHOLD)
