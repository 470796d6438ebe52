import os

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev.ai import FakeAiTransport, create_in_process_ai_client
from dev.identity import FakeIdentityVerifier
from dev.router import router as dev_router
from pitchfinch.ai.client import create_ai_client
from pitchfinch.app import Services, create_app
from pitchfinch.settings import AiSettings, AppSettings, load_settings

# Fixed, so that a session survives a restart of the dev server.
DEV_SESSION_SECRET = SecretStr("pitchfinch-development-session-secret")


def create_dev_app(database_url: str) -> FastAPI:
    fake_ai_transport = FakeAiTransport()
    if os.environ.get("AI_BASE_URL"):
        ai_client = create_ai_client(load_settings(AiSettings))
    else:
        ai_client = create_in_process_ai_client(fake_ai_transport)
    settings = AppSettings(database_url=database_url, session_secret=DEV_SESSION_SECRET)
    app = create_app(settings, Services(FakeIdentityVerifier(), ai_client))
    app.state.fake_ai_transport = fake_ai_transport
    app.include_router(dev_router)
    # The browser preview has Metro's origin. Phones do not apply CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["X-Server-Time", "X-Request-Id"],
    )
    return app
