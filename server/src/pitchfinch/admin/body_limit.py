from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from starlette.middleware.base import RequestResponseEndpoint
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from pitchfinch.admin.error_pages import render_error_page
from pitchfinch.spreadsheets.limits import MAX_FILE_BYTES, MEGABYTE

MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_BODY_BYTES = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES


async def check_content_length(request: Request, call_next: RequestResponseEndpoint) -> Response:
    if int(request.headers.get("content-length", 0)) <= MAX_BODY_BYTES:
        return await call_next(request)
    message = f"The file is larger than {MAX_FILE_BYTES // MEGABYTE} MB. Split it and try again."
    return render_error_page(request, HTTPStatus.REQUEST_ENTITY_TOO_LARGE, message)


def limit_body_size(admin: FastAPI) -> None:
    # Starlette's middleware also stops a chunked body, but its response does not name the limit.
    admin.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    admin.middleware("http")(check_content_length)
