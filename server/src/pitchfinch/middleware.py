"""Plain ASGI middleware, which leaves a handler running when its client disconnects."""

from dataclasses import dataclass
from http import HTTPStatus
from secrets import token_hex

from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pitchfinch.clock import get_current_time
from pitchfinch.error_handlers import render_unexpected_error
from pitchfinch.log_config import current_request_id

MAX_BODY_BYTES = 64 * 1024


@dataclass
class RequestContextMiddleware:
    """Adds the request id, server time and cache policy to every response, a 500 included."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        request_id = token_hex(8)
        current_request_id.set(request_id)
        has_response_started = False

        async def send_with_headers(message: Message) -> None:
            nonlocal has_response_started
            if message["type"] == "http.response.start":
                has_response_started = True
                headers = MutableHeaders(scope=message)
                headers["X-Request-Id"] = request_id
                # A phone's HTTP cache would write contacts to its disk.
                headers.setdefault("Cache-Control", "no-store")
                headers["X-Server-Time"] = str(int(get_current_time().timestamp() * 1000))
            await send(message)

        try:
            return await self.app(scope, receive, send_with_headers)
        except Exception as error:
            response = render_unexpected_error(error)
            if not has_response_started:
                await response(scope, receive, send_with_headers)


@dataclass
class BodyLimitMiddleware:
    """Starlette's own limit answers in plain text, which the app would retry forever."""

    app: ASGIApp
    exempt_path_prefix: str

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["path"].startswith(self.exempt_path_prefix):
            return await self.app(scope, receive, send)
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_body_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(received_bytes)
            return message

        return await self.app(scope, receive_within_limit, send)


def check_body_size(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTES:
        # FastAPI converts any other exception type that reading a body raises into a 400.
        raise HTTPException(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            f"The request body exceeds the limit of {MAX_BODY_BYTES // 1024} KB.",
        )
