from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial
from http import HTTPStatus

from fastapi import APIRouter, FastAPI, HTTPException, WebSocket

from lotwise.auth.dependencies import SignedInUser
from lotwise.core.dependencies import AppDatabase, AppSettings
from lotwise.notifications import devices
from lotwise.notifications.access import find_valid_access
from lotwise.notifications.hub import LiveHub
from lotwise.notifications.live_socket import serve_socket
from lotwise.notifications.schemas import DeviceRequest, LiveMessage


@asynccontextmanager
async def run_live_hub(app: FastAPI) -> AsyncIterator[None]:
    app.state.live_hub = LiveHub(
        redis_url=app.state.settings.redis_url,
        find_valid_access=partial(find_valid_access, app.state.database),
    )
    async with app.state.live_hub.run_in_background():
        yield


router = APIRouter(tags=["notifications"], lifespan=run_live_hub)


@router.post("/devices", status_code=204)
def register_device(body: DeviceRequest, user: SignedInUser, database: AppDatabase) -> None:
    devices.register_device(database, user, token=body.token)


@router.get("/live", response_description="Each message of the WebSocket")
async def require_websocket_upgrade() -> LiveMessage:
    """A WebSocket with the changes of one center.

    The client's first message is `{"token": ..., "center_id": ...}`. The server closes with 4403
    if the login session is not valid, or if the role in the center is missing or has changed.
    """
    raise HTTPException(
        HTTPStatus.UPGRADE_REQUIRED,
        "/live must be opened as a WebSocket; a proxy must forward the Upgrade header",
        headers={"Upgrade": "websocket"},
    )


@router.websocket("/live")
async def stream_live_updates(
    websocket: WebSocket, database: AppDatabase, settings: AppSettings
) -> None:
    hub = websocket.app.state.live_hub
    await serve_socket(websocket, hub=hub, database=database, settings=settings)
