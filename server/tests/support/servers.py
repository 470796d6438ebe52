"""Runs the production server as a process, with a stub model behind a loopback HTTP server."""

import asyncio
from contextlib import contextmanager, suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import httpx

from tests.support.clients import SESSION_SECRET

UVICORN_ARGUMENTS = ["uvicorn", "pitchfinch.main:app"]
AI_API_KEY = "secret-api-key"


class ModelRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        content = self.rfile.read(int(self.headers["Content-Length"]))
        request = httpx.Request("POST", self.path, headers=self.headers.items(), content=content)
        reply = self.server.transport.handle_async_request(request)
        response = asyncio.run_coroutine_threadsafe(reply, self.server.loop).result()
        # The caller may have been killed in the meantime.
        with suppress(ConnectionError):
            self.send_response(response.status_code)
            self.end_headers()
            self.wfile.write(response.content)

    def log_message(self, *arguments):
        pass


@contextmanager
def run_model_server():
    """Provide a server that answers from its `transport`, which the caller assigns."""
    with ThreadingHTTPServer(("127.0.0.1", 0), ModelRequestHandler) as server:
        server.loop = asyncio.get_running_loop()
        server.base_url = f"http://127.0.0.1:{server.server_port}/v1"
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()


def build_production_settings(database_url, ai_base_url):
    return {
        "DATABASE_URL": database_url,
        "SESSION_SECRET": SESSION_SECRET.get_secret_value(),
        "GOOGLE_CLIENT_IDS": "ios-client, android-client",
        "AI_BASE_URL": ai_base_url,
        "AI_API_KEY": AI_API_KEY,
        "AI_MODEL": "small",
    }
