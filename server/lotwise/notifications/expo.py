"""Client of Expo's push API: https://docs.expo.dev/push-notifications/sending-notifications/"""

from collections.abc import Sequence
from typing import Literal, TypeVar

import httpx
from pydantic import BaseModel, Field, JsonValue, TypeAdapter, ValidationError

MAX_MESSAGES_PER_REQUEST = 100
MAX_RECEIPTS_PER_REQUEST = 1000
REQUEST_TIMEOUT_SECONDS = 10
PERMANENT_ERROR_CODES = {"InvalidCredentials", "MessageTooBig", "MismatchSenderId"}
# How long Apple and Google keep a message for a phone that is off. Their defaults differ.
MESSAGE_TTL_SECONDS = 7 * 24 * 60 * 60
# The app creates an Android notification channel with this id.
ANDROID_CHANNEL_ID = "alerts"

TOKENS_BY_PROJECT_ADAPTER = TypeAdapter(dict[str, list[str]])

ResponseT = TypeVar("ResponseT", bound=BaseModel)


class ExpoMessage(BaseModel):
    to: str
    title: str
    body: str
    data: dict[str, JsonValue]
    sound: str = "default"
    priority: str = "high"
    ttl: int = MESSAGE_TTL_SECONDS
    channel_id: str = Field(default=ANDROID_CHANNEL_ID, serialization_alias="channelId")


class ErrorDetails(BaseModel):
    error: str | None = None


class ExpoResult(BaseModel):
    """A ticket or a receipt. Only a ticket with the status "ok" has an `id`."""

    status: Literal["ok", "error"]
    id: str | None = None
    details: ErrorDetails | None = None

    @property
    def error_code(self) -> str | None:
        return self.details.error if self.details else None


class TicketResponse(BaseModel):
    data: list[ExpoResult]


class ReceiptResponse(BaseModel):
    data: dict[str, ExpoResult]


class RequestErrorEntry(BaseModel):
    code: str
    details: JsonValue = None


class RequestErrorResponse(BaseModel):
    errors: list[RequestErrorEntry] = Field(min_length=1)


class ExpoRequestError(Exception):
    """A whole request failed. Errors of single messages are in their tickets."""

    def __init__(self, message: str, *, is_retryable: bool) -> None:
        super().__init__(message)
        self.is_retryable = is_retryable


class MixedProjectsError(ExpoRequestError):
    """The tokens of one request belong to several Expo projects, so no message was sent."""

    def __init__(self, tokens_by_project: dict[str, list[str]]) -> None:
        super().__init__(f"tokens of projects {list(tokens_by_project)}", is_retryable=False)
        self.tokens_by_project = tokens_by_project


def build_request_error(response: httpx.Response) -> ExpoRequestError:
    """Describe a failed request by its error code. The body can hold push tokens."""
    summary = f"POST {response.url} returned {response.status_code}"
    is_retryable = not response.is_client_error or response.status_code == 429
    try:
        error = RequestErrorResponse.model_validate_json(response.content).errors[0]
    except ValidationError:
        return ExpoRequestError(f"{summary} with an unexpected body", is_retryable=is_retryable)
    if error.code == "PUSH_TOO_MANY_EXPERIENCE_IDS":
        return MixedProjectsError(TOKENS_BY_PROJECT_ADAPTER.validate_python(error.details))
    return ExpoRequestError(f"{summary} with {error.code}", is_retryable=is_retryable)


class ExpoPushClient:
    def __init__(self, *, send_url: str, access_token: str | None = None) -> None:
        self._send_url = httpx.URL(send_url)
        self._receipts_url = self._send_url.join("getReceipts")
        self._http_client = httpx.Client(
            headers={"Authorization": f"Bearer {access_token}"} if access_token else {},
            timeout=REQUEST_TIMEOUT_SECONDS,
        )

    def send_messages(self, messages: Sequence[ExpoMessage]) -> list[ExpoResult]:
        """Send at most `MAX_MESSAGES_PER_REQUEST` messages; return their tickets in order."""
        body = [message.model_dump(by_alias=True) for message in messages]
        return self._post_json(self._send_url, body, TicketResponse).data

    def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, ExpoResult]:
        """Return receipts by ticket id. A receipt that is not ready or has expired is absent."""
        return self._post_json(self._receipts_url, {"ids": ticket_ids}, ReceiptResponse).data

    def _post_json(self, url: httpx.URL, body: object, response_type: type[ResponseT]) -> ResponseT:
        try:
            response = self._http_client.post(url, json=body)
        except httpx.RequestError as error:
            raise ExpoRequestError(f"POST {url} failed: {error!r}", is_retryable=True) from error
        if not response.is_success:
            raise build_request_error(response)
        try:
            return response_type.model_validate_json(response.content)
        except ValidationError:
            raise build_request_error(response) from None
