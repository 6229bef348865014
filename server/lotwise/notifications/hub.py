"""Fans live events out to the WebSockets of one API process."""

import asyncio
import logging
import time
from collections import defaultdict
from collections.abc import AsyncIterator, Callable, Collection, Iterable, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy.exc import SQLAlchemyError

from lotwise.notifications.access import LiveAccess
from lotwise.notifications.events import limit_ids
from lotwise.notifications.publisher import LiveEvent, LiveResource
from lotwise.notifications.schemas import ChangeMessage, CloseCode, ReadyMessage
from lotwise.notifications.subscriber import subscribe_to_events

logger = logging.getLogger(__name__)

ACCESS_CHECK_INTERVAL_SECONDS = 2
MIN_DELIVERY_INTERVAL_SECONDS = 0.2

FindValidAccess = Callable[[Collection[LiveAccess]], set[LiveAccess]]


@dataclass(eq=False)
class LiveConnection:
    access: LiveAccess
    queue: asyncio.Queue[ReadyMessage | ChangeMessage | CloseCode] = field(
        default_factory=asyncio.Queue
    )


class LiveHub:
    """Delivers events in rounds, each of which first checks the access of every connection.

    The check is one database query, so a sign-out or a role change applies whichever process
    made it, and also while Redis is down.
    """

    def __init__(self, *, redis_url: str, find_valid_access: FindValidAccess) -> None:
        self._redis_url = redis_url
        self._find_valid_access = find_valid_access
        self._connections: set[LiveConnection] = set()
        self._pending_events: list[LiveEvent] = []
        self._has_pending_events = asyncio.Event()
        self._subscription_time = time.monotonic()
        self._change_times_by_center: dict[UUID, float] = {}

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        subscription = subscribe_to_events(
            self._redis_url, on_subscribe=self._broadcast_ready, on_event=self._add_event
        )
        tasks = [asyncio.create_task(subscription), asyncio.create_task(self._run_rounds())]
        try:
            yield
        finally:
            for task in tasks:
                task.cancel()
            await asyncio.wait(tasks)

    @contextmanager
    def register_connection(self, access: LiveAccess) -> Iterator[LiveConnection]:
        connection = LiveConnection(access)
        change_time = self._change_times_by_center.get(access.center_id, self._subscription_time)
        connection.queue.put_nowait(ReadyMessage(quiet_seconds=time.monotonic() - change_time))
        self._connections.add(connection)
        try:
            yield connection
        finally:
            self._connections.discard(connection)

    def _broadcast_ready(self) -> None:
        """Any center may have changed before this subscription."""
        self._subscription_time = time.monotonic()
        self._change_times_by_center.clear()
        for connection in self._connections:
            connection.queue.put_nowait(ReadyMessage(quiet_seconds=0))

    def _add_event(self, event: LiveEvent) -> None:
        self._change_times_by_center[event.center_id] = time.monotonic()
        self._pending_events.append(event)
        self._has_pending_events.set()

    async def _run_rounds(self) -> None:
        while True:
            with suppress(TimeoutError):
                async with asyncio.timeout(ACCESS_CHECK_INTERVAL_SECONDS):
                    await self._has_pending_events.wait()
            self._has_pending_events.clear()
            events, self._pending_events = self._pending_events, []
            if self._connections:
                await self._deliver_events(events, set(self._connections))
            await asyncio.sleep(MIN_DELIVERY_INTERVAL_SECONDS)

    async def _deliver_events(
        self, events: list[LiveEvent], connections: set[LiveConnection]
    ) -> None:
        try:
            valid_access = await asyncio.to_thread(
                self._find_valid_access, {connection.access for connection in connections}
            )
        except SQLAlchemyError as error:
            logger.warning("Checking the access of live connections failed: %r", error)
            for connection in connections:
                connection.queue.put_nowait(CloseCode.TRY_AGAIN_LATER)
            return
        changes = merge_events(events)
        for connection in connections:
            if connection.access not in valid_access:
                connection.queue.put_nowait(CloseCode.ACCESS_DENIED)
                continue
            for change in changes[connection.access.center_id]:
                connection.queue.put_nowait(change)


def merge_events(events: Iterable[LiveEvent]) -> defaultdict[UUID, list[ChangeMessage]]:
    """Return, by center id, one message for each resource that changed."""
    merged_ids: dict[tuple[UUID, LiveResource], list[UUID] | None] = {}
    for event in events:
        key = (event.center_id, event.resource)
        ids = merged_ids.get(key, [])
        merged_ids[key] = None if ids is None or event.ids is None else limit_ids(ids + event.ids)
    changes = defaultdict(list)
    for (center_id, resource), ids in merged_ids.items():
        changes[center_id].append(ChangeMessage(resource=resource, ids=ids))
    return changes
