"""A local stand-in for Expo's push API that records messages instead of delivering them.

It follows https://docs.expo.dev/push-notifications/sending-notifications/ for tickets,
receipts, limits and errors. `GET /pushes` lists the accepted messages.
"""

import json
from collections import defaultdict
from dataclasses import dataclass, field
from typing import Annotated, Any
from uuid import uuid4

from fastapi import Body, FastAPI
from fastapi.responses import JSONResponse

SEND_PATH = "/--/api/v2/push/send"
RECEIPTS_PATH = "/--/api/v2/push/getReceipts"
DEFAULT_PROJECT = "@clinic/lotwise"

JsonObject = dict[str, Any]


@dataclass
class PushRecorder:
    pushes: list[JsonObject] = field(default_factory=list)
    send_request_count: int = 0
    # Each status code fails one send request, in order.
    failure_status_codes: list[int] = field(default_factory=list)
    # Expo error codes by push token.
    ticket_errors: dict[str, str] = field(default_factory=dict)
    receipt_errors: dict[str, str] = field(default_factory=dict)
    receipts: dict[str, JsonObject] = field(default_factory=dict)
    # By push token, for the tokens that are not of DEFAULT_PROJECT.
    projects: dict[str, str] = field(default_factory=dict)
    # The projects that require an access token which the server does not have.
    protected_projects: set[str] = field(default_factory=set)

    def send_messages(self, messages: list[JsonObject]) -> JSONResponse:
        self.send_request_count += 1
        if self.failure_status_codes:
            status_code = self.failure_status_codes.pop(0)
            code = "TOO_MANY_REQUESTS" if status_code == 429 else "INTERNAL_SERVER_ERROR"
            return build_request_error(status_code, code)
        if len(messages) > 100:
            return build_request_error(400, "PUSH_TOO_MANY_NOTIFICATIONS")
        tokens_by_project = self.group_tokens_by_project(messages)
        if len(tokens_by_project) > 1:
            return build_request_error(400, "PUSH_TOO_MANY_EXPERIENCE_IDS", tokens_by_project)
        if self.protected_projects.intersection(tokens_by_project):
            return build_request_error(403, "UNAUTHORIZED")
        return JSONResponse({"data": [self.issue_ticket(message) for message in messages]})

    def get_receipts(self, ids: Annotated[list[str], Body(embed=True)]) -> JSONResponse:
        if len(ids) > 1000:
            return build_request_error(400, "PUSH_TOO_MANY_RECEIPTS")
        return JSONResponse({"data": {id: self.receipts[id] for id in ids if id in self.receipts}})

    def list_pushes(self) -> list[JsonObject]:
        return self.pushes

    def group_tokens_by_project(self, messages: list[JsonObject]) -> dict[str, list[str]]:
        tokens_by_project = defaultdict(list)
        for token in (message["to"] for message in messages):
            tokens_by_project[self.projects.get(token, DEFAULT_PROJECT)].append(token)
        return tokens_by_project

    def issue_ticket(self, message: JsonObject) -> JsonObject:
        if error_code := self.ticket_errors.get(message["to"]):
            return build_message_error(error_code)
        ticket_id = str(uuid4())
        self.receipts[ticket_id] = self.build_receipt(message)
        self.pushes.append(message)
        print(f"Push to {message['to']}: {message['title']}: {message['body']}", flush=True)
        return {"status": "ok", "id": ticket_id}

    def build_receipt(self, message: JsonObject) -> JsonObject:
        if len(json.dumps(message, ensure_ascii=False).encode()) > 4096:
            return build_message_error("MessageTooBig")
        if error_code := self.receipt_errors.get(message["to"]):
            return build_message_error(error_code)
        return {"status": "ok"}


def build_request_error(status_code: int, code: str, details: object = None) -> JSONResponse:
    error = {"code": code, "message": code, "details": details}
    return JSONResponse({"errors": [error]}, status_code)


def build_message_error(error_code: str) -> JsonObject:
    return {"status": "error", "message": error_code, "details": {"error": error_code}}


def create_app(recorder: PushRecorder | None = None) -> FastAPI:
    recorder = recorder or PushRecorder()
    app = FastAPI(title="Push recorder")
    app.post(SEND_PATH)(recorder.send_messages)
    app.post(RECEIPTS_PATH)(recorder.get_receipts)
    app.get("/pushes")(recorder.list_pushes)
    return app
