from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from fastapi import FastAPI

from pitchfinch.accounts.router import router as accounts_router
from pitchfinch.admin.app import mount_admin
from pitchfinch.ai.client import AiClient
from pitchfinch.auth.identity import IdentityVerifier
from pitchfinch.auth.router import router as auth_router
from pitchfinch.brands.router import router as brands_router
from pitchfinch.database import (
    create_database_engine,
    create_read_session_factory,
    create_session_factory,
)
from pitchfinch.entitlements.router import router as entitlements_router
from pitchfinch.error_handlers import register_error_handlers
from pitchfinch.middleware import BodyLimitMiddleware, RequestContextMiddleware
from pitchfinch.pipeline.router import router as pipeline_router
from pitchfinch.pitches.router import router as pitches_router
from pitchfinch.public.router import router as public_router
from pitchfinch.scheduler import create_scheduler
from pitchfinch.schemas import ErrorResponse
from pitchfinch.settings import AppSettings
from pitchfinch.sparks.router import router as sparks_router

ROUTERS = (
    public_router,
    auth_router,
    accounts_router,
    entitlements_router,
    brands_router,
    sparks_router,
    pitches_router,
    pipeline_router,
)


@dataclass(frozen=True)
class Services:
    """The external services that an entry point provides."""

    identity_verifier: IdentityVerifier
    ai_client: AiClient


def create_app(settings: AppSettings, services: Services) -> FastAPI:
    engine = create_database_engine(settings.database_url, pool_size=settings.database_pool_size)
    session_factory = create_session_factory(engine)

    @asynccontextmanager
    async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
        scheduler = create_scheduler(session_factory, services.ai_client)
        scheduler.start()
        yield
        scheduler.shutdown()
        await engine.dispose()

    app = FastAPI(
        title="Pitchfinch API",
        version="1.0.0",
        lifespan=manage_lifespan,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        # The bundled documentation pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    app.state.engine = engine
    app.state.session_factory = session_factory
    app.state.read_session_factory = create_read_session_factory(engine)
    app.state.identity_verifier = services.identity_verifier
    app.state.ai_client = services.ai_client

    app.add_middleware(BodyLimitMiddleware, exempt_path_prefix="/admin/")
    app.add_middleware(RequestContextMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    mount_admin(app, settings)
    return app
