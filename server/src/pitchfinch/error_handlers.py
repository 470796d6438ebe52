"""Renders every API error as `{code, message}`."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from pitchfinch.database import FOREIGN_KEY_VIOLATION, get_sqlstate, is_connection_error
from pitchfinch.errors import DatabaseUnavailableError, DomainError, NotFoundError
from pitchfinch.schemas import ErrorResponse

logger = logging.getLogger(__name__)


def create_error_response(status_code: int, error: ErrorResponse) -> JSONResponse:
    return JSONResponse(error.model_dump(by_alias=True, exclude_none=True), status_code)


def render_domain_error(error: DomainError) -> JSONResponse:
    if error.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        logger.warning("%s: %s", error.code, error)
    body = ErrorResponse(code=error.code, message=str(error))
    if error.status_code == HTTPStatus.UNPROCESSABLE_ENTITY:
        body.field_errors = {error.field_name: str(error)} if error.field_name else {}
    return create_error_response(error.status_code, body)


def render_unexpected_error(error: Exception) -> JSONResponse:
    """Render an exception for which no handler is registered."""
    if is_connection_error(error):
        return render_domain_error(DatabaseUnavailableError())
    if get_sqlstate(error) == FOREIGN_KEY_VIOLATION or isinstance(error, StaleDataError):
        return render_domain_error(NotFoundError("A row was deleted during the request."))
    logger.error("The request raised an unexpected exception.", exc_info=error)
    body = ErrorResponse(code="internal_error", message="The server failed unexpectedly.")
    return create_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, body)


def get_http_error_code(status_code: int) -> str:
    # Python 3.13 renamed this status, and the code must not depend on the interpreter.
    if status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        return "body_too_large"
    return HTTPStatus(status_code).name.lower()


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(request: Request, error: DomainError) -> JSONResponse:
        return render_domain_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The first element of `loc` is "body", "query" or "path".
        field_errors = {
            ".".join(str(part) for part in item["loc"][1:]): item["msg"] for item in error.errors()
        }
        body = ErrorResponse(
            code="invalid_request", message="Request validation failed.", field_errors=field_errors
        )
        return create_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, body)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        body = ErrorResponse(code=get_http_error_code(error.status_code), message=error.detail)
        return create_error_response(error.status_code, body)
