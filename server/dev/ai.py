"""A fake chat-completions service, so that the real AI client and parsers run."""

import asyncio
import json
from enum import StrEnum
from typing import Any

import httpx

from dev.ai_replies import write_reply
from pitchfinch.ai.client import AiClient


class AiMode(StrEnum):
    OK = "ok"
    ERROR = "error"
    STALL = "stall"
    UNPARSEABLE = "unparseable"


def build_completion(content: str) -> dict[str, Any]:
    message = {"role": "assistant", "content": content}
    return {"choices": [{"index": 0, "message": message, "finish_reason": "stop"}]}


def read_prompt_facts(request_body: bytes) -> dict[str, Any]:
    facts: dict[str, Any] = json.loads(json.loads(request_body)["messages"][-1]["content"])
    return facts


def create_in_process_ai_client(transport: httpx.AsyncBaseTransport) -> AiClient:
    http_client = httpx.AsyncClient(transport=transport, base_url="https://ai.example/v1")
    return AiClient(http_client, model="fake")


class FakeAiTransport(httpx.AsyncBaseTransport):
    mode = AiMode.OK

    async def handle_async_request(self, request: httpx.Request) -> httpx.Response:
        if self.mode is AiMode.STALL:
            await asyncio.Event().wait()
        if self.mode is AiMode.ERROR:
            return httpx.Response(500, json={"error": {"message": "Simulated failure."}})
        if self.mode is AiMode.UNPARSEABLE:
            return httpx.Response(200, json=build_completion(""))
        reply_text = write_reply(read_prompt_facts(request.content))
        return httpx.Response(200, json=build_completion(reply_text))
