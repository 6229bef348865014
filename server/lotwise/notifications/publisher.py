"""Publishes live events and Celery tasks to Redis without making a request wait for it."""

import logging
import ssl
import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import Literal, Protocol
from uuid import UUID

from celery import Celery
from pydantic import BaseModel
from redis import Redis
from sqlmodel import Session

logger = logging.getLogger(__name__)

LIVE_EVENT_CHANNEL = "lotwise:live-events"
REDIS_TIMEOUT_SECONDS = 2

# The ids of a "stock" event are product ids.
LiveResource = Literal[
    "centers",
    "delivery_notes",
    "orders",
    "products",
    "recalls",
    "stock",
    "stock_counts",
    "suppliers",
    "transfers",
]


class LiveEvent(BaseModel):
    """Records of one center changed. `ids` is None if any record may have changed."""

    center_id: UUID
    resource: LiveResource
    ids: list[UUID] | None


class Publisher(Protocol):
    def publish_event(self, event: LiveEvent) -> None: ...

    def publish_task(self, task_name: str, message_id: UUID, delay_seconds: float) -> None: ...

    def close(self) -> None: ...


def get_publisher(session: Session) -> Publisher:
    """Return the publisher that the entry point put into the `info` of every session."""
    publisher: Publisher = session.info["publisher"]
    return publisher


def get_broker_ssl_options(redis_url: str) -> dict[str, ssl.VerifyMode] | None:
    """Return Celery's `broker_use_ssl`. Without it, a `rediss://` certificate is not verified."""
    return {"ssl_cert_reqs": ssl.CERT_REQUIRED} if redis_url.startswith("rediss://") else None


class RedisPublisher:
    """Publishes from one background thread, and drops what Redis does not accept.

    Dropping is safe: the outbox sweep publishes a task again, and live clients refetch when
    their API process subscribes again.
    """

    def __init__(self, redis_url: str) -> None:
        timeouts = {
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        }
        self._redis = Redis.from_url(redis_url, **timeouts)
        self._celery = Celery(broker=redis_url, set_as_current=False)
        self._celery.conf.broker_transport_options = {**timeouts, "max_retries": 0}
        self._celery.conf.broker_use_ssl = get_broker_ssl_options(redis_url)
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="publisher")
        self._last_failure_time = float("-inf")

    def publish_event(self, event: LiveEvent) -> None:
        self._submit_command(
            lambda: self._redis.publish(LIVE_EVENT_CHANNEL, event.model_dump_json())
        )

    def publish_task(self, task_name: str, message_id: UUID, delay_seconds: float) -> None:
        self._submit_command(
            lambda: self._celery.send_task(
                task_name, args=[str(message_id)], countdown=delay_seconds, retry=False
            )
        )

    def close(self) -> None:
        """Finish the submitted commands and release the connections."""
        self._executor.shutdown()
        self._redis.close()
        self._celery.close()

    def _submit_command(self, command: Callable[[], object]) -> None:
        self._executor.submit(self._run_command, command, time.monotonic())

    def _run_command(self, command: Callable[[], object], submit_time: float) -> None:
        # Skipping the commands that waited behind a failure bounds the queue while Redis hangs.
        if submit_time < self._last_failure_time:
            return
        try:
            command()
        except Exception as error:
            self._last_failure_time = time.monotonic()
            logger.warning("Publishing to Redis failed: %r", error)
