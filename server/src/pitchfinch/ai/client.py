"""The client for any chat-completions service."""

import asyncio
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass
from typing import TypeVar

import httpx

from pitchfinch.ai.completions import extract_reply_text
from pitchfinch.ai.errors import AiError, AiTimeoutError
from pitchfinch.ai.prompts import Prompt
from pitchfinch.settings import AiSettings

MAX_REQUEST_COUNT = 2
MAX_CONNECTIONS = 1000

ReplyT = TypeVar("ReplyT")


@dataclass(frozen=True)
class AiClient:
    http_client: httpx.AsyncClient
    model: str
    timeout_seconds: float = 20


def create_ai_client(settings: AiSettings) -> AiClient:
    api_key = settings.ai_api_key
    http_client = httpx.AsyncClient(
        base_url=str(settings.ai_base_url),
        headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else None,
        # httpx timeouts apply per operation, so `generate_reply` sets the overall deadline.
        timeout=None,
        # An idle connection can be closed just as a request reuses it, which fails a generation.
        limits=httpx.Limits(max_connections=MAX_CONNECTIONS, max_keepalive_connections=0),
    )
    return AiClient(http_client, model=settings.ai_model)


async def generate_reply(
    client: AiClient, *, prompt: Prompt, parse_reply: Callable[[str], ReplyT]
) -> ReplyT:
    """Call the model, and call it once more if `parse_reply` raises `ValueError`.

    One deadline covers both calls. Every failure raises `AiError`.
    """
    try:
        async with asyncio.timeout(client.timeout_seconds):
            for _ in range(MAX_REQUEST_COUNT):
                reply_text = await request_completion(client, prompt=prompt)
                with suppress(ValueError):
                    return parse_reply(reply_text)
    except TimeoutError:
        raise AiTimeoutError(f"The model did not reply in {client.timeout_seconds} s.") from None
    raise AiError(f"The model returned {MAX_REQUEST_COUNT} unparseable replies.")


async def request_completion(client: AiClient, *, prompt: Prompt) -> str:
    # Some providers reject `temperature`, `max_tokens` and `response_format`.
    request_body = {"model": client.model, "messages": prompt.build_messages()}
    try:
        response = await client.http_client.post("chat/completions", json=request_body)
    except httpx.HTTPError as error:
        raise AiError(f"The request to the AI provider failed: {type(error).__name__}.") from None
    if not response.is_success:
        raise AiError(f"The AI provider responded with status {response.status_code}.")
    return extract_reply_text(response.content)
