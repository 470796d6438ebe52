"""Runs Python modules and servers as child processes on loopback, for tests and benchmarks."""

import asyncio
import os
import re
import socket
import sys
from asyncio.subprocess import PIPE, STDOUT, Process
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import IO

import httpx

from dev.polling import wait_until
from pitchfinch.settings import ProductionSettings

SETTING_NAMES = {name.upper() for name in ProductionSettings.model_fields}
BASE_URL_PATTERN = re.compile(r"Uvicorn running on (\S+)")


@dataclass(frozen=True)
class PythonEnvironment:
    executable: Path
    working_directory: Path


@dataclass(frozen=True)
class Server:
    process: Process
    client: httpx.AsyncClient
    log_path: Path


CHECKOUT = PythonEnvironment(Path(sys.executable), Path(__file__).parents[1])


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


async def start_program(
    arguments: Sequence[str],
    settings: dict[str, str],
    *,
    environment: PythonEnvironment = CHECKOUT,
    output: int | IO[bytes] = PIPE,
) -> Process:
    """Run a program from the `bin` directory of `environment`.

    `settings` are the only Pitchfinch variables that it receives.
    """
    omitted_names = {*SETTING_NAMES, "PYTHONPATH"}
    inherited = {name: value for name, value in os.environ.items() if name not in omitted_names}
    return await asyncio.create_subprocess_exec(
        environment.executable.with_name(arguments[0]),
        *arguments[1:],
        cwd=environment.working_directory,
        env=inherited | settings,
        stdout=output,
        stderr=STDOUT,
    )


async def run_program(
    arguments: Sequence[str], settings: dict[str, str], *, environment: PythonEnvironment = CHECKOUT
) -> tuple[int, str]:
    """Return the exit code and the combined output."""
    process = await start_program(arguments, settings, environment=environment)
    output, _ = await process.communicate()
    return await process.wait(), output.decode()


def create_loopback_client(base_url: httpx.URL | str) -> httpx.AsyncClient:
    async def allow_secure_cookies(response: httpx.Response) -> None:
        """Browsers send a Secure cookie to a loopback address over HTTP, and httpx does not."""
        for cookie in client.cookies.jar:
            cookie.secure = False

    client = httpx.AsyncClient(
        base_url=base_url,
        timeout=120,
        trust_env=False,
        # Shorter than Uvicorn's 5 s, so that no request races with the server's close.
        limits=httpx.Limits(max_connections=None, keepalive_expiry=2),
        event_hooks={"response": [allow_secure_cookies]},
    )
    return client


@asynccontextmanager
async def run_server(
    arguments: Sequence[str],
    settings: dict[str, str],
    *,
    log_path: Path,
    environment: PythonEnvironment = CHECKOUT,
) -> AsyncIterator[Server]:
    """Provide the server once it responds, and send SIGTERM afterwards."""
    with log_path.open("wb") as log:
        process = await start_program(
            [*arguments, "--port", "0"], settings, environment=environment, output=log
        )
    try:
        base_url = await wait_until(lambda: read_base_url(process, log_path))
        async with create_loopback_client(base_url) as client:
            await wait_until(lambda: is_listening(client))
            yield Server(process, client, log_path)
    finally:
        with suppress(ProcessLookupError):
            process.terminate()
        await process.wait()


async def read_base_url(process: Process, log_path: Path) -> str:
    """Return an empty string until the server has logged the port that the system gave it."""
    log_text = await asyncio.to_thread(log_path.read_text)
    if process.returncode is not None:
        raise RuntimeError(f"The server exited during start-up:\n{log_text}")
    match = BASE_URL_PATTERN.search(log_text)
    return match[1] if match else ""


async def is_listening(client: httpx.AsyncClient) -> bool:
    """With `--workers`, Uvicorn logs its address before any worker listens."""
    try:
        await client.get("/health")
    except httpx.ConnectError:
        return False
    return True
