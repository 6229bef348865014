from enum import IntEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel, StringConstraints

from lotwise.core.schemas import RequestModel, ResponseModel, ShortText, Storable
from lotwise.notifications.publisher import LiveResource


class DeviceRequest(RequestModel):
    token: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200), Storable
    ]
    # Accepted and ignored: a token always belongs to the signed-in user.
    user_id: ShortText | None = None


class SubscribeMessage(RequestModel):
    """The client's first message. A token in the URL would end up in access logs."""

    token: str
    center_id: UUID


class ReadyMessage(ResponseModel):
    """Changes are delivered from now on. Earlier ones may be missing."""

    type: Literal["ready"] = "ready"
    quiet_seconds: float = Field(
        description="The center has not changed for this long. A client refetches any older data."
    )


class HeartbeatMessage(ResponseModel):
    type: Literal["heartbeat"] = "heartbeat"


class ChangeMessage(ResponseModel):
    """`ids` is null if any record of the resource may have changed."""

    type: Literal["change"] = "change"
    resource: LiveResource
    ids: list[UUID] | None


class LiveMessage(RootModel[ReadyMessage | HeartbeatMessage | ChangeMessage]):
    """What the server sends over the WebSocket."""


class CloseCode(IntEnum):
    INVALID_MESSAGE = 1008
    TRY_AGAIN_LATER = 1013
    # The login session is not valid, or the role in the center is missing or has changed.
    ACCESS_DENIED = 4403
