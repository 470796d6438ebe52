"""Starts real server processes and a chat-completions server, all on loopback."""

import asyncio
import json
import os
import socket
import sys
from contextlib import asynccontextmanager, contextmanager, suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from pathlib import Path
from subprocess import PIPE, STDOUT
from threading import Event, Thread
from types import SimpleNamespace

import httpx

from dev.ai import build_completion
from pitchfinch.settings import ProductionSettings

SERVER_DIRECTORY = Path(__file__).parents[2]
SETTING_NAMES = {name.upper() for name in ProductionSettings.model_fields}


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


async def start_python_module(arguments, settings, *, output=PIPE):
    """Run `python -m` with `settings` as the only Pitchfinch variables in its environment."""
    inherited = {name: value for name, value in os.environ.items() if name not in SETTING_NAMES}
    return await asyncio.create_subprocess_exec(
        *[sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=inherited | settings,
        stdout=output,
        stderr=STDOUT,
    )


async def run_python_module(arguments, settings):
    """Return the exit code and the combined output."""
    process = await start_python_module(arguments, settings)
    output, _ = await process.communicate()
    return process.returncode, output.decode()


@asynccontextmanager
async def run_server(arguments, settings, *, log_path):
    """Provide a client of the server once it is healthy, and send SIGTERM afterwards."""
    port = str(find_free_port())
    with log_path.open("wb") as log:
        process = await start_python_module([*arguments, "--port", port], settings, output=log)
    try:
        async with httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}", timeout=30) as client:
            await wait_until_listening(client, process)
            yield client
    finally:
        with suppress(ProcessLookupError):
            process.terminate()
        await process.wait()


async def wait_until_listening(client, process):
    async with asyncio.timeout(60):
        while process.returncode is None:
            with suppress(httpx.ConnectError):
                return await client.get("/health")
            await asyncio.sleep(0.05)
    raise RuntimeError(f"The server exited with code {process.returncode}.")


@contextmanager
def run_chat_completions_server(reply_text):
    """Provide `base_url`, the received `requests`, and `is_running`, which gates responses."""
    requests = []
    is_running = Event()
    is_running.set()

    class Handler(BaseHTTPRequestHandler):
        def do_POST(self):
            body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
            requests.append({"path": self.path, "headers": self.headers, "body": body})
            is_running.wait(30)
            self.send_response(200)
            self.end_headers()
            self.wfile.write(json.dumps(build_completion(reply_text)).encode())

        def log_message(self, *arguments):
            pass

    with ThreadingHTTPServer(("127.0.0.1", 0), Handler) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            base_url = f"http://127.0.0.1:{server.server_port}/v1"
            yield SimpleNamespace(base_url=base_url, requests=requests, is_running=is_running)
        finally:
            server.shutdown()
