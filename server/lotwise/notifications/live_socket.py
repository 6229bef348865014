"""One live update WebSocket, from its first message to its close."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from lotwise.core.database import Database
from lotwise.core.errors import ApiError
from lotwise.core.settings import Settings
from lotwise.notifications.access import LiveAccess, authorize_subscription
from lotwise.notifications.hub import LiveConnection, LiveHub
from lotwise.notifications.schemas import CloseCode, HeartbeatMessage, SubscribeMessage

SUBSCRIBE_TIMEOUT_SECONDS = 10
# An app cannot observe ping frames, so it detects a dead connection by missing heartbeats.
HEARTBEAT_INTERVAL_SECONDS = 25


async def serve_socket(
    websocket: WebSocket, *, hub: LiveHub, database: Database, settings: Settings
) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.accept()
        access = await receive_subscription(websocket, database, settings)
        if isinstance(access, CloseCode):
            await websocket.close(access)
            return
        with hub.register_connection(access) as connection:
            sender = asyncio.create_task(send_messages(websocket, connection))
            try:
                await wait_for_disconnect(websocket)
            finally:
                sender.cancel()


async def receive_subscription(
    websocket: WebSocket, database: Database, settings: Settings
) -> LiveAccess | CloseCode:
    try:
        frame = await asyncio.wait_for(websocket.receive(), SUBSCRIBE_TIMEOUT_SECONDS)
        if frame["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        message = SubscribeMessage.model_validate_json(frame.get("text") or "")
        return await run_in_threadpool(authorize_subscription, database, settings, message)
    except (TimeoutError, ValidationError):
        return CloseCode.INVALID_MESSAGE
    except ApiError:
        return CloseCode.ACCESS_DENIED
    except SQLAlchemyError:
        return CloseCode.TRY_AGAIN_LATER


async def send_messages(websocket: WebSocket, connection: LiveConnection) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            try:
                async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                    message = await connection.queue.get()
            except TimeoutError:
                await websocket.send_text(HeartbeatMessage().model_dump_json())
                continue
            if isinstance(message, CloseCode):
                await websocket.close(message)
                return
            await websocket.send_text(message.model_dump_json())


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
