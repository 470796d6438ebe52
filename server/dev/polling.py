import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

POLL_INTERVAL_SECONDS = 0.05
TIMEOUT_SECONDS = 120

ResultT = TypeVar("ResultT")


async def wait_until(get_result: Callable[[], Awaitable[ResultT]]) -> ResultT:
    """Poll until `get_result` returns a true value, and return that value."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if result := await get_result():
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
