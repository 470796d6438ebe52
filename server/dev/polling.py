import asyncio
from collections.abc import Awaitable, Callable

POLL_INTERVAL_SECONDS = 0.05
TIMEOUT_SECONDS = 120


async def wait_until(is_satisfied: Callable[[], Awaitable[object]]) -> None:
    """Poll another process until `is_satisfied` returns a true value."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if await is_satisfied():
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
