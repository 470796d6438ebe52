"""The client for any chat-completions service."""

from dataclasses import dataclass

import httpx


@dataclass(frozen=True)
class AiClient:
    http_client: httpx.AsyncClient
    model: str
