"""The curator pages, a sub-application with its own cookie, error pages and limits."""

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.middleware.sessions import SessionMiddleware

from pitchfinch.admin.error_pages import register_error_pages
from pitchfinch.admin.routers import sign_in
from pitchfinch.admin.security import add_security_headers
from pitchfinch.curators.accounts import LOGIN_LIFETIME
from pitchfinch.settings import AppSettings

MAX_BODY_BYTES = 21 * 1024 * 1024


def create_admin_app(settings: AppSettings) -> FastAPI:
    admin = FastAPI(openapi_url=None)
    admin.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    admin.add_middleware(
        SessionMiddleware,
        secret_key=settings.session_secret.get_secret_value(),
        session_cookie="pitchfinch_curator",
        max_age=int(LOGIN_LIFETIME.total_seconds()),
        path="/admin",
        same_site="lax",
        # Chromium and Firefox also accept a Secure cookie from http://localhost.
        https_only=True,
    )
    admin.middleware("http")(add_security_headers)
    register_error_pages(admin)

    admin.mount("/static", StaticFiles(packages=[("pitchfinch.admin", "static")]))
    admin.include_router(sign_in.router)
    return admin


def mount_admin(app: FastAPI, settings: AppSettings) -> None:
    admin = create_admin_app(settings)
    admin.state = app.state
    app.mount("/admin", admin, name="admin")
