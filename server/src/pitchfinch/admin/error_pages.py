"""Renders every error of the curator pages as HTML."""

from http import HTTPStatus
from urllib.parse import urlencode

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from pitchfinch.admin.rendering import redirect_to, render_page
from pitchfinch.admin.security import SignInRequiredError
from pitchfinch.database import is_connection_error
from pitchfinch.errors import DatabaseUnavailableError, DomainError, NotFoundError


def render_error_page(request: Request, status_code: int, message: str) -> Response:
    return render_page(
        request, "error.html", status_code=status_code, status=status_code, message=message
    )


def render_not_found_page(request: Request) -> Response:
    message = "It may have been deleted, or the address is mistyped."
    return render_error_page(request, HTTPStatus.NOT_FOUND, message)


def register_error_pages(admin: FastAPI) -> None:
    @admin.exception_handler(SignInRequiredError)
    async def handle_missing_sign_in(request: Request, error: SignInRequiredError) -> Response:
        if request.method != "GET":
            return redirect_to(request, "/admin/login")
        next_path = f"{request.url.path}?{request.url.query}".removesuffix("?")
        return redirect_to(request, f"/admin/login?{urlencode({'next': next_path})}")

    @admin.exception_handler(DomainError)
    async def handle_domain_error(request: Request, error: DomainError) -> Response:
        if isinstance(error, NotFoundError):
            return render_not_found_page(request)
        return render_error_page(request, error.status_code, str(error))

    @admin.exception_handler(RequestValidationError)
    async def handle_invalid_request(request: Request, error: RequestValidationError) -> Response:
        first_error = error.errors()[0]
        if first_error["loc"][0] == "path":
            return render_not_found_page(request)
        message = f"The value of “{first_error['loc'][-1]}” is invalid. {first_error['msg']}."
        return render_error_page(request, HTTPStatus.UNPROCESSABLE_ENTITY, message)

    @admin.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        if error.status_code == HTTPStatus.NOT_FOUND:
            return render_not_found_page(request)
        return render_error_page(request, error.status_code, error.detail)

    # Starlette raises the exception again afterwards, and the parent application logs it.
    @admin.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> Response:
        if is_connection_error(error):
            return await handle_domain_error(request, DatabaseUnavailableError())
        message = "The server could not finish the request. Try again in a moment."
        return render_error_page(request, HTTPStatus.INTERNAL_SERVER_ERROR, message)
