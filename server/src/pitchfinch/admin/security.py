"""The guards of the curator pages: sign-in, the CSRF token and response headers."""

import secrets
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request, Response
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.middleware.base import RequestResponseEndpoint

from pitchfinch.curators import accounts
from pitchfinch.curators.models import Curator
from pitchfinch.dependencies import SessionDependency
from pitchfinch.errors import DomainError

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'; "
        "object-src 'none'"
    ),
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}


class SignInRequiredError(DomainError):
    status_code = 401
    code = "sign_in_required"


class InvalidCsrfTokenError(DomainError):
    status_code = 403
    code = "invalid_csrf_token"


async def authenticate_curator(session: AsyncSession, connection: HTTPConnection) -> Curator:
    if login_id := connection.session.get("login_id"):
        curator = await accounts.find_signed_in_curator(session, login_id=UUID(login_id))
        if curator is not None:
            return curator
    raise SignInRequiredError("The request has no valid curator cookie.")


async def get_current_curator(request: Request, session: SessionDependency) -> Curator:
    curator = await authenticate_curator(session, request)
    request.state.curator_email = curator.email
    return curator


def get_csrf_token(request: Request) -> str:
    token: str = request.session.setdefault("csrf_token", secrets.token_urlsafe())
    return token


async def verify_csrf_token(request: Request) -> None:
    if request.method == "GET":
        return
    if not request.session:
        raise InvalidCsrfTokenError("These pages need cookies and an https:// address.")
    submitted_token = str((await request.form()).get("csrf_token"))
    if not secrets.compare_digest(
        submitted_token.encode(errors="replace"), get_csrf_token(request).encode()
    ):
        raise InvalidCsrfTokenError("This form has expired. Go back, reload it and try again.")


async def add_security_headers(request: Request, call_next: RequestResponseEndpoint) -> Response:
    response = await call_next(request)
    response.headers.update(SECURITY_HEADERS)
    # Only static files have an ETag. Pages hold contacts, which must not outlive a sign-out.
    response.headers["Cache-Control"] = "no-cache" if "ETag" in response.headers else "no-store"
    return response


CurrentCurator = Annotated[Curator, Depends(get_current_curator)]
