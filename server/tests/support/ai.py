import asyncio
import json

import httpx

from dev.ai import build_completion, read_prompt_facts

STUB_SUBJECT = "Collab idea for your launch"
STUB_BODY = "Hi team,\n\nCan I send you a short outline?"
STUB_PITCH_REPLY = json.dumps({"subject": STUB_SUBJECT, "body": STUB_BODY})
STUB_WHY_NOW = "Launch content is booked early. Offer a first-look video."


class StubAiTransport(httpx.AsyncBaseTransport):
    """Returns a fixed pitch or whyNow, after any items in `queued_replies`.

    A queued item is reply text, an `httpx.Response`, or an exception to raise.
    """

    def __init__(self):
        self.queued_replies = []
        self.requests = []
        self._is_running = asyncio.Event()
        self._is_running.set()
        self._unpaused_request_count = 0
        self._request_received = asyncio.Event()

    def pause(self, after_request_count=0):
        """Hold every response after the first `after_request_count` until `resume`."""
        self._unpaused_request_count = after_request_count
        self._is_running.clear()

    def resume(self):
        self._is_running.set()

    def queue_error(self, status_code=500):
        self.queued_replies.append(httpx.Response(status_code, json={"error": "stub"}))

    def get_last_facts(self):
        return read_prompt_facts(self.requests[-1].content)

    def get_last_instructions(self):
        return json.loads(self.requests[-1].content)["messages"][0]["content"]

    async def wait_for_requests(self, request_count=1):
        async with asyncio.timeout(30):
            while len(self.requests) < request_count:
                await self._request_received.wait()
                self._request_received.clear()

    async def handle_async_request(self, request):
        self.requests.append(request)
        self._request_received.set()
        if len(self.requests) > self._unpaused_request_count:
            await self._is_running.wait()
        is_pitch = "creator" in read_prompt_facts(request.content)
        default_reply = STUB_PITCH_REPLY if is_pitch else STUB_WHY_NOW
        reply = self.queued_replies.pop(0) if self.queued_replies else default_reply
        if isinstance(reply, Exception):
            raise reply
        if isinstance(reply, httpx.Response):
            return reply
        return httpx.Response(200, json=build_completion(reply))
