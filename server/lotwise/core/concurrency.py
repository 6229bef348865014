"""Bounds how many requests do one kind of work at once."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from lotwise.core.errors import ServiceUnavailableError

QUEUE_TIMEOUT_SECONDS = 10


class ConcurrencyLimiter:
    """Excess requests queue in the event loop, where they hold no thread and no connection."""

    def __init__(self, slot_count: int, timeout_seconds: float = QUEUE_TIMEOUT_SECONDS) -> None:
        self.semaphore = asyncio.Semaphore(slot_count)
        self.timeout_seconds = timeout_seconds

    @asynccontextmanager
    async def acquire_slot(self) -> AsyncIterator[None]:
        try:
            async with asyncio.timeout(self.timeout_seconds):
                await self.semaphore.acquire()
        except TimeoutError:
            raise ServiceUnavailableError(
                f"the request was not started within {self.timeout_seconds} seconds"
            ) from None
        try:
            yield
        finally:
            self.semaphore.release()
