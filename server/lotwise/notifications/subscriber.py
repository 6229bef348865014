"""Receives the live events of every API process and worker from Redis."""

import asyncio
import logging
from collections.abc import Callable

from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.client import PubSub

from lotwise.notifications.publisher import LIVE_EVENT_CHANNEL, REDIS_TIMEOUT_SECONDS, LiveEvent

logger = logging.getLogger(__name__)

PING_INTERVAL_SECONDS = 5
RECONNECT_DELAY_SECONDS = 1


async def subscribe_to_events(
    redis_url: str, *, on_subscribe: Callable[[], None], on_event: Callable[[LiveEvent], None]
) -> None:
    """Run until cancelled. `on_subscribe` is called again after each outage of Redis."""
    while True:
        try:
            async with (
                Redis.from_url(redis_url, socket_connect_timeout=REDIS_TIMEOUT_SECONDS) as redis,
                redis.pubsub() as pubsub,
            ):
                await pubsub.subscribe(LIVE_EVENT_CHANNEL)
                await read_messages(pubsub, on_subscribe=on_subscribe, on_event=on_event)
        except Exception as error:
            # An unreadable event is also handled as a gap: the next subscription causes a refetch.
            logger.warning("The subscription to live events failed: %r", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def read_messages(
    pubsub: PubSub, *, on_subscribe: Callable[[], None], on_event: Callable[[LiveEvent], None]
) -> None:
    while True:
        message = await pubsub.get_message(timeout=PING_INTERVAL_SECONDS)
        if message is None:
            await pubsub.ping()
            message = await pubsub.get_message(timeout=REDIS_TIMEOUT_SECONDS)
        if message is None:
            raise RedisError(f"PING got no reply within {REDIS_TIMEOUT_SECONDS} seconds")
        if message["type"] == "subscribe":
            on_subscribe()
        elif message["type"] == "message":
            on_event(LiveEvent.model_validate_json(message["data"]))
