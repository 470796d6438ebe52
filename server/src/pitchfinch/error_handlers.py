"""Renders every API error as `{code, message}`."""

from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from pitchfinch.errors import DomainError
from pitchfinch.schemas import ErrorResponse


def create_error_response(status_code: int, error: ErrorResponse) -> JSONResponse:
    return JSONResponse(error.model_dump(by_alias=True, exclude_none=True), status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(request: Request, error: DomainError) -> JSONResponse:
        body = ErrorResponse(code=error.code, message=str(error))
        return create_error_response(error.status_code, body)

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
        body = ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return create_error_response(error.status_code, body)
