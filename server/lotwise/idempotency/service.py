"""Runs a write once per idempotency key, and answers a repeat with the first response."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import TypeVar

from pydantic import BaseModel
from sqlalchemy import bindparam, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from lotwise.auth.context import CenterContext
from lotwise.core.errors import ConflictError
from lotwise.models.idempotency import IdempotencyRecord

ResponseT = TypeVar("ResponseT", bound=BaseModel)

# A concurrent request with the same key waits here until the first one commits or rolls back.
CLAIM_KEY = insert(IdempotencyRecord).on_conflict_do_nothing().returning(col(IdempotencyRecord.key))
STORE_RESPONSE = update(IdempotencyRecord).where(
    col(IdempotencyRecord.user_id) == bindparam("claiming_user_id"),
    col(IdempotencyRecord.key) == bindparam("claimed_key"),
)


@dataclass(frozen=True)
class IdempotentRequest:
    context: CenterContext
    key: str | None
    request_hash: str

    def run_once(self, response_type: type[ResponseT], write: Callable[[], ResponseT]) -> ResponseT:
        """Return `write()`, or its stored response. A failed write leaves the key unused."""
        if self.key is None:
            return write()
        if not self.claim_key():
            return response_type.model_validate_json(self.get_stored_response_json())

        response = write()
        self.context.session.connection().execute(
            STORE_RESPONSE,
            {
                "claiming_user_id": self.context.user.id,
                "claimed_key": self.key,
                "response_json": response.model_dump_json(),
            },
        )
        return response

    def claim_key(self) -> bool:
        record = {
            "center_id": self.context.center.id,
            "user_id": self.context.user.id,
            "key": self.key,
            "request_hash": self.request_hash,
            "response_json": "",
            "created_at": self.context.now,
        }
        return self.context.session.connection().execute(CLAIM_KEY, record).first() is not None

    def get_stored_response_json(self) -> str:
        record = self.context.session.get_one(
            IdempotencyRecord, (self.context.center.id, self.context.user.id, self.key)
        )
        if record.request_hash != self.request_hash:
            raise ConflictError(
                "idempotency_key_reused",
                f"Idempotency-Key {self.key} was already used for a different request",
            )
        return record.response_json


def is_key_used(context: CenterContext, key: str) -> bool:
    primary_key = (context.center.id, context.user.id, key)
    return context.session.get(IdempotencyRecord, primary_key) is not None
