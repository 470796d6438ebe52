"""The curator pages, a sub-application with its own cookie, error pages and limits."""

from fastapi import Depends, FastAPI
from fastapi.staticfiles import StaticFiles
from starlette.middleware.sessions import SessionMiddleware

from pitchfinch.admin.body_limit import limit_body_size
from pitchfinch.admin.error_pages import register_error_pages
from pitchfinch.admin.routers import (
    brands,
    contacts,
    downloads,
    events,
    imports,
    job_progress,
    overview,
    sign_in,
    sparks,
)
from pitchfinch.admin.security import add_security_headers, get_current_curator, verify_csrf_token
from pitchfinch.curators.accounts import LOGIN_LIFETIME
from pitchfinch.settings import AppSettings

PAGE_ROUTERS = (
    overview.router,
    brands.router,
    contacts.router,
    events.router,
    sparks.router,
    imports.router,
    downloads.router,
)


def create_admin_app(settings: AppSettings) -> FastAPI:
    admin = FastAPI(openapi_url=None)
    limit_body_size(admin)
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
    for router in PAGE_ROUTERS:
        admin.include_router(
            router, dependencies=[Depends(get_current_curator), Depends(verify_csrf_token)]
        )
    # These two apply the guards themselves.
    admin.include_router(sign_in.router)
    admin.include_router(job_progress.router)
    return admin


def mount_admin(app: FastAPI, settings: AppSettings) -> None:
    admin = create_admin_app(settings)
    admin.state = app.state
    app.mount("/admin", admin, name="admin")
